import { ApiFailure } from '@/services/contracts/api';
import { createSignal } from '@/services/support/signal';

export interface PassingNotice {
  message: string;
}

const changed = createSignal();
let latest: PassingNotice | null = null;

/** What `Toasts` draws. */
export const notices = { subscribe: changed.subscribe, latest: (): PassingNotice | null => latest };

/** A short, passing message. The same words twice show once. */
export function notify(message: string): void {
  latest = { message };
  changed.emit();
}

/** Calm words for a failed request that say what to do next. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof ApiFailure)) return 'That did not work. Please try again.';
  if (error.code === 'offline')
    return 'We could not reach the server. Check your signal and try again.';
  return error.message;
}

export function notifyFailure(error: unknown): void {
  notify(describeFailure(error));
}

/** For a write that the device refused. The change stays in memory and still syncs. */
export function notifyStorageFull(): void {
  notify('Your phone could not store that. Free some space and keep the app open for now.');
}
