import type { Store } from '@companion/core/model/billing';
import { isEntitled } from '@companion/core/rules/entitlement';
import { Platform } from 'react-native';

import { useAccount, useIsSubscribed } from '@/hooks/account/useAccount';
import { useServiceInfo } from '@/hooks/account/useServiceInfo';
import { useClock } from '@/hooks/ui/useClock';
import { fullDate } from '@/utils/formatTime';

const STORE_PAGES: Record<Store, StorePage> = {
  apple: { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' },
  google: { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' },
};

interface StorePage {
  name: string;
  url: string;
}

interface Subscription {
  /** With no days of grace, so that a lapsed member is offered the plans at once. */
  paidUp: boolean;
  status: string;
  /** Where it is changed or cancelled. Empty for a test subscription. */
  storePages: StorePage[];
}

export function useSubscription(): Subscription {
  const { entitlement } = useAccount();
  const paidUp = useClock((now) => isEntitled(entitlement, now));
  const subscribed = useIsSubscribed();
  const isTest = useServiceInfo()?.billing.kind === 'local';
  const until = paidUp && entitlement?.expiresAt;
  const active = until ? `Active, paid until ${fullDate(new Date(until))}` : 'Active';
  const { apple, google } = STORE_PAGES;
  return {
    paidUp,
    status: paidUp ? active : subscribed ? 'Waiting to hear of a renewal' : 'Free plan',
    storePages: isTest
      ? []
      : Platform.select({ ios: [apple], android: [google], default: [apple, google] }),
  };
}
