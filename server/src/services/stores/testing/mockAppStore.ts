import { randomInt, randomUUID } from 'node:crypto';

import { createChain } from './certificates';
import { APP_ID, newKey, opened, PRODUCT_IDS, type MockPart } from './mockHost';

const APPLE_APP_ID = 1234;
const MONTH_MS = 30 * 86_400_000;

/** Apple's own fields, in one object that a test changes to move the subscription on. */
export interface AppleSubscription {
  originalTransactionId: string;
  environment: string;
  bundleId: string;
  productId: string;
  status: number;
  autoRenewStatus: number;
  expiresDate: number;
  appAccountToken?: string;
  gracePeriodExpiresDate?: number;
  revocationDate?: number;
  signedDate?: number;
}

export interface MockAppStore extends MockPart {
  buy(fields?: Partial<AppleSubscription>): AppleSubscription;
  /** The signed transaction that StoreKit would give the phone now. */
  proof(subscription: AppleSubscription): Promise<string>;
  notification(
    notificationType: string,
    subscription?: AppleSubscription,
  ): Promise<{ signedPayload: string }>;
}

export async function mockAppStore(clock: () => number): Promise<MockAppStore> {
  const chain = await createChain();
  const apiKey = newKey('ec');
  const subscriptions = new Map<string, AppleSubscription>();

  async function signed(subscription: AppleSubscription) {
    const { status, autoRenewStatus, gracePeriodExpiresDate, ...transaction } = subscription;
    const { originalTransactionId, environment, signedDate = clock() } = transaction;
    const renewal = { originalTransactionId, environment, autoRenewStatus, gracePeriodExpiresDate };
    return {
      status,
      originalTransactionId,
      signedTransactionInfo: await chain.sign({ ...transaction, signedDate }),
      signedRenewalInfo: await chain.sign({ ...renewal, signedDate }),
    };
  }

  return {
    buy(fields) {
      const subscription = {
        originalTransactionId: String(randomInt(2 ** 47)),
        environment: 'Production',
        bundleId: APP_ID,
        productId: 'plus.monthly',
        status: 1,
        autoRenewStatus: 1,
        expiresDate: clock() + MONTH_MS,
        ...fields,
      };
      subscriptions.set(subscription.originalTransactionId, subscription);
      return subscription;
    },
    proof: async (subscription) => (await signed(subscription)).signedTransactionInfo,
    async notification(notificationType, subscription) {
      const data = {
        appAppleId: APPLE_APP_ID,
        bundleId: APP_ID,
        environment: subscription?.environment ?? 'Production',
        ...(subscription && (await signed(subscription))),
      };
      const payload = { notificationType, notificationUUID: randomUUID(), version: '2.0', data };
      return { signedPayload: await chain.sign({ ...payload, signedDate: clock() }) };
    },
    env: {
      APP_STORE_PRODUCT_IDS: PRODUCT_IDS.join(', '),
      APP_STORE_APP_ID: String(APPLE_APP_ID),
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_KEY_ID: 'STORE',
    },
    files: { APP_STORE_KEY_FILE: apiKey.pem, APP_STORE_ROOT_FILE: chain.root },
    async answer({ line, bearer }) {
      const [, sandbox, id] =
        /^GET api\.storekit(-sandbox)?\.apple\.com\/inApps\/v1\/subscriptions\/(\d+)$/.exec(line) ??
        [];
      if (!id) return undefined;
      const caller = await opened(bearer, apiKey.publicKey, {
        issuer: 'issuer',
        audience: 'appstoreconnect-v1',
      });
      if (caller?.kid !== 'STORE' || caller.bid !== APP_ID) return [401];
      const environment = sandbox ? 'Sandbox' : 'Production';
      const subscription = subscriptions.get(id);
      if (subscription?.environment !== environment) return [404, { errorCode: 4040010 }];
      const group = {
        subscriptionGroupIdentifier: '1',
        lastTransactions: [await signed(subscription)],
      };
      return [200, { environment, bundleId: APP_ID, data: [group] }];
    },
  };
}
