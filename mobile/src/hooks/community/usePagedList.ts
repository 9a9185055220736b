import type { Page } from '@companion/core/model/community';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useMember } from '@/context/MemberContext';
import { describeFailure } from '@/lib/notify';
import { services } from '@/services';

import { KEPT_PAGES, keptPagesOf } from './lists';

export interface Paging {
  loading: boolean;
  refreshing: boolean;
  problem: string | null;
  hasMore: boolean;
  loadMore: () => void;
  refresh: () => void;
}

/** A server list that is read again whenever its screen, the app or the signal comes back. */
export function usePagedList<T>(
  queryKey: QueryKey,
  fetchPage: (cursor: string) => Promise<Page<T>>,
  enabled = true,
): { data: InfiniteData<Page<T>, string> | undefined; paging: Paging } {
  const { account } = useMember();
  const queries = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  const query = useInfiniteQuery<Page<T>, Error, InfiniteData<Page<T>, string>, QueryKey, string>({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: '',
    getNextPageParam: (page) => page.cursor,
    refetchOnWindowFocus: false,
    enabled,
  });
  const { data, error, isFetching, refetch } = query;
  const keptFresh = enabled && (data?.pages.length ?? 0) <= KEPT_PAGES;

  useFocusEffect(
    useCallback(() => {
      function catchUp(): void {
        if (!services.connectivity.isOnline()) return;
        // A suspension or a new role arrives with the account.
        void account.refresh();
        if (keptFresh) void refetch({ cancelRefetch: false });
      }
      catchUp();
      return services.connectivity.subscribe(catchUp);
    }, [account, keptFresh, refetch]),
  );

  return {
    data,
    paging: {
      loading: !enabled || isFetching,
      refreshing,
      problem: error && !isFetching ? describeFailure(error) : null,
      hasMore: query.hasNextPage,
      loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
      refresh() {
        setRefreshing(true);
        void account.refresh();
        // Its reader is at the top, and every page held would be fetched in turn before any showed.
        if (data && !keptFresh) queries.setQueryData(queryKey, keptPagesOf(data));
        void refetch().finally(() => setRefreshing(false));
      },
    },
  };
}
