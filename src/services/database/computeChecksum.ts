import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { sumBy } from '../../utils/collections';
import type { TimeSlicer } from '../TimeSlicer';

const MULTIPLIER = 0x9e3779b1;
const BLOCK_WORD_COUNT = 16_384;
const BLOCK_CHARACTER_COUNT = 65_536;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

async function encodeInBlocks(text: string, slicer: TimeSlicer): Promise<Uint8Array[]> {
  const blocks: Uint8Array[] = [];
  for (let start = 0; start < text.length;) {
    await slicer.yieldIfDue();
    let end = start + BLOCK_CHARACTER_COUNT;
    // A surrogate pair must stay in one block.
    if ((text.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) end++;
    blocks.push(utf8fromStringLoose(text.slice(start, end)));
    start = end;
  }
  return blocks;
}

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
  const blocks = await encodeInBlocks(text, slicer);
  const byteCount = sumBy(blocks, block => block.length);
  const words = new Int32Array(Math.ceil(byteCount / Int32Array.BYTES_PER_ELEMENT));
  let byteOffset = 0;
  for (const block of blocks) {
    await slicer.yieldIfDue();
    new Uint8Array(words.buffer, byteOffset).set(block);
    byteOffset += block.length;
  }

  let checksum = byteCount;
  for (let start = 0; start < words.length; start += BLOCK_WORD_COUNT) {
    await slicer.yieldIfDue();
    checksum = addWords(checksum, words.subarray(start, start + BLOCK_WORD_COUNT));
  }
  return (checksum >>> 0).toString(36);
}
