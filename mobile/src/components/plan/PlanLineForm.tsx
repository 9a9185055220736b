import { LIMITS } from '@companion/core/model/limits';
import type { PlanItemKind } from '@companion/core/model/records';
import type { ReactElement } from 'react';

import { RiskNotice } from '@/components/safety/RiskNotice';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { usePlanLineForm } from '@/hooks/plan/usePlanLineForm';

type PlanLineFormProps = {
  kind: PlanItemKind;
  draftKey: string;
  label: string;
  suggestions: readonly string[];
  onAdded?: () => void;
};

export function PlanLineForm({
  kind,
  draftKey,
  label,
  suggestions,
  onAdded,
}: PlanLineFormProps): ReactElement {
  const { draft, change, problems, verdict, add } = usePlanLineForm(kind, draftKey);
  const isPerson = kind === 'person';
  return (
    <>
      <Field
        label={label}
        value={draft.text}
        problem={problems.text}
        limit={LIMITS.planText}
        onChangeText={(text) => change({ text })}
        multiline={!isPerson}
        className={isPerson ? '' : 'min-h-[72px]'}
      />
      {suggestions.length > 0 && (
        <ChipRow label="Suggestions">
          {suggestions.map((text) => (
            <Chip key={text} label={text} onPress={() => change({ text })} />
          ))}
        </ChipRow>
      )}
      {isPerson && (
        <Field
          label="Their number"
          hint="Optional. With it, one tap reaches them."
          inputMode="tel"
          value={draft.phone}
          problem={problems.phone}
          onChangeText={(phone) => change({ phone })}
        />
      )}
      <Button
        kind="second"
        icon="add"
        label="Add to my plan"
        onPress={() => add() && onAdded?.()}
      />
      <RiskNotice verdict={verdict} />
    </>
  );
}
