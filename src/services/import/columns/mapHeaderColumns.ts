import type { LengthUnit } from '../../../utils/length';
import { hasMaterialWord } from '../cells/cellWords';
import { readUnit } from '../cells/sizeCells';
import type { ColumnIndexes, Row } from '../types';
import type { HeaderMeaning } from './headerSynonyms';
import { LAST_RESORT_QUANTITY, matchHeader } from './matchHeader';
import { profileColumn, type ColumnProfile } from './profileColumn';

type MeaningIndexes = Partial<Record<HeaderMeaning, number>>;

const UNSUITED_CONTENT_RANK = 100_000;
const NOTES_HEADER = /note|comment|remark|info/i;
/** "Nombre" is also a name in Spanish, and "Units" also heads a column of mm or in. */
const QUANTITY_IF_INTEGER = /^(nombre|units)$/i;
const OTHER_MATERIAL_HEADER = /edg|band|kant|lamin|finish|face/i;
const SIDE_NAME = /top|bottom|left|right|oben|unten|links|rechts/i;

/** "No." heads item numbers in some lists and quantities in others. */
function isItemNumber({ index, isRising, isConsecutive }: ColumnProfile): boolean {
  return isConsecutive || (isRising && index === 0);
}

/** Returns null when the cells contradict the meaning, and a penalty when they suit it poorly. */
function rankContent(meaning: HeaderMeaning, profile: ColumnProfile): number | null {
  switch (meaning) {
    case 'name':
    case 'material':
      if (profile.content === 'empty') {
        return 2 * UNSUITED_CONTENT_RANK;
      }
      return profile.content === 'text' ? 0 : UNSUITED_CONTENT_RANK;
    case 'variant':
      // A drawing program exports the display colour of a part as #rrggbb.
      return profile.cells.some(cell => cell.startsWith('#')) ? null : 0;
    case 'unit':
      return profile.cells.some(cell => readUnit(cell) !== null) ? 0 : null;
    case 'number':
      return profile.isInteger && !isItemNumber(profile) ? 0 : null;
    default:
      return profile.content === 'empty' ? UNSUITED_CONTENT_RANK : 0;
  }
}

function findBestColumns(header: Row, dataRows: Row[], unit: LengthUnit): MeaningIndexes {
  const indexes: MeaningIndexes = {};
  const bestRanks: MeaningIndexes = {};
  header.cells.forEach((cell, index) => {
    const match = matchHeader(cell);
    if (match === null) {
      return;
    }
    const profile = profileColumn(dataRows, index, unit);
    const { meaning, rank } =
      QUANTITY_IF_INTEGER.test(cell) && profile.isInteger ? LAST_RESORT_QUANTITY : match;
    const contentRank = rankContent(meaning, profile);
    if (contentRank !== null && rank + contentRank < (bestRanks[meaning] ?? Infinity)) {
      bestRanks[meaning] = rank + contentRank;
      indexes[meaning] = index;
    }
  });
  return indexes;
}

/** Gives Height and Depth to the length, the width and the thickness, whichever have no column. */
function assignSpareSizes(columns: ColumnIndexes, height?: number, depth?: number): ColumnIndexes {
  const spareIndexes = [height, depth].filter(index => index !== undefined);
  const assigned = { ...columns };
  if (columns.length === undefined && columns.sawLength === undefined) {
    if (height === undefined && depth !== undefined) {
      return { ...columns, length: columns.width, width: depth };
    }
    assigned.length = spareIndexes.shift();
  }
  if (columns.sawWidth === undefined) {
    assigned.width ??= spareIndexes.shift();
  }
  assigned.thickness ??= spareIndexes.shift();
  return assigned;
}

function findUnknownTextColumn(header: Row, dataRows: Row[], unit: LengthUnit): number | undefined {
  const index = header.cells.findIndex(
    (cell, cellIndex) =>
      matchHeader(cell) === null &&
      !NOTES_HEADER.test(cell) &&
      ['text', 'code'].includes(profileColumn(dataRows, cellIndex, unit).content),
  );
  return index === -1 ? undefined : index;
}

/** Left unmapped, a column of materials would put all of them on one kind of sheet. */
function findUnknownMaterialColumn(
  header: Row,
  dataRows: Row[],
  unit: LengthUnit,
): number | undefined {
  const index = header.cells.findIndex((cell, cellIndex) => {
    if (matchHeader(cell) !== null || OTHER_MATERIAL_HEADER.test(cell) || NOTES_HEADER.test(cell)) {
      return false;
    }
    const { cells } = profileColumn(dataRows, cellIndex, unit);
    return 2 * cells.filter(hasMaterialWord).length > cells.length;
  });
  return index === -1 ? undefined : index;
}

/** When the height is the length, the left and right edges are the ones as long as the length. */
function transposeBandColumns(columns: ColumnIndexes): ColumnIndexes {
  const { bandL1, bandL2, bandW1, bandW2 } = columns;
  return { ...columns, bandL1: bandW1, bandL2: bandW2, bandW1: bandL1, bandW2: bandL2 };
}

/** Maps columns by their headers. The result has no size column if no header names one. */
export function mapHeaderColumns(header: Row, dataRows: Row[], unit: LengthUnit): ColumnIndexes {
  const { height, depth, number, size, ...named } = findBestColumns(header, dataRows, unit);
  const columns = assignSpareSizes(named, height, depth);
  columns.quantity ??= number;
  if (columns.length === undefined && columns.sawLength === undefined) {
    columns.size = size;
  } else if (columns.width === undefined) {
    // Beside a length, "Size" is a cross-section such as 2x4.
    columns.section ??= size;
  }
  columns.name ??= findUnknownTextColumn(header, dataRows, unit);
  const materialIndex = columns.material ?? findUnknownMaterialColumn(header, dataRows, unit);
  columns.material = materialIndex === columns.name ? undefined : materialIndex;
  const hasSideHeaders = [columns.bandL1, columns.bandW1].some(
    index => index !== undefined && SIDE_NAME.test(header.cells[index]),
  );
  const isHeightTheLength = height !== undefined && columns.length === height;
  return isHeightTheLength && hasSideHeaders ? transposeBandColumns(columns) : columns;
}
