import { isUUID } from 'class-validator';

import { isEmail, normalizeEmail } from '@companion/core/rules/signIn';

import { emailSubject } from '../auth/emailCode.service';

const USUAL_REPORT_COUNT = 50;
const LISTS = ['moderator list', 'suspension list'] as const;
const CHANGES = ['moderator add', 'moderator remove', 'suspension lift', 'account delete'] as const;

export const USAGE = `Usage: npm run -s operator -- COMMAND

  moderator add EMAIL|ACCOUNT_ID      Make a member a moderator
  moderator remove EMAIL|ACCOUNT_ID   Make them an ordinary member again
  moderator list                      List the moderators
  suspension list                     List the suspensions in force
  suspension lift EMAIL|ACCOUNT_ID    Let a suspended member post again
  account delete EMAIL|ACCOUNT_ID     Delete an account and its data, at once and for good
  coach-reports [COUNT]               Print the newest reported coach replies (${USUAL_REPORT_COUNT}), as JSON lines`;

export interface Change {
  name: (typeof CHANGES)[number];
  /** An account's id or its `authSubject`. */
  who: string;
}

export type Command =
  Change | { name: (typeof LISTS)[number] } | { name: 'coach-reports'; count: number };

export interface Outcome {
  ok: boolean;
  lines: string[];
}

/** Null if the words are no command. */
export function parseCommand(words: string[]): Command | null {
  if (words[0] === 'coach-reports' && words.length <= 2) {
    const [, count = String(USUAL_REPORT_COUNT)] = words;
    return /^[1-9]\d{0,5}$/.test(count) ? { name: 'coach-reports', count: Number(count) } : null;
  }
  const list = LISTS.find((name) => name === words.join(' '));
  if (list) return { name: list };
  const name = CHANGES.find((change) => change === words.slice(0, -1).join(' '));
  const who = normalizeEmail(words.at(-1) ?? '');
  if (!name) return null;
  if (isUUID(who)) return { name, who };
  return isEmail(who) ? { name, who: emailSubject(who) } : null;
}
