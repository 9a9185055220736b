import { useDeferredValue, type ReactNode } from 'react';

/** For what is slow or off screen: the rest is drawn without it, and it follows at once. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
