import type { RiskVerdict } from '@companion/core/model/risk';
import type { ReflectedMoment } from '@companion/core/rules/lessons';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StackScreen } from '@/components/navigation/StackScreen';
import { RiskNotice } from '@/components/safety/RiskNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Heading, Text } from '@/components/ui/Text';
import { useFittingLesson } from '@/hooks/reflection/useFittingLesson';
import { goBack } from '@/lib/navigation';

type ReflectionSavedProps = {
  moment: ReflectedMoment;
  verdict: RiskVerdict;
  offersLesson: boolean;
};

export function ReflectionSaved({
  moment,
  verdict,
  offersLesson,
}: ReflectionSavedProps): ReactElement {
  const lesson = useFittingLesson(moment);
  return (
    <StackScreen
      title="Saved"
      footer={<Button kind={verdict.flagged ? 'plain' : 'main'} label="Done" onPress={goBack} />}
    >
      <RiskNotice verdict={verdict} />
      <Card>
        <Heading>Your reflection is saved</Heading>
        <Text tone="muted">
          Looking at a hard moment takes something. You can change or delete this in History
          whenever you like.
        </Text>
      </Card>
      {lesson && offersLesson && !verdict.flagged && (
        <Card>
          <Text tone="muted">When you have three minutes, this may fit</Text>
          <ListRow
            icon="book-outline"
            label={lesson.title}
            detail={lesson.summary}
            onPress={() => router.replace(`/lesson/${lesson.id}`)}
          />
        </Card>
      )}
    </StackScreen>
  );
}
