import type { Page } from '@playwright/test';

import { button, expect, openHistory, shown, test } from './kit';
import { pickUrge, rateUrge, sessionsOf, startUrge, timer } from './kit/urge';

declare global {
  interface Window {
    phone: { buzzes: number; wakeLocks: number };
  }
}

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const phone = (window.phone = { buzzes: 0, wakeLocks: 0 });
    navigator.vibrate = () => Boolean((phone.buzzes += 1));
    const request = async () => {
      phone.wakeLocks += 1;
      return { release: () => (phone.wakeLocks -= 1) };
    };
    Object.defineProperty(navigator, 'wakeLock', { value: { request } });
  }),
);

const phone = (page: Page) => page.evaluate(() => window.phone);

async function setLocked(page: Page, locked: boolean) {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    locked ? 'hidden' : 'visible',
  );
}

async function finishAndGoHome(page: Page) {
  await button(page, 'Finish').click();
  await rateUrge(page, 3, 'Rode it out');
  await button(page, 'Skip').click();
  await expect(page).toHaveURL('/');
}

async function expectPaywall(page: Page) {
  await page.goto('/urge');
  await button(page, 'Start').click();
  await expect(page).toHaveURL(/\/paywall/);
}

test('locked at 2:00 for five minutes, it shows 7:00 with no burst of cues', async ({
  page,
  join,
}) => {
  await page.clock.install();
  await join();
  await startUrge(page, { tool: 'Paced breathing' });
  await expect.poll(async () => (await phone(page)).buzzes).toBeGreaterThan(0);
  await page.clock.fastForward('02:00');

  await setLocked(page, true);
  await page.clock.runFor(1000);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  const { buzzes } = await phone(page);
  await page.clock.fastForward('05:00');
  expect(await phone(page)).toEqual({ buzzes, wakeLocks: 0 });

  await setLocked(page, false);
  await page.clock.runFor(500);
  await expect(timer(page)).toHaveText(/^7:\d\d of 10:00$/);
  expect((await phone(page)).buzzes - buzzes).toBeLessThanOrEqual(2);
});

test('the screen is kept awake, and released on every way out', async ({ page, join }) => {
  await join();
  const expectLocks = (count: number) =>
    expect.poll(async () => (await phone(page)).wakeLocks).toBe(count);
  await startUrge(page);
  const exits = [
    [['Pause'], 'Resume'],
    [['Get help now'], 'Back'],
    [['Finish'], 'Back'],
    [['Back', 'Step away'], 'Back to your session'],
  ] as const;
  for (const [ways, wayBack] of exits) {
    await expectLocks(1);
    for (const way of ways) await button(page, way).click();
    await expectLocks(0);
    await button(page, wayBack).click();
  }
  await expectLocks(1);
  await button(page, 'Back').click();
  await button(page, 'End session').click();
  await expectLocks(0);
});

test('killed mid-session, it resumes', async ({ page, join, server }) => {
  await page.clock.install();
  const account = await join();
  await startUrge(page, { type: 'Purge' });
  await page.clock.fastForward('03:00');
  await expect.poll(() => sessionsOf(account)).toMatchObject([{ outcome: null }]);

  await page.goto('about:blank');
  await page.clock.fastForward('02:00');
  await page.goto(server.url);
  await expect(timer(page)).toHaveText(/^5:\d\d of 10:00$/);
  await finishAndGoHome(page);
  await expect.poll(() => sessionsOf(account)).toMatchObject([{ outcome: 'rode_out' }]);
});

for (const away of ['locked', 'killed']) {
  test(`${away} for 31 minutes, it is kept as not finished`, async ({ page, join, server }) => {
    await page.clock.install();
    const account = await join();
    await startUrge(page);
    await expect.poll(() => sessionsOf(account)).toHaveLength(1);

    await (away === 'locked' ? setLocked(page, true) : page.goto('about:blank'));
    await page.clock.fastForward('31:00');
    await (away === 'locked' ? setLocked(page, false) : page.goto(server.url));

    await expect(button(page, 'I have an urge')).toBeVisible();
    await expect.poll(() => sessionsOf(account)).toMatchObject([{ outcome: 'abandoned' }]);
    await openHistory(page);
    await expect(shown(page, /Not finished/)).toBeVisible();
  });
}

