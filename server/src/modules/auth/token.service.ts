import jwt from 'jsonwebtoken';

import type { TokenPair } from '@companion/core/model/account';

import type { Clock } from '../../utils/clock';
import type { Signer } from '../../utils/signer';

const REFRESH_TOKEN = /^([0-9a-f-]{36})\.(\d{1,9})\.([\w-]+)$/;

export interface AccessClaims {
  userId: string;
  signInId: string;
}

export interface RefreshClaims {
  signInId: string;
  generation: number;
}

/** Writes and reads tokens. Whether their sign-in still stands is `SignInService`'s question. */
export class TokenService {
  constructor(
    private readonly signer: Signer,
    private readonly accessTokenSec: number,
    private readonly clock: Clock,
  ) {}

  /** A refresh token is derived, not stored, so a repeated refresh gets the very same successor. */
  issue({ userId, signInId, generation }: AccessClaims & RefreshClaims): TokenPair {
    const claims = { sub: userId, sid: signInId, iat: this.nowSec() };
    const name = `${signInId}.${generation}`;
    return {
      accessToken: jwt.sign(claims, this.signer.key, {
        algorithm: 'HS256',
        expiresIn: this.accessTokenSec,
      }),
      refreshToken: `${name}.${this.signer.hash('refresh', name)}`,
    };
  }

  readAccess(token: string): AccessClaims | null {
    try {
      const options = { algorithms: ['HS256' as const], clockTimestamp: this.nowSec() };
      const { sub, sid } = jwt.verify(token, this.signer.key, options) as {
        sub: string;
        sid: string;
      };
      return { userId: sub, signInId: sid };
    } catch {
      return null;
    }
  }

  readRefresh(token: string): RefreshClaims | null {
    const [, signInId = '', generation = '', hash = ''] = REFRESH_TOKEN.exec(token) ?? [];
    if (!this.signer.matches('refresh', `${signInId}.${generation}`, hash)) return null;
    return { signInId, generation: Number(generation) };
  }

  private nowSec(): number {
    return Math.floor(this.clock() / 1000);
  }
}
