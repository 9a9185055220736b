import { CreateAccounts1799200000001 } from '../../migrations/1799200000001-CreateAccounts';
import type { AreaModule } from '../area';
import { AccountController } from './account.controller';
import { PersonalDataService } from './personalData.service';
import { PushTokenRepository } from './pushToken.repository';
import { PushTokenService } from './pushToken.service';
import { UserEntity } from './user.entity';
import { UserRepository } from './user.repository';

export const accountModule: AreaModule = {
  entities: [UserEntity],
  migrations: [CreateAccounts1799200000001],
  create(context) {
    const { accounts, database, clock } = context;
    const personalData = new PersonalDataService(new UserRepository(database), context);
    const pushTokens = new PushTokenService(new PushTokenRepository(database), clock);
    return { controllers: [new AccountController(accounts, personalData, pushTokens)] };
  },
};
