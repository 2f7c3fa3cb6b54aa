const YES_WORDS = 'yes y true 1 x ✓ ✔ ☑ * + ja j wahr oui o vrai si sí sim tak да'.split(' ');
const NO_WORDS = 'no n false 0 ☐ nein nee nej nei falsch non faux nie não нет'.split(' ');
const ABSENT_WORDS = 'n/a na n.a. #n/a none null - -- --- – — /'.split(' ');

const YES_WORD_SET = new Set(YES_WORDS);
const NO_WORD_SET = new Set(NO_WORDS);
const ABSENT_WORD_SET = new Set(ABSENT_WORDS);

const MATERIAL_WORD =
  /ply|mdf|mfc|hdf|osb|m[eé]lamin|hardboard|chipboard|particle|birch|oak|pine|maple|walnut|acrylic|steel|spanplatte|sperrholz|multiplex|дсп|мдф|фанера/i;
const TOTALS_LABEL =
  /^(?:(?:grand |sub[ -]?|sous-)?total(?:s|e|es)?|sum|summe|gesamt|итого|всего)(?: (?:parts|pieces|panels|area|length|qty))? ?:?$/i;

/** Whether the cell says in words that it has no value, as "n/a" does. */
export function isAbsentMark(cell: string): boolean {
  return ABSENT_WORD_SET.has(cell.toLowerCase());
}

export function isBlankOrAbsent(cell: string): boolean {
  return cell === '' || isAbsentMark(cell);
}

/** Returns null for a cell that is neither a yes nor a no. */
export function readFlag(cell: string): boolean | null {
  const word = /^[01][.,]0+$/.test(cell) ? cell[0] : cell.toLowerCase();
  if (YES_WORD_SET.has(word)) {
    return true;
  }
  return NO_WORD_SET.has(word) ? false : null;
}

export function hasMaterialWord(cell: string): boolean {
  return MATERIAL_WORD.test(cell);
}

export function isTotalsLabel(cell: string): boolean {
  return TOTALS_LABEL.test(cell);
}

/** Reduces a list with one entry per copy, such as `L,L,L`, to its entry if all are equal. */
export function collapseRepeatedEntries(cell: string): string {
  const entries = cell.split(',').map(entry => entry.trim());
  return entries.every(entry => entry === entries[0]) ? entries[0] : cell;
}

/** Quotes a cell for a message, shortened to fit one line. */
export function quoteCell(cell: string): string {
  return `“${cell.length > 24 ? `${cell.slice(0, 23)}…` : cell}”`;
}
