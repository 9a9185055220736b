import type { Decision, QueueEntry } from '@companion/core/model/community';
import { SUSPENSION_DAYS } from '@companion/core/rules/community';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useQueue } from '@/hooks/community/useQueue';
import { useOnline } from '@/hooks/ui/useOnline';

import { PagedList } from './PagedList';
import { QueueCard } from './QueueCard';

export function QueueList(): ReactElement {
  const { entries, paging, deciding, decide } = useQueue();
  const online = useOnline();
  const { bottom } = useSafeAreaInsets();
  const [suspending, setSuspending] = useState<QueueEntry | null>(null);

  function suspend(decision: Decision): void {
    if (suspending) decide(suspending.id, decision);
    setSuspending(null);
  }

  return (
    <>
      <PagedList
        items={entries}
        paging={paging}
        bottomRoom={bottom}
        ending={
          entries.length === 0 && (
            <EmptyCard
              icon="checkmark"
              title="Nothing is waiting"
              text="Reported posts and comments come here, oldest first."
            />
          )
        }
        renderItem={(entry) => (
          <QueueCard
            entry={entry}
            disabled={deciding || !online}
            onDecide={(decision) => decide(entry.id, decision)}
            onSuspend={() => setSuspending(entry)}
          />
        )}
      />
      {suspending && (
        <Sheet title={`Suspend ${suspending.alias}?`} onClose={() => setSuspending(null)}>
          <Text>
            This hides the {suspending.type} and stops them posting and commenting. They keep the
            tools, the coach and crisis help. Only the app’s operator can lift it.
          </Text>
          <Button label={`For ${SUSPENSION_DAYS} days`} onPress={() => suspend('suspend_week')} />
          <Button kind="plain" label="Permanently" onPress={() => suspend('suspend_permanently')} />
        </Sheet>
      )}
    </>
  );
}
