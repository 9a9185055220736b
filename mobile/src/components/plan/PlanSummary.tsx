import { PLAN_SECTIONS } from '@companion/core/content/plan';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { usePlan } from '@/hooks/plan/usePlan';

import { TrustedPerson } from './TrustedPerson';

/** The member's own plan, read-only, for a card or a sheet. */
export function PlanSummary({ hideWhenEmpty }: { hideWhenEmpty?: boolean }): ReactElement | null {
  const plan = usePlan();
  const filled = PLAN_SECTIONS.filter(({ kind }) => plan[kind].length > 0);
  if (filled.length === 0) {
    return hideWhenEmpty ? null : (
      <Text tone="muted">
        Your plan is empty for now. In a calmer moment you can add your reasons, what helps, and
        someone to reach.
      </Text>
    );
  }
  return (
    <View className="gap-4">
      {filled.map(({ kind, title }) => (
        <View key={kind} className="gap-1.5">
          <Text tone="muted">{title}</Text>
          {plan[kind].map(({ id, text, phone }) =>
            phone ? (
              <TrustedPerson key={id} name={text} phone={phone} />
            ) : (
              <Text key={id} variant="lead">
                {text}
              </Text>
            ),
          )}
        </View>
      ))}
    </View>
  );
}
