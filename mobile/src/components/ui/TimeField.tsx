import { useState, type ReactElement } from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';

import { clockTime, timeOfDay } from '@/utils/formatTime';

import { ListRow } from './ListRow';
import type { TimeFieldProps } from './timeFieldProps';

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const date = new Date(`2000-01-01T${value}:00`);
  return (
    <>
      <ListRow
        label={label}
        detail={timeOfDay(date)}
        icon="time-outline"
        onPress={() => setOpen(true)}
      />
      <DateTimePicker
        mode="time"
        date={date}
        isVisible={open}
        onCancel={() => setOpen(false)}
        onConfirm={(picked) => {
          setOpen(false);
          onChange(clockTime(picked));
        }}
      />
    </>
  );
}
