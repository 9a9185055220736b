import { randomUUID } from 'node:crypto';

import type { SignInResult, TokenPair } from '@companion/core/model/account';
import { DAY_MS } from '@companion/core/model/time';

import { notSignedIn } from '../../utils/apiError';
import type { Clock } from '../../utils/clock';
import type { AccountService } from '../account/account.service';
import type { Member, SignInRepository } from './signIn.repository';
import type { AccessClaims, TokenService } from './token.service';

/** Long, since someone may come back after months, in the middle of an urge. */
const IDLE_LIFETIME_MS = 180 * DAY_MS;

export type { Member };

interface Watcher {
  member: Member;
  onEnd(): void;
}

/** A sign-in is one device's standing with one account, whichever way it was proved. */
export class SignInService {
  private readonly watchers = new Set<Watcher>();

  constructor(
    private readonly signIns: SignInRepository,
    private readonly accounts: AccountService,
    private readonly tokens: TokenService,
    private readonly clock: Clock,
  ) {}

  /** Signs in a subject that the caller has verified, such as `apple:001234`, making its account if new. */
  async begin(authSubject: string): Promise<SignInResult> {
    const user = await this.accounts.findOrCreate(authSubject);
    const signInId = randomUUID();
    await this.signIns.create(signInId, user.id, this.nextExpiry());
    return { ...this.tokens.issue({ userId: user.id, signInId, generation: 0 }), user };
  }

  authenticate(accessToken: string): Promise<Member | null> {
    return this.confirm(this.tokens.readAccess(accessToken));
  }

  /** Asks the database each time, so a sign-out or deletion holds at once on every instance. */
  async confirm(claims: AccessClaims | null): Promise<Member | null> {
    return claims && this.signIns.findMember(claims.signInId);
  }

  /** A token stays good until its successor is used, so a lost reply or a second tab costs nothing. */
  async refresh(refreshToken: string): Promise<TokenPair> {
    const claims = this.tokens.readRefresh(refreshToken);
    if (!claims) throw notSignedIn();
    const { signInId, generation } = claims;
    const userId = await this.signIns.rotate(
      signInId,
      generation,
      new Date(this.clock()),
      this.nextExpiry(),
    );
    if (!userId) throw notSignedIn();
    return this.tokens.issue({ userId, signInId, generation: generation + 1 });
  }

  /** Any refresh token that the sign-in ever had will do, and ending it twice is no error. */
  async end(refreshToken: string): Promise<void> {
    const claims = this.tokens.readRefresh(refreshToken);
    if (!claims) return;
    await this.signIns.remove(claims.signInId);
    this.announce((member) => member.signInId === claims.signInId);
  }

  /**
   * Calls `onEnd` once when the member signs out or deletes their account: at once if that happens on
   * this instance, else at the next `noticeEndedElsewhere`. The function returned stops watching.
   */
  watch(member: Member, onEnd: () => void): () => void {
    const watcher = { member, onEnd };
    this.watchers.add(watcher);
    return () => void this.watchers.delete(watcher);
  }

  announceDeletion(userId: string): void {
    this.announce((member) => member.id === userId);
  }

  /** Polled, because a notification would be missed while the database restarts. */
  async noticeEndedElsewhere(): Promise<void> {
    if (this.watchers.size === 0) return;
    const watched = new Set([...this.watchers].map(({ member }) => member.signInId));
    const ended = new Set(await this.signIns.findEnded([...watched]));
    this.announce((member) => ended.has(member.signInId));
  }

  sweep(): Promise<void> {
    return this.signIns.removeExpired(new Date(this.clock()));
  }

  private announce(hasEnded: (member: Member) => boolean): void {
    for (const watcher of this.watchers) {
      if (!hasEnded(watcher.member)) continue;
      this.watchers.delete(watcher);
      watcher.onEnd();
    }
  }

  private nextExpiry(): Date {
    return new Date(this.clock() + IDLE_LIFETIME_MS);
  }
}
