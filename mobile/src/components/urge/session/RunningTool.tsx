import { canExtend, EXTRA_MINUTES } from '@companion/core/rules/urge/session';
import { useState, type ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/hooks/urge/useIsCramped';
import { useOwnEvidence } from '@/hooks/urge/useOwnEvidence';

import type { ToolProps } from '../tools/toolProps';
import { Control, PauseControl } from './Control';
import { Discreet } from './Discreet';
import { OptionsControl } from './OptionsControl';
import { PlanControl } from './PlanControl';
import { ToolScreen } from './ToolScreen';

export function RunningTool({ onBack, ...tool }: ToolProps & { onBack: () => void }): ReactElement {
  const { session, send } = tool;
  const [discreet, setDiscreet] = useState(false);
  const evidence = useOwnEvidence(session);
  // On a small phone only surfing has room for it. It is always under My plan.
  const hasRoom = !useIsCramped() || session.toolId === 'urge-surfing';
  const reminder = hasRoom && evidence[session.variant % evidence.length];

  if (discreet) return <Discreet session={session} onClose={() => setDiscreet(false)} />;
  return (
    <ToolScreen
      {...tool}
      onBack={onBack}
      note={
        reminder && (
          <Text tone="onChromeMuted" className="px-5 pb-1 text-center">
            {reminder}
          </Text>
        )
      }
      controls={
        <>
          <PlanControl evidence={evidence} />
          <Control
            label={`+${EXTRA_MINUTES} min`}
            icon="time-outline"
            disabled={!canExtend(session)}
            onPress={() => send({ type: 'extend' })}
          />
          <PauseControl {...tool} />
          <Control label="Finish" icon="checkmark" onPress={() => send({ type: 'finish' })} />
          <OptionsControl {...tool} onDiscreet={() => setDiscreet(true)} />
        </>
      }
    />
  );
}
