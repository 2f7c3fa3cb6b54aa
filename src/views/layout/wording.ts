import type { LengthFormat } from '../../types';
import { getStockNoun, hasDistinctSawSize } from '../../utils/jobs';
import { formatMaterialName, formatSize, formatSizeValue } from '../../utils/length';
import type { ReportLayout, ReportPart } from '../../utils/report';
import { capitalize, formatInteger } from '../../utils/text';

/** "Sheet 2 of 3". */
export function formatCopyName({ stock, layout }: ReportLayout, copyIndex: number): string {
  const noun = capitalize(getStockNoun(stock));
  return `${noun} ${formatInteger(copyIndex + 1)} of ${formatInteger(layout.repeatCount)}`;
}

/** "the 2440 × 1220 mm sheet of Plywood · 18 mm". */
export function describeStock({ stock, material }: ReportLayout, format: LengthFormat): string {
  const size = formatSize(stock.lengthMm, stock.widthMm, format);
  return `the ${size} ${getStockNoun(stock)} of ${formatMaterialName(material, format)}`;
}

/** "720 × 560 mm", or "Saw 712 × 392 · finished 716 × 396 mm" where banding is deducted. */
export function formatPartSizes(part: ReportPart, format: LengthFormat): string {
  const finishedSize = formatSize(part.lengthMm, part.widthMm, format);
  if (!hasDistinctSawSize(part)) return finishedSize;
  const sawSize = formatSizeValue(part.sawLengthMm, part.sawWidthMm, format);
  return `Saw ${sawSize} · finished ${finishedSize}`;
}
