import { CreateEntitlements1799200000006 } from '../../migrations/1799200000006-CreateEntitlements';
import { CreateStorePurchases1799200000011 } from '../../migrations/1799200000011-CreateStorePurchases';
import type { AreaModule } from '../area';
import { EntitlementEntity } from './entitlement.entity';
import { LocalBillingController } from './localBilling.controller';
import { LocalBillingService } from './localBilling.service';
import { PurchaseRepository } from './purchase.repository';
import { StoreBillingController } from './storeBilling.controller';
import { StoreBillingService } from './storeBilling.service';

export const billingModule: AreaModule = {
  entities: [EntitlementEntity],
  migrations: [CreateEntitlements1799200000006, CreateStorePurchases1799200000011],
  create(context) {
    const { config, database, entitlements, accounts, clock } = context;
    const purchases = new PurchaseRepository(database);
    const stores = new StoreBillingService(purchases, context);
    const local = new LocalBillingService(entitlements, accounts, clock);
    return {
      controllers: [
        new StoreBillingController(stores),
        ...(config.production ? [] : [new LocalBillingController(local)]),
      ],
      start: () => stores.start(),
      stop: () => stores.stop(),
      sweep: () => stores.rereadDue(),
      exportFor: async (userId) => ({ storePurchases: await purchases.listPaid(userId) }),
    };
  },
};
