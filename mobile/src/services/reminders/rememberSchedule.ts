import type { DeviceValues, Slot } from '../contracts/deviceValues';
import type { Notifier } from '../contracts/push';
import { createLock, ignore } from '../support/turns';

/** Outlives the account's data, so that a sign-out cut short by a kill is finished at next launch. */
const SCHEDULED: Slot<boolean> = { key: 'reminder-scheduled.1', empty: false };

/** Schedules in order, and leaves the system alone when there is nothing to change. */
export function rememberSchedule(notifier: Notifier, shared: DeviceValues): Notifier {
  const inTurn = createLock();
  let scheduled: string | null = null;
  return {
    ...notifier,
    scheduleReminder: (time) =>
      inTurn('schedule', async () => {
        if (time === scheduled && shared.get(SCHEDULED) === (time !== null)) return;
        if (time !== null) await shared.set(SCHEDULED, true).catch(ignore);
        await notifier.scheduleReminder(time);
        scheduled = time;
        if (time === null) await shared.clear(SCHEDULED).catch(ignore);
      }),
  };
}
