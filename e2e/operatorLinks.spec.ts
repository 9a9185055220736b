import { button, expect, test } from './kit';

const TERMS_URL = 'https://operator.example/terms';

test.use({
  serverSettings: {
    TERMS_URL,
    PRIVACY_URL: 'https://operator.example/privacy',
    CONTACT_URL: 'mailto:hello@operator.example',
  },
});

test('the operator’s links are in Settings and on the Paywall, with the server out of reach', async ({
  page,
  context,
  join,
}) => {
  await context.route(TERMS_URL, (route) => route.fulfill({ body: 'Terms' }));
  await join();
  await page.route('**/service', (route) => route.abort());
  for (const path of ['/settings', '/paywall']) {
    await page.goto(path);
    await expect(button(page, 'Privacy policy')).toBeVisible();
    await expect(button(page, 'Contact us')).toBeVisible();
  }
  const opening = context.waitForEvent('page');
  await button(page, 'Terms of use').click();
  await expect(await opening).toHaveURL(TERMS_URL);
});
