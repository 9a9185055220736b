import type { ReactElement } from 'react';

import { SessionStages } from '@/components/urge/session/SessionStages';
import { useSessionScreen } from '@/hooks/urge/useSessionScreen';

export default function SessionRoute(): ReactElement | null {
  const { session, send, leaveForCoach } = useSessionScreen();
  return session && <SessionStages session={session} send={send} onCoach={leaveForCoach} />;
}
