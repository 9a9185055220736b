import { SOURCES, type Source } from '@companion/core/content/sources';
import type { Lesson } from '@companion/core/model/lesson';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading, Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { openWebsite } from '@/lib/contact';

export function SourcesCard({ lesson }: { lesson: Lesson }): ReactElement {
  const [listed, setListed] = useState(false);
  return (
    <Card>
      <Heading>Where this comes from</Heading>
      <Text>{lesson.evidence}</Text>
      <TextButton
        className="self-start"
        icon={listed ? 'chevron-up' : 'chevron-down'}
        label={listed ? 'Hide the sources' : 'Show the sources'}
        onPress={() => setListed(!listed)}
      />
      {listed && lesson.sources.map((key) => <Citation key={key} source={SOURCES[key]} />)}
    </Card>
  );
}

function Citation({ source }: { source: Source }): ReactElement {
  const { title, url, kind, authors, year, publishedIn } = source;
  return (
    <View className="gap-1 border-t border-line pt-3">
      {url ? (
        <Touchable
          role="link"
          label={title}
          className="justify-center"
          onPress={() => openWebsite(url)}
        >
          <Text tone="link" className="underline">
            {title}
          </Text>
        </Touchable>
      ) : (
        <Text>{title}</Text>
      )}
      <Text variant="small" tone="muted">
        {[kind, authors, year, publishedIn].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
