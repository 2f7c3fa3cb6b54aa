import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after its first frame, so that a screen opens without waiting for them. */
export function DeferredContent({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
