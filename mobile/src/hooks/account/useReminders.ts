import { useSyncExternalStore } from 'react';

import { useMember } from '@/context/MemberContext';
import { notifyFailure } from '@/lib/notify';
import { services } from '@/services';

const UNAVAILABLE = 'This browser cannot show reminders. The phone app can.';

interface ReminderControls {
  time: string | null;
  choose: (time: string | null) => void;
  allow: () => Promise<boolean>;
  /** Why reminders are off, and what to do about it. */
  obstacle: string | null;
  openSettings: (() => void) | null;
  caveat: string | null;
}

export function useReminders(): ReminderControls {
  const reminders = services.remindersFor(useMember());
  const { time, obstacle } = useSyncExternalStore(reminders.subscribe, reminders.state);
  const { caveat, howToAllow, openSettings } = services.notifier;
  const explanations = {
    denied: `The reminder is off because notifications are not allowed. ${howToAllow}`,
    unavailable: UNAVAILABLE,
  };
  return {
    time,
    choose: (next) => void reminders.choose(next).catch(notifyFailure),
    allow: () =>
      reminders.allow().catch((error: unknown) => {
        notifyFailure(error);
        return false;
      }),
    obstacle: obstacle && explanations[obstacle],
    openSettings: openSettings && (() => void openSettings().catch(notifyFailure)),
    caveat,
  };
}
