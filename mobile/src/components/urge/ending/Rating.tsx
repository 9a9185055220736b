import { isMealUnderWay } from '@companion/core/rules/urge/meal';
import { EXTRA_MINUTES } from '@companion/core/rules/urge/session';
import { isFoodFirst } from '@companion/core/rules/urge/toolOrder';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';

import { IntensityChoice } from '../IntensityChoice';
import { Spoken } from '../Spoken';
import type { EndingProps } from './endingProps';

export function Rating({ session, send, onBack }: EndingProps): ReactElement {
  const [intensity, setIntensity] = useState<number | null>(null);
  const midMeal = session.toolId === 'eat-regularly' && isMealUnderWay(session.mealStage);
  const beforeMeal = !midMeal && isFoodFirst(session);
  const extend = () => send({ type: 'extend' });
  return (
    <StackScreen
      title="And now?"
      onBack={onBack}
      footer={
        <View className="flex-row items-center gap-6">
          <TextButton
            label="Skip rating"
            className="shrink"
            onPress={() => send({ type: 'rate', intensity: null })}
          />
          <Button
            label="Next"
            className="grow"
            disabled={intensity === null}
            onPress={() => send({ type: 'rate', intensity })}
          />
        </View>
      }
    >
      {/* The timer ending must never read as the meal being over, or as a reason to skip it. */}
      {midMeal && (
        <Notice icon="sunny-outline" text="Not finished eating? There’s no hurry.">
          <TextButton label="Stay with the meal" onPress={extend} />
        </Notice>
      )}
      {beforeMeal && (
        <Notice icon="sunny-outline" text="If you haven’t eaten yet, that comes next.">
          <Button
            kind="second"
            label="Go on to eating"
            onPress={() => send({ type: 'change-tool', toolId: 'eat-regularly' })}
          />
        </Notice>
      )}
      <Card className="gap-4">
        <Spoken role="heading" variant="heading" text="How strong is it now?" />
        <IntensityChoice value={intensity} onChange={setIntensity} />
      </Card>
      {!midMeal && !beforeMeal && (
        <TextButton
          label={`Stay ${EXTRA_MINUTES} more minutes`}
          icon="time-outline"
          onPress={extend}
        />
      )}
    </StackScreen>
  );
}
