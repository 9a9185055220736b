import { TOOL_NAMES } from '@companion/core/content/urge/labels';
import { toolReason } from '@companion/core/content/urge/reasons';
import { LIMITS } from '@companion/core/model/limits';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { OptionCard } from '@/components/ui/OptionCard';
import { Slider } from '@/components/ui/Slider';
import { Heading, Text } from '@/components/ui/Text';
import type { UrgePicker } from '@/hooks/urge/useUrgePicker';
import { plural } from '@/utils/plural';

import { NotForEmergencies } from './NotForEmergencies';

/** "Other" may be an urge to self-harm, so there the way to help comes before the tools. */
export function ToolOptions({ picker }: { picker: UrgePicker }): ReactElement {
  const { urgeType, toolId, minutes, answer } = picker;
  return (
    <>
      {urgeType === 'other' && <NotForEmergencies />}

      <Heading>What may help</Heading>
      <View role="radiogroup" aria-label="Tool" className="gap-2">
        {picker.tools.map((tool) => (
          <OptionCard
            key={tool.toolId}
            role="radio"
            label={TOOL_NAMES[tool.toolId]}
            detail={toolReason(tool, picker)}
            selected={tool.toolId === toolId}
            onPress={() => answer({ toolId: tool.toolId })}
          />
        ))}
      </View>

      <Card className="gap-0">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Heading>For how long?</Heading>
          <Text aria-hidden variant="lead">
            {plural(minutes, 'minute')}
          </Text>
        </View>
        <Slider
          label="Minutes"
          value={minutes}
          min={LIMITS.sessionMinutesMin}
          max={LIMITS.sessionMinutesMax}
          onChange={(chosen) => answer({ minutes: chosen })}
        />
      </Card>

      {urgeType !== 'other' && <NotForEmergencies />}
    </>
  );
}
