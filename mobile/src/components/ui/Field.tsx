import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/hooks/ui/useTheme';
import { classNames } from '@/lib/classNames';

import { Text } from './Text';

type FieldProps = Omit<TextInputProps, 'maxLength'> & {
  label: string;
  value: string;
  hint?: string;
  problem?: string | null;
  /** Shown as it nears. Longer text is kept, never cut, so that a paste loses no words. */
  limit?: number;
};

const COUNT_FROM_SHARE = 0.8;

export function Field({
  label,
  hint,
  problem,
  limit,
  className,
  ...props
}: FieldProps): ReactElement {
  const theme = useTheme();
  const { length } = props.value;
  const over = limit === undefined ? 0 : length - limit;
  const shownProblem = over > 0 ? `This is ${over} over the limit of ${limit} characters` : problem;
  return (
    <View className="gap-1.5">
      <Text variant="lead">{label}</Text>
      {hint ? <Text tone="muted">{hint}</Text> : null}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(shownProblem)}
        placeholderTextColor={theme.muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={classNames(
          'min-h-12 rounded-field border bg-field px-4 py-3 font-body text-base text-ink',
          shownProblem ? 'border-problem' : 'border-outline',
          props.multiline && 'max-h-56 min-h-28',
          className,
        )}
        {...props}
      />
      {shownProblem ? (
        <Text role="alert" tone="problem">
          {shownProblem}
        </Text>
      ) : (
        limit !== undefined &&
        length >= limit * COUNT_FROM_SHARE && (
          <Text variant="small" tone="muted" className="text-right">
            {length} of {limit}
          </Text>
        )
      )}
    </View>
  );
}
