/** The same in both themes and in print. */
export const PART_FILLS = [
  '#EBC98F',
  '#B9D3B0',
  '#A9C8DE',
  '#EDB5A0',
  '#CDBBDD',
  '#E3DC9A',
  '#9FD1C7',
  '#E6B8C8',
] as const;

export const BAND_COLOR = '#1D4E89';

/** `partNumber` is counted from 1. */
export function getPartFill(partNumber: number): string {
  return PART_FILLS[(partNumber - 1) % PART_FILLS.length];
}
