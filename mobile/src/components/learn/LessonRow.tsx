import type { Lesson } from '@companion/core/model/lesson';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenLesson } from '@/hooks/learn/useOpenLesson';
import { classNames } from '@/lib/classNames';

export function LessonRow({
  lesson,
  completed,
}: {
  lesson: Lesson;
  completed: boolean;
}): ReactElement {
  const { locked, open } = useOpenLesson(lesson);
  return (
    <Touchable
      role="button"
      label={[`${lesson.order}. ${lesson.title}`, completed && 'Completed', locked && 'Locked']
        .filter(Boolean)
        .join('. ')}
      onPress={open}
      className="flex-row items-center gap-3"
    >
      <View
        className={classNames(
          'min-h-9 min-w-9 items-center justify-center rounded-full',
          completed ? 'bg-second' : 'bg-calm',
        )}
      >
        {completed ? (
          <Icon name="checkmark" tone="onSecond" size={20} />
        ) : (
          <Text tone="onCalm">{lesson.order}</Text>
        )}
      </View>
      <Text className="flex-1">{lesson.title}</Text>
      <Icon name={locked ? 'lock-closed-outline' : 'chevron-forward'} tone="muted" size={20} />
    </Touchable>
  );
}
