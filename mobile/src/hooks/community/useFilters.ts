import type { Filters } from '@companion/core/model/community';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useMember } from '@/context/MemberContext';
import { describeFailure, notifyFailure } from '@/lib/notify';

import { LISTS } from './lists';

const FILTERS = { queryKey: ['community-filters'] };

interface OwnFilters {
  filters: Filters | undefined;
  problem: string | null;
  retry: () => void;
  busy: boolean;
  unblock: (blockId: string) => void;
  unhideAll: () => void;
}

export function useFilters(): OwnFilters {
  const { api } = useMember();
  const queries = useQueryClient();
  const { data, error, refetch } = useQuery({
    ...FILTERS,
    queryFn: () => api.call<Filters>('GET', '/community/filters'),
    gcTime: 0,
  });
  const { mutate, isPending } = useMutation({
    mutationFn: (filter: string) => api.call('DELETE', `/community/filters/${filter}`),
    onSuccess() {
      void queries.invalidateQueries(LISTS);
      return queries.invalidateQueries(FILTERS);
    },
    onError: notifyFailure,
  });
  return {
    filters: data,
    problem: error && describeFailure(error),
    retry: () => void refetch(),
    busy: isPending,
    unblock: (blockId) => mutate(`blocks/${blockId}`),
    unhideAll: () => mutate('hidden'),
  };
}
