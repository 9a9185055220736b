import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { openScreen } from '@/lib/navigation';

export function NotForEmergencies(): ReactElement {
  return (
    <Notice icon="help-buoy-outline" text="Some things need a person, not a tool.">
      <TextButton
        label="I want to hurt myself"
        onPress={() => openScreen('/help?kind=self-harm')}
      />
      <TextButton
        label="I feel faint, breathless or in pain"
        onPress={() => openScreen('/help?kind=medical')}
      />
    </Notice>
  );
}