test('an outcome given on another phone is not overwritten by abandonment', async ({
  page,
  join,
}) => {
  await page.clock.install();
  const account = await join();
  await startUrge(page);
  await expect.poll(() => sessionsOf(account)).toHaveLength(1);
  const [running] = await sessionsOf(account);
  const { id, type, ...fields } = running!;
  const updatedAt = new Date().toISOString();
  await account.api('PUT', `/records/${type}/${id}`, { ...fields, outcome: 'partly', updatedAt });

  await page.reload();
  await expect(button(page, 'I have an urge')).toBeVisible();
  await page.clock.fastForward('31:00');
  await openHistory(page);
  await expect(button(page, /Binge.*Partly/)).toBeVisible();
});

test('a cold start with no signal and a long-expired token opens the tools', async ({
  page,
  join,
}) => {
  await page.clock.install();
  await join();
  // A phone holds the app's own files, so only calls to the server are cut off.
  await page.route('**', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await page.clock.fastForward('48:00:00');
  await page.reload();
  await startUrge(page);
  await finishAndGoHome(page);
  await expect(button(page, 'I have an urge')).toBeVisible();
});

test('a double tap on Start makes one session', async ({ page, join }) => {
  const account = await join({ subscribed: true });
  await pickUrge(page);
  await button(page, 'Start').evaluate((start: HTMLElement) => {
    start.click();
    start.click();
  });
  await finishAndGoHome(page);
  await expect.poll(() => sessionsOf(account)).toMatchObject([{ outcome: 'rode_out' }]);
});

for (const [hours, date, midnight] of [
  [23, '2026-03-29', '2026-03-29T00:00:00Z'],
  [25, '2026-10-25', '2026-10-24T23:00:00Z'],
] as const) {
  test(`a ${hours}-hour day has one free session, and midnight interrupts none`, async ({
    page,
    join,
  }) => {
    const minutesIn = (minutes: number) => Date.parse(midnight) + minutes * 60_000;
    await page.clock.install({ time: minutesIn(-3) });
    const account = await join();
    await startUrge(page);
    await page.clock.fastForward('05:00');
    await finishAndGoHome(page);
    await startUrge(page);
    await finishAndGoHome(page);

    await page.clock.setSystemTime(minutesIn(hours * 60 - 10));
    await expectPaywall(page);
    await page.clock.setSystemTime(minutesIn(hours * 60 + 1));
    await page.goto('/urge');
    await button(page, 'Start').click();
    await expect(timer(page)).toBeVisible();
    await expect
      .poll(async () => (await sessionsOf(account)).filter((made) => made.localDate === date))
      .toHaveLength(1);
  });
}

test.describe('in the air', () => {
  // An empty zone leaves it to the test, which has to change it with the page open.
  test.use({ timezoneId: '' });

  test('a flight from Auckland to Kathmandu refills nothing and moves no date', async ({
    page,
    join,
  }) => {
    const device = await page.context().newCDPSession(page);
    const landIn = (timezoneId: string) =>
      device.send('Emulation.setTimezoneOverride', { timezoneId });
    await landIn('Pacific/Auckland');
    await page.clock.install({ time: '2026-12-06T10:00:00Z' });
    const account = await join();
    await startUrge(page);
    await finishAndGoHome(page);
    await page.clock.fastForward('02:00:00');
    await startUrge(page);
    await finishAndGoHome(page);
    const dates = async () => (await sessionsOf(account)).map((made) => made.localDate).sort();
    await expect.poll(dates).toEqual(['2026-12-06', '2026-12-07']);

    await landIn('Asia/Kathmandu');
    await expectPaywall(page);
    await page.clock.fastForward('12:00:00');
    await expectPaywall(page);
    await page.goto('/');
    await expect(shown(page, /2 days/)).toBeVisible();
    expect(await dates()).toEqual(['2026-12-06', '2026-12-07']);
  });
});
