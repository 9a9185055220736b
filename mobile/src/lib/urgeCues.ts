import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const PULSE_GAP_MS = 140;

/** A phone may refuse either cue, in low-power mode for one. The session carries on without. */
function carryOn(): void {}

function pulse(...styles: ImpactFeedbackStyle[]): void {
  styles.forEach((style, index) =>
    setTimeout(() => impactAsync(style).catch(carryOn), index * PULSE_GAP_MS),
  );
}

/** Two light taps for in and one heavier for out, to be told apart with eyes closed. */
export function signalBreath(phase: 'in' | 'out'): void {
  if (phase === 'in') pulse(ImpactFeedbackStyle.Light, ImpactFeedbackStyle.Light);
  else pulse(ImpactFeedbackStyle.Medium);
}

export function signalTimeUp(): void {
  pulse(ImpactFeedbackStyle.Soft, ImpactFeedbackStyle.Soft, ImpactFeedbackStyle.Soft);
}

let holds = 0;

/** Returns the release. It waits for the hold, so that leaving at once cannot strand one. */
export function keepScreenAwake(): () => void {
  const tag = `session-${(holds += 1)}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(carryOn);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(carryOn);
}
