import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a later, interruptible render, so that the top of a screen shows first. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
