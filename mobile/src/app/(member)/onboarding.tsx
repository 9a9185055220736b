import type { ReactElement } from 'react';
import { BackHandler } from 'react-native';

import { OnboardingFrame } from '@/components/onboarding/OnboardingFrame';
import {
  AliasStep,
  GoalsStep,
  PatternsStep,
  ReminderStep,
} from '@/components/onboarding/OnboardingSteps';
import { Notice } from '@/components/ui/Notice';
import { ONBOARDING_STEPS, useOnboarding } from '@/hooks/account/useOnboarding';
import { useBackButton } from '@/hooks/urge/useBackButton';

const STEPS = {
  patterns: PatternsStep,
  goals: GoalsStep,
  alias: AliasStep,
  reminder: ReminderStep,
};

export default function OnboardingRoute(): ReactElement {
  const { stepIndex, saving, failure, back, next, ...stepProps } = useOnboarding();
  useBackButton(stepIndex > 0 ? back : BackHandler.exitApp);
  const Step = STEPS[ONBOARDING_STEPS[stepIndex] ?? 'patterns'];
  return (
    <OnboardingFrame
      stepIndex={stepIndex}
      stepCount={ONBOARDING_STEPS.length}
      busy={saving}
      onBack={back}
      onNext={next}
    >
      {failure ? <Notice kind="warm" text={`${failure} Your answers are kept.`} /> : null}
      <Step {...stepProps} />
    </OnboardingFrame>
  );
}
