import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TextButton } from '@/components/ui/TextButton';

type DeleteRecordProps = { noun: string; onDelete: () => void };

export function DeleteRecord({ noun, onDelete }: DeleteRecordProps): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <TextButton
        icon="trash-outline"
        tone="muted"
        label={`Delete ${noun}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={`Delete this ${noun}?`}
          message="It goes from all your devices and from our server. This cannot be undone."
          cancelLabel="Keep it"
          confirmLabel="Delete"
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            onDelete();
          }}
        />
      )}
    </>
  );
}
