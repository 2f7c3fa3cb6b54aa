import type { Job, JobPart, JobStock, Offcut, RecutSource } from '../../types';
import { canFit } from '../../utils/jobs';
import { getObjectiveValue, getRemainderKey, getStockArea } from '../../utils/report';
import type { MaterialReport, ReportOffcut } from '../../utils/report';

export interface RecutChoice {
  source: RecutSource;
  /** One part on one piece of stock. */
  job: Job;
}

/** The offcuts that a recut may take. The caller has removed reserved and used ones. */
export interface AvailableOffcuts {
  planOffcuts: ReportOffcut[];
  rackOffcuts: Offcut[];
}

interface Candidate {
  source: RecutSource;
  stock: JobStock;
  /** The candidate with the lowest cost is chosen. */
  cost: number;
}

function toOffcutCandidate(
  id: string,
  { lengthMm, widthMm, grain }: Offcut | ReportOffcut,
  source: RecutSource,
): Candidate {
  const stock = { id, lengthMm, widthMm, grain, count: 1, priceMinor: null, isOffcut: true };
  return { source, stock, cost: getStockArea(stock) };
}

function listNewStockCandidates({ job, plan, newStock }: MaterialReport): Candidate[] {
  function hasSpareCount({ id, count }: JobStock): boolean {
    return count === null || count > (newStock.find(({ stock }) => stock.id === id)?.count ?? 0);
  }
  return job.stock
    .filter(stock => !stock.isOffcut && hasSpareCount(stock))
    .map(stock => ({
      source: { kind: 'new-stock', stockItemId: stock.id },
      stock: { ...stock, count: 1 },
      cost: getObjectiveValue(stock, plan),
    }));
}

/**
 * Chooses the stock for one replacement of `part`: the smallest offcut of the plan that holds it,
 * else the smallest on the rack, else the new stock that is best for the plan's objective.
 */
export function chooseRecutSource(
  part: JobPart,
  materialReport: MaterialReport,
  { planOffcuts, rackOffcuts }: AvailableOffcuts,
): RecutChoice | null {
  const { job } = materialReport;
  const candidatesByPriority = [
    planOffcuts.map(offcut => {
      const { layoutId, copyIndex, remainderIndex } = offcut;
      const source = { kind: 'plan-offcut' as const, layoutId, copyIndex, remainderIndex };
      return toOffcutCandidate(getRemainderKey(offcut), offcut, source);
    }),
    rackOffcuts.map(offcut =>
      toOffcutCandidate(offcut.id, offcut, { kind: 'rack-offcut', offcutId: offcut.id }),
    ),
    listNewStockCandidates(materialReport),
  ];

  for (const candidates of candidatesByPriority) {
    const [best] = candidates
      .filter(({ stock }) => canFit(part, stock, job))
      .sort((first, second) => first.cost - second.cost);
    if (best) {
      const parts = [{ ...part, quantity: 1 }];
      return { source: best.source, job: { ...job, parts, stock: [best.stock] } };
    }
  }
  return null;
}
