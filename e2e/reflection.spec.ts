import { button, expect, openHistory, shown, test } from './kit';
import { reflect, thoughts } from './kit/reflection';
import { rateUrge, startUrge } from './kit/urge';

const onServer = async (account) => (await account.api('GET', '/records')).records;

test('check 3: a reflection written offline shows at once and syncs later', async ({
  page,
  join,
}) => {
  const account = await join();
  await openHistory(page);
  await page.context().setOffline(true);
  await reflect(page, 'A long day, and I still had dinner');
  await button(page, 'Done').click();
  await expect(button(page, /still had dinner.*Saved on this device/)).toBeVisible();
  expect(await onServer(account)).toEqual([]);

  await page.context().setOffline(false);
  await expect(button(page, /still had dinner.*Synced/)).toBeVisible();
  expect(await onServer(account)).toMatchObject([
    { thoughts: 'A long day, and I still had dinner' },
  ]);
});

test('check 4: a reflection is edited, then deleted here and on the server', async ({
  page,
  join,
}) => {
  const account = await join();
  await openHistory(page);
  await reflect(page, 'First words');
  await button(page, 'Done').click();
  await button(page, /^Reflection\. First words/).click();
  await thoughts(page).fill('Second <b>words</b>');
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await expect.poll(() => onServer(account)).toMatchObject([{ thoughts: 'Second <b>words</b>' }]);

  await button(page, /^Reflection\. Second <b>words/).click();
  await button(page, 'Delete reflection').click();
  await button(page, 'Delete').click();
  await expect(shown(page, /No sessions yet/)).toBeVisible();
  await expect(button(page, /^Reflection\./)).toHaveCount(0);
  await expect.poll(() => onServer(account)).toMatchObject([{ deleted: true }]);
  expect(JSON.stringify(await onServer(account))).not.toContain('words');
});

test('a draft over the limit is kept whole, through a refusal and a relaunch', async ({
  page,
  join,
}) => {
  await join();
  const long = 'A calm day. '.repeat(170);
  await reflect(page, long);
  await expect(shown(page, /holds up to 2000 characters/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
  await button(page, /^Finish your reflection/).waitFor();
  await page.reload();
  await button(page, /^Finish your reflection/).click();
  await expect(thoughts(page)).toHaveValue(long);
});

test('2,000 characters at 200% text on a small screen leave Save in reach', async ({
  page,
  join,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await join();
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await button(page, 'New reflection').click();
  await thoughts(page).fill('Calm day. '.repeat(200));
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await button(page, 'Save').click();
  await expect(shown(page, 'Your reflection is saved')).toBeVisible();
});

test('a risky reflection written offline shows the card, is saved, and unlocks the tools', async ({
  page,
  join,
}) => {
  await page.clock.install();
  const account = await join();
  await page.context().setOffline(true);
  await startUrge(page, { type: 'Binge' });
  await page.clock.fastForward('10:15');
  await rateUrge(page, 2, 'Rode it out');
  await thoughts(page).fill('Work was fine. I don’t want to be alive any more.');
  await button(page, 'Save').click();
  await expect(shown(page, 'Your reflection is saved')).toBeVisible();
  await expect(page.getByRole('alert', { name: 'Crisis help' })).toContainText('Samaritans');
  await button(page, 'Done').click();

  await startUrge(page);
  await page.context().setOffline(false);
  await expect.poll(async () => (await account.api('GET', '/account')).crisisUntil).not.toBeNull();
});
