import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useMember } from '@/context/MemberContext';
import { describeFailure, notify } from '@/lib/notify';
import { services } from '@/services';

interface Leaving {
  unsynced: number;
  busy: boolean;
  failure: string | null;
  signOut: (onError: () => void) => void;
  deleteAccount: (onError: () => void) => void;
}

export function useLeaving(): Leaving {
  const { records, api } = useMember();
  const unsynced = useSyncExternalStore(records.subscribe, () => records.unsyncedCount());
  const leave = useMutation({
    mutationFn: async (erase: boolean) => {
      if (erase) await api.call('DELETE', '/account');
      await services.auth.signOut();
    },
    onSuccess: (_nothing, erased) => erased && notify('Your account is deleted. Take care.'),
  });
  return {
    unsynced,
    busy: leave.isPending,
    failure: leave.error && describeFailure(leave.error),
    signOut: (onError) => leave.mutate(false, { onError }),
    deleteAccount: (onError) => leave.mutate(true, { onError }),
  };
}
