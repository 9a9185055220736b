import { randomUUID } from 'node:crypto';

import { button, expect, openHistory, shown, test } from './kit';
import { pickUrge, radio, rateUrge, sessionsOf, startUrge, timer } from './kit/urge';

test.beforeEach(({ page }) => page.clock.install());

test('check 2: a binge urge at 8, ridden out to 3, shows a drop of 5 in History', async ({
  page,
  join,
}) => {
  await join();
  await startUrge(page, { type: 'Binge', intensity: 8 });
  await expect(page.getByRole('heading', { name: 'Urge surfing' })).toBeVisible();
  await expect(timer(page)).toHaveText(/of 10:00$/);
  const shape = page.getByTestId('breathing-shape').first();
  const drawn = await shape.getAttribute('style');
  await expect(shape).not.toHaveAttribute('style', drawn ?? '');

  await page.clock.fastForward('10:00');
  await expect(button(page, 'Next')).toBeDisabled();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await rateUrge(page, 3, 'Rode it out');
  await button(page, 'Skip').click();
  await openHistory(page);
  await expect(button(page, /Binge.*Rode it out/)).toContainText(/drop of 5/i);
});

test('hunger puts eating first, and delay is never offered in place of food', async ({
  page,
  join,
}) => {
  await join({ profile: { patterns: ['restrict'] } });
  const tools = page.getByRole('radiogroup', { name: 'Tool' }).getByRole('radio');
  const eatingFirst = [/Eat regularly/, /Paced breathing/, /Urge surfing/];
  await pickUrge(page);
  await expect(radio(page, 'Restrict')).toBeChecked();
  await expect(tools).toHaveText(eatingFirst);

  await radio(page, 'Binge').click();
  await radio(page, /^Delay and distract/).click();
  await radio(page, 'Not sure').click();
  await expect(tools).toHaveText(eatingFirst);
  await expect(tools.first()).toBeChecked();
});

test('pausing, more time and another tool all stay one session', async ({ page, join }) => {
  const account = await join();
  await startUrge(page, { type: 'Binge', intensity: 9 });
  await page.clock.fastForward('02:00');
  await button(page, 'Check in').click();
  await radio(page, '7').click();
  await expect(page.getByRole('img', { name: 'Your wave: 9, then 7' })).toBeVisible();

  await button(page, 'Pause').click();
  await page.clock.fastForward('05:00');
  await button(page, 'Resume').click();
  await button(page, '+5 min').click();
  await expect(timer(page)).toHaveText(/^2:\d\d of 15:00$/);

  await button(page, 'Options').click();
  await button(page, 'Change tool').click();
  await button(page, /^Paced breathing/).click();
  await page.clock.fastForward('13:00');
  await rateUrge(page, 8, 'Rode it out');

  await expect(button(page, 'Talk to the coach')).toBeVisible();
  await button(page, 'Stay 5 more minutes').click();
  await page.clock.fastForward('05:00');
  await rateUrge(page, 4, 'Rode it out');
  await expect(page).toHaveURL(/\/reflection\?sessionId=/);
  await expect
    .poll(() => sessionsOf(account))
    .toMatchObject([
      {
        toolId: 'paced-breathing',
        durationSec: 1200,
        intensityAfter: 4,
        checkIns: [{ intensity: 7 }],
      },
    ]);
});

test('acting on an urge to purge leads to warning signs, a kind word and the next meal', async ({
  page,
  join,
}) => {
  const account = await join();
  await startUrge(page, { type: 'Purge' });
  await button(page, 'Options').click();
  await button(page, /^I acted on it/).click();

  await button(page, 'Yes, or I’m not sure').click();
  await expect(page).toHaveURL(/\/help\?kind=medical/);
  await button(page, 'Back').click();
  await button(page, 'None of these').click();
  await expect(shown(page, /doesn’t undo your work/)).toBeVisible();
  await button(page, 'Next').click();
  await radio(page, 'Usual time').click();
  await button(page, 'Continue').click();
  await expect(page).toHaveURL(/\/reflection/);
  await expect
    .poll(() => sessionsOf(account))
    .toMatchObject([{ outcome: 'acted', intensityAfter: null }]);
});

test('what has helped moves up, and is recalled in the session with the plan', async ({
  page,
  join,
}) => {
  const { api } = await join({ subscribed: true });
  const at = new Date().toISOString();
  await api('PUT', `/records/plan-item/${randomUUID()}`, {
    kind: 'reason',
    text: 'Mornings with the dog',
    createdAt: at,
    updatedAt: at,
  });
  for (const intensityBefore of [9, 9, 9]) {
    await api('PUT', `/records/urge-session/${randomUUID()}`, {
      urgeType: 'binge',
      intensityBefore,
      intensityAfter: 4,
      toolId: 'paced-breathing',
      durationSec: 600,
      outcome: 'rode_out',
      startedAt: at,
      endedAt: at,
      updatedAt: at,
    });
  }
  await page.reload();

  await pickUrge(page, { intensity: 8 });
  await expect(radio(page, /^Paced breathing. You rode it out the last 3 times/)).toBeChecked();
  await button(page, 'Start').click();
  await expect(shown(page, 'You’ve had this urge at 9 before, and you rode it out.')).toBeVisible();
  await button(page, 'My plan').click();
  await expect(page.getByRole('dialog')).toContainText('Mornings with the dog');
});

test('a session begun from the coach offers the way back to it', async ({ page, join }) => {
  await join();
  await page.goto('/urge?type=purge&from=coach');
  await expect(radio(page, 'Purge')).toBeChecked();
  await button(page, 'Start').click();
  await button(page, 'Finish').click();
  await button(page, 'Skip rating').click();
  await button(page, /^Rode it out/).click();
  await button(page, 'Back to the coach').click();
  await expect(page).toHaveURL(/\/coach/);
});

test('a second session in a day opens the Paywall, but a practice and a quick look are free', async ({
  page,
  join,
}) => {
  await join();
  await page.goto('/urge/practice?tool=urge-surfing');
  await timer(page).waitFor();
  await page.clock.fastForward('02:00');
  await button(page, 'Done').click();

  await startUrge(page);
  await button(page, 'Back').click();
  await button(page, 'End session').click();

  await startUrge(page);
  await button(page, 'Finish').click();
  await rateUrge(page, 2, 'Rode it out');
  await button(page, 'Skip').click();

  await pickUrge(page);
  await button(page, 'Start').click();
  await expect(page).toHaveURL(/\/paywall\?reason=tools/);
});

test('deleting the day’s session refunds nothing', async ({ page, join }) => {
  const account = await join();
  await startUrge(page);
  await button(page, 'Finish').click();
  await rateUrge(page, 2, 'Rode it out');
  await expect.poll(() => sessionsOf(account)).toMatchObject([{ outcome: 'rode_out' }]);
  const [session] = await sessionsOf(account);
  await account.api('DELETE', `/records/urge-session/${session?.id}`);

  await page.goto('/history');
  await expect(shown(page, /^No sessions yet/)).toBeVisible();
  await page.goto('/urge');
  await button(page, 'Start').click();
  await expect(page).toHaveURL(/\/paywall/);
});
