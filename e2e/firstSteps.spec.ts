import { button, expect, openHistory, shown, test } from './kit';
import { createAccount, newEmail, signIn } from './kit/accounts';
import { card, post, visitAs } from './kit/community';
import { rateUrge, sessionsOf, startUrge } from './kit/urge';

test('check 1: a new member signs in, is onboarded and reaches an empty Home', async ({
  page,
  server,
}) => {
  await signIn(page, server, newEmail());
  await page.getByRole('checkbox', { name: /Bingeing/ }).click();
  await button(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Break restriction' }).click();
  await button(page, 'Next').click();
  await page.getByLabel('Alias').fill('Jo');
  await expect(shown(page, 'Use 3 to 20 characters')).toBeVisible();
  await page.getByLabel('Alias').fill('  Zoë  Wren ');
  await button(page, 'Next').click();
  await expect(button(page, 'See crisis help')).toBeVisible();
  await button(page, 'Finish').click();
  await button(page, 'Skip for now').click();

  await expect(shown(page, 'No sessions yet — tap I have an urge when you need it')).toBeVisible();
  await expect(shown(page, /Streak: 0 days/)).toBeVisible();
  await button(page, 'Profile').click();
  await expect(page.getByLabel('Alias')).toHaveValue('Zoë Wren');
});

test('a session and its reflection reach a second phone after the server is killed', async ({
  page,
  join,
  server,
  anotherPhone,
}) => {
  await page.clock.install();
  const account = await join();
  await startUrge(page, { type: 'Binge', intensity: 8 });
  await page.clock.fastForward('10:15');
  await rateUrge(page, 3, 'Rode it out');
  await page.getByRole('checkbox', { name: 'Tired' }).click();
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await openHistory(page);
  await expect(shown(page, /Synced/)).toHaveCount(2);
  expect(await sessionsOf(account)).toMatchObject([{ outcome: 'rode_out' }]);

  await server.stop('SIGKILL');
  await server.start();

  const second = await anotherPhone();
  await signIn(second, server, account.email);
  await openHistory(second);
  await expect(shown(second, /Drop of 5/)).toBeVisible();
  await expect(button(second, /^Reflection\. Tired/)).toBeVisible();
});

test('signing out warns of what has not synced, then leaves nothing behind', async ({
  page,
  join,
}) => {
  await join();
  await page.context().setOffline(true);
  await button(page, 'New reflection').click();
  await page.getByRole('checkbox', { name: 'Sad' }).click();
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, /would lose 1 change/)).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Continue with email')).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(button(page, 'Continue with email')).toBeVisible();
});

test('check 12: deleting the account blanks its posts, and signing in again starts fresh', async ({
  page,
  join,
  server,
  anotherPhone,
}) => {
  const account = await join({ subscribed: true, profile: { alias: 'Parting Wren' } });
  const id = await post(account, 'Words that will go');
  const reader = await visitAs(await anotherPhone(), server, await createAccount(server));
  await expect(card(reader, 'Parting Wren')).toContainText('Words that will go');

  await button(page, 'Profile').click();
  await button(page, 'Delete account').click();
  await expect(shown(page, /subscription goes on until you cancel/)).toBeVisible();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Continue with email')).toBeVisible();
  await expect(account.api('GET', '/account')).rejects.toThrow(/unauthorized/);

  for (const path of ['/community', `/community/post/${id}`]) {
    await reader.goto(server.url + path);
    await expect(card(reader, 'deleted member').first()).toBeVisible();
    await expect(shown(reader, /Parting Wren|Words that will go/)).toHaveCount(0);
  }

  await signIn(page, server, account.email);
  for (let step = 1; step < 4; step++) await button(page, 'Next').click();
  await button(page, 'Finish').click();
  await expect(button(page, 'Subscribe')).toBeVisible();
  await button(page, 'Skip for now').click();
  await expect(shown(page, /No sessions yet/)).toBeVisible();
});

test('crisis help works signed out and offline, in a country of your choice', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Continue with email').waitFor();
  await page.context().setOffline(true);
  await button(page, 'Get help now').click();
  await expect(button(page, 'Call 999')).toBeVisible();
  await button(page, /change country/).click();
  await page.getByRole('radio', { name: 'Australia' }).click();
  await expect(button(page, 'Call 000')).toBeVisible();
  await button(page, /change country/).click();
  await page.getByRole('radio', { name: 'Somewhere else' }).click();
  await expect(shown(page, /call your local emergency number/)).toBeVisible();
  await expect(button(page, /^Call /)).toHaveCount(0);
});
