import { describeChange, OUTCOME_HINTS } from '@companion/core/content/urge/aftercare';
import { outcomeLabel } from '@companion/core/content/urge/labels';
import { SECOND_MS } from '@companion/core/model/time';
import type { ChosenOutcome } from '@companion/core/rules/urge/session';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/navigation/StackScreen';
import { Card, TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/hooks/urge/useIsCramped';

import { OwnWave } from '../OwnWave';
import { Spoken } from '../Spoken';
import type { EndingProps } from './endingProps';

const CHOICES = ['rode_out', 'partly', 'acted'] as const;

/** The three answers look alike on purpose: none is the right one to give. */
export function OutcomeChoice({ session, send, onBack }: EndingProps): ReactElement {
  const { urgeType, intensityBefore, intensityAfter } = session;
  const [chosen, setChosen] = useState<ChosenOutcome | null>(null);
  const cramped = useIsCramped();
  const endSec = Math.max(1, session.elapsedMs / SECOND_MS);
  return (
    <StackScreen title="How it went" onBack={onBack}>
      {intensityAfter !== null && (
        <Card className={cramped ? 'gap-1 py-3' : undefined}>
          <OwnWave
            height={cramped ? 36 : 72}
            lengthSec={endSec}
            marks={[
              { atSec: 0, intensity: intensityBefore },
              ...session.checkIns,
              { atSec: endSec, intensity: intensityAfter },
            ]}
          />
          <Text>{describeChange(urgeType, intensityBefore, intensityAfter)}</Text>
        </Card>
      )}
      <Spoken role="heading" variant="heading" text="Any answer is okay" />
      <View className="gap-2">
        {CHOICES.map((outcome) => {
          const label = outcomeLabel(urgeType, outcome);
          const hint = OUTCOME_HINTS[urgeType][outcome];
          return (
            <TouchableCard
              key={outcome}
              label={`${label}. ${hint}`}
              className={`flex-row items-center py-3 ${outcome === chosen ? 'bg-picked' : ''}`}
              onPress={() => {
                setChosen(outcome);
                send({ type: 'choose-outcome', outcome });
              }}
            >
              <View className="flex-1">
                <Text variant="lead">{label}</Text>
                <Text tone="muted">{hint}</Text>
              </View>
              <Icon name="chevron-forward" tone="muted" size={20} />
            </TouchableCard>
          );
        })}
      </View>
    </StackScreen>
  );
}
