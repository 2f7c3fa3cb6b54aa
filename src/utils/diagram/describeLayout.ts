import type { LengthFormat } from '../../types';
import { listOffcuts, type LayoutSource } from '../cutSteps';
import { getStockNoun } from '../jobs';
import { formatSize } from '../length';
import { formatCount, formatPartLabel } from '../text';
import type { DiagramPartsById } from './types';

const MAX_NAMED_PART_COUNT = 8;

/** The text that a screen reader speaks in place of the drawing. */
export function describeLayout(
  source: LayoutSource,
  partsById: DiagramPartsById,
  format: LengthFormat,
): string {
  const { stock, layout } = source;
  const partNames = [...groupPlacementIndexes(source)].map(
    ([partId, indexes]) => `${indexes.length} of ${formatPartLabel(partsById[partId])}`,
  );
  const unnamedCount = partNames.length - MAX_NAMED_PART_COUNT;
  const namedParts = partNames.slice(0, MAX_NAMED_PART_COUNT);
  if (unnamedCount > 0) namedParts.push(`and ${formatCount(unnamedCount, 'other')}`);
  const size = formatSize(stock.lengthMm, stock.widthMm, format);
  return [
    `Drawing of the ${size} ${getStockNoun(stock)}.`,
    stock.grain !== 'none' && `Grain along the ${stock.grain}.`,
    `${formatCount(layout.placements.length, 'part')}: ${namedParts.join(', ')}.`,
    `${formatCount(listOffcuts(source).length, 'offcut')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The placement indexes of each part, by part id. */
export function groupPlacementIndexes({ layout }: LayoutSource): Map<string, number[]> {
  const indexesByPartId = new Map<string, number[]>();
  layout.placements.forEach(({ partId }, placementIndex) => {
    const indexes = indexesByPartId.get(partId) ?? [];
    indexes.push(placementIndex);
    indexesByPartId.set(partId, indexes);
  });
  return indexesByPartId;
}
