import type {
  BreakableLoopPicture,
  ForkPicture,
  PictureChoice,
  TilesPicture,
} from '@companion/core/model/picture';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/ui/useTheme';
import { classNames } from '@/lib/classNames';

import { Ring } from './Flows';
import { Canvas, Label, Pebble } from './parts';

type ChooserProps = {
  choices: readonly PictureChoice[];
  hint: string;
  arrange: (buttons: ReactElement[], chosen: number | undefined) => ReactElement;
};

function Chooser({ choices, hint, arrange }: ChooserProps): ReactElement {
  const [chosen, setChosen] = useState<number>();
  const line = choices.find((_, index) => index === chosen)?.line;
  const buttons = choices.map((choice, index) => (
    <Touchable
      key={choice.label}
      role="radio"
      label={choice.label}
      aria-checked={index === chosen}
      onPress={() => {
        setChosen(index);
        AccessibilityInfo.announceForAccessibility(choice.line);
      }}
      className={classNames(
        'grow justify-center rounded-2xl border-2 px-1.5 py-3',
        index === chosen ? 'border-picked-edge bg-picked' : 'border-sea bg-calm',
      )}
    >
      <Label>{choice.label}</Label>
    </Touchable>
  ));
  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label={hint}>
        {arrange(buttons, chosen)}
      </View>
      <View
        aria-live="polite"
        className={classNames(
          'min-h-16 justify-center rounded-2xl p-3',
          line ? 'bg-picked' : 'bg-field',
        )}
      >
        <Text tone={line ? 'onPicked' : 'muted'} className="text-center">
          {line ?? hint}
        </Text>
      </View>
    </View>
  );
}

function TwoAcross({ buttons }: { buttons: ReactElement[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map((button) => (
        <View key={button.key} className="grow basis-[45%]">
          {button}
        </View>
      ))}
    </View>
  );
}

export function BreakableLoop({ links }: BreakableLoopPicture): ReactElement {
  return (
    <Chooser
      choices={links}
      hint="Tap a link to open the loop there."
      arrange={(buttons, chosen) => <Ring links={buttons} openAt={chosen} />}
    />
  );
}

export function Tiles({ tiles }: TilesPicture): ReactElement {
  return (
    <Chooser
      choices={tiles}
      hint="Tap one to read more."
      arrange={(buttons) => <TwoAcross buttons={buttons} />}
    />
  );
}

const BRANCHES = ['M160 0C160 44 78 20 78 64', 'M160 0C160 44 242 20 242 64'];

export function Fork({ from, branches }: ForkPicture): ReactElement {
  const { seaLight, leaf } = useTheme();
  return (
    <Chooser
      choices={branches}
      hint="Tap a path to see where it leads."
      arrange={(buttons, chosen) => (
        <>
          <Pebble className="w-3/5 self-center">{from}</Pebble>
          <Canvas height={60}>
            <Path d={BRANCHES.join('')} stroke={seaLight} strokeWidth={16} />
            {chosen !== undefined && <Path d={BRANCHES[chosen]} stroke={leaf} strokeWidth={8} />}
          </Canvas>
          <TwoAcross buttons={buttons} />
        </>
      )}
    />
  );
}
