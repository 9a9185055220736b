import { EXTRA_MINUTES, isStillIntense } from '@companion/core/rules/urge/session';
import type { ReactElement } from 'react';

import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Heading, Text } from '@/components/ui/Text';

import { ToolChange } from '../session/ToolChange';
import { Spoken } from '../Spoken';
import type { EndingProps } from './endingProps';

export function WhatNext({
  onBack,
  onCoach,
  ...tool
}: EndingProps & { onCoach: () => void }): ReactElement {
  const { session, send } = tool;
  const intense = isStillIntense(session);
  return (
    <StackScreen
      title="What next?"
      onBack={onBack}
      footer={
        <Button
          kind="plain"
          label={intense ? 'I’m okay for now' : 'Reflect on it'}
          onPress={() => send({ type: 'continue' })}
        />
      }
    >
      <Card className="gap-4">
        <Spoken
          role="heading"
          variant="heading"
          text={intense ? 'It’s still strong' : 'Your session is saved'}
        />
        <Text>
          {intense
            ? 'Some urges take longer, and you don’t have to be alone with this one. More time is part of the same session.'
            : 'You can tell the coach how it went, or take a moment to reflect.'}
        </Text>
        {intense ? (
          <>
            <Button
              label={`Stay ${EXTRA_MINUTES} more minutes`}
              onPress={() => send({ type: 'extend' })}
            />
            <ListRow label="Talk to the coach" icon="chatbubble-outline" onPress={onCoach} />
          </>
        ) : (
          <Button label="Back to the coach" onPress={onCoach} />
        )}
      </Card>
      {intense && (
        <Card className="gap-4">
          <Heading>Or try another tool</Heading>
          <ToolChange {...tool} />
        </Card>
      )}
    </StackScreen>
  );
}
