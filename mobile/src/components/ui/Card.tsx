import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_SHADOW } from '@/design-system/shape';
import { classNames } from '@/lib/classNames';

import { Touchable, type TouchableProps } from './Touchable';

const FACE = 'gap-3 rounded-card border border-card-edge bg-card p-5';
const SHADOW = { boxShadow: CARD_SHADOW };

export function Card({ className, ...props }: Omit<ViewProps, 'style'>): ReactElement {
  return <View className={classNames(FACE, className)} style={SHADOW} {...props} />;
}

/** A card that opens something. */
export function TouchableCard({
  className,
  ...props
}: Omit<TouchableProps, 'role' | 'style'>): ReactElement {
  return (
    <Touchable role="button" className={classNames(FACE, className)} style={SHADOW} {...props} />
  );
}
