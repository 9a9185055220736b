import { notify } from '@/lib/notify';
import { services } from '@/services';

export async function finishDeletion(): Promise<void> {
  await services.auth.signOut();
  notify('Your account is deleted. Take care.');
}
