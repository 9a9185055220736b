import { FEELINGS, type ReflectionGuide } from '@companion/core/content/reflection';
import { LIMITS } from '@companion/core/model/limits';
import type { ReactElement } from 'react';

import { RiskNotice } from '@/components/safety/RiskNotice';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { ReflectionForm } from '@/hooks/reflection/useReflectionForm';
import { toggled } from '@/utils/toggled';

import { PhraseQuestion } from './PhraseQuestion';

type ReflectionQuestionsProps = { form: ReflectionForm; guide: ReflectionGuide };

export function ReflectionQuestions({
  form: { answers, change, verdict },
  guide,
}: ReflectionQuestionsProps): ReactElement {
  return (
    <>
      <Text variant="lead">{guide.opening}</Text>
      <PhraseQuestion
        label="What set it off?"
        suggestions={guide.triggers}
        limit={LIMITS.trigger}
        value={answers.trigger}
        onChange={(trigger) => change({ trigger })}
      />
      <Card>
        <Text variant="lead">How did you feel?</Text>
        <ChipRow label="Feelings">
          {[...new Set([...FEELINGS, ...answers.feelings])].map((feeling) => (
            <Chip
              key={feeling}
              role="checkbox"
              label={feeling}
              selected={answers.feelings.includes(feeling)}
              onPress={() => change({ feelings: toggled(answers.feelings, feeling) })}
            />
          ))}
        </ChipRow>
      </Card>
      <Card>
        <Field
          label="Thoughts"
          hint={guide.thoughtsPrompt}
          multiline
          limit={LIMITS.thoughts}
          value={answers.thoughts}
          onChangeText={(thoughts) => change({ thoughts })}
        />
      </Card>
      <RiskNotice verdict={verdict} />
      <PhraseQuestion
        label="What helped?"
        hint={guide.helpedPrompt}
        suggestions={guide.helps}
        limit={LIMITS.helped}
        value={answers.helped}
        onChange={(helped) => change({ helped })}
      />
    </>
  );
}
