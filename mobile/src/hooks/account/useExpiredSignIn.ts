import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { notifyFailure } from '@/lib/notify';
import { services } from '@/services';

import { finishDeletion } from './finishDeletion';
import { useAuthState } from './useAuthState';

/** Someone in the middle of an urge, or reading crisis help, is not sent to Welcome until after. */
const UNINTERRUPTED = /^\/(urge|reflection|help)/;

export function useExpiredSignIn(): void {
  const state = useAuthState();
  const pathname = usePathname();
  const due = state.status === 'signed-in' && state.expired && !UNINTERRUPTED.test(pathname);
  const member = due ? state.member : null;
  useEffect(() => {
    if (!member) return;
    const leaving = member.account.awaitsDeletion()
      ? finishDeletion()
      : services.auth.closeExpired();
    leaving.catch(notifyFailure);
  }, [member]);
}
