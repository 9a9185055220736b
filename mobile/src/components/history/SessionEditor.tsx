import { outcomeLabel, URGE_LABELS } from '@companion/core/content/urge/labels';
import { LIMITS } from '@companion/core/model/limits';
import { OUTCOMES, URGE_TYPES, type UrgeSession } from '@companion/core/model/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

type RatingProps = { label: string; value: number; onChange: (value: number) => void };

function Rating({ label, value, onChange }: RatingProps): ReactElement {
  return (
    <View>
      <Text variant="lead">
        {label}: {value}
      </Text>
      <Slider
        label={label}
        value={value}
        min={LIMITS.intensityMin}
        max={LIMITS.intensityMax}
        onChange={onChange}
      />
    </View>
  );
}

type SessionEditorProps = {
  session: UrgeSession;
  onChange: (change: Partial<UrgeSession>) => void;
};

export function SessionEditor({ session, onChange }: SessionEditorProps): ReactElement {
  const { urgeType, intensityBefore, intensityAfter } = session;
  return (
    <>
      <Card>
        <Text variant="lead">The urge</Text>
        <ChipRow role="radiogroup" label="The urge">
          {URGE_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={URGE_LABELS[type]}
              selected={type === urgeType}
              onPress={() => onChange({ urgeType: type })}
            />
          ))}
        </ChipRow>
        <Rating
          label="Strength before"
          value={intensityBefore}
          onChange={(value) => onChange({ intensityBefore: value })}
        />
        {intensityAfter !== null && (
          <Rating
            label="Strength after"
            value={intensityAfter}
            onChange={(value) => onChange({ intensityAfter: value })}
          />
        )}
        <TextButton
          className="self-start"
          label={intensityAfter === null ? 'Add a second rating' : 'Remove the second rating'}
          onPress={() =>
            onChange({ intensityAfter: intensityAfter === null ? intensityBefore : null })
          }
        />
      </Card>
      <Card>
        <Text variant="lead">How it went</Text>
        <ChipRow role="radiogroup" label="How it went">
          {OUTCOMES.map((outcome) => (
            <Chip
              key={outcome}
              role="radio"
              label={outcomeLabel(urgeType, outcome)}
              selected={outcome === session.outcome}
              onPress={() => onChange({ outcome })}
            />
          ))}
        </ChipRow>
      </Card>
    </>
  );
}
