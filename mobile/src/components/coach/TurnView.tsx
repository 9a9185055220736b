import { memo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { CrisisCard } from '@/components/safety/CrisisCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import type { Turn } from '@/services/contracts/coach';

import { Bubble } from './Bubble';

const PROBLEMS = {
  failed: 'Failed: no reply came.',
  offline: 'Not sent: no connection.',
  'too-long': 'Not sent: too long. Your words are still in the box below.',
  'too-fast': 'Not sent: wait a moment first.',
};

type TurnViewProps = {
  turn: Turn;
  /** The crisis card, between the message and its reply. */
  hasCard: boolean;
  /** Says so when the built-in coach answered in the model's place. */
  modelExpected: boolean;
  onRetry: (turn: Turn) => void;
  onReport: (id: string) => void;
  /** Measures everything from the card down. */
  onAnswerLayout: ViewProps['onLayout'];
};

export const TurnView = memo(function TurnView({
  turn,
  hasCard,
  modelExpected,
  onRetry,
  onReport,
  onAnswerLayout,
}: TurnViewProps): ReactElement {
  const { text, reply, unanswered } = turn;
  return (
    <View className="gap-3 pb-3">
      <Bubble mine text={text} />
      {unanswered && unanswered !== 'waiting' && (
        <View className="-mt-2 flex-row flex-wrap items-center justify-end gap-x-3">
          <Text role="alert" variant="small" tone="problem">
            {PROBLEMS[unanswered]}
          </Text>
          {unanswered !== 'too-long' && (
            <TextButton label="Retry" icon="refresh" onPress={() => onRetry(turn)} />
          )}
        </View>
      )}
      {(hasCard || reply) && (
        <View className="gap-3" onLayout={onAnswerLayout}>
          {hasCard && <CrisisCard kind={turn.riskKind ?? 'suicide'} />}
          {reply && (
            <View className="flex-row items-end">
              <Bubble text={reply.text} />
              <Touchable
                role="button"
                label="Report this reply"
                onPress={() => onReport(turn.id)}
                className="items-center justify-center"
              >
                <Icon name="flag-outline" tone="muted" size={16} />
              </Touchable>
            </View>
          )}
          {modelExpected && reply?.answeredBy === 'built-in' && (
            <Text variant="small" tone="muted" className="-mt-2">
              A scripted reply from the built-in coach
            </Text>
          )}
        </View>
      )}
    </View>
  );
});
