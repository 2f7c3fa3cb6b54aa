import type { BandEdge } from '../../../types';
import { BAND_EDGES } from '../../../utils/edges';
import { parseLengthInNotation, type LengthNotation } from '../../../utils/length';
import { MAX_LENGTH_MM, MAX_NAME_LENGTH } from '../../../utils/limits';
import { collapseWhitespace } from '../../../utils/text';
import type { ImportedBandType } from '../types';
import { collapseRepeatedEntries, isBlankOrAbsent, readFlag } from './cellWords';
import { getSharedNotation, splitSize } from './sizeCells';
import { unguardText } from './textGuard';

/** Follows the thickness in an edge cell where its position alone would not identify it. */
export const THICKNESS_SUFFIX = ' thick';

const MAX_CELL_LENGTH = MAX_NAME_LENGTH + 60;
const NAME_AND_SIZE = /^(.+) \(([^()]+)\)$/;
/** `2mm` in "2mm ABS", or `0.8` in "ABS 23x0.8" and "ABS 0.8x23". No band is over 3 mm thick. */
const THICKNESS_IN_NAME =
  /(?:^|[^\d.,/])([0-3](?:[.,]\d+)?) ?(?:mm|мм|[x×] ?\d\d)|(?:^|[^\d/])\d\d ?[x×] ?([0-3](?:[.,]\d+)?)(?![\d/])/i;
const BARE_EDGE = /^(nil|raw|bare|no (edge|edging|band|banding)|ohne|keine|sans)$/i;
const ALL_EDGES = /^(all|all (4|four)|all round|all around|4|four)( edges| sides)?$/;
const EDGE_TOKEN = /([012]) ?x? ?(long|short|[lws])|([lw][12])|(long|short|front|[lws])/g;

export function isUnbanded(cell: string): boolean {
  return isBlankOrAbsent(cell) || readFlag(cell) === false || BARE_EDGE.test(cell);
}

function readBandSize(
  text: string,
  notation: LengthNotation,
): Omit<ImportedBandType, 'name'> | null {
  const isThicknessNamed = text.includes(THICKNESS_SUFFIX);
  const sizeText = text.replace(THICKNESS_SUFFIX, '');
  const sharedNotation = getSharedNotation(sizeText, notation);
  const texts = splitSize(sizeText);
  const lengths = texts.flatMap(lengthText => {
    const length = parseLengthInNotation(lengthText, sharedNotation);
    return length.isValid && length.value <= MAX_LENGTH_MM ? [length.value] : [];
  });
  if (lengths.length !== texts.length || lengths.length > 2) {
    return null;
  }
  if (isThicknessNamed) {
    return { thicknessMm: lengths[0], widthMm: lengths[1] || null };
  }
  return lengths.length === 2
    ? { thicknessMm: Math.min(...lengths), widthMm: Math.max(...lengths) || null }
    : null;
}

function findThicknessInName(name: string): number | null {
  const match = THICKNESS_IN_NAME.exec(name);
  return match && Number((match[1] ?? match[2]).replace(',', '.'));
}

/** Reads `name` or `name (thickness x width)`. Returns null for a bare mark such as `x`. */
export function readBandType(cell: string, notation: LengthNotation): ImportedBandType | null {
  if (isUnbanded(cell) || readFlag(cell) === true) {
    return null;
  }
  const text = collapseWhitespace(cell).slice(0, MAX_CELL_LENGTH);
  const match = NAME_AND_SIZE.exec(text);
  const size = match && readBandSize(match[2], notation);
  const name = unguardText(match && size ? match[1] : text).slice(0, MAX_NAME_LENGTH);
  return { name, thicknessMm: findThicknessInName(name), widthMm: null, ...size };
}

/** Reads how many of two parallel edges are banded. Returns null if the cell does not say. */
export function readEdgeCount(cell: string, side: 'L' | 'W'): BandEdge[] | null {
  if (isUnbanded(cell)) {
    return [];
  }
  if (/^(2|xx|both)$/i.test(cell)) {
    return [`${side}1`, `${side}2`];
  }
  return readFlag(cell) ? [`${side}1`] : null;
}

/** Reads `2W-1L`, `L1 W2`, `2 long` or `all`. Returns null if the cell does not name edges. */
export function readEdgeList(cell: string): BandEdge[] | null {
  if (isUnbanded(collapseRepeatedEntries(cell))) {
    return [];
  }
  const text = cell.toLowerCase();
  if (ALL_EDGES.test(text)) {
    return BAND_EDGES;
  }
  const edges = new Set<string>();
  const remainder = text
    .replace(/\b(edges?|sides?|and)\b/g, '')
    .replace(EDGE_TOKEN, (_, count = '1', countedSide, edge, singleSide) => {
      if (edge) {
        edges.add(edge.toUpperCase());
        return '';
      }
      const side = /^[lf]/.test(countedSide ?? singleSide) ? 'L' : 'W';
      for (let index = 0; index < Number(count); index++) {
        edges.add(edges.has(`${side}1`) ? `${side}2` : `${side}1`);
      }
      return '';
    });
  return /^[\s,;+&/-]*$/.test(remainder) ? BAND_EDGES.filter(edge => edges.has(edge)) : null;
}
