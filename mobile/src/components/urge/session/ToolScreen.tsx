import { TOOL_NAMES } from '@companion/core/content/urge/labels';
import type { ToolId } from '@companion/core/model/records';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HelpButton } from '@/components/navigation/HelpButton';
import { ScreenTitle } from '@/components/navigation/ScreenTitle';
import { RoundButton } from '@/components/ui/RoundButton';

import { Breathing } from '../tools/Breathing';
import { Distraction } from '../tools/Distraction';
import { Meal } from '../tools/Meal';
import { Surfing } from '../tools/Surfing';
import type { ToolProps } from '../tools/toolProps';

const TOOLS: Record<ToolId, ComponentType<ToolProps>> = {
  'urge-surfing': Surfing,
  'paced-breathing': Breathing,
  'delay-distract': Distraction,
  'eat-regularly': Meal,
};

type ToolScreenProps = ToolProps & {
  onBack: () => void;
  /** A line over the picture. */
  note?: ReactNode;
  controls: ReactNode;
};

export function ToolScreen({ onBack, note, controls, ...tool }: ToolScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { toolId } = tool.session;
  const Tool = TOOLS[toolId];
  return (
    <View role="main" className="flex-1 bg-chrome">
      <View className="flex-row items-center gap-3 px-4 pb-2" style={{ paddingTop: top + 12 }}>
        <RoundButton label="Back" icon="chevron-back" onPress={onBack} />
        <ScreenTitle title={TOOL_NAMES[toolId]} size="tool" />
        <HelpButton />
      </View>
      <ScrollView className="flex-1" contentContainerClassName="grow" bounces={false}>
        {note}
        <Tool {...tool} />
      </ScrollView>
      <View className="flex-row bg-page px-2 pt-2" style={{ paddingBottom: bottom + 8 }}>
        {controls}
      </View>
    </View>
  );
}
