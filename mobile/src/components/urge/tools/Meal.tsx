import { EATING_CAUTIONS, MEAL_STAGE_ACTIONS } from '@companion/core/content/urge/meals';
import { mealStageAfter } from '@companion/core/rules/urge/meal';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Heading, Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

import { NextMealChoice } from '../NextMealChoice';
import { Trail } from '../scenes/Trail';
import { Guidance } from './Guidance';
import type { ToolProps } from './toolProps';

function Cautions(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <TextButton label="Diabetes, or days with little food?" onPress={() => setOpen(true)} />
      {open && (
        <Dialog title="Eating safely" onClose={() => setOpen(false)}>
          {EATING_CAUTIONS.map(({ title, text }) => (
            <View key={title}>
              <Heading variant="lead">{title}</Heading>
              <Text tone="muted">{text}</Text>
            </View>
          ))}
          <Button kind="plain" label="Close" onPress={() => setOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

export function Meal({ session, send }: ToolProps): ReactElement {
  const { mealStage, hasEaten, practice } = session;
  const following = mealStageAfter(mealStage);
  return (
    <>
      <Trail session={session} />
      <Guidance session={session}>
        {mealStage === 'next' && <NextMealChoice />}
        <Button
          className="mt-1"
          label={MEAL_STAGE_ACTIONS[mealStage]}
          onPress={() =>
            send(
              following ? { type: 'reach-meal-stage', mealStage: following } : { type: 'finish' },
            )
          }
        />
        {(mealStage === 'choose' || practice) && <Cautions />}
        {mealStage === 'next' && !hasEaten && !practice && (
          <TextButton
            label="I’d like to eat now"
            onPress={() => send({ type: 'reach-meal-stage', mealStage: 'choose' })}
          />
        )}
      </Guidance>
    </>
  );
}
