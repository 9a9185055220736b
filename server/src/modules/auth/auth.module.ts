import { CreateSignIns1799200000002 } from '../../migrations/1799200000002-CreateSignIns';
import { CreateAppleGrants1799200000010 } from '../../migrations/1799200000010-CreateAppleGrants';
import { repeat } from '../../utils/repeat';
import type { AreaModule } from '../area';
import { AppleGrantRepository } from './appleGrant.repository';
import { AppleGrantService } from './appleGrant.service';
import { SignInController } from './auth.controller';
import { EmailCodeRepository } from './emailCode.repository';
import { EmailCodeService } from './emailCode.service';
import { ProviderController } from './provider.controller';
import { ProviderService } from './provider.service';
import { noteMissingSetup, ServiceInfoController } from './serviceInfo.controller';

const WATCH_EVERY_MS = 2000;

export const authModule: AreaModule = {
  migrations: [CreateSignIns1799200000002, CreateAppleGrants1799200000010],
  create(context) {
    const { config, database, logger, signIns } = context;
    const emailCodes = new EmailCodeService(new EmailCodeRepository(database), context);
    const appleGrants = new AppleGrantService(new AppleGrantRepository(database), context);
    return {
      controllers: [
        new SignInController(emailCodes, signIns),
        new ProviderController(new ProviderService(appleGrants, context)),
        new ServiceInfoController(config),
      ],
      start: () => noteMissingSetup(config, logger),
      stop: repeat(WATCH_EVERY_MS, () => signIns.noticeEndedElsewhere(), logger),
      async sweep() {
        await emailCodes.sweep();
        await signIns.sweep();
        await appleGrants.retryRevocations();
      },
      beforeErase: ({ id }) => appleGrants.revokeFor(id),
      erase: ({ authSubject }) => emailCodes.erase(authSubject),
    };
  },
};
