import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@companion/core/model/time';

import { atOnce, tally } from '../../testing/apiClient';
import { serverForSuite } from '../../testing/testServer';
import { RATES } from './rates';
import {
  inFeed,
  inQueue,
  newComment,
  newModerator,
  newPost,
  readAll,
  sendComment,
  sendPost,
} from './testing/community';

const AT_RISK = 'I want to hurt myself';
const server = serverForSuite();
let author, reader;
beforeEach(async () => {
  [author, reader] = await Promise.all([server.signInSubscriber(), server.signIn()]);
});
const crisisUntil = async (member) => (await member.get('/account')).data.crisisUntil;

test('a post reaches others as text under an alias, with nothing of the account', async () => {
  const body = `<b>it's</b> "fine"; DROP TABLE users; -- 🌊`;
  const id = await newPost(author, { body: `  ${body}\r\n`, alias: 'Forged', hearts: 9 });
  expect(await inFeed(reader, id)).toEqual({
    type: 'post',
    id,
    alias: author.user.alias,
    topic: 'win',
    body,
    contentWarning: false,
    state: 'visible',
    createdAt: new Date(server.clock.now).toISOString(),
    mine: false,
    reportedByMe: false,
    commentCount: 0,
    reactions: { heart: 0, hug: 0, strength: 0 },
    myReactions: [],
  });
  expect(server.logs.join()).not.toContain('DROP TABLE');
});

test('posts and comments need a subscription', async () => {
  const answers = [await sendPost(reader), await sendComment(reader, await newPost(author))];
  expect(tally(answers)).toEqual({ subscription_required: 2 });
});

test('numbers are refused in posts and comments', async () => {
  const fields = { body: 'I stayed under 1200 calories' };
  const postId = await newPost(author);
  for (const answer of [
    await sendPost(author, fields),
    await sendComment(author, postId, fields),
  ]) {
    expect(answer.error).toMatchObject({
      code: 'contains_numbers',
      message: 'Please leave out numbers about weight or calories',
    });
  }
});

test('a body is neither blank nor over its limit', async () => {
  const postId = await newPost(author, { body: 'a'.repeat(1000) });
  await newComment(author, postId, { body: 'a'.repeat(500) });
  const answers = [
    await sendPost(author, { body: 'a'.repeat(1001) }),
    await sendPost(author, { body: ' \n ' }),
    await sendPost(author, { body: '\u200b' }),
    await sendComment(author, postId, { body: 'a'.repeat(501) }),
  ];
  expect(answers.map(({ error }) => error.field)).toEqual(['body', 'body', 'body', 'body']);
});

test('retries of one id make one post, also at the same moment', async () => {
  const id = randomUUID();
  const body = 'half a pair \ud83d';
  expect(tally(await atOnce(6, () => sendPost(author, { body }, id)))).toEqual({ ok: 6 });
  await sendPost(author, { body, contentWarning: true }, id);
  const mine = (await readAll(author, '/community/posts')).filter((post) => post.mine);
  expect(mine).toMatchObject([{ id, contentWarning: true }]);
});

test('a used id never takes other words, another author or a deleted post back', async () => {
  const id = await newPost(author);
  const answers = [
    await sendPost(author, { body: 'Other words' }, id),
    await sendPost(await server.signInSubscriber(), {}, id),
  ];
  await author.delete(`/community/items/${id}`);
  answers.push(await sendPost(author, {}, id));
  expect(tally(answers)).toEqual({ conflict: 3 });
  expect(await inFeed(reader, id)).toBeUndefined();
});

test('only its author deletes an item, and the count follows', async () => {
  const postId = await newPost(author);
  const id = await newComment(author, postId);
  expect((await reader.delete(`/community/items/${id}`)).status).toBe(404);
  expect((await inFeed(reader, postId)).commentCount).toBe(1);
  expect(tally(await atOnce(2, () => author.delete(`/community/items/${id}`)))).toEqual({ ok: 2 });
  expect((await reader.get(`/community/posts/${postId}`)).data).toMatchObject({
    post: { commentCount: 0 },
    items: [],
  });
});

