import { CreateEntitlements1799200000006 } from '../../migrations/1799200000006-CreateEntitlements';
import type { AreaModule } from '../area';
import { EntitlementEntity } from './entitlement.entity';
import { LocalBillingController } from './localBilling.controller';
import { LocalBillingService } from './localBilling.service';

export const billingModule: AreaModule = {
  entities: [EntitlementEntity],
  migrations: [CreateEntitlements1799200000006],
  create: ({ config, entitlements, accounts, clock }) => ({
    controllers: config.production
      ? []
      : [new LocalBillingController(new LocalBillingService(entitlements, accounts, clock))],
  }),
};
