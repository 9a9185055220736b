import { COACH_GREETING } from '@companion/core/content/coach/opening';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Thread } from '@/services/contracts/coach';

import { Bubble } from './Bubble';

const WHO_ANSWERS = {
  'built-in':
    'The built-in coach answers here. It follows a script and is not a person or therapy.',
  model: 'An AI model answers here. It can be wrong and is not a person or therapy.',
};

const EARLIER = {
  more: 'Show earlier messages',
  loading: 'Finding earlier messages…',
  failed: 'Earlier messages did not load. Try again',
};

type ThreadStartProps = Pick<Thread, 'coach'> & {
  greets: boolean;
  earlier: 'none' | 'more' | 'loading' | 'failed';
  onLoad: () => void;
};

/** What stands above the oldest message shown. */
export function ThreadStart({ coach, greets, earlier, onLoad }: ThreadStartProps): ReactElement {
  return (
    <View className="gap-3 pb-3">
      {coach && (
        <Text variant="small" tone="muted" className="text-center">
          {WHO_ANSWERS[coach]}
        </Text>
      )}
      {earlier !== 'none' && (
        <TextButton label={EARLIER[earlier]} disabled={earlier === 'loading'} onPress={onLoad} />
      )}
      {greets && <Bubble text={COACH_GREETING} testID="coach-greeting" />}
    </View>
  );
}
