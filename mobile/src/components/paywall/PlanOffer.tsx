import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OperatorLinks } from '@/components/account/OperatorLinks';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Heading, Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Plans } from '@/hooks/paywall/usePlans';

import { PlanChoice } from './PlanChoice';

const BENEFITS = [
  'Urge tools as often as you need',
  'The coach with no daily limit',
  'Every lesson',
  'Posting in the community',
];

type PlanOfferProps = { lead: string; billing: Plans };

export function PlanOffer({ lead, billing }: PlanOfferProps): ReactElement {
  const { plans, paidUp, busy, purchase, restore } = billing;
  return (
    <>
      <Text variant="lead">
        {paidUp ? 'You are subscribed, and everything is unlocked.' : lead}
      </Text>
      <Card className="gap-2">
        <Heading>With a subscription</Heading>
        {BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row gap-2">
            <Icon name="checkmark" tone="pickedEdge" />
            <Text className="flex-1">{benefit}</Text>
          </View>
        ))}
      </Card>
      {/* Play would sell a second plan on top of the first. */}
      {!paidUp && <PlanChoice plans={plans} busy={busy} onPurchase={purchase} />}
      <TextButton label="Restore purchases" disabled={busy} onPress={restore} />
      <OperatorLinks />
    </>
  );
}
