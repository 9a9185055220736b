import {
  AFTERCARE,
  EMERGENCY_SIGNS,
  SAME_DAY_ADVICE,
} from '@companion/core/content/urge/aftercare';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { openScreen } from '@/lib/navigation';

import { NextMealChoice } from '../NextMealChoice';
import { Spoken } from '../Spoken';
import type { EndingProps } from './endingProps';

function openMedicalHelp(): void {
  openScreen('/help?kind=medical');
}

function WarningSigns({ onBack, onNone }: { onBack: () => void; onNone: () => void }) {
  return (
    <StackScreen
      title="You first"
      onBack={onBack}
      footer={
        <View className="gap-2">
          <Button label="Yes, or I’m not sure" onPress={openMedicalHelp} />
          <Button kind="plain" label="None of these" onPress={onNone} />
        </View>
      }
    >
      <Card className="gap-2">
        <Spoken role="heading" variant="heading" text="Do you have any of these?" />
        <View role="list" className="gap-1.5">
          {EMERGENCY_SIGNS.map((sign) => (
            <View key={sign} role="listitem" className="flex-row gap-2">
              <Text aria-hidden tone="muted">
                •
              </Text>
              <Text className="flex-1">{sign}</Text>
            </View>
          ))}
        </View>
      </Card>
      <Notice icon="medkit-outline" text={SAME_DAY_ADVICE}>
        <TextButton label="Get medical help" onPress={openMedicalHelp} />
      </Notice>
    </StackScreen>
  );
}

export function Aftercare({ session, send, onBack }: EndingProps): ReactElement {
  const { urgeType } = session;
  const { kindWord, nextMeal, caution } = AFTERCARE[urgeType];
  const [page, setPage] = useState<'signs' | 'kind-word' | 'next-meal'>(
    urgeType === 'purge' ? 'signs' : 'kind-word',
  );

  if (page === 'signs') return <WarningSigns onBack={onBack} onNone={() => setPage('kind-word')} />;

  if (page === 'kind-word') {
    return (
      <StackScreen
        key={page}
        title="Go gently"
        onBack={urgeType === 'purge' ? () => setPage('signs') : onBack}
        footer={<Button label="Next" onPress={() => setPage('next-meal')} />}
      >
        <View className="gap-2 rounded-hero bg-hero p-5">
          <Icon name="leaf" tone="leaf" size={28} />
          <Spoken variant="heading" tone="onChrome" text={kindWord} />
        </View>
        <Notice icon="medkit-outline" text={caution}>
          <TextButton label="Get medical help" onPress={openMedicalHelp} />
        </Notice>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      key={page}
      title="Next meal"
      onBack={() => setPage('kind-word')}
      footer={
        <Button
          kind={urgeType === 'restrict' ? 'plain' : 'main'}
          label="Continue"
          onPress={() => send({ type: 'continue' })}
        />
      }
    >
      <Card className="gap-4">
        <Spoken variant="lead" text={nextMeal} />
        {urgeType === 'restrict' && (
          <Button
            label="Try again, with company"
            onPress={() => send({ type: 'change-tool', toolId: 'eat-regularly' })}
          />
        )}
      </Card>
      {urgeType !== 'restrict' && (
        <View className="gap-2">
          <Text variant="heading">When will that be?</Text>
          <NextMealChoice />
        </View>
      )}
    </StackScreen>
  );
}
