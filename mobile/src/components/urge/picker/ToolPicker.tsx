import { TOOL_NAMES, URGE_LABELS } from '@companion/core/content/urge/labels';
import { URGE_HINTS } from '@companion/core/content/urge/reasons';
import { LIMITS } from '@companion/core/model/limits';
import { URGE_TYPES } from '@companion/core/model/records';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IfRoomy } from '@/components/ui/IfRoomy';
import { Later } from '@/components/ui/Later';
import { Slider } from '@/components/ui/Slider';
import { Heading, Text } from '@/components/ui/Text';
import type { UrgePicker } from '@/hooks/urge/useUrgePicker';
import { plural } from '@/utils/plural';

import { Segments } from '../Segments';
import { ToolOptions } from './ToolOptions';

const TYPES = URGE_TYPES.map((value) => ({ value, label: URGE_LABELS[value] }));
const HUNGER_ANSWERS = [
  { value: 'yes', label: 'Yes' },
  { value: 'unsure', label: 'Not sure' },
  { value: 'no', label: 'No' },
] as const;

export function ToolPicker({ picker }: { picker: UrgePicker }): ReactElement {
  const { urgeType, intensity, hunger, toolId, minutes, answer } = picker;
  const Summary = picker.atLimit ? View : IfRoomy;
  // A new type is marked at once, and its tools follow.
  const earlier = useDeferredValue(picker);
  const listed = earlier.urgeType === urgeType ? picker : earlier;
  return (
    <StackScreen
      title="Right now"
      footer={
        <>
          <Summary>
            <Text tone="muted" className="text-center">
              {picker.atLimit
                ? 'You’ve had today’s free session'
                : `${TOOL_NAMES[toolId]}, ${plural(minutes, 'minute')}`}
            </Text>
          </Summary>
          <Button label="Start" busy={picker.starting} onPress={picker.start} />
        </>
      }
    >
      <Card>
        <Heading>What’s the urge?</Heading>
        <Segments
          label="Kind of urge"
          options={TYPES}
          value={urgeType}
          onChange={(chosen) => answer({ urgeType: chosen })}
        />
        <Text tone="muted">{URGE_HINTS[urgeType]}</Text>
        <View className="mt-1">
          <View className="flex-row items-center justify-between gap-3">
            <Heading className="shrink">How strong is it?</Heading>
            <Text aria-hidden variant="title">
              {intensity}
            </Text>
          </View>
          <Slider
            label="Intensity"
            value={intensity}
            min={LIMITS.intensityMin}
            max={LIMITS.intensityMax}
            onChange={(chosen) => answer({ intensity: chosen })}
          />
        </View>
        {urgeType !== 'restrict' && (
          <>
            <Heading>Hungry, or is a meal due?</Heading>
            <Segments
              label="Hungry, or is a meal due?"
              options={HUNGER_ANSWERS}
              value={hunger}
              onChange={(chosen) => answer({ hunger: chosen })}
            />
          </>
        )}
      </Card>

      <Later>
        <ToolOptions picker={listed} />
      </Later>
    </StackScreen>
  );
}
