import { EATING_CAUTIONS, MEAL_STAGE_ACTIONS } from '@companion/core/content/urge/meals';
import { mealStageBeside, type MealStage } from '@companion/core/rules/urge/meal';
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
  const reach = (stage: MealStage | null) =>
    send(stage ? { type: 'reach-meal-stage', mealStage: stage } : { type: 'finish' });
  const onlyPlanning = mealStage === 'next' && !hasEaten;
  return (
    <>
      <Trail session={session} />
      <Guidance session={session}>
        {mealStage === 'next' && <NextMealChoice />}
        <View className="-mb-2 mt-1">
          <Button
            label={MEAL_STAGE_ACTIONS[mealStage]}
            onPress={() => reach(mealStageBeside(mealStage, 1))}
          />
          {mealStage === 'choose' || practice ? (
            <Cautions />
          ) : (
            <TextButton
              label={onlyPlanning ? 'I’d like to eat now' : 'Go back a step'}
              onPress={() => reach(onlyPlanning ? 'choose' : mealStageBeside(mealStage, -1))}
            />
          )}
        </View>
      </Guidance>
    </>
  );
}
