import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useLeaving } from '@/hooks/account/useLeaving';
import { plural } from '@/utils/plural';

export function LeavingCard(): ReactElement {
  const { unsynced, busy, failure, signOut, deleteAccount } = useLeaving();
  const [asking, setAsking] = useState<'sign-out' | 'delete' | null>(null);
  const close = (): void => setAsking(null);
  return (
    <Card>
      <ListRow icon="log-out-outline" label="Sign out" onPress={() => setAsking('sign-out')} />
      <ListRow icon="trash-outline" label="Delete account" onPress={() => setAsking('delete')} />
      {failure ? <Notice kind="warm" text={failure} /> : null}
      {asking === 'sign-out' && (
        <ConfirmDialog
          title="Sign out?"
          message={
            unsynced > 0
              ? `Signing out now would lose ${plural(unsynced, 'change')} that we have not synced yet. Wait for a signal to keep everything.`
              : 'Your records leave this device and come back when you sign in. Unfinished drafts are not kept.'
          }
          confirmLabel={unsynced > 0 ? 'Sign out anyway' : 'Sign out'}
          busy={busy}
          onConfirm={() => signOut(close)}
          onCancel={close}
        />
      )}
      {asking === 'delete' && (
        <ConfirmDialog
          title="Delete your account?"
          message={
            busy
              ? 'Your account is being deleted. Closing this will not stop it.'
              : 'Everything you have stored with us is erased for good. A store subscription goes on until you cancel it in the store.'
          }
          cancelLabel={busy ? 'Close' : 'Cancel'}
          confirmLabel="Delete for good"
          busy={busy}
          onConfirm={() => deleteAccount(close)}
          onCancel={close}
        />
      )}
    </Card>
  );
}
