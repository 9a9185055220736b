import { DAY_MS } from '@companion/core/model/time';

import { notify } from '@/lib/notify';
import { services } from '@/services';
import type { Member } from '@/services/contracts/auth';
import type { Slot } from '@/services/contracts/deviceValues';
import { ignore } from '@/services/support/turns';

const SENT_AT: Slot<number | null> = { key: 'deletion-sent.1', empty: null };
/** Far shorter than a sign-in's life, so that its running out is not taken for a deletion. */
const AWAITED_MS = 7 * DAY_MS;

export async function deleteAccount({ api, values }: Member): Promise<void> {
  // With no signal, or a sign-in that has already ended, it stops here and leaves no note.
  await api.call('GET', '/account');
  await values.set(SENT_AT, Date.now()).catch(ignore);
  await api.call('DELETE', '/account');
  await finishDeletion();
}

/** When the answer is lost, the server refusing the sign-in is the only sign that it went through. */
export function awaitsDeletion({ values }: Member): boolean {
  const sentAt = values.get(SENT_AT);
  return sentAt !== null && Date.now() - sentAt < AWAITED_MS;
}

export async function finishDeletion(): Promise<void> {
  await services.auth.signOut();
  notify('Your account is deleted. Take care.');
}
