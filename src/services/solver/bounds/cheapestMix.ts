import { countInstances, getFullDemand, sumBy } from '../model/solution';
import type { Problem, Stock } from '../model/types';
import type { CapacityConstraint } from './capacityConstraint';

/** How many pieces of one stock a mix may hold, and what each costs. */
export interface StockOption {
  cost: number;
  minCount: number;
  maxCount: number;
}

export interface CheapestMix {
  /** By stock index. Null if no mix was found. */
  stockCounts: number[] | null;
  /** No mix costs less. It is the cost of `stockCounts` unless the node limit ended the search. */
  lowerBound: number;
}

const MAX_NODE_COUNT = 10_000;

export function listStockOptions(
  problem: Problem,
  getCost: (stock: Stock) => number,
): StockOption[] {
  const instanceCount = countInstances(getFullDemand(problem));
  return problem.stocks.map(stock => ({
    cost: getCost(stock),
    minCount: 0,
    maxCount: Math.min(stock.count, instanceCount),
  }));
}

/**
 * Finds the cheapest whole numbers of stock that satisfy every constraint, by branch and bound.
 * Stock that costs nothing is taken in full.
 */
export function findCheapestMix(
  constraints: CapacityConstraint[],
  options: StockOption[],
  isExcluded: (stockCounts: number[]) => boolean = () => false,
): CheapestMix {
  const counts = options.map(({ cost, minCount, maxCount }) => (cost > 0 ? minCount : maxCount));
  const rankings = constraints.map(constraint => rankByEfficiency(constraint, options));
  // The least efficient stock is decided first, so the first mixes found hold little of it.
  const order = rankings[0].slice().reverse();
  const depths = options.map((_, index) => order.indexOf(index));
  const hasIntegerCosts = options.every(option => Number.isInteger(option.cost));
  let best: CheapestMix = { stockCounts: null, lowerBound: Infinity };
  let nodeCount = 0;

  /** The cost of `counts`, completed with fractions of the stock from `depth` onwards. */
  function boundCost(depth: number): number {
    let extraCost = 0;
    constraints.forEach(({ totalValue, capacities }, constraintIndex) => {
      let shortfall = totalValue;
      for (let index = 0; index < counts.length; index++) {
        shortfall -= counts[index] * capacities[index];
      }
      let cost = 0;
      const ranking = rankings[constraintIndex];
      for (let rank = 0; rank < ranking.length && shortfall > 0; rank++) {
        const index = ranking[rank];
        if (depths[index] < depth || capacities[index] === 0) continue;
        const value = (options[index].maxCount - counts[index]) * capacities[index];
        cost += (Math.min(value, shortfall) / capacities[index]) * options[index].cost;
        shortfall -= value;
      }
      extraCost = Math.max(extraCost, shortfall > 0 ? Infinity : cost);
    });
    return extraCost + sumBy(options, (option, index) => option.cost * counts[index]);
  }

  /** The least count at `depth` with which the later stock, taken in full, meets each constraint. */
  function getLeastCount(depth: number): number {
    const index = order[depth];
    return constraints.reduce((leastCount, { totalValue, capacities }) => {
      let shortfall = totalValue;
      for (let other = 0; other < counts.length; other++) {
        if (other === index) continue;
        const count = depths[other] > depth ? options[other].maxCount : counts[other];
        shortfall -= count * capacities[other];
      }
      if (shortfall <= 0 || capacities[index] === 0) return leastCount;
      return Math.max(leastCount, Math.ceil(shortfall / capacities[index]));
    }, options[index].minCount);
  }

  function roundCost(cost: number): number {
    return hasIntegerCosts ? Math.ceil(cost) : cost;
  }

  function searchBranch(depth: number, bound: number): void {
    if (depth === order.length) {
      if (!isExcluded(counts)) best = { stockCounts: counts.slice(), lowerBound: bound };
      return;
    }
    const index = order[depth];
    const { minCount, maxCount } = options[index];
    let previousBound = Infinity;
    counts[index] = getLeastCount(depth);
    for (; counts[index] <= maxCount && nodeCount < MAX_NODE_COUNT; counts[index]++) {
      nodeCount++;
      const childBound = boundCost(depth + 1);
      if (roundCost(childBound) < best.lowerBound) searchBranch(depth + 1, childBound);
      // The bound is convex in the count, so once it rises past the best mix it stays there.
      else if (childBound > previousBound) break;
      previousBound = childBound;
    }
    counts[index] = minCount;
  }

  const rootBound = boundCost(0);
  if (rootBound < Infinity) searchBranch(0, rootBound);
  return nodeCount < MAX_NODE_COUNT ? best : { ...best, lowerBound: roundCost(rootBound) };
}

/** The indexes of the stock that has a cost, by decreasing capacity per cost. */
function rankByEfficiency({ capacities }: CapacityConstraint, options: StockOption[]): number[] {
  return options
    .map((_, index) => index)
    .filter(index => options[index].cost > 0)
    .sort((a, b) => capacities[b] / options[b].cost - capacities[a] / options[a].cost || b - a);
}
