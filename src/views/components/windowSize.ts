import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_WIDTH = 360;
const LARGE_TEXT_WINDOW_WIDTH = 280;
const SHORT_WINDOW_HEIGHT = 480;

/** True on a narrow phone, and wherever large text leaves as little room. */
export function useIsCompactWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WINDOW_WIDTH;
}

/** True where text is so large that it needs a row's whole width, without pictures beside it. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LARGE_TEXT_WINDOW_WIDTH;
}

/** True on a phone in landscape. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < SHORT_WINDOW_HEIGHT && width > height;
}
