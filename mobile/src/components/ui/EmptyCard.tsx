import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';

type EmptyCardProps = { icon: IconName; title?: string; text: string };

export function EmptyCard({ icon, title, text }: EmptyCardProps): ReactElement {
  return (
    <Card className="items-center gap-2 py-8">
      <View className="mb-1 h-16 w-16 items-center justify-center rounded-full bg-calm">
        <Icon name={icon} tone="onCalm" size={32} />
      </View>
      {title ? <Heading className="text-center">{title}</Heading> : null}
      <Text tone="muted" className="text-center">
        {text}
      </Text>
    </Card>
  );
}
