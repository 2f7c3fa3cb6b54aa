import type { CapacityConstraint } from '../bounds/capacityConstraint';
import type { MixRefuter } from '../bounds/refuteMix';
import {
  countNewStock,
  getDemandArea,
  getFullDemand,
  scoreSolution,
  sumBy,
  getMix,
} from '../model/solution';
import type { Incumbent, Problem, SearchControl } from '../model/types';
import { listTieBreakingOptions, searchMixes } from './mixSearch';
import { packLengths, type PackingOutcome } from './packLengths';

const MAX_MIX_COUNT = 500;
const MAX_OFFCUT_NODE_COUNT = 100_000;

/** Finds and proves the least cost and the least count, where the stock can hold all items. */
export function searchSmallProblem(
  refuter: MixRefuter,
  incumbent: Incumbent,
  constraints: CapacityConstraint[],
): void {
  const { problem, control } = refuter;
  searchMixes({
    refuter,
    incumbent,
    constraints,
    options: listTieBreakingOptions(problem),
    isExhaustive: true,
    maxRefutationCount: MAX_MIX_COUNT,
    maxPackingCount: MAX_MIX_COUNT,
    packMix: stockCounts => packExactly(problem, stockCounts, control),
  });
  if (scoreSolution(problem, incumbent.getSolution()).unplacedArea > 0) return;
  proveStockCount(problem, incumbent, control);
  maximizeOffcutUse(problem, incumbent, control);
}

function packExactly(
  problem: Problem,
  stockCounts: number[],
  control: SearchControl,
): PackingOutcome {
  const demand = { ...getFullDemand(problem), stockCounts };
  return packLengths(problem, { demand, minOffcutItemLength: 0, maxNodeCount: Infinity }, control);
}

/** If the items fit on some number of new lengths, they fit on that many of the longest. */
function proveStockCount(problem: Problem, incumbent: Incumbent, control: SearchControl): void {
  const longestFirst = problem.stocks
    .filter(stock => !stock.isOffcut)
    .sort((a, b) => b.width - a.width);
  const usedCount = countNewStock(incumbent.getSolution());
  for (let count = incumbent.getBounds().stockCount; count < usedCount; count++) {
    const { stockCounts } = getFullDemand(problem);
    let missingCount = count;
    for (const stock of longestFirst) {
      stockCounts[stock.index] = Math.min(stock.count, missingCount);
      missingCount -= stockCounts[stock.index];
    }
    if (packExactly(problem, stockCounts, control) !== 'infeasible') return;
    incumbent.raiseBounds({ stockCount: count + 1, cost: 0n, conditions: [] });
  }
}

/** Bisects on the item length that the offcuts take, keeping the new stock of the incumbent. */
function maximizeOffcutUse(problem: Problem, incumbent: Incumbent, control: SearchControl): void {
  const usedCounts = getMix(problem, incumbent.getSolution());
  const stockCounts = problem.stocks.map(stock =>
    stock.isOffcut ? stock.count : usedCounts[stock.index],
  );
  const demand = { ...getFullDemand(problem), stockCounts };
  const offcutLength = sumBy(problem.stocks, stock =>
    stock.isOffcut ? stock.width * stock.count : 0,
  );
  let reachedLength = scoreSolution(problem, incumbent.getSolution()).offcutItemArea;
  let maxLength = Math.min(offcutLength, getDemandArea(problem, demand));
  while (reachedLength < maxLength && !control.shouldStop()) {
    const targetLength = Math.ceil((reachedLength + maxLength) / 2);
    const request = {
      demand,
      minOffcutItemLength: targetLength,
      maxNodeCount: MAX_OFFCUT_NODE_COUNT,
    };
    const outcome = packLengths(problem, request, control);
    if (Array.isArray(outcome)) {
      incumbent.offerSolution(outcome);
      reachedLength = scoreSolution(problem, outcome).offcutItemArea;
    } else {
      maxLength = targetLength - 1;
    }
  }
}
