import {
  countItems,
  getOtherAxis,
  getSizeAlong,
  joinBlocks,
  listGrainOrientations,
} from '../model/blocks';
import { sumBy } from '../model/solution';
import type { Axis, Block, Demand, Item, Pattern, Problem, Solution, Stock } from '../model/types';
import {
  createCandidateIndex,
  findCandidate,
  setAvailability,
  type CandidateIndex,
} from './candidateIndex';

/** One way to start the next pattern. */
interface Option {
  stock: Stock;
  candidates: CandidateIndex;
}

interface Trial {
  option: Option;
  pattern: Pattern;
  fillRatio: number;
  costPerArea: number;
}

const MAX_STAGE_COUNT = 3;
/** The last winning option is reused without trying the others while it fills this well. */
const MIN_RELATIVE_FILL = 0.97;

function listOptions(problem: Problem, demand: Demand): Option[] {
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
function tryOption(problem: Problem, option: Option, quantities: number[]): Trial | null {
  const { stock, candidates } = option;
  const takenItems: Item[] = [];

  function fillRegion(axis: Axis, width: number, height: number, stageCount: number): Block[] {
    const strips: Block[] = [];
    for (;;) {
      const lead = findCandidate(candidates, width, height);
      if (lead === null) return strips;
      takenItems.push(lead.item);
      if (--quantities[lead.item.index] === 0) setAvailability(candidates, lead.item, false);
      const restWidth = axis === 'x' ? lead.width : width - lead.width;
      const restHeight = axis === 'y' ? lead.height : height - lead.height;
      const crossAxis = getOtherAxis(axis);
      const rest =
        stageCount > 1 ? fillRegion(crossAxis, restWidth, restHeight, stageCount - 1) : [];
      strips.push(rest.length === 0 ? lead : joinBlocks(crossAxis, [lead as Block].concat(rest)));
      if (axis === 'x') width -= getSizeAlong(lead, axis);
      else height -= getSizeAlong(lead, axis);
    }
  }

  const stageCount = Math.min(problem.maxStageCount, MAX_STAGE_COUNT);
  const strips = fillRegion(candidates.axis, stock.width, stock.height, stageCount);
  takenItems.forEach(item => {
    if (quantities[item.index]++ === 0) setAvailability(candidates, item, true);
  });
  if (strips.length === 0) return null;
  const area = sumBy(takenItems, item => item.area);
  const pattern = { stock, root: joinBlocks(candidates.axis, strips) };
  return { option, pattern, fillRatio: area / stock.area, costPerArea: stock.cost / area };
}

function findBestTrial(problem: Problem, options: Option[], quantities: number[]): Trial | null {
  const trials = options
    .map(option => tryOption(problem, option, quantities))
    .filter(trial => trial !== null)
    .sort((a, b) => a.costPerArea - b.costPerArea || b.fillRatio - a.fillRatio);
  return trials[0] ?? null;
}

/** Builds a solution greedily: the cheapest pattern per item area, repeated as often as it can be. */
export function constructSolution(problem: Problem, demand: Demand): Solution {
  const quantities = demand.quantities.slice();
  const stockCounts = demand.stockCounts.slice();
  const options = listOptions(problem, demand);
  const indexes = [...new Set(options.map(option => option.candidates))];
  const solution: Solution = [];
  let winner: Trial | null = null;
  for (;;) {
    const canReuse = winner !== null && stockCounts[winner.option.stock.index] > 0;
    let trial: Trial | null =
      winner && canReuse ? tryOption(problem, winner.option, quantities) : null;
    if (!winner || !trial || trial.fillRatio < MIN_RELATIVE_FILL * winner.fillRatio) {
      const available = options.filter(option => stockCounts[option.stock.index] > 0);
      trial = winner = findBestTrial(problem, available, quantities);
    }
    if (trial === null) return solution;

    const { stock, root } = trial.pattern;
    const counts = countItems(root);
    let repeatCount = stockCounts[stock.index];
    counts.forEach((count, itemIndex) => {
      repeatCount = Math.min(repeatCount, Math.floor(quantities[itemIndex] / count));
    });
    counts.forEach((count, itemIndex) => {
      quantities[itemIndex] -= count * repeatCount;
      if (quantities[itemIndex] > 0) return;
      indexes.forEach(index => setAvailability(index, problem.items[itemIndex], false));
    });
    stockCounts[stock.index] -= repeatCount;
    solution.push({ stock, root, repeatCount });
  }
}
