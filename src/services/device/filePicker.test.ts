import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { readFile, stat, unlink } from 'react-native-fs';
import { pickFile } from './filePicker';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-fs', () => ({ readFile: jest.fn(), stat: jest.fn(), unlink: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const MAX_BYTE_COUNT = 100;
const DOCUMENT = { uri: 'content://provider/1', name: 'Küche #2.csv', size: MAX_BYTE_COUNT };

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///my%20cache/copy' }]);
  stat.mockResolvedValue({ size: MAX_BYTE_COUNT });
  readFile.mockResolvedValue('YSxi');
});

it('returns the name and bytes of a file at the size limit', async () => {
  expect(await pickFile('csv', MAX_BYTE_COUNT)).toEqual({
    status: 'picked',
    name: 'Küche #2.csv',
    base64: 'YSxi',
  });
});

it('reads the copy at its decoded path', async () => {
  await pickFile('csv', MAX_BYTE_COUNT);

  expect(readFile).toHaveBeenCalledWith('file:///my cache/copy', 'base64');
});

it.each([
  ['android', 'csv', 'application/vnd.ms-excel'],
  ['android', 'backup', 'application/json'],
  ['ios', 'csv', 'public.text'],
])('on %s, accepts a %s file of type %s', async (platform, kind, expectedType) => {
  Platform.OS = platform;

  await pickFile(kind, MAX_BYTE_COUNT);

  expect(pick).toHaveBeenCalledWith({ type: expect.arrayContaining([expectedType]) });
});

it('reports a cancelled picker', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickFile('csv', MAX_BYTE_COUNT)).toEqual({ status: 'cancelled' });
});

it('rejects with any other picker error', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(pickFile('csv', MAX_BYTE_COUNT)).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});

it('refuses a file over the limit without copying it', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: MAX_BYTE_COUNT + 1 }]);

  expect(await pickFile('csv', MAX_BYTE_COUNT)).toEqual({ status: 'too-large' });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('refuses a file of unknown size whose copy is over the limit', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: null }]);
  stat.mockResolvedValue({ size: MAX_BYTE_COUNT + 1 });

  expect(await pickFile('csv', MAX_BYTE_COUNT)).toEqual({ status: 'too-large' });
});

it('rejects when the copy resolves with an error status', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'provider is offline' }]);

  await expect(pickFile('csv', MAX_BYTE_COUNT)).rejects.toThrow('provider is offline');
});

it('deletes the copy even when reading it fails', async () => {
  readFile.mockRejectedValue(new Error('EIO'));

  await expect(pickFile('csv', MAX_BYTE_COUNT)).rejects.toThrow('EIO');
  expect(unlink).toHaveBeenCalledWith('file:///my cache/copy');
});
