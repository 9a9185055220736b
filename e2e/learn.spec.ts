import { LESSONS } from '@companion/core/content/lessons/course';
import type { Lesson } from '@companion/core/model/lesson';
import type { RecordPage } from '@companion/core/model/records';
import type { Locator, Page } from '@playwright/test';

import { button, expect, shown, test } from './kit';
import { signIn } from './kit/accounts';

function lessonWhere(matches: (lesson: Lesson) => boolean): Lesson {
  const lesson = LESSONS.find(matches);
  if (!lesson) throw new Error('No such lesson');
  return lesson;
}

const numbered = (order: number): Lesson => lessonWhere((lesson) => lesson.order === order);
const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();
const row = (page: Page, { order, title }: Lesson, state = ''): Locator =>
  button(page, `${order}. ${title}${state && `. ${state}`}`);

async function turn(page: Page, times: number): Promise<void> {
  for (let turned = 0; turned < times; turned++) await button(page, 'Next').click();
}

test('check 7: lesson 4 is locked until a purchase, which another phone restores', async ({
  page,
  join,
  server,
  anotherPhone,
}) => {
  const { email } = await join();
  const fourth = numbered(4);
  // Signed in before the purchase, and kept from looking its account up, so only Restore can unlock it.
  const other = await anotherPhone();
  await signIn(other, server, email);
  await openTab(other, 'Learn');
  await other.route('**/account', (route) => route.abort());

  await openTab(page, 'Learn');
  await expect(row(page, numbered(3))).toBeVisible();
  await row(page, fourth, 'Locked').click();
  await expect(page).toHaveURL(/paywall\?reason=lesson/);
  await button(page, 'Subscribe').click();
  await row(page, fourth).click();
  await expect(page.getByRole('heading', { name: fourth.title }).first()).toBeVisible();

  await row(other, fourth, 'Locked').click();
  await button(other, 'Restore purchases').click();
  await row(other, fourth).click();
  await expect(other.getByRole('heading', { name: fourth.title }).first()).toBeVisible();
});

test('a link to a locked or unknown lesson has a way on', async ({ page, join }) => {
  await join();
  await page.goto('/lesson/L04');
  await expect(page).toHaveURL(/paywall\?reason=lesson/);
  await button(page, 'Not now').click();
  await expect(button(page, 'I have an urge')).toBeVisible();
  await page.goto('/lesson/L99');
  await button(page, 'See all lessons').click();
  await expect(row(page, numbered(1))).toBeVisible();
});

test('lesson 1, finished offline with a wrong answer, feeds the streak and Home', async ({
  page,
  context,
  join,
}) => {
  const { api } = await join();
  const first = numbered(1);
  await context.setOffline(true);
  await button(page, `Next lesson: ${first.title}`).click();
  await turn(page, first.cards.length);
  for (const { text, explanation } of first.check.options.filter(({ correct }) => !correct)) {
    await page.getByRole('radio', { name: text }).click();
    await expect(shown(page, explanation)).toBeVisible();
  }
  await turn(page, 1);
  await expect(shown(page, first.evidence)).toBeVisible();
  await button(page, 'Mark complete').click();
  await expect(shown(page, 'Streak: 1 day')).toBeVisible();
  await expect(button(page, `Next lesson: ${numbered(2).title}`)).toBeVisible();

  await openTab(page, 'Learn');
  await row(page, first, 'Completed').click();
  await turn(page, first.cards.length + 1);
  await button(page, 'Done').click();
  await context.setOffline(false);
  await expect
    .poll(async () => (await api<RecordPage>('GET', '/records')).records, { timeout: 20_000 })
    .toMatchObject([{ type: 'lesson-progress', lessonId: first.id }]);
});

test('each kind of practice does something in the app', async ({ page, join }) => {
  await join({ subscribed: true });
  const reach = async (kind: Lesson['practice']['kind']): Promise<void> => {
    const lesson = lessonWhere(({ practice }) => practice.kind === kind);
    await page.goto(`/lesson/${lesson.id}`);
    await turn(page, lesson.cards.length + 1);
  };
  await reach('plan');
  await page.getByLabel('In your own words').fill('Step outside');
  await button(page, 'Add to my plan').click();
  await button(page, 'See my plan').click();
  await expect(shown(page, 'Step outside')).toBeVisible();
  await reach('tool');
  await button(page, 'Practise for two minutes').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await reach('reflection');
  await button(page, 'Write a reflection').click();
  await expect(page).toHaveURL(/reflection\?lessonId=L/);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('cards swipe, and a lesson resumes after a relaunch', async ({ page, context, join }) => {
    await join();
    const { title, cards } = numbered(1);
    await button(page, `Next lesson: ${title}`).click();
    await turn(page, 2);
    await button(page, 'Back one card').click();
    const screen = await context.newCDPSession(page);
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: 300, y: 400 }],
    });
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: 100, y: 405 }],
    });
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(shown(page, `3 of ${cards.length + 2}`)).toBeVisible();
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/');
    await expect(button(page, `Carry on reading: ${title}`)).toBeVisible();
    await page.reload();
    await button(page, `Carry on reading: ${title}`).click();
    await expect(shown(page, `3 of ${cards.length + 2}`)).toBeVisible();
  });
});
