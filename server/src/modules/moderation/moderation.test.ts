import { DAY_MS, toInstant } from '@companion/core/model/time';
import { FOR_GOOD } from '@companion/core/rules/community';

import { atOnce, tally } from '../../testing/apiClient';
import { serverForSuite } from '../../testing/testServer';
import {
  decide,
  inFeed,
  inQueue,
  members,
  newComment,
  newModerator,
  newPost,
  report,
  sendComment,
  sendPost,
} from '../community/testing/community';

const server = serverForSuite();
let author, moderator, reporters;
beforeEach(async () => {
  author = await server.signInSubscriber();
  moderator = await newModerator(server);
  reporters = await members(server, 3);
});
const reportByAll = (id) => atOnce(3, (index) => report(reporters[index], id));
async function suspend(id, decision) {
  await report(reporters[0], id);
  return decide(moderator, id, decision);
}

test('the third member’s report hides a post, and one member counts once', async () => {
  const id = await newPost(author);
  expect((await report(author, id)).status).toBe(403);
  await atOnce(3, () => report(reporters[0], id, 'harassment'));
  await report(reporters[1], id);
  expect(await inFeed(reporters[0], id)).toMatchObject({ reportedByMe: true });
  await report(reporters[2], id);
  expect(await inFeed(moderator, id)).toBeUndefined();
  expect((await moderator.get(`/community/posts/${id}`)).status).toBe(404);
  expect(await inQueue(moderator, id)).toEqual({
    id,
    type: 'post',
    alias: author.user.alias,
    body: expect.any(String),
    createdAt: expect.any(String),
    hidden: true,
    flaggedRisk: false,
    reasons: { harassment: 1, spam: 2 },
    canSuspend: true,
  });
});

test('three reports at the same moment always hide', async () => {
  const postId = await newPost(author);
  for (let round = 0; round < 15; round++) {
    for (const id of [await newPost(author), await newComment(author, postId)]) {
      expect(tally(await reportByAll(id))).toEqual({ ok: 3 });
      expect(await inQueue(moderator, id)).toMatchObject({ hidden: true, reasons: { spam: 3 } });
    }
  }
  expect((await inFeed(author, postId)).commentCount).toBe(0);
});

test('Restore shows it again, and those reporters cannot hide it twice', async () => {
  const postId = await newPost(author);
  const id = await newComment(author, postId);
  await reportByAll(id);
  await decide(moderator, id, 'restore');
  expect(tally(await reportByAll(id))).toEqual({ conflict: 3 });
  expect(await inQueue(moderator, id)).toBeUndefined();
  await report(await server.signIn(), id);
  expect(await inQueue(moderator, id)).toMatchObject({ hidden: false, reasons: { spam: 1 } });
  expect((await inFeed(author, postId)).commentCount).toBe(1);
});

test('Hide is final, and of two decisions at once only one counts', async () => {
  const id = await newPost(author);
  await report(reporters[0], id);
  expect(tally(await atOnce(2, () => decide(moderator, id, 'hide')))).toEqual({
    ok: 1,
    conflict: 1,
  });
  expect((await report(reporters[1], id)).status).toBe(404);
  expect([await inFeed(author, id), await inQueue(moderator, id)]).toEqual([undefined, undefined]);
  expect((await sendPost(author)).status).toBe(200);
});

test('the queue is for moderators, who cannot suspend themselves', async () => {
  const id = await newPost(moderator);
  const answers = [
    await suspend(id, 'suspend_week'),
    await author.get('/moderation/queue'),
    await decide(author, id, 'hide'),
  ];
  expect(tally(answers)).toEqual({ forbidden: 3 });
});

test('a permanent suspension is not shortened by a later one', async () => {
  const [first, second] = [await newPost(author), await newPost(author)];
  await suspend(first, 'suspend_permanently');
  await suspend(second, 'suspend_week');
  expect((await sendPost(author)).error).toMatchObject({ code: 'suspended', until: FOR_GOOD });
});

test('suspensions for a post and for its author’s comment on it both go through at once', async () => {
  for (let round = 0; round < 10; round++) {
    const writer = await server.signInSubscriber();
    const postId = await newPost(writer);
    const ids = [await newComment(writer, postId), postId];
    for (const id of ids) await report(reporters[0], id);
    const answers = await atOnce(2, (index) => decide(moderator, ids[index], 'suspend_week'));
    expect(tally(answers)).toEqual({ ok: 2 });
  }
});

test('suspension is said before the need to subscribe', async () => {
  const free = reporters[0];
  await server.context.accounts.suspend(free.user.id, FOR_GOOD);
  expect((await sendPost(free)).error.code).toBe('suspended');
});

test('a week’s suspension stops posts and comments, nothing else, and then ends', async () => {
  const [id, othersId] = [await newPost(author), await newPost(moderator)];
  await suspend(id, 'suspend_week');
  const until = toInstant(server.clock.now + 7 * DAY_MS);
  for (const answer of [await sendPost(author), await sendComment(author, othersId)]) {
    expect(answer).toMatchObject({ status: 403, error: { code: 'suspended', until } });
  }
  expect(await inFeed(author, id)).toBeUndefined();
  const allowed = [
    await author.get(`/community/posts/${othersId}`),
    await author.put(`/community/posts/${othersId}/reactions/hug`),
    await report(author, othersId),
    await author.get('/account/export'),
  ];
  expect(tally(allowed)).toEqual({ ok: 4 });

  server.clock.advance(7 * DAY_MS);
  expect((await sendPost(await server.signIn(author.email))).status).toBe(200);
});
