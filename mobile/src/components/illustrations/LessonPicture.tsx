import type { Picture } from '@companion/core/model/picture';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BreakableLoop, Fork, Tiles } from './lesson/Choices';
import { Chain, Loop } from './lesson/Flows';
import { Curves, Wave } from './lesson/Lines';
import { Day, Trail } from './lesson/Paths';
import { Scene } from './lesson/Scene';
import { Compare, Layers, Spotlight, Supports } from './lesson/Structures';

const INTERACTIVE: readonly Picture['kind'][] = ['breakable-loop', 'fork', 'tiles'];

function draw(picture: Picture): ReactElement {
  switch (picture.kind) {
    case 'scene':
      return <Scene {...picture} />;
    case 'loop':
      return <Loop {...picture} />;
    case 'breakable-loop':
      return <BreakableLoop {...picture} />;
    case 'wave':
      return <Wave {...picture} />;
    case 'curves':
      return <Curves {...picture} />;
    case 'day':
      return <Day {...picture} />;
    case 'chain':
      return <Chain {...picture} />;
    case 'fork':
      return <Fork {...picture} />;
    case 'compare':
      return <Compare {...picture} />;
    case 'supports':
      return <Supports {...picture} />;
    case 'layers':
      return <Layers {...picture} />;
    case 'trail':
      return <Trail {...picture} />;
    case 'spotlight':
      return <Spotlight {...picture} />;
    case 'tiles':
      return <Tiles {...picture} />;
  }
}

/** A still picture is read out as one image; an interactive one leaves its buttons reachable. */
export function LessonPicture({ picture }: { picture: Picture }): ReactElement {
  const still = !INTERACTIVE.includes(picture.kind);
  return (
    <View
      key={picture.alt}
      accessible={still}
      role={still ? 'img' : 'group'}
      aria-label={picture.alt}
      className="w-full max-w-[440px] self-center"
    >
      {draw(picture)}
    </View>
  );
}
