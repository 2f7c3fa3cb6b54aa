import { isAlwaysPlaceable } from '../model/blocks';
import { getFullDemand, subtractSolution } from '../model/solution';
import type { Incumbent, Problem, Solution } from '../model/types';
import { substituteStock } from '../stock/substituteStock';
import { constructSolution } from './constructSolution';

/** Gives the limited stock to the items that fit on nothing else, before any other item. */
function constructScarceItemsFirst(problem: Problem): Solution {
  const demand = getFullDemand(problem);
  const quantities = problem.items.map(item =>
    isAlwaysPlaceable(problem, item) ? 0 : item.quantity,
  );
  const scarceSolution = constructSolution(problem, { ...demand, quantities });
  return scarceSolution.concat(
    constructSolution(problem, subtractSolution(demand, scarceSolution)),
  );
}

export function offerFirstSolution(problem: Problem, incumbent: Incumbent): void {
  incumbent.offerSolution(
    substituteStock(problem, constructSolution(problem, getFullDemand(problem))),
  );
  if (!incumbent.isComplete() && problem.stocks.some(stock => stock.count === Infinity)) {
    incumbent.offerSolution(constructScarceItemsFirst(problem));
  }
}
