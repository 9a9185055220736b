import type { Lesson } from '@companion/core/model/lesson';
import { nextLesson } from '@companion/core/rules/lessons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useIsInCrisis } from '@/hooks/account/useAccount';
import { useCompletedLessons } from '@/hooks/learn/useCompletedLessons';
import { useLessonPlace } from '@/hooks/learn/useLessonPlace';
import { useOpenLesson } from '@/hooks/learn/useOpenLesson';

export function NextLessonCard(): ReactElement {
  const lesson = nextLesson(useCompletedLessons());
  return lesson ? (
    <Invitation lesson={lesson} />
  ) : (
    <Notice icon="leaf-outline" text="You have read every lesson. Come back to any of them." />
  );
}

function Invitation({ lesson }: { lesson: Lesson }): ReactElement | null {
  const { locked, open } = useOpenLesson(lesson);
  const [{ page }] = useLessonPlace(lesson.id);
  // A locked lesson is an offer, and nothing is offered to someone in crisis.
  if (useIsInCrisis() && locked) return null;
  const lead = page > 0 ? 'Carry on reading' : 'Next lesson';
  return (
    <TouchableCard label={`${lead}: ${lesson.title}${locked ? '. Locked' : ''}`} onPress={open}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="small" tone="link">
            {lead} · {locked ? 'with a subscription' : 'about 3 minutes'}
          </Text>
          <Text variant="heading">{lesson.title}</Text>
          <Text tone="muted">{lesson.summary}</Text>
        </View>
        <IconBadge name={locked ? 'lock-closed-outline' : 'book-outline'} />
      </View>
    </TouchableCard>
  );
}
