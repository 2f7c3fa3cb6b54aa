import { listGrainOrientations } from '../model/blocks';
import { createRandom, type Random } from '../model/random';
import { countInstances, getDemandArea, getFullDemand } from '../model/solution';
import type { Item, ItemBlock, Problem, SearchControl, Stock } from '../model/types';
import { createSlotRules, type SlotRules } from './slots';

/** What every ruin-and-recreate search of one problem shares. */
export interface Packer {
  problem: Problem;
  control: SearchControl;
  random: Random;
  rules: SlotRules;
  /** The orientations by item index, on stock with and without grain. */
  grainOrientations: ItemBlock[][];
  freeOrientations: ItemBlock[][];
  meanItemArea: number;
  /** Scratch space that is reused by every sort. */
  sortKeys: number[];
  /** Effort so far. One unit is about one insertion, and unlike time it is the same on every run. */
  work: { count: number };
}

export function createPacker(problem: Problem, control: SearchControl): Packer {
  const demand = getFullDemand(problem);
  return {
    problem,
    control,
    random: createRandom(),
    rules: createSlotRules(problem),
    grainOrientations: problem.items.map(item => listGrainOrientations(problem, item, true)),
    freeOrientations: problem.items.map(item => listGrainOrientations(problem, item, false)),
    meanItemArea: getDemandArea(problem, demand) / countInstances(demand),
    sortKeys: [],
    work: { count: 0 },
  };
}

export function getOrientations(packer: Packer, item: Item, stock: Stock): ItemBlock[] {
  return (stock.hasGrain ? packer.grainOrientations : packer.freeOrientations)[item.index];
}

/** Returns a function that is true until `maxWork` more work is done or the search is stopped. */
export function createBudget({ work, control }: Packer, maxWork: number): () => boolean {
  const endCount = work.count + maxWork;
  return () => work.count < endCount && !control.shouldStop();
}

/** Returns a packer that shares the work count of `packer` and adds no stage past `stageCount`. */
export function limitStages(packer: Packer, stageCount: number): Packer {
  const maxStageCount = Math.min(packer.rules.maxStageCount, stageCount);
  return { ...packer, rules: { ...packer.rules, maxStageCount } };
}
