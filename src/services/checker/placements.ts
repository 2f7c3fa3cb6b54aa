import { toLengthUnits } from '../../utils/length';
import type { ResolvedLayout, Violation } from './types';

export function checkNotEmpty({ placements }: ResolvedLayout): Violation | null {
  return placements.length > 0 ? null : { rule: 'empty-layout', message: 'placements is empty' };
}

export function checkSizes(resolved: ResolvedLayout): Violation | null {
  const { layout, partsById, placements, usable } = resolved;
  const index = layout.placements.findIndex(({ partId, isRotated }, placementIndex) => {
    const part = partsById.get(partId)!;
    const { width, height } = placements[placementIndex];
    const partLength = toLengthUnits(part.lengthMm);
    const partWidth = part.widthMm === null ? usable.height : toLengthUnits(part.widthMm);
    return isRotated
      ? width !== partWidth || height !== partLength
      : width !== partLength || height !== partWidth;
  });
  if (index < 0) return null;
  return { rule: 'size', message: `placements[${index}] differs from the size of its part` };
}

export function checkGrain({ job, layout, partsById, stock }: ResolvedLayout): Violation | null {
  const index = layout.placements.findIndex(({ partId, isRotated }) => {
    if (job.kind === 'linear') return isRotated;
    if (stock.grain === 'none' || partsById.get(partId)!.grain === 'free') return false;
    return isRotated !== (stock.grain === 'width');
  });
  if (index < 0) return null;
  return { rule: 'grain', message: `placements[${index}] lies across grain "${stock.grain}"` };
}

export function checkBounds({ placements, usable }: ResolvedLayout): Violation | null {
  const index = placements.findIndex(
    ({ x, y, width, height }) =>
      x < usable.x ||
      y < usable.y ||
      x + width > usable.x + usable.width ||
      y + height > usable.y + usable.height,
  );
  if (index < 0) return null;
  return { rule: 'bounds', message: `placements[${index}] extends outside the trimmed stock` };
}
