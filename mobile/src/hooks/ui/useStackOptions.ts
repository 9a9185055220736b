import type { NativeStackNavigationOptions } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useTheme } from './useTheme';

export function useStackOptions(): NativeStackNavigationOptions {
  // Asked of the system and not of Reanimated, which start-up does not load.
  const [still, setStill] = useState(false);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setStill), []);
  return {
    headerShown: false,
    animation: still ? 'none' : 'default',
    contentStyle: { backgroundColor: useTheme().page },
  };
}
