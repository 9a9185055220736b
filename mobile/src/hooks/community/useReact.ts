import type { ReactionKind } from '@companion/core/model/community';
import { withReaction } from '@companion/core/rules/community';
import { useMutation, useQueryClient, type Mutation } from '@tanstack/react-query';

import { useMember } from '@/context/MemberContext';
import { notifyFailure } from '@/lib/notify';
import { failedWith } from '@/services/contracts/api';

import { changeItem, dropItems } from './lists';

type Reaction = { postId: string; kind: ReactionKind; on: boolean };
/** What the server is known to hold. Overlapping taps on one reaction share it. */
type Saved = { on: boolean };

/** Shows at once, and is taken back if the server never gets it. */
export function useReact(): (reaction: Reaction) => void {
  const { api } = useMember();
  const queries = useQueryClient();
  const show = ({ postId, kind, on }: Reaction): Promise<void> =>
    changeItem(queries, postId, (item) =>
      item.type === 'post' ? withReaction(item, kind, on) : item,
    );
  const unanswered = ({ postId, kind }: Reaction): Mutation[] =>
    queries.getMutationCache().findAll({
      mutationKey: ['reaction'],
      status: 'pending',
      predicate({ state }) {
        const other = state.variables as Reaction;
        return other.postId === postId && other.kind === kind;
      },
    });

  return useMutation({
    mutationKey: ['reaction'],
    // One at a time, so that quick taps reach the server in order.
    scope: { id: 'reaction' },
    mutationFn: ({ postId, kind, on }: Reaction) =>
      api.call(on ? 'PUT' : 'DELETE', `/community/posts/${postId}/reactions/${kind}`),
    async onMutate(reaction): Promise<Saved> {
      const earlier = unanswered(reaction)[0]?.state.context as Saved | undefined;
      await show(reaction);
      return earlier ?? { on: !reaction.on };
    },
    onSuccess(_data, { on }, saved) {
      saved.on = on;
    },
    async onError(error, { postId }) {
      notifyFailure(error);
      if (failedWith(error, 'not_found')) await dropItems(queries, ({ id }) => id === postId);
    },
    async onSettled(_data, _error, reaction, saved) {
      if (unanswered(reaction).length === 1) await show({ ...reaction, ...saved });
    },
  }).mutate;
}
