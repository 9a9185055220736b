import { PersonalDataService } from '../account/personalData.service';
import { UserRepository } from '../account/user.repository';
import type { AreaContext } from '../context';
import type { Change, Command, Outcome } from './command';
import { OperatorRepository } from './operator.repository';

const NO_SUCH_ACCOUNT: Outcome = {
  ok: false,
  lines: [
    'There is no such account. One is made at the member’s first sign-in.',
    'If they use Apple or Google, give their account id: it is user.id in their data export.',
  ],
};

const done = (line: string): Outcome => ({ ok: true, lines: [line] });

export class OperatorService {
  private readonly operator: OperatorRepository;

  constructor(private readonly context: AreaContext) {
    this.operator = new OperatorRepository(context.database);
  }

  async run(command: Command): Promise<Outcome> {
    switch (command.name) {
      case 'moderator list': {
        const moderators = await this.operator.findModerators();
        return { ok: true, lines: moderators.map(({ id, authSubject }) => `${id} ${authSubject}`) };
      }
      case 'suspension list':
        return asJsonLines(await this.operator.findSuspended(new Date(this.context.clock())));
      case 'coach-reports':
        return asJsonLines(await this.operator.findCoachReports(command.count));
      default:
        return this.change(command);
    }
  }

  private async change({ name, who }: Change): Promise<Outcome> {
    const { accounts, clock, database } = this.context;
    const account = await this.operator.findAccount(who);
    if (!account) return NO_SUCH_ACCOUNT;
    switch (name) {
      case 'moderator add':
      case 'moderator remove': {
        const role = name === 'moderator add' ? 'moderator' : 'member';
        await accounts.setRole(account.authSubject, role);
        return done(`That account is now a ${role}.`);
      }
      case 'suspension lift':
        return (await this.operator.liftSuspension(account.id, new Date(clock())))
          ? done('That account can post again.')
          : { ok: false, lines: ['That account is not suspended.'] };
      case 'account delete':
        await new PersonalDataService(new UserRepository(database), this.context).erase(account.id);
        return done(
          'That account is deleted. A store bills for its subscription until the member cancels there.',
        );
    }
  }
}

/** So that nothing in an alias or a reply can act on the terminal. */
function asJsonLines(rows: object[]): Outcome {
  return { ok: true, lines: rows.map((row) => JSON.stringify(row)) };
}
