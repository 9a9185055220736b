import type { Item, Page, Post, Thread, Topic } from '@companion/core/model/community';
import { notifyManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useMember } from '@/context/MemberContext';
import { failedWith } from '@/services/contracts/api';

import {
  correctFeeds,
  feedKey,
  findPost,
  itemsOf,
  keepCopies,
  threadKey,
  type ListKey,
} from './lists';
import { usePagedList, type Paging } from './usePagedList';

interface ItemList {
  items: Item[];
  /** False until the server or the device's copy has answered. */
  known: boolean;
  paging: Paging;
}

function useItemList(key: ListKey, fetchPage: (cursor: string) => Promise<Page<Item>>): ItemList {
  const { cache } = useMember();
  const queries = useQueryClient();
  const copies = useQuery({
    queryKey: ['community-copies'],
    queryFn: () => keepCopies(queries, cache).then(() => true),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const { data, paging } = usePagedList(key, fetchPage, !copies.isPending);
  return { items: useMemo(() => itemsOf(data), [data]), known: data !== undefined, paging };
}

export function useFeed(topic: Topic | null): ItemList {
  const { api } = useMember();
  return useItemList(feedKey(topic), (cursor) =>
    api.call('GET', `/community/posts?topic=${topic ?? ''}&cursor=${cursor}`),
  );
}

/** The post and then its comments. Once known, it is empty only if the post has gone. */
export function useThread(postId: string): ItemList {
  const { api } = useMember();
  const queries = useQueryClient();
  const thread = useItemList(threadKey(postId), async (after) => {
    try {
      const path = `/community/posts/${encodeURIComponent(postId)}?cursor=${after}`;
      const { post, items, cursor } = await api.call<Thread>('GET', path);
      correctFeeds(queries, postId, post);
      return { items: after ? items : [post, ...items], cursor };
    } catch (error) {
      if (!failedWith(error, 'not_found', 'invalid_input')) throw error;
      correctFeeds(queries, postId, null);
      return { items: [], cursor: null };
    }
  });
  const fromFeed = useKnownPost(postId);
  if (thread.known) return thread.items[0]?.type === 'post' ? thread : { ...thread, items: [] };
  return { ...thread, items: fromFeed ? [fromFeed] : [] };
}

/** The post if a list has it, without asking the server. */
export function useKnownPost(postId: string | undefined): Post | undefined {
  const queries = useQueryClient();
  return useSyncExternalStore(
    (listener) => queries.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    () => (postId ? findPost(queries, postId) : undefined),
  );
}
