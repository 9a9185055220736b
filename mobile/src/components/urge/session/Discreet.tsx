import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { NAVY } from '@/design-system/palette';
import { useDeviceValue } from '@/hooks/records/useDeviceValue';
import { EYES_OPEN } from '@/hooks/urge/slots';
import { useBreath } from '@/hooks/urge/useBreath';
import { openScreen } from '@/lib/navigation';

import { Canvas } from '../scenes/Canvas';
import { Disc } from '../scenes/Disc';
import { Swell } from '../scenes/Swell';
import type { ToolProps } from '../tools/toolProps';

type DiscreetProps = Pick<ToolProps, 'session'> & { onClose: () => void };

/** For a bus or a shared bed: nothing here says what the app is for. A tap anywhere leaves it. */
export function Discreet({ session, onClose }: DiscreetProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const [eyesOpen] = useDeviceValue(EYES_OPEN);
  const { fullness } = useBreath(session, session.toolId === 'paced-breathing' && !eyesOpen);
  return (
    <View role="main" className="flex-1" style={{ backgroundColor: NAVY[900] }}>
      <Touchable
        role="button"
        label="Leave discreet mode"
        className="takes-focus flex-1"
        onPress={onClose}
      >
        <Canvas>
          {({ width, height }) => (
            <Swell fullness={fullness} x={width / 2} y={height / 2} size={width * 0.6} from={0.5}>
              <Disc colour={NAVY[700]} />
              <Disc colour={NAVY[600]} share={0.68} />
            </Swell>
          )}
        </Canvas>
        <View className="absolute left-4 p-2.5" style={{ top: top + 12 }}>
          <Icon name="close" tone="sea" />
        </View>
      </Touchable>
      <View className="absolute right-4" style={{ top: top + 12 }}>
        <Touchable
          role="button"
          label="Get help now"
          className="items-center justify-center"
          onPress={() => openScreen('/help')}
        >
          <Icon name="help-buoy-outline" tone="sea" />
        </Touchable>
      </View>
    </View>
  );
}
