import type { KnapsackResult } from '../bounds/refuteMix';
import { solveBoundedKnapsack } from '../columns/boundedKnapsack';
import type { PricingRequest } from '../columns/types';
import { createItemBlock, joinBlocks, repeatBlock } from '../model/blocks';
import type { Item, Pattern, Problem, Stock } from '../model/types';

/** Returns no pattern if every count is 0, and one otherwise. */
export function createLinearPatterns(
  stock: Stock,
  contents: { item: Item; count: number }[],
): Pattern[] {
  const blocks = contents
    .filter(({ count }) => count > 0)
    .map(({ item, count }) => repeatBlock('x', createItemBlock(item, false), count));
  return blocks.length === 0 ? [] : [{ stock, root: joinBlocks('x', blocks) }];
}

/** Finds the most valuable pattern on one length of stock. */
export function solveLinearKnapsack(
  problem: Problem,
  { stock, itemValues, quantities }: Pick<PricingRequest, 'stock' | 'itemValues' | 'quantities'>,
  maxNodeCount: number,
): KnapsackResult {
  const entries = problem.items.map(item => ({
    content: item,
    size: item.width,
    value: itemValues[item.index],
    maxCount: quantities[item.index],
  }));
  const { picks, upperBound } = solveBoundedKnapsack(entries, stock.width, maxNodeCount);
  const contents = picks.map(({ entry, count }) => ({ item: entry.content, count }));
  return { upperBound, patterns: createLinearPatterns(stock, contents) };
}
