import { isSuspended } from '@companion/core/rules/community';

import { useAccount, useIsSubscribed } from '@/hooks/account/useAccount';
import { useDeviceValue } from '@/hooks/records/useDeviceValue';
import { useClock } from '@/hooks/ui/useClock';
import { openScreen } from '@/lib/navigation';
import { describeSuspension } from '@/utils/describeSuspension';

import { DRAFTS, type Draft } from './drafts';

interface PostingRight {
  /** Says when a suspension ends, or is null if there is none. */
  suspension: string | null;
  drafts: Draft[];
  /** Opens Compose for a new post, or for a comment on `postId`. */
  compose: (postId: string | null) => void;
}

export function openPaywall(): void {
  openScreen('/paywall?reason=community');
}

export function usePostingRight(): PostingRight {
  const { suspendedUntil } = useAccount().user;
  const suspended = useClock((now) => isSuspended(suspendedUntil, now));
  const subscribed = useIsSubscribed();
  const [drafts] = useDeviceValue(DRAFTS);
  return {
    suspension: suspended && suspendedUntil ? describeSuspension(suspendedUntil) : null,
    drafts,
    compose(postId) {
      // Words already written are the member's own, and never behind the Paywall.
      if (!subscribed && !drafts.some((draft) => draft.postId === postId)) openPaywall();
      else openScreen({ pathname: '/community/compose', params: postId ? { postId } : {} });
    },
  };
}
