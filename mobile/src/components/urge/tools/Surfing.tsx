import { SECOND_MS } from '@companion/core/model/time';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { TextButton } from '@/components/ui/TextButton';

import { IntensityChoice } from '../IntensityChoice';
import { OwnWave } from '../OwnWave';
import { Sea } from '../scenes/Sea';
import { Guidance } from './Guidance';
import type { ToolProps } from './toolProps';

function CheckIn({ send }: Pick<ToolProps, 'send'>): ReactElement {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Chip label="Check in" icon="water-outline" onPress={() => setOpen(true)} />
      {open && (
        <Dialog title="How strong is it now?" onClose={close}>
          <IntensityChoice
            value={null}
            onChange={(intensity) => {
              send({ type: 'check-in', intensity });
              close();
            }}
          />
          <TextButton label="Not now" onPress={close} />
        </Dialog>
      )}
    </>
  );
}

export function Surfing({ session, send }: ToolProps): ReactElement {
  const marks = [{ atSec: 0, intensity: session.intensityBefore }, ...session.checkIns];
  return (
    <>
      <Sea session={session} />
      <Guidance session={session}>
        {!session.practice && (
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <OwnWave marks={marks} lengthSec={session.lengthMs / SECOND_MS} height={52} />
            </View>
            <CheckIn send={send} />
          </View>
        )}
      </Guidance>
    </>
  );
}
