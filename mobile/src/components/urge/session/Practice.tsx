import type { ReactElement } from 'react';

import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading, Text } from '@/components/ui/Text';
import { goBack } from '@/lib/navigation';

import type { ToolProps } from '../tools/toolProps';
import { Control, PauseControl } from './Control';
import { ToolScreen } from './ToolScreen';

export function Practice(tool: ToolProps): ReactElement {
  if (tool.session.stage !== 'tool') {
    return (
      <StackScreen title="Practice" footer={<Button label="Done" onPress={goBack} />}>
        <Card>
          <Heading>That’s all there is to it</Heading>
          <Text>
            When you need it for real, tap “I have an urge” on Home. It works with no signal.
          </Text>
        </Card>
      </StackScreen>
    );
  }
  return (
    <ToolScreen
      {...tool}
      onBack={goBack}
      controls={
        <>
          <PauseControl {...tool} />
          <Control label="Finish" icon="checkmark" onPress={goBack} />
        </>
      }
    />
  );
}
