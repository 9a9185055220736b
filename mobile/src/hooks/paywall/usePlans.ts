import type { Plan } from '@companion/core/model/account';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useMember } from '@/context/MemberContext';
import { useIfInFront } from '@/hooks/ui/useIfInFront';
import { describeFailure } from '@/lib/notify';
import { services } from '@/services';
import type { PurchaseOutcome } from '@/services/contracts/billing';

import { useSubscription } from './useSubscription';

const OUTCOME_MESSAGES: Record<PurchaseOutcome, string | null> = {
  purchased: null,
  cancelled: 'The purchase was cancelled. Nothing has changed.',
  pending: 'The store is waiting for approval. Everything unlocks once it comes through.',
  unconfirmed:
    'The store has your purchase, but we could not confirm it yet. There is no need to buy again: we will keep trying.',
  'not-active': 'The store says that subscription is not active. Nothing has changed.',
  'nothing-to-restore': 'We found no earlier purchase to restore.',
};

export interface Plans {
  plans: UseQueryResult<Plan[]>;
  paidUp: boolean;
  busy: boolean;
  /** Why the last attempt changed nothing. */
  message: string | null;
  purchase: (productId: string) => void;
  restore: () => void;
}

export function usePlans(onUnlocked: () => void): Plans {
  const member = useMember();
  const billing = useMemo(() => services.billingFor(member), [member]);
  const ifInFront = useIfInFront();
  const { paidUp } = useSubscription();
  const plans = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  const attempt = useMutation({ mutationFn: (run: () => Promise<PurchaseOutcome>) => run() });
  const start = (run: () => Promise<PurchaseOutcome>): void =>
    attempt.mutate(run, {
      onSuccess: (outcome) => outcome === 'purchased' && ifInFront(onUnlocked),
    });
  const cameThrough = paidUp && (attempt.data === 'pending' || attempt.data === 'unconfirmed');
  return {
    plans,
    paidUp,
    busy: attempt.isPending,
    message: attempt.error
      ? describeFailure(attempt.error)
      : attempt.data && !cameThrough
        ? OUTCOME_MESSAGES[attempt.data]
        : null,
    purchase: (productId) => start(() => billing.purchase(productId)),
    restore: () => start(() => billing.restore()),
  };
}
