import { useEffect } from 'react';
import { hide } from 'expo-splash-screen';

import { useAppFonts } from '@/hooks/ui/useAppFonts';
import { services } from '@/services';
import type { AuthState } from '@/services/contracts/auth';

import { useAuthState } from './useAuthState';

// Storage opens while the rest of the app is still loading.
void services.auth.start();

/** Null while the splash screen shows. */
export function useLaunch(): AuthState | null {
  const state = useAuthState();
  const ready = useAppFonts() && state.status !== 'starting';
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return ready ? state : null;
}
