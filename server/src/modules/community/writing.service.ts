import type { User } from '@companion/core/model/account';
import type { Item, NewComment, NewPost, Published } from '@companion/core/model/community';
import { LIMITS } from '@companion/core/model/limits';
import type { RiskKind } from '@companion/core/model/risk';
import { bodyProblem, isSuspended } from '@companion/core/rules/community';
import { isEntitled } from '@companion/core/rules/entitlement';
import { screenForRisk } from '@companion/core/safety/screenForRisk';

import { ApiError } from '../../utils/apiError';
import type { AreaContext } from '../context';
import type { FeedRepository } from './feed.repository';
import type { ItemRepository, NewItem } from './item.repository';
import { RATES } from './rates';
import { noLongerHere, suspendedUntil } from './refusals';

type Place = Pick<NewItem, 'id' | 'postId' | 'topic'>;

interface Risk {
  /** By either side. */
  flagged: boolean;
  /** As the server's screen found it. */
  kind: RiskKind | null;
}

/** An author's own posts and comments. */
export class WritingService {
  constructor(
    private readonly items: ItemRepository,
    private readonly feed: FeedRepository,
    private readonly context: Pick<AreaContext, 'accounts' | 'clock' | 'throttle'>,
  ) {}

  /** Takes a request's body unchecked, and raises the crisis flag whatever becomes of the words. */
  async screen(authorId: string, sent: { body?: unknown; flaggedRisk?: unknown }): Promise<Risk> {
    const { accounts, throttle } = this.context;
    const onDevice = sent.flaggedRisk === true;
    if (onDevice) await accounts.raiseCrisisFlag(authorId);

    const text = typeof sent.body === 'string' ? sent.body : '';
    await throttle.spend(text.length > LIMITS.post ? RATES.longAttempt : RATES.attempt, authorId);
    const verdict = screenForRisk(text);
    if (!verdict.flagged) return { flagged: onDevice, kind: null };
    if (!onDevice) await accounts.raiseCrisisFlag(authorId);
    return verdict;
  }

  post(authorId: string, id: string, post: NewPost, risk: Risk): Promise<Published> {
    return this.publish(authorId, { id, postId: null, topic: post.topic }, post, risk);
  }

  comment(
    authorId: string,
    key: { id: string; postId: string },
    comment: NewComment,
    risk: Risk,
  ): Promise<Published> {
    return this.publish(authorId, { ...key, topic: null }, comment, risk);
  }

  async remove(authorId: string, id: string): Promise<void> {
    if (!(await this.items.removeOwn(authorId, id))) throw noLongerHere();
  }

  private async publish(
    authorId: string,
    place: Place,
    sent: NewComment,
    risk: Risk,
  ): Promise<Published> {
    const contentWarning = risk.flagged || sent.contentWarning === true;
    const draft = { ...place, body: sent.body, contentWarning, flaggedRisk: risk.flagged };
    const item = (await this.feed.findOwn(authorId, draft)) ?? (await this.add(authorId, draft));
    // A retry can carry a warning that the first try lacked.
    if (contentWarning && !item.contentWarning) await this.items.addWarning(item.id);
    return {
      item: { ...item, contentWarning: contentWarning || item.contentWarning },
      riskKind: risk.kind,
    };
  }

  private async add(authorId: string, draft: NewItem): Promise<Item> {
    const type = draft.postId ? 'comment' : 'post';
    const author = await this.allowedAuthor(authorId);
    const problem = bodyProblem(type, draft.body);
    if (problem) throw new ApiError(problem.code, problem.message, { field: 'body' });
    if (draft.postId && !(await this.feed.findPost(authorId, draft.postId))) throw noLongerHere();
    await this.context.throttle.spend(RATES[type], authorId);

    await this.items.add(author, draft, new Date(this.context.clock()));
    const item = await this.feed.findOwn(authorId, draft);
    if (!item) throw new ApiError('conflict', 'That id was already used for other words.');
    return item;
  }

  /** Suspension comes first: nobody should be sold a subscription that would not let them post. */
  private async allowedAuthor(authorId: string): Promise<User> {
    const { user, entitlement } = await this.context.accounts.get(authorId);
    const now = this.context.clock();
    if (isSuspended(user.suspendedUntil, now)) throw suspendedUntil(user.suspendedUntil);
    if (!isEntitled(entitlement, now)) {
      throw new ApiError('subscription_required', 'Posting comes with a subscription.');
    }
    return user;
  }
}
