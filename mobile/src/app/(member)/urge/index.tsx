import { URGE_TYPES } from '@companion/core/model/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ToolPicker } from '@/components/urge/picker/ToolPicker';
import { useUrgePicker } from '@/hooks/urge/useUrgePicker';

export default function UrgeRoute(): ReactElement {
  const { type, from } = useLocalSearchParams();
  const askedType = URGE_TYPES.find((urgeType) => urgeType === type);
  return <ToolPicker picker={useUrgePicker(askedType, from === 'coach')} />;
}
