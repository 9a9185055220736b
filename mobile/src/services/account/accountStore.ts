import type { Account, ProfileChange, User } from '@companion/core/model/account';
import { DAY_MS, MINUTE_MS, toInstant, type Instant } from '@companion/core/model/time';
import { extendCrisisFlag } from '@companion/core/rules/crisisFlag';

import type { AccountStore } from '../contracts/account';
import { failedWith, type Api } from '../contracts/api';
import type { DeviceValues, Slot } from '../contracts/deviceValues';
import { ignore } from '../support/turns';

export const ACCOUNT: Slot<Account | null> = { key: 'account', empty: null };
const UNREPORTED_CRISIS: Slot<Instant | null> = { key: 'unreported-crisis', empty: null };
const DELETION_SENT: Slot<number | null> = { key: 'deletion-sent.1', empty: null };
const DELETION_ARRIVES_MS = 5 * MINUTE_MS;
/** Far shorter than a sign-in's life, so that its running out is not taken for a deletion. */
const DELETION_AWAITED_MS = 7 * DAY_MS;

export interface DeviceAccount extends AccountStore {
  /** Tells the server of a crisis flag that was raised here, if one is waiting. */
  reportCrisis(): Promise<void>;
  /** Like `refresh`, but a failure rejects so that it can be tried again. */
  fetch(): Promise<void>;
}

interface Needs {
  session: DeviceValues;
  api: Api;
  user: User;
  now(): number;
  timezone(): string | null;
  onCrisis(): void;
}

function later(a: Instant | null, b: Instant | null): Instant | null {
  return a === null || (b !== null && Date.parse(b) > Date.parse(a)) ? b : a;
}

export function createAccountStore({ session, api, user, ...needs }: Needs): DeviceAccount {
  const bare: Account = { user, entitlement: null, crisisUntil: null };
  const get = (): Account => session.get(ACCOUNT) ?? bare;
  let adoptions = 0;

  function keep(account: Account): void {
    const next = { ...account, crisisUntil: later(get().crisisUntil, account.crisisUntil) };
    if (JSON.stringify(next) !== JSON.stringify(get())) session.set(ACCOUNT, next).catch(ignore);
  }

  function adopt(account: Account): void {
    adoptions += 1;
    keep(account);
  }

  /** A background answer that was overtaken by the member's own change must not undo it. */
  async function inBackground(request: Promise<Account>): Promise<void> {
    const before = adoptions;
    const account = await request;
    keep(adoptions === before ? account : { ...get(), crisisUntil: account.crisisUntil });
  }

  /** The server will never take this input, so trying again is no use. */
  function dropIfRefused(error: unknown): void {
    if (!failedWith(error, 'invalid_input')) throw error;
  }

  async function fetch(): Promise<void> {
    const askedAt = needs.now();
    await inBackground(api.call('GET', '/account'));
    // An account that is still there this long after was not deleted.
    if (askedAt - (session.get(DELETION_SENT) ?? askedAt) >= DELETION_ARRIVES_MS)
      session.clear(DELETION_SENT).catch(ignore);
    const timezone = needs.timezone();
    if (timezone === null || timezone === get().user.timezone) return;
    await inBackground(api.call('PATCH', '/account', { timezone })).catch(dropIfRefused);
  }

  return {
    subscribe: session.subscribe,
    get,
    adopt,
    fetch,
    refresh: () => fetch().catch(ignore),
    async changeProfile(change: ProfileChange) {
      adopt(await api.call<Account>('PATCH', '/account', change));
    },
    async delete() {
      // With no signal, or a sign-in that has already ended, it stops here and leaves no note.
      await api.call('GET', '/account');
      await session.set(DELETION_SENT, needs.now()).catch(ignore);
      await api.call('DELETE', '/account');
    },
    awaitsDeletion() {
      const sentAt = session.get(DELETION_SENT);
      return sentAt !== null && needs.now() - sentAt < DELETION_AWAITED_MS;
    },
    raiseCrisisFlag() {
      const now = needs.now();
      keep({ ...get(), crisisUntil: extendCrisisFlag(get().crisisUntil, now) });
      session.set(UNREPORTED_CRISIS, toInstant(now)).catch(ignore);
      needs.onCrisis();
    },
    async reportCrisis() {
      const raisedAt = session.get(UNREPORTED_CRISIS);
      if (raisedAt === null) return;
      await inBackground(api.call('POST', '/account/crisis-flag', { raisedAt })).catch(
        dropIfRefused,
      );
      if (session.get(UNREPORTED_CRISIS) === raisedAt)
        session.clear(UNREPORTED_CRISIS).catch(ignore);
    },
  };
}
