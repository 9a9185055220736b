import type { User } from '@companion/core/model/account';
import type { Item, NewComment, NewPost, Published } from '@companion/core/model/community';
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

/** An author's own posts and comments. */
export class WritingService {
  constructor(
    private readonly items: ItemRepository,
    private readonly feed: FeedRepository,
    private readonly context: Pick<AreaContext, 'accounts' | 'clock' | 'throttle'>,
  ) {}

  post(authorId: string, id: string, post: NewPost): Promise<Published> {
    return this.publish(authorId, { id, postId: null, topic: post.topic }, post);
  }

  comment(authorId: string, postId: string, id: string, comment: NewComment): Promise<Published> {
    return this.publish(authorId, { id, postId, topic: null }, comment);
  }

  async remove(authorId: string, id: string): Promise<void> {
    if (!(await this.items.removeOwn(authorId, id))) throw noLongerHere();
  }

  private async publish(authorId: string, place: Place, sent: NewComment): Promise<Published> {
    // First, so that someone whose words are refused still has the flag.
    const verdict = screenForRisk(sent.body);
    const flaggedRisk = verdict.flagged || sent.flaggedRisk === true;
    if (flaggedRisk) await this.context.accounts.raiseCrisisFlag(authorId);

    const contentWarning = flaggedRisk || sent.contentWarning === true;
    const draft = { ...place, body: sent.body, contentWarning, flaggedRisk };
    const item = (await this.feed.findOwn(authorId, draft)) ?? (await this.add(authorId, draft));
    // A retry can carry a warning that the first try lacked.
    if (contentWarning && !item.contentWarning) await this.items.addWarning(item.id);
    return {
      item: { ...item, contentWarning: contentWarning || item.contentWarning },
      riskKind: verdict.flagged ? verdict.kind : null,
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
