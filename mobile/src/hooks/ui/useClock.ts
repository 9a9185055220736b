import { MINUTE_MS, type LocalDate } from '@companion/core/model/time';
import { deviceDate } from '@companion/core/rules/days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchClock(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS / 4);
  const foreground = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** A value that follows the time, such as today's date. It renders only when the value changes. */
export function useClock<T extends string | number | boolean>(read: (now: number) => T): T {
  return useSyncExternalStore(watchClock, () => read(Date.now()));
}

export function useToday(): LocalDate {
  return useClock(deviceDate);
}
