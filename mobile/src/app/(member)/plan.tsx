import { PLAN_SECTIONS } from '@companion/core/content/plan';
import type { ReactElement } from 'react';

import { StackScreen } from '@/components/navigation/StackScreen';
import { PlanSectionCard } from '@/components/plan/PlanSectionCard';
import { Text } from '@/components/ui/Text';

export default function PlanRoute(): ReactElement {
  return (
    <StackScreen title="My plan">
      <Text variant="lead">
        Write this in a calm moment. It will be there for you in every session.
      </Text>
      {PLAN_SECTIONS.map((section) => (
        <PlanSectionCard key={section.kind} section={section} />
      ))}
    </StackScreen>
  );
}
