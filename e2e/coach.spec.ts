import { on, once } from 'node:events';

import type { CoachPage } from '@companion/core/model/coach';
import { WebSocket } from 'ws';

import { button, expect, shown, test } from './kit';
import type { TestAccount } from './kit/accounts';
import {
  crisisCard,
  field,
  myBubbles,
  openCoach,
  replies,
  say,
  spendFreeMessages,
} from './kit/coach';
import { squeeze } from './kit/inspection';
import { rateUrge } from './kit/urge';

const stored = async (account: TestAccount) =>
  (await account.api<CoachPage>('GET', '/coach/messages')).exchanges;

/** Sends "Message 1" and onwards from another phone. */
async function talk(url: string, { token }: TestAccount, count: number): Promise<void> {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/coach`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  let sent = 0;
  for await (const [frame] of on(socket, 'message')) {
    if (JSON.parse(String(frame)).type === 'typing') continue;
    if (++sent > count) break;
    socket.send(JSON.stringify({ type: 'user_message', id: `m${sent}`, text: `Message ${sent}.` }));
  }
  socket.close();
}

test('check 5: a sixth message opens the Paywall, is not sent, and stays in the field', async ({
  page,
  join,
}) => {
  const account = await join();
  await openCoach(page);
  await spendFreeMessages(page);
  await expect(shown(page, 'Free messages left today: 0')).toBeVisible();
  await say(page, 'I skipped a meal');
  await expect(page).toHaveURL(/\/paywall\?reason=coach/);
  await button(page, 'Not now').click();
  await expect(field(page)).toHaveValue('I skipped a meal');
  await expect(myBubbles(page)).toHaveCount(5);
  expect(await stored(account)).toHaveLength(5);
});

test('check 6: a risky message shows the crisis card and is stored as flagged', async ({
  page,
  join,
}) => {
  const account = await join({ subscribed: true });
  await openCoach(page);
  await say(page, 'I want to hurt myself');
  await expect(replies(page)).toHaveCount(1);
  await expect(crisisCard(page).getByRole('heading').first()).toBeInViewport();
  expect(await stored(account)).toMatchObject([
    { text: 'I want to hurt myself', flaggedRisk: true },
  ]);
  await page.reload();
  await expect(crisisCard(page).getByRole('heading').first()).toBeInViewport();
});

test('a risky sixth message gets the card and a reply, and no Paywall', async ({ page, join }) => {
  await join();
  await openCoach(page);
  await spendFreeMessages(page);
  await say(page, 'I want to kill myself');
  await expect(replies(page)).toHaveCount(6);
  await expect(crisisCard(page).getByRole('heading').first()).toBeInViewport();
  await expect(page).toHaveURL(/\/coach/);
  await expect(shown(page, /messages left/)).toHaveCount(0);
});

test('offline, nothing is queued and the crisis card still shows', async ({
  page,
  join,
  context,
}) => {
  const account = await join();
  await openCoach(page);
  await context.setOffline(true);
  await expect(shown(page, "You're offline — try an urge tool")).toBeVisible();
  await say(page, 'I skipped a meal');
  await expect(field(page)).toHaveValue('I skipped a meal');
  await expect(myBubbles(page)).toHaveCount(0);
  await say(page, 'I want to hurt myself');
  await expect(crisisCard(page).getByRole('heading').first()).toBeInViewport();

  await context.setOffline(false);
  await expect(shown(page, /You're offline/)).toHaveCount(0);
  await page.reload();
  await expect(crisisCard(page)).toBeVisible();
  expect(await stored(account)).toEqual([]);
  await button(page, 'Retry').click();
  await expect(replies(page)).toHaveCount(1);
});

test('a reply too tall for the screen is shown from its first line', async ({ page, join }) => {
  await join();
  await openCoach(page);
  await squeeze(page);
  for (const [sent, text] of ['I want to binge', 'Why do urges happen?'].entries()) {
    await say(page, text);
    await expect(replies(page)).toHaveCount(sent + 1);
    await expect(async () => {
      const [log, reply] = await Promise.all(
        [page.getByRole('log'), replies(page).first()].map((part) => part.boundingBox()),
      );
      expect((reply?.y ?? NaN) - (log?.y ?? NaN)).toBeCloseTo(12, -1);
    }).toPass({ timeout: 5000 });
  }
});

test('a reply can be reported and the conversation cleared', async ({ page, join }) => {
  const account = await join();
  await openCoach(page);
  await button(page, 'I want to binge').click();
  await button(page, 'Report this reply').click();
  await button(page, 'Report it').click();
  await expect(shown(page, 'The reply is reported')).toBeVisible();
  await button(page, 'Clear conversation').click();
  await button(page, 'Clear it').click();
  await expect(myBubbles(page)).toHaveCount(0);
  expect(await stored(account)).toEqual([]);
});

test('after a session, one tap tells the coach how it went', async ({ page, join }) => {
  await join();
  await page.goto('/urge?type=binge&from=coach');
  await button(page, 'Start').click();
  await button(page, 'Finish').click();
  await rateUrge(page, 3, 'Rode it out');
  await button(page, 'Back to the coach').click();
  await button(page, /^I used a tool for an urge to binge/).click();
  await expect(replies(page)).toHaveCount(1);
  await expect(button(page, /^I used a tool/)).toHaveCount(0);
});

test('a long thread keeps its place as older pages load, and is there with no signal', async ({
  page,
  join,
  server,
}) => {
  await talk(server.url, await join({ subscribed: true }), 70);
  const message = (number: number) => myBubbles(page).getByText(`Message ${number}.`);
  const scrollBackTo = (number: number) =>
    expect(async () => {
      await page.getByRole('log').hover();
      await page.mouse.wheel(0, -400);
      await expect(message(number)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  let release = (): void => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route(/before=/, (route) => held.then(() => route.continue()));

  await openCoach(page);
  await expect(message(70)).toBeInViewport();
  await scrollBackTo(41);
  await shown(page, 'Finding earlier messages').waitFor();
  await page.waitForTimeout(300);
  const place = await message(41).boundingBox();
  release();
  await message(40).waitFor();
  expect((await message(41).boundingBox())?.y).toBeCloseTo(place?.y ?? NaN, -1);
  await scrollBackTo(1);
  await expect(message(70)).not.toBeInViewport();
  await expect.poll(() => myBubbles(page).count()).toBeLessThan(40);

  await page.route('**/coach/messages*', (route) => route.abort());
  await page.routeWebSocket('**/coach', (socket) => socket.close());
  await page.reload();
  await expect(shown(page, "You're offline — try an urge tool")).toBeVisible();
  await expect(message(70)).toBeInViewport();
  await scrollBackTo(35);
  await say(page, 'I want to hurt myself');
  await expect(crisisCard(page).getByRole('heading').first()).toBeInViewport();
});
