import { SAFETY_NOTE } from '@companion/core/content/crisis';
import { GOAL_LABELS, PATTERN_LABELS } from '@companion/core/content/profile';
import { GOALS, PATTERNS } from '@companion/core/model/account';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AliasField } from '@/components/account/AliasField';
import { ReminderChoice } from '@/components/account/ReminderChoice';
import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { Text, Title } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { OnboardingAnswers } from '@/hooks/account/useOnboarding';
import { useReminders } from '@/hooks/account/useReminders';
import { openScreen } from '@/lib/navigation';
import { toggled } from '@/utils/toggled';

type StepProps = {
  answers: OnboardingAnswers;
  answer: (change: Partial<OnboardingAnswers>) => void;
  aliasProblem: string | null;
};

function Question({ title, note }: { title: string; note: string }): ReactElement {
  return (
    <View className="gap-1 pt-2">
      <Title
        variant="sketch"
        maxFontSizeMultiplier={1.4}
        className="tight:text-[42px] tight:leading-[48px]"
      >
        {title}
      </Title>
      <Text tone="muted">{note}</Text>
    </View>
  );
}

export function PatternsStep({ answers: { patterns }, answer }: StepProps): ReactElement {
  return (
    <>
      <Question title="What feels familiar?" note="Choose any, or none. This is not a diagnosis." />
      {PATTERNS.map((pattern) => (
        <OptionCard
          key={pattern}
          role="checkbox"
          {...PATTERN_LABELS[pattern]}
          selected={patterns.includes(pattern)}
          onPress={() => answer({ patterns: toggled(patterns, pattern) })}
        />
      ))}
    </>
  );
}

export function GoalsStep({ answers: { goals }, answer }: StepProps): ReactElement {
  return (
    <>
      <Question
        title="What do you hope for?"
        note="Choose as many as you like. It is fine not to know yet."
      />
      {GOALS.map((goal) => (
        <OptionCard
          key={goal}
          role="checkbox"
          label={GOAL_LABELS[goal]}
          selected={goals.includes(goal)}
          onPress={() => answer({ goals: toggled(goals, goal) })}
        />
      ))}
    </>
  );
}

export function AliasStep({ answers, answer, aliasProblem }: StepProps): ReactElement {
  return (
    <>
      <Question
        title="A name to go by"
        note="This is all that other members ever see of you, and only if you choose to share. Keep ours or write your own."
      />
      <AliasField
        value={answers.alias}
        problem={aliasProblem}
        onChange={(alias) => answer({ alias })}
      />
    </>
  );
}

export function ReminderStep({ answers, answer }: StepProps): ReactElement {
  const { allow } = useReminders();
  const change = async (reminderTime: string | null): Promise<void> => {
    if (answers.reminderTime !== null || (await allow())) answer({ reminderTime });
  };
  return (
    <>
      <Question
        title="A gentle nudge?"
        note="Only if you want one. It never says what this app is for."
      />
      <ReminderChoice time={answers.reminderTime} onChange={(time) => void change(time)} />
      <Notice icon="shield-checkmark-outline" text={SAFETY_NOTE.join('\n\n')}>
        <TextButton label="See crisis help" onPress={() => openScreen('/help')} />
      </Notice>
    </>
  );
}
