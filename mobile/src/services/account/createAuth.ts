import type { SignInResult } from '@companion/core/model/account';
import { normalizeCode, normalizeEmail } from '@companion/core/rules/signIn';

import type { Auth, AuthState } from '../contracts/auth';
import { createDirectory } from '../local/directory';
import type { ValueFile } from '../local/values';
import { openVault } from '../local/vault';
import { createSignal } from '../support/signal';
import { coalesce, ignore } from '../support/turns';
import { openMember, type OpenMember } from './openMember';
import { createSignOutNotices } from './signOutNotices';
import type { Surroundings } from './surroundings';

export function createAuth(surroundings: Surroundings, shared: ValueFile): Auth {
  const { device, transport, connectivity } = surroundings;
  const directory = createDirectory(device);
  const notices = createSignOutNotices(shared, transport);
  const changed = createSignal();
  let state: AuthState = { status: 'starting' };
  let open: OpenMember | null = null;

  /** Who is signed in changes one step at a time, across tabs too. */
  const inTurn = <T>(step: () => Promise<T>): Promise<T> => device.lock('companion/auth', step);

  function show(next: AuthState): void {
    state = next;
    changed.emit();
  }

  function showMember(): void {
    if (!open) return;
    const { member } = open;
    const expired = open.tokenPair() === null;
    if (state.status === 'signed-in' && state.member === member && state.expired === expired)
      return;
    show({ status: 'signed-in', member, expired });
  }

  function admit(next: OpenMember): void {
    open?.stop();
    open = next;
    next.start(showMember);
    showMember();
  }

  function leave(next: AuthState): void {
    open?.stop();
    open = null;
    show(next);
  }

  /** Makes this tab agree with what is stored. */
  async function follow(): Promise<void> {
    await directory.finishErasing();
    const vaultId = await directory.signedIn();
    if (vaultId === null) {
      const wasExpired = open?.tokenPair() === null;
      if (state.status !== 'signed-out') leave({ status: 'signed-out', wasExpired });
    } else if (vaultId === open?.vaultId) {
      void open.settle();
    } else {
      admit(await openMember(surroundings, await openVault(device, vaultId)));
    }
  }

  async function enter(result: SignInResult): Promise<void> {
    const entered = await inTurn(async () => {
      await directory.finishErasing();
      await open?.settle();
      const next = await directory.openOwn(result.user.id, (vault) =>
        openMember(surroundings, vault, result),
      );
      await next.signIn(result);
      await directory.markSignedIn(next.vaultId);
      admit(next);
      return next;
    });
    // A sign-in says nothing of the subscription, and a subscriber should not meet the paywall.
    void entered.member.account.refresh();
  }

  device.tabs.subscribe(
    coalesce(async () => {
      if (state.status === 'starting') return;
      await Promise.all([shared.settle().catch(ignore), inTurn(follow).catch(ignore)]);
    }),
  );
  connectivity.subscribe(() => {
    if (connectivity.isOnline()) void notices.send();
  });

  return {
    subscribe: changed.subscribe,
    state: () => state,
    async start() {
      // First, so that crisis help has its country by the time any screen is drawn.
      await shared.settle().catch(ignore);
      await inTurn(follow).catch(() => {
        if (!open) show({ status: 'unreadable' });
      });
      void notices.send();
    },
    async requestCode(email) {
      const body = { email: normalizeEmail(email) };
      await transport({ method: 'POST', path: '/auth/email/request', body });
    },
    async verifyCode(email, code) {
      const body = { email: normalizeEmail(email), code: normalizeCode(code) };
      await enter(await transport({ method: 'POST', path: '/auth/email/verify', body }));
    },
    enter,
    closeExpired: () =>
      inTurn(async () => {
        const closing = open;
        await closing?.settle();
        // Another tab may have signed in again meanwhile.
        if (!closing || closing.tokenPair() !== null) return;
        if ((await directory.signedIn()) === closing.vaultId) await directory.markSignedOut();
        leave({ status: 'signed-out', wasExpired: true });
        await closing.dropServerCopies().catch(ignore);
      }),
    setAsideUnreadable: () =>
      inTurn(async () => {
        if (state.status !== 'unreadable') return;
        await directory.markSignedOut().catch(ignore);
        leave({ status: 'signed-out', wasExpired: false });
      }),
    signOut: () =>
      inTurn(async () => {
        if (!open) return;
        const pair = open.tokenPair();
        await directory.erase(open.member.id);
        leave({ status: 'signed-out', wasExpired: false });
        if (pair) await notices.add(pair.refreshToken);
        void notices.send();
      }),
  };
}
