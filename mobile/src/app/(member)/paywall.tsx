import { FREE_COACH_MESSAGES_PER_DAY } from '@companion/core/model/limits';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/navigation/StackScreen';
import { PlanOffer } from '@/components/paywall/PlanOffer';
import { RightNowCard } from '@/components/paywall/RightNowCard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useIsInCrisis } from '@/hooks/account/useAccount';
import { usePlans } from '@/hooks/paywall/usePlans';
import { goBack } from '@/lib/navigation';
import { notify } from '@/lib/notify';

const WHAT_IS_FREE = `Free for everyone: one urge session and ${FREE_COACH_MESSAGES_PER_DAY} coach messages a day, the first three lessons, reading the community, your reflections and crisis help.`;

const REASONS = {
  welcome: WHAT_IS_FREE,
  settings: WHAT_IS_FREE,
  tools: 'You have used today’s free session. There is another after midnight.',
  coach:
    'You have used today’s free coach messages. What you typed is kept, and there are more after midnight.',
  lesson: 'This lesson comes with a subscription. The first three are free.',
  community: 'Posting and commenting come with a subscription. Reading and reacting are free.',
};

export default function PaywallRoute(): ReactElement {
  const { reason = 'settings' } = useLocalSearchParams<{ reason?: keyof typeof REASONS }>();
  // Nothing is offered to someone in crisis, unless they came to look for it.
  const offerHidden = useIsInCrisis() && reason !== 'settings';
  const needsSupport = offerHidden || reason === 'tools' || reason === 'coach';
  const billing = usePlans(() => {
    notify('Thank you. Everything is unlocked.');
    goBack();
  });
  return (
    <StackScreen
      title={needsSupport ? 'Still here' : 'Plans'}
      footer={
        <View className="gap-3">
          {/* Here it is in sight, however far the plans are scrolled. */}
          {billing.message ? <Notice kind="warm" text={billing.message} /> : null}
          <Button
            kind="plain"
            label={billing.paidUp ? 'Done' : reason === 'welcome' ? 'Skip for now' : 'Not now'}
            onPress={goBack}
          />
        </View>
      }
    >
      {needsSupport && <RightNowCard />}
      {offerHidden ? (
        <Text variant="lead">
          That part is not open on the free plan. The urge tools are, as often as you need them for
          now.
        </Text>
      ) : (
        <PlanOffer lead={REASONS[reason] ?? WHAT_IS_FREE} billing={billing} />
      )}
    </StackScreen>
  );
}
