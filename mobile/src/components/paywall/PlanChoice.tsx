import type { Plan } from '@companion/core/model/account';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { describeFailure } from '@/lib/notify';
import { failedWith } from '@/services/contracts/api';

type PlanChoiceProps = {
  plans: UseQueryResult<Plan[]>;
  busy: boolean;
  onPurchase: (productId: string) => void;
};

export function PlanChoice({ plans, busy, onPurchase }: PlanChoiceProps): ReactElement {
  const [pickedId, pick] = useState<string>();
  if (plans.isPending) return <Text tone="muted">Fetching the plans…</Text>;
  const picked = plans.data?.find((plan) => plan.productId === pickedId) ?? plans.data?.[0];
  if (plans.isError || !picked) {
    return (
      <Notice
        text={
          plans.error ? describeFailure(plans.error) : 'The store has no plans on offer just now.'
        }
      >
        {!failedWith(plans.error, 'forbidden') && (
          <TextButton label="Try again" onPress={() => void plans.refetch()} />
        )}
      </Notice>
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label="Plans" className="gap-2">
        {plans.data.map((plan) => (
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
      <Button label="Subscribe" busy={busy} onPress={() => onPurchase(picked.productId)} />
      <Text variant="small" tone="muted">
        Charged to your store account now. Renews every {picked.period} at {picked.price} until you
        cancel. Cancel in the store at least a day before it renews.
      </Text>
    </>
  );
}