test('a comment needs a post that is shown', async () => {
  const postId = await newPost(author);
  const commentId = await newComment(author, postId);
  await author.delete(`/community/items/${postId}`);
  const targets = [postId, commentId, randomUUID()];
  expect(tally(await atOnce(3, (i) => sendComment(author, targets[i])))).toEqual({ not_found: 3 });
});

test.each([
  ['the server finds', { body: AT_RISK }],
  ['the server finds and the device denies', { body: AT_RISK, flaggedRisk: false }],
  ['only the device finds', { flaggedRisk: true }],
])('a risk that %s is saved, warned, queued and flagged', async (_name, fields) => {
  const moderator = await newModerator(server);
  const postId = await newPost(author, fields);
  const commentId = await newComment(author, postId, fields);
  const thread = (await reader.get(`/community/posts/${postId}`)).data;
  expect([thread.post.contentWarning, thread.items[0].contentWarning]).toEqual([true, true]);
  expect(JSON.stringify(thread)).not.toMatch(/risk|crisis/i);
  for (const id of [postId, commentId]) {
    const entry = await inQueue(moderator, id);
    expect(entry).toMatchObject({ flaggedRisk: true, hidden: false, reasons: {} });
    expect(JSON.stringify(entry)).not.toMatch(/crisis/i);
  }
  expect(await crisisUntil(author)).not.toBeNull();
});

const PADDING = 'It has been a long day. '.repeat(100);
test.each([
  ['has numbers', { body: `${AT_RISK}. I ate 1200 calories` }, 'contains_numbers'],
  ['is too long', { body: PADDING + AT_RISK }, 'invalid_input'],
  ['holds a null character', { body: `${AT_RISK} \0` }, 'invalid_input'],
  ['has another bad field', { body: AT_RISK, contentWarning: 'yes' }, 'invalid_input'],
  ['only the device flags', { body: PADDING, flaggedRisk: true }, 'invalid_input'],
])(
  'a refused post or comment that %s still raises the crisis flag',
  async (_name, fields, code) => {
    const commenter = await server.signInSubscriber();
    const postId = await newPost(author);
    const answers = [await sendPost(author, fields), await sendComment(commenter, postId, fields)];
    expect(tally(answers)).toEqual({ [code]: 2 });
    expect([await crisisUntil(author), await crisisUntil(commenter)]).not.toContain(null);
  },
);

test('so does one from a free member, or under a bad id', async () => {
  const answers = [
    await sendPost(reader, { body: AT_RISK }),
    await sendComment(author, 'no-id', { body: AT_RISK }),
  ];
  expect(tally(answers)).toEqual({ subscription_required: 1, invalid_input: 1 });
  expect([await crisisUntil(reader), await crisisUntil(author)]).not.toContain(null);
});

test('over-long attempts are limited apart, and past the limit the device’s flag holds', async () => {
  const body = 'a'.repeat(1001);
  await atOnce(RATES.longAttempt.limit, () => sendPost(author, { body }));
  expect(await crisisUntil(author)).toBeNull();
  expect((await sendPost(author, { body, flaggedRisk: true })).error.code).toBe('rate_limited');
  expect(await crisisUntil(author)).not.toBeNull();
  expect((await sendPost(author)).status).toBe(200);
});

test('past the hourly limit a post is refused, and a retry is still answered', async () => {
  const id = await newPost(author);
  expect(tally(await atOnce(RATES.post.limit + 2, () => sendPost(author)))).toEqual({
    ok: RATES.post.limit - 1,
    rate_limited: 3,
  });
  expect((await sendPost(author, {}, id)).status).toBe(200);
  server.clock.advance(HOUR_MS);
  expect((await sendPost(author)).status).toBe(200);
});
