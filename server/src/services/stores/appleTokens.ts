import { decodeJwt } from 'jose/jwt/decode';
import { SignJWT } from 'jose/jwt/sign';

import { MINUTE_MS } from '@companion/core/model/time';

import type { AppleSignInConfig } from '../../config/stores';
import type { Clock } from '../../utils/clock';
import { postForm } from './call';
import { APPLE_ISSUER } from './identityTokens';

const SECRET_LIFETIME_MS = 5 * MINUTE_MS;

/** Sign in with Apple's token and revocation endpoints. */
export class AppleTokens {
  constructor(
    private readonly config: AppleSignInConfig,
    private readonly baseUrl: string,
    private readonly clock: Clock,
  ) {}

  async exchange(code: string): Promise<{ subject?: string; refreshToken?: string }> {
    const answer = JSON.parse(
      await this.post('/auth/token', { grant_type: 'authorization_code', code }),
    ) as { id_token: string; refresh_token?: string };
    return { subject: decodeJwt(answer.id_token).sub, refreshToken: answer.refresh_token };
  }

  async revoke(refreshToken: string): Promise<void> {
    await this.post('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
  }

  private async post(path: string, fields: Record<string, string>): Promise<string> {
    const { bundleId, teamId, keyId, key } = this.config;
    const secret = await new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(new Date(this.clock()))
      .setExpirationTime(new Date(this.clock() + SECRET_LIFETIME_MS))
      .sign(key);
    return postForm(this.baseUrl + path, { client_id: bundleId, client_secret: secret, ...fields });
  }
}
