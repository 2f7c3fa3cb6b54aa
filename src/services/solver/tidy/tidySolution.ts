import { getDepth, listLeaves } from '../model/blocks';
import {
  compareScores,
  getMeanQuantity,
  scoreSolution,
  getFullDemand,
  subtractSolution,
  sumBy,
} from '../model/solution';
import type { Solution } from '../model/types';
import { createEmptyBins, loadBin, toSolution, type Bin } from '../packing/bin';
import { limitStages, type Packer } from '../packing/packer';
import { arrangeSolution } from '../plan/arrangeBlocks';
import { createEffortMeasure } from '../plan/sawingEffort';
import { mergeLayouts } from './mergeLayouts';
import { rearrangeItems } from './rearrangeItems';

const MERGE_WORK_PER_LAYOUT = 4_000;
const MAX_MERGE_WORK = 18_000;
const MAX_REARRANGE_WORK = 28_000;
/** Copies of a layout share its settings, so their effort grows slower than their number. */
const REPEAT_EXPONENT = 0.75;
const MIN_MERGED_STAGE_COUNT = 3;
/** Larger solutions are left as they are, since the work available would change little. */
const MAX_PATTERN_COUNT = 500;
const MAX_LEAF_COUNT = 5_000;
const MIN_MERGED_MEAN_QUANTITY = 4;
const MAX_SINGLE_COPY_COUNT = 24;
const MAX_SPARE_OFFCUT_COUNT = 10;

function listSpareOffcuts(packer: Packer, solution: Solution): Bin[] {
  const { stockCounts } = subtractSolution(getFullDemand(packer.problem), solution);
  return packer.problem.stocks
    .filter(stock => stock.isOffcut)
    .flatMap(stock =>
      createEmptyBins(packer, stock, Math.min(stockCounts[stock.index], MAX_SPARE_OFFCUT_COUNT)),
    );
}

/** Grows quickly over the small jobs, whose every layout is studied, and then slowly. */
function getRearrangeWork(instanceCount: number): number {
  return Math.min(100 * instanceCount ** 2, 8_000 + 150 * instanceCount, MAX_REARRANGE_WORK);
}

/** Items move only between patterns with the same repeat count, which keeps every total. */
function rearrangeSolution(packer: Packer, solution: Solution): Solution {
  const bins = solution.map(({ stock, root }) => loadBin(packer, stock, root));
  const instanceCount = sumBy(bins, bin => bin.instanceCount);
  const workPerInstance = getRearrangeWork(instanceCount) / instanceCount;
  return [...new Set(solution.map(pattern => pattern.repeatCount))].flatMap(repeatCount => {
    const group = bins.filter((_, index) => solution[index].repeatCount === repeatCount);
    const maxWork = workPerInstance * sumBy(group, bin => bin.instanceCount);
    const spareBins = repeatCount === 1 ? listSpareOffcuts(packer, solution) : [];
    const rearranged = toSolution(rearrangeItems(packer, group.concat(spareBins), maxWork));
    return rearranged.map(pattern => ({ ...pattern, repeatCount }));
  });
}

function rateSolution({ problem }: Packer, solution: Solution): number {
  const measureEffort = createEffortMeasure(problem);
  return sumBy(
    arrangeSolution(solution),
    pattern => measureEffort(pattern).effort * pattern.repeatCount ** REPEAT_EXPONENT,
  );
}

function mergeSolution(packer: Packer, solution: Solution): Solution {
  const maxWork = Math.min(MAX_MERGE_WORK, MERGE_WORK_PER_LAYOUT * (solution.length - 1));
  const stageCount = Math.max(
    MIN_MERGED_STAGE_COUNT,
    ...solution.map(({ root }) => getDepth(root)),
  );
  return mergeLayouts(limitStages(packer, stageCount), solution, maxWork);
}

/**
 * Repeated layouts save setting up, but they scatter like parts and remainders over the stock. A
 * job of few copies is therefore tidied both with repeats and with every copy on its own.
 */
function listStartingPoints(packer: Packer, solution: Solution): Solution[] {
  const copyCount = sumBy(solution, pattern => pattern.repeatCount);
  if (copyCount > MAX_SINGLE_COPY_COUNT) return [mergeSolution(packer, solution)];
  const singles = solution.flatMap(pattern =>
    Array.from({ length: pattern.repeatCount }, () => ({ ...pattern, repeatCount: 1 })),
  );
  if (getMeanQuantity(packer.problem) < MIN_MERGED_MEAN_QUANTITY) return [singles];
  const merged = mergeSolution(packer, solution);
  return merged.length < copyCount ? [merged, singles] : [singles];
}

/** Returns a solution that uses no more material than `start` and is easier to saw. */
export function tidySolution(packer: Packer, start: Solution): Solution {
  if (packer.control.shouldStop() || start.length > MAX_PATTERN_COUNT) return start;
  if (sumBy(start, ({ root }) => listLeaves(root).length) > MAX_LEAF_COUNT) return start;
  const candidates = listStartingPoints(packer, arrangeSolution(start)).map(solution =>
    rearrangeSolution(packer, solution),
  );
  const [best] = [start, ...candidates]
    .map(solution => ({
      solution,
      score: scoreSolution(packer.problem, solution),
      rating: rateSolution(packer, solution),
    }))
    .sort((a, b) => compareScores(a.score, b.score) || a.rating - b.rating);
  return best.solution;
}
