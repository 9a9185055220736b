import { randomUUID } from 'node:crypto';

import { button, expect, shown, test } from './kit';
import { card, openCommunity, openOptions, post, sheet, subscriber } from './kit/community';

test('a free member opens a warning, reacts and takes it back', async ({ page, server, join }) => {
  await post(await subscriber(server, 'Kind Cedar'), 'Covered words', { contentWarning: true });
  await join();
  await openCommunity(page);
  const covered = card(page, 'Kind Cedar');
  await expect(covered).not.toContainText('Covered words');
  await button(covered, /^Content warning/).click();
  await expect(covered).toContainText('Covered words');

  await button(covered, 'React').click();
  const saved = page.waitForResponse('**/reactions/hug');
  await sheet(page).getByRole('switch', { name: /^Hug/ }).click();
  await saved;
  await page.reload();
  const hug = covered.getByRole('checkbox', { name: 'Hug, 1' });
  await expect(hug).toBeChecked();
  await hug.click();
  await expect(hug).toHaveCount(0);
});

test('a hide and a block show at once, and can be undone', async ({ page, server, join }) => {
  await post(await subscriber(server, 'Easy Fern'), 'One to hide');
  const unwelcome = await subscriber(server, 'Loud Comet');
  await post(unwelcome, 'Unwelcome once');
  await post(unwelcome, 'Unwelcome twice');
  await join();
  await openCommunity(page);
  await openOptions(page, 'Unwelcome twice');
  await button(sheet(page), /^Block Loud Comet/).click();
  await expect(sheet(page)).toHaveCount(0);
  await expect(card(page, 'Unwelcome')).toHaveCount(0);
  await openOptions(page, 'One to hide');
  await button(sheet(page), /^Hide/).click();
  await expect(sheet(page)).toHaveCount(0);
  await expect(card(page, 'One to hide')).toHaveCount(0);

  await button(page, 'Blocked and hidden').click();
  await button(page, 'Unblock').click();
  await expect(button(page, 'Unblock')).toHaveCount(0);
  await button(page, 'Show again').click();
  await expect(shown(page, 'Nothing blocked or hidden')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Unwelcome')).toHaveCount(2);
  await expect(card(page, 'One to hide')).toHaveCount(1);
});

test('an author deletes a post, and a closed account shows no body', async ({
  page,
  server,
  join,
}) => {
  const leaver = await subscriber(server, 'Warm Valley');
  await post(leaver, 'Words of someone who left');
  await leaver.api('DELETE', '/account');
  await post(await join({ subscribed: true }), 'I take this back');
  await openCommunity(page);
  await openOptions(page, 'I take this back');
  await button(sheet(page), 'Delete').click();
  await expect(sheet(page)).toHaveCount(0);
  await expect(card(page, 'I take this back')).toHaveCount(0);
  await expect(card(page, 'deleted member').first()).not.toContainText('Words of someone');
});

test('the feed and an opened thread are read-only without a signal, also after a relaunch', async ({
  page,
  context,
  server,
  join,
}) => {
  const author = await subscriber(server, 'Brave River');
  const id = await post(author, 'Read me on the train');
  await author.api('PUT', `/community/posts/${id}/comments/${randomUUID()}`, { body: 'Me too' });
  await join({ subscribed: true });
  await openCommunity(page);
  await button(card(page, 'Read me on the train'), '1 comment').click();
  await expect(card(page, 'Me too')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/community');

  // A browser needs the network for the page itself, so only the API is cut for the relaunch.
  await page.route('**/community/posts**', (route) => route.abort());
  await page.reload();
  await expect(card(page, 'Read me on the train')).toBeVisible();
  await context.setOffline(true);
  await expect(shown(page, 'You’re offline')).toBeVisible();
  await expect(button(page, 'Compose')).toBeDisabled();
  await expect(button(card(page, 'Read me on the train'), 'React')).toBeDisabled();
  await button(card(page, 'Read me on the train'), '1 comment').click();
  await expect(card(page, 'Me too')).toBeVisible();
  await expect(button(page, 'Add a comment')).toBeDisabled();
});

test('a topic’s feed pages as it is scrolled, and draws only what is near', async ({
  page,
  server,
  join,
}) => {
  const author = await subscriber(server, 'Patient Pebble');
  await post(author, 'The oldest question', { topic: 'question' });
  for (let i = 0; i < 27; i++) await post(author, 'A later question', { topic: 'question' });
  await post(author, 'Not a question', { topic: 'win' });
  await join();
  await openCommunity(page);
  await page.getByRole('radio', { name: 'Question' }).click();
  await expect(card(page, 'Not a question')).toHaveCount(0);
  await card(page, 'A later question').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(card(page, 'The oldest question')).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await page.getByRole('article').count()).toBeLessThan(20);
});

test('a sheet works from the keyboard', async ({ page, server, join }) => {
  await post(await subscriber(server, 'Steady Willow'), 'Reach me by keyboard');
  await join();
  await openCommunity(page);
  const options = button(card(page, 'Reach me by keyboard'), 'Options for this post');
  await options.press('Enter');
  await expect(sheet(page).getByRole('heading')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(sheet(page), 'Close')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(sheet(page), /^Report/)).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toHaveCount(0);
  await expect(options).toBeFocused();

  await options.click();
  await expect(button(sheet(page), 'Close')).toBeInViewport();
  await page.mouse.click(100, 40);
  await expect(sheet(page)).toHaveCount(0);
});
