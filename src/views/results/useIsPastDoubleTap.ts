import { useEffect, useState } from 'react';

const DOUBLE_TAP_WINDOW_MS = 400;

/**
 * False just after mounting. A control that appears where another was tapped stays disabled that
 * long, so that the second tap of a double tap does not press it.
 */
export function useIsPastDoubleTap(): boolean {
  const [isPast, setIsPast] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsPast(true), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isPast;
}
