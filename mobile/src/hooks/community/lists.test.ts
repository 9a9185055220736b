import { QueryClient } from '@tanstack/react-query';

import { afterSharing, withDraft } from './drafts';
import { addItem, dropItems, feedKey, itemsOf, keepCopies, threadKey } from './lists';

const post = (id, topic = 'win') => ({ type: 'post', id, topic, commentCount: 0 });
const list = (...pages) => ({
  pages: pages.map((items) => ({ items, cursor: null })),
  pageParams: pages.map(String),
});
const idsIn = (queries, key) => itemsOf(queries.getQueryData(key)).map(({ id }) => id);
const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

function newCache() {
  let held;
  return {
    read: async (slot) => (held ? JSON.parse(held) : slot.empty),
    write: async (_slot, value) => void (held = JSON.stringify(value)),
  };
}

async function launch(cache = newCache()) {
  const queries = new QueryClient();
  await keepCopies(queries, cache);
  return queries;
}

test('a new post leads the feeds that it belongs in, once', async () => {
  const queries = await launch();
  const keys = [null, 'win', 'question'].map(feedKey);
  for (const key of keys) queries.setQueryData(key, list([post('a')], [post('b')]));
  await addItem(queries, post('new'));
  await addItem(queries, post('new'));
  expect(keys.map((key) => idsIn(queries, key).join())).toEqual(['new,a,b', 'new,a,b', 'a,b']);
});

test('a new comment ends its thread, and is counted once everywhere', async () => {
  const queries = await launch();
  queries.setQueryData(feedKey(null), list([post('a')]));
  queries.setQueryData(threadKey('a'), list([post('a')]));
  const comment = { type: 'comment', id: 'c', postId: 'a' };
  await addItem(queries, comment);
  await addItem(queries, comment);
  expect(itemsOf(queries.getQueryData(feedKey(null)))).toMatchObject([{ commentCount: 1 }]);
  expect(itemsOf(queries.getQueryData(threadKey('a')))).toMatchObject([
    { commentCount: 1 },
    comment,
  ]);
});

test('an answer that set out before a change does not undo it', async () => {
  const queries = await launch();
  queries.setQueryData(feedKey(null), list([post('a'), post('b')]));
  const answers = [];
  const queryFn = () => new Promise((resolve) => answers.push(resolve));
  void queries.prefetchQuery({ queryKey: feedKey(null), queryFn });
  await dropItems(queries, ({ id }) => id === 'a');
  answers[0](list([post('a'), post('b')]));
  await nextTurn();
  expect(idsIn(queries, feedKey(null))).toEqual(['b']);
  expect(answers).toHaveLength(2);
});

test('a relaunch finds the latest lists, less what was removed, and nothing else', async () => {
  const cache = newCache();
  const before = await launch(cache);
  before.setQueryData(feedKey(null), list([post('a'), post('gone')], [], [], [post('far down')]));
  before.setQueryData(['moderation-queue'], list([post('queued')]));
  for (let n = 1; n <= 31; n++) {
    before.setQueryData(threadKey(`t${n}`), list([post(`t${n}`)]), { updatedAt: n });
  }
  await dropItems(before, ({ id }) => id === 'gone');
  await nextTurn();
  before.clear();

  const after = await launch(cache);
  expect(idsIn(after, feedKey(null))).toEqual(['a']);
  expect(['t1', 't2', 't31'].flatMap((id) => idsIn(after, threadKey(id)))).toEqual(['t2', 't31']);
  expect(after.getQueryData(['moderation-queue'])).toBeUndefined();
});

test('sharing removes only the words that were shared', () => {
  const sent = { id: 'one', postId: null, body: 'Sent' };
  const reply = { id: 'two', postId: 'a', body: 'Unsent' };
  expect(afterSharing([sent, reply], sent, 'fresh')).toEqual([reply]);
  const typedOn = withDraft([sent, reply], null, { ...sent, body: 'Sent, and more' });
  expect(afterSharing(typedOn, sent, 'fresh')).toEqual([
    { id: 'fresh', postId: null, body: 'Sent, and more' },
    reply,
  ]);
});
