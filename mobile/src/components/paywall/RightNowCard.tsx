import { RIGHT_NOW } from '@companion/core/content/crisis';
import type { ReactElement } from 'react';

import { PlanSummary } from '@/components/plan/PlanSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading, Text } from '@/components/ui/Text';
import { openScreen } from '@/lib/navigation';

export function RightNowCard(): ReactElement {
  return (
    <Card className="border-2 border-picked-edge bg-picked">
      <Heading tone="onPicked">Right now</Heading>
      {RIGHT_NOW.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
      <PlanSummary hideWhenEmpty />
      <Button
        kind="plain"
        icon="help-buoy-outline"
        label="Crisis help"
        onPress={() => openScreen('/help')}
      />
    </Card>
  );
}
