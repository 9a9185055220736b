import { TOOL_IDS } from '@companion/core/model/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Practice } from '@/components/urge/session/Practice';
import { usePractice } from '@/hooks/urge/usePractice';

export default function PracticeRoute(): ReactElement {
  const { tool } = useLocalSearchParams();
  const [session, send] = usePractice(TOOL_IDS.find((id) => id === tool) ?? 'paced-breathing');
  return <Practice session={session} send={send} />;
}
