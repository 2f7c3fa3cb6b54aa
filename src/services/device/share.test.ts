import { writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import { shareFile } from './share';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  fileName: 'Küche plan.pdf',
  mimeType: 'application/pdf',
  content: 'JVBERg==',
  encoding: 'base64',
};

beforeEach(() => {
  jest.resetAllMocks();
  Share.open.mockResolvedValue({ success: true });
});

it('writes the file to the cache in its own encoding', async () => {
  await shareFile(FILE);

  expect(writeFile).toHaveBeenCalledWith('/cache/shared/Küche plan.pdf', 'JVBERg==', 'base64');
});

it('opens the share sheet with an encoded URL and no iPad anchor', async () => {
  await shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/K%C3%BCche%20plan.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it.each([
  [{ success: true }, 'shared'],
  [{ success: false, dismissedAction: true }, 'dismissed'],
])('maps the result %j to %s', async (result, expectedOutcome) => {
  Share.open.mockResolvedValue(result);

  expect(await shareFile(FILE)).toBe(expectedOutcome);
});

it('reports that Android has no app to share to', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  expect(await shareFile(FILE)).toBe('no-app');
});

it('rejects with any other share error', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));

  await expect(shareFile(FILE)).rejects.toThrow('activityError');
});

it('opens no share sheet when the write fails', async () => {
  writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(shareFile(FILE)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});
