import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useMember } from '@/context/MemberContext';
import { describeFailure } from '@/lib/notify';
import { services } from '@/services';

import { finishDeletion } from './finishDeletion';

interface Leaving {
  unsynced: number;
  busy: boolean;
  failure: string | null;
  signOut: (onError: () => void) => void;
  deleteAccount: (onError: () => void) => void;
}

export function useLeaving(): Leaving {
  const { records, account } = useMember();
  const unsynced = useSyncExternalStore(records.subscribe, () => records.unsyncedCount());
  const leave = useMutation({
    mutationFn: (erase: boolean) =>
      erase ? account.delete().then(finishDeletion) : services.auth.signOut(),
  });
  return {
    unsynced,
    busy: leave.isPending,
    failure: leave.error && describeFailure(leave.error),
    signOut: (onError) => leave.mutate(false, { onError }),
    deleteAccount: (onError) => leave.mutate(true, { onError }),
  };
}
