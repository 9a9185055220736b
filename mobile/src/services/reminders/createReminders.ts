import type { Member } from '../contracts/auth';
import type { Connectivity } from '../contracts/connectivity';
import type { Slot } from '../contracts/deviceValues';
import type { Permission, Push, Reminders, ReminderState } from '../contracts/push';
import { createSignal } from '../support/signal';
import { coalesce, ignore } from '../support/turns';

const UNSENT: Slot<{ time: string | null } | null> = { key: 'reminder-unsent.1', empty: null };
/** What this device last answered. A yes is forgotten when the reminder is switched off. */
const LAST_ANSWER: Slot<Permission | null> = { key: 'reminder-permission.1', empty: null };

export function createReminders(
  { account, values }: Member,
  push: Push,
  connectivity: Connectivity,
): Reminders {
  const changed = createSignal();
  let state: ReminderState = { time: null, obstacle: null };
  let watching = false;
  /** The stored account can lag behind the server's, so "none" at launch is not a switching off. */
  let wasWanted = false;

  const wanted = (): string | null =>
    (values.get(UNSENT) ?? { time: account.get().user.reminderTime }).time ?? null;

  function publish(): void {
    const answer = values.get(LAST_ANSWER);
    const time = answer === 'granted' ? wanted() : null;
    const obstacle = answer === 'denied' || answer === 'unavailable' ? answer : null;
    if (time === state.time && obstacle === state.obstacle) return;
    state = { time, obstacle };
    changed.emit();
  }

  function note(answer: Permission): void {
    if (answer !== values.get(LAST_ANSWER)) values.set(LAST_ANSWER, answer).catch(ignore);
    publish();
  }

  function want(time: string | null): void {
    values.set(UNSENT, { time }).catch(ignore);
    publish();
  }

  async function checkPermission(): Promise<void> {
    const before = values.get(LAST_ANSWER);
    let answer = await push.permission();
    // A new phone asks once for the reminder that the account already has.
    if (before === null && answer !== 'granted' && push.asksUnprompted)
      answer = await push.requestPermission();
    // Withdrawing permission here means "stop". A device that never had it speaks only for itself.
    if (before === 'granted' && answer !== 'granted') want(null);
    note(answer);
  }

  const tellServer = coalesce(async () => {
    const unsent = values.get(UNSENT);
    if (unsent) {
      await account.changeProfile({ reminderTime: unsent.time });
      if (values.get(UNSENT)?.time === unsent.time) await values.clear(UNSENT);
    }
    if (state.time !== null) await push.registerToken();
  });

  const align = coalesce(async () => {
    if (!watching) return;
    if (wanted() !== null || state.obstacle !== null) await checkPermission();
    else if (wasWanted) values.clear(LAST_ANSWER).catch(ignore);
    wasWanted = wanted() !== null;
    publish();
    if (!watching) return;
    tellServer().catch(ignore);
    await push.scheduleReminder(state.time);
  });

  async function allow(): Promise<boolean> {
    const answer = await push.requestPermission();
    note(answer);
    return answer === 'granted';
  }

  publish();
  return {
    subscribe: changed.subscribe,
    state: () => state,
    allow,
    async choose(time) {
      const switchingOn = time !== null && state.time === null;
      if (switchingOn && !(await allow())) return;
      // Switching on here must not move the time that another device already keeps.
      want(switchingOn ? (wanted() ?? time) : time);
      await align();
    },
    watch() {
      const follow = (): void => void align().catch(ignore);
      const stops = [account.subscribe(follow), connectivity.subscribe(follow)];
      watching = true;
      follow();
      return () => {
        watching = false;
        stops.forEach((stop) => stop());
      };
    },
  };
}
