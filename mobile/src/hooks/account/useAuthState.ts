import { useSyncExternalStore } from 'react';

import { services } from '@/services';
import type { AuthState } from '@/services/contracts/auth';

export function useAuthState(): AuthState {
  return useSyncExternalStore(services.auth.subscribe, () => services.auth.state());
}
