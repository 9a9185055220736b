import type { ServiceInfo } from '@companion/core/model/service';

import type { Api } from '../contracts/api';
import type { DeviceValues, Slot } from '../contracts/deviceValues';
import type { ServiceStore } from '../contracts/service';
import { ignore } from '../support/turns';

const SERVICE: Slot<ServiceInfo | null> = { key: 'service.1', empty: null };

export function createServiceStore(api: Api, shared: DeviceValues): ServiceStore {
  const get = (): ServiceInfo | null => shared.get(SERVICE);
  return {
    subscribe: shared.subscribe,
    get,
    async fetch() {
      const info = await api.call<ServiceInfo>('GET', '/service');
      if (JSON.stringify(info) !== JSON.stringify(get())) shared.set(SERVICE, info).catch(ignore);
      return info;
    },
  };
}
