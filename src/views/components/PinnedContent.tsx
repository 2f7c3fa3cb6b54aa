import { createContext, type ReactNode } from 'react';
import { MAX_FONT_SCALE, MAX_PINNED_FONT_SCALE } from '../theme';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text size of a bar or panel that does not scroll, so that the body keeps its room. */
export function PinnedContent({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
