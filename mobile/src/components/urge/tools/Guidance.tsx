import { SECOND_MS } from '@companion/core/model/time';
import type { RunningSession } from '@companion/core/rules/urge/session';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Heading, Text } from '@/components/ui/Text';
import { useElapsedSec, useStep } from '@/hooks/urge/useElapsed';
import { useIsCramped } from '@/hooks/urge/useIsCramped';

import { Spoken } from '../Spoken';

function minutesAndSeconds(sec: number): string {
  return `${Math.floor(sec / 60)}:${String(sec % 60).padStart(2, '0')}`;
}

/** Counts the time stayed, not the time left to endure. */
function Clock({ session }: { session: RunningSession }): ReactElement {
  const lengthSec = Math.floor(session.lengthMs / SECOND_MS);
  return (
    <Text role="timer" tone="muted">
      {minutesAndSeconds(useElapsedSec(session))} of {minutesAndSeconds(lengthSec)}
    </Text>
  );
}

type GuidanceProps = {
  session: RunningSession;
  eyesOpen?: boolean;
  /** Smaller words, where the tool's own content leads. */
  quiet?: boolean;
  /** The tool's own controls. */
  children?: ReactNode;
};

/** The sheet under a tool's picture. Its words keep their room, so the picture does not jump. */
export function Guidance({
  session,
  eyesOpen = false,
  quiet,
  children,
}: GuidanceProps): ReactElement {
  const cramped = useIsCramped();
  const step = useStep(session, eyesOpen);
  return (
    <View className="-mt-6 gap-2 rounded-t-sheet bg-page px-5 pb-2 pt-5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Heading variant="body" tone="link">
          {session.paused ? 'Paused' : step?.title}
        </Heading>
        <Clock session={session} />
      </View>
      <Spoken
        testID="step"
        text={step?.text ?? ''}
        variant={quiet ? 'body' : cramped ? 'lead' : 'heading'}
        className={quiet ? 'min-h-[72px]' : 'min-h-[84px]'}
      />
      {children}
    </View>
  );
}
