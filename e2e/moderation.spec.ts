import type { Account } from '@companion/core/model/account';
import { DAY_MS } from '@companion/core/model/time';

import { button, expect, shown, test } from './kit';
import { createAccount } from './kit/accounts';
import {
  card,
  createModerator,
  openCommunity,
  openOptions,
  post,
  sheet,
  subscriber,
  visitAs,
} from './kit/community';

test('check 9: three reports hide a post, and a moderator restores it', async ({
  page,
  server,
  anotherPhone,
}) => {
  test.slow();
  const words = 'A post that three people report';
  await post(await subscriber(server, 'Quiet Heron'), words);
  const moderator = await createModerator(server);

  let reader = page;
  for (const reason of ['Spam', 'Harmful advice', 'Spam']) {
    reader = await visitAs(await anotherPhone(), server, await createAccount(server));
    await openOptions(reader, words);
    await button(sheet(reader), /^Report/).click();
    await reader.getByRole('radio', { name: reason }).click();
    await button(reader, 'Send report').click();
    await expect(sheet(reader)).toHaveCount(0);
  }
  await expect(card(reader, words)).toHaveCount(0);
  await expect(button(reader, 'Moderation queue')).toHaveCount(0);

  await visitAs(page, server, moderator);
  await button(page, 'Moderation queue').click();
  await expect(card(page, words)).toContainText('Spam (2)');
  await expect(card(page, words)).toContainText('Harmful advice (1)');
  await button(card(page, words), 'Restore').click();
  await expect(button(card(page, words), 'Restore')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(button(card(page, words), 'React')).toBeVisible();
  await button(reader, 'Refresh').click();
  await expect(card(reader, words)).toBeVisible();
});

test('check 10: a suspended member’s Compose is disabled, with the end date', async ({
  page,
  server,
  join,
  anotherPhone,
}) => {
  test.slow();
  const words = 'A post that earns a suspension';
  const author = await join({ subscribed: true });
  const id = await post(author, words);
  const reporter = await createAccount(server);
  await reporter.api('POST', `/community/items/${id}/report`, { reason: 'harassment' });

  const staff = await visitAs(await anotherPhone(), server, await createModerator(server));
  await button(staff, 'Moderation queue').click();
  await button(card(staff, words), 'Suspend author').click();
  await button(staff, 'For 7 days').click();
  await expect(card(staff, words)).toHaveCount(0);

  const { user } = await author.api<Account>('GET', '/account');
  const end = Date.parse(user.suspendedUntil ?? '');
  expect(Math.round((end - Date.now()) / DAY_MS)).toBe(7);
  const date = await page.evaluate(
    (at) => new Date(at).toLocaleDateString(undefined, { dateStyle: 'long' }),
    end,
  );
  await openCommunity(page);
  await expect(button(page, 'Compose')).toBeDisabled();
  await expect(shown(page, `until ${date}`)).toBeVisible();
});
