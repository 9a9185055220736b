import type { Page } from '@playwright/test';

import { button, expect, shown, test } from './kit';
import { radio, rateUrge, sessionsOf, startUrge, timer } from './kit/urge';

const TOOLS = ['Urge surfing', 'Paced breathing', 'Delay and distract', 'Eat regularly'];
const MEAL = ['I’ve got something', 'I’ve started', 'I’ve finished eating', 'Plan my next meal'];

test.beforeEach(({ page }) => page.clock.install());

/** Does something, and waits for the step's words to follow. */
async function expectNewStep(page: Page, action: () => Promise<void>) {
  const step = page.getByTestId('step');
  const before = await step.innerText();
  await action();
  await expect(step).not.toHaveText(before);
}

for (const type of ['Binge', 'Restrict', 'Purge', 'Other']) {
  test(`every tool for ${type} runs from start to finish offline`, async ({ page, join }) => {
    const account = await join({ subscribed: true });
    const tools = TOOLS.filter((tool) => type !== 'Restrict' || tool !== 'Delay and distract');
    await page.context().setOffline(true);

    for (const tool of tools) {
      const isMeal = tool === 'Eat regularly';
      const hungry = isMeal && type !== 'Restrict' ? 'Yes' : undefined;
      await startUrge(page, { type, intensity: 7, hungry, tool, minutes: 10 });
      for (const action of isMeal ? MEAL : []) {
        await expectNewStep(page, () => button(page, action).click());
      }
      await expectNewStep(page, () => page.clock.fastForward('05:00'));
      await page.clock.fastForward('05:00');
      await rateUrge(page, 4, type === 'Restrict' ? 'I ate' : 'Rode it out');
      await button(page, 'Skip').click();
    }

    expect(await sessionsOf(account)).toEqual([]);
    await page.context().setOffline(false);
    await expect
      .poll(() => sessionsOf(account))
      .toMatchObject(
        tools.map(() => ({ urgeType: type.toLowerCase(), outcome: 'rode_out', durationSec: 600 })),
      );
  });
}

test('breathing before a meal is short and leads into it', async ({ page, join }) => {
  await join();
  await startUrge(page, { type: 'Restrict', tool: 'Paced breathing' });
  await expect(timer(page)).toHaveText(/of 2:00$/);
  await button(page, 'Slower breaths').click();
  await expect(shown(page, /^12 sec/)).toBeVisible();
  await expectNewStep(page, () => page.clock.fastForward('00:25'));
  await expectNewStep(page, () => page.getByRole('checkbox', { name: 'Eyes open' }).click());
  await expect(shown(page, /^Breathe (in|out)$/)).toHaveCount(0);

  await page.clock.fastForward('02:00');
  await button(page, 'Go on to eating').click();
  await expect(button(page, 'I’ve got something')).toBeVisible();
});

test('ideas can be favourites, hidden or the member’s own, which are screened', async ({
  page,
  join,
}) => {
  await join();
  await startUrge(page, { type: 'Binge', tool: 'Delay and distract' });
  const idea = page.getByTestId('idea');
  const first = await idea.innerText();
  await button(page, 'Hide this idea').click();
  await expect(idea).not.toHaveText(first);
  await button(page, 'Another idea').click();
  const favourite = await idea.innerText();
  await button(page, 'Add to favourites').click();
  await expect(idea).toHaveText(favourite);

  await button(page, 'At home, worn out').click();
  await expect(button(page, 'Bring back 1 hidden idea')).toBeVisible();
  await page.getByLabel('Add your own').fill('I want to hurt myself');
  await button(page, 'Add idea').click();
  await expect(page.getByRole('dialog')).toContainText(/Samaritans|116 123/);
  await page.getByLabel('Add your own').fill('  Brush the dog ');
  await button(page, 'Add idea').click();
  await expect(idea).toHaveText('Brush the dog');

  await radio(page, 'Puzzle').click();
  await radio(page, 'Things to do').click();
  await expect(idea).toHaveText(favourite);
});

test('the puzzle can be solved from what a screen reader hears', async ({ page, join }) => {
  await join();
  await startUrge(page, { type: 'Binge', tool: 'Delay and distract' });
  await radio(page, 'Puzzle').click();
  const tiles = page.getByRole('group', { name: 'Puzzle' }).getByRole('button');
  const has = async (index: number, side: string) =>
    Boolean((await tiles.nth(index).getAttribute('aria-label'))?.includes(side));

  async function solveFrom(index: number): Promise<boolean> {
    if (index === 9) return true;
    const above = index >= 3 && (await has(index - 3, 'down'));
    const before = index % 3 > 0 && (await has(index - 1, 'right'));
    for (let turn = 0; turn < 4; turn += 1) {
      const fits =
        (await has(index, 'up')) === above &&
        (await has(index, 'left')) === before &&
        !(index % 3 === 2 && (await has(index, 'right'))) &&
        !(index >= 6 && (await has(index, 'down')));
      if (fits && (await solveFrom(index + 1))) return true;
      await tiles.nth(index).click();
    }
    return false;
  }
  await tiles.first().waitFor();
  await solveFrom(0);
  await button(page, 'Another one').click();
  await expect(tiles).toHaveCount(16);
});

test('discreet mode has no words, and keeps help one tap away', async ({ page, join }) => {
  await join();
  await startUrge(page);
  await button(page, 'Options').click();
  await button(page, /^Discreet mode/).click();
  await expect(shown(page, /\w/)).toHaveCount(0);
  await expect(button(page, 'Get help now')).toBeVisible();
  await button(page, 'Leave discreet mode').click();
  await expect(timer(page)).toBeVisible();
});

test('with reduced motion the shape fades and does not move', async ({ page, join }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await join();
  await startUrge(page, { tool: 'Paced breathing' });
  const shape = page.getByTestId('breathing-shape').first();
  const opacity = await shape.evaluate((node) => node.style.opacity);
  await expect(shape).not.toHaveCSS('opacity', opacity);
  await expect(shape).toHaveCSS('transform', 'none');
  await expect(page.locator('[aria-live]').getByText(/^Breathe (in|out)$/)).toBeVisible();
});
