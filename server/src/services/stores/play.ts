import { SignJWT } from 'jose/jwt/sign';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@companion/core/model/time';

import type { PlayConfig, StoresConfig } from '../../config/stores';
import type { Clock } from '../../utils/clock';
import { call, CallFailed, postForm } from './call';
import { NotOurPurchase, type PurchaseKey, type Standing, type StoreGateway } from './gateway';

/** Printable, and never only dots, which a URL would read as a step up its path. */
const PURCHASE_TOKEN = /^(?!\.+$)[!-~]{1,2000}$/;
/** For a token that is malformed, another app's, or expired too long ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** A cancelled subscription runs to the end of its period. Any state not listed grants nothing. */
const STATES: Record<string, Standing['state'] | undefined> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'unpaid',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'ended',
  SUBSCRIPTION_STATE_EXPIRED: 'ended',
};

interface AccountIds {
  obfuscatedExternalAccountId?: string;
}

/** The fields that we read of `SubscriptionPurchaseV2`. */
interface Subscription {
  subscriptionState: string;
  acknowledgementState?: string;
  linkedPurchaseToken?: string;
  testPurchase?: object;
  externalAccountIdentifiers?: AccountIds;
  outOfAppPurchaseContext?: { expiredExternalAccountIdentifiers?: AccountIds };
  lineItems: {
    productId: string;
    expiryTime?: string;
    autoRenewingPlan?: { autoRenewEnabled?: boolean };
  }[];
}

/** Google Play's Developer API, over its documented HTTP calls. */
export class Play implements StoreGateway {
  private access?: { token: string; until: number };

  constructor(
    private readonly config: PlayConfig,
    private readonly urlOf: StoresConfig['urlOf'],
    private readonly clock: Clock,
  ) {}

  async verify(proof: string): Promise<Standing> {
    if (!PURCHASE_TOKEN.test(proof)) throw new NotOurPurchase();
    const standing = await this.read({ id: proof });
    if (!this.config.productIds.includes(standing.productId)) throw new NotOurPurchase();
    return standing;
  }

  async read({ id }: Pick<PurchaseKey, 'id'>): Promise<Standing> {
    // Play dates no answer. Taken before the call, this lets the later of two look-ups win.
    const asOf = this.clock();
    const token = encodeURIComponent(id);
    const subscription = JSON.parse(
      await this.send(`subscriptionsv2/tokens/${token}`),
    ) as Subscription;

    // A deferred change of plan lists both plans, and the one yet to begin has no expiry.
    const expiryOf = ({ expiryTime = '' }): number => Date.parse(expiryTime) || 0;
    const [item] = subscription.lineItems.sort((a, b) => expiryOf(b) - expiryOf(a));
    if (!item) throw new Error('A subscription came with no items');
    const state = STATES[subscription.subscriptionState] ?? 'stalled';
    const begun = !subscription.subscriptionState.startsWith('SUBSCRIPTION_STATE_PENDING');
    const buyer =
      subscription.externalAccountIdentifiers ??
      subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    const acknowledge = async (): Promise<void> => {
      const product = encodeURIComponent(item.productId);
      await this.send(`subscriptions/${product}/tokens/${token}:acknowledge`, '{}');
    };
    const awaited = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      store: 'google',
      id,
      productId: item.productId,
      sandbox: subscription.testPurchase !== undefined,
      state,
      expiresAt: (begun && expiryOf(item)) || null,
      renews: subscription.lineItems.some((line) => line.autoRenewingPlan?.autoRenewEnabled),
      asOf,
      buyerId: buyer?.obfuscatedExternalAccountId,
      replaces: begun ? subscription.linkedPurchaseToken : undefined,
      acknowledge: awaited && state === 'active' ? acknowledge : undefined,
    };
  }

  private async send(path: string, body?: string): Promise<string> {
    const host = this.urlOf('androidpublisher.googleapis.com');
    const url = `${host}/androidpublisher/v3/applications/${this.config.packageName}/purchases/${path}`;
    const headers = {
      authorization: `Bearer ${await this.accessToken()}`,
      'content-type': 'application/json',
    };
    return call(url, { method: body ? 'POST' : 'GET', headers, body }).catch((error: unknown) => {
      if (!(error instanceof CallFailed)) throw error;
      if (error.httpStatusCode === 401) this.access = undefined;
      throw UNKNOWN_TOKEN_STATUSES.includes(error.httpStatusCode) ? new NotOurPurchase() : error;
    });
  }

  private async accessToken(): Promise<string> {
    const now = this.clock();
    if (this.access && now < this.access.until) return this.access.token;
    const assertion = await new SignJWT({
      iss: this.config.clientEmail,
      aud: 'https://oauth2.googleapis.com/token',
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(now + HOUR_MS))
      .sign(this.config.key);
    const answer = JSON.parse(
      await postForm(`${this.urlOf('oauth2.googleapis.com')}/token`, {
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    ) as { access_token: string; expires_in: number };
    const until = now + answer.expires_in * SECOND_MS - MINUTE_MS;
    this.access = { token: answer.access_token, until };
    return answer.access_token;
  }
}
