import type { RiskKind } from '@companion/core/model/risk';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StackScreen } from '@/components/navigation/StackScreen';
import { CrisisResources } from '@/components/safety/CrisisResources';

export default function HelpRoute(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind?: RiskKind }>();
  return (
    <StackScreen title="Help now" actions={null}>
      <CrisisResources kind={kind} />
    </StackScreen>
  );
}
