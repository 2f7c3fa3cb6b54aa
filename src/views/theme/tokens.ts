/** Each weight is its own family, because Android does not select a bundled font by weight. */
export const FONTS = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semiBold: 'IBMPlexSans-SemiBold',
} as const;

export const TYPOGRAPHY = {
  measurement: { fontSize: 64, lineHeight: 70, fontFamily: FONTS.semiBold },
  title: { fontSize: 30, lineHeight: 36, fontFamily: FONTS.semiBold },
  heading: { fontSize: 22, lineHeight: 28, fontFamily: FONTS.semiBold },
  header: { fontSize: 18, lineHeight: 24, fontFamily: FONTS.semiBold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.regular },
} as const;

export const RADII = { card: 16, button: 14, field: 12, tag: 8 } as const;

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const MAX_FONT_SCALE = 2;
export const MAX_PINNED_FONT_SCALE = 1.3;

/** As in the systems' own type scales, text that is already large grows less. */
export const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  title: 1.4,
  heading: 1.6,
  header: 1.8,
};

/** Centres content in one column on tablets and in landscape. */
export const COLUMN_STYLE = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

/** The content container of every scrolling screen body. */
export const SCROLL_CONTENT_STYLE = {
  ...COLUMN_STYLE,
  paddingHorizontal: SCREEN_MARGIN,
  paddingBottom: 24,
} as const;
