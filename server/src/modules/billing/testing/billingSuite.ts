import { afterEach } from '@jest/globals';

import type { Store } from '@companion/core/model/billing';
import { DAY_MS } from '@companion/core/model/time';

import type { AppleSubscription } from '../../../services/stores/testing/mockAppStore';
import type { PlaySubscription } from '../../../services/stores/testing/mockPlay';
import { storesForSuite, type StoresSuite } from '../../../services/stores/testing/suite';
import type { TestMember } from '../../../testing/apiClient';

export const MONTH_MS = 30 * DAY_MS;

interface Subscriptions {
  apple: AppleSubscription;
  google: PlaySubscription;
}

interface Events<Bought> {
  buy(buyer?: TestMember, more?: Partial<Bought>): Bought;
  proof(bought: Bought): Promise<string> | string;
  renew(bought: Bought): Bought;
  cancel(bought: Bought): Bought;
  grace(bought: Bought, until: number): Bought;
  stall(bought: Bought): Bought;
  refund(bought: Bought): Bought;
}

/** The same events, in each store's own terms. */
function eventsAt(suite: StoresSuite): { [S in Store]: Events<Subscriptions[S]> } {
  const { server } = suite;
  return {
    apple: {
      buy: (buyer, more = {}) =>
        suite.stores.appStore.buy({ appAccountToken: buyer?.user.id, ...more }),
      proof: (bought) => suite.stores.appStore.proof(bought),
      renew: (bought) =>
        Object.assign(bought, { status: 1, expiresDate: server.clock.now + MONTH_MS }),
      cancel: (bought) => Object.assign(bought, { autoRenewStatus: 0 }),
      grace: (bought, until) => Object.assign(bought, { status: 4, gracePeriodExpiresDate: until }),
      stall: (bought) => Object.assign(bought, { status: 3 }),
      refund: (bought) => Object.assign(bought, { status: 5, revocationDate: server.clock.now }),
    },
    google: {
      buy: (buyer, more = {}) => suite.stores.play.buy({ accountId: buyer?.user.id, ...more }),
      proof: (bought) => bought.token,
      renew: (bought) =>
        Object.assign(bought, { state: 'ACTIVE', expiresAt: server.clock.now + MONTH_MS }),
      cancel: (bought) => Object.assign(bought, { state: 'CANCELED' }),
      grace: (bought, until) =>
        Object.assign(bought, { state: 'IN_GRACE_PERIOD', expiresAt: until }),
      stall: (bought) => Object.assign(bought, { state: 'ON_HOLD' }),
      refund: (bought) => Object.assign(bought, { state: 'EXPIRED' }),
    },
  };
}

export const verify = (member: TestMember, store: Store, proof: string) =>
  member.post('/billing/store/verify', { store, proof });

/** A server with both stores, and members who buy from them. */
export function billingForSuite() {
  const suite = storesForSuite();
  const { server } = suite;
  const STORES = eventsAt(suite);

  // Earlier tests' subscriptions would be re-read at every sweep.
  afterEach(() => server.context.database.query('DELETE FROM store_purchases'));

  return {
    suite,
    STORES,
    isSubscribed: (member: TestMember) => server.context.entitlements.isSubscribed(member.user.id),
    async subscriber<S extends Store>(store: S, more?: Partial<Subscriptions[S]>) {
      const member = await server.signIn();
      const bought = STORES[store].buy(member, more);
      const proof = await STORES[store].proof(bought);
      return { member, bought, proof, answer: await verify(member, store, proof) };
    },
  };
}
