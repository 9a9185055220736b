import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { FlatList, Keyboard, View, type LayoutChangeEvent } from 'react-native';

import { useThreadScroll } from '@/hooks/coach/useThreadScroll';
import type { Conversation, Thread, Turn } from '@/services/contracts/coach';

import { TypingBubble } from './Bubble';
import { NextSteps } from './NextSteps';
import { SpokenReply } from './SpokenReply';
import { ThreadStart } from './ThreadStart';
import { TurnView } from './TurnView';

/** A short thread sits at the top, which is the end of an inverted list. */
const CONTENT = {
  flexGrow: 1,
  justifyContent: 'flex-end',
  paddingHorizontal: 20,
  paddingBottom: 20,
} as const;
const idOf = ({ id }: Turn): string => id;

type ThreadViewProps = {
  conversation: Conversation;
  thread: Thread;
  toolReport: string | null;
  onSay: (text: string) => void;
  onReport: (id: string) => void;
};

export function ThreadView({
  conversation,
  thread,
  toolReport,
  onSay,
  onReport,
}: ThreadViewProps): ReactElement {
  const { turns, flagged, coach, history, olderCursor } = thread;
  const newestFirst = useMemo(() => [...turns].reverse(), [turns]);
  const [last] = newestFirst;
  const [list, measure] = useThreadScroll(last);
  const measureAnswer = useCallback(
    (event: LayoutChangeEvent) => measure('answer', event),
    [measure],
  );
  const older = useMutation({
    mutationFn: () => (olderCursor ? conversation.loadOlder() : conversation.refresh()),
  });
  const failed = olderCursor
    ? older.isError
    : history === 'failed' && !turns.some((turn) => turn.reply);
  const earlier = older.isPending ? 'loading' : failed ? 'failed' : olderCursor ? 'more' : 'none';

  const cardId = last?.flaggedRisk ? last.id : null;
  useEffect(() => {
    if (cardId) Keyboard.dismiss();
  }, [cardId]);

  return (
    // Rows come and go as it scrolls, so the log itself must stay quiet.
    <View role="log" aria-live="off" aria-label="Conversation" className="flex-1">
      <FlatList
        ref={list}
        inverted
        data={newestFirst}
        keyExtractor={idOf}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT}
        onLayout={(event) => measure('list', event)}
        onEndReached={() => earlier === 'more' && older.mutate()}
        onEndReachedThreshold={0.5}
        ListHeaderComponent={
          <View className="gap-3 pb-5" onLayout={(event) => measure('steps', event)}>
            {turns.some((turn) => turn.unanswered === 'waiting') && <TypingBubble />}
            <NextSteps last={last} toolReport={toolReport} onSay={onSay} />
          </View>
        }
        ListFooterComponent={
          <ThreadStart
            coach={coach}
            greets={!olderCursor}
            earlier={earlier}
            onLoad={() => older.mutate()}
          />
        }
        renderItem={({ item }) => (
          <TurnView
            turn={item}
            hasCard={item === flagged}
            modelExpected={coach === 'model'}
            onRetry={conversation.retry}
            onReport={onReport}
            onAnswerLayout={item === last ? measureAnswer : undefined}
          />
        )}
      />
      <SpokenReply last={last} />
    </View>
  );
}
