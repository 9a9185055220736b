import { CreateCommunity1799200000009 } from '../../migrations/1799200000009-CreateCommunity';
import type { AreaModule } from '../area';
import { FeedRepository } from './feed.repository';
import { FilterRepository } from './filter.repository';
import { ItemRepository } from './item.repository';
import { ReadingController } from './reading.controller';
import { ReadingService } from './reading.service';
import { WritingController } from './writing.controller';
import { WritingService } from './writing.service';

export const communityModule: AreaModule = {
  migrations: [CreateCommunity1799200000009],
  create(context) {
    const feed = new FeedRepository(context.database);
    const items = new ItemRepository(context.database);
    const filters = new FilterRepository(context.database);
    return {
      controllers: [
        new ReadingController(new ReadingService(feed, items, filters, context)),
        new WritingController(new WritingService(items, feed, context)),
      ],
      exportFor: async (userId) => ({
        ...(await items.exportFor(userId)),
        hiddenItems: await filters.findHidden(userId),
        blocks: await filters.findBlocks(userId),
      }),
      erase: ({ id }) => items.eraseAuthor(id),
    };
  },
};
