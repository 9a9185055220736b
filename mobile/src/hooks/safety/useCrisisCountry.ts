import { COUNTRIES } from '@companion/core/safety/crisisLines/directory';
import type { Country } from '@companion/core/safety/crisisLines/types';
import { getLocales } from 'expo-localization';

import { useSignedOutValue } from '@/hooks/records/useDeviceValue';
import type { Slot } from '@/services/contracts/deviceValues';

const CHOSEN_COUNTRY: Slot<string | null> = { key: 'crisis-country', empty: null };

/** The device's region is a guess, so the member can change it. Undefined where we list no lines. */
export function useCrisisCountry(): [Country | undefined, (code: string) => void] {
  const [chosen, choose] = useSignedOutValue(CHOSEN_COUNTRY);
  return [COUNTRIES.get(chosen ?? getLocales()[0].regionCode ?? ''), choose];
}
