import type { ChainPicture, LoopPicture } from '@companion/core/model/picture';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Arrow, Pebble } from './parts';

type RingProps = { links: readonly ReactElement[]; openAt?: number };

/** Three to five links, clockwise from the top. `openAt` cuts the arrow that leaves that link. */
export function Ring({ links, openAt }: RingProps): ReactElement {
  const last = links.length - 1;
  const link = (index: number): ReactElement => <View className="w-[45%]">{links[index]}</View>;
  const arrow = (from: number, turn: number, bent = false): ReactElement => (
    <Arrow turn={turn} bent={bent} open={openAt === from} />
  );
  return (
    <View className="gap-2">
      <View className="flex-row items-end justify-center gap-1">
        {arrow(last, 270, true)}
        {link(0)}
        {arrow(0, 0, true)}
      </View>
      <View className="flex-row items-center justify-between">
        {link(last)}
        {links.length === 3 && arrow(1, 180)}
        {link(1)}
      </View>
      {links.length === 4 && (
        <View className="flex-row items-start justify-center gap-1">
          {arrow(2, 180, true)}
          {link(2)}
          {arrow(1, 90, true)}
        </View>
      )}
      {links.length === 5 && (
        <>
          <View className="flex-row justify-around">
            {arrow(3, 270)}
            {arrow(1, 90)}
          </View>
          <View className="flex-row items-center justify-between">
            {link(3)}
            {arrow(2, 180)}
            {link(2)}
          </View>
        </>
      )}
    </View>
  );
}

export function Loop({ links }: LoopPicture): ReactElement {
  return (
    <Ring
      links={links.map((link, index) => (
        <Pebble key={link} fill={index === 0 ? 'green' : 'calm'}>
          {link}
        </Pebble>
      ))}
    />
  );
}

/** Steps go down like stairs, which keeps one reading order at any width or text size. */
export function Chain({ steps, highlight }: ChainPicture): ReactElement {
  const last = steps.length - 1;
  return (
    <View className="gap-1.5">
      {steps.map((step, index) => (
        <View key={step} className="flex-row items-end">
          <View style={{ width: `${(40 * index) / last}%` }} />
          <Pebble fill={index === highlight ? 'accent' : 'calm'} className="w-[60%]">
            {step}
          </Pebble>
          {index < last && <Arrow turn={70} />}
        </View>
      ))}
    </View>
  );
}
