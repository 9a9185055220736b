import { button, expect, shown, test } from './kit';
import { myBubbles, openCoach, replies, say } from './kit/coach';

test.use({ serverSettings: { COACH_TEST_MODE: 'silent-first' } });

test('check 11: after 30 silent seconds a message fails, and Retry brings the reply', async ({
  page,
  join,
}) => {
  await page.clock.install();
  await join();
  await openCoach(page);
  await say(page, 'I want to binge');
  await expect(page.getByLabel('The coach is typing')).toBeVisible();
  await page.clock.fastForward(30_000);
  await expect(shown(page, 'Failed: no reply came.')).toBeVisible();

  await button(page, 'Retry').click();
  await expect(replies(page)).toHaveCount(1);
  await expect(myBubbles(page)).toHaveCount(1);
  await expect(button(page, 'Retry')).toHaveCount(0);
  await expect(shown(page, 'Free messages left today: 4')).toBeVisible();
});
