import type { Cut, Job, Layout, Plan, Rectangle } from '../../types';
import { SHEET_EDGES } from '../../utils/edges';
import type { Violation } from './types';

/** Checks the numbers and references that the other rules assume to be valid. */
export function checkStructure(job: Job, plan: Plan): Violation | null {
  const partIds = new Set(job.parts.map(part => part.id));
  const stockIds = new Set(job.stock.map(stock => stock.id));

  const unplacedIndex = plan.unplacedParts.findIndex(
    ({ partId, quantity }) => !partIds.has(partId) || !isPositiveInteger(quantity),
  );
  if (unplacedIndex >= 0) return createViolation(`unplacedParts[${unplacedIndex}]`);

  for (const [index, layout] of plan.layouts.entries()) {
    const field = findInvalidField(layout, partIds, stockIds);
    if (field !== null) return createViolation(`layouts[${index}].${field}`);
  }
  return null;
}

function createViolation(path: string): Violation {
  return { rule: 'structure', message: `${path} has an invalid value or an unknown reference` };
}

function findInvalidField(
  layout: Layout,
  partIds: Set<string>,
  stockIds: Set<string>,
): string | null {
  if (!stockIds.has(layout.stockItemId)) return 'stockItemId';
  if (!isPositiveInteger(layout.repeatCount)) return 'repeatCount';

  const placementIndex = layout.placements.findIndex(
    placement => !partIds.has(placement.partId) || !isValidRectangle(placement),
  );
  if (placementIndex >= 0) return `placements[${placementIndex}]`;

  const remainderIndex = layout.remainders.findIndex(remainder => !isValidRectangle(remainder));
  if (remainderIndex >= 0) return `remainders[${remainderIndex}]`;

  const cutIndex = layout.cuts.findIndex((cut, index) => !isValidCut(cut, index + 1));
  return cutIndex >= 0 ? `cuts[${cutIndex}]` : null;
}

function isValidRectangle({ x, y, width, height }: Rectangle): boolean {
  return [x, y, width, height].every(Number.isFinite) && width > 0 && height > 0;
}

function isValidCut(cut: Cut, expectedStepNumber: number): boolean {
  if (cut.stepNumber !== expectedStepNumber) return false;
  if (cut.kind === 'trim')
    return SHEET_EDGES.includes(cut.edge) && Number.isFinite(cut.remainingMm);
  return (cut.edge === 'top' || cut.edge === 'left') && Number.isFinite(cut.pieceMm);
}

function isPositiveInteger(value: number): boolean {
  return Number.isSafeInteger(value) && value > 0;
}
