import type { User } from '@companion/core/model/account';
import { aliasProblem, normalizeAlias } from '@companion/core/rules/alias';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useMember } from '@/context/MemberContext';
import { useDeviceValue } from '@/hooks/records/useDeviceValue';
import { useIfInFront } from '@/hooks/ui/useIfInFront';
import { describeFailure } from '@/lib/notify';
import type { Slot } from '@/services/contracts/deviceValues';

import { useAccount } from './useAccount';

export const ONBOARDING_STEPS = ['patterns', 'goals', 'alias', 'reminder'] as const;

export type OnboardingAnswers = Pick<User, 'patterns' | 'goals' | 'alias' | 'reminderTime'>;

const DRAFT: Slot<Partial<OnboardingAnswers> & { stepIndex: number }> = {
  key: 'onboarding',
  empty: { stepIndex: 0 },
};

interface Onboarding {
  stepIndex: number;
  answers: OnboardingAnswers;
  answer: (change: Partial<OnboardingAnswers>) => void;
  aliasProblem: string | null;
  saving: boolean;
  failure: string | null;
  back: () => void;
  next: () => void;
}

export function useOnboarding(): Onboarding {
  const { account } = useMember();
  const { user } = useAccount();
  const [draft, setDraft] = useDeviceValue(DRAFT);
  const { stepIndex, patterns, goals, alias, reminderTime } = { ...user, ...draft };
  const answers = { patterns, goals, alias, reminderTime };
  const ifInFront = useIfInFront();
  const newAlias = normalizeAlias(alias) === user.alias ? undefined : normalizeAlias(alias);
  const problem = newAlias === undefined ? null : aliasProblem(newAlias);
  const finish = useMutation({
    mutationFn: () => account.changeProfile({ ...answers, alias: newAlias, onboarded: true }),
    onSuccess: () => ifInFront(() => router.replace('/paywall?reason=welcome')),
  });

  return {
    stepIndex,
    answers,
    answer: (change) => setDraft({ ...draft, ...change }),
    aliasProblem: problem,
    saving: finish.isPending,
    failure: finish.error && describeFailure(finish.error),
    back: () => setDraft({ ...draft, stepIndex: stepIndex - 1 }),
    next() {
      if (ONBOARDING_STEPS[stepIndex] === 'alias' && problem) return;
      if (stepIndex === ONBOARDING_STEPS.length - 1) finish.mutate();
      else setDraft({ ...draft, stepIndex: stepIndex + 1 });
    },
  };
}
