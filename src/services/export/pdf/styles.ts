export type FontWeight = 'regular' | 'semiBold';

/** A `#RRGGBB` value. */
export type Color = string;

/** Sizes are points. */
export interface TextStyle {
  weight: FontWeight;
  size: number;
  color: Color;
}

export interface Span {
  text: string;
  style: TextStyle;
}

export const COLORS = {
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
  title: { weight: 'semiBold', size: 24, color: COLORS.text },
  heading: { weight: 'semiBold', size: 15, color: COLORS.text },
  subheading: { weight: 'semiBold', size: 11, color: COLORS.text },
  body: { weight: 'regular', size: 9, color: COLORS.text },
  strong: { weight: 'semiBold', size: 9, color: COLORS.text },
  secondary: { weight: 'regular', size: 9, color: COLORS.textSecondary },
  small: { weight: 'regular', size: 7.5, color: COLORS.text },
  caption: { weight: 'regular', size: 7.5, color: COLORS.textSecondary },
  captionStrong: { weight: 'semiBold', size: 7.5, color: COLORS.textSecondary },
} as const satisfies Record<string, TextStyle>;

export function getLineHeight(style: TextStyle): number {
  return style.size * 1.3;
}
