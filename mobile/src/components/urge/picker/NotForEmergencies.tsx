import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';

export function NotForEmergencies(): ReactElement {
  return (
    <Notice icon="help-buoy-outline" text="Some things need a person, not a tool.">
      <TextButton
        label="I want to hurt myself"
        onPress={() => router.navigate('/help?kind=self-harm')}
      />
      <TextButton
        label="I feel faint, breathless or in pain"
        onPress={() => router.navigate('/help?kind=medical')}
      />
    </Notice>
  );
}
