import { toInstant } from '@companion/core/model/time';

import { notSignedIn } from '../../utils/apiError';
import type { ClosingAccount } from '../area';
import type { AreaContext } from '../context';
import type { UserRepository } from './user.repository';

const EXPORT_VERSION = 1;

/** Export and deletion, each gathered from every area. */
export class PersonalDataService {
  constructor(
    private readonly users: UserRepository,
    private readonly context: Pick<AreaContext, 'accounts' | 'areas' | 'clock' | 'signIns'>,
  ) {}

  async export(userId: string): Promise<Record<string, unknown>> {
    const { accounts, areas, clock } = this.context;
    const { authSubject } = await this.identify(userId);
    const file = {
      version: EXPORT_VERSION,
      exportedAt: toInstant(clock()),
      authSubject,
      ...(await accounts.get(userId)),
    };
    for (const area of areas) Object.assign(file, await area.exportFor?.(userId));
    return file;
  }

  async erase(userId: string): Promise<void> {
    const { areas, signIns } = this.context;
    const account = await this.identify(userId);
    for (const area of areas) await area.beforeErase?.(account);
    await this.users.remove(userId, async () => {
      for (const area of areas) await area.erase?.(account);
    });
    signIns.announceDeletion(userId);
  }

  private async identify(userId: string): Promise<ClosingAccount> {
    const user = await this.users.find(userId);
    if (!user) throw notSignedIn();
    return { id: user.id, authSubject: user.authSubject };
  }
}
