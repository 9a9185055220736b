import type { Topic } from '@companion/core/model/community';

import type { Slot } from '@/services/contracts/deviceValues';

export interface Draft {
  /** The id that it will be shared under, kept with it so that no retry makes a second. */
  id: string;
  /** The post that it answers, or null for a new post. */
  postId: string | null;
  topic: Topic;
  body: string;
  contentWarning: boolean;
}

/** Latest first: at most one for a new post, and one for each post being answered. */
export const DRAFTS: Slot<Draft[]> = { key: 'community-drafts', empty: [] };

export function withDraft(drafts: Draft[], postId: string | null, draft: Draft | null): Draft[] {
  const others = drafts.filter((held) => held.postId !== postId);
  return draft ? [draft, ...others] : others;
}

/** Once `sent` is shared its draft goes, unless more was typed meanwhile: that needs a new id. */
export function afterSharing(drafts: Draft[], sent: Draft, newId: string): Draft[] {
  return drafts.flatMap((held) => {
    if (held.id !== sent.id) return held;
    return held.body === sent.body ? [] : { ...held, id: newId };
  });
}
