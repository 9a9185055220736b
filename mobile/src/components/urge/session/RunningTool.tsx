import { outcomeLabel } from '@companion/core/content/urge/labels';
import { canExtend, EXTRA_MINUTES } from '@companion/core/rules/urge/session';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useOwnEvidence } from '@/hooks/urge/useOwnEvidence';

import type { ToolProps } from '../tools/toolProps';
import { Control, PauseControl } from './Control';
import { Discreet } from './Discreet';
import { PlanDialog } from './PlanDialog';
import { ToolChange } from './ToolChange';
import { ToolScreen } from './ToolScreen';

type Overlay = 'plan' | 'options' | 'tools' | 'discreet';

export function RunningTool({ onBack, ...tool }: ToolProps & { onBack: () => void }): ReactElement {
  const { session, send } = tool;
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const close = () => setOverlay(null);
  const evidence = useOwnEvidence(session);
  const reminder = evidence[session.variant % evidence.length];

  if (overlay === 'discreet') return <Discreet session={session} onClose={close} />;
  return (
    <>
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
            <Control label="My plan" icon="heart-outline" onPress={() => setOverlay('plan')} />
            <Control
              label={`+${EXTRA_MINUTES} min`}
              icon="time-outline"
              disabled={!canExtend(session)}
              onPress={() => send({ type: 'extend' })}
            />
            <PauseControl {...tool} />
            <Control label="Finish" icon="checkmark" onPress={() => send({ type: 'finish' })} />
            <Control
              label="Options"
              icon="ellipsis-horizontal"
              onPress={() => setOverlay('options')}
            />
          </>
        }
      />
      {overlay === 'plan' && <PlanDialog evidence={evidence} onClose={close} />}
      {(overlay === 'options' || overlay === 'tools') && (
        // One dialog for both: iOS cannot present a modal while another is being dismissed.
        <Dialog title={overlay === 'tools' ? 'Try another tool' : 'Options'} onClose={close}>
          {overlay === 'tools' ? (
            <ToolChange {...tool} onChanged={close} />
          ) : (
            <>
              <ListRow
                label="Change tool"
                icon="swap-horizontal"
                onPress={() => setOverlay('tools')}
              />
              <ListRow
                label="Discreet mode"
                detail="Dim, with no words"
                icon="moon-outline"
                onPress={() => setOverlay('discreet')}
              />
              <ListRow
                label={
                  session.urgeType === 'restrict'
                    ? outcomeLabel('restrict', 'acted')
                    : 'I acted on it'
                }
                detail="No blame, just what helps next"
                icon="leaf-outline"
                onPress={() => send({ type: 'choose-outcome', outcome: 'acted' })}
              />
            </>
          )}
          <Button kind="plain" label="Close" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
