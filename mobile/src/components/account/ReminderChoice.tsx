import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { TimeField } from '@/components/ui/TimeField';

const FIRST_OFFERED_TIME = '19:00';

type ReminderChoiceProps = { time: string | null; onChange: (time: string | null) => void };

export function ReminderChoice({ time, onChange }: ReminderChoiceProps): ReactElement {
  return (
    <>
      <ListRow
        icon="notifications-outline"
        label="Daily reminder"
        on={time !== null}
        onPress={() => onChange(time === null ? FIRST_OFFERED_TIME : null)}
      />
      {time !== null && <TimeField label="Reminder time" value={time} onChange={onChange} />}
    </>
  );
}
