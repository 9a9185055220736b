import fc from 'fast-check';

import { REACTION_KINDS } from '@companion/core/model/community';

import { atOnce, tally } from '../../testing/apiClient';
import { serverForSuite } from '../../testing/testServer';
import { FEED, TOPIC_FEED } from './feed.repository';
import { PAGE_SIZE } from './paging';
import { inFeed, members, newComment, newPost, readAll } from './testing/community';

const server = serverForSuite();
let author, reader;
beforeEach(async () => {
  [author, reader] = await Promise.all([server.signInSubscriber(), server.signIn()]);
});
const idsOf = (items) => items.map(({ id }) => id);
const filters = async () => (await reader.get('/community/filters')).data;
const shownOf = async (ids) => {
  const shown = idsOf(await readAll(reader, '/community/posts'));
  return ids.filter((id) => shown.includes(id));
};

test('reading needs a token', async () => {
  expect((await server.guest.get('/community/posts')).status).toBe(401);
});

test('pages of a topic neither skip nor repeat while new posts arrive', async () => {
  const ids = [];
  for (let i = 0; i < PAGE_SIZE + 3; i++) ids.unshift(await newPost(author, { topic: 'question' }));
  const first = (await reader.get('/community/posts?topic=question')).data;
  await newPost(author, { topic: 'question' });
  await newPost(author, { topic: 'support' });
  const second = (await reader.get(`/community/posts?topic=question&cursor=${first.cursor}`)).data;
  expect(idsOf([...first.items, ...second.items])).toEqual(ids);
  expect(second.cursor).toBeNull();
});

test('comments come oldest first, in pages', async () => {
  const postId = await newPost(author);
  const ids = [];
  for (let i = 0; i < PAGE_SIZE + 1; i++) ids.push(await newComment(author, postId));
  expect(idsOf(await readAll(reader, `/community/posts/${postId}`))).toEqual(ids);
});

test('counts match the reactions held, after any taps at the same moment', async () => {
  const crowd = await members(server, 3);
  const tap = fc.tuple(fc.nat(2), fc.constantFrom(...REACTION_KINDS), fc.boolean());
  await fc.assert(
    fc.asyncProperty(fc.array(tap, { minLength: 5, maxLength: 20 }), async (taps) => {
      const id = await newPost(author);
      const answers = await Promise.all(
        taps.map(([who, kind, on]) =>
          crowd[who].call(on ? 'PUT' : 'DELETE', `/community/posts/${id}/reactions/${kind}`),
        ),
      );
      expect(tally(answers)).toEqual({ ok: taps.length });
      const seen = await atOnce(3, (who) => crowd[who].get(`/community/posts/${id}`));
      const held = seen.flatMap(({ data }) => data.post.myReactions);
      for (const kind of REACTION_KINDS) {
        expect(seen[0].data.post.reactions[kind]).toBe(held.filter((k) => k === kind).length);
      }
    }),
    { numRuns: 10 },
  );
});

test('a hidden post goes for that reader alone, until they bring it back', async () => {
  const id = await newPost(author);
  await reader.post(`/community/items/${id}/hide`);
  expect(await inFeed(reader, id)).toBeUndefined();
  expect(await inFeed(author, id)).toBeDefined();
  expect((await filters()).hiddenCount).toBe(1);
  await reader.delete('/community/filters/hidden');
  expect(await inFeed(reader, id)).toBeDefined();
});

test('a block covers posts and comments, not a namesake, and only its maker undoes it', async () => {
  const namesake = await server.signInSubscriber();
  await namesake.patch('/account', { alias: author.user.alias });
  const [theirs, other] = [await newPost(author), await newPost(namesake)];
  const commentId = await newComment(author, other);
  expect((await author.post(`/community/items/${theirs}/block`)).status).toBe(403);

  await atOnce(2, () => reader.post(`/community/items/${commentId}/block`));
  const { blocks } = await filters();
  expect(blocks).toMatchObject([{ alias: author.user.alias }]);
  expect(JSON.stringify(blocks)).not.toContain(author.user.id);
  await author.delete(`/community/filters/blocks/${blocks[0].id}`);
  expect(await shownOf([theirs, other])).toEqual([other]);
  expect(await readAll(reader, `/community/posts/${other}`)).toEqual([]);

  await reader.delete(`/community/filters/blocks/${blocks[0].id}`);
  expect(await shownOf([theirs, other])).toEqual([theirs, other]);
  expect((await filters()).blocks).toEqual([]);
});

test('a new alias does not get round a block, and is never tied to the old one', async () => {
  const postAs = async (alias) => {
    await author.patch('/account', { alias });
    return newPost(author);
  };
  const [earlier, blocked] = [await postAs('First Name'), await postAs('Second Name')];
  await reader.post(`/community/items/${blocked}/block`);
  const during = await postAs('Third Name');
  expect(await shownOf([earlier, blocked, during])).toEqual([earlier]);
  expect((await inFeed(reader, earlier)).alias).toBe('First Name');
  const { blocks } = await filters();
  expect(blocks).toMatchObject([{ alias: 'Second Name' }]);

  await reader.delete(`/community/filters/blocks/${blocks[0].id}`);
  const after = await newPost(author);
  expect(await shownOf([earlier, blocked, during, after])).toEqual([earlier, blocked, after]);
});

test('a page reads only its own rows, however many posts there are', async () => {
  const { database } = server.context;
  await database.query(
    `INSERT INTO community_items (id, user_id, alias, topic, body, created_at)
     SELECT gen_random_uuid(), $1, 'Fern', (ARRAY['win', 'struggle'])[1 + n % 2], 'Hello', now()
     FROM generate_series(1, 10000) n`,
    [author.user.id],
  );
  await database.query('ANALYZE community_items');
  const nodesOf = (plan) => [plan, ...(plan.Plans ?? []).flatMap(nodesOf)];
  for (const [statement, ...values] of [
    [FEED, reader.user.id, 5000],
    [TOPIC_FEED, reader.user.id, 5000, 'struggle'],
  ]) {
    const [row] = await database.query(`EXPLAIN (ANALYZE, FORMAT JSON) ${statement}`, values);
    const scans = nodesOf(row['QUERY PLAN'][0].Plan).filter(({ Alias }) => Alias === 'item');
    expect(scans).toMatchObject([{ 'Node Type': 'Index Scan', 'Actual Rows': PAGE_SIZE + 1 }]);
    expect(scans[0]['Rows Removed by Filter']).toBeLessThanOrEqual(2 * PAGE_SIZE);
  }
});
