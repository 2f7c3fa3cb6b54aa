import type { Bounds, Incumbent, Problem, SearchControl } from './model/types';

export function isSmallProblem(_problem: Problem): boolean {
  return false;
}
export function findQuickBounds(problem: Problem): Bounds {
  return {
    stockCount: problem.items.length > 0 && problem.stocks.every(stock => !stock.isOffcut) ? 1 : 0,
    cost: 0n,
    conditions: [],
  };
}
export function improveSolution(_p: Problem, _i: Incumbent, _c: SearchControl): void {}
export function tidyIncumbent(_p: Problem, _i: Incumbent, _c: SearchControl): void {}
