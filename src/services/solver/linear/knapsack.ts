import type { KnapsackResult } from '../bounds/refuteMix';
import { createItemBlock, joinBlocks } from '../model/blocks';
import type { Item, Pattern, Problem, Stock } from '../model/types';

export interface KnapsackRequest {
  stock: Stock;
  itemValues: number[];
  quantities: number[];
  maxNodeCount: number;
}

/** A gain below this share of a value is rounding error. */
const MIN_GAIN_FACTOR = 1 + 1e-12;
const MAX_PATTERN_COUNT = 4;

/** `counts` is parallel to `items`, and not all 0. */
export function createLinearPattern(stock: Stock, items: Item[], counts: number[]): Pattern {
  const blocks = items.flatMap((item, index) =>
    counts[index] > 0 ? new Array(counts[index]).fill(createItemBlock(item, false)) : [],
  );
  return { stock, root: joinBlocks('x', blocks) };
}

/**
 * Solves the bounded knapsack problem by branch and bound, and returns the last few patterns that it
 * improved on too. If `maxNodeCount` ends the search, the upper bound lets items be divided.
 */
export function solveLinearKnapsack(problem: Problem, request: KnapsackRequest): KnapsackResult {
  const { stock, itemValues, quantities, maxNodeCount } = request;
  const getDensity = (item: Item) => itemValues[item.index] / item.width;
  const items = problem.items
    .filter(item => quantities[item.index] > 0 && getDensity(item) > 0 && item.width <= stock.width)
    .sort((a, b) => getDensity(b) - getDensity(a) || a.index - b.index);
  const widths = items.map(item => item.width);
  const densities = items.map(getDensity);
  const maxCounts = items.map(item => quantities[item.index]);
  const minWidths = [...widths, Infinity];
  for (let index = items.length - 1; index >= 0; index--) {
    minWidths[index] = Math.min(widths[index], minWidths[index + 1]);
  }

  const counts = items.map(() => 0);
  const improvements: number[][] = [];
  let bestValue = 0;
  let nodeCount = 0;

  function branch(startIndex: number, room: number, value: number): void {
    if (value > bestValue) {
      bestValue = value * MIN_GAIN_FACTOR;
      improvements.push(counts.slice());
    }
    let index = startIndex;
    for (; room >= minWidths[index] && value + room * densities[index] > bestValue; index++) {
      const width = widths[index];
      if (width > room) continue;
      const maxCount = Math.min(maxCounts[index], Math.floor(room / width));
      for (let count = maxCount; count > 0 && nodeCount < maxNodeCount; count--) {
        nodeCount++;
        counts[index] = count;
        branch(index + 1, room - count * width, value + count * width * densities[index]);
      }
      counts[index] = 0;
    }
  }

  function getFractionalValue(): number {
    let room = stock.width;
    return items.reduce((value, _, index) => {
      const length = Math.min(room, maxCounts[index] * widths[index]);
      room -= length;
      return value + length * densities[index];
    }, 0);
  }

  branch(0, stock.width, 0);
  return {
    upperBound: nodeCount < maxNodeCount ? bestValue : getFractionalValue(),
    patterns: improvements
      .slice(-MAX_PATTERN_COUNT)
      .reverse()
      .map(patternCounts => createLinearPattern(stock, items, patternCounts)),
  };
}
