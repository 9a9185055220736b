import type { User } from '@companion/core/model/account';
import type { UrgeSession } from '@companion/core/model/records';
import type { LocalDate } from '@companion/core/model/time';
import { spendsAllowance } from '@companion/core/rules/allowances';
import { dateInZone } from '@companion/core/rules/days';

import type { Clock } from '../../utils/clock';
import type { DailyUsage, UsageRepository } from './usage.repository';

type Zoned = Pick<User, 'id' | 'timezone'>;

/** Counts by calendar date, which is never refilled, so going back to a date's zone gains nothing. */
export class UsageService {
  constructor(
    private readonly days: UsageRepository,
    private readonly clock: Clock,
  ) {}

  async today(member: Zoned): Promise<DailyUsage> {
    const date = this.dateToday(member);
    return (await this.days.find(member.id, date)) ?? { date, coachMessages: 0, toolSessions: 0 };
  }

  /**
   * Counts a message unless today's count has reached `limit` (null for none), however many arrive
   * at once. Gives the new count, or null if refused. Call it in the transaction that stores the reply.
   */
  chargeCoachMessage(member: Zoned, limit: number | null): Promise<number | null> {
    return this.days.addCoachMessage(member.id, this.dateToday(member), limit);
  }

  /** The day that a session counts toward, however late it syncs, or null if it spends nothing. */
  dateCharged(member: Zoned, session: UrgeSession): LocalDate | null {
    if (!spendsAllowance(session)) return null;
    return dateInZone(Math.min(Date.parse(session.startedAt), this.clock()), member.timezone);
  }

  history(userId: string): Promise<DailyUsage[]> {
    return this.days.findAll(userId);
  }

  private dateToday(member: Zoned): LocalDate {
    return dateInZone(this.clock(), member.timezone);
  }
}
