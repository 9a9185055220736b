import type { Account } from '@companion/core/model/account';
import type { Page } from '@playwright/test';

import { button, expect, shown, test } from './kit';
import { crisisCard } from './kit/coach';
import { card, openCommunity, post, postsBy, subscriber } from './kit/community';

const NUMBERS_MESSAGE = 'Please leave out numbers about weight or calories';
const field = (page: Page) => page.getByRole('textbox', { name: /^Your (post|comment)/ });

async function write(page: Page, words: string): Promise<void> {
  await openCommunity(page);
  await button(page, 'Compose').click();
  await field(page).fill(words);
}

/** The next post reaches the server, and its answer never comes back. */
const loseNextAnswer = (page: Page) =>
  page.route(
    '**/community/posts/*',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

test('check 8: a post with calories is blocked, and its draft is kept', async ({ page, join }) => {
  const account = await join({ subscribed: true });
  await write(page, 'I only had 1200 calories');
  await button(page, 'Post').click();
  await expect(shown(page, NUMBERS_MESSAGE)).toBeInViewport();
  await expect(field(page)).toHaveValue('I only had 1200 calories');
  expect(await postsBy(account)).toEqual([]);

  await field(page).fill('Today was <b>hard</b>, and I ate dinner');
  await page.getByRole('radio', { name: 'Win' }).click();
  await button(page, 'Post').click();
  await expect(card(page, 'Today was <b>hard</b>, and I ate dinner')).toContainText('You · Win');
  await expect(button(page, 'Open your unsent post')).toHaveCount(0);
});

test('a retry after a lost answer and a relaunch makes one post', async ({ page, join }) => {
  const account = await join({ subscribed: true });
  await write(page, 'Sent on a poor signal');
  await loseNextAnswer(page);
  await button(page, 'Post').click();
  await expect(shown(page, 'Your words are kept')).toBeVisible();
  await page.goto('/community');
  await button(page, 'Open your unsent post').click();
  await expect(field(page)).toHaveValue('Sent on a poor signal');
  await button(page, 'Post').click();
  await expect(shown(page, 'Your post is shared')).toBeVisible();
  await expect(card(page, 'Sent on a poor signal')).toHaveCount(1);
  expect(await postsBy(account)).toHaveLength(1);
});

test('words changed after a lost answer are kept, and sent only if asked', async ({
  page,
  join,
}) => {
  const account = await join({ subscribed: true });
  await write(page, 'First try');
  await loseNextAnswer(page);
  await button(page, 'Post').click();
  await expect(shown(page, 'Your words are kept')).toBeVisible();
  await field(page).fill('Second thoughts');
  await button(page, 'Post').click();
  await expect(shown(page, 'An earlier version of this was shared')).toBeVisible();
  expect(await postsBy(account)).toHaveLength(1);
  await button(page, 'Post').click();
  await expect(card(page, 'Second thoughts')).toBeVisible();
});

test('a free member meets the Paywall before writing', async ({ page, join }) => {
  await join();
  await openCommunity(page);
  await button(page, 'Compose').click();
  await expect(page).toHaveURL(/\/paywall\?reason=community/);
});

test('a draft outlasts the Paywall when a subscription has lapsed', async ({ page, join }) => {
  await join({ subscribed: true });
  await write(page, 'Written as it lapsed');
  const error = { code: 'subscription_required', message: 'Posting comes with a subscription.' };
  await page.route('**/community/posts/*', (route) =>
    route.fulfill({ status: 402, json: { success: false, error } }),
  );
  await button(page, 'Post').click();
  // Only this route pretends to a lapse, so the Paywall still finds a subscription.
  await button(page, 'Done').click();
  await expect(field(page)).toHaveValue('Written as it lapsed');
});

test('the crisis card shows for a refused post, and stays once it is shared', async ({
  page,
  join,
}) => {
  const account = await join({ subscribed: true });
  await write(page, 'I want to hurt myself. I ate 1200 calories');
  await button(page, 'Post').click();
  await expect(crisisCard(page).getByRole('heading').first()).toBeInViewport();
  await expect(shown(page, NUMBERS_MESSAGE)).toBeInViewport();

  await field(page).fill('I want to hurt myself');
  await button(page, 'Post').click();
  await expect(shown(page, 'It is shared, with a content warning')).toBeVisible();
  await expect(crisisCard(page).getByRole('heading').first()).toBeInViewport();
  expect(await postsBy(account)).toMatchObject([{ contentWarning: true }]);
  expect((await account.api<Account>('GET', '/account')).crisisUntil).not.toBeNull();
});

test('a comment’s draft outlasts leaving, and sending shows at once', async ({
  page,
  server,
  join,
}) => {
  await post(await subscriber(server, 'Calm Tide'), 'Does it get easier?');
  await join({ subscribed: true });
  await openCommunity(page);
  await button(card(page, 'Does it get easier?'), 'Comments').click();
  await button(page, 'Add a comment').click();
  await field(page).fill('It did for me');
  await button(page, 'Back').click();
  await button(page, 'Finish your comment').click();
  await button(page, 'Send comment').click();
  await expect(card(page, 'It did for me')).toHaveCount(1);
  await button(page, 'Back').click();
  await expect(button(card(page, 'Does it get easier?'), '1 comment')).toBeVisible();
});
