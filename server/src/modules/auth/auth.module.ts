import { CreateSignIns1799200000002 } from '../../migrations/1799200000002-CreateSignIns';
import { repeat } from '../../utils/repeat';
import type { AreaModule } from '../area';
import { SignInController } from './auth.controller';
import { EmailCodeRepository } from './emailCode.repository';
import { EmailCodeService } from './emailCode.service';

const WATCH_EVERY_MS = 2000;

export const authModule: AreaModule = {
  migrations: [CreateSignIns1799200000002],
  create(context) {
    const { database, logger, signIns } = context;
    const emailCodes = new EmailCodeService(new EmailCodeRepository(database), context);
    return {
      controllers: [new SignInController(emailCodes, signIns)],
      stop: repeat(WATCH_EVERY_MS, () => signIns.noticeEndedElsewhere(), logger),
      async sweep() {
        await emailCodes.sweep();
        await signIns.sweep();
      },
      erase: ({ authSubject }) => emailCodes.erase(authSubject),
    };
  },
};
