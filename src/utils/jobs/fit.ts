import type { Job, JobPart, JobStock, ProjectInput, SheetEdge, UnplacedReason } from '../../types';
import { toLengthUnits, toMillimetres } from '../length';
import { buildJobs } from './buildJobs';

/** Why a part is not in a plan. `banding-too-thick` parts never reach the solver. */
export type PartProblem = UnplacedReason | 'banding-too-thick';

type FitProblem = Exclude<UnplacedReason, 'stock-ran-out'>;
type PartShape = Pick<JobPart, 'lengthMm' | 'widthMm' | 'grain'>;

/** Returns the size of `stock` after trim, which is zero where the trim consumes it. */
export function getUsableSize(stock: JobStock, job: Job): Pick<JobStock, 'lengthMm' | 'widthMm'> {
  function deductTrim(sizeMm: number, edges: SheetEdge[]): number {
    const edgeCount = stock.isOffcut
      ? 0
      : edges.filter(edge => job.trimmedEdges.includes(edge)).length;
    return toMillimetres(
      Math.max(0, toLengthUnits(sizeMm) - edgeCount * toLengthUnits(job.trimMm)),
    );
  }
  return {
    lengthMm: deductTrim(stock.lengthMm, ['left', 'right']),
    widthMm: stock.widthMm === null ? null : deductTrim(stock.widthMm, ['top', 'bottom']),
  };
}

function isAtMost(sizeMm: number, limitMm: number): boolean {
  return toLengthUnits(sizeMm) <= toLengthUnits(limitMm);
}

/** Whether one `part` can be cut from `stock`, after trim and in an orientation its grain allows. */
export function canFit(part: PartShape, stock: JobStock, job: Job): boolean {
  const usable = getUsableSize(stock, job);
  if (part.widthMm === null || usable.widthMm === null) {
    return isAtMost(part.lengthMm, usable.lengthMm);
  }
  const fitsUnrotated =
    isAtMost(part.lengthMm, usable.lengthMm) && isAtMost(part.widthMm, usable.widthMm);
  const fitsRotated =
    isAtMost(part.widthMm, usable.lengthMm) && isAtMost(part.lengthMm, usable.widthMm);
  if (part.grain === 'free' || stock.grain === 'none') {
    return fitsUnrotated || fitsRotated;
  }
  return stock.grain === 'length' ? fitsUnrotated : fitsRotated;
}

export function findFitProblem(part: PartShape, job: Job): FitProblem | null {
  if (job.stock.length === 0) {
    return 'no-stock';
  }
  if (job.stock.some(stock => canFit(part, stock, job))) {
    return null;
  }
  const freePart: PartShape = { ...part, grain: 'free' };
  return job.stock.some(stock => canFit(freePart, stock, job)) ? 'grain' : 'too-large';
}

/** Returns, by part id, the problems that are known without running the solver. */
export function findPartProblems(input: ProjectInput): Map<string, PartProblem> {
  // A part that is in no job has no saw size.
  const problems = new Map<string, PartProblem>(
    input.parts.map(part => [part.id, 'banding-too-thick']),
  );
  for (const { job } of buildJobs(input)) {
    for (const part of job.parts) {
      const problem = findFitProblem(part, job);
      if (problem === null) {
        problems.delete(part.id);
      } else {
        problems.set(part.id, problem);
      }
    }
  }
  return problems;
}
