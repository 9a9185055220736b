import type { Decision, Page, QueueEntry } from '@companion/core/model/community';
import { SUSPENSION_DAYS } from '@companion/core/rules/community';
import { useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useMember } from '@/context/MemberContext';
import { notify, notifyFailure } from '@/lib/notify';
import { failedWith } from '@/services/contracts/api';

import { dropItems, LISTS } from './lists';
import { usePagedList, type Paging } from './usePagedList';

/** Apart from `LISTS`, so that it is never copied to the device. */
const QUEUE = ['moderation-queue'];

const DONE: Record<Decision, string> = {
  hide: 'Hidden from everyone.',
  restore: 'Restored. Its reports are dismissed.',
  suspend_week: `Hidden, and its author is suspended for ${SUSPENSION_DAYS} days.`,
  suspend_permanently: 'Hidden, and its author is suspended permanently.',
};

interface Queue {
  entries: QueueEntry[];
  paging: Paging;
  deciding: boolean;
  decide: (id: string, decision: Decision) => void;
}

export function useQueue(): Queue {
  const { api } = useMember();
  const queries = useQueryClient();
  const { data, paging } = usePagedList<QueueEntry>(QUEUE, (cursor) =>
    api.call('GET', `/moderation/queue?cursor=${cursor}`),
  );

  const { mutate, isPending } = useMutation({
    mutationFn: ({ id, decision }: { id: string; decision: Decision }) =>
      api.call('POST', `/moderation/queue/${id}`, { decision }),
    onError: notifyFailure,
    async onSuccess(_data, { id, decision }) {
      notify(DONE[decision]);
      if (decision !== 'restore') await dropItems(queries, (item) => item.id === id);
      void queries.invalidateQueries(LISTS);
    },
    async onSettled(_data, error, { id }) {
      if (error && !failedWith(error, 'conflict', 'not_found')) return;
      await queries.cancelQueries({ queryKey: QUEUE });
      queries.setQueryData<InfiniteData<Page<QueueEntry>>>(
        QUEUE,
        (held) =>
          held && {
            ...held,
            pages: held.pages.map((page) => ({
              ...page,
              items: page.items.filter((entry) => entry.id !== id),
            })),
          },
      );
    },
  });

  return {
    entries: useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]),
    paging,
    deciding: isPending,
    decide: (id, decision) => mutate({ id, decision }),
  };
}
