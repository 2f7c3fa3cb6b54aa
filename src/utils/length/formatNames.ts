import type { BandType, LengthFormat, Material } from '../../types';
import { formatInchFraction, formatLength, formatSize, isExactInchFraction } from './formatLength';
import { normalizeLengthText, parseLengthInNotation } from './parseLength';
import { toLengthUnits, type LengthUnit } from './units';

const LENGTH_IN_NAME = /(?:(?:\d+[ -])?\d+\/\d+|\d*[.,]?\d+)(?: ?(?:mm|cm|in\b|"))?/g;
const THICKNESS_UNITS: LengthUnit[] = ['mm', 'in'];

/** Whether `name` contains `mm` as a number of millimetres or inches, as "MDF 18" does. */
export function isLengthStatedInName(name: string, mm: number): boolean {
  const candidates = normalizeLengthText(name).match(LENGTH_IN_NAME) ?? [];
  return candidates.some(text =>
    THICKNESS_UNITS.some(defaultUnit => {
      const length = parseLengthInNotation(text, { defaultUnit, decimalSeparator: '.' });
      return length.isValid && toLengthUnits(length.value) === toLengthUnits(mm);
    }),
  );
}

/** A thickness identifies a product, so 23/32" and 18 mm keep their names in an inch project. */
export function formatThickness(mm: number, format: LengthFormat): string {
  if (format.units === 'in_frac' && isExactInchFraction(mm, 64)) {
    return `${formatInchFraction(mm, 64)}"`;
  }
  const isMetric = toLengthUnits(mm) % toLengthUnits(0.1) === 0 && !isExactInchFraction(mm, 64);
  const units = isMetric || format.units === 'mm' ? 'mm' : 'in_dec';
  return formatLength(mm, { ...format, units });
}

/** `Birch plywood · 18 mm`, or the name alone when it states the thickness. */
export function formatMaterialName(
  { name, thicknessMm }: Pick<Material, 'name' | 'thicknessMm'>,
  format: LengthFormat,
): string {
  return thicknessMm === null || isLengthStatedInName(name, thicknessMm)
    ? name
    : `${name} · ${formatThickness(thicknessMm, format)}`;
}

/** `White ABS · 1 × 23 mm` (thickness × width). Null stands for edges that have no type. */
export function formatBandTypeName(
  bandType: Pick<BandType, 'name' | 'thicknessMm' | 'widthMm'> | null,
  format: LengthFormat,
): string {
  if (bandType === null) {
    return 'Edge banding';
  }
  const { name, thicknessMm, widthMm } = bandType;
  if (widthMm === null) {
    return formatMaterialName({ name, thicknessMm: thicknessMm || null }, format);
  }
  if (thicknessMm === 0) {
    return isLengthStatedInName(name, widthMm)
      ? name
      : `${name} · ${formatThickness(widthMm, format)} wide`;
  }
  return format.units === 'mm'
    ? `${name} · ${formatSize(thicknessMm, widthMm, format)}`
    : `${name} · ${formatThickness(thicknessMm, format)} × ${formatThickness(widthMm, format)}`;
}
