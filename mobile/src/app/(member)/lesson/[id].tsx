import { findLesson } from '@companion/core/content/lessons/course';
import { isLessonOpen } from '@companion/core/rules/lessons';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LessonScreen } from '@/components/learn/LessonScreen';
import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsSubscribed } from '@/hooks/account/useAccount';
import { LESSON_PAYWALL } from '@/hooks/learn/useOpenLesson';

export default function LessonRoute(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const subscribed = useIsSubscribed();
  const lesson = findLesson(id.toUpperCase());
  if (!lesson)
    return (
      <StackScreen title="Lesson">
        <Text variant="lead">That link does not lead to a lesson.</Text>
        <Button label="See all lessons" onPress={() => router.dismissTo('/learn')} />
      </StackScreen>
    );
  if (!isLessonOpen(lesson, subscribed)) return <Redirect href={LESSON_PAYWALL} />;
  return <LessonScreen key={lesson.id} lesson={lesson} />;
}
