import { CachesDirectoryPath, mkdir, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { SharedFile, ShareOutcome } from '../types';

/** Inside the cache, which is what the library's Android FileProvider exposes. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** The library's rejection message when Android finds no activity for the intent. */
const NO_APP_MESSAGE = 'not_available';

/**
 * The file stays in the cache, because the receiving app may read it after this resolves.
 * Android can report `dismissed` after a successful share, so that outcome is not a failure.
 */
export async function shareFile(file: SharedFile): Promise<ShareOutcome> {
  const filePath = `${SHARE_DIRECTORY}/${file.fileName}`;
  await mkdir(SHARE_DIRECTORY);
  await writeFile(filePath, file.content, file.encoding);
  try {
    // Without an anchor, the library centres the popover that an iPad requires.
    const { success } = await Share.open({
      url: `file://${encodeURI(filePath)}`,
      type: file.mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'dismissed';
  } catch (error) {
    if (error instanceof Error && error.message === NO_APP_MESSAGE) {
      return 'no-app';
    }
    throw error;
  }
}
