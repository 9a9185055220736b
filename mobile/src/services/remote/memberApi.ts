import { failedWith, type AccessTokens, type Api, type HttpMethod } from '../contracts/api';
import type { Transport } from './transport';

/** Carries the member's token, and renews it once if it is turned away. */
export function createMemberApi(transport: Transport, tokens: AccessTokens): Api {
  return {
    async call<T>(method: HttpMethod, path: string, body?: unknown) {
      const accessToken = await tokens.current();
      try {
        return await transport<T>({ method, path, body, accessToken });
      } catch (error) {
        if (!failedWith(error, 'unauthorized')) throw error;
        return transport<T>({ method, path, body, accessToken: await tokens.renew(accessToken) });
      }
    },
  };
}
