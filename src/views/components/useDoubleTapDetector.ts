import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function to call on each tap, which tells whether it is the second of a double tap. */
export function useDoubleTapDetector(): () => boolean {
  const firstTapTimeMs = useRef(-Infinity);
  return function detectDoubleTap() {
    const timeMs = Date.now();
    const isDoubleTap = Math.abs(timeMs - firstTapTimeMs.current) < DOUBLE_TAP_INTERVAL_MS;
    if (!isDoubleTap) firstTapTimeMs.current = timeMs;
    return isDoubleTap;
  };
}
