import { accountModule } from './account/account.module';
import type { AreaModule } from './area';
import { authModule } from './auth/auth.module';
import { billingModule } from './billing/billing.module';
import { coachModule } from './coach/coach.module';
import { communityModule } from './community/community.module';
import { healthModule } from './health/health.module';
import { learnModule } from './learn/learn.module';
import { lineageModule } from './lineage/lineage.module';
import { moderationModule } from './moderation/moderation.module';
import { operatorModule } from './operator/operator.module';
import { recordsModule } from './records/records.module';
import { throttleModule } from './throttle/throttle.module';
import { usageModule } from './usage/usage.module';

// prettier-ignore
export const AREA_MODULES: readonly AreaModule[] = [
  accountModule,
  authModule,
  billingModule,
  coachModule,
  communityModule,
  healthModule,
  learnModule,
  lineageModule,
  moderationModule,
  operatorModule,
  recordsModule,
  throttleModule,
  usageModule,
];
