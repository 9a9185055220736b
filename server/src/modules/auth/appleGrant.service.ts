import { compactDecrypt } from 'jose/jwe/compact/decrypt';
import { CompactEncrypt } from 'jose/jwe/compact/encrypt';

import { HOUR_MS } from '@companion/core/model/time';

import { AppleTokens } from '../../services/stores/appleTokens';
import { describeFailure } from '../../services/stores/call';
import type { AreaContext } from '../context';
import type { AppleGrant, AppleGrantRepository } from './appleGrant.repository';

const RETRY_EVERY_MS = HOUR_MS;
/** Thirty days, after which nothing of a deleted account is kept. */
const MAX_RETRIES = 30 * 24;
const RETRIES_AT_ONCE = 50;

/** Apple requires that deleting an account revokes its sign-in, which takes a refresh token. */
export class AppleGrantService {
  private readonly apple?: AppleTokens;
  private readonly key: Uint8Array;

  constructor(
    private readonly grants: AppleGrantRepository,
    private readonly context: AreaContext,
  ) {
    const { appleSignIn, urlOf } = context.config.stores;
    this.apple =
      appleSignIn && new AppleTokens(appleSignIn, urlOf('appleid.apple.com'), context.clock);
    this.key = Buffer.from(context.signer.hash('encryption key', 'apple grants'), 'base64url');
  }

  /** Never throws: the member has proved who they are, and their next sign-in brings another code. */
  async keep(userId: string, subject: string, authorizationCode: string): Promise<void> {
    try {
      const grant = await this.apple?.exchange(authorizationCode);
      if (!grant?.refreshToken || grant.subject !== subject) throw new Error('Not their grant');
      const sealed = await new CompactEncrypt(Buffer.from(grant.refreshToken))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(this.key);
      await this.grants.replace(userId, sealed);
    } catch (error) {
      this.context.logger.warn(describeFailure(error), 'Apple’s code was not exchanged');
    }
  }

  /** If Apple cannot be reached, the grant outlives its account until a retry succeeds. */
  async revokeFor(userId: string): Promise<void> {
    const grant = await this.grants.find(userId);
    if (grant) await this.revoke(grant);
  }

  async retryRevocations(): Promise<void> {
    const now = this.context.clock();
    const owed = await this.grants.claimOwed(
      new Date(now),
      new Date(now + RETRY_EVERY_MS),
      RETRIES_AT_ONCE,
    );
    await Promise.all(owed.map((grant) => this.revoke(grant)));
  }

  private async revoke({ id, sealedToken, retries }: AppleGrant): Promise<void> {
    try {
      if (!this.apple) throw new Error('Sign in with Apple is no longer set up');
      const { plaintext } = await compactDecrypt(sealedToken, this.key);
      await this.apple.revoke(Buffer.from(plaintext).toString());
    } catch (error) {
      this.context.logger.warn(
        { retries, ...describeFailure(error) },
        'Apple’s token was not revoked',
      );
      if (retries < MAX_RETRIES) return;
    }
    await this.grants.remove(id);
  }
}
