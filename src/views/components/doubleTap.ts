import { useEffect, useRef, useState } from 'react';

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

/**
 * False just after mounting. A control that appears where another was tapped ignores taps that
 * long, so that the second tap of a double tap does not press it.
 */
export function useIsPastDoubleTap(): boolean {
  const [isPast, setIsPast] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsPast(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isPast;
}
