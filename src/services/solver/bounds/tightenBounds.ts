import { countNewStock } from '../model/solution';
import type { Incumbent, Problem, SearchControl } from '../model/types';
import { findCheapestMix, listStockOptions } from './cheapestMix';
import { deriveBounds, listQuickConstraints } from './computeBounds';
import { createGuillotineKnapsack } from './guillotineKnapsack';
import type { Resolution } from './raster';
import { refuteMix, type MixRefuter, type WarmStart } from './refuteMix';

interface Effort extends Resolution {
  /** In table cells filled. It limits the time alike on every device. */
  maxWork: number;
  minUnplacedShare: number;
}

const COARSE_EFFORT: Effort = {
  rounding: 'down',
  maxCellCount: 12_000,
  maxWork: 200_000,
  minUnplacedShare: 0,
};
const TRIAL_EFFORT: Effort = {
  rounding: 'up',
  maxCellCount: 6_000,
  maxWork: 200_000,
  minUnplacedShare: 0.003,
};
const FINE_EFFORT: Effort = {
  rounding: 'down',
  maxCellCount: 160_000,
  maxWork: 1_200_000,
  minUnplacedShare: 0.003,
};

/** Each knapsack solution leads to about one pivot per item, on a matrix of items × items. */
const SIMPLEX_WORK_FACTOR = 0.04;
const MAX_ITEM_COUNT = 100;
const MAX_STOCK_COUNT = 12;
const MAX_MIX_COUNT = 40;
/** With more items, a coarse raster rarely proves the incumbent, and serves only to narrow a gap. */
const MAX_COARSE_ITEM_COUNT = 20;
const WIDE_GAP_STOCK_COUNT = 3;

/** Raises the bounds of a sheet problem by linear programming over guillotine patterns. */
export function tightenBounds(
  problem: Problem,
  incumbent: Incumbent,
  control: SearchControl,
): void {
  if (problem.items.length > MAX_ITEM_COUNT || problem.stocks.length > MAX_STOCK_COUNT) return;
  const hasOneNewStock = problem.stocks.filter(stock => !stock.isOffcut).length === 1;
  const hasFewItems = problem.items.length <= MAX_COARSE_ITEM_COUNT;
  if (hasFewItems) refuteCheapestMixes(problem, incumbent, control);
  if (!hasOneNewStock) return;
  if (incumbent.isComplete() && !incumbent.isCostProven()) {
    refuteOneSheetFewer(problem, incumbent, control);
  }
  const gap = countNewStock(incumbent.getSolution()) - incumbent.getBounds().stockCount;
  if (!hasFewItems && gap >= WIDE_GAP_STOCK_COUNT) refuteCheapestMixes(problem, incumbent, control);
}

/** Each round takes the cheapest mix that the known constraints allow, and tries to refute it. */
function refuteCheapestMixes(problem: Problem, incumbent: Incumbent, control: SearchControl): void {
  const refuter = createSheetRefuter(problem, COARSE_EFFORT, control, createWarmStart(incumbent));
  const options = listStockOptions(problem, stock => stock.cost);
  const constraints = listQuickConstraints(problem);
  for (let round = 0; round < MAX_MIX_COUNT && !incumbent.isCostProven(); round++) {
    const { stockCounts } = findCheapestMix(constraints, options);
    const constraint = stockCounts && refuteMix(refuter, stockCounts);
    if (constraint === null) return;
    constraints.unshift(constraint);
    incumbent.raiseBounds(deriveBounds(problem, constraints));
  }
}

/** The trial proves nothing. If its few real patterns already suffice, the slow proof would fail. */
function refuteOneSheetFewer(problem: Problem, incumbent: Incumbent, control: SearchControl): void {
  const count = countNewStock(incumbent.getSolution()) - 1;
  const mix = problem.stocks.map(stock => (stock.isOffcut ? stock.count : count));
  const warmStart = createWarmStart(incumbent);
  if (refuteMix(createSheetRefuter(problem, TRIAL_EFFORT, control, warmStart), mix) === null)
    return;
  const constraint = refuteMix(createSheetRefuter(problem, FINE_EFFORT, control, warmStart), mix);
  if (constraint) incumbent.raiseBounds(deriveBounds(problem, [constraint]));
}

function createWarmStart(incumbent: Incumbent): WarmStart {
  return { patterns: incumbent.getSolution(), itemValues: null };
}

function createSheetRefuter(
  problem: Problem,
  effort: Effort,
  control: SearchControl,
  warmStart: WarmStart,
): MixRefuter {
  const knapsacks = problem.stocks.map(stock =>
    createGuillotineKnapsack(problem, stock, effort, control),
  );
  const ignoredItemIndexes = new Set(knapsacks.flatMap(knapsack => knapsack.ignoredItemIndexes));
  const simplexWork = SIMPLEX_WORK_FACTOR * problem.items.length ** 3;
  let work = 0;
  return {
    problem,
    control: {
      shouldStop: () => work > effort.maxWork || control.shouldStop(),
    },
    quantities: problem.items.map(item => (ignoredItemIndexes.has(item.index) ? 0 : item.quantity)),
    solveKnapsack({ index }, itemValues) {
      work += knapsacks[index].cellCount + simplexWork;
      return knapsacks[index].solve(itemValues);
    },
    minUnplacedShare: effort.minUnplacedShare,
    warmStart,
  };
}
