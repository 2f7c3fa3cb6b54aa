import { getItemArea, listLeaves } from '../model/blocks';
import { getMix } from '../model/solution';
import type { Solution } from '../model/types';
import type { Packer } from '../packing/packer';
import { reduceCost } from './reduceCost';

const CHUNK_INSTANCE_COUNT = 1200;
const CHUNK_PATTERN_COUNT = 120;
const MIN_CHUNK_WORK = 10_000;

/** Splits `solution` into small chunks of one repeat count, roughly from the emptiest patterns on. */
function splitIntoChunks({ random }: Packer, solution: Solution): Solution[] {
  const entries = solution
    .map(pattern => {
      const freeArea = pattern.stock.area - getItemArea(pattern.root);
      return { pattern, leafCount: listLeaves(pattern.root).length, key: freeArea * random() };
    })
    .sort((a, b) => b.pattern.repeatCount - a.pattern.repeatCount || b.key - a.key);
  const chunks: Solution[] = [];
  let chunk: Solution = [];
  let instanceCount = 0;
  entries.forEach(({ pattern, leafCount }) => {
    const isFull = instanceCount >= CHUNK_INSTANCE_COUNT || chunk.length >= CHUNK_PATTERN_COUNT;
    if (isFull || pattern.repeatCount !== chunk[0]?.repeatCount) {
      chunk = [];
      chunks.push(chunk);
      instanceCount = 0;
    }
    chunk.push(pattern);
    instanceCount += leafCount;
  });
  return chunks;
}

/** Repacks one copy of `chunk` and repeats the result, so that every saving is multiplied. */
function reduceChunk(
  packer: Packer,
  chunk: Solution,
  spareCounts: number[],
  maxIdleWork: number,
): Solution {
  const { problem } = packer;
  const { repeatCount } = chunk[0];
  const oneCopy = chunk.map(pattern => ({ ...pattern, repeatCount: 1 }));
  const oldMix = getMix(problem, oneCopy);
  const stockCounts = oldMix.map(
    (count, index) => count + Math.floor(spareCounts[index] / repeatCount),
  );
  const reduced = reduceCost(packer, oneCopy, { stockCounts, maxIdleWork });
  if (reduced === oneCopy) return chunk;
  getMix(problem, reduced).forEach((count, index) => {
    spareCounts[index] -= (count - oldMix[index]) * repeatCount;
  });
  return reduced.map(pattern => ({ ...pattern, repeatCount: pattern.repeatCount * repeatCount }));
}

/** `reduceCost` for a solution that is too large to search whole. Ends after a pass without a saving. */
export function reduceInChunks(packer: Packer, start: Solution, idleWorkPerPass: number): Solution {
  const { problem, control } = packer;
  const spareCounts = getMix(problem, start).map(
    (count, index) => problem.stocks[index].count - count,
  );
  let solution = start;
  while (!control.shouldStop()) {
    const chunks = splitIntoChunks(packer, solution);
    const maxIdleWork = Math.max(MIN_CHUNK_WORK, idleWorkPerPass / chunks.length);
    const reduced = chunks.map(chunk =>
      control.shouldStop() ? chunk : reduceChunk(packer, chunk, spareCounts, maxIdleWork),
    );
    if (reduced.every((chunk, index) => chunk === chunks[index])) break;
    solution = reduced.flat();
  }
  return solution;
}
