import type { Lesson, PlanPractice } from '@companion/core/model/lesson';
import { useState, type ReactElement } from 'react';

import { PlanLineForm } from '@/components/plan/PlanLineForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Heading, Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { openScreen } from '@/lib/navigation';

export function PracticeCard({ lesson: { id, practice } }: { lesson: Lesson }): ReactElement {
  return (
    <Card>
      <Heading>Try it, if you like</Heading>
      <Text>{practice.prompt}</Text>
      {practice.kind === 'plan' && <PlanLine lessonId={id} practice={practice} />}
      {practice.kind === 'tool' && (
        <Button
          kind="second"
          icon="play-outline"
          label="Practise for two minutes"
          onPress={() => openScreen(`/urge/practice?tool=${practice.toolId}`)}
        />
      )}
      {practice.kind === 'reflection' && (
        <Button
          kind="second"
          icon="create-outline"
          label="Write a reflection"
          onPress={() => openScreen(`/reflection?lessonId=${id}`)}
        />
      )}
    </Card>
  );
}

/** The form stays after a line is added, since it may be showing crisis help for those words. */
function PlanLine({
  lessonId,
  practice,
}: {
  lessonId: string;
  practice: PlanPractice;
}): ReactElement {
  const [added, setAdded] = useState(false);
  return (
    <>
      <PlanLineForm
        kind={practice.itemKind}
        draftKey={`lesson-${lessonId}`}
        label={practice.itemKind === 'person' ? 'Their name' : 'In your own words'}
        suggestions={practice.suggestions}
        onAdded={() => setAdded(true)}
      />
      {added && (
        <Notice icon="checkmark-circle-outline" text="Added to your plan.">
          <TextButton label="See my plan" tone="onCalm" onPress={() => openScreen('/plan')} />
        </Notice>
      )}
    </>
  );
}
