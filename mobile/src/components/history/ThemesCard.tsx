import { findThemes } from '@companion/core/rules/themes';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading, Text } from '@/components/ui/Text';
import { useAllRecords } from '@/hooks/records/useRecords';

export function ThemesCard(): ReactElement | null {
  const themes = findThemes(useAllRecords('reflection'), useAllRecords('urge-session'));
  if (!themes) return null;
  const rows = [
    ['Often there beforehand', themes.triggers.join(', ')],
    ['Most recent urges came', themes.partOfDay],
    ['What has helped you', themes.helps.join(', ')],
  ].filter(([, found]) => found);
  return (
    <Card>
      <Heading>What keeps coming up</Heading>
      {rows.map(([label, found]) => (
        <View key={label}>
          <Text tone="muted">{label}</Text>
          <Text variant="lead">{found}</Text>
        </View>
      ))}
    </Card>
  );
}
