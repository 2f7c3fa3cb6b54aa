import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { TimeSlicer } from '../TimeSlicer';

const MULTIPLIER = 0x9e3779b1;
const BLOCK_WORD_COUNT = 16_384;

function addWords(initialChecksum: number, words: Int32Array): number {
  const { imul } = Math;
  let checksum = initialChecksum;
  for (let index = 0, count = words.length; index < count; index++) {
    checksum = imul(checksum ^ (checksum >>> 15) ^ words[index], MULTIPLIER);
  }
  return checksum;
}

/**
 * Detects damage to stored text. A result can hold 20 MB and Hermes interprets every iteration, so
 * the text is encoded natively and then read four bytes at a time.
 */
export async function computeChecksum(text: string, slicer: TimeSlicer): Promise<string> {
  await slicer.yieldIfDue();
  const bytes = utf8fromStringLoose(text);
  const words = new Int32Array(Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT));
  new Uint8Array(words.buffer).set(bytes);

  let checksum = bytes.length;
  for (let start = 0; start < words.length; start += BLOCK_WORD_COUNT) {
    await slicer.yieldIfDue();
    checksum = addWords(checksum, words.subarray(start, start + BLOCK_WORD_COUNT));
  }
  return (checksum >>> 0).toString(36);
}
