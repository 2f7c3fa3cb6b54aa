import type { LengthFormat, Parsed } from '../../../types';
import { formatLengthInput } from '../../../utils/length';
import { acceptValue } from '../../../utils/parsed';

/** The outcome of parsing each field of a draft. A problem appears beside the field of its key. */
export type ParsedFields<Values> = { [Key in keyof Values]: Parsed<Values[Key]> };

export type ParseLength = (text: string, format: LengthFormat) => Parsed<number>;

export function formatLengthDraft(mm: number | null | undefined, format: LengthFormat): string {
  return mm === null || mm === undefined ? '' : formatLengthInput(mm, format);
}

/** Keeps `storedMm` while `text` is unedited, because the text may be a rounding of it. */
export function parseLengthDraft(
  text: string,
  storedMm: number | null | undefined,
  format: LengthFormat,
  parseText: ParseLength,
): Parsed<number> {
  const isUnedited = typeof storedMm === 'number' && text === formatLengthInput(storedMm, format);
  return isUnedited ? acceptValue(storedMm) : parseText(text, format);
}

/** Like `parseLengthDraft`, but blank `text` gives null. */
export function parseOptionalLengthDraft(
  ...parameters: Parameters<typeof parseLengthDraft>
): Parsed<number | null> {
  return parameters[0].trim() === '' ? acceptValue(null) : parseLengthDraft(...parameters);
}

/** Kerfs and thicknesses such as 3/32" need the finer fraction, whatever the project shows. */
export function getFineFormat<Format extends LengthFormat>(format: Format): Format {
  return { ...format, fractionDenominator: 32 };
}
