import { dateOfRecord } from '@companion/core/rules/days';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DeleteRecord } from '@/components/history/DeleteRecord';
import { SessionEditor } from '@/components/history/SessionEditor';
import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsStranded } from '@/hooks/history/useIsStranded';
import { useAllRecords } from '@/hooks/records/useRecords';
import { useRecordWriter } from '@/hooks/records/useRecordWriter';
import { useStoredRecord } from '@/hooks/records/useStoredRecord';
import { useToday } from '@/hooks/ui/useClock';
import { goBack, openScreen } from '@/lib/navigation';
import { dayName, recordTime } from '@/utils/formatTime';

export default function PastSessionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: session, loading } = useStoredRecord('urge-session', id);
  const reflection = useAllRecords('reflection').find(({ sessionId }) => sessionId === id);
  const stranded = useIsStranded(session);
  const writer = useRecordWriter();
  const today = useToday();

  if (!session) {
    return (
      <StackScreen title="Session">
        <Text tone="muted">{loading ? 'Opening…' : 'This session has been deleted.'}</Text>
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Session" footer={<Button label="Done" onPress={goBack} />}>
      <Text tone="muted">
        {dayName(dateOfRecord(session, session.startedAt), today)},{' '}
        {recordTime(session.startedAt, session.localHour)}. Changes are saved as you make them.
      </Text>
      <SessionEditor
        session={stranded ? { ...session, outcome: 'abandoned' } : session}
        onChange={(change) => void writer.save('urge-session', id, { ...session, ...change })}
      />
      <Button
        kind="plain"
        icon="leaf-outline"
        label={reflection ? 'Open its reflection' : 'Add a reflection'}
        onPress={() =>
          openScreen({
            pathname: '/reflection',
            params: reflection ? { id: reflection.id } : { sessionId: id },
          })
        }
      />
      <DeleteRecord
        noun="session"
        onDelete={() => {
          goBack();
          void writer.remove('urge-session', id);
        }}
      />
    </StackScreen>
  );
}
