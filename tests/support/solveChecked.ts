import { checkPlan } from '../../src/services/checker';
import { solveJobs, type SolveOptions } from '../../src/services/solver';
import type { Job, Plan } from '../../src/types';
import { sumBy } from '../../src/utils/collections';

/** Solves `job` with the clock stopped, and throws if the plan fails the checker. */
export function solveChecked(job: Job, options: Partial<SolveOptions> = {}): Plan {
  const [plan] = solveJobs([job], { getTimeMs: () => 0, isStopRequested: () => false, ...options });
  const violations = checkPlan(job, plan);
  if (violations.length > 0) throw new Error(`Invalid plan: ${JSON.stringify(violations)}`);
  return plan;
}

/** Counts the pieces of stock that `plan` uses, of every size or of `stockItemId` alone. */
export function countStock(plan: Plan, stockItemId?: string): number {
  const layouts = plan.layouts.filter(
    layout => (stockItemId ?? layout.stockItemId) === layout.stockItemId,
  );
  return sumBy(layouts, layout => layout.repeatCount);
}

/** Returns a clock that advances by 1 ms each time it is read. */
export function createTickingClock(): () => number {
  let timeMs = 0;
  return () => timeMs++;
}
