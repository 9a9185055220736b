import type { LessonModule } from '@companion/core/model/lesson';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading, Text } from '@/components/ui/Text';

import { LessonRow } from './LessonRow';

type ModuleCardProps = { module: LessonModule; completedIds: ReadonlySet<string> };

export function ModuleCard({ module, completedIds }: ModuleCardProps): ReactElement {
  const { title, summary, lessons } = module;
  const read = lessons.filter(({ id }) => completedIds.has(id)).length;
  return (
    <Card>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Heading>{title}</Heading>
          <Text variant="small" tone="muted">
            {read} of {lessons.length} read
          </Text>
        </View>
        <Text tone="muted">{summary}</Text>
      </View>
      <View aria-hidden className="flex-row gap-1">
        {lessons.map(({ id }) => (
          <View
            key={id}
            className={`h-1.5 flex-1 rounded-full ${completedIds.has(id) ? 'bg-picked-edge' : 'bg-calm'}`}
          />
        ))}
      </View>
      {lessons.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} completed={completedIds.has(lesson.id)} />
      ))}
    </Card>
  );
}
