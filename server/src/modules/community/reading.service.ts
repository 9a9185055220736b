import type {
  Filters,
  Page,
  Post,
  ReactionKind,
  Thread,
  Topic,
} from '@companion/core/model/community';

import type { AreaContext } from '../context';
import type { FeedRepository } from './feed.repository';
import type { FilterRepository } from './filter.repository';
import type { ItemRepository } from './item.repository';
import { RATES } from './rates';
import { noLongerHere, notOnYourOwn } from './refusals';

/** What every member may do, free or suspended. */
export class ReadingService {
  constructor(
    private readonly feed: FeedRepository,
    private readonly items: ItemRepository,
    private readonly filters: FilterRepository,
    private readonly context: Pick<AreaContext, 'clock' | 'throttle'>,
  ) {}

  posts(readerId: string, topic?: Topic, cursor?: string): Promise<Page<Post>> {
    return this.feed.findPosts(readerId, topic, cursor);
  }

  async thread(readerId: string, postId: string, cursor?: string): Promise<Thread> {
    const post = await this.shownPost(readerId, postId);
    return { post, ...(await this.feed.findComments(readerId, postId, cursor)) };
  }

  async react(readerId: string, postId: string, kind: ReactionKind, on: boolean): Promise<void> {
    await this.context.throttle.spend(RATES.reaction, readerId);
    if (on) await this.shownPost(readerId, postId);
    await this.items.setReaction(readerId, postId, kind, on);
  }

  async hide(readerId: string, itemId: string): Promise<void> {
    await this.allowFilter(readerId, itemId);
    await this.filters.hide(readerId, itemId);
  }

  async block(readerId: string, itemId: string): Promise<void> {
    await this.allowFilter(readerId, itemId);
    await this.filters.blockAuthorOf(readerId, itemId, new Date(this.context.clock()));
  }

  unblock(readerId: string, blockId: string): Promise<void> {
    return this.filters.endBlock(readerId, blockId);
  }

  unhideAll(readerId: string): Promise<void> {
    return this.filters.unhideAll(readerId);
  }

  async filtersOf(readerId: string): Promise<Filters> {
    return {
      blocks: await this.filters.findBlocks(readerId),
      hiddenCount: (await this.filters.findHidden(readerId)).length,
    };
  }

  private async shownPost(readerId: string, postId: string): Promise<Post> {
    const post = await this.feed.findPost(readerId, postId);
    if (!post) throw noLongerHere();
    return post;
  }

  private async allowFilter(readerId: string, itemId: string): Promise<void> {
    await this.context.throttle.spend(RATES.filter, readerId);
    const item = await this.filters.findAuthor(itemId);
    if (!item) throw noLongerHere();
    if (item.authorId === readerId) throw notOnYourOwn();
  }
}
