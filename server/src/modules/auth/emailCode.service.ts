import { randomInt } from 'node:crypto';

import type { SignInResult } from '@companion/core/model/account';
import { SIGN_IN_CODE_LENGTH } from '@companion/core/model/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@companion/core/model/time';

import { describeError } from '../../config/logger';
import { ApiError } from '../../utils/apiError';
import type { AreaContext } from '../context';
import type { Rate } from '../throttle/throttle.service';
import type { EmailCodeRepository } from './emailCode.repository';
import { spendSignInCall } from './signInCalls';

const SUBJECT_PREFIX = 'email:';
const CODE_MINUTES = 10;
const ATTEMPTS_PER_CODE = 5;
/** For one address. With the attempts above, they allow 100 guesses a day at a million codes. */
const UNUSED_CODE_RATES: readonly Rate[] = [
  { name: 'code pause', limit: 1, windowMs: 30 * SECOND_MS },
  { name: 'codes an hour', limit: 5, windowMs: HOUR_MS },
  { name: 'codes a day', limit: 20, windowMs: DAY_MS },
];

/** Takes a normalized address. */
export function emailSubject(email: string): string {
  return SUBJECT_PREFIX + email;
}

export class EmailCodeService {
  constructor(
    private readonly codes: EmailCodeRepository,
    private readonly context: AreaContext,
  ) {}

  /** Behaves alike whether or not the address has an account. */
  async request(email: string, network: string): Promise<void> {
    const { clock, logger, mailer, signer, throttle } = this.context;
    await spendSignInCall(this.context, network);
    for (const rate of UNUSED_CODE_RATES) await throttle.spend(rate, email);

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    try {
      await mailer.sendSignInCode(email, code, CODE_MINUTES);
    } catch (error) {
      logger.error({ error: describeError(error) }, 'A sign-in code could not be sent');
      for (const rate of UNUSED_CODE_RATES) await throttle.refund(rate, email);
      throw new ApiError(
        'mail_unavailable',
        'We couldn’t send your code. Check the address, or try again in a moment.',
      );
    }
    // Stored only once sent: a failure then leaves the last code working, and buys no new guesses.
    const expiresAt = new Date(clock() + CODE_MINUTES * MINUTE_MS);
    await this.codes.replace(
      this.hashOf(email),
      signer.hash('code', `${email} ${code}`),
      expiresAt,
    );
  }

  async verify(email: string, code: string, network: string): Promise<SignInResult> {
    const { clock, database, signer, signIns } = this.context;
    await spendSignInCall(this.context, network);
    const codeHash = await this.codes.attempt(
      this.hashOf(email),
      ATTEMPTS_PER_CODE,
      new Date(clock()),
    );
    if (codeHash === undefined) throw codeExpired();
    if (!signer.matches('code', `${email} ${code}`, codeHash)) {
      throw new ApiError('wrong_code', 'That code doesn’t match. Please check it and try again.');
    }
    return database.transaction(async () => {
      if (!(await this.forget(email))) throw codeExpired();
      return signIns.begin(emailSubject(email));
    });
  }

  async erase(authSubject: string): Promise<void> {
    if (authSubject.startsWith(SUBJECT_PREFIX))
      await this.forget(authSubject.slice(SUBJECT_PREFIX.length));
  }

  sweep(): Promise<void> {
    return this.codes.removeExpired(new Date(this.context.clock()));
  }

  /** Drops the address's code and any wait before its next. True if there was a code. */
  private async forget(email: string): Promise<boolean> {
    for (const rate of UNUSED_CODE_RATES) await this.context.throttle.reset(rate, email);
    return this.codes.remove(this.hashOf(email));
  }

  private hashOf(email: string): string {
    return this.context.signer.hash('address', email);
  }
}

function codeExpired(): ApiError {
  return new ApiError('code_expired', 'That code no longer works. Please ask for a new one.');
}
