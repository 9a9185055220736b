import { REASON_LABELS } from '@companion/core/content/community';
import { REPORT_REASONS, type ReportReason } from '@companion/core/model/community';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { OptionCard } from '@/components/ui/OptionCard';
import { Text } from '@/components/ui/Text';

type ReportFormProps = {
  busy: boolean;
  problem: ReactNode;
  onSend: (reason: ReportReason) => void;
};

export function ReportForm({ busy, problem, onSend }: ReportFormProps): ReactElement {
  const [reason, setReason] = useState<ReportReason | null>(null);
  return (
    <>
      <Text tone="muted">The author is never told who reported it.</Text>
      <View role="radiogroup" aria-label="Reason" className="gap-2">
        {REPORT_REASONS.map((choice) => (
          <OptionCard
            key={choice}
            role="radio"
            label={REASON_LABELS[choice]}
            selected={choice === reason}
            onPress={() => setReason(choice)}
          />
        ))}
      </View>
      {problem}
      <Button
        label="Send report"
        disabled={reason === null}
        busy={busy}
        onPress={() => reason && onSend(reason)}
      />
    </>
  );
}
