import * as Notifications from 'expo-notifications';
import fc from 'fast-check';

import { tidyDevice } from '../account/tidyDevice';
import { createLocalPush } from '../local/stand-ins/localPush';
import { createSignal } from '../support/signal';
import { App, holdTheClock, pass } from '../testing/app';
import { createReminders } from './createReminders';
import { rememberSchedule } from './rememberSchedule';
import { thisNotifier } from './thisNotifier';

holdTheClock();

/** A phone's notification system, behind the real notifier. */
function system(status = 'undetermined', answer = 'granted') {
  const phone = { status, answer, prompts: 0, scheduled: new Map() };
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockImplementation(async () => ({ status: phone.status }));
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    if (phone.status === 'undetermined') {
      phone.prompts += 1;
      phone.status = phone.answer;
    }
    return { status: phone.status };
  });
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    phone.scheduled.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    phone.scheduled.delete(id),
  );
  return phone;
}

async function open(app: App) {
  const notifier = rememberSchedule(thisNotifier, app.shared);
  const foreground = createSignal();
  tidyDevice(app.auth, notifier, { tidy: async () => {} });
  app.network = ({ path }, deliver) => (path === '/account/push-token' ? null : deliver());
  const push = createLocalPush(app.member, notifier, () => 'id');
  const reminders = createReminders(app.member, push, foreground);
  const stop = reminders.watch();
  await pass(0);
  return { reminders, stop, comeBack: () => (foreground.emit(), pass(0)) };
}

async function withAccountTime(reminderTime: string): Promise<App> {
  const app = await new App().signIn();
  await app.member.account.changeProfile({ reminderTime });
  return app;
}

const accountTime = (app: App) => app.server.accounts.get('ana').user.reminderTime ?? null;
const times = (phone) =>
  [...phone.scheduled.values()].map(({ trigger }) =>
    [trigger.hour, trigger.minute].map((part) => String(part).padStart(2, '0')).join(':'),
  );

test('a member with no reminder is never asked, and the system is left alone', async () => {
  system();
  await open(await new App().signIn());
  expect(Notifications.getPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});

test('switching on asks, schedules one discreet daily reminder and stores a token once', async () => {
  const phone = system();
  const app = await new App().signIn();
  const { reminders } = await open(app);
  await reminders.choose('19:00');
  await reminders.choose('08:05');
  await pass(0);
  const [request, ...others] = phone.scheduled.values();
  expect(others).toEqual([]);
  expect(request.trigger).toMatchObject({ type: 'daily', hour: 8, minute: 5 });
  expect(JSON.stringify(request)).not.toMatch(/food|eat|meal|urge|binge|recover|streak/i);
  expect(accountTime(app)).toBe('08:05');
  expect(app.sent('PUT', '/account/push-token')).toHaveLength(1);
});

test('a refusal leaves it off, and the explanation goes once permission is given', async () => {
  const phone = system('undetermined', 'denied');
  const app = await new App().signIn();
  const { reminders, comeBack } = await open(app);
  await reminders.choose('19:00');
  expect(reminders.state()).toEqual({ time: null, obstacle: 'denied' });
  expect([times(phone), accountTime(app)]).toEqual([[], null]);
  phone.status = 'granted';
  await comeBack();
  expect(reminders.state()).toEqual({ time: null, obstacle: null });
});

test('permission withdrawn while the app was closed switches it off', async () => {
  const phone = system();
  const app = await withAccountTime('20:30');
  (await open(app)).stop();
  phone.status = 'denied';
  const { reminders } = await open(await app.restart());
  expect(reminders.state()).toEqual({ time: null, obstacle: 'denied' });
  expect([times(phone), accountTime(app)]).toEqual([[], null]);
});

test('a withdrawal counts even if the stored account had not caught up with the time', async () => {
  const phone = system();
  const app = await withAccountTime('20:30');
  (await open(app)).stop();
  const { account } = app.member;
  account.adopt({ ...account.get(), user: { ...account.get().user, reminderTime: null } });
  phone.status = 'denied';
  await open(app);
  await account.refresh();
  await pass(0);
  expect(accountTime(app)).toBeNull();
});

test.each([
  ['granted', ['20:30']],
  ['denied', []],
])('a new phone asks once, and "%s" leaves the account’s time alone', async (answer, expected) => {
  const phone = system('undetermined', answer);
  const app = await withAccountTime('20:30');
  await (await open(app)).comeBack();
  expect([phone.prompts, times(phone), accountTime(app)]).toEqual([1, expected, '20:30']);
});

test('signing out cancels it', async () => {
  const phone = system();
  const app = await withAccountTime('20:30');
  await open(app);
  expect(times(phone)).toEqual(['20:30']);
  await app.auth.signOut();
  await pass(0);
  expect(times(phone)).toEqual([]);
});

test('a sign-out cut short is finished at the next launch', async () => {
  const phone = system();
  const app = await withAccountTime('20:30');
  await rememberSchedule(thisNotifier, app.shared).scheduleReminder('20:30');
  await app.auth.signOut();
  await app.restart();
  await rememberSchedule(thisNotifier, app.shared).scheduleReminder(null);
  expect(times(phone)).toEqual([]);
});

test('the last choice holds at once, and reaches the account, whatever the signal did', async () => {
  const step = fc.record({ time: fc.constantFrom(null, '07:00', '21:45'), online: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 6 }), async (steps) => {
      const phone = system();
      const app = await new App().signIn();
      const { reminders, comeBack, stop } = await open(app);
      for (const { time, online } of steps) {
        app.setOnline(online);
        await reminders.choose(time);
        expect(times(phone)).toEqual(time ? [time] : []);
      }
      app.setOnline(true);
      await comeBack();
      expect(accountTime(app)).toBe(steps.at(-1).time);
      stop();
    }),
    { numRuns: 25 },
  );
});
