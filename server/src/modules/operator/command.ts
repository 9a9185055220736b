import { isUUID } from 'class-validator';

import type { Role } from '@companion/core/model/account';
import { isEmail, normalizeEmail } from '@companion/core/rules/signIn';

import type { Database } from '../../database/database';
import { UserRepository } from '../account/user.repository';
import { OperatorRepository } from './operator.repository';

const USUAL_REPORT_COUNT = 50;

export const USAGE = `Usage: npm run -s operator -- COMMAND

  moderator add EMAIL|ACCOUNT_ID      Make a member a moderator
  moderator remove EMAIL|ACCOUNT_ID   Make them an ordinary member again
  moderator list                      List the moderators
  coach-reports [COUNT]               Print the newest reported coach replies (${USUAL_REPORT_COUNT}), as JSON lines`;

export type Command =
  | { name: 'set-role'; role: Role; account: { id: string } | { authSubject: string } }
  | { name: 'list-moderators' }
  | { name: 'list-coach-reports'; count: number };

export interface Outcome {
  ok: boolean;
  lines: string[];
}

/** Null if the words are no command. */
export function parseCommand([subject, ...rest]: string[]): Command | null {
  if (subject === 'coach-reports' && rest.length <= 1) {
    const [count = String(USUAL_REPORT_COUNT)] = rest;
    return /^[1-9]\d{0,5}$/.test(count)
      ? { name: 'list-coach-reports', count: Number(count) }
      : null;
  }
  if (subject !== 'moderator') return null;
  const [verb, typed = ''] = rest;
  if (verb === 'list' && rest.length === 1) return { name: 'list-moderators' };
  if ((verb !== 'add' && verb !== 'remove') || rest.length !== 2) return null;
  const role = verb === 'add' ? 'moderator' : 'member';
  const who = normalizeEmail(typed);
  if (isUUID(who)) return { name: 'set-role', role, account: { id: who } };
  return isEmail(who) ? { name: 'set-role', role, account: { authSubject: `email:${who}` } } : null;
}

export async function runCommand(command: Command, database: Database): Promise<Outcome> {
  const operator = new OperatorRepository(database);
  if (command.name === 'list-moderators') {
    const moderators = await operator.findModerators();
    return { ok: true, lines: moderators.map(({ id, authSubject }) => `${id} ${authSubject}`) };
  }
  if (command.name === 'list-coach-reports') {
    // As JSON, so that nothing in a reply can act on the terminal.
    const reports = await operator.findCoachReports(command.count);
    return { ok: true, lines: reports.map((report) => JSON.stringify(report)) };
  }
  if (await new UserRepository(database).setRole(command.account, command.role)) {
    return { ok: true, lines: [`That account is now a ${command.role}.`] };
  }
  return {
    ok: false,
    lines: [
      'There is no such account. The member has to sign in once first.',
      'If they use Apple or Google, give their account id: it is user.id in their data export.',
    ],
  };
}
