import {
  getOtherAxis,
  getSizeAlong,
  joinBlocks,
  listGrainOrientations,
  listLeaves,
} from '../model/blocks';
import { getMaxRepeatCount, sumBy } from '../model/solution';
import type { Axis, Block, Demand, Item, Pattern, Problem, Solution, Stock } from '../model/types';
import {
  createCandidateIndex,
  findCandidate,
  setAvailability,
  type CandidateIndex,
} from './candidateIndex';

/** One way to start the next pattern. */
interface PatternStart {
  stock: Stock;
  candidates: CandidateIndex;
}

interface Trial {
  start: PatternStart;
  pattern: Pattern;
  fillRatio: number;
  costPerArea: number;
}

const MAX_STAGE_COUNT = 3;
/** The last chosen start is reused without trying the others while it fills this well. */
const MIN_RELATIVE_FILL = 0.97;

function listStarts(problem: Problem, demand: Demand): PatternStart[] {
  const isLinear = problem.job.kind === 'linear';
  const axes: Axis[] = isLinear ? ['x'] : problem.firstAxis ? [problem.firstAxis] : ['y', 'x'];
  const items = problem.items.filter(item => demand.quantities[item.index] > 0);
  return [true, false].flatMap(hasGrain => {
    const stocks = problem.stocks.filter(stock => stock.hasGrain === hasGrain);
    if (stocks.length === 0) return [];
    const blocks = items.flatMap(item => listGrainOrientations(problem, item, hasGrain));
    return axes.flatMap(axis => {
      const candidates = createCandidateIndex(blocks, axis);
      return stocks.map(stock => ({ stock, candidates }));
    });
  });
}

/** Fills the stock with strips, each as wide as its first item, and leaves `quantities` unchanged. */
function buildTrial(problem: Problem, start: PatternStart, quantities: number[]): Trial | null {
  const { stock, candidates } = start;
  const takenItems: Item[] = [];

  function fillRegion(axis: Axis, width: number, height: number, stageCount: number): Block[] {
    const strips: Block[] = [];
    for (;;) {
      const firstLeaf = findCandidate(candidates, width, height);
      if (firstLeaf === null) return strips;
      takenItems.push(firstLeaf.item);
      quantities[firstLeaf.item.index]--;
      if (quantities[firstLeaf.item.index] === 0)
        setAvailability(candidates, firstLeaf.item, false);
      const restWidth = axis === 'x' ? firstLeaf.width : width - firstLeaf.width;
      const restHeight = axis === 'y' ? firstLeaf.height : height - firstLeaf.height;
      const crossAxis = getOtherAxis(axis);
      const rest =
        stageCount > 1 ? fillRegion(crossAxis, restWidth, restHeight, stageCount - 1) : [];
      strips.push(rest.length === 0 ? firstLeaf : joinBlocks(crossAxis, [firstLeaf, ...rest]));
      if (axis === 'x') width -= getSizeAlong(firstLeaf, axis);
      else height -= getSizeAlong(firstLeaf, axis);
    }
  }

  const stageCount = Math.min(problem.maxStageCount, MAX_STAGE_COUNT);
  const strips = fillRegion(candidates.axis, stock.width, stock.height, stageCount);
  takenItems.forEach(item => {
    if (quantities[item.index] === 0) setAvailability(candidates, item, true);
    quantities[item.index]++;
  });
  if (strips.length === 0) return null;
  const area = sumBy(takenItems, item => item.area);
  const pattern = { stock, root: joinBlocks(candidates.axis, strips) };
  return { start, pattern, fillRatio: area / stock.area, costPerArea: stock.cost / area };
}

function findBestTrial(
  problem: Problem,
  starts: PatternStart[],
  quantities: number[],
): Trial | null {
  const trials = starts
    .map(start => buildTrial(problem, start, quantities))
    .filter(trial => trial !== null)
    .sort((a, b) => a.costPerArea - b.costPerArea || b.fillRatio - a.fillRatio);
  return trials[0] ?? null;
}

/** Builds a solution greedily: the cheapest pattern per item area, repeated as often as it can be. */
export function constructSolution(problem: Problem, demand: Demand): Solution {
  const quantities = demand.quantities.slice();
  const stockCounts = demand.stockCounts.slice();
  const starts = listStarts(problem, demand);
  const indexes = [...new Set(starts.map(start => start.candidates))];
  const solution: Solution = [];
  let chosen: Trial | null = null;

  function buildNextTrial(): Trial | null {
    if (chosen !== null && stockCounts[chosen.start.stock.index] > 0) {
      const trial = buildTrial(problem, chosen.start, quantities);
      if (trial !== null && trial.fillRatio >= MIN_RELATIVE_FILL * chosen.fillRatio) return trial;
    }
    const availableStarts = starts.filter(start => stockCounts[start.stock.index] > 0);
    chosen = findBestTrial(problem, availableStarts, quantities);
    return chosen;
  }

  for (let trial = buildNextTrial(); trial !== null; trial = buildNextTrial()) {
    const { stock, root } = trial.pattern;
    const repeatCount = getMaxRepeatCount(trial.pattern, { quantities, stockCounts });
    listLeaves(root).forEach(({ item }) => {
      quantities[item.index] -= repeatCount;
      if (quantities[item.index] === 0)
        indexes.forEach(index => setAvailability(index, item, false));
    });
    stockCounts[stock.index] -= repeatCount;
    solution.push({ stock, root, repeatCount });
  }
  return solution;
}
