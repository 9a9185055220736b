import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TimeField } from '@/components/ui/TimeField';
import { useReminders } from '@/hooks/account/useReminders';

const FIRST_OFFERED_TIME = '19:00';

type ReminderChoiceProps = { time: string | null; onChange: (time: string | null) => void };

export function ReminderChoice({ time, onChange }: ReminderChoiceProps): ReactElement {
  const { obstacle, openSettings, caveat } = useReminders();
  return (
    <>
      <ListRow
        icon="notifications-outline"
        label="Daily reminder"
        on={time !== null}
        onPress={() => onChange(time === null ? FIRST_OFFERED_TIME : null)}
      />
      {time !== null && <TimeField label="Reminder time" value={time} onChange={onChange} />}
      {time !== null && caveat ? <Text tone="muted">{caveat}</Text> : null}
      {obstacle ? (
        <Notice kind="warm" icon="notifications-off-outline" text={obstacle}>
          {openSettings && <TextButton label="Open settings" onPress={openSettings} />}
        </Notice>
      ) : null}
    </>
  );
}
