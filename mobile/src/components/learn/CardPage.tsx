import type { LessonCard } from '@companion/core/model/lesson';
import type { ReactElement } from 'react';

import { LessonPicture } from '@/components/illustrations/LessonPicture';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading, Text } from '@/components/ui/Text';
import { openScreen } from '@/lib/navigation';

import { Page } from './Page';

/** `title` is the lesson's, shown above its first card. */
export function CardPage({ card, title }: { card: LessonCard; title?: string }): ReactElement {
  return (
    <Page>
      {title ? <Heading variant="title">{title}</Heading> : null}
      <Card>
        <LessonPicture picture={card.picture} />
        <Heading>{card.heading}</Heading>
        {card.paragraphs.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
        {card.offersHelp && (
          <Button
            kind="second"
            icon="help-buoy-outline"
            label="Get help now"
            onPress={() => openScreen('/help')}
          />
        )}
      </Card>
    </Page>
  );
}
