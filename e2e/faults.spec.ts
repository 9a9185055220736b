import { randomUUID } from 'node:crypto';

import type { RecordPage } from '@companion/core/model/records';
import { HOUR_MS, toInstant } from '@companion/core/model/time';
import type { Page } from '@playwright/test';

import { button, expect, openHistory, shown, test } from './kit';
import type { TestAccount } from './kit/accounts';
import { field, openCoach, replies, say } from './kit/coach';
import { reflect, thoughts } from './kit/reflection';
import { rateUrge, sessionsOf, startUrge, timer } from './kit/urge';

declare global {
  interface Window {
    storageFull?: boolean;
  }
}

const COULD_NOT_STORE = /Your phone could not store that/;

async function fillStorage(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.storageFull = true;
    IDBObjectStore.prototype.put = function (...given) {
      if (window.storageFull) throw new DOMException('Full', 'QuotaExceededError');
      return put.apply(this, given);
    };
  });
}

async function reflectionsOf({ api }: TestAccount): Promise<string[]> {
  const { records } = await api<RecordPage>('GET', '/records');
  return records.flatMap((record) => ('thoughts' in record ? [record.thoughts] : [])).sort();
}

test('on a full device a failed save is shown, the words stay, and a later save makes one record', async ({
  page,
  join,
}) => {
  const account = await join();
  await fillStorage(page);
  await reflect(page, 'Words I must not lose');
  await expect(shown(page, COULD_NOT_STORE)).toBeVisible();
  await expect.poll(() => reflectionsOf(account)).toEqual(['Words I must not lose']);
  await expect(thoughts(page)).toHaveValue('Words I must not lose');

  await page.evaluate(() => (window.storageFull = false));
  await button(page, 'Save').click();
  await button(page, 'Done').waitFor();
  await page.goto('/history');
  await expect(shown(page, 'Words I must not lose')).toHaveCount(1);
  expect(await reflectionsOf(account)).toHaveLength(1);
});

test('on a full device an urge tool runs to its end and the coach answers', async ({
  page,
  join,
}) => {
  const account = await join();
  await fillStorage(page);
  await openCoach(page);
  await say(page, 'I want to binge');
  await expect(replies(page)).toHaveCount(1);
  await expect(field(page)).toHaveValue('');

  await page.getByRole('tab', { name: 'Home' }).click();
  await startUrge(page, { intensity: 8 });
  await expect(timer(page)).not.toHaveText(await timer(page).innerText());
  await button(page, 'Finish').click();
  await rateUrge(page, 3, 'Rode it out');
  await expect.poll(() => sessionsOf(account)).toMatchObject([{ outcome: 'rode_out' }]);
});

test('the server killed mid-sync, with a write stored and not answered, loses and doubles nothing', async ({
  page,
  join,
  context,
  server,
}) => {
  const account = await join();
  const written = ['First words', 'Second words', 'Third words'];
  await context.setOffline(true);
  for (const words of written) {
    await reflect(page, words);
    await button(page, 'Done').click();
  }
  await openHistory(page);

  const killed = new Promise<void>((resolve) => {
    void page.route(
      '**/records/reflection/*',
      async (route) => {
        await route.fetch();
        await server.stop('SIGKILL');
        await route.abort();
        resolve();
      },
      { times: 1 },
    );
  });
  await context.setOffline(false);
  await killed;
  await expect(shown(page, /Saved on this device/)).toHaveCount(3);

  await server.start();
  await expect(shown(page, /Synced/)).toHaveCount(3, { timeout: 70_000 });
  expect(await reflectionsOf(account)).toEqual(written);
});

test('a session that its phone never finished shows as not finished, and takes a late outcome', async ({
  page,
  join,
}) => {
  const account = await join();
  await page.clock.install();
  const path = `/records/urge-session/${randomUUID()}`;
  const startedAt = toInstant(Date.now());
  const session = {
    urgeType: 'binge',
    intensityBefore: 8,
    intensityAfter: null,
    toolId: 'urge-surfing',
    durationSec: 0,
    outcome: null,
    startedAt,
    endedAt: null,
  };
  await account.api('PUT', path, { ...session, updatedAt: startedAt });
  await page.goto('/history');
  await expect(shown(page, /In progress/)).toBeVisible();
  await page.clock.fastForward(2 * HOUR_MS);
  await expect(shown(page, /Not finished/)).toBeVisible();
  expect(await sessionsOf(account)).toMatchObject([{ outcome: null }]);

  const updatedAt = toInstant(Date.now());
  await account.api('PUT', path, { ...session, outcome: 'rode_out', updatedAt });
  await page.reload();
  await expect(shown(page, /Rode it out ·/)).toBeVisible();
});
