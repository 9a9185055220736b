export interface Observable {
  /** Returns the function that unsubscribes. Safe to pass unbound to `useSyncExternalStore`. */
  subscribe: (listener: () => void) => () => void;
}
