import { randomUUID } from 'node:crypto';

import { LESSONS } from '@companion/core/content/lessons/course';
import type { Locator, Page } from '@playwright/test';

import { button, expect, shown, test as base } from './kit';
import { createAccount } from './kit/accounts';
import { crisisCard, openCoach, replies, say } from './kit/coach';
import {
  card,
  createModerator,
  openOptions,
  post,
  sheet,
  subscriber,
  visitAs,
} from './kit/community';
import { inspect, watchHosts } from './kit/inspection';
import { pickUrge, radio, rateUrge, startUrge, timer } from './kit/urge';

interface Tour {
  /** Presses each button in turn. */
  press: (...names: (string | RegExp)[]) => Promise<void>;
  /** Waits for the landmark, given as a locator or as its words, and inspects what is in front. */
  stop: (name: string, landmark: Locator | string | RegExp) => Promise<void>;
  /** Opens a dialog or sheet by its button, inspects it, and closes it with Escape. */
  peek: (name: string, opener: Locator | string | RegExp) => Promise<void>;
}

const isWords = (target: unknown) => typeof target === 'string' || target instanceof RegExp;
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

const test = base.extend<Tour>({
  page: async ({ page, server }, use) => {
    const hosts = watchHosts(page);
    await use(page);
    expect([...hosts]).toEqual([new URL(server.url).host]);
  },
  press: ({ page }, use) =>
    use(async (...names) => {
      for (const name of names) await button(page, name).click();
    }),
  stop: ({ page }, use) =>
    use(async (name, landmark) => {
      await (isWords(landmark) ? shown(page, landmark) : landmark).first().waitFor();
      await inspect(page, name);
    }),
  peek: ({ page, stop }, use) =>
    use(async (name, opener) => {
      await (isWords(opener) ? button(page, opener) : opener).click();
      await stop(name, sheet(page).getByRole('heading'));
      await page.keyboard.press('Escape');
      await expect(sheet(page)).toHaveCount(0);
    }),
});

// Nothing is then scanned halfway through a fade.
test.use({ reducedMotion: 'reduce' });

test('the way in, help and the account', async ({ page, server, press, stop, peek }) => {
  await page.goto('/');
  await stop('welcome', 'Continue with email');
  await press('Get help now');
  await stop('help', 'Call 999');
  await peek('help-country', /change country/);
  await press('Back', 'Continue with email', 'Send me a code');
  await stop('sign-in-problem', page.getByRole('alert'));
  const email = 'wren@a.test';
  await page.getByLabel('Email address').fill(email);
  await press('Send me a code');
  await page.getByLabel('Sign-in code').fill(await server.codeFor(email));
  await stop('sign-in-code', 'Send a new code');
  await press('Sign in');
  for (const step of [1, 2, 3, 4]) {
    await stop(`onboarding-${step}`, `Step ${step} of 4`);
    await press(step < 4 ? 'Next' : 'Finish');
  }
  await stop('paywall', button(page, 'Subscribe'));
  await press('Subscribe');
  await stop('home-empty', 'I have an urge');
  await press(/^History/);
  await stop('history-empty', button(page, 'Back'));
  await press('Back', 'Profile');
  await stop('profile', 'Hide my streak');
  await peek('profile-subscription', 'Manage subscription');
  await peek('profile-sign-out', 'Sign out');
  await peek('profile-delete', 'Delete account');
  await page.goto('/paywall?reason=tools');
  await stop('paywall-tools', 'Still here');
  await page.goto('/plan');
  await press(/^Add a reason/);
  await stop('plan', page.getByRole('textbox'));

  await page.addInitScript(() => {
    IDBFactory.prototype.open = () => {
      throw new Error('A fault made by the test');
    };
  });
  await page.reload();
  await stop('trouble', 'Nothing has been erased');
});

