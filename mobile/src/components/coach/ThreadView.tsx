import { COACH_GREETING } from '@companion/core/content/coach/opening';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, View } from 'react-native';

import { CrisisCard } from '@/components/safety/CrisisCard';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { notifyFailure } from '@/lib/notify';
import type { Conversation, Thread } from '@/services/contracts/coach';

import { Bubble, TypingBubble } from './Bubble';
import { NextSteps } from './NextSteps';
import { TurnView } from './TurnView';

const WHO_ANSWERS = {
  'built-in':
    'The built-in coach answers here. It follows a script and is not a person or therapy.',
  model: 'An AI model answers here. It can be wrong and is not a person or therapy.',
};
/** Leaves room above the card for the line that says a message was not sent. */
const ABOVE_CARD = 52;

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
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const card = useRef<View>(null);
  const [height, setHeight] = useState(0);
  const older = useMutation({ mutationFn: () => conversation.loadOlder(), onError: notifyFailure });

  const last = turns.at(-1);
  const flaggedId = flagged?.id;
  const cardIsLast = flagged !== undefined && flagged === last;
  const lastId = last?.id;
  const lastState = last?.unanswered;
  const lastReply = last?.reply?.text;

  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      if (cardIsLast && content.current) {
        card.current?.measureLayout(content.current, (_x, y) =>
          scroller.current?.scrollTo({ y: y - ABOVE_CARD, animated: false }),
        );
      } else if (lastId) scroller.current?.scrollToEnd({ animated: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [cardIsLast, lastId, lastState, height, history, toolReport]);

  useEffect(() => {
    if (flaggedId) Keyboard.dismiss();
  }, [flaggedId]);

  useEffect(() => {
    if (lastReply && !cardIsLast) AccessibilityInfo.announceForAccessibility(lastReply);
  }, [lastReply, cardIsLast]);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className="flex-1"
    >
      <View ref={content} collapsable={false} className="gap-3 p-5">
        {coach && (
          <Text variant="small" tone="muted" className="text-center">
            {WHO_ANSWERS[coach]}
          </Text>
        )}
        {history === 'failed' && (
          <TextButton
            label="Earlier messages did not load. Try again"
            onPress={() => void conversation.refresh()}
          />
        )}
        {olderCursor ? (
          <TextButton
            label="Show earlier messages"
            disabled={older.isPending}
            onPress={() => older.mutate()}
          />
        ) : (
          <Bubble text={COACH_GREETING} />
        )}
        <View role="log" aria-label="Conversation" className="gap-3">
          {turns.map((turn) => (
            <TurnView
              key={turn.id}
              turn={turn}
              modelExpected={coach === 'model'}
              onRetry={() => conversation.retry(turn)}
              onReport={() => onReport(turn.id)}
              card={
                turn === flagged && (
                  <View ref={card} collapsable={false}>
                    <CrisisCard kind={turn.riskKind ?? 'suicide'} />
                  </View>
                )
              }
            />
          ))}
          {turns.some((turn) => turn.unanswered === 'waiting') && <TypingBubble />}
        </View>
        <NextSteps last={last} toolReport={toolReport} onSay={onSay} />
      </View>
    </ScrollView>
  );
}
