import type { Job, Proof, ProofCondition } from '../../types';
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

/** Words what `proof` establishes about using `newStockCount` pieces, and nothing more. */
export function getBadge(job: Job, proof: Proof, newStockCount: number): Badge | null {
  const { isCountProven, isObjectiveProven, lowerBound, conditions } = proof;
  const condition = describeConditions(conditions, job);
  const newStock = job.stock.filter(stock => !stock.isOffcut);

  if (newStock.length > 1 && isObjectiveProven) {
    const isRankedByCost =
      job.objective === 'cost' && newStock.every(stock => stock.priceMinor !== null);
    const label = isRankedByCost ? 'Lowest cost possible' : 'Least material possible';
    return { isProven: true, label, condition };
  }
  if (isCountProven) {
    return { isProven: true, label: 'Fewest possible', condition };
  }
  const gap = newStockCount - lowerBound;
  return gap > 0 ? { isProven: false, label: `Within ${gap} of lower bound`, condition } : null;
}