test('every tool and ending', async ({ page, join, press, stop, peek }) => {
  const changeTool = (name: RegExp) => press('Options', 'Change tool', name);
  await join({ subscribed: true });
  await pickUrge(page, { type: 'Purge', intensity: 8, tool: 'Urge surfing' });
  await stop('urge-picker', 'Start');
  await press('Start');
  await stop('urge-surfing', timer(page));
  await peek('urge-check-in', 'Check in');
  await peek('urge-plan', 'My plan');
  await peek('urge-options', 'Options');
  await peek('urge-leave', 'Back');
  await changeTool(/^Paced breathing/);
  await stop('urge-breathing', 'Eyes open');
  await press('Options', /^Discreet mode/);
  await stop('urge-discreet', button(page, 'Leave discreet mode'));
  await press('Leave discreet mode');
  await changeTool(/^Delay and distract/);
  await stop('urge-ideas', page.getByTestId('idea'));
  await peek('urge-idea-options', /^At home/);
  await radio(page, 'Puzzle').click();
  await stop('urge-puzzle', page.getByRole('group', { name: 'Puzzle' }));
  await changeTool(/^Eat regularly/);
  await stop('urge-meal-next', 'Usual time');
  await press('I’d like to eat now');
  await stop('urge-meal', 'I’ve got something');
  await peek('urge-meal-cautions', /^Diabetes/);

  await press('Finish');
  await stop('ending-rating', 'And now?');
  await radio(page, '9').click();
  await press('Next');
  await stop('ending-outcome', 'Any answer is okay');
  await press(/^Acted on it/);
  await stop('ending-signs', 'You first');
  await press('Yes, or I’m not sure');
  await stop('crisis-medical', crisisCard(page));
  await press('Back', 'None of these');
  await stop('ending-kind-word', 'Go gently');
  await press('Next');
  await stop('ending-next-meal', 'When will that be?');
  await press('Continue');
  await stop('ending-what-next', 'What next?');
});

test('records, lessons and the coach', async ({ page, context, join, press, stop, peek }) => {
  await join();
  await startUrge(page, { type: 'Binge', intensity: 8 });
  await press('Finish');
  await rateUrge(page, 3, 'Rode it out');
  await page.getByRole('checkbox', { name: 'Tired' }).click();
  await stop('reflection', 'Save');
  await press('Save');
  await stop('reflection-saved', 'Your reflection is saved');
  await press('Done');
  await stop('home', 'I have an urge');
  await press(/^History/);
  await stop('history', /Synced/);
  await press(/Binge.*Rode it out/);
  await stop('history-session', 'Changes are saved');
  await peek('history-delete', 'Delete session');
  await press('Done', 'Back');

  await tab(page, 'Learn').click();
  await stop('learn', button(page, /^1\. /));
  await press(/^1\. /);
  await stop('lesson-card', 'Lesson 1');
  await press(...(LESSONS[0]?.cards ?? []).map(() => 'Next'));
  await page.getByRole('radio').first().click();
  await stop('lesson-check', page.getByRole('radio', { checked: true }));
  await press('Next');
  await stop('lesson-practice', 'Mark complete');
  await press('Back');

  await openCoach(page);
  await stop('coach-empty', button(page, 'I want to binge'));
  await press('I want to binge');
  await stop('coach', replies(page));
  await peek('coach-report', 'Report this reply');
  await peek('coach-clear', 'Clear conversation');
  await context.setOffline(true);
  await stop('coach-offline', "You're offline");
  await say(page, 'I want to hurt myself');
  await stop('coach-crisis', crisisCard(page));
});

test('the community and its moderation', async ({ page, context, server, press, stop, peek }) => {
  const words = 'I sat with it for ten minutes and it passed.';
  const author = await subscriber(server, 'Wandering Kingfisher');
  const covered = await post(author, 'A hard night', { contentWarning: true });
  const id = await post(author, words, { topic: 'win' });
  await author.api('PUT', `/community/posts/${id}/comments/${randomUUID()}`, { body: 'Thank you' });
  await author.api('PUT', `/community/posts/${id}/reactions/heart`);
  const reporter = await createAccount(server);
  await reporter.api('POST', `/community/items/${covered}/report`, { reason: 'harassment' });
  const moderator = await createModerator(server);
  await moderator.api('POST', '/billing/local/purchase', { productId: 'local.monthly' });

  await visitAs(page, server, moderator);
  await stop('community', words);
  await peek('community-react', button(card(page, words), 'React'));
  await button(card(page, words), '1 comment').click();
  await stop('community-thread', 'Thank you');
  await press('Back', 'Moderation queue');
  await stop('community-queue', 'Suspend author');
  await peek('community-suspend', 'Suspend author');
  await press('Back');
  await openOptions(page, words);
  await stop('community-options', 'Ask a moderator');
  await press(/^Report/);
  await stop('community-report', 'Send report');
  await press('Close');
  await openOptions(page, words);
  await press(/^Hide\./, 'Blocked and hidden');
  await stop('community-blocked', 'Show again');
  await press('Show again', 'Back', 'Compose');

  const field = page.getByRole('textbox', { name: 'Your post' });
  await field.fill('I only had 1200 calories');
  await press('Post');
  await stop('compose-refused', 'Please leave out numbers');
  await peek('compose-discard', 'Discard draft');
  await field.fill('I want to hurt myself');
  await press('Post');
  await stop('compose-crisis', 'It is shared');
  await press('Done');
  await page.route('**/community/posts**', (route) => route.abort());
  await press('Refresh');
  await stop('community-failed', 'Try again');
  await context.setOffline(true);
  await stop('community-offline', 'You’re offline');
});
