import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { createAccount, signIn, type AccountOptions, type TestAccount } from './accounts';
import { AppServer } from './server';

export { expect };

interface Fixtures {
  /** Makes an onboarded member and signs `page` in as them, ending on Home. */
  join: (options?: AccountOptions) => Promise<TestAccount>;
  /** A page in a browser of its own, as a second phone. */
  anotherPhone: () => Promise<Page>;
}

export const test = base.extend<
  Fixtures,
  { server: AppServer; serverSettings: Record<string, string> }
>({
  serverSettings: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverSettings }, use) => {
      const server = await new AppServer(serverSettings).start();
      await use(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },
  join: ({ page, server }, use) =>
    use(async (options) => {
      const account = await createAccount(server, options);
      await signIn(page, server, account.email);
      await button(page, 'I have an urge').waitFor();
      return account;
    }),
  anotherPhone: async ({ browser }, use) => {
    const pages: Page[] = [];
    await use(async () => {
      const page = await browser.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

/** Waits for History, since Home has buttons of the same names until it is covered. */
export async function openHistory(page: Page): Promise<void> {
  await button(page, /^History/).click();
  await page.getByRole('heading', { name: 'History', level: 1 }).waitFor();
}
