import type { NotificationPermissionsStatus } from 'expo-notifications';
import { Linking } from 'react-native';

import type { Notifier, Permission } from '../contracts/push';
import { notifications } from '../local/phonePackages';
import { REMINDER_TEXT } from './reminderText';

const REMINDER = 'daily-reminder';

/** On Android `granted` can be true with notifications switched off. `status` tells the truth. */
const toPermission = ({ status }: NotificationPermissionsStatus): Permission => status;

/** Android 13 shows no permission prompt until there is a channel. On iOS this does nothing. */
async function openChannel(): Promise<void> {
  const { setNotificationChannelAsync, AndroidImportance } = notifications();
  await setNotificationChannelAsync(REMINDER, {
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

export const thisNotifier: Notifier = {
  asksUnprompted: true,
  caveat: null,
  howToAllow: 'Allow notifications for Companion in your phone’s settings, then switch it on here.',
  openSettings: () => Linking.openSettings(),
  permission: async () => toPermission(await notifications().getPermissionsAsync()),
  async requestPermission() {
    await openChannel();
    const ios = { allowAlert: true, allowSound: false, allowBadge: false };
    return toPermission(await notifications().requestPermissionsAsync({ ios }));
  },
  // With no handler set, nothing shows while the app is open, so it never interrupts an urge tool.
  async scheduleReminder(time) {
    const system = notifications();
    await system.cancelScheduledNotificationAsync(REMINDER);
    if (time === null) return;
    await openChannel();
    await system.scheduleNotificationAsync({
      identifier: REMINDER,
      content: REMINDER_TEXT,
      trigger: {
        type: system.SchedulableTriggerInputTypes.DAILY,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
        channelId: REMINDER,
      },
    });
  },
};
