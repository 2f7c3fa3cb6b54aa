import { getFullDemand, sumBy } from '../model/solution';
import type { Problem, SearchControl } from '../model/types';
import { listLengths } from './packLengths';

const SUBSETS_PER_STOP_CHECK = 2000;

/** Where each piece of stock ends, when the pieces are laid end to end. */
function listPieceEnds(problem: Problem): number[] {
  let end = 0;
  return listLengths(problem, getFullDemand(problem)).map(stock => (end += stock.width));
}

/** Where an item of `width` ends on the first piece that has room for it after `position`. */
function appendItem(pieceEnds: number[], position: number, width: number): number {
  let start = position;
  for (let index = 0; index < pieceEnds.length; index++) {
    if (start + width <= pieceEnds[index]) return start + width;
    start = Math.max(position, pieceEnds[index]);
  }
  return Infinity;
}

/**
 * Returns the quantities of the longest subset of instances that fits on the stock, or null if none
 * reaches `minLength`. It is a dynamic programme over subsets, each of which is a mixed-radix number
 * with one digit per item.
 */
export function findLongestSubset(
  problem: Problem,
  minLength: number,
  control: SearchControl,
): number[] | null {
  const { items } = problem;
  const strides = [1];
  items.forEach(item => strides.push(strides[item.index] * (item.quantity + 1)));
  const pieceEnds = listPieceEnds(problem);
  const maxWaste = pieceEnds[pieceEnds.length - 1] - minLength;
  // By subset, the earliest position at which its items can end.
  const endPositions = new Float64Array(strides[items.length]).fill(Infinity);
  endPositions[0] = 0;
  let bestQuantities: number[] | null = null;
  let bestLength = minLength - 1;

  for (let subset = 0; subset < endPositions.length; subset++) {
    if (subset % SUBSETS_PER_STOP_CHECK === 0 && control.shouldStop()) break;
    const position = endPositions[subset];
    if (position === Infinity) continue;
    const quantities = items.map(
      ({ index, quantity }) => Math.floor(subset / strides[index]) % (quantity + 1),
    );
    const length = sumBy(items, item => item.width * quantities[item.index]);
    if (length > bestLength) [bestQuantities, bestLength] = [quantities, length];

    items.forEach(({ index, width, quantity }) => {
      if (quantities[index] === quantity) return;
      const end = appendItem(pieceEnds, position, width);
      const superset = subset + strides[index];
      const isWithinWaste = end - length - width <= maxWaste;
      if (isWithinWaste && end < endPositions[superset]) endPositions[superset] = end;
    });
  }
  return bestQuantities;
}
