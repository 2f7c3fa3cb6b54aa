import type { BandEdge } from '../../../types';
import { BAND_EDGES } from '../../../utils/edges';
import { isUnbanded, readBandType, readEdgeCount, readEdgeList } from '../cells/bandCells';
import type { ImportedBand, ImportedBandType, Row } from '../types';
import { getCell, getNotation, type RowFormat } from './rowFormat';

interface RowBands {
  bands: ImportedBand[];
  /** A cell that asks for banding without saying on which edges. */
  unclearCell: string | null;
}

/** A table repeats a few edge cells thousands of times, so each is read once. */
export type BandTypeCache = Map<string, ImportedBandType | null>;

function getBandType(
  cell: string,
  row: Row,
  format: RowFormat,
  cache: BandTypeCache,
): ImportedBandType | null {
  let bandType = cache.get(cell);
  if (bandType === undefined) {
    bandType = readBandType(cell, getNotation(row, 'thickness', format));
    if (bandType !== null && format.hasSawSizes) {
      bandType.thicknessMm = 0;
    }
    cache.set(cell, bandType);
  }
  return bandType;
}

function readSummaryCells(row: Row, format: RowFormat): [string, BandEdge[] | null][] {
  const listCell = getCell(row, 'banding', format);
  const lengthCell = getCell(row, 'bandLength', format);
  const widthCell = getCell(row, 'bandWidth', format);
  return listCell === '' && lengthCell === '' && widthCell === ''
    ? []
    : [
        [listCell, readEdgeList(listCell)],
        [lengthCell, readEdgeCount(lengthCell, 'L')],
        [widthCell, readEdgeCount(widthCell, 'W')],
      ];
}

/** Combines the column of each edge with the columns that list or count edges. */
export function readRowBands(row: Row, format: RowFormat, cache: BandTypeCache): RowBands {
  const summaries = readSummaryCells(row, format);
  const defaultType = getBandType(getCell(row, 'bandType', format), row, format, cache);
  const bands: ImportedBand[] = [];
  for (const edge of BAND_EDGES) {
    const cell = getCell(row, `band${edge}`, format);
    if (!isUnbanded(cell)) {
      bands.push({ edge, bandType: getBandType(cell, row, format, cache) ?? defaultType });
    } else if (summaries.some(([, edges]) => edges?.includes(edge))) {
      bands.push({ edge, bandType: defaultType });
    }
  }
  return { bands, unclearCell: summaries.find(([, edges]) => edges === null)?.[0] ?? null };
}
