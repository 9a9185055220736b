import { randomUUID, type KeyObject } from 'node:crypto';
import { SignJWT } from 'jose/jwt/sign';

import { APP_ID, newKey, opened, type MockAnswer, type MockPart } from './mockHost';

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
const AUDIENCES = { apple: APP_ID, google: 'web-client' };
type Provider = keyof typeof ISSUERS;

export interface MockProviders extends MockPart {
  /** A good token, unless `claims` or `key` spoil it. */
  identityToken(
    provider: Provider,
    claims: { sub?: string; nonce?: string },
    key?: KeyObject,
  ): Promise<string>;
  /** Apple's single-use code for this person. */
  authorizationCode(sub: string): string;
  /** Apple's refresh tokens that are not yet revoked, and whose they are. */
  grants: Map<string, string>;
}

export function mockProviders(clock: () => number): MockProviders {
  const keys = { apple: newKey('rsa'), google: newKey('rsa') };
  const teamKey = newKey('ec');
  const codes = new Map<string, string>();
  const grants = new Map<string, string>();

  const identityToken: MockProviders['identityToken'] = (
    provider,
    claims,
    key = keys[provider].privateKey,
  ) => {
    const iat = Math.floor(clock() / 1000);
    return new SignJWT({
      iss: ISSUERS[provider],
      aud: AUDIENCES[provider],
      iat,
      exp: iat + 600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: provider })
      .sign(key);
  };

  function published(provider: Provider): MockAnswer {
    const key = keys[provider].publicKey.export({ format: 'jwk' });
    return [200, { keys: [{ ...key, kid: provider, alg: 'RS256', use: 'sig' }] }];
  }

  return {
    identityToken,
    grants,
    authorizationCode(sub) {
      const code = randomUUID();
      codes.set(code, sub);
      return code;
    },
    env: {
      APPLE_TEAM_ID: 'TEAM',
      APPLE_SIGN_IN_KEY_ID: 'SIGNIN',
      GOOGLE_WEB_CLIENT_ID: AUDIENCES.google,
      GOOGLE_IOS_CLIENT_ID: 'ios-client',
    },
    files: { APPLE_SIGN_IN_KEY_FILE: teamKey.pem },
    async answer({ line, form }) {
      if (line === 'GET appleid.apple.com/auth/keys') return published('apple');
      if (line === 'GET www.googleapis.com/oauth2/v3/certs') return published('google');
      const [, action] = /^POST appleid\.apple\.com\/auth\/(token|revoke)$/.exec(line) ?? [];
      if (!action) return undefined;

      const secret = await opened(form.client_secret, teamKey.publicKey, {
        issuer: 'TEAM',
        subject: APP_ID,
        audience: ISSUERS.apple,
        currentDate: new Date(clock()),
      });
      if (secret?.kid !== 'SIGNIN' || form.client_id !== APP_ID)
        return [400, { error: 'invalid_client' }];
      const { code = '', token = '' } = form;
      if (action === 'revoke') {
        grants.delete(token);
        return [200];
      }
      const sub = codes.get(code);
      if (!sub || form.grant_type !== 'authorization_code')
        return [400, { error: 'invalid_grant' }];
      codes.delete(code);
      const refreshToken = randomUUID();
      grants.set(refreshToken, sub);
      return [
        200,
        { refresh_token: refreshToken, id_token: await identityToken('apple', { sub }) },
      ];
    },
  };
}
