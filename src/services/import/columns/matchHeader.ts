import { findUnitByName, normalizeLengthText, type LengthUnit } from '../../../utils/length';
import { HEADER_SYNONYMS, type HeaderMeaning } from './headerSynonyms';

export interface HeaderMatch {
  meaning: HeaderMeaning;
  /** Among columns with one meaning, the lowest rank is the best match. */
  rank: number;
}

const MAX_HEADER_LENGTH = 120;
const WORD = /[a-z0-9#ß-ɏЀ-ӿ]+|["']/g;
const BRACKETED_TEXT = /[([{].*/;
const INEXACT_RANK = 10_000;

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
    .normalize('NFC')
    .replace(/([a-z])(In)$/, '$1 $2')
    .replace(/([a-z])([mc]m)$/i, '$1 $2')
    .replace(/×/g, 'x');
  return normalizeLengthText(spacedHeader).match(WORD) ?? [];
}

/** Looks the header up as it is, and then without a remark in brackets. */
export function matchHeader(header: string): HeaderMatch | null {
  if (header === '' || header.length > MAX_HEADER_LENGTH || /^\d/.test(header)) {
    return null;
  }
  const match = findMatch(splitWords(header));
  if (match || !BRACKETED_TEXT.test(header)) {
    return match ?? null;
  }
  const inexactMatch = findMatch(splitWords(header.replace(BRACKETED_TEXT, '')));
  return inexactMatch ? { ...inexactMatch, rank: inexactMatch.rank + INEXACT_RANK } : null;
}

/** Returns the last unit that `text` names, so that "Length in cm" gives centimetres. */
export function findStatedUnit(text: string): LengthUnit | null {
  const units = splitWords(text.slice(0, MAX_HEADER_LENGTH)).map(findUnitByName);
  return units.filter(unit => unit !== null).pop() ?? null;
}
