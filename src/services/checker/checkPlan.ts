import type { Job, Plan } from '../../types';
import { replayCuts } from '../../utils/replayCuts';
import { checkQuantities, checkStockCounts } from './counts';
import { checkCutKinds, checkCutSizes, checkFirstCut, checkTrimCuts } from './cuts';
import { checkAreaBalance, checkPieces } from './pieces';
import { checkBounds, checkGrain, checkNotEmpty, checkSizes } from './placements';
import { createLayoutResolver } from './resolveLayout';
import { checkSeparation } from './separation';
import { checkStageLimit } from './stages';
import { checkStructure } from './structure';
import type { ResolvedLayout, Violation } from './types';

/**
 * Returns the rules that `plan` breaks, each at most once per layout. A stored plan can hold any
 * value, so an exception is reported as a `structure` violation and never thrown.
 */
export function checkPlan(job: Job, plan: Plan): Violation[] {
  try {
    return findViolations(job, plan);
  } catch (error) {
    return [{ rule: 'structure', message: String(error) }];
  }
}

function findViolations(job: Job, plan: Plan): Violation[] {
  const structureViolation = checkStructure(job, plan);
  if (structureViolation) return [structureViolation];

  const resolveLayout = createLayoutResolver(job);
  const layoutViolations = plan.layouts.flatMap((layout, index) =>
    checkLayout(resolveLayout(layout)).map(({ rule, message }) => ({
      rule,
      message: `layouts[${index}]: ${message}`,
    })),
  );
  return [checkQuantities(job, plan), checkStockCounts(job, plan)]
    .filter(violation => violation !== null)
    .concat(layoutViolations);
}

function checkLayout(resolved: ResolvedLayout): Violation[] {
  const { job, stock, layout } = resolved;
  const replay = replayCuts(job, stock, layout.cuts);
  return [
    checkNotEmpty(resolved),
    checkSizes(resolved),
    checkGrain(resolved),
    checkBounds(resolved),
    checkSeparation(resolved),
    checkTrimCuts(resolved, replay),
    checkCutKinds(resolved),
    checkCutSizes(replay),
    checkFirstCut(resolved),
    checkPieces(resolved, replay),
    checkAreaBalance(resolved, replay),
    checkStageLimit(resolved, replay),
  ].filter(violation => violation !== null);
}
