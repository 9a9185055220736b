import { outcomeLabel } from '@companion/core/content/urge/labels';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';

import type { ToolProps } from '../tools/toolProps';
import { Control } from './Control';
import { ToolChange } from './ToolChange';

export function OptionsControl({
  onDiscreet,
  ...tool
}: ToolProps & { onDiscreet: () => void }): ReactElement {
  const { session, send } = tool;
  // Two pages of one dialog: iOS cannot present a modal while another is being dismissed.
  const [page, setPage] = useState<'options' | 'tools' | null>(null);
  const close = () => setPage(null);
  return (
    <>
      <Control label="Options" icon="ellipsis-horizontal" onPress={() => setPage('options')} />
      {page && (
        <Dialog title={page === 'tools' ? 'Try another tool' : 'Options'} onClose={close}>
          {page === 'tools' ? (
            <ToolChange {...tool} onChanged={close} />
          ) : (
            <>
              <ListRow
                label="Change tool"
                icon="swap-horizontal"
                onPress={() => setPage('tools')}
              />
              <ListRow
                label="Discreet mode"
                detail="Dim, with no words"
                icon="moon-outline"
                onPress={onDiscreet}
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
