import { fromBase64 } from '@exodus/bytes/base64.js';
import type { SharedFile, ShareOutcome } from '../../src/services/types';

/** Downloads `file` in place of opening a share sheet. */
export async function shareFile(file: SharedFile): Promise<ShareOutcome> {
  const content =
    file.encoding === 'base64' ? new Uint8Array(fromBase64(file.content)) : file.content;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: file.mimeType }));
  link.download = file.fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return 'shared';
}
