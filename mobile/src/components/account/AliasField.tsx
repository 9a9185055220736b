import { generateAlias } from '@companion/core/rules/alias';
import type { ReactElement } from 'react';

import { Field } from '@/components/ui/Field';
import { TextButton } from '@/components/ui/TextButton';

type AliasFieldProps = { value: string; problem: string | null; onChange: (alias: string) => void };

export function AliasField({ value, problem, onChange }: AliasFieldProps): ReactElement {
  return (
    <>
      <Field
        label="Alias"
        value={value}
        problem={problem}
        onChangeText={onChange}
        autoCorrect={false}
        autoComplete="off"
      />
      <TextButton
        icon="shuffle"
        label="Suggest another"
        className="self-start"
        onPress={() => onChange(generateAlias(Math.random))}
      />
    </>
  );
}
