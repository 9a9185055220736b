import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { ComposeFields } from '@/components/community/ComposeFields';
import { StackScreen } from '@/components/navigation/StackScreen';
import { RiskNotice } from '@/components/safety/RiskNotice';
import { Button } from '@/components/ui/Button';
import { IfRoomy } from '@/components/ui/IfRoomy';
import { Text } from '@/components/ui/Text';
import { useCompose } from '@/hooks/community/useCompose';
import { goBack } from '@/lib/navigation';

export default function ComposeRoute(): ReactElement {
  const postId = useLocalSearchParams<{ postId?: string }>().postId ?? null;
  const form = useCompose(postId);
  const { verdict, problem, shared } = form;
  const scroll = useRef<ScrollView>(null);
  const hasCard = verdict.flagged || verdict.seeSomeoneToday;

  // The card, or what is wrong with the words, is at the top.
  useEffect(() => {
    if (hasCard || problem) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [hasCard, problem, shared]);

  return (
    <StackScreen
      title={postId ? 'Comment' : 'New post'}
      scrollRef={scroll}
      footer={
        shared ? (
          <>
            <Text role="status" className="tight:text-sm">
              It is shared{shared.item.contentWarning ? ', with a content warning' : ''}.
            </Text>
            {hasCard && (
              <IfRoomy className="pb-1">
                <Text tone="muted">Only you see this screen.</Text>
              </IfRoomy>
            )}
            <Button kind="plain" label="Done" onPress={goBack} />
          </>
        ) : (
          <>
            {/* The card pushes the field out of sight, so its problem is said here. */}
            {verdict.flagged && problem && (
              <Text role="alert" tone="problem">
                {problem}
              </Text>
            )}
            <Button
              label={postId ? 'Send comment' : 'Post'}
              busy={form.sending}
              onPress={form.send}
            />
          </>
        )
      }
    >
      <RiskNotice verdict={verdict} />
      {!shared && <ComposeFields form={form} problem={verdict.flagged ? null : problem} />}
    </StackScreen>
  );
}
