import type { SignList } from '@companion/core/content/crisis';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading, Text } from '@/components/ui/Text';

export function WarningSigns({ list }: { list: SignList }): ReactElement {
  return (
    <Card>
      <Heading>{list.title}</Heading>
      <View role="list" className="gap-2">
        {list.signs.map((sign) => (
          <View key={sign} role="listitem" className="flex-row gap-2.5">
            <View className="mt-2.5 h-1.5 w-1.5 rounded-full bg-outline" />
            <Text className="flex-1">{sign}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
