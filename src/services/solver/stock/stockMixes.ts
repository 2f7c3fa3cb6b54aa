import { pickRandom, type Random } from '../model/random';
import { sumBy } from '../model/solution';
import type { Problem, Stock } from '../model/types';

/** A number of pieces of each stock, by stock index. */
export type Mix = number[];

/** What rules a mix out without trying to pack it. */
export interface MixLimits {
  maxCounts: number[];
  minArea: number;
  minCost: number;
  minNewStockCount: number;
}

const SAMPLES_PER_STOCK = 80;
const EXTRA_REMOVAL_PROBABILITY = 0.7;
const MAX_ADDED_COUNT = 20;

function getMixArea(problem: Problem, mix: Mix): number {
  return sumBy(problem.stocks, stock => stock.area * mix[stock.index]);
}

/** Exchanges a few random pieces of `mix` for as many others as keep it ranked above `mix`. */
function sampleCheaperMix(newStocks: Stock[], mix: Mix, maxCounts: number[], random: Random): Mix {
  const sample = mix.slice();
  let savedCost = 0;
  let savedTieBreakCost = 0;
  function changeCount(stock: Stock, change: number): void {
    sample[stock.index] += change;
    savedCost -= change * stock.cost;
    savedTieBreakCost -= change * stock.tieBreakCost;
  }
  function canAdd({ index, cost, tieBreakCost }: Stock): boolean {
    const isCheaper = cost < savedCost || (cost === savedCost && tieBreakCost < savedTieBreakCost);
    return isCheaper && sample[index] < Math.min(maxCounts[index], mix[index] + MAX_ADDED_COUNT);
  }

  do {
    const usedStocks = newStocks.filter(stock => sample[stock.index] > 0);
    if (usedStocks.length === 0) break;
    changeCount(pickRandom(usedStocks, random), -1);
  } while (random() < EXTRA_REMOVAL_PROBABILITY);

  for (let stocks = newStocks.filter(canAdd); stocks.length > 0; stocks = stocks.filter(canAdd)) {
    const stock = pickRandom(stocks, random);
    do changeCount(stock, 1);
    while (canAdd(stock) && random() < 0.5);
  }
  return sample;
}

/** Returns mixes near `mix` that rank above it and might hold its items, the largest in area first. */
export function listCheaperMixes(
  problem: Problem,
  mix: Mix,
  limits: MixLimits,
  random: Random,
): Mix[] {
  const newStocks = problem.stocks.filter(stock => !stock.isOffcut);
  const sampleCount = 1 + SAMPLES_PER_STOCK * (newStocks.length - 1);
  const mixesByKey = new Map<string, Mix>();
  for (let count = 0; count < sampleCount; count++) {
    const sample = sampleCheaperMix(newStocks, mix, limits.maxCounts, random);
    mixesByKey.set(sample.join(), sample);
  }
  mixesByKey.delete(mix.join());
  return [...mixesByKey.values()]
    .filter(
      sample =>
        getMixArea(problem, sample) >= limits.minArea &&
        sumBy(newStocks, stock => stock.cost * sample[stock.index]) >= limits.minCost &&
        sumBy(newStocks, stock => sample[stock.index]) >= limits.minNewStockCount,
    )
    .sort((a, b) => getMixArea(problem, b) - getMixArea(problem, a));
}
