import { TOPIC_LABELS } from '@companion/core/content/community';
import type { Item } from '@companion/core/model/community';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { Byline } from './Byline';

type ItemCardProps = {
  item: Item;
  readOnly: boolean;
  onOptions: () => void;
  children?: ReactNode;
};

export function ItemCard({ item, readOnly, onOptions, children }: ItemCardProps): ReactElement {
  // An id and not a flag, because the list reuses this card for other items.
  const [openedId, setOpenedId] = useState<string | null>(null);
  const opened = openedId === item.id;
  const label = item.type === 'post' ? TOPIC_LABELS[item.topic] : undefined;
  return (
    <Card role="article" className={item.type === 'comment' ? 'ml-5 gap-2 p-4' : undefined}>
      <View className="flex-row items-start">
        <Byline alias={item.alias} createdAt={item.createdAt} mine={item.mine} label={label} />
        <Touchable
          role="button"
          label={`Options for this ${item.type}`}
          disabled={readOnly}
          onPress={onOptions}
          className="-mr-2 items-center justify-center"
        >
          <Icon name="ellipsis-horizontal" tone="muted" />
        </Touchable>
      </View>
      {item.contentWarning && (
        <Touchable
          role="button"
          label={`Content warning. ${opened ? 'Cover' : 'Show'} this ${item.type}`}
          aria-expanded={opened}
          onPress={() => setOpenedId(opened ? null : item.id)}
          className="flex-row flex-wrap items-center gap-x-2 rounded-field bg-calm px-3 py-2.5"
        >
          <Icon name={opened ? 'eye-outline' : 'eye-off-outline'} tone="onCalm" size={20} />
          <Text tone="onCalm" className="grow">
            Content warning
          </Text>
          <Text tone="link" className="underline">
            {opened ? 'Cover' : 'Show'}
          </Text>
        </Touchable>
      )}
      {item.state === 'visible' && (opened || !item.contentWarning) && (
        <Text selectable>{item.body}</Text>
      )}
      {children}
    </Card>
  );
}
