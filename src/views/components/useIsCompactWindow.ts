import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_WIDTH = 360;

/** True on a narrow phone, and wherever large text leaves as little room. */
export function useIsCompactWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WINDOW_WIDTH;
}
