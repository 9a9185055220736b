import { CreateThrottles1799200000003 } from '../../migrations/1799200000003-CreateThrottles';
import type { AreaModule } from '../area';

export const throttleModule: AreaModule = {
  migrations: [CreateThrottles1799200000003],
  create: ({ throttle }) => ({ sweep: () => throttle.sweep() }),
};
