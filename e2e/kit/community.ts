import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import type { Item, Page as Listing } from '@companion/core/model/community';
import type { Locator, Page } from '@playwright/test';

import { button } from '.';
import { createAccount, signIn, type TestAccount } from './accounts';
import type { AppServer } from './server';

export async function openCommunity(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Community' }).click();
  await button(page, 'Compose').waitFor();
}

export async function visitAs(page: Page, server: AppServer, who: TestAccount): Promise<Page> {
  await signIn(page, server, who.email);
  await openCommunity(page);
  return page;
}

export const card = (page: Page, text: string): Locator =>
  page.getByRole('article').filter({ hasText: text, visible: true });

export const sheet = (page: Page): Locator => page.getByRole('dialog');

export async function openOptions(page: Page, text: string): Promise<void> {
  await button(card(page, text), /^Options for this/).click();
}

export async function post(author: TestAccount, body: string, fields = {}): Promise<string> {
  const id = randomUUID();
  await author.api('PUT', `/community/posts/${id}`, { topic: 'support', body, ...fields });
  return id;
}

export async function postsBy(author: TestAccount): Promise<Item[]> {
  const { items } = await author.api<Listing<Item>>('GET', '/community/posts');
  return items.filter((item) => item.mine);
}

export const subscriber = (server: AppServer, alias: string): Promise<TestAccount> =>
  createAccount(server, { subscribed: true, profile: { alias } });

/** Made as an operator would, with the server running. */
export async function createModerator(server: AppServer): Promise<TestAccount> {
  const account = await createAccount(server);
  const command = ['--import', 'tsx', 'server/src/operator.ts', 'moderator', 'add', account.email];
  await promisify(execFile)(process.execPath, command, { env: server.env });
  return account;
}
