import type { TokenPair } from '@companion/core/model/account';

import { ApiFailure, failedWith, type AccessTokens } from '../contracts/api';
import type { Slot } from '../contracts/deviceValues';
import type { ValueFile } from '../local/values';
import type { Transport } from '../remote/transport';
import { ignore } from '../support/turns';

/** Null once the server has refused the refresh token. */
export const TOKENS: Slot<TokenPair | null> = { key: 'tokens', empty: null };

export function createTokens(
  session: ValueFile,
  transport: Transport,
  oneTabAtATime: (work: () => Promise<string>) => Promise<string>,
  isOpen: () => boolean,
): AccessTokens {
  let renewal: Promise<string> | null = null;

  function held(): TokenPair {
    const pair = isOpen() ? session.get(TOKENS) : null;
    if (!pair) throw new ApiFailure({ code: 'unauthorized', message: 'Please sign in again.' });
    return pair;
  }

  async function refresh(rejected: string): Promise<string> {
    // Another tab may have just renewed the pair.
    await session.settle().catch(ignore);
    const { accessToken, refreshToken } = held();
    if (accessToken !== rejected) return accessToken;
    try {
      const pair = await transport<TokenPair>({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken },
      });
      await session.set(TOKENS, pair).catch(ignore);
      return pair.accessToken;
    } catch (error) {
      if (failedWith(error, 'unauthorized') && held().refreshToken === refreshToken) {
        await session.clear(TOKENS).catch(ignore);
      }
      throw error;
    }
  }

  return {
    current: async () => held().accessToken,
    renew(rejected) {
      renewal ??= oneTabAtATime(() => refresh(rejected)).finally(() => (renewal = null));
      return renewal;
    },
  };
}
