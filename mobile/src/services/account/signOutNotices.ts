import { failedWith } from '../contracts/api';
import type { DeviceValues, Slot } from '../contracts/deviceValues';
import type { Transport } from '../remote/transport';
import { coalesce, ignore } from '../support/turns';

const UNREVOKED: Slot<string[]> = { key: 'unrevoked-refresh-tokens', empty: [] };

export interface SignOutNotices {
  add(refreshToken: string): Promise<void>;
  /** Never rejects. What does not get through waits for the next call. */
  send(): Promise<void>;
}

/** Signing out needs no signal, so the server is told when there is one. */
export function createSignOutNotices(shared: DeviceValues, transport: Transport): SignOutNotices {
  const send = coalesce(async () => {
    for (const refreshToken of shared.get(UNREVOKED)) {
      try {
        await transport({ method: 'POST', path: '/auth/sign-out', body: { refreshToken } });
      } catch (error) {
        if (!failedWith(error, 'unauthorized', 'invalid_input')) return;
      }
      const rest = shared.get(UNREVOKED).filter((token) => token !== refreshToken);
      await shared.set(UNREVOKED, rest).catch(ignore);
    }
  });
  return {
    add: (token) => shared.set(UNREVOKED, [...shared.get(UNREVOKED), token]).catch(ignore),
    send,
  };
}
