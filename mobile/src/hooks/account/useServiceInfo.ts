import type { ServiceInfo } from '@companion/core/model/service';
import { MINUTE_MS } from '@companion/core/model/time';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { services } from '@/services';

/** The device's copy at once, freshened in the background. Null if the server was never reached. */
export function useServiceInfo(): ServiceInfo | null {
  const { service } = services;
  useQuery({ queryKey: ['service'], queryFn: service.fetch, staleTime: MINUTE_MS });
  return useSyncExternalStore(service.subscribe, service.get);
}
