import { setTimeout as sleep } from 'node:timers/promises';

import { atOnce } from '../../testing/apiClient';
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
} from './testing/community';

const server = serverForSuite();
let leaver, other, moderator;
beforeEach(async () => {
  [leaver, other] = await atOnce(2, () => server.signInSubscriber());
  moderator = await newModerator(server);
});
const heart = (member, id) => member.put(`/community/posts/${id}/reactions/heart`);

test('their words become "deleted member" with no body, and the counts stay right', async () => {
  const theirs = await newPost(leaver, { body: 'Private words', contentWarning: true });
  const others = await newPost(other);
  await newComment(leaver, others, { body: 'Private reply' });
  await Promise.all([heart(leaver, others), heart(other, others)]);
  await leaver.post(`/community/items/${others}/hide`);
  await other.post(`/community/items/${theirs}/block`);
  await leaver.delete('/account');

  const blank = { alias: 'deleted member', body: '', state: 'deleted', contentWarning: false };
  expect(await inFeed(other, theirs)).toMatchObject(blank);
  expect((await other.get(`/community/posts/${others}`)).data).toMatchObject({
    post: { commentCount: 1, reactions: { heart: 1 } },
    items: [blank],
  });
  const rows = await server.context.database.query('SELECT t::text FROM community_items t');
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`Private|${leaver.user.id}`));
});

test('a hidden item stays queued when its reporters, and then its author, leave', async () => {
  const id = await newPost(leaver);
  const reporters = await members(server, 3);
  for (const reporter of reporters) await report(reporter, id);
  await atOnce(3, (index) => reporters[index].delete('/account'));
  expect(await inQueue(moderator, id)).toMatchObject({ hidden: true, reasons: {} });
  await leaver.delete('/account');
  expect(await inQueue(moderator, id)).toMatchObject({ body: '', canSuspend: false });
  await decide(moderator, id, 'restore');
  expect([await inQueue(moderator, id), await inFeed(other, id)]).toEqual([undefined, undefined]);
});

test('a shown item leaves the queue with its last reporter, unless it was flagged', async () => {
  const [plain, flagged] = [await newPost(other), await newPost(other, { flaggedRisk: true })];
  await Promise.all([report(leaver, plain), report(leaver, flagged)]);
  await leaver.delete('/account');
  expect(await inQueue(moderator, plain)).toBeUndefined();
  expect(await inQueue(moderator, flagged)).toBeDefined();
});

test.each([1, 2, 3, 4])(
  'members who leave together, still writing, break nothing (%i)',
  async () => {
    const crowd = await atOnce(5, () => server.signInSubscriber());
    const ids = await atOnce(5, (index) => newPost(crowd[index]));
    await Promise.all(crowd.flatMap((member) => ids.map((id) => heart(member, id))));
    // Taking back a second reaction makes PostgreSQL check the post's author, who is leaving too.
    await Promise.all(
      crowd.flatMap((member) =>
        ids.map((id) => member.put(`/community/posts/${id}/reactions/strength`)),
      ),
    );
    const answers = await Promise.all(
      crowd.flatMap((member, index) => {
        const next = ids[(index + 1) % ids.length];
        return [
          sendComment(member, next),
          report(member, next),
          member.delete('/account'),
          member.put(`/community/posts/${next}/reactions/hug`),
          member.post(`/community/items/${next}/block`),
        ];
      }),
    );
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
    for (const id of ids) {
      const { post, items } = (await other.get(`/community/posts/${id}`)).data;
      expect(post).toMatchObject({ commentCount: items.length, reactions: { heart: 0, hug: 0 } });
      expect([post, ...items].filter(({ body }) => body !== '')).toEqual([]);
    }
  },
);

test('reactions taken back during the deletion fail neither it nor the counts', async () => {
  const ids = await atOnce(8, () => newPost(other));
  for (const member of await members(server, 8)) {
    await Promise.all(ids.map((id) => heart(member, id)));
    const answers = await Promise.all([
      member.delete('/account'),
      ...ids.map(async (id, index) => {
        await sleep(2 * index);
        return member.delete(`/community/posts/${id}/reactions/heart`);
      }),
    ]);
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  }
  for (const id of ids) expect((await inFeed(other, id)).reactions.heart).toBe(0);
});

test('the export holds what they wrote and chose, and nothing of anyone else', async () => {
  const theirs = await newPost(leaver, { body: 'My post' });
  const others = await newPost(other, { body: 'Not for export' });
  await newComment(other, theirs, { body: 'Not for export' });
  await newComment(leaver, others, { body: 'My comment' });
  await Promise.all([heart(leaver, others), report(leaver, others), report(other, theirs)]);
  await leaver.post(`/community/items/${others}/hide`);
  await leaver.post(`/community/items/${others}/block`);
  const { data } = await leaver.get('/account/export');
  expect(data).toMatchObject({
    posts: [{ id: theirs, body: 'My post', topic: 'win' }],
    comments: [{ postId: others, body: 'My comment' }],
    reactions: [{ postId: others, kind: 'heart' }],
    reports: [{ targetType: 'post', targetId: others, reason: 'spam', status: 'open' }],
    hiddenItems: [others],
    blocks: [{ alias: other.user.alias }],
  });
  expect(JSON.stringify(data)).not.toMatch(new RegExp(`Not for export|${other.user.id}`));
});
