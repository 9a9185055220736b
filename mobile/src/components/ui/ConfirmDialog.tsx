import type { ReactElement } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  busy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} onClose={onCancel}>
      <Text>{message}</Text>
      <Button kind="plain" label={cancelLabel} onPress={onCancel} />
      <Button label={confirmLabel} busy={busy} onPress={onConfirm} />
    </Dialog>
  );
}
