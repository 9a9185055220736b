import { randomUUID } from 'node:crypto';

import type { SignInResult } from '@companion/core/model/account';
import type { Reply } from '@companion/core/model/errors';
import type { Page } from '@playwright/test';

import type { AppServer } from './server';

export interface TestAccount {
  id: string;
  email: string;
  token: string;
  /** Calls the API as this member. Gives the reply's `data`, and throws on a refusal. */
  api: <T>(method: string, path: string, body?: unknown) => Promise<T>;
}

export interface AccountOptions {
  subscribed?: boolean;
  profile?: Record<string, unknown>;
}

export const newEmail = (): string => `${randomUUID()}@example.com`;

async function call<T>(url: string, method: string, body?: unknown, token?: string): Promise<T> {
  const response = await fetch(url, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const reply = (await response.json()) as Reply<T>;
  if (!reply.success) throw new Error(`${method} ${url}: ${JSON.stringify(reply.error)}`);
  return reply.data;
}

/** A member who has finished onboarding, made through the API. */
export async function createAccount(
  server: AppServer,
  options: AccountOptions = {},
): Promise<TestAccount> {
  const email = newEmail();
  await call(`${server.url}/auth/email/request`, 'POST', { email });
  const code = await server.codeFor(email);
  const { accessToken: token, user } = await call<SignInResult>(
    `${server.url}/auth/email/verify`,
    'POST',
    { email, code },
  );
  const api: TestAccount['api'] = (method, path, body) =>
    call(server.url + path, method, body, token);
  await api('PATCH', '/account', { onboarded: true, ...options.profile });
  if (options.subscribed)
    await api('POST', '/billing/local/purchase', { productId: 'local.monthly' });
  return { id: user.id, email, token, api };
}

/** Signs in through the screens, from Welcome. */
export async function signIn(page: Page, server: AppServer, email: string): Promise<void> {
  await page.goto(server.url);
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Sign-in code').fill(await server.codeFor(email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByLabel('Sign-in code').waitFor({ state: 'detached' });
}
