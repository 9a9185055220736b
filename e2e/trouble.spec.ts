import { button, expect, shown, test } from './kit';
import { createAccount, signIn } from './kit/accounts';

test('an error while drawing a screen leaves crisis help in reach', async ({
  server,
  anotherPhone,
}) => {
  const page = await anotherPhone();
  await signIn(page, server, (await createAccount(server)).email);
  await button(page, /^History/).waitFor();
  // History's weekly chart needs this.
  await page.evaluate(() => {
    Date.prototype.getUTCDay = () => {
      throw new Error('A fault made by the test');
    };
  });
  await button(page, /^History/).click();
  await expect(shown(page, /Something went wrong on our side/)).toBeVisible();
  await expect(button(page, 'Call 999')).toBeVisible();
});

test('storage that will not open leaves crisis help in reach', async ({ page, join }) => {
  await join();
  await page.addInitScript(() => {
    IDBFactory.prototype.open = () => {
      throw new Error('A fault made by the test');
    };
  });
  await page.reload();
  await expect(shown(page, /Nothing has been erased/)).toBeVisible();
  await expect(button(page, 'Call 999')).toBeVisible();
});
