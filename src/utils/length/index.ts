export {
  formatArea,
  formatInchFraction,
  formatLength,
  formatLengthInput,
  formatLengthValue,
  formatLongLength,
  formatSize,
  formatSizeValue,
  isExactInchFraction,
} from './formatLength';
export {
  formatBandTypeName,
  formatMaterialName,
  formatThickness,
  isLengthStatedInName,
} from './formatNames';
export { applyFractionKey, FRACTION_KEYS, type FractionKey } from './fractionKeys';
export {
  normalizeLengthText,
  parseLength,
  parseLengthInNotation,
  type LengthNotation,
} from './parseLength';
export {
  convertInchesToMm,
  convertToMm,
  findUnitByName,
  getDefaultUnit,
  MM_PER_UNIT,
  snapLength,
  toLengthUnits,
  toMillimetres,
  type LengthUnit,
} from './units';
