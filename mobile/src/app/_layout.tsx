import '../../global.css';

import { SplashScreen, Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { AppFrame } from '@/components/navigation/AppFrame';
import { TroubleScreen } from '@/components/safety/TroubleScreen';
import { Button } from '@/components/ui/Button';
import { AppProviders } from '@/context/AppProviders';
import { useLaunch } from '@/hooks/account/useLaunch';
import { useStackOptions } from '@/hooks/ui/useStackOptions';
import { followBrowser } from '@/lib/followBrowser';

void SplashScreen.preventAutoHideAsync();
followBrowser();

export default function RootLayout(): ReactElement | null {
  const state = useLaunch();
  const options = useStackOptions();
  if (!state) return null;
  return (
    <AppProviders member={state.status === 'signed-in' ? state.member : null}>
      <AppFrame>
        <Stack screenOptions={options}>
          <Stack.Protected guard={state.status === 'signed-in'}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={state.status === 'signed-out'}>
            <Stack.Screen name="welcome" />
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
          <Stack.Protected guard={state.status === 'unreadable'}>
            <Stack.Screen name="unreadable" />
          </Stack.Protected>
          <Stack.Screen name="help" />
        </Stack>
      </AppFrame>
    </AppProviders>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppFrame>
      <TroubleScreen message="Something went wrong on our side. What you wrote is still on this device.">
        <Button label="Try again" onPress={() => void retry()} />
      </TroubleScreen>
    </AppFrame>
  );
}
