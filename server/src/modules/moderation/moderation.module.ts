import type { AreaModule } from '../area';
import { ModerationController } from './moderation.controller';
import { ModerationRepository } from './moderation.repository';
import { ModerationService } from './moderation.service';

/** Reports and the queue, over the community's tables. */
export const moderationModule: AreaModule = {
  create(context) {
    const moderation = new ModerationRepository(context.database);
    return {
      controllers: [new ModerationController(new ModerationService(moderation, context))],
      exportFor: async (userId) => ({ reports: await moderation.findReportsBy(userId) }),
    };
  },
};
