import { aliasProblem, normalizeAlias } from '@companion/core/rules/alias';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useMember } from '@/context/MemberContext';
import { describeFailure, notify } from '@/lib/notify';

import { useAccount } from './useAccount';

interface AliasForm {
  typed: string;
  type: (alias: string) => void;
  problem: string | null;
  changed: boolean;
  saving: boolean;
  save: () => void;
}

export function useAliasForm(): AliasForm {
  const { account } = useMember();
  const stored = useAccount().user.alias;
  const [typed, type] = useState(stored);
  const alias = normalizeAlias(typed);
  const change = useMutation({
    mutationFn: () => account.changeProfile({ alias }),
    onSuccess: () => notify('Your alias is saved.'),
  });
  const changed = alias !== stored;
  // An alias from before a rule was made stays its member's own.
  const invalid = changed ? aliasProblem(alias) : null;
  return {
    typed,
    type,
    problem: invalid ?? (change.error && describeFailure(change.error)),
    changed,
    saving: change.isPending,
    save: () => invalid ?? change.mutate(),
  };
}
