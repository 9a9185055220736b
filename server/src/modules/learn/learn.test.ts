import { LESSONS } from '@companion/core/content/lessons/course';

import { serverForSuite } from '../../testing/testServer';

const server = serverForSuite();

test('a subscriber gets the whole course in order', async () => {
  expect((await (await server.signInSubscriber()).get('/lessons')).data).toEqual(LESSONS);
});

test('a free member gets every title, and the cards of free lessons only', async () => {
  const { data } = await (await server.signIn()).get('/lessons');
  expect(data.map(({ title, cards }) => [title, cards !== undefined])).toEqual(
    LESSONS.map(({ title, freeTier }) => [title, freeTier]),
  );
  expect((await server.guest.get('/lessons')).status).toBe(401);
});
