import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False under another screen, in the background and while the phone is locked. */
export function useIsOnScreen(): boolean {
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && inFront;
}
