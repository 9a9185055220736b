import {
  breathPhase,
  DEFAULT_BREATH_SEC,
  type BreathPhase,
} from '@companion/core/rules/urge/breath';
import type { RunningSession } from '@companion/core/rules/urge/session';
import { useEffect, useRef, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { usePreferences } from '@/hooks/records/usePreferences';
import { signalBreath } from '@/lib/urgeCues';

import { useIsOnScreen } from './useIsOnScreen';

export interface Breath {
  /** 0 at the end of an out-breath, 1 at the top of an in-breath. It changes with no render. */
  fullness: SharedValue<number>;
  phase: BreathPhase['name'];
  moving: boolean;
}

/** Joining a phase near its end glides on and gives no cue, so a return is never a jolt. */
const SHORTEST_GLIDE_MS = 1500;

export function useBreath(session: RunningSession, withHaptics: boolean): Breath {
  const [{ breathSec = DEFAULT_BREATH_SEC }] = usePreferences();
  const moving = useIsOnScreen() && !session.paused;
  const fullness = useSharedValue(0);
  const [phase, setPhase] = useState<Breath['phase']>('rest');
  // Outlives the effect, so that changing the pace or the length does not repeat a cue.
  const cued = useRef(phase);

  // Neither changes as time passes, so the rhythm is set going once and not with each render.
  const zeroAt = session.seenAt - session.elapsedMs + session.scriptFromMs;
  const lengthMs = session.lengthMs - session.scriptFromMs;

  useEffect(() => {
    if (!moving) return;
    let timer: ReturnType<typeof setTimeout>;
    const follow = () => {
      const { name, leftMs } = breathPhase(Math.max(0, Date.now() - zeroAt), lengthMs, breathSec);
      if (leftMs === 0) return;
      fullness.set(
        withTiming(name === 'in' ? 1 : 0, {
          duration: Math.max(leftMs, SHORTEST_GLIDE_MS),
          easing: Easing.inOut(Easing.sin),
          // With reduced motion the scenes turn this into a slow fade; a jump would be harsher.
          reduceMotion: ReduceMotion.Never,
        }),
      );
      setPhase(name);
      if (withHaptics && name !== 'rest' && name !== cued.current && leftMs >= SHORTEST_GLIDE_MS) {
        signalBreath(name);
      }
      cued.current = name;
      timer = setTimeout(follow, leftMs);
    };
    follow();
    return () => {
      clearTimeout(timer);
      cancelAnimation(fullness);
    };
  }, [moving, zeroAt, lengthMs, breathSec, withHaptics, fullness]);

  return { fullness, phase, moving };
}
