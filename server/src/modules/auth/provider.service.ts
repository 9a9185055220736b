import { randomBytes } from 'node:crypto';

import type { SignInResult } from '@companion/core/model/account';
import type { Provider, ProviderProof } from '@companion/core/model/providers';
import { MINUTE_MS } from '@companion/core/model/time';

import { describeError } from '../../config/logger';
import { createIdentityChecks, type IdentityCheck } from '../../services/stores/identityTokens';
import { ApiError } from '../../utils/apiError';
import type { AreaContext } from '../context';
import type { Rate } from '../throttle/throttle.service';
import type { AppleGrantService } from './appleGrant.service';
import { spendSignInCall } from './signInCalls';

const NONCE_LIFETIME_MS = 10 * MINUTE_MS;
/** A use is remembered well past the nonce's end, in case the instances' clocks differ. */
const NONCE_USES: Rate = { name: 'nonce uses', limit: 1, windowMs: 2 * NONCE_LIFETIME_MS };
const NAMES: Record<Provider, string> = { apple: 'Apple', google: 'Google' };

/** Sign-in with Apple or Google. The address in a token is never read, so no accounts are merged. */
export class ProviderService {
  private readonly checks: Record<Provider, IdentityCheck | undefined>;

  constructor(
    private readonly appleGrants: AppleGrantService,
    private readonly context: AreaContext,
  ) {
    this.checks = createIdentityChecks(context.config.stores, context.clock);
  }

  /** Signed and not stored, so that asking for any number of them costs the database nothing. */
  issueNonce(): string {
    const { clock, signer } = this.context;
    const body = `${clock() + NONCE_LIFETIME_MS}_${randomBytes(16).toString('hex')}`;
    return `${body}.${signer.hash('nonce', body)}`;
  }

  async signIn(provider: Provider, proof: ProviderProof, network: string): Promise<SignInResult> {
    const { logger, signIns, throttle } = this.context;
    const { identityToken, nonce, authorizationCode } = proof;
    const check = this.checks[provider];
    if (!check) throw unavailable(provider);
    await spendSignInCall(this.context, network);
    if (!this.isLive(nonce)) throw refused();

    const subject = await check(identityToken, nonce).catch((error: unknown) => {
      logger.warn({ provider, error: describeError(error) }, 'A provider’s keys are out of reach');
      throw unavailable(provider);
    });
    if (subject === null) throw refused();
    await throttle.spend(NONCE_USES, nonce).catch((error: unknown) => {
      throw error instanceof ApiError ? refused() : error;
    });

    const result = await signIns.begin(`${provider}:${subject}`);
    if (provider === 'apple' && authorizationCode) {
      await this.appleGrants.keep(result.user.id, subject, authorizationCode);
    }
    return result;
  }

  private isLive(nonce: string): boolean {
    const { clock, signer } = this.context;
    const [, body = '', expiresAt, hash = ''] = /^((\d+)_\w+)\.(.+)$/.exec(nonce) ?? [];
    return signer.matches('nonce', body, hash) && clock() < Number(expiresAt);
  }
}

function refused(): ApiError {
  return new ApiError('unauthorized', 'That sign-in didn’t go through. Please try again.');
}

function unavailable(provider: Provider): ApiError {
  return new ApiError(
    'provider_unavailable',
    `Signing in with ${NAMES[provider]} isn’t available just now.`,
  );
}
