import { CreateUsage1799200000005 } from '../../migrations/1799200000005-CreateUsage';
import type { AreaModule } from '../area';

export const usageModule: AreaModule = {
  migrations: [CreateUsage1799200000005],
  create: ({ usage }) => ({
    exportFor: async (userId) => ({ dailyUsage: await usage.history(userId) }),
  }),
};
