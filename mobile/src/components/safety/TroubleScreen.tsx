import type { ReactElement, ReactNode } from 'react';

import { StackScreen } from '@/components/navigation/StackScreen';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { CrisisResources } from './CrisisResources';

type TroubleScreenProps = { message: string; children: ReactNode };

/** For when the app itself cannot go on. Crisis help is on the page: it needs no router or account. */
export function TroubleScreen({ message, children }: TroubleScreenProps): ReactElement {
  return (
    <StackScreen title="Sorry about this" onBack={null} actions={null}>
      <Card>
        <Text>{message}</Text>
        {children}
      </Card>
      <CrisisResources />
    </StackScreen>
  );
}
