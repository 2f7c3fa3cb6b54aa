import { getPatternValue, samplePatterns } from '../columns/samplePatterns';
import { pickIndex, pickRandom } from '../model/random';
import { getDemandArea, subtractSolution, sumBy } from '../model/solution';
import type { Demand, Item, Solution, Stock } from '../model/types';
import { createEmptyBins, listItems, toSolution } from '../packing/bin';
import { createBudget, type Packer } from '../packing/packer';
import { continueAttempt, startAttempt } from '../packing/packItems';

const MAX_WINDOW_SIZE = 4;
/** A solution of few patterns is sometimes repacked whole. */
const MAX_WHOLE_PATTERN_COUNT = 12;
const WHOLE_PROBABILITY = 0.4;
/** Large items get extra value, since they are the hardest to place later. */
const MAX_SIZE_BIAS = 0.2;
const UNSHARED_ITEM_WEIGHT = 0.1;
const PRICING_WORK = 60;
const PACKING_WORK = 600;
const WORK_PER_ITEM = 0.2;

/** Returns the items of `window` as a demand, with one stock count per copy. */
function getWindowDemand({ problem }: Packer, window: Solution): Demand {
  const quantities = problem.items.map(() => 0);
  const stockCounts = problem.stocks.map(() => 0);
  window.forEach(({ stock, root, repeatCount }) => {
    stockCounts[stock.index] += repeatCount;
    listItems(root).forEach(item => (quantities[item.index] += repeatCount));
  });
  return { quantities, stockCounts };
}

/** Returns a repeat count that divides `copyCount` into at most `layoutCount` and every quantity. */
function findCommonRepeatCount(
  quantities: number[],
  copyCount: number,
  layoutCount: number,
): number | null {
  for (let count = layoutCount; count > 0; count--) {
    const repeatCount = copyCount / count;
    if (copyCount % count === 0 && quantities.every(quantity => quantity % repeatCount === 0))
      return repeatCount;
  }
  return null;
}

/** Packs all of `demand` in layouts that each have `repeatCount` copies. */
function packEvenly(
  packer: Packer,
  stock: Stock,
  demand: Demand,
  repeatCount: number,
): Solution | null {
  const items = packer.problem.items.flatMap(item =>
    new Array<Item>(demand.quantities[item.index] / repeatCount).fill(item),
  );
  const binCount = demand.stockCounts[stock.index] / repeatCount;
  const attempt = startAttempt(createEmptyBins(packer, stock, binCount), items);
  if (!continueAttempt(packer, attempt, PACKING_WORK)) return null;
  return toSolution(attempt.best.bins).map(pattern => ({ ...pattern, repeatCount }));
}

/** Picks the copy count of the most repeated of `layoutCount` layouts that share `copyCount` copies. */
function pickRepeatCount(
  { random }: Packer,
  quantities: number[],
  copyCount: number,
  layoutCount: number,
): number {
  const minCount = Math.ceil(copyCount / layoutCount);
  const count = minCount + pickIndex(copyCount - minCount + 1, random);
  // Raising `count` until it nearly divides the quantity of one item tends to use that item up.
  const largeQuantities = quantities.filter(quantity => quantity >= count);
  if (largeQuantities.length === 0) return count;
  const quantity = pickRandom(largeQuantities, random);
  return Math.min(copyCount, Math.floor(quantity / Math.floor(quantity / count)));
}

/** Tries to cut the items of `window` from the same stock with at least one layout fewer. */
function repackWindow(packer: Packer, window: Solution): Solution | null {
  const { problem, random } = packer;
  const { stock } = window[0];
  const itemValues = problem.items.map(
    item => item.area * (item.area / stock.area) ** (MAX_SIZE_BIAS * random()),
  );
  const repacked: Solution = [];
  let demand = getWindowDemand(packer, window);
  const maxLayoutCount = random() < 0.5 ? window.length - 1 : pickIndex(window.length, random);
  for (let layoutCount = maxLayoutCount; layoutCount > 0; layoutCount--) {
    const copyCount = demand.stockCounts[stock.index];
    if (copyCount === 0) break;
    const commonCount = findCommonRepeatCount(demand.quantities, copyCount, layoutCount);
    if (commonCount !== null) {
      const rest = packEvenly(packer, stock, demand, commonCount);
      return rest && repacked.concat(rest);
    }
    if (layoutCount === 1) return null;
    const repeatCount = pickRepeatCount(packer, demand.quantities, copyCount, layoutCount);
    const quantities = demand.quantities.map(quantity => Math.floor(quantity / repeatCount));
    const minArea =
      (getDemandArea(problem, demand) - (copyCount - repeatCount) * stock.area) / repeatCount;
    if (getDemandArea(problem, { ...demand, quantities }) < minArea) return null;
    const request = { stock, itemValues, quantities, basisPatterns: window };
    const [pattern] = samplePatterns(packer, request, PRICING_WORK).sort(
      (a, b) => getPatternValue(b.root, itemValues) - getPatternValue(a.root, itemValues),
    );
    if (pattern === undefined) return null;
    repacked.push({ ...pattern, repeatCount });
    demand = subtractSolution(demand, [{ ...pattern, repeatCount }]);
    if (getDemandArea(problem, demand) > (copyCount - repeatCount) * stock.area) return null;
  }
  return demand.quantities.every(quantity => quantity === 0) ? repacked : null;
}

/** Picks a few patterns on one stock, each sharing items with the earlier ones if it can. */
function pickWindow({ random }: Packer, solution: Solution): Solution {
  const window = [pickRandom(solution, random)];
  const items = new Set(listItems(window[0].root));
  const others = solution.filter(
    pattern => pattern.stock === window[0].stock && pattern !== window[0],
  );
  if (others.length < MAX_WHOLE_PATTERN_COUNT && random() < WHOLE_PROBABILITY)
    return window.concat(others);
  const size = 2 + pickIndex(MAX_WINDOW_SIZE - 1, random);
  while (window.length < size && others.length > 0) {
    const sharedCounts = others.map(
      ({ root }) =>
        random() * sumBy(listItems(root), item => (items.has(item) ? 1 : UNSHARED_ITEM_WEIGHT)),
    );
    const [pattern] = others.splice(sharedCounts.indexOf(Math.max(...sharedCounts)), 1);
    listItems(pattern.root).forEach(item => items.add(item));
    window.push(pattern);
  }
  return window;
}

/** Returns a solution on the same stock with as few distinct patterns as were found. */
export function mergeLayouts(packer: Packer, start: Solution, maxWork: number): Solution {
  const hasBudget = createBudget(packer, maxWork);
  let solution = start;
  while (solution.length > 1 && hasBudget()) {
    const window = pickWindow(packer, solution);
    packer.work.count +=
      WORK_PER_ITEM * packer.problem.items.length + solution.length * window.length;
    const repacked = repackWindow(packer, window);
    if (repacked !== null)
      solution = solution.filter(pattern => !window.includes(pattern)).concat(repacked);
  }
  return solution;
}
