import { LIMITS } from '@companion/core/model/limits';
import { DEFAULT_BREATH_SEC } from '@companion/core/rules/urge/breath';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Chip } from '@/components/ui/Chip';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { useDeviceValue } from '@/hooks/records/useDeviceValue';
import { usePreferences } from '@/hooks/records/usePreferences';
import { EYES_OPEN } from '@/hooks/urge/slots';
import { useBreath } from '@/hooks/urge/useBreath';

import { Bloom } from '../scenes/Bloom';
import { Spoken } from '../Spoken';
import { Guidance } from './Guidance';
import type { ToolProps } from './toolProps';

const PACE_STEP_SEC = 2;
const PHASE_WORDS = { in: 'Breathe in', out: 'Breathe out', rest: 'Breathe as usual' } as const;

function PacedBloom({ session }: Pick<ToolProps, 'session'>): ReactElement {
  const { fullness, phase } = useBreath(session, true);
  return (
    <>
      <Bloom fullness={fullness} />
      <Spoken
        text={PHASE_WORDS[session.paused ? 'rest' : phase]}
        variant="title"
        tone="onChrome"
        className="mb-9 text-center"
      />
    </>
  );
}

function OpenBloom(): ReactElement {
  return (
    <View className="mb-9 grow">
      <Bloom fullness={useSharedValue(1)} />
    </View>
  );
}

function Pace(): ReactElement {
  const [{ breathSec = DEFAULT_BREATH_SEC }, setPreferences] = usePreferences();
  const { breathSecMin, breathSecMax } = LIMITS;
  const change = (by: number) =>
    setPreferences({ breathSec: Math.min(breathSecMax, Math.max(breathSecMin, breathSec + by)) });
  return (
    <View className="flex-row items-center gap-1.5">
      <RoundButton
        label="Quicker breaths"
        icon="remove"
        ground="page"
        disabled={breathSec <= breathSecMin}
        onPress={() => change(-PACE_STEP_SEC)}
      />
      <Text variant="small" tone="muted" aria-live="polite" className="text-center">
        {breathSec} sec{'\n'}a breath
      </Text>
      <RoundButton
        label="Slower breaths"
        icon="add"
        ground="page"
        disabled={breathSec >= breathSecMax}
        onPress={() => change(PACE_STEP_SEC)}
      />
    </View>
  );
}

export function Breathing({ session }: ToolProps): ReactElement {
  const [eyesOpen, setEyesOpen] = useDeviceValue(EYES_OPEN);
  return (
    <>
      {eyesOpen ? <OpenBloom /> : <PacedBloom session={session} />}
      <Guidance session={session} eyesOpen={eyesOpen}>
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          {eyesOpen ? <Text tone="muted">No paced breaths</Text> : <Pace />}
          <Chip
            role="checkbox"
            label="Eyes open"
            icon="eye-outline"
            selected={eyesOpen}
            onPress={() => setEyesOpen(!eyesOpen)}
          />
        </View>
      </Guidance>
    </>
  );
}
