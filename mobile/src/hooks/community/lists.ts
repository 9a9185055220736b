import type { Item, Page, Post, Topic } from '@companion/core/model/community';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

import type { DeviceCache, Slot } from '@/services/contracts/deviceValues';

/** A feed, or a thread: its post followed by the comments. */
export type ListKey = readonly ['community', 'feed' | 'thread', string];
export type ListData = InfiniteData<Page<Item>, string>;

export const LISTS = { queryKey: ['community'] };
const FEEDS = { queryKey: ['community', 'feed'] };
export const feedKey = (topic: Topic | null): ListKey => ['community', 'feed', topic ?? ''];
export const threadKey = (postId: string): ListKey => ['community', 'thread', postId];

const COPIES: Slot<{ key: ListKey; data: ListData }[]> = { key: 'community-lists', empty: [] };
const KEPT_THREADS = 30;
/** How much of a list is stored, and kept fresh. A longer one waits until its reader asks. */
export const KEPT_PAGES = 3;

export function keptPagesOf<T>(data: InfiniteData<T, string>): InfiniteData<T, string> {
  return {
    pages: data.pages.slice(0, KEPT_PAGES),
    pageParams: data.pageParams.slice(0, KEPT_PAGES),
  };
}

const itemsIn = (data?: ListData): Item[] => data?.pages.flatMap((page) => page.items) ?? [];

/** A comment added here comes again in a later page. Its last place is the true one. */
export function itemsOf(data?: ListData): Item[] {
  const items = itemsIn(data);
  const lastPlace = new Map(items.map(({ id }, place) => [id, place]));
  return items.filter(({ id }, place) => lastPlace.get(id) === place);
}

export function findPost(queries: QueryClient, id: string): Post | undefined {
  return queries
    .getQueriesData<ListData>(LISTS)
    .flatMap(([, data]) => itemsIn(data))
    .find((item): item is Post => item.type === 'post' && item.id === id);
}

type PageEdit = (items: Item[], place: { key: ListKey; first: boolean; last: boolean }) => Item[];

function editPages(queries: QueryClient, lists: typeof LISTS, edit: PageEdit): void {
  for (const query of queries.getQueryCache().findAll(lists)) {
    const key = query.queryKey as ListKey;
    const data = queries.getQueryData<ListData>(key);
    if (!data) continue;
    const pages = data.pages.map((page, index, { length }) => ({
      ...page,
      items: edit(page.items, { key, first: index === 0, last: index === length - 1 }),
    }));
    // An edit is no reading, so it leaves the list's age alone.
    queries.setQueryData(key, { ...data, pages }, { updatedAt: query.state.dataUpdatedAt });
  }
}

/** A page already on its way would undo the change, so it is asked for again. */
async function change(queries: QueryClient, edit: PageEdit): Promise<void> {
  const interrupted = queries.getQueryCache().findAll({ ...LISTS, fetchStatus: 'fetching' });
  await queries.cancelQueries(LISTS);
  editPages(queries, LISTS, edit);
  void queries.refetchQueries({ predicate: (query) => interrupted.includes(query) });
}

export function changeItem(
  queries: QueryClient,
  id: string,
  edit: (item: Item) => Item,
): Promise<void> {
  return change(queries, (items) => items.map((item) => (item.id === id ? edit(item) : item)));
}

export function dropItems(queries: QueryClient, goes: (item: Item) => boolean): Promise<void> {
  return change(queries, (items) => items.filter((item) => !goes(item)));
}

export function countComment(queries: QueryClient, postId: string, step: number): Promise<void> {
  return changeItem(queries, postId, (item) =>
    item.type === 'post' ? { ...item, commentCount: item.commentCount + step } : item,
  );
}

/** Puts the member's new item where the server will list it, unless a list has it already. */
export async function addItem(queries: QueryClient, added: Item): Promise<void> {
  const lists = queries.getQueriesData<ListData>(LISTS);
  if (lists.some(([, data]) => itemsIn(data).some(({ id }) => id === added.id))) return;
  if (added.type === 'comment') await countComment(queries, added.postId, 1);
  await change(queries, (items, { key: [, kind, subject], first, last }) => {
    if (added.type === 'comment') {
      return last && subject === added.postId ? [...items, added] : items;
    }
    const listed = first && kind === 'feed' && (subject === '' || subject === added.topic);
    return listed ? [added, ...items] : items;
  });
}

/** What opening a post showed goes into the feeds too. Null if it has gone. */
export function correctFeeds(queries: QueryClient, id: string, post: Post | null): void {
  editPages(queries, FEEDS, (items) =>
    items.flatMap((item) => (item.id !== id ? item : (post ?? []))),
  );
}

/** Fills the lists from the device's copies, and from then on keeps those copies up to date. */
export async function keepCopies(queries: QueryClient, cache: DeviceCache): Promise<void> {
  queries.setQueryDefaults(LISTS.queryKey, { gcTime: Infinity });
  for (const [place, { key, data }] of (await cache.read(COPIES)).reverse().entries()) {
    // Long stale, so each is fetched when shown, and still in the order that they were read.
    queries.setQueryData(key, data, { updatedAt: place + 1 });
  }
  let waiting = false;
  queries.getQueryCache().subscribe((event) => {
    const changed = event.type === 'updated' && event.action.type === 'success';
    if (waiting || !changed || event.query.queryKey[0] !== LISTS.queryKey[0]) return;
    waiting = true;
    // One change touches many lists, and is written once.
    setTimeout(() => {
      waiting = false;
      void cache.write(COPIES, copiesOf(queries.getQueryCache().findAll(LISTS)));
    });
  });
}

function copiesOf(lists: Query[]): typeof COPIES.empty {
  let threads = 0;
  return lists
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ queryKey, state }) => {
      const key = queryKey as ListKey;
      const data = state.data as ListData | undefined;
      if (!data || (key[1] === 'thread' && ++threads > KEPT_THREADS)) return [];
      return { key, data: keptPagesOf(data) };
    });
}
