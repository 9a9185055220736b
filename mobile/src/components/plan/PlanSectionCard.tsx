import type { PlanSection } from '@companion/core/content/plan';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { RoundButton } from '@/components/ui/RoundButton';
import { Heading, Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { usePlan } from '@/hooks/plan/usePlan';
import { useRecordWriter } from '@/hooks/records/useRecordWriter';

import { PlanLineForm } from './PlanLineForm';

export function PlanSectionCard({ section }: { section: PlanSection }): ReactElement {
  const { kind, title, invitation, addLabel, fieldLabel, suggestions } = section;
  const lines = usePlan()[kind];
  const writer = useRecordWriter();
  const [adding, setAdding] = useState(false);
  const [leaving, setLeaving] = useState<{ id: string; text: string } | null>(null);
  return (
    <Card>
      <Heading>{title}</Heading>
      <Text tone="muted">{invitation}</Text>
      {lines.map((line) => (
        <View
          key={line.id}
          className="flex-row items-center gap-2 rounded-field bg-picked py-2 pl-4 pr-2"
        >
          <View className="flex-1">
            <Text tone="onPicked">{line.text}</Text>
            {line.phone ? <Text tone="muted">{line.phone}</Text> : null}
          </View>
          <RoundButton
            ground="page"
            icon="close"
            label={`Remove ${line.text}`}
            onPress={() => setLeaving(line)}
          />
        </View>
      ))}
      {adding ? (
        <PlanLineForm
          kind={kind}
          draftKey={kind}
          label={fieldLabel}
          suggestions={suggestions.filter((text) => !lines.some((line) => line.text === text))}
        />
      ) : (
        <TextButton
          icon="add"
          label={addLabel}
          className="self-start"
          onPress={() => setAdding(true)}
        />
      )}
      {leaving && (
        <ConfirmDialog
          title="Remove this from your plan?"
          message={leaving.text}
          cancelLabel="Keep it"
          confirmLabel="Remove"
          onCancel={() => setLeaving(null)}
          onConfirm={() => {
            void writer.remove('plan-item', leaving.id);
            setLeaving(null);
          }}
        />
      )}
    </Card>
  );
}
