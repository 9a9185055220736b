import { outcomeLabel, TOOL_NAMES, URGE_LABELS } from '@companion/core/content/urge/labels';
import { TOOL_IDS } from '@companion/core/model/records';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { madeAt, type HistoryEntry } from '@/hooks/history/useHistory';
import { useIsStranded } from '@/hooks/history/useIsStranded';
import { openScreen } from '@/lib/navigation';
import { describeRatings, excerptOf } from '@/utils/describeRecord';
import { recordTime } from '@/utils/formatTime';

function describe(
  entry: HistoryEntry,
  stranded: boolean,
): { title: string; body: string; note: string } {
  if (entry.type === 'reflection') {
    const feelings = entry.feelings.join(', ');
    const body = excerptOf(entry);
    return { title: 'Reflection', body, note: feelings === body ? '' : feelings };
  }
  const tool = TOOL_IDS.find((id) => id === entry.toolId);
  const minutes = Math.round(entry.durationSec / 60);
  return {
    title: `${URGE_LABELS[entry.urgeType]} urge`,
    body: describeRatings(entry),
    note: [
      outcomeLabel(entry.urgeType, stranded ? 'abandoned' : entry.outcome),
      tool && TOOL_NAMES[tool],
      entry.outcome && minutes > 0 && `${minutes} min`,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}

export const HistoryCard = memo(function HistoryCard({
  entry,
}: {
  entry: HistoryEntry;
}): ReactElement {
  const { title, body, note } = describe(entry, useIsStranded(entry));
  const isReflection = entry.type === 'reflection';
  const synced = entry.syncState === 'synced';
  const footer = `${recordTime(madeAt(entry), entry.localHour)} · ${synced ? 'Synced' : 'Saved on this device'}`;
  return (
    <TouchableCard
      label={[title, body, note, footer].filter(Boolean).join('. ')}
      className="flex-row p-4"
      onPress={() =>
        openScreen({
          pathname: isReflection ? '/reflection' : '/past-session',
          params: { id: entry.id },
        })
      }
    >
      <IconBadge name={isReflection ? 'leaf-outline' : 'water-outline'} picked={isReflection} />
      <View className="flex-1 gap-0.5">
        <Text variant="lead">{title}</Text>
        <Text numberOfLines={3}>{body}</Text>
        {note ? <Text tone="muted">{note}</Text> : null}
        <Text variant="small" tone="muted">
          {footer}
        </Text>
      </View>
    </TouchableCard>
  );
});
