import type { BandEdge, Parsed, PartGrain } from '../../../types';
import { sortBands } from '../../../utils/edges';
import { MAX_NAME_LENGTH } from '../../../utils/limits';
import { acceptValue, rejectValue } from '../../../utils/parsed';
import { collapseWhitespace, truncateText } from '../../../utils/text';
import { parseQuantity } from '../../../utils/validation';
import { isTotalsLabel, quoteCell, readFlag } from '../cells/cellWords';
import { readGrain, type GrainReading } from '../cells/grainCells';
import type { SizeWithThickness } from '../cells/sizeCells';
import { unguardText } from '../cells/textGuard';
import type { ImportedPart, Row } from '../types';
import type { ReadContext } from './readContext';
import { readRowBands } from './readRowBands';
import { readMaterialName } from './readRowMaterial';
import { readRowSize, readStatedSawSize } from './readRowSize';
import { getCell, type RowFormat } from './rowFormat';

const QUANTITY_AFFIX = /^[x×] ?| ?(?:[x×]|pcs?|pieces?|off|ea|no|stk|st|шт)\.?$/gi;
const TRANSPOSED_EDGE: Record<BandEdge, BandEdge> = { L1: 'W1', L2: 'W2', W1: 'L1', W2: 'L2' };

const PART_GRAIN_BY_READING: Record<GrainReading, PartGrain | null> = {
  fixed: 'fixed',
  across: 'fixed',
  unknown: 'fixed',
  free: 'free',
  unstated: null,
};

function readQuantity(row: Row, format: RowFormat): Parsed<number> {
  if (format.columns.quantity === undefined) {
    return acceptValue(1);
  }
  const cell = getCell(row, 'quantity', format);
  if (cell === '') {
    return rejectValue('quantity is missing');
  }
  const quantity = parseQuantity(cell.replace(QUANTITY_AFFIX, ''), format.decimalSeparator);
  return quantity.isValid
    ? quantity
    : rejectValue(`quantity ${quantity.problem.replace(/^Must/, `${quoteCell(cell)} must`)}`);
}

function readName(row: Row, { format, warnings }: ReadContext): string {
  const name = collapseWhitespace(unguardText(getCell(row, 'name', format)));
  if (name.length <= MAX_NAME_LENGTH) {
    return name;
  }
  warnings.add(`Names over ${MAX_NAME_LENGTH} characters are shortened.`);
  return `${truncateText(name, MAX_NAME_LENGTH - 1)}…`;
}

function readRowGrain(row: Row, { format, warnings }: ReadContext): GrainReading {
  const field = getCell(row, 'grain', format) === '' ? 'rotation' : 'grain';
  const cell = getCell(row, field, format);
  const reading = cell === '' ? 'unstated' : readGrain(cell, field);
  if (reading === 'unknown') {
    warnings.add(`Grain ${quoteCell(cell)} is read as running along the length.`);
  } else if (reading === 'across') {
    warnings.add('Where the grain runs along the width, length and width are swapped.');
  }
  return reading;
}

/** A fixed part has its grain along its length, so grain along the width swaps the two. */
function transposePart(part: ImportedPart): ImportedPart {
  const { lengthMm, widthMm, statedSawSize: sawSize } = part;
  if (widthMm === null) {
    return part;
  }
  return {
    ...part,
    lengthMm: widthMm,
    widthMm: lengthMm,
    bands: sortBands(part.bands.map(band => ({ ...band, edge: TRANSPOSED_EDGE[band.edge] }))),
    statedSawSize: sawSize?.widthMm
      ? { lengthMm: sawSize.widthMm, widthMm: sawSize.lengthMm }
      : null,
  };
}

/** In a bounding box the smallest size is the thickness, whichever axis it lies along. */
function orientSize(size: SizeWithThickness, { format, warnings }: ReadContext): SizeWithThickness {
  const { lengthMm, widthMm, thicknessMm } = size;
  if (!format.hasAxisSizes || !widthMm || !thicknessMm) {
    return size;
  }
  const [longest, middle, shortest] = [lengthMm, widthMm, thicknessMm].sort((a, b) => b - a);
  if (thicknessMm === shortest) {
    return size;
  }
  warnings.add('The smallest of three sizes is read as the thickness. Check the grain.');
  return { lengthMm: longest, widthMm: middle, thicknessMm: shortest };
}

function findExclusion(row: Row, format: RowFormat): string | null {
  const firstCell = row.cells.find(cell => cell !== '') ?? '';
  if (isTotalsLabel(firstCell) || isTotalsLabel(getCell(row, 'name', format))) {
    return 'a total, not a part';
  }
  const enabledCell = getCell(row, 'enabled', format);
  return enabledCell !== '' && readFlag(enabledCell) === false ? 'switched off in the list' : null;
}

export function readPart(row: Row, context: ReadContext): Parsed<ImportedPart> {
  const { format } = context;
  const exclusion = findExclusion(row, format);
  const size = exclusion === null ? readRowSize(row, format) : rejectValue(exclusion);
  if (!size.isValid) {
    return size;
  }
  const quantity = readQuantity(row, format);
  if (!quantity.isValid) {
    return quantity;
  }
  const { lengthMm, widthMm, thicknessMm } = orientSize(size.value, context);
  const materialName = readMaterialName(row, widthMm === null, context);
  if (!materialName.isValid) {
    return materialName;
  }
  const { bands, unclearCell } = readRowBands(row, format, context.bandTypeCache);
  if (unclearCell !== null && bands.length === 0) {
    context.warnings.add(
      `Banding ${quoteCell(unclearCell)} does not name edges, so it is left out.`,
    );
  }
  const grain = readRowGrain(row, context);
  const part: ImportedPart = {
    row,
    name: readName(row, context),
    lengthMm,
    widthMm,
    thicknessMm,
    quantity: quantity.value,
    materialName: materialName.value,
    grain: PART_GRAIN_BY_READING[grain],
    bands: widthMm === null ? [] : bands,
    statedSawSize: readStatedSawSize(row, format),
  };
  return acceptValue(grain === 'across' ? transposePart(part) : part);
}
