import type { Published } from '@companion/core/model/community';
import type { RiskKind, RiskVerdict } from '@companion/core/model/risk';
import { bodyProblem, tidyBody } from '@companion/core/rules/community';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useMember } from '@/context/MemberContext';
import { useDeviceValue } from '@/hooks/records/useDeviceValue';
import { useRiskScreen } from '@/hooks/safety/useRiskScreen';
import { useIfInFront } from '@/hooks/ui/useIfInFront';
import { afterNextFrame } from '@/lib/afterNextFrame';
import { goBack } from '@/lib/navigation';
import { describeFailure, notify } from '@/lib/notify';
import { services } from '@/services';
import { failedWith } from '@/services/contracts/api';
import { describeSuspension } from '@/utils/describeSuspension';

import { afterSharing, DRAFTS, withDraft, type Draft } from './drafts';
import { addItem } from './lists';
import { useNotifyIfLeft } from './useNotifyIfLeft';
import { openPaywall } from './usePostingRight';

export interface Compose {
  draft: Draft;
  change: (change: Partial<Pick<Draft, 'topic' | 'body' | 'contentWarning'>>) => void;
  discard: () => void;
  verdict: RiskVerdict;
  problem: string | null;
  sending: boolean;
  /** Set once it is shared, if the screen stays open for the sake of `verdict`. */
  shared: Published | null;
  send: () => void;
}

function describeRefusal(error: Error): string {
  if (failedWith(error, 'suspended') && error.details.until) {
    return describeSuspension(error.details.until);
  }
  if (failedWith(error, 'conflict')) {
    return 'An earlier version of this was shared after all. Send again to share this one too.';
  }
  if (failedWith(error, 'contains_numbers')) return error.message;
  return `${describeFailure(error)} Your words are kept.`;
}

/** A new post, or a comment on `postId`. The draft is stored at each keystroke. */
export function useCompose(postId: string | null): Compose {
  const { account, api, values } = useMember();
  const queries = useQueryClient();
  const ifInFront = useIfInFront();
  const notifyIfLeft = useNotifyIfLeft();
  const [drafts, setDrafts] = useDeviceValue(DRAFTS);
  const [blank, setBlank] = useState<Draft>(() => ({
    id: services.newId(),
    postId,
    topic: 'support',
    body: '',
    contentWarning: false,
  }));
  const draft = drafts.find((held) => held.postId === postId) ?? blank;
  const { verdict, screen } = useRiskScreen(draft.body);
  const [serverRisk, setServerRisk] = useState<RiskKind | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const type = postId ? 'comment' : 'post';
  const sharedNotice = `Your ${type} is shared.`;

  // These callbacks run even if the member has left the screen; those given to `mutate` do not.
  const sharing = useMutation({
    mutationFn({ sent, flaggedRisk }: { sent: Draft; flaggedRisk: boolean }) {
      const { id, topic, body, contentWarning } = sent;
      const place = postId ? `${encodeURIComponent(postId)}/comments/${id}` : id;
      const fields = { topic, body: tidyBody(body), contentWarning, flaggedRisk };
      return api.call<Published>('PUT', `/community/posts/${place}`, fields);
    },
    async onSuccess({ item, riskKind }, { sent }) {
      if (riskKind) account.raiseCrisisFlag();
      setServerRisk(riskKind);
      await addItem(queries, item);
      setDrafts(afterSharing(values.get(DRAFTS), sent, services.newId()));
      notifyIfLeft(sharedNotice);
    },
    onError(error, { sent }) {
      setProblem(describeRefusal(error));
      notifyIfLeft(`Your ${type} may not have been shared. Your words are kept.`);
      if (failedWith(error, 'suspended', 'subscription_required')) void account.refresh();
      if (!failedWith(error, 'conflict')) return;
      const renew = (held: Draft): Draft =>
        held.id === sent.id ? { ...held, id: services.newId() } : held;
      setDrafts(values.get(DRAFTS).map(renew));
    },
  });

  function send(): void {
    // First, so that the card shows whatever becomes of the words.
    const found = screen(draft.body);
    const needsCard = found.flagged || found.seeSomeoneToday || verdict.flagged;
    const fault = bodyProblem(type, tidyBody(draft.body));
    setProblem(fault?.message ?? null);
    if (fault) return;
    sharing.mutate(
      { sent: draft, flaggedRisk: found.flagged },
      {
        onSuccess({ riskKind }) {
          if (needsCard || riskKind) return;
          notify(sharedNotice);
          ifInFront(goBack);
        },
        onError(error) {
          if (failedWith(error, 'subscription_required') && !needsCard) ifInFront(openPaywall);
        },
      },
    );
  }

  return {
    draft,
    change(change) {
      const changed = { ...draft, ...change };
      setProblem(null);
      // With no words there is nothing to store, but the choices hold while the screen is open.
      if (changed.body === '') setBlank(changed);
      setDrafts(withDraft(drafts, postId, changed.body === '' ? null : changed));
    },
    discard: () => setDrafts(withDraft(drafts, postId, null)),
    verdict: serverRisk && !verdict.flagged ? { flagged: true, kind: serverRisk } : verdict,
    problem,
    sending: sharing.isPending,
    shared: sharing.data ?? null,
    send: () => void afterNextFrame().then(send),
  };
}
