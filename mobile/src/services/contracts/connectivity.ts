import type { Observable } from './observable';

/** Listeners also hear when the app returns to the foreground, a good moment to try again. */
export interface Connectivity extends Observable {
  isOnline(): boolean;
}
