/** Advance widths of IBM Plex Sans SemiBold in em, rounded up. Regular is no wider. */
const CHARACTERS_BY_WIDTH: [number, string][] = [
  [0.25, ' '],
  [0.3, "',.ijl"],
  [0.35, '!():;[]f·'],
  [0.4, 'rt{|}'],
  [0.45, '-/I\\'],
  [0.5, '"?s'],
  [0.55, 'JLcgvxyz'],
  [0.6, '$*+0123456789<=>EFTZ^_`abdehknopqu~×≈'],
  [0.7, '#ABCDKPRSUVXY'],
  [0.75, '&GHNOQ'],
  [0.9, '@Mmw…æшжющФ'],
  [1.1, '%WÆŒœЖШЩЮЫ'],
];
const WIDTH_BY_CHARACTER = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([width, characters]) =>
    [...characters].map(character => [character, width] as const),
  ),
);
/** Unlisted Latin, Greek and Cyrillic letters. */
const LETTER_WIDTH = 0.75;
/** Everything from U+0530 on, which includes CJK and emoji. */
const SYMBOL_WIDTH = 1.1;
const FIRST_SYMBOL = '\u0530';

/** In em. */
export const CAP_HEIGHT = 0.7;

/** An upper estimate, because no text can be measured before it is laid out on a phone. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    width +=
      WIDTH_BY_CHARACTER.get(character) ?? (character < FIRST_SYMBOL ? LETTER_WIDTH : SYMBOL_WIDTH);
  }
  return width * fontSize;
}
