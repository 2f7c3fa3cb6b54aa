import { fitsOnStock, isPatternAllowed, listLeaves } from '../model/blocks';
import { getMix } from '../model/solution';
import type { Block, Problem, Solution, Stock } from '../model/types';

function compareStocks(a: Stock, b: Stock): number {
  return a.cost - b.cost || a.tieBreakCost - b.tieBreakCost;
}

function canHold(problem: Problem, stock: Stock, root: Block): boolean {
  if (!fitsOnStock(root, stock) || !isPatternAllowed(problem, { stock, root })) return false;
  return (
    !stock.hasGrain ||
    listLeaves(root).every(({ item, width }) => !item.isGrainFixed || width === item.width)
  );
}

/** Moves each pattern, unchanged, to the cheapest spare stock that holds it. */
export function substituteStock(problem: Problem, solution: Solution): Solution {
  if (problem.stocks.length === 1) return solution;
  const stocks = problem.stocks.slice().sort(compareStocks);
  const usedCounts = getMix(problem, solution);
  return solution.flatMap(pattern => {
    const { root } = pattern;
    const copies: Solution = [];
    let copyCount = pattern.repeatCount;
    for (const stock of stocks) {
      const repeatCount = Math.min(copyCount, stock.count - usedCounts[stock.index]);
      if (compareStocks(stock, pattern.stock) >= 0) break;
      if (repeatCount === 0 || !canHold(problem, stock, root)) continue;
      copies.push({ stock, root, repeatCount });
      usedCounts[stock.index] += repeatCount;
      usedCounts[pattern.stock.index] -= repeatCount;
      copyCount -= repeatCount;
    }
    return copyCount === 0 ? copies : [...copies, { ...pattern, repeatCount: copyCount }];
  });
}
