import type { Lesson } from '@companion/core/model/lesson';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { StepDots } from '@/components/ui/StepDots';
import { Text } from '@/components/ui/Text';
import { useLessonReader } from '@/hooks/learn/useLessonReader';
import { goBack } from '@/lib/navigation';

import { CardPage } from './CardPage';
import { CheckPage } from './CheckPage';
import { Page } from './Page';
import { Pager } from './Pager';
import { PracticeCard } from './PracticeCard';
import { SourcesCard } from './SourcesCard';

export function LessonScreen({ lesson }: { lesson: Lesson }): ReactElement {
  const { page, pageCount, turnTo, answer, choose, completed, finish } = useLessonReader(lesson);
  // The dots answer a turn, and the card follows.
  const drawnPage = useDeferredValue(page);
  const pages = [
    ...lesson.cards.map((card, index) => (
      <CardPage key={card.heading} card={card} title={index === 0 ? lesson.title : undefined} />
    )),
    <CheckPage key="check" check={lesson.check} answer={answer} onAnswer={choose} />,
    <Page key="practice">
      <PracticeCard lesson={lesson} />
      <SourcesCard lesson={lesson} />
    </Page>,
  ];
  const forward =
    page < pageCount - 1
      ? { label: 'Next', onPress: () => turnTo(page + 1) }
      : { label: completed ? 'Done' : 'Mark complete', onPress: () => finish() && goBack() };
  return (
    <StackScreen
      title={`Lesson ${lesson.order}`}
      scrolls={false}
      footer={
        <>
          <View className="flex-row items-center justify-between pb-1">
            <StepDots current={page} count={pageCount} />
            <Text variant="small" tone="muted" aria-live="polite">
              {page + 1} of {pageCount}
            </Text>
          </View>
          <View className="flex-row items-center gap-3">
            <RoundButton
              ground="page"
              icon="arrow-back"
              label="Back one card"
              disabled={page === 0}
              onPress={() => turnTo(page - 1)}
            />
            <Button className="flex-1" {...forward} />
          </View>
        </>
      }
    >
      <Pager pages={pages} page={drawnPage} onTurn={turnTo} />
    </StackScreen>
  );
}
