import type { LessonCheck } from '@companion/core/model/lesson';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { Heading, Text } from '@/components/ui/Text';

import { Page } from './Page';

const verdictOn = (correct?: boolean): string =>
  correct ? 'This is the best fit.' : 'Another fits better. Try one, or carry on.';

type CheckPageProps = {
  check: LessonCheck;
  answer: number | null;
  onAnswer: (answer: number) => void;
};

export function CheckPage({ check, answer, onAnswer }: CheckPageProps): ReactElement {
  return (
    <Page>
      <Text tone="muted">A quick check. Nothing is scored.</Text>
      <Heading>{check.question}</Heading>
      <View role="radiogroup" aria-label={check.question} className="gap-2">
        {check.options.map(({ text, explanation, correct }, index) => (
          <View key={text} className="gap-2">
            <OptionCard
              role="radio"
              label={text}
              selected={index === answer}
              neutral={!correct}
              onPress={() => {
                onAnswer(index);
                AccessibilityInfo.announceForAccessibility(`${explanation} ${verdictOn(correct)}`);
              }}
            />
            {index === answer && (
              <Notice
                icon={correct ? 'checkmark-circle-outline' : 'bulb-outline'}
                text={explanation}
              >
                <Text variant="small" tone="onCalm">
                  {verdictOn(correct)}
                </Text>
              </Notice>
            )}
          </View>
        ))}
      </View>
    </Page>
  );
}
