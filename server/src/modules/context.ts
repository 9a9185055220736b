import type { Config } from '../config/config';
import type { Logger } from '../config/logger';
import type { Database } from '../database/database';
import type { Mailer } from '../services/mail/mailer';
import type { Clock } from '../utils/clock';
import type { Signer } from '../utils/signer';
import { AccountService } from './account/account.service';
import { UserRepository } from './account/user.repository';
import type { Area } from './area';
import { SignInRepository } from './auth/signIn.repository';
import { SignInService } from './auth/signIn.service';
import { TokenService } from './auth/token.service';
import { EntitlementRepository } from './billing/entitlement.repository';
import { EntitlementService } from './billing/entitlement.service';
import { ThrottleRepository } from './throttle/throttle.repository';
import { ThrottleService } from './throttle/throttle.service';
import { UsageRepository } from './usage/usage.repository';
import { UsageService } from './usage/usage.service';

/** The world outside the areas. */
export interface Surroundings {
  config: Config;
  logger: Logger;
  clock: Clock;
  database: Database;
  mailer: Mailer;
  signer: Signer;
}

/** What every area is given. */
export interface AreaContext extends Surroundings {
  accounts: AccountService;
  entitlements: EntitlementService;
  signIns: SignInService;
  throttle: ThrottleService;
  tokens: TokenService;
  usage: UsageService;
  /** Every area of this server. It is complete only once they have all been created. */
  areas: readonly Area[];
}

export function createAreaContext(surroundings: Surroundings, areas: readonly Area[]): AreaContext {
  const { config, clock, database, signer } = surroundings;
  const entitlements = new EntitlementService(new EntitlementRepository(database), clock);
  const accounts = new AccountService(new UserRepository(database), entitlements, clock);
  const tokens = new TokenService(signer, config.accessTokenSec, clock);
  const signIns = new SignInService(new SignInRepository(database), accounts, tokens, clock);
  const throttle = new ThrottleService(new ThrottleRepository(database), signer, clock);
  const usage = new UsageService(new UsageRepository(database), clock);
  return { ...surroundings, accounts, entitlements, signIns, throttle, tokens, usage, areas };
}
