import type { Job, Plan, ProofCondition } from '../../types';
import type { Badge } from './types';

function describeConditions(conditions: ProofCondition[], job: Job): string | null {
  const phrases = conditions.map(condition => {
    if (condition === 'stage-limit') {
      return `at most ${job.maxStageCount} cutting stages`;
    }
    return job.cutDirection === 'rip' ? 'rip cuts first' : 'crosscuts first';
  });
  return phrases.length > 0 ? `with ${phrases.join(' and ')}` : null;
}

/** Words what `plan.proof` establishes about using `newStockCount` pieces, and nothing more. */
export function getBadge(
  job: Job,
  plan: Pick<Plan, 'proof' | 'objective'>,
  newStockCount: number,
): Badge | null {
  const { isCountProven, isObjectiveProven, lowerBound, conditions } = plan.proof;
  const condition = describeConditions(conditions, job);
  const hasStockChoice = job.stock.filter(stock => !stock.isOffcut).length > 1;

  if (hasStockChoice && isObjectiveProven) {
    const label = plan.objective === 'cost' ? 'Lowest cost possible' : 'Least material possible';
    return { isProven: true, label, condition };
  }
  if (isCountProven) {
    return { isProven: true, label: 'Fewest possible', condition };
  }
  const gap = newStockCount - lowerBound;
  return gap > 0 ? { isProven: false, label: `Within ${gap} of lower bound`, condition } : null;
}
