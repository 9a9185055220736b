import { hasPhrase, togglePhrase } from '@companion/core/rules/reflection';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';

type PhraseQuestionProps = {
  label: string;
  hint?: string;
  suggestions: readonly string[];
  limit: number;
  value: string;
  onChange: (value: string) => void;
};

/** A question that can be answered by tapping, typing or both. */
export function PhraseQuestion({
  label,
  hint,
  suggestions,
  limit,
  value,
  onChange,
}: PhraseQuestionProps): ReactElement {
  return (
    <Card>
      <Field
        label={label}
        hint={hint}
        placeholder="Tap any below, or write your own"
        value={value}
        onChangeText={onChange}
        limit={limit}
        multiline
        className="min-h-[72px]"
      />
      <ChipRow label={`Suggestions: ${label}`}>
        {suggestions.map((phrase) => (
          <Chip
            key={phrase}
            role="checkbox"
            label={phrase}
            selected={hasPhrase(value, phrase)}
            onPress={() => onChange(togglePhrase(value, phrase))}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
