import type { CoachExchange, CoachPage } from '@companion/core/model/coach';

import { ApiError } from '../../utils/apiError';
import type { Clock } from '../../utils/clock';
import type { Exchange, ExchangeRepository } from './exchange.repository';

const PAGE_SIZE = 30;

export class HistoryService {
  constructor(
    private readonly exchanges: ExchangeRepository,
    private readonly clock: Clock,
  ) {}

  async page(userId: string, before?: string): Promise<Pick<CoachPage, 'exchanges' | 'next'>> {
    const found = before
      ? await this.exchanges.findBefore(userId, before, PAGE_SIZE + 1)
      : await this.exchanges.findNewest(userId, PAGE_SIZE + 1);
    const shown = found.slice(0, PAGE_SIZE);
    const last = found.length > PAGE_SIZE ? shown.at(-1) : undefined;
    return { exchanges: shown.map(toWire), next: last?.position ?? null };
  }

  clear(userId: string): Promise<void> {
    return this.exchanges.removeAll(userId);
  }

  async report(userId: string, id: string): Promise<void> {
    if (await this.exchanges.report(userId, id, new Date(this.clock()))) return;
    throw new ApiError('not_found', 'That reply is no longer here.');
  }

  async export(userId: string): Promise<Record<string, unknown>> {
    return {
      coachMessages: (await this.exchanges.findNewest(userId, null)).reverse().map(toWire),
      coachReports: await this.exchanges.findReports(userId),
    };
  }
}

function toWire({ id, text, riskKind, reply, createdAt }: Exchange): CoachExchange {
  return {
    id,
    text,
    flaggedRisk: riskKind !== null,
    riskKind,
    createdAt: createdAt.toISOString(),
    reply,
  };
}
