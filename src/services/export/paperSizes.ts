import type { Locale } from '../../types';
import { MM_PER_UNIT } from '../../utils/length';

export type PaperName = 'A4' | 'Letter';

export const POINTS_PER_MILLIMETRE = 72 / MM_PER_UNIT.in;

/** Portrait, in points. */
export const PAPER_SIZES: Record<PaperName, { width: number; height: number }> = {
  A4: { width: 210 * POINTS_PER_MILLIMETRE, height: 297 * POINTS_PER_MILLIMETRE },
  Letter: { width: 612, height: 792 },
};

/** The territories whose `paperSize` is US-Letter in the Unicode CLDR. */
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperName(locale: Locale): PaperName {
  return LETTER_COUNTRY_CODES.includes(locale.countryCode) ? 'Letter' : 'A4';
}
