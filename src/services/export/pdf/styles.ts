import type { FontWeight } from '../../types';

/** A `#RRGGBB` value. */
export type Colour = string;

/** Sizes are points. */
export interface TextStyle {
  weight: FontWeight;
  size: number;
  colour: Colour;
}

export interface Span {
  text: string;
  style: TextStyle;
}

export const COLOURS = {
  text: '#1F1B16',
  textSecondary: '#5C554B',
  primary: '#C2410C',
  success: '#1F6B45',
  paper: '#FFFFFF',
  rule: '#D6CEC1',
  sheet: '#F4F0E8',
  hatch: '#A89C89',
  kerf: '#3A3229',
} as const;

export const TEXT = {
  title: { weight: 'semiBold', size: 24, colour: COLOURS.text },
  heading: { weight: 'semiBold', size: 15, colour: COLOURS.text },
  subheading: { weight: 'semiBold', size: 11, colour: COLOURS.text },
  body: { weight: 'regular', size: 9, colour: COLOURS.text },
  strong: { weight: 'semiBold', size: 9, colour: COLOURS.text },
  secondary: { weight: 'regular', size: 9, colour: COLOURS.textSecondary },
  small: { weight: 'regular', size: 7.5, colour: COLOURS.text },
  caption: { weight: 'regular', size: 7.5, colour: COLOURS.textSecondary },
  captionStrong: { weight: 'semiBold', size: 7.5, colour: COLOURS.textSecondary },
} as const satisfies Record<string, TextStyle>;

export function getLineHeight(style: TextStyle): number {
  return style.size * 1.3;
}
