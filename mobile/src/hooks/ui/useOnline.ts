import { useSyncExternalStore } from 'react';

import { services } from '@/services';

export function useOnline(): boolean {
  return useSyncExternalStore(services.connectivity.subscribe, () =>
    services.connectivity.isOnline(),
  );
}
