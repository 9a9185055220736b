import type { AreaModule } from '../area';
import { ReadinessController } from './health.controller';

export const healthModule: AreaModule = {
  create: ({ database }) => ({
    controllers: [new ReadinessController(() => database.query('SELECT 1'))],
  }),
};
