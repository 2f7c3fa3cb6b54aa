import type { Part } from '../types';

const MAX_FILE_STEM_LENGTH = 50;
const DEFAULT_FILE_STEM = 'Ripwise';

/** `1,200` */
export function formatInteger(value: number): string {
  return value < 1000 ? String(value) : String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `1 sheet`, `1,200 parts` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** `#3 Rail`, or `#3` for a part without a name. */
export function formatPartLabel({ partNumber, name }: Pick<Part, 'partNumber' | 'name'>): string {
  return name === '' ? `#${partNumber}` : `#${partNumber} ${name}`;
}

/** Replaces each run of white space and control characters with one space, and trims the ends. */
export function collapseWhitespace(text: string): string {
  // eslint-disable-next-line no-control-regex
  return text.replace(/[\s\u0000-\u001f\u007f]+/g, ' ').trim();
}

/** `Kitchen - parts.csv`. Drops characters that are special in a path or a file URL. */
export function createFileName(name: string, suffix: string, extension: string): string {
  const safeName = collapseWhitespace(name.replace(/[/\\:*?"<>|#%\u202a-\u202e]/g, ' '));
  const stem = Array.from(safeName.replace(/^[. ]+/, ''))
    .slice(0, MAX_FILE_STEM_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return `${stem || DEFAULT_FILE_STEM}${suffix && ` - ${suffix}`}.${extension}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Keeps `strip A` or `95-15/16"` on one line, with no-break spaces and word joiners. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0').replace(/[-/]/g, '$&\u2060');
}

/** Keeps each `18 mm` and `11-13/16"` on one line. Broken at its hyphen, a size reads as another. */
export function joinLengths(text: string): string {
  return text.replace(/\d (mm|m|ft)\b|\d-\d+\/\d+"/g, preventLineBreaks);
}

/** `A`, `A and B`, `A, B and C`. Hermes has no `Intl.ListFormat`. */
export function formatList(names: string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}

/** Keeps at most `maxLength` UTF-16 code units, and never half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** `Rail`, or `Part 3` for a part without a name. */
export function formatPartName({ partNumber, name }: Pick<Part, 'partNumber' | 'name'>): string {
  return name || `Part ${partNumber}`;
}
