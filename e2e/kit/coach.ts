import type { Locator, Page } from '@playwright/test';

import { button, expect } from '.';

export const field = (page: Page): Locator => page.getByLabel('Message to the coach');
export const myBubbles = (page: Page): Locator => page.getByTestId('member-bubble');
export const replies = (page: Page): Locator => page.getByRole('log').getByTestId('coach-bubble');
export const crisisCard = (page: Page): Locator => page.getByRole('alert', { name: 'Crisis help' });

export async function openCoach(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Coach' }).click();
  await page.getByText('The built-in coach answers here').waitFor();
}

export async function say(page: Page, text: string): Promise<void> {
  await field(page).fill(text);
  await button(page, 'Send').click();
}

export async function spendFreeMessages(page: Page): Promise<void> {
  for (let sent = 1; sent <= 5; sent += 1) {
    await say(page, 'Why do urges happen?');
    await expect(replies(page)).toHaveCount(sent);
  }
}
