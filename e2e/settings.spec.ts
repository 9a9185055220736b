import { readFile } from 'node:fs/promises';

import type { ServiceInfo } from '@companion/core/model/service';
import type { Page } from '@playwright/test';

import { button, expect, shown, test } from './kit';
import { createAccount } from './kit/accounts';

async function reflect(page: Page, feeling: string): Promise<void> {
  await button(page, 'New reflection').click();
  await page.getByRole('checkbox', { name: feeling }).click();
  await button(page, 'Save').click();
  await button(page, 'Done').click();
}

async function download(page: Page, label: string | RegExp) {
  const arriving = page.waitForEvent('download');
  await button(page, label).click();
  const file = await arriving;
  const text = await readFile(await file.path(), 'utf8');
  return { name: file.suggestedFilename(), text, contents: JSON.parse(text) };
}

test('the export holds unsynced records too, and no token or other member', async ({
  page,
  join,
  server,
}) => {
  const stranger = await createAccount(server);
  const account = await join();
  const synced = page.waitForResponse('**/records/reflection/*');
  await reflect(page, 'Tired');
  await synced;
  await page.route('**/records/reflection/*', (route) => route.abort());
  await reflect(page, 'Sad');
  await button(page, 'Profile').click();

  const { name, text, contents } = await download(page, /^Export my data/);
  expect(name).toMatch(/^companion-[\d-]{10}\.json$/);
  expect(contents).toMatchObject({
    complete: true,
    user: { id: account.id },
    coachMessages: [],
    records: [{ syncState: 'synced' }, { syncState: 'local' }],
  });
  expect(text).not.toMatch(/token|eyJ/i);
  expect(text).not.toContain(stranger.id);
});

test('offline, the export says what it lacks, and deletion says that it needs a signal', async ({
  page,
  context,
  join,
}) => {
  await join();
  await context.setOffline(true);
  await reflect(page, 'Sad');
  await button(page, 'Profile').click();
  await button(page, /^Export my data/).click();
  await expect(shown(page, /Coach messages and community activity need a signal/)).toBeVisible();
  const { name, contents } = await download(page, 'Export what is here');
  expect(name).toMatch(/-partial\.json$/);
  expect(contents).toMatchObject({ complete: false, records: [{ syncState: 'local' }] });

  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(shown(page, /Check your signal/)).toBeVisible();
  await expect(page.getByLabel('Alias')).toBeVisible();
});

test('a failed purchase changes nothing, and one that works can be managed', async ({
  page,
  join,
}) => {
  await join();
  await button(page, 'Profile').click();
  await button(page, 'Subscription. Free plan').click();
  await page.getByRole('radio', { name: /a year/ }).click();
  await expect(shown(page, /Renews every year at £10.00/)).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(shown(page, /no earlier purchase/)).toBeInViewport();
  await page.route('**/billing/local/purchase', (route) => route.abort(), { times: 1 });
  await button(page, 'Subscribe').click();
  await expect(shown(page, /could not reach the server/)).toBeInViewport();
  await button(page, 'Not now').click();

  await button(page, 'Subscription. Free plan').click();
  await button(page, 'Subscribe').click();
  await button(page, 'Manage subscription').click();
  await expect(shown(page, /This is a test subscription/)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, /^Subscription\. Active, paid until/).click();
  await expect(shown(page, /You are subscribed/)).toBeVisible();
  await expect(button(page, 'Subscribe')).toHaveCount(0);
});

test('where the stores sell, a browser points to the phone app and to both stores', async ({
  page,
  join,
}) => {
  await page.route('**/service', async (route) => {
    const reply = (await (await route.fetch()).json()) as { data: ServiceInfo };
    reply.data.billing = { kind: 'store', productIds: { apple: ['month'], google: ['month'] } };
    await route.fulfill({ json: reply });
  });
  const { api } = await join();
  await page.goto('/paywall?reason=community');
  await expect(shown(page, /Posting and commenting come with a subscription/)).toBeVisible();
  await expect(shown(page, /bought and restored in the phone app/)).toBeVisible();
  await expect(button(page, 'Subscribe')).toHaveCount(0);

  await api('POST', '/billing/local/purchase', { productId: 'local.monthly' });
  await page.goto('/settings');
  await button(page, /^Subscription\. Active/).waitFor();
  await button(page, 'Manage subscription').click();
  await expect(button(page, 'Open the App Store')).toBeVisible();
  await expect(button(page, 'Open Google Play')).toBeVisible();
});

test('Welcome says that Apple and Google are not available, and asks no other host', async ({
  page,
  server,
}) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.goto('/');
  await expect(button(page, 'Continue with Apple')).toBeDisabled();
  await expect(button(page, 'Continue with Google')).toBeDisabled();
  await expect(shown(page, /Apple and Google sign-in are not available/)).toBeVisible();
  expect([...origins]).toEqual([server.url]);
});
