import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { Heading, Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { usePlans } from '@/hooks/paywall/usePlans';
import { describeFailure } from '@/lib/notify';

const BENEFITS = [
  'Urge tools as often as you need',
  'The coach with no daily limit',
  'Every lesson',
];

export function PlanOffer({ onUnlocked }: { onUnlocked: () => void }): ReactElement {
  const { plans, busy, message, purchase, restore } = usePlans(onUnlocked);
  const [pickedId, pick] = useState<string>();
  const picked = plans.data?.find((plan) => plan.productId === pickedId) ?? plans.data?.[0];
  return (
    <>
      <Card className="gap-2">
        <Heading>With a subscription</Heading>
        {BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row gap-2">
            <Icon name="checkmark" tone="pickedEdge" />
            <Text className="flex-1">{benefit}</Text>
          </View>
        ))}
      </Card>
      {plans.isPending && <Text tone="muted">Fetching the plans…</Text>}
      {plans.isError && (
        <Notice text={describeFailure(plans.error)}>
          <TextButton label="Try again" onPress={() => void plans.refetch()} />
        </Notice>
      )}
      <View role="radiogroup" aria-label="Plans" className="gap-2">
        {plans.data?.map((plan) => (
          <OptionCard
            key={plan.productId}
            role="radio"
            label={`${plan.price} a ${plan.period}`}
            detail={plan.title}
            selected={plan === picked}
            onPress={() => pick(plan.productId)}
          />
        ))}
      </View>
      {message ? <Notice kind="warm" text={message} /> : null}
      {picked && (
        <>
          <Button label="Subscribe" busy={busy} onPress={() => purchase(picked.productId)} />
          <Text variant="small" tone="muted">
            Renews every {picked.period} at {picked.price} until you cancel. Cancel in your store
            account at least a day before it renews.
          </Text>
        </>
      )}
      <TextButton label="Restore purchases" disabled={busy} onPress={restore} />
    </>
  );
}
