import { useCallback, useSyncExternalStore } from 'react';

import { useMember } from '@/context/MemberContext';
import { notifyStorageFull } from '@/lib/notify';
import { services } from '@/services';
import type { DeviceValues, Slot } from '@/services/contracts/deviceValues';

type DeviceValue<T> = [value: T, set: (value: T) => void, clear: () => void];

function useSlot<T>(values: DeviceValues, slot: Slot<T>): DeviceValue<T> {
  const value = useSyncExternalStore(values.subscribe, () => values.get(slot));
  const set = useCallback(
    (next: T) => void values.set(slot, next).catch(notifyStorageFull),
    [values, slot],
  );
  const clear = useCallback(() => void values.clear(slot).catch(notifyStorageFull), [values, slot]);
  return [value, set, clear];
}

/** State that survives a relaunch, such as a draft. `slot` must keep its identity between renders. */
export function useDeviceValue<T>(slot: Slot<T>): DeviceValue<T> {
  return useSlot(useMember().values, slot);
}

/** The same, for what belongs to the device and works signed out. */
export function useSignedOutValue<T>(slot: Slot<T>): DeviceValue<T> {
  return useSlot(services.sharedValues, slot);
}
