import { listOrientations } from '../model/blocks';
import { sumBy } from '../model/solution';
import type { Item, Problem, Stock } from '../model/types';
import { createConstraint, type CapacityConstraint } from './capacityConstraint';

/** The least width and the least height that an item can take on a stock, each on its own. */
interface Footprint {
  width: number;
  height: number;
}

/** Only this many of the largest items are considered, since each is compared with the others. */
const MAX_CANDIDATE_COUNT = 200;

/** Counts instances of which no two can share any piece of stock, chosen from the largest down. */
export function findConflictConstraint(problem: Problem): CapacityConstraint {
  const { items, stocks } = problem;
  const members: { footprints: Footprint[]; count: number }[] = [];

  function canShareStock(first: Footprint[], second: Footprint[]): boolean {
    return stocks.some(
      ({ index, width, height }) =>
        first[index].width + second[index].width <= width ||
        first[index].height + second[index].height <= height,
    );
  }

  for (const item of items.slice(0, MAX_CANDIDATE_COUNT)) {
    const footprints = stocks.map(stock => measureFootprint(problem, item, stock));
    if (members.some(member => canShareStock(member.footprints, footprints))) continue;
    members.push({ footprints, count: canShareStock(footprints, footprints) ? 1 : item.quantity });
  }
  return createConstraint(
    sumBy(members, member => member.count),
    stocks.map(({ index }) =>
      members.some(member => member.footprints[index].width < Infinity) ? 1 : 0,
    ),
  );
}

/** Both sizes are infinite where the item does not fit. */
function measureFootprint(problem: Problem, item: Item, stock: Stock): Footprint {
  const blocks = listOrientations(problem, item, stock);
  return {
    width: Math.min(...blocks.map(block => block.width)),
    height: Math.min(...blocks.map(block => block.height)),
  };
}
