import { MM_PER_UNIT, type LengthUnit } from '../../../utils/length';
import { hasMaterialWord } from '../cells/cellWords';
import { isSizeText } from '../cells/sizeCells';
import type { ColumnIndexes, Row } from '../types';
import { countColumns, profileColumn, type ColumnProfile } from './profileColumn';

const SAMPLE_ROW_COUNT = 40;
const MIN_USUAL_THICKNESS_MM = 6;
const MAX_THICKNESS_MM = 60;
const MIN_USUAL_WIDTH_MM = 30;
const MIN_USUAL_WIDTH_INCHES = 9;
const BOARD_THICKNESS_MM = /^(15|16|18|19|22|25)\b/;

function isLeadingItemNumber({ index, isConsecutive }: ColumnProfile): boolean {
  return index === 0 && isConsecutive;
}

/** Whether the smaller of only two numbers in a row counts pieces rather than measuring a width. */
function isQuantityBesideLength(column: ColumnProfile, unit: LengthUnit): boolean {
  const minWidth = unit === 'in' ? MIN_USUAL_WIDTH_INCHES : MIN_USUAL_WIDTH_MM / MM_PER_UNIT[unit];
  return column.isInteger && (column.median < minWidth || unit === 'm' || unit === 'ft');
}

/** The length and width are the neighbouring number columns that span the largest area. */
function findSideColumns(numbers: ColumnProfile[], unit: LengthUnit): ColumnProfile[] {
  if (numbers.length === 2) {
    const [smaller, larger] = [...numbers].sort((a, b) => a.median - b.median);
    return isQuantityBesideLength(smaller, unit) ? [larger] : numbers;
  }
  let best = { columns: numbers.slice(0, 1), area: 0 };
  for (let index = 1; index < numbers.length; index++) {
    const area = numbers[index - 1].median * numbers[index].median;
    // Sizes usually precede the quantity, so a later pair has to be clearly larger.
    if (area > best.area * 2) {
      best = { columns: [numbers[index - 1], numbers[index]], area };
    }
  }
  return best.columns;
}

function isThickness(column: ColumnProfile, integerColumnCount: number, unit: LengthUnit): boolean {
  if (column.median * MM_PER_UNIT[unit] > MAX_THICKNESS_MM) {
    return false;
  }
  if (!column.isInteger) {
    return true;
  }
  if (unit !== 'mm') {
    return false;
  }
  return integerColumnCount > 1
    ? column.median >= MIN_USUAL_THICKNESS_MM
    : column.cells.length > 1 && getBoardThicknessShare(column) === 1;
}

function getBoardThicknessShare({ cells }: ColumnProfile): number {
  return cells.filter(cell => BOARD_THICKNESS_MM.test(cell)).length / cells.length;
}

function mapNumberColumns(profiles: ColumnProfile[], unit: LengthUnit): ColumnIndexes {
  const allNumbers = profiles.filter(profile => profile.content === 'number');
  const sizes = profiles.filter(profile => profile.content === 'size');
  const hasSpareNumber = allNumbers.length + 2 * sizes.length > 3;
  const numbers = allNumbers.filter(profile => !(hasSpareNumber && isLeadingItemNumber(profile)));
  const isSizeColumn = sizes.length > 0 && numbers.length < 2;
  const sides = isSizeColumn ? [] : findSideColumns(numbers, unit);
  const others = numbers.filter(column => !sides.includes(column));
  const integers = others.filter(column => column.isInteger && column.median >= 1);
  const thickness = others
    .filter(column => isThickness(column, integers.length, unit))
    .sort(
      (a, b) => getBoardThicknessShare(b) - getBoardThicknessShare(a) || b.median - a.median,
    )[0];
  const isWoodworkingOrder =
    sides.length === 2 &&
    thickness?.index === sides[0].index - 1 &&
    sides[0].median < sides[1].median;
  const [length, width] = isWoodworkingOrder ? [sides[1], sides[0]] : sides;
  return {
    length: length?.index,
    width: width?.index,
    thickness: thickness?.index,
    quantity: integers.find(column => column !== thickness)?.index,
    [isSizeColumn ? 'size' : 'section']: sizes[0]?.index,
  };
}

function getMaterialShare({ cells }: ColumnProfile): number {
  return cells.filter(hasMaterialWord).length / cells.length;
}

function mapTextColumns(profiles: ColumnProfile[]): ColumnIndexes {
  const texts = profiles.filter(profile => profile.content === 'text');
  if (texts.length < 2) {
    return { name: (texts[0] ?? profiles.find(profile => profile.content === 'code'))?.index };
  }
  const material = texts.reduce(
    (best, column) => (getMaterialShare(column) > getMaterialShare(best) ? column : best),
    texts[1],
  );
  return { name: texts.find(column => column !== material)?.index, material: material.index };
}

/** Proposes columns from their cells alone, for a list without a known header. */
export function inferColumns(dataRows: Row[], unit: LengthUnit): ColumnIndexes {
  const rows = dataRows.slice(0, SAMPLE_ROW_COUNT).filter(row => row.cells.some(isSizeText));
  const profiles = Array.from({ length: countColumns(rows) }, (_, index) =>
    profileColumn(rows, index, unit),
  );
  return { ...mapTextColumns(profiles), ...mapNumberColumns(profiles, unit) };
}
