import type { Auth } from '../contracts/auth';
import type { FileOutlet } from '../contracts/export';
import type { Notifier } from '../contracts/push';
import { ignore } from '../support/turns';

/** Clears what lies outside a member's own storage, at launch and however they came to leave. */
export function tidyDevice(auth: Auth, notifier: Notifier, files: FileOutlet): void {
  auth.subscribe(() => {
    files.tidy().catch(ignore);
    if (auth.state().status === 'signed-out') notifier.scheduleReminder(null).catch(ignore);
  });
}
