import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useExport } from '@/hooks/account/useExport';

export function ExportRow(): ReactElement {
  const { busy, start, partial } = useExport();
  return (
    <>
      <ListRow
        icon="download-outline"
        label="Export my data"
        detail={busy ? 'Gathering it…' : 'One readable file. Keep it private.'}
        onPress={start}
      />
      {/* Not a dialog: iOS cannot open the share sheet while one is closing. */}
      {partial && (
        <>
          <Notice
            kind="warm"
            text="We could not reach the server. You can still have the sessions, reflections, plan and lesson progress on this device. Coach messages and community activity need a signal."
          />
          <Button kind="plain" label="Export what is here" onPress={partial.take} />
          <TextButton label="Not now" onPress={partial.leave} />
        </>
      )}
    </>
  );
}
