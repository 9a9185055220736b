import type { Item, ReportReason } from '@companion/core/model/community';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useMember } from '@/context/MemberContext';
import { describeFailure, notify, notifyFailure } from '@/lib/notify';
import { failedWith } from '@/services/contracts/api';

import { changeItem, countComment, dropItems, LISTS } from './lists';
import { useNotifyIfLeft } from './useNotifyIfLeft';

export type ItemAction =
  { name: 'hide' | 'block' | 'delete' } | { name: 'report'; reason: ReportReason };

const DONE: Record<ItemAction['name'], string> = {
  hide: 'Hidden. You can undo this in Blocked and hidden.',
  block: 'Blocked. You can undo this in Blocked and hidden.',
  delete: 'Deleted.',
  report: 'Thank you. It is with the moderators.',
};

export function useItemAction(
  item: Item,
  onDone: () => void,
): { act: (action: ItemAction) => void; busy: boolean; error: Error | null } {
  const { api } = useMember();
  const queries = useQueryClient();
  const notifyIfLeft = useNotifyIfLeft();
  const path = `/community/items/${item.id}`;
  const dropIt = (): Promise<void> => dropItems(queries, ({ id }) => id === item.id);

  async function carryOut({ name, ...body }: ItemAction): Promise<void> {
    await (name === 'delete'
      ? api.call('DELETE', path)
      : api.call('POST', `${path}/${name}`, body));
    if (name === 'report') {
      await changeItem(queries, item.id, (held) => ({ ...held, reportedByMe: true }));
    } else if (name === 'block') {
      await dropItems(queries, ({ alias, mine }) => alias === item.alias && !mine);
    } else {
      await dropIt();
    }
    if (name === 'delete' && item.type === 'comment') await countComment(queries, item.postId, -1);
    // Only the server knows if that was the report that hides it, or who merely shares the alias.
    if (name === 'report' || name === 'block') void queries.invalidateQueries(LISTS);
    notify(DONE[name]);
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: (action: ItemAction) =>
      carryOut(action).catch((failure: unknown) => {
        if (!failedWith(failure, 'not_found')) throw failure;
        notifyFailure(failure);
        return dropIt();
      }),
    onError: (failure) => notifyIfLeft(describeFailure(failure)),
  });
  return { act: (action) => mutate(action, { onSuccess: onDone }), busy: isPending, error };
}
