import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { TOOL_IDS } from '@companion/core/model/records';
import { sessionRecord } from '@companion/core/rules/urge/sessionRecord';
import { begin } from '@companion/core/rules/urge/testing/sessions';

import { MemberContext } from '@/context/MemberContext';
import { RUNNING_SESSION } from '@/hooks/urge/slots';
import { useSessionScreen } from '@/hooks/urge/useSessionScreen';
import { App, holdTheClock, pass } from '@/services/testing/app';

import { SessionStages } from './SessionStages';

jest.mock('expo-router', () => ({
  router: { replace: jest.fn(), dismissTo: jest.fn() },
  useIsFocused: () => true,
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

holdTheClock();
beforeEach(() => jest.clearAllMocks());

function Session() {
  const { session, send, leaveForCoach } = useSessionScreen();
  return <SessionStages session={session} send={send} onCoach={leaveForCoach} />;
}

const wait = (ms) => act(() => pass(ms));

async function open(toolId) {
  const { member } = await new App().signIn();
  const session = begin({ toolId, minutes: 2 });
  void member.records.save('urge-session', session.id, sessionRecord(session));
  void member.values.set(RUNNING_SESSION, session);
  render(
    <MemberContext value={member}>
      <Session />
    </MemberContext>,
  );
  await wait(0);
  for (const view of screen.UNSAFE_root.findAll((node) => node.props.onLayout)) {
    act(() => view.props.onLayout({ nativeEvent: { layout: { width: 390, height: 400 } } }));
  }
  return member;
}

test.each(TOOL_IDS)('%s runs to its rating, awake until then', async (toolId) => {
  const member = await open(toolId);
  expect(screen.getAllByTestId('breathing-shape', { hidden: true })).not.toHaveLength(0);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await wait(120_000);
  await wait(0);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByLabelText('Skip rating'));
  fireEvent.press(screen.getByLabelText(/^Rode it out/));
  await wait(0);
  expect(member.records.list('urge-session')).toMatchObject([
    { toolId, outcome: 'rode_out', durationSec: 120 },
  ]);
});

test('in and out feel different, and are spoken', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  await open('paced-breathing');
  await wait(4500);
  expect(impactAsync.mock.calls.flat()).toEqual(['light', 'light', 'medium']);
  // Android reads the live region itself, so announcing there would say everything twice.
  expect(announce.mock.calls.some(([text]) => text === 'Breathe out')).toBe(Platform.OS === 'ios');
  expect(screen.getByText('Breathe out')).toBeOnTheScreen();
});

test('going back asks before leaving, from Android’s own button too', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await open('urge-surfing');
  if (Platform.OS === 'android') act(() => void listen.mock.lastCall[1]());
  else fireEvent.press(screen.getByLabelText('Back'));
  expect(screen.getByText('Leave for now?')).toBeOnTheScreen();
});
