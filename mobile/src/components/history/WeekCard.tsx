import { addDays, dateOfRecord } from '@companion/core/rules/days';
import { mondayOf, weekFigures } from '@companion/core/rules/weekly';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { RoundButton } from '@/components/ui/RoundButton';
import { Heading, Text } from '@/components/ui/Text';
import { useAllRecords } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/ui/useClock';
import { dayName } from '@/utils/formatTime';

import { WeekChart } from './WeekChart';

export function WeekCard(): ReactElement | null {
  const sessions = useAllRecords('urge-session');
  const today = useToday();
  const [weeksBack, setWeeksBack] = useState(0);
  const monday = addDays(mondayOf(today), -7 * weeksBack);
  const { days, count, averageDrop, rodeOutRate } = useMemo(
    () => weekFigures(sessions, monday),
    [sessions, monday],
  );
  const oldest = sessions.at(-1);
  if (!oldest) return null;

  const figures = [
    ['Urges met', String(count)],
    [
      (averageDrop ?? 0) < 0 ? 'Average rise' : 'Average drop',
      averageDrop === null ? '–' : String(Number(Math.abs(averageDrop).toFixed(1))),
    ],
    ['Rode it out', rodeOutRate === null ? '–' : `${Math.round(rodeOutRate * 100)}%`],
  ];
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <RoundButton
          ground="page"
          icon="chevron-back"
          label="Earlier week"
          disabled={dateOfRecord(oldest, oldest.startedAt) >= monday}
          onPress={() => setWeeksBack(weeksBack + 1)}
        />
        <Heading aria-live="polite" className="flex-1 text-center">
          {['This week', 'Last week'][weeksBack] ?? `From ${dayName(monday, today)}`}
        </Heading>
        <RoundButton
          ground="page"
          icon="chevron-forward"
          label="Later week"
          disabled={weeksBack === 0}
          onPress={() => setWeeksBack(weeksBack - 1)}
        />
      </View>
      <WeekChart days={days} />
      <View className="flex-row flex-wrap justify-around gap-2">
        {figures.map(([label, figure]) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${figure}`}
            className="items-center"
          >
            <Text variant="title">{figure}</Text>
            <Text variant="small" tone="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
