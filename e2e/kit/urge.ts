import type { LiveRecord, RecordPage } from '@companion/core/model/records';
import type { Locator, Page } from '@playwright/test';

import { button } from '.';
import type { TestAccount } from './accounts';

export interface UrgeChoices {
  type?: string;
  intensity?: number;
  hungry?: string;
  tool?: string;
  minutes?: number;
}

export const radio = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('radio', { name, exact: true });

export const timer = (page: Page): Locator => page.getByRole('timer');

/** From Home to the picker, with the given answers. */
export async function pickUrge(page: Page, choices: UrgeChoices = {}): Promise<void> {
  const { type, intensity, hungry, tool, minutes } = choices;
  await button(page, 'I have an urge').click();
  if (type) await radio(page, type).click();
  if (intensity) await page.getByRole('slider', { name: 'Intensity' }).fill(`${intensity}`);
  if (hungry) await radio(page, hungry).click();
  if (tool) await radio(page, new RegExp(`^${tool}`)).click();
  if (minutes) await page.getByRole('slider', { name: 'Minutes' }).fill(`${minutes}`);
}

/** From Home to a running tool. */
export async function startUrge(page: Page, choices: UrgeChoices = {}): Promise<void> {
  await pickUrge(page, choices);
  await button(page, 'Start').click();
  await timer(page).waitFor();
}

/** From the second rating to whatever follows the outcome. */
export async function rateUrge(page: Page, intensity: number, outcome: string): Promise<void> {
  await radio(page, `${intensity}`).click();
  await button(page, 'Next').click();
  await button(page, new RegExp(`^${outcome}\\.`)).click();
}

/** The member's sessions as the server holds them. */
export async function sessionsOf({ api }: TestAccount): Promise<LiveRecord<'urge-session'>[]> {
  const { records } = await api<RecordPage>('GET', '/records');
  return records.flatMap((record) =>
    !record.deleted && record.type === 'urge-session' ? [record] : [],
  );
}
