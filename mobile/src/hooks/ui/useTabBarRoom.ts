import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_ROOM } from '@/design-system/shape';

import { useKeyboardOpen } from './useKeyboardOpen';

/** The height that the floating tab bar covers. The bar steps aside for the keyboard. */
export function useTabBarRoom(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardOpen() ? 0 : TAB_BAR_ROOM + bottom;
}
