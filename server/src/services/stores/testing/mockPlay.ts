import { randomUUID } from 'node:crypto';

import { APP_ID, newKey, opened, PRODUCT_IDS, type MockPart } from './mockHost';

const MONTH_MS = 30 * 86_400_000;
const SERVICE_ACCOUNT = 'billing@example.org';
const PURCHASES = `androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP_ID}/purchases`;

/** What a test changes to move the subscription on. */
export interface PlaySubscription {
  token: string;
  productId: string;
  /** What follows `SUBSCRIPTION_STATE_`. */
  state: string;
  expiresAt?: number;
  acknowledged: boolean;
  accountId?: string;
  linkedPurchaseToken?: string;
}

export interface MockPlay extends MockPart {
  buy(fields?: Partial<PlaySubscription>): PlaySubscription;
}

function asPlayShowsIt(subscription: PlaySubscription): object {
  const { state, productId, expiresAt, acknowledged, accountId, linkedPurchaseToken } =
    subscription;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
    linkedPurchaseToken,
    lineItems: [
      {
        productId,
        expiryTime: expiresAt && new Date(expiresAt).toISOString(),
        autoRenewingPlan: state === 'CANCELED' ? {} : { autoRenewEnabled: true },
      },
    ],
  };
}

export function mockPlay(clock: () => number): MockPlay {
  const key = newKey('rsa');
  const subscriptions = new Map<string, PlaySubscription>();
  const accessUntil = new Map<string, number>();
  return {
    buy(fields) {
      const subscription = {
        token: `purchase.${randomUUID()}`,
        productId: 'plus.monthly',
        state: 'ACTIVE',
        expiresAt: clock() + MONTH_MS,
        acknowledged: false,
        ...fields,
      };
      subscriptions.set(subscription.token, subscription);
      return subscription;
    },
    env: { PLAY_PRODUCT_IDS: PRODUCT_IDS.join(), PLAY_PACKAGE: APP_ID },
    files: {
      PLAY_SERVICE_ACCOUNT_FILE: JSON.stringify({
        client_email: SERVICE_ACCOUNT,
        private_key: key.pem,
      }),
    },
    async answer({ line, bearer, form }) {
      if (line === 'POST oauth2.googleapis.com/token') {
        const caller = await opened(form.assertion, key.publicKey, {
          issuer: SERVICE_ACCOUNT,
          audience: 'https://oauth2.googleapis.com/token',
          currentDate: new Date(clock()),
        });
        const allowed =
          caller?.scope === 'https://www.googleapis.com/auth/androidpublisher' &&
          form.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer';
        if (!allowed) return [400, { error: 'invalid_grant' }];
        const token = randomUUID();
        accessUntil.set(token, clock() + 3_599_000);
        return [200, { access_token: token, expires_in: 3599, token_type: 'Bearer' }];
      }
      if (!line.includes(PURCHASES)) return undefined;
      if (clock() >= (accessUntil.get(bearer) ?? 0)) return [401];
      for (const subscription of subscriptions.values()) {
        const { token, productId } = subscription;
        if (line === `GET ${PURCHASES}/subscriptionsv2/tokens/${token}`)
          return [200, asPlayShowsIt(subscription)];
        if (line === `POST ${PURCHASES}/subscriptions/${productId}/tokens/${token}:acknowledge`) {
          subscription.acknowledged = true;
          return [204];
        }
      }
      return [400, { error: { code: 400, message: 'Invalid Value' } }];
    },
  };
}
