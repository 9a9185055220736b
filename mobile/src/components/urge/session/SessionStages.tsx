import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useBackButton } from '@/hooks/urge/useBackButton';
import { goHome } from '@/lib/navigation';

import { Aftercare } from '../ending/Aftercare';
import { OutcomeChoice } from '../ending/OutcomeChoice';
import { Rating } from '../ending/Rating';
import { WhatNext } from '../ending/WhatNext';
import type { ToolProps } from '../tools/toolProps';
import { RunningTool } from './RunningTool';

export function SessionStages({
  onCoach,
  ...tool
}: ToolProps & { onCoach: () => void }): ReactElement {
  const { session, send } = tool;
  const { stage } = session;
  const [leaving, setLeaving] = useState(false);
  const stay = () => setLeaving(false);

  function onBack() {
    const hasTimeLeft = session.elapsedMs < session.lengthMs;
    if (stage === 'outcome' || (stage === 'rating' && hasTimeLeft)) send({ type: 'back' });
    else if (stage === 'aftercare' || stage === 'what-next') send({ type: 'leave' });
    else setLeaving(true);
  }
  useBackButton(onBack);

  return (
    <>
      {stage === 'tool' && <RunningTool {...tool} onBack={onBack} />}
      {stage === 'rating' && <Rating {...tool} onBack={onBack} />}
      {stage === 'outcome' && <OutcomeChoice {...tool} onBack={onBack} />}
      {stage === 'aftercare' && <Aftercare {...tool} onBack={onBack} />}
      {stage === 'what-next' && <WhatNext {...tool} onBack={onBack} onCoach={onCoach} />}
      {leaving && (
        <Dialog title="Leave for now?" onClose={stay}>
          <Text>If you step away, you can come back to this from Home within 30 minutes.</Text>
          <Button label="Stay" onPress={stay} />
          <Button
            kind="plain"
            label="Step away"
            onPress={() => {
              stay();
              goHome();
            }}
          />
          <TextButton
            label="End session"
            onPress={() => {
              stay();
              send({ type: 'leave' });
            }}
          />
        </Dialog>
      )}
    </>
  );
}
