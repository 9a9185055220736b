import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useMember } from '@/context/MemberContext';
import { notifyFailure } from '@/lib/notify';
import { services } from '@/services';

interface Leaving {
  unsynced: number;
  busy: boolean;
  signOut: () => void;
  deleteAccount: () => void;
}

export function useLeaving(): Leaving {
  const { records, api } = useMember();
  const unsynced = useSyncExternalStore(records.subscribe, () => records.unsyncedCount());
  const leave = useMutation({
    mutationFn: async (erase: boolean) => {
      if (erase) await api.call('DELETE', '/account');
      await services.auth.signOut();
    },
    onError: notifyFailure,
  });
  return {
    unsynced,
    busy: leave.isPending,
    signOut: () => leave.mutate(false),
    deleteAccount: () => leave.mutate(true),
  };
}
