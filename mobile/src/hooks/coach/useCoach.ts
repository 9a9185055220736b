import { router, useFocusEffect } from 'expo-router';
import { useCallback, useDeferredValue, useEffect, useMemo, useSyncExternalStore } from 'react';

import { useMember } from '@/context/MemberContext';
import { useDeviceValue } from '@/hooks/records/useDeviceValue';
import { useIfInFront } from '@/hooks/ui/useIfInFront';
import { notifyStorageFull } from '@/lib/notify';
import { services } from '@/services';
import type { Conversation, Thread } from '@/services/contracts/coach';
import type { Slot } from '@/services/contracts/deviceValues';

const DRAFT: Slot<string> = { key: 'coach-draft-1', empty: '' };

/** Apart from `useCoach`, so that a keystroke does not redraw the thread. */
export function useCoachDraft(): ReturnType<typeof useDeviceValue<string>> {
  return useDeviceValue(DRAFT);
}

export function useCoach(): { conversation: Conversation; thread: Thread; offline: boolean } {
  const member = useMember();
  const ifInFront = useIfInFront();
  const conversation = useMemo(() => services.coachFor(member), [member]);
  const { link } = conversation;

  useEffect(
    () =>
      conversation.start((refused) => {
        const typedSince = member.values.get(DRAFT);
        const draft = typedSince.includes(refused) ? typedSince : `${refused}\n${typedSince}`;
        member.values.set(DRAFT, draft.trim()).catch(notifyStorageFull);
        ifInFront(() => router.navigate('/paywall?reason=coach'));
      }),
    [conversation, member, ifInFront],
  );
  useFocusEffect(useCallback(() => void conversation.refresh(), [conversation]));

  const latest = useSyncExternalStore(conversation.subscribe, () => conversation.thread());
  // Send is answered first, by the emptied field, and the thread is drawn next.
  const drawn = useDeferredValue(latest);

  return {
    conversation,
    thread: drawn.history === 'opening' ? latest : drawn,
    offline: useSyncExternalStore(link.subscribe, () => link.status() === 'offline'),
  };
}
