import { useCallback, useRef } from 'react';

type RunExclusively = <Value>(task: () => Promise<Value>) => Promise<Value | null>;

/**
 * Returns a function that runs `task`, or resolves with null while an earlier task is pending. It
 * uses a ref, because the second tap of a double tap arrives before new state is rendered.
 */
export function useExclusiveRunner(): RunExclusively {
  const isPending = useRef(false);
  return useCallback(async task => {
    if (isPending.current) return null;
    isPending.current = true;
    try {
      return await task();
    } finally {
      isPending.current = false;
    }
  }, []);
}
