import { QUICK_PROMPTS } from '@companion/core/content/coach/opening';
import type { CoachAction } from '@companion/core/model/coachReply';
import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { openScreen } from '@/lib/navigation';
import type { Turn } from '@/services/contracts/coach';

function ActionChip({ action }: { action: CoachAction }): ReactElement {
  switch (action.type) {
    case 'urge-tool':
      return (
        <Chip
          label="Start urge tool"
          icon="water-outline"
          onPress={() => openScreen(`/urge?type=${action.urgeType}&from=coach`)}
        />
      );
    case 'lesson':
      return (
        <Chip
          label={`Lesson: ${action.title}`}
          icon="book-outline"
          onPress={() => openScreen(`/lesson/${action.lessonId}`)}
        />
      );
    case 'crisis-help':
      return <Chip label="See helplines" icon="call-outline" onPress={() => openScreen('/help')} />;
  }
}

type NextStepsProps = {
  last: Turn | undefined;
  toolReport: string | null;
  onSay: (text: string) => void;
};

/** What can be tapped in place of typing. */
export function NextSteps({ last, toolReport, onSay }: NextStepsProps): ReactElement | null {
  if (last?.unanswered === 'waiting') return null;
  const action = last?.reply?.action;
  const suggestions = last?.reply?.suggestions ?? [];
  const startsAfresh = !last || (last.reply && !last.flaggedRisk && !action && !suggestions.length);
  const lines = toolReport
    ? [toolReport]
    : startsAfresh
      ? QUICK_PROMPTS.slice(0, last && 3)
      : suggestions;
  return (
    <ChipRow label="Suggestions">
      {action && <ActionChip action={action} />}
      {lines.map((line) => (
        <Chip key={line} label={line} onPress={() => onSay(line)} />
      ))}
    </ChipRow>
  );
}
