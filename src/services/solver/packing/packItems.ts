import { sumBy } from '../model/solution';
import type { Item } from '../model/types';
import { MAX_MOVABLE_COUNT, type Bin } from './bin';
import { getGapArea, insertItem, sortByNoisyArea } from './insertItem';
import { createBudget, type Packer } from './packer';
import { ruinBins } from './ruin';

interface Packing {
  bins: Bin[];
  excludedItems: Item[];
  excludedArea: number;
}

/** A search for a way to fit given items in given bins. It can be continued. */
export interface Attempt {
  current: Packing;
  /** The packing with the least excluded area. */
  best: Packing;
}

const MAX_RUINED_BIN_COUNT = 5;
/** The temperature falls over each cycle and then starts again, which frees a search that is stuck. */
const CYCLE_WORK = 20_000;
const COOLING_FACTOR = 1 / 9;
/** These three are in units of the mean item area. */
const START_TEMPERATURE = 0.06;
const SMALL_GAP_AREA = 3;
const MAX_BONUS_GAIN = 0.1;
const BONUS_WEIGHT = 0.5;

export function startAttempt(bins: Bin[], excludedItems: Item[]): Attempt {
  const packing = { bins, excludedItems, excludedArea: sumBy(excludedItems, item => item.area) };
  return { current: packing, best: packing };
}

function hasPackedAll(attempt: Attempt): boolean {
  return attempt.best.excludedItems.length === 0;
}

/** Rewards free area that is gathered in few bins, where an excluded item may later fit. */
function getFreeAreaBonus({ meanItemArea }: Packer, bins: Bin[]): number {
  const smallArea = SMALL_GAP_AREA * meanItemArea;
  let bonus = 0;
  for (let index = 0; index < bins.length; index++) {
    const { freeArea } = bins[index];
    bonus += (freeArea * freeArea) / (freeArea + smallArea);
  }
  return BONUS_WEIGHT * bonus;
}

function getTemperature({ work, meanItemArea }: Packer): number {
  return (
    START_TEMPERATURE * meanItemArea * COOLING_FACTOR ** ((work.count % CYCLE_WORK) / CYCLE_WORK)
  );
}

/** Returns a neighbour of `packing`, or null once it excludes more than `maxExcludedArea`. */
function ruinAndRecreate(
  packer: Packer,
  packing: Packing,
  maxExcludedArea: number,
): Packing | null {
  const bins = packing.bins.slice();
  const items = packing.excludedItems.slice();
  ruinBins(packer, bins, MAX_RUINED_BIN_COUNT, items);
  sortByNoisyArea(packer, items, packer.random());
  const excludedItems: Item[] = [];
  let excludedArea = 0;
  for (let index = 0; index < items.length; index++) {
    if (insertItem(packer, bins, items[index], getGapArea)) continue;
    excludedItems.push(items[index]);
    excludedArea += items[index].area;
    if (excludedArea > maxExcludedArea) return null;
  }
  return { bins, excludedItems, excludedArea };
}

/** Anneals for at most `maxWork`, and returns whether `attempt.best` excludes no item. */
export function continueAttempt(packer: Packer, attempt: Attempt, maxWork: number): boolean {
  const { meanItemArea, random } = packer;
  if (attempt.current.excludedItems.length > MAX_MOVABLE_COUNT) return false;
  const hasBudget = createBudget(packer, maxWork);
  let bonus = getFreeAreaBonus(packer, attempt.current.bins);
  while (!hasPackedAll(attempt) && hasBudget()) {
    const maxArea = attempt.current.excludedArea - getTemperature(packer) * Math.log(random());
    const candidate = ruinAndRecreate(
      packer,
      attempt.current,
      maxArea + MAX_BONUS_GAIN * meanItemArea,
    );
    if (candidate === null) continue;
    if (candidate.excludedArea < attempt.best.excludedArea) attempt.best = candidate;
    const candidateBonus = getFreeAreaBonus(packer, candidate.bins);
    if (candidate.excludedArea - candidateBonus > maxArea - bonus) continue;
    attempt.current = candidate;
    bonus = candidateBonus;
  }
  return hasPackedAll(attempt);
}
