import type { Locator, Page } from '@playwright/test';

import { button, expect, shown, test } from './kit';
import { squeeze } from './kit/inspection';
import { radio, sessionsOf, startUrge, timer } from './kit/urge';

const MOST_TABS = 40;
const title = (page: Page, name: string) => page.getByRole('heading', { name, level: 1 });

/** Tabs to the control and presses the key. Every stop on the way is uncovered, and has a ring. */
async function use(page: Page, control: Locator, key: string): Promise<void> {
  const focused = page.locator(':focus');
  await control.waitFor();
  for (let tabs = 0; tabs < MOST_TABS && !(await control.and(focused).count()); tabs++) {
    await page.keyboard.press('Tab');
    const fault = await page.evaluate(() => {
      const stop = document.querySelector(':focus:not(h1)');
      if (!stop) return null;
      const { x, y, width, height } = stop.getBoundingClientRect();
      // A browser scrolls only as far as a field's caret.
      const firstLine = stop.matches('textarea') ? 20 : height / 2;
      const isOnTop = stop.contains(document.elementFromPoint(x + width / 2, y + firstLine));
      const hasRing = getComputedStyle(stop).outlineStyle !== 'none';
      return isOnTop && hasRing ? null : stop.outerHTML;
    });
    expect(fault).toBeNull();
  }
  await expect(control).toBeFocused();
  await page.keyboard.press(key);
}

test('an urge is ridden out by keyboard alone, at 320 wide with 200% text', async ({
  page,
  join,
}) => {
  const account = await join();
  await squeeze(page);
  await expect(button(page, 'I have an urge')).toBeInViewport({ ratio: 1 });
  await use(page, button(page, 'I have an urge'), 'Enter');

  await expect(title(page, 'Right now')).toBeFocused();
  await use(page, radio(page, 'Purge'), 'Enter');
  await expect(radio(page, 'Purge')).toBeChecked();
  await page.keyboard.press('ArrowRight');
  await expect(radio(page, 'Other')).toBeFocused();
  await page.keyboard.press('Space');
  await use(page, page.getByRole('slider', { name: 'Intensity' }), 'End');
  await use(page, radio(page, /^Paced breathing/), 'Space');
  await use(page, button(page, 'Start'), 'Space');

  await expect(title(page, 'Paced breathing')).toBeFocused();
  const eyesOpen = page.getByRole('checkbox', { name: 'Eyes open' });
  await use(page, eyesOpen, 'Space');
  await expect(eyesOpen).toBeChecked();
  await use(page, button(page, 'Get help now'), 'Enter');
  await expect(title(page, 'Help now')).toBeFocused();
  await use(page, button(page, 'Back'), 'Enter');
  await expect(button(page, 'Get help now')).toBeFocused();

  await use(page, button(page, 'My plan'), 'Enter');
  await expect(title(page, 'My plan')).toBeFocused();
  await use(page, button(page, 'Close'), 'Escape');
  await expect(button(page, 'My plan')).toBeFocused();
  await use(page, button(page, 'Options'), 'Space');
  await use(page, button(page, 'Change tool'), 'Enter');
  await expect(title(page, 'Try another tool')).toBeFocused();
  await use(page, button(page, /^Urge surfing/), 'Enter');
  await expect(title(page, 'Urge surfing')).toBeFocused();
  await use(page, button(page, 'Options'), 'Enter');
  await use(page, button(page, /^Discreet mode/), 'Enter');
  await expect(button(page, 'Leave discreet mode')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(title(page, 'Urge surfing')).toBeFocused();
  await use(page, button(page, 'Finish'), 'Enter');

  await expect(title(page, 'And now?')).toBeFocused();
  await use(page, radio(page, '3'), 'Space');
  await use(page, button(page, 'Next'), 'Enter');
  await expect(title(page, 'How it went')).toBeFocused();
  await use(page, button(page, /^Rode it out/), 'Enter');
  await expect(title(page, 'Reflect')).toBeFocused();
  await use(page, button(page, 'Skip'), 'Enter');
  await expect(page.locator('main :focus')).toBeVisible();
  await expect
    .poll(() => sessionsOf(account))
    .toMatchObject([{ urgeType: 'other', intensityBefore: 10, intensityAfter: 3 }]);
});

test('tabs and switches answer to Space, and a tab left behind is out of reach', async ({
  page,
  join,
}) => {
  await join();
  await squeeze(page);
  const coach = page.getByRole('tab', { name: 'Coach' });
  await use(page, coach, 'Space');
  await expect(title(page, 'Coach')).toBeVisible();
  await expect(coach).toBeFocused();
  await use(page, button(page, 'Profile'), 'Enter');
  const hideStreak = page.getByRole('switch', { name: 'Hide my streak' });
  await use(page, hideStreak, 'Space');
  await expect(hideStreak).toBeChecked();
  await page.keyboard.press('Enter');
  await expect(hideStreak).not.toBeChecked();
});

test('the browser’s Back closes a dialog with its screen, and ends no session', async ({
  page,
  join,
}) => {
  await join();
  await startUrge(page);
  await button(page, 'Options').click();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL('/');
  await page.goForward();
  await expect(timer(page)).toBeVisible();
  await page.goBack();

  await page.getByRole('tab', { name: 'Coach' }).click();
  await button(page, 'I want to binge').click();
  await button(page, 'Clear conversation').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(shown(page, /^Streak/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
