import { dateInZone } from '../days';
import { canStartSession, noteSpent } from './freeSession';
import { pastSession } from './testing/sessions';

const FREE = { entitled: false, inCrisis: false };

test('one session spends the day, and deleting its record refunds nothing', () => {
  expect(canStartSession({}, '2027-01-06', FREE)).toBe(true);
  const spent = noteSpent(noteSpent({}, [pastSession()]), []);
  expect(canStartSession(spent, '2027-01-06', FREE)).toBe(false);
  expect(canStartSession(spent, '2027-01-07', FREE)).toBe(true);
});

test('a subscription or the crisis flag opens the tools', () => {
  const spent = noteSpent({}, [pastSession()]);
  expect(canStartSession(spent, '2027-01-06', { ...FREE, entitled: true })).toBe(true);
  expect(canStartSession(spent, '2027-01-06', { ...FREE, inCrisis: true })).toBe(true);
});

test('flying from Auckland to Kathmandu, into the day before, refills nothing', () => {
  const now = Date.parse('2027-01-06T12:00:00Z');
  const spent = noteSpent({}, [
    pastSession({ id: 'after midnight', localDate: dateInZone(now, 'Pacific/Auckland') }),
    pastSession({ id: 'the day before', localDate: '2027-01-06' }),
  ]);
  expect(canStartSession(spent, dateInZone(now, 'Asia/Kathmandu'), FREE)).toBe(false);
  expect(canStartSession(spent, '2027-01-07', FREE)).toBe(false);
});

test('it keeps a week, and is unchanged by records that it has seen or outgrown', () => {
  const month = Array.from({ length: 20 }, (_, day) =>
    pastSession({ id: `${day}`, localDate: `2027-01-${day + 10}` }),
  );
  const spent = noteSpent({}, month);
  expect(Object.keys(spent)).toHaveLength(7);
  expect(noteSpent(spent, month)).toBe(spent);
});
