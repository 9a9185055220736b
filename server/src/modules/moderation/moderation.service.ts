import type { Decision, Page, QueueEntry, ReportReason } from '@companion/core/model/community';
import { REPORTS_TO_HIDE, suspensionEnd } from '@companion/core/rules/community';

import { ApiError } from '../../utils/apiError';
import { RATES } from '../community/rates';
import { noLongerHere, notOnYourOwn } from '../community/refusals';
import type { AreaContext } from '../context';
import type { ModerationRepository } from './moderation.repository';

export class ModerationService {
  constructor(
    private readonly moderation: ModerationRepository,
    private readonly context: Pick<AreaContext, 'accounts' | 'clock' | 'throttle'>,
  ) {}

  async report(reporterId: string, id: string, reason: ReportReason): Promise<void> {
    const { clock, throttle } = this.context;
    await throttle.spend(RATES.report, reporterId);
    await this.moderation.withItem(id, reporterId, async (item) => {
      // One that is hidden and still waiting takes further reports: they may name other reasons.
      if (!item || item.blank || (item.state !== 'visible' && !item.queued)) throw noLongerHere();
      if (item.authorId === reporterId) throw notOnYourOwn();
      const status = await this.moderation.addReport(reporterId, id, reason, new Date(clock()));
      if (status !== 'open') {
        throw new ApiError('conflict', 'A moderator has already looked at your report of this.');
      }
      await this.moderation.enqueue(id, REPORTS_TO_HIDE);
    });
  }

  queue(moderatorId: string, cursor?: string): Promise<Page<QueueEntry>> {
    return this.moderation.findQueue(moderatorId, cursor);
  }

  decide(moderatorId: string, id: string, decision: Decision): Promise<void> {
    const { accounts, clock } = this.context;
    return this.moderation.withItem(id, moderatorId, async (item) => {
      if (!item) throw noLongerHere();
      if (!item.queued) throw new ApiError('conflict', 'This has already left the queue.');
      if (decision === 'restore') {
        return this.moderation.settle(id, item.blank ? 'deleted' : 'visible', 'dismissed');
      }
      const until = suspensionEnd(decision, clock());
      if (until && item.authorId === moderatorId) {
        throw new ApiError('forbidden', 'You cannot suspend your own account.');
      }
      await this.moderation.settle(id, 'hidden_by_mod', 'actioned');
      // Last: hiding a comment waits for its post, whose own decision may be waiting for this author.
      if (until && item.authorId) await accounts.suspend(item.authorId, until);
    });
  }
}
