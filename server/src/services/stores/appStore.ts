import type { Environment, SignedDataVerifier } from '@apple/app-store-server-library';

import type { AppStoreConfig, StoresConfig } from '../../config/stores';
import { CALL_TIMEOUT_MS } from './call';
import { NotOurPurchase, type PurchaseKey, type Standing, type StoreGateway } from './gateway';

export interface AppStore extends StoreGateway {
  /** The subscription that a notification is about, if it is about one of ours. */
  subjectOf(signedPayload: string): Promise<PurchaseKey | undefined>;
}

/** Apple's library is slow to load, so only a server that sells through the App Store loads it. */
export async function createAppStore(
  config: AppStoreConfig,
  urlOf: StoresConfig['urlOf'],
): Promise<AppStore> {
  const apple = await import('@apple/app-store-server-library');
  const { bundleId, appId, productIds, issuerId, keyId, root } = config;
  const key = config.key.export({ type: 'pkcs8', format: 'pem' }).toString();

  function connect(environment: Environment, host: string) {
    // The library's own request has no deadline and a fixed address.
    class Client extends apple.AppStoreServerAPIClient {
      protected override makeFetchRequest(
        path: string,
        _query: unknown,
        method: string,
        _body: unknown,
        headers: Record<string, string>,
      ) {
        const signal = AbortSignal.timeout(CALL_TIMEOUT_MS);
        // It is typed for node-fetch, and reads only `ok`, `status` and `json`.
        return fetch(urlOf(host) + path, { method, headers, signal }) as Promise<never>;
      }
    }
    return {
      client: new Client(key, keyId, issuerId, bundleId, environment),
      verifier: new apple.SignedDataVerifier([root], false, environment, bundleId, appId),
    };
  }

  // App Review buys in the sandbox. The library's other environments skip signatures altogether.
  const live = connect(apple.Environment.PRODUCTION, 'api.storekit.apple.com');
  const sandboxed = connect(apple.Environment.SANDBOX, 'api.storekit-sandbox.apple.com');

  function decode<T>(withVerifier: (verifier: SignedDataVerifier) => Promise<T>): Promise<T> {
    return withVerifier(live.verifier)
      .catch(() => withVerifier(sandboxed.verifier))
      .catch(() => Promise.reject(new NotOurPurchase()));
  }

  async function keyIn(signedTransaction: string): Promise<PurchaseKey | undefined> {
    const {
      originalTransactionId: id,
      productId = '',
      environment,
    } = await decode((verifier) => verifier.verifyAndDecodeTransaction(signedTransaction));
    if (!id || !productIds.includes(productId)) return undefined;
    return { store: 'apple', id, sandbox: environment === apple.Environment.SANDBOX };
  }

  async function read({ id, sandbox }: PurchaseKey): Promise<Standing> {
    const { client, verifier } = sandbox ? sandboxed : live;
    const { data = [] } = await client.getAllSubscriptionStatuses(id);
    const {
      status,
      signedTransactionInfo = '',
      signedRenewalInfo = '',
    } = data
      .flatMap((group) => group.lastTransactions ?? [])
      .find((latest) => latest.originalTransactionId === id) ?? {};
    const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);

    const inGrace = status === apple.Status.BILLING_GRACE_PERIOD;
    const paid = (status === apple.Status.ACTIVE || inGrace) && !transaction.revocationDate;
    const unpaidState = status === apple.Status.BILLING_RETRY ? 'stalled' : 'ended';
    return {
      store: 'apple',
      id,
      sandbox,
      productId: transaction.productId ?? '',
      state: paid ? 'active' : unpaidState,
      expiresAt: (inGrace ? renewal.gracePeriodExpiresDate : transaction.expiresDate) ?? null,
      renews: !inGrace && renewal.autoRenewStatus === apple.AutoRenewStatus.ON,
      asOf: Math.max(transaction.signedDate ?? 0, renewal.signedDate ?? 0),
      buyerId: transaction.appAccountToken,
    };
  }

  const { ORIGINAL_TRANSACTION_ID_NOT_FOUND, TRANSACTION_ID_NOT_FOUND } = apple.APIError;
  const unknownIds: unknown[] = [ORIGINAL_TRANSACTION_ID_NOT_FOUND, TRANSACTION_ID_NOT_FOUND];

  return {
    // Not so in `verify`: Apple has just signed for that purchase, so the phone should try again.
    read: (purchase) =>
      read(purchase).catch((error: unknown) => {
        const unknown = error instanceof apple.APIException && unknownIds.includes(error.apiError);
        throw unknown ? new NotOurPurchase() : error;
      }),
    // A transaction saved before its refund still verifies, so it only says what to look up.
    async verify(proof) {
      const purchase = await keyIn(proof);
      if (!purchase) throw new NotOurPurchase();
      return read(purchase);
    },
    async subjectOf(signedPayload) {
      const { data } = await decode((verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      return data?.signedTransactionInfo ? keyIn(data.signedTransactionInfo) : undefined;
    },
  };
}
