import type { Locator, Page } from '@playwright/test';

import { button } from '.';

export const thoughts = (page: Page): Locator => page.getByRole('textbox', { name: 'Thoughts' });

/** From Home or History, as far as pressing Save. */
export async function reflect(page: Page, words: string): Promise<void> {
  await button(page, 'New reflection').click();
  await thoughts(page).fill(words);
  await button(page, 'Save').click();
}
