import { findUnitByName, normalizeLengthText, type LengthUnit } from '../../../utils/length';
import { HEADER_SYNONYMS, type HeaderMeaning } from './headerSynonyms';

interface HeaderMatch {
  meaning: HeaderMeaning;
  /** Among columns with one meaning, the lowest rank is the best match. */
  rank: number;
}

const MAX_HEADER_LENGTH = 120;
const WORD = /[a-z0-9#ß-ɏЀ-ӿ]+|["']/g;
const REMARK = /[([{,].*/;
const QUANTITY_WORD = /qty|quantit|\b(pcs|pieces|copies)\b|anzahl|menge/i;
const OTHER_COUNT_WORD = /edge|band|hole|sheet|stock|price|cost|kante/i;
const MATERIAL_HEADER = /materiaa?l|matière|werkstoff|материал/i;
const MATERIAL_DETAIL_WORD =
  /edg|band|kant|price|cost|preis|area|weight|length|width|size|typ|tipo|art$/i;
const INEXACT_RANK = 10_000;

/** Gives the quantity only if no other header does. */
export const LAST_RESORT_QUANTITY: HeaderMatch = { meaning: 'quantity', rank: 2 * INEXACT_RANK };

let matchByKey: Map<string, HeaderMatch> | undefined;

function createKey(text: string): string {
  const unaccentedText = /[^ -~]/.test(text) ? text.normalize('NFD').replace(/ß/g, 'ss') : text;
  return unaccentedText.replace(/[^a-z0-9#à-ɏЀ-ӿ]/g, '');
}

/** The index is built on first use, which keeps it out of the app's start-up. */
function findMatch(words: string[]): HeaderMatch | undefined {
  matchByKey ??= new Map(
    Object.entries(HEADER_SYNONYMS).flatMap(([meaning, names]) =>
      names.map((name, rank) => [createKey(name), { meaning, rank } as HeaderMatch] as const),
    ),
  );
  return matchByKey.get(createKey(words.filter(word => findUnitByName(word) === null).join('')));
}

function splitWords(header: string): string[] {
  const spacedHeader = header
    .replace(/([a-z])(In)$/, '$1 $2')
    .replace(/([a-z])([mc]m)$/i, '$1 $2')
    .replace(/×/g, 'x');
  return normalizeLengthText(spacedHeader).match(WORD) ?? [];
}

/** Looks the header up as it is, and then without a remark in brackets or after a comma. */
export function matchHeader(header: string): HeaderMatch | null {
  if (header === '' || header.length > MAX_HEADER_LENGTH || /^\d/.test(header)) {
    return null;
  }
  const match = findMatch(splitWords(header));
  if (match) {
    return match;
  }
  const inexactMatch = REMARK.test(header)
    ? findMatch(splitWords(header.replace(REMARK, '')))
    : undefined;
  if (inexactMatch) {
    return { ...inexactMatch, rank: inexactMatch.rank + INEXACT_RANK };
  }
  if (MATERIAL_HEADER.test(header) && !MATERIAL_DETAIL_WORD.test(header)) {
    return { meaning: 'material', rank: 2 * INEXACT_RANK };
  }
  // An unmapped quantity would import too few parts, so one quantity word is enough.
  return QUANTITY_WORD.test(header) && !OTHER_COUNT_WORD.test(header) ? LAST_RESORT_QUANTITY : null;
}

/** Returns the last unit that `text` names, so that "Length in cm" gives centimetres. */
export function findStatedUnit(text: string): LengthUnit | null {
  const units = splitWords(text.slice(0, MAX_HEADER_LENGTH)).map(findUnitByName);
  return units.filter(unit => unit !== null).pop() ?? null;
}
