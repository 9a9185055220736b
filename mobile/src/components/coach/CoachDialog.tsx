import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { notify, notifyFailure } from '@/lib/notify';

const WORDS = {
  clear: {
    title: 'Clear this conversation?',
    message: 'It is erased from this phone and from the server. This cannot be undone.',
    confirmLabel: 'Clear it',
    done: 'Conversation cleared.',
  },
  report: {
    title: 'Report this reply?',
    message:
      'Only this reply goes to the people who run the app, not your messages. Nobody reads reports straight away.',
    confirmLabel: 'Report it',
    done: 'Thank you. The reply is reported.',
  },
};

type CoachDialogProps = { kind: keyof typeof WORDS; act: () => Promise<void>; onClose: () => void };

export function CoachDialog({ kind, act, onClose }: CoachDialogProps): ReactElement {
  const { done, ...words } = WORDS[kind];
  const { mutate, isPending } = useMutation({
    mutationFn: act,
    onSuccess: () => notify(done),
    onError: notifyFailure,
    onSettled: onClose,
  });
  return (
    <ConfirmDialog {...words} busy={isPending} onConfirm={() => mutate()} onCancel={onClose} />
  );
}
