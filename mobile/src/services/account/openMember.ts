import type { SignInResult, TokenPair } from '@companion/core/model/account';

import type { Member } from '../contracts/auth';
import { createCache } from '../local/cache';
import { DamagedData } from '../local/cipher';
import { DeviceRecords } from '../local/records/recordStore';
import { createValueFile } from '../local/values';
import type { Vault } from '../local/vault';
import { createMemberApi } from '../remote/memberApi';
import { ignore } from '../support/turns';
import { createRecordSync } from '../sync/recordSync';
import { createScheduler } from '../sync/scheduler';
import { ACCOUNT, createAccountStore } from './accountStore';
import type { Surroundings } from './surroundings';
import { createTokens, TOKENS } from './tokens';

export interface OpenMember {
  vaultId: string;
  member: Member;
  /** Null once the sign-in has expired. */
  tokenPair(): TokenPair | null;
  signIn(result: SignInResult): Promise<void>;
  /** Begins syncing. `onSessionChange` hears of an expiry, among other things. */
  start(onSessionChange: () => void): void;
  stop(): void;
  /** Takes in other tabs' writes and writes what is waiting. Never rejects. */
  settle(): Promise<void>;
  /** Leaves only what the server could not give back: unsynced records and drafts. */
  dropServerCopies(): Promise<void>;
}

/** Reads three small files and no network. `arriving` is the sign-in that a new vault is made for. */
export async function openMember(
  { device, transport, connectivity, now, timezone }: Surroundings,
  vault: Vault,
  arriving?: SignInResult,
): Promise<OpenMember> {
  const session = createValueFile(async () => vault, 'session');
  const values = createValueFile(async () => vault, 'values');
  const records = new DeviceRecords(vault, now);
  const stores = [session, values, records];
  await Promise.all(stores.map((store) => store.settle()));
  const user = arriving?.user ?? session.get(ACCOUNT)?.user;
  if (!user) throw new DamagedData('The account is missing');

  let stopped = false;
  const tokens = createTokens(
    session,
    transport,
    (work) => device.lock(`refresh/${vault.id}`, work),
    () => !stopped,
  );
  const api = createMemberApi(transport, tokens);
  const cache = createCache(vault);
  const sync = createRecordSync(records, api, transport);
  const onCrisis = (): void => scheduler.soon('crisis');
  const account = createAccountStore({ session, api, user, now, timezone, onCrisis });
  const scheduler = createScheduler(
    { crisis: account.reportCrisis, push: sync.push, account: account.fetch, pull: sync.pull },
    connectivity,
  );
  const settle = (): Promise<void> =>
    Promise.all(stores.map((store) => store.settle().catch(ignore))).then(ignore);
  let subscriptions: (() => void)[] = [];

  return {
    vaultId: vault.id,
    member: {
      id: user.id,
      account,
      records,
      values,
      cache,
      api,
      tokens,
      unsyncedRecords: () => records.unsynced(),
      syncNow() {
        sync.forgetRefusals();
        return scheduler.now();
      },
    },
    tokenPair: () => session.get(TOKENS),
    async signIn({ accessToken, refreshToken, user: latest }) {
      await Promise.all([
        session.set(ACCOUNT, { ...account.get(), user: latest }),
        session.set(TOKENS, { accessToken, refreshToken }),
      ]);
    },
    start(onSessionChange) {
      const follow = (): void => (session.get(TOKENS) ? scheduler.start() : scheduler.stop());
      subscriptions = [
        session.subscribe(follow),
        session.subscribe(onSessionChange),
        records.subscribeToEdits(() => scheduler.soon('push')),
        // Coming back to the app is when a full device is likely to have room again.
        connectivity.subscribe(() => void settle()),
      ];
      follow();
      records.tidy().catch(ignore);
    },
    stop() {
      stopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      scheduler.stop();
    },
    settle,
    async dropServerCopies() {
      await cache.empty();
      await sync.dropSynced();
    },
  };
}
