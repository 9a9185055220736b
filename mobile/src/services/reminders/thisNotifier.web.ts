import { SECOND_MS } from '@companion/core/model/time';

import type { Notifier, Permission } from '../contracts/push';
import { REMINDER_TEXT } from './reminderText';

const LOOK_EVERY_MS = 20 * SECOND_MS;
/** Phones' browsers show a notification only from a service worker. */
const canNotify = (): boolean =>
  'Notification' in window && !/Mobi|Android/.test(navigator.userAgent);

let timer: ReturnType<typeof setInterval> | undefined;

function toPermission(answer: NotificationPermission): Permission {
  return answer === 'default' ? 'undetermined' : answer;
}

function nextAt(time: string): number {
  const next = new Date();
  next.setHours(Number(time.slice(0, 2)), Number(time.slice(3)), 0, 0);
  if (next.getTime() <= Date.now()) next.setDate(next.getDate() + 1);
  return next.getTime();
}

/** A page cannot schedule anything, so it watches the clock for as long as it is open. */
export const thisNotifier: Notifier = {
  asksUnprompted: false,
  caveat: 'A browser can remind you only while this page is open. The phone app always can.',
  howToAllow:
    'Allow notifications in your browser’s settings for this site, then switch it on here.',
  openSettings: null,
  permission: async () => (canNotify() ? toPermission(Notification.permission) : 'unavailable'),
  requestPermission: async () =>
    canNotify() ? toPermission(await Notification.requestPermission()) : 'unavailable',
  async scheduleReminder(time) {
    clearInterval(timer);
    if (time === null) return;
    let due = nextAt(time);
    timer = setInterval(() => {
      if (Date.now() < due) return;
      due = nextAt(time);
      // The tag makes several open tabs show one notification.
      new Notification(REMINDER_TEXT.title, { body: REMINDER_TEXT.body, tag: `reminder-${due}` });
    }, LOOK_EVERY_MS);
  },
};
