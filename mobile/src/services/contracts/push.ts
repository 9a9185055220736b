import type { Observable } from './observable';

/** `unavailable`: this device has no notifications at all. */
export type Permission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

/** The notifications of a phone or browser. */
export interface Notifier {
  /** Whether it may ask with no tap behind the question. Browsers frown on that. */
  asksUnprompted: boolean;
  /** What a member should know before relying on it. */
  caveat: string | null;
  howToAllow: string;
  openSettings: (() => Promise<void>) | null;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Every day at HH:mm on the device's clock, in place of any earlier reminder. Null cancels. */
  scheduleReminder(time: string | null): Promise<void>;
}

export interface Push extends Notifier {
  /** Tells the server of this device, once. */
  registerToken(): Promise<void>;
}

export interface ReminderState {
  /** Null when this device will show no reminder. */
  time: string | null;
  /** Why a reminder that the member wanted is off. */
  obstacle: 'denied' | 'unavailable' | null;
}

/** Keeps this device's reminder in step with the account and with the system's permission. */
export interface Reminders extends Observable {
  state(): ReminderState;
  /** Asks for permission where it is missing, and says whether it is there now. */
  allow(): Promise<boolean>;
  /** Takes effect at once, offline too, and reaches the account when it can. */
  choose(time: string | null): Promise<void>;
  /** Returns the function that stops it. */
  watch(): () => void;
}
