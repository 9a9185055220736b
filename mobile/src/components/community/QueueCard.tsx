import { REASON_LABELS } from '@companion/core/content/community';
import { REPORT_REASONS, type Decision, type QueueEntry } from '@companion/core/model/community';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

import { Byline } from './Byline';

type QueueCardProps = {
  entry: QueueEntry;
  disabled: boolean;
  onDecide: (decision: Decision) => void;
  onSuspend: () => void;
};

function reasonsFor({ reasons, flaggedRisk }: QueueEntry): string[] {
  const lines = REPORT_REASONS.filter((reason) => reasons[reason]).map(
    (reason) => `${REASON_LABELS[reason]} (${reasons[reason]})`,
  );
  if (flaggedRisk) lines.unshift('May be about self-harm or a medical emergency');
  return lines.length > 0 ? lines : ['Reported by members who have since left'];
}

export function QueueCard({ entry, disabled, onDecide, onSuspend }: QueueCardProps): ReactElement {
  const label = `${entry.hidden ? 'Hidden' : 'Visible'} ${entry.type}`;
  return (
    <Card role="article">
      <View className="flex-row">
        <Byline alias={entry.alias} createdAt={entry.createdAt} label={label} />
      </View>
      <Text tone={entry.body ? 'ink' : 'muted'}>{entry.body || 'Its author has removed it.'}</Text>
      <View className="rounded-field bg-warm px-4 py-3">
        {reasonsFor(entry).map((reason) => (
          <Text key={reason} tone="onWarm">
            {reason}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          kind="plain"
          label="Hide"
          className="grow"
          disabled={disabled}
          onPress={() => onDecide('hide')}
        />
        <Button
          kind="second"
          label="Restore"
          className="grow"
          disabled={disabled}
          onPress={() => onDecide('restore')}
        />
      </View>
      {entry.canSuspend && (
        <TextButton
          label="Suspend author"
          className="-mb-2"
          disabled={disabled}
          onPress={onSuspend}
        />
      )}
    </Card>
  );
}
