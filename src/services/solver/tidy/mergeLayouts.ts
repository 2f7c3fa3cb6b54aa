import { getPatternValue, samplePatterns } from '../columns/samplePatterns';
import { pickIndex, pickRandom } from '../model/random';
import { getDemandArea, subtractSolution, sumBy } from '../model/solution';
import type { Demand, Item, Solution, Stock } from '../model/types';
import { listItems, loadBin, toSolution } from '../packing/bin';
import { createBudget, type Packer } from '../packing/packer';
import { continueAttempt, startAttempt } from '../packing/packItems';

const MAX_WINDOW_SIZE = 6;
const PRICING_WORK = 150;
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

/** Packs `demand` with a layout of its own on each piece of stock. */
function packSingly(
  packer: Packer,
  stock: Stock,
  { quantities, stockCounts }: Demand,
): Solution | null {
  const items = packer.problem.items.flatMap(item =>
    new Array<Item>(quantities[item.index]).fill(item),
  );
  const bins = Array.from({ length: stockCounts[stock.index] }, () => loadBin(packer, stock, null));
  if (bins.length === 0) return items.length === 0 ? [] : null;
  const attempt = startAttempt(bins, items);
  return continueAttempt(packer, attempt, PACKING_WORK) ? toSolution(attempt.best.bins) : null;
}

/** Tries to cut the items of `window` from the same stock with at least one layout fewer. */
function repackWindow(packer: Packer, window: Solution): Solution | null {
  const { problem, random } = packer;
  const { stock } = window[0];
  const itemValues = problem.items.map(
    item => item.area * (item.area / stock.area) ** (0.2 * random()),
  );
  const repacked: Solution = [];
  let demand = getWindowDemand(packer, window);
  for (let layoutCount = window.length - 1; layoutCount > 0; layoutCount--) {
    const copyCount = demand.stockCounts[stock.index];
    if (copyCount <= layoutCount) {
      const rest = packSingly(packer, stock, demand);
      return rest && repacked.concat(rest);
    }
    // The most repeated of the remaining layouts has at least the mean number of copies.
    const minRepeatCount = Math.ceil(copyCount / layoutCount);
    const maxRepeatCount = layoutCount === 1 ? copyCount : copyCount - 1;
    const repeatCount = minRepeatCount + pickIndex(maxRepeatCount - minRepeatCount + 1, random);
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
  const size = 2 + pickIndex(MAX_WINDOW_SIZE - 1, random);
  while (window.length < size && others.length > 0) {
    const sharedCounts = others.map(
      ({ root }) => random() * sumBy(listItems(root), item => (items.has(item) ? 1 : 0.1)),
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
