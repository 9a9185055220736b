import { JOSEError, JWKSMultipleMatchingKeys, JWKSNoMatchingKey } from 'jose/errors';
import { createRemoteJWKSet } from 'jose/jwks/remote';
import { jwtVerify, type JWTVerifyGetKey } from 'jose/jwt/verify';

import type { Provider } from '@companion/core/model/providers';

import type { StoresConfig } from '../../config/stores';
import type { Clock } from '../../utils/clock';
import { CALL_TIMEOUT_MS } from './call';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const CLOCK_TOLERANCE_SEC = 30;

/** Gives the person's id at the provider, or null for a bad token. Throws if it cannot tell. */
export type IdentityCheck = (token: string, nonce: string) => Promise<string | null>;

export function createIdentityChecks(
  { appleSignIn, googleSignIn, urlOf }: StoresConfig,
  clock: Clock,
): Record<Provider, IdentityCheck | undefined> {
  function checkAgainst(keysUrl: string, issuer: string[], audience: string[]): IdentityCheck {
    const keys = createRemoteJWKSet(new URL(keysUrl), { timeoutDuration: CALL_TIMEOUT_MS });
    // jose reports a key server's failure with the same class as a bad token.
    const findKey: JWTVerifyGetKey = (header, token) =>
      keys(header, token).catch((cause: unknown) => {
        if (cause instanceof JWKSNoMatchingKey || cause instanceof JWKSMultipleMatchingKeys)
          throw cause;
        throw new Error('The keys could not be fetched', { cause });
      });

    return async (token, nonce) => {
      try {
        const { payload } = await jwtVerify(token, findKey, {
          algorithms: ['RS256'],
          issuer,
          audience,
          requiredClaims: ['exp'],
          currentDate: new Date(clock()),
          clockTolerance: CLOCK_TOLERANCE_SEC,
        });
        return (payload.nonce === nonce && payload.sub) || null;
      } catch (error) {
        if (error instanceof JOSEError) return null;
        throw error;
      }
    };
  }

  return {
    apple:
      appleSignIn &&
      checkAgainst(
        `${urlOf('appleid.apple.com')}/auth/keys`,
        [APPLE_ISSUER],
        [appleSignIn.bundleId],
      ),
    google:
      googleSignIn &&
      checkAgainst(
        `${urlOf('www.googleapis.com')}/oauth2/v3/certs`,
        ['https://accounts.google.com', 'accounts.google.com'],
        [googleSignIn.webClientId, googleSignIn.iosClientId].filter((id) => id !== null),
      ),
  };
}
