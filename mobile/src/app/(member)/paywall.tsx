import { FREE_COACH_MESSAGES_PER_DAY } from '@companion/core/model/limits';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StackScreen } from '@/components/navigation/StackScreen';
import { PlanOffer } from '@/components/paywall/PlanOffer';
import { RightNowCard } from '@/components/paywall/RightNowCard';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsInCrisis } from '@/hooks/account/useAccount';
import { goBack } from '@/lib/navigation';
import { notify } from '@/lib/notify';

const WHAT_IS_FREE = `Free for everyone: one urge session and ${FREE_COACH_MESSAGES_PER_DAY} coach messages a day, the first three lessons, your reflections and crisis help.`;

const REASONS = {
  welcome: WHAT_IS_FREE,
  settings: WHAT_IS_FREE,
  tools: 'You have used today’s free session. There is another after midnight.',
  coach:
    'You have used today’s free coach messages. What you typed is kept, and there are more after midnight.',
  lesson: 'This lesson comes with a subscription. The first three are free.',
};

export default function PaywallRoute(): ReactElement {
  const { reason = 'settings' } = useLocalSearchParams<{ reason?: keyof typeof REASONS }>();
  // Nothing is offered to someone in crisis, unless they came to look for it.
  const offerHidden = useIsInCrisis() && reason !== 'settings';
  const needsSupport = offerHidden || reason === 'tools' || reason === 'coach';
  const unlocked = (): void => {
    notify('Thank you. Everything is unlocked.');
    goBack();
  };
  return (
    <StackScreen
      title={needsSupport ? 'Still here' : 'Plans'}
      footer={
        <Button
          kind="plain"
          label={reason === 'welcome' ? 'Skip for now' : 'Not now'}
          onPress={goBack}
        />
      }
    >
      {needsSupport && <RightNowCard />}
      {offerHidden ? (
        <Text variant="lead">
          That part is not open on the free plan. The urge tools are, as often as you need them for
          now.
        </Text>
      ) : (
        <>
          <Text variant="lead">{REASONS[reason]}</Text>
          <PlanOffer onUnlocked={unlocked} />
        </>
      )}
    </StackScreen>
  );
}
