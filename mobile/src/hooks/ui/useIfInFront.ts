import { useNavigation } from 'expo-router';
import { useCallback } from 'react';

/**
 * For changing screens once the server has answered. By then the member may have opened another,
 * such as crisis help, which must not be closed or covered.
 */
export function useIfInFront(): (move: () => void) => void {
  const navigation = useNavigation();
  return useCallback((move) => void (navigation.isFocused() && move()), [navigation]);
}
