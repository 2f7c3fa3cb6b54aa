import { createIncumbent } from '../model/incumbent';
import { getDemandArea, getFullDemand, scoreSolution } from '../model/solution';
import type { Incumbent, Problem, SearchControl } from '../model/types';
import { findLongestSubset } from './findLongestSubset';
import { searchLinear } from './searchLinear';

/** For a small problem whose stock runs out: offers a solution with the least unplaced length. */
export function searchShortage(
  problem: Problem,
  incumbent: Incumbent,
  control: SearchControl,
): void {
  const { unplacedArea } = scoreSolution(problem, incumbent.getSolution());
  const placedLength = getDemandArea(problem, getFullDemand(problem)) - unplacedArea;
  const quantities = findLongestSubset(problem, placedLength + 1, control);
  if (quantities === null) return;

  const items = problem.items.map(item => ({ ...item, quantity: quantities[item.index] }));
  const subproblem = { ...problem, items };
  const subproblemIncumbent = createIncumbent(subproblem);
  searchLinear(subproblem, subproblemIncumbent, control);
  incumbent.offerSolution(subproblemIncumbent.getSolution());
}
