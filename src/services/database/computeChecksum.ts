import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

const MULTIPLIER = 0x9e3779b1;

/**
 * Detects damage to stored text. A result can hold 20 MB and Hermes interprets every iteration, so
 * the text is encoded natively and then read four bytes at a time.
 */
export function computeChecksum(text: string): string {
  const bytes = utf8fromStringLoose(text);
  const words = new Int32Array(Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT));
  new Uint8Array(words.buffer).set(bytes);

  const { imul } = Math;
  let checksum = bytes.length;
  for (let index = 0, count = words.length; index < count; index++) {
    checksum = imul(checksum ^ (checksum >>> 15) ^ words[index], MULTIPLIER);
  }
  return (checksum >>> 0).toString(36);
}
