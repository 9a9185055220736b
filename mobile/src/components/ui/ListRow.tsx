import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  label: string;
  detail?: string;
  icon: IconName;
  onPress: () => void;
  /** Makes the row a switch. */
  on?: boolean;
};

/** One line of a menu inside a card. */
export function ListRow({ label, detail, icon, onPress, on }: ListRowProps): ReactElement {
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      label={detail ? `${label}. ${detail}` : label}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <IconBadge name={icon} />
      <View className="flex-1">
        <Text variant="lead">{label}</Text>
        {detail ? <Text tone="muted">{detail}</Text> : null}
      </View>
      {on === undefined ? (
        <Icon name="chevron-forward" tone="muted" size={20} />
      ) : (
        <View
          className={`w-12 rounded-full border-2 p-0.5 ${on ? 'items-end border-second bg-second' : 'items-start border-outline bg-field'}`}
        >
          <View className={`h-5 w-5 rounded-full ${on ? 'bg-on-second' : 'bg-outline'}`} />
        </View>
      )}
    </Touchable>
  );
}
