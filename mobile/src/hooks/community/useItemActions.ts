import type { Item, ReactionKind, ReportReason } from '@companion/core/model/community';
import { withReaction } from '@companion/core/rules/community';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useMember } from '@/context/MemberContext';
import { notify, notifyFailure } from '@/lib/notify';
import { failedWith } from '@/services/contracts/api';

import { changeItem, countComment, dropItems, LISTS } from './lists';

type Reaction = { postId: string; kind: ReactionKind; on: boolean };

/** Shows at once, and is taken back if the server never gets it. */
export function useReact(): (reaction: Reaction) => void {
  const { api } = useMember();
  const queries = useQueryClient();
  const show = ({ postId, kind, on }: Reaction): Promise<void> =>
    changeItem(queries, postId, (item) =>
      item.type === 'post' ? withReaction(item, kind, on) : item,
    );
  const isLatest = ({ postId, kind }: Reaction): boolean =>
    queries.isMutating({
      mutationKey: ['reaction'],
      predicate({ state }) {
        const other = state.variables as Reaction;
        return other.postId === postId && other.kind === kind;
      },
    }) === 1;

  return useMutation({
    mutationKey: ['reaction'],
    // One at a time, so that quick taps reach the server in order.
    scope: { id: 'reaction' },
    mutationFn: ({ postId, kind, on }: Reaction) =>
      api.call(on ? 'PUT' : 'DELETE', `/community/posts/${postId}/reactions/${kind}`),
    onMutate: show,
    onError: notifyFailure,
    async onSettled(_data, error, reaction) {
      if (isLatest(reaction)) await show({ ...reaction, on: error ? !reaction.on : reaction.on });
    },
  }).mutate;
}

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
  const onScreen = useRef(true);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);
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
    onError(failure) {
      // The sheet shows it, unless it was closed while the request was on its way.
      if (!onScreen.current) notifyFailure(failure);
    },
  });
  return { act: (action) => mutate(action, { onSuccess: onDone }), busy: isPending, error };
}
