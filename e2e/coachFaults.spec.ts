import type { CoachPage } from '@companion/core/model/coach';

import { button, expect, shown, test } from './kit';
import { myBubbles, openCoach, replies, say } from './kit/coach';

for (const lost of ['user_message', 'coach_message']) {
  test(`the server killed with a ${lost} on its way answers once and charges once`, async ({
    page,
    join,
    server,
  }) => {
    let restarted: Promise<unknown> | undefined;
    await page.routeWebSocket('**/coach', (phone) => {
      const remote = phone.connectToServer();
      for (const [from, to] of [
        [phone, remote],
        [remote, phone],
      ] as const) {
        from.onMessage((frame) => {
          if (restarted || !frame.includes(`"${lost}"`)) return to.send(frame);
          restarted = server.stop('SIGKILL').then(() => server.start());
        });
      }
    });
    const account = await join();
    await openCoach(page);
    await say(page, 'I want to binge');
    await expect.poll(() => restarted).toBeDefined();

    // A restart within the 30 seconds needs no tap. A slower one needs Retry.
    await expect(async () => {
      if (await button(page, 'Retry').isVisible()) await button(page, 'Retry').click();
      await expect(replies(page)).toHaveCount(1, { timeout: 1000 });
    }).toPass();
    await expect(myBubbles(page)).toHaveCount(1);
    await expect(shown(page, 'Free messages left today: 4')).toBeVisible();
    expect((await account.api<CoachPage>('GET', '/coach/messages')).exchanges).toHaveLength(1);
  });
}
