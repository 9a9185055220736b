import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Toasts } from '@/components/ui/Toasts';
import { PHONE_WIDTH } from '@/design-system/shape';

export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1 items-center bg-chrome">
      <StatusBar style="light" />
      <GestureHandlerRootView
        style={{ flex: 1, width: '100%', maxWidth: PHONE_WIDTH, overflow: 'hidden' }}
      >
        {children}
        <Toasts />
      </GestureHandlerRootView>
    </View>
  );
}
