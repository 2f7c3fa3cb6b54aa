import type { PartGrain } from '../../../types';
import { collapseRepeatedEntries, readFlag } from './cellWords';

/** `across` is grain along the width, and `unstated` leaves the choice to the material. */
export type GrainReading = PartGrain | 'across' | 'unstated' | 'unknown';

const WORDS_BY_READING: Record<Exclude<GrainReading, 'unknown'>, string> = {
  fixed:
    'fixed|locked|lock|l|length|lengthwise|lengthways|long|along|along length|with grain|längs|länge|longueur|вдоль',
  free: 'free|any|either|both|no grain|rotate|can rotate|may rotate|egal|ohne|libre|sans',
  across:
    'w|width|widthwise|widthways|across|cross|along width|across grain|cross grain|quer|breite|largeur|поперёк|поперек',
  unstated: '|-|–|—|n/a|2|default|ifnograin|sameassheet|same as material',
};

const READING_BY_WORD = new Map(
  Object.entries(WORDS_BY_READING).flatMap(([reading, words]) =>
    words.split('|').map(word => [word, reading as GrainReading] as const),
  ),
);

/** A yes, or "none", has opposite meanings under the headers "Grain" and "Can rotate". */
export function readGrain(cell: string, field: 'grain' | 'rotation'): GrainReading {
  const word = collapseRepeatedEntries(cell).toLowerCase();
  const flag = word === 'none' ? false : readFlag(word);
  if (flag !== null) {
    return flag === (field === 'grain') ? 'fixed' : 'free';
  }
  return READING_BY_WORD.get(word) ?? 'unknown';
}
