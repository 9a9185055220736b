import type { User } from '@companion/core/model/account';
import type {
  CoachMessageFrame,
  CoachStanding,
  UserMessageFrame,
} from '@companion/core/model/coach';
import { FREE_COACH_MESSAGES_PER_DAY, LIMITS } from '@companion/core/model/limits';
import type { RiskKind, RiskVerdict } from '@companion/core/model/risk';
import { MINUTE_MS } from '@companion/core/model/time';
import { hourInZone } from '@companion/core/rules/hours';
import { isEntitled } from '@companion/core/rules/entitlement';
import { screenForRisk } from '@companion/core/safety/screenForRisk';

import { isDatabaseUnavailable } from '../../database/databaseErrors';
import {
  HISTORY_TURNS,
  type Coach,
  type CoachRequest,
  type CoachTurn,
} from '../../services/coach/coach';
import { crisisReply, riskInAnswer } from '../../services/coach/crisisReply';
import { recall, type CoachMemory } from '../../services/coach/memory';
import { ApiError, invalidInput } from '../../utils/apiError';
import type { AreaContext } from '../context';
import type { Rate } from '../throttle/throttle.service';
import type { Exchange, ExchangeRepository } from './exchange.repository';

export const FLOOD: Rate = { name: 'coach messages', limit: 120, windowMs: MINUTE_MS };
/** Counted apart, so that ordinary messages can never use up the way to a crisis reply. */
export const FLAGGED_FLOOD: Rate = { ...FLOOD, name: 'flagged coach messages' };

interface Sender {
  user: User;
  /** Messages a day, or null for no limit. */
  allowance: number | null;
}

/** Takes a message through the screen, the coach and the allowance, in that order. */
export class ReplyService {
  private readonly underWay = new Map<string, Promise<CoachMessageFrame>>();

  constructor(
    private readonly exchanges: ExchangeRepository,
    private readonly coach: Coach,
    private readonly context: Pick<
      AreaContext,
      'accounts' | 'clock' | 'database' | 'throttle' | 'usage'
    >,
  ) {}

  async standing(userId: string): Promise<CoachStanding> {
    return { coach: this.coach.kind, remaining: await this.remaining(await this.sender(userId)) };
  }

  /** A retry of a message that is still being answered shares that answer. */
  replyTo(
    userId: string,
    message: UserMessageFrame,
    signal: AbortSignal,
  ): Promise<CoachMessageFrame> {
    const key = JSON.stringify([userId, message.id, message.text, message.flaggedRisk]);
    const reply =
      this.underWay.get(key) ??
      this.answer(userId, message, signal).finally(() => this.underWay.delete(key));
    this.underWay.set(key, reply);
    return reply;
  }

  private async answer(
    userId: string,
    message: UserMessageFrame,
    signal: AbortSignal,
  ): Promise<CoachMessageFrame> {
    const verdict = screenMessage(message);
    const sender = await this.sender(userId);
    const held = await this.exchanges.find(userId, message.id, message.text);
    const remaining = await this.remaining(sender);
    if (held && (held.riskKind || !verdict.flagged)) return frameOf(held, remaining);

    const call = { screenOnly: remaining === 0, signal };
    const exchange = await this.compose(sender.user, message, verdict, call);
    try {
      return frameOf(await this.store(sender, exchange), await this.remaining(sender));
    } catch (error) {
      // The device shows help for what the screen flags, but knows nothing of what the coach found.
      const onlyWeKnow = exchange.riskKind !== null && !verdict.flagged;
      if (onlyWeKnow && isDatabaseUnavailable(error)) return frameOf(exchange, remaining);
      throw error;
    }
  }

  /** Runs even with no allowance left, because the coach may find a risk that the screen missed. */
  private async compose(
    user: User,
    { id, text }: UserMessageFrame,
    verdict: RiskVerdict,
    call: Pick<CoachRequest, 'screenOnly' | 'signal'>,
  ): Promise<Exchange> {
    const now = this.context.clock();
    const recent = await this.exchanges.findNewest(user.id, HISTORY_TURNS / 2);
    const remembered = memoryOf(recent, now);
    const kind: RiskKind | null = verdict.flagged
      ? verdict.kind
      : riskInAnswer(text, remembered, now);
    if (kind) await this.context.throttle.spend(FLAGGED_FLOOD, user.id);
    else await this.admit(user.id, text);
    const { risk, memory, ...reply } = kind
      ? crisisReply(kind, remembered, now)
      : await this.coach.answer({
          text,
          history: turnsOf(recent),
          patterns: user.patterns,
          goals: user.goals,
          localHour: hourInZone(now, user.timezone),
          memory: remembered,
          seeSomeoneToday: !verdict.flagged && verdict.seeSomeoneToday,
          ...call,
        });
    return { id, text, riskKind: risk, reply, memory, createdAt: new Date(now) };
  }

  private async admit(userId: string, text: string): Promise<void> {
    if (text.trim() === '') throw invalidInput('text', 'must not be empty');
    if (text.length > LIMITS.coachMessage)
      throw new ApiError('too_large', 'That message is too long.');
    await this.context.throttle.spend(FLOOD, userId);
  }

  /** One transaction, so a reply is stored if and only if it is charged or raises the flag. */
  private store({ user, allowance }: Sender, exchange: Exchange): Promise<Exchange> {
    const { accounts, database, usage } = this.context;
    return database.transaction(async () => {
      if (!(await this.exchanges.add(user.id, exchange))) {
        return (await this.exchanges.find(user.id, exchange.id, exchange.text)) ?? exchange;
      }
      if (exchange.riskKind) await accounts.raiseCrisisFlag(user.id);
      else if ((await usage.chargeCoachMessage(user, allowance)) === null) {
        throw new ApiError('limit_reached', 'Today’s free messages are used.');
      }
      return exchange;
    });
  }

  private async sender(userId: string): Promise<Sender> {
    const { user, entitlement } = await this.context.accounts.get(userId);
    const subscribed = isEntitled(entitlement, this.context.clock());
    return { user, allowance: subscribed ? null : FREE_COACH_MESSAGES_PER_DAY };
  }

  private async remaining({ user, allowance }: Sender): Promise<number | null> {
    if (allowance === null) return null;
    return Math.max(0, allowance - (await this.context.usage.today(user)).coachMessages);
  }
}

/** Either side can raise the flag, and neither can lower it. */
function screenMessage({ text, flaggedRisk, riskKind = 'suicide' }: UserMessageFrame): RiskVerdict {
  const verdict = screenForRisk(text);
  return flaggedRisk && !verdict.flagged ? { flagged: true, kind: riskKind } : verdict;
}

/** A message sent while an earlier one was still being screened has not heard of its crisis. */
function memoryOf(newestFirst: readonly Exchange[], now: number): CoachMemory {
  const memories = newestFirst.map(({ memory }) => recall(memory, now));
  const crisis = memories.find((memory) => memory.crisis)?.crisis ?? null;
  return { ...(memories[0] ?? recall(undefined, now)), crisis };
}

function frameOf({ id, reply, riskKind }: Exchange, remaining: number | null): CoachMessageFrame {
  return {
    type: 'coach_message',
    id,
    ...reply,
    flaggedRisk: riskKind !== null,
    riskKind,
    remaining,
  };
}

function turnsOf(newestFirst: readonly Exchange[]): CoachTurn[] {
  return [...newestFirst].reverse().flatMap(({ text, reply }): CoachTurn[] => [
    { role: 'user', text },
    { role: 'coach', text: reply.text },
  ]);
}
