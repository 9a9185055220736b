import { LIMITS } from '@companion/core/model/limits';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { useIsInCrisis, useIsSubscribed } from '@/hooks/account/useAccount';
import { useCoachDraft } from '@/hooks/coach/useCoach';
import { prepareScreening } from '@/hooks/safety/useRiskScreen';
import { useTheme } from '@/hooks/ui/useTheme';
import { classNames } from '@/lib/classNames';
import { openScreen } from '@/lib/navigation';

/** A browser's field does not grow by itself, so it is given more room past about one line. */
const ONE_LINE = 28;
/** The lines around the field leave the room to the thread, which may hold the crisis card. */
const CAPPED = 'tight:text-[19px] tight:leading-[24px]';

type ComposerProps = {
  offline: boolean;
  remaining: number | null;
  onSay: (text: string) => boolean;
};

export function Composer({ offline, remaining, onSay }: ComposerProps): ReactElement {
  const [draft, setDraft, clearDraft] = useCoachDraft();
  const theme = useTheme();
  const subscribed = useIsSubscribed();
  const inCrisis = useIsInCrisis();
  const text = draft.trim();
  const over = text.length - LIMITS.coachMessage;
  const counted = remaining !== null && !subscribed && !inCrisis && !offline;

  return (
    <>
      {offline && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="alert" variant="small" maxFontSizeMultiplier={1.4} className={CAPPED}>
            {"You're offline — try an urge tool"}
          </Text>
          <TextButton label="Open tools" onPress={() => openScreen('/urge')} />
        </View>
      )}
      {over > 0 && (
        <Text role="alert" variant="small" tone="problem">
          This is {over} over the limit of {LIMITS.coachMessage} characters. Try it in two parts.
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label="Message to the coach"
          placeholder="Say it however it comes"
          placeholderTextColor={theme.muted}
          textAlignVertical="top"
          value={draft}
          onChangeText={setDraft}
          onFocus={prepareScreening}
          className={classNames(
            'min-w-0 flex-1 rounded-card border border-outline bg-field px-4 py-[11px] font-body text-base text-ink',
            'max-h-28 min-h-12',
            draft.length > ONE_LINE || draft.includes('\n')
              ? 'web:h-[calc(3rem+48px)]'
              : 'web:h-[calc(1.5rem+24px)]',
          )}
        />
        <Touchable
          role="button"
          label="Send"
          disabled={text === ''}
          onPress={() => onSay(text) && clearDraft()}
          className="h-12 w-12 items-center justify-center rounded-full border border-outline bg-chrome"
        >
          <Icon name="arrow-up" tone="onChrome" />
        </Touchable>
      </View>
      <Text
        variant="small"
        tone="muted"
        maxFontSizeMultiplier={1.4}
        className={`text-center ${CAPPED}`}
      >
        {counted ? `Free messages left today: ${remaining}` : 'Automated, and can be wrong'}
      </Text>
    </>
  );
}
