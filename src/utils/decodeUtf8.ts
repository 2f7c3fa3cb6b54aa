import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

/** Returns null unless the bytes are UTF-8 text. A byte order mark is kept. */
export function decodeUtf8(base64: string): string | null {
  try {
    const text = utf8toString(fromBase64(base64));
    // UTF-16 without a byte order mark can be valid UTF-8 with NUL characters.
    return text.includes('\0') ? null : text;
  } catch {
    return null;
  }
}
