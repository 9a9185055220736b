import type { Account } from '@companion/core/model/account';
import type { Locator, Page } from '@playwright/test';

import { button, expect, shown, test } from './kit';
import { createAccount, newEmail, signIn, type TestAccount } from './kit/accounts';

const reminderSwitch = (page: Page): Locator =>
  page.getByRole('switch', { name: 'Daily reminder' });
const storedTime = async ({ api }: TestAccount): Promise<string | null> =>
  (await api<Account>('GET', '/account')).user.reminderTime;
const notices = (page: Page): Promise<string[]> =>
  page.evaluate(() => JSON.parse(sessionStorage.notices ?? '[]'));

/** A headless browser has no prompt and shows nothing, so this stands in for both. */
async function answerPrompt(page: Page, answer: NotificationPermission): Promise<void> {
  await page.addInitScript(`window.Notification = class {
    static get permission() { return sessionStorage.permission ?? 'default'; }
    static async requestPermission() { return (sessionStorage.permission ??= '${answer}'); }
    constructor(title, { body }) {
      sessionStorage.notices = JSON.stringify([...JSON.parse(sessionStorage.notices ?? '[]'), title + ': ' + body]);
    }
  }`);
}

test('a reminder chosen in onboarding shows once a day, until sign-out', async ({
  page,
  server,
}) => {
  await answerPrompt(page, 'granted');
  await page.clock.install({ time: new Date('2027-01-06T12:00:00Z') });
  await signIn(page, server, newEmail());
  for (let step = 1; step < 4; step++) await button(page, 'Next').click();
  await reminderSwitch(page).click();
  await page.getByLabel('Reminder time').fill('20:30');
  await expect(shown(page, /only while this page is open/)).toBeVisible();
  const tokenStored = page.waitForResponse('**/account/push-token');
  await button(page, 'Finish').click();
  expect((await tokenStored).ok()).toBe(true);
  await button(page, 'Skip for now').click();

  await page.clock.fastForward('08:00:00');
  expect(await notices(page)).toEqual([]);
  await page.clock.fastForward('01:00:00');
  await page.clock.fastForward('01:00:00');
  expect(await notices(page)).toEqual(['Companion: A moment for you, if you would like one.']);

  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await button(page, 'Continue with email').waitFor();
  await page.clock.fastForward('24:00:00');
  expect(await notices(page)).toHaveLength(1);
});

test('a refusal leaves the reminder off, and Settings says how to allow it', async ({
  page,
  server,
}) => {
  await answerPrompt(page, 'denied');
  const account = await createAccount(server, { profile: { onboarded: false } });
  await signIn(page, server, account.email);
  for (let step = 1; step < 4; step++) await button(page, 'Next').click();
  await reminderSwitch(page).click();
  await expect(shown(page, /notifications are not allowed/)).toBeVisible();
  await button(page, 'Finish').click();
  await button(page, 'Skip for now').click();
  await button(page, 'Profile').click();
  await expect(shown(page, /Allow notifications in your browser’s settings/)).toBeVisible();
  await expect(reminderSwitch(page)).not.toBeChecked();
  expect(await storedTime(account)).toBeNull();
});

test('a time set offline reaches the account, and withdrawn permission switches it off', async ({
  page,
  context,
  join,
}) => {
  await answerPrompt(page, 'granted');
  const account = await join();
  await button(page, 'Profile').click();
  await context.setOffline(true);
  await reminderSwitch(page).click();
  await page.getByLabel('Reminder time').fill('07:15');
  await context.setOffline(false);
  await expect.poll(() => storedTime(account)).toBe('07:15');

  await page.evaluate(() => (sessionStorage.permission = 'denied'));
  await page.reload();
  await expect(shown(page, /notifications are not allowed/)).toBeVisible();
  await expect(reminderSwitch(page)).not.toBeChecked();
  await expect.poll(() => storedTime(account)).toBeNull();
});
