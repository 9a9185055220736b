import type { ToolId, UrgeType } from '@companion/core/model/records';
import { localStamp } from '@companion/core/rules/days';
import { canStartSession } from '@companion/core/rules/urge/freeSession';
import { startSession } from '@companion/core/rules/urge/session';
import { sessionRecord } from '@companion/core/rules/urge/sessionRecord';
import {
  likelyUrgeType,
  rankTools,
  suggestedMinutes,
  type RankedTool,
} from '@companion/core/rules/urge/toolOrder';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useMember } from '@/context/MemberContext';
import { useAccount, useIsInCrisis, useIsSubscribed } from '@/hooks/account/useAccount';
import { useDeviceValue } from '@/hooks/records/useDeviceValue';
import { useRecords } from '@/hooks/records/useRecords';
import { useRecordWriter } from '@/hooks/records/useRecordWriter';
import { useToday } from '@/hooks/ui/useClock';
import { afterNextFrame } from '@/lib/afterNextFrame';
import { openScreen } from '@/lib/navigation';

import { RUNNING_SESSION, SESSIONS_BEGUN, SPENT_SESSIONS } from './slots';
import { useRunningSession } from './useRunningSession';

export type HungerAnswer = 'yes' | 'unsure' | 'no';

interface Answers {
  urgeType: UrgeType;
  intensity: number;
  hunger: HungerAnswer | null;
  /** Null follows the suggestion. */
  toolId: ToolId | null;
  minutes: number | null;
}

export interface UrgePicker extends Answers {
  toolId: ToolId;
  minutes: number;
  foodDue: boolean;
  tools: RankedTool[];
  atLimit: boolean;
  starting: boolean;
  answer: (change: Partial<Answers>) => void;
  start: () => void;
}

const MIDDLE_INTENSITY = 5;

export function useUrgePicker(askedType: UrgeType | undefined, fromCoach: boolean): UrgePicker {
  const { values } = useMember();
  const { patterns } = useAccount().user;
  const history = useRecords('urge-session');
  const writer = useRecordWriter();
  const [, setRunning] = useDeviceValue(RUNNING_SESSION);
  const [begun, setBegun] = useDeviceValue(SESSIONS_BEGUN);
  const [spent] = useDeviceValue(SPENT_SESSIONS);
  const access = { entitled: useIsSubscribed(), inCrisis: useIsInCrisis() };
  const atLimit = !canStartSession(spent, useToday(), access);

  const [starting, setStarting] = useState(false);
  const isRunning = useRunningSession() !== null;
  useFocusEffect(
    useCallback(() => {
      if (isRunning) router.replace('/urge/session');
    }, [isRunning]),
  );

  const [answers, setAnswers] = useState<Answers>(() => ({
    urgeType: askedType ?? likelyUrgeType(history, patterns),
    intensity: MIDDLE_INTENSITY,
    hunger: null,
    toolId: null,
    minutes: null,
  }));
  const { urgeType, hunger } = answers;
  const situation = { urgeType, foodDue: hunger === 'yes' || hunger === 'unsure' };
  const tools = rankTools(situation, history);
  const toolId = answers.toolId ?? tools[0]?.toolId ?? 'eat-regularly';
  const minutes = answers.minutes ?? suggestedMinutes(toolId, situation);

  function answer(change: Partial<Answers>) {
    // A tool that suited the old answers may be unsafe for the new ones.
    const reranks = 'urgeType' in change || 'hunger' in change;
    setAnswers((held) => ({ ...held, ...(reranks && { toolId: null }), ...change }));
  }

  async function start() {
    const now = Date.now();
    const stamp = localStamp(now);
    if (!canStartSession(spent, stamp.localDate, access)) {
      openScreen('/paywall?reason=tools');
      return;
    }
    // Start shows that it was pressed before the session is made.
    setStarting(true);
    await afterNextFrame();
    if (values.get(RUNNING_SESSION)) return;
    const session = startSession(
      {
        ...situation,
        id: writer.newId(),
        intensityBefore: answers.intensity,
        toolId,
        minutes,
        fromCoach,
        variant: begun,
        stamp,
      },
      now,
    );
    void writer.save('urge-session', session.id, sessionRecord(session));
    setRunning(session);
    setBegun(begun + 1);
  }

  return {
    ...answers,
    ...situation,
    toolId,
    minutes,
    tools,
    atLimit,
    starting,
    answer,
    start: () => void start(),
  };
}
