import type { FontWeight } from './types';

/** The files in assets/fonts that `Services.loadFont` reads. */
export const FONT_FILE_NAMES: Record<FontWeight, string> = {
  regular: 'IBMPlexSans-Regular.ttf',
  semiBold: 'IBMPlexSans-SemiBold.ttf',
};
