import { HOUSE_RULES, TOPIC_LABELS } from '@companion/core/content/community';
import { TOPICS } from '@companion/core/model/community';
import { LIMITS } from '@companion/core/model/limits';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAccount } from '@/hooks/account/useAccount';
import type { Compose } from '@/hooks/community/useCompose';
import { useKnownPost } from '@/hooks/community/useItems';
import { goBack } from '@/lib/navigation';

type ComposeFieldsProps = { form: Compose; problem: string | null };

export function ComposeFields({ form, problem }: ComposeFieldsProps): ReactElement {
  const { draft, change } = form;
  const { alias } = useAccount().user;
  const answered = useKnownPost(draft.postId ?? undefined);
  const [discarding, setDiscarding] = useState(false);
  const type = draft.postId ? 'comment' : 'post';
  return (
    <>
      {answered && (
        <Text tone="muted" numberOfLines={3}>
          To {answered.alias}
          {answered.body && !answered.contentWarning ? `: ${answered.body}` : ''}
        </Text>
      )}
      <Card className="gap-4">
        <Field
          multiline
          label={`Your ${type}`}
          placeholder={type === 'post' ? 'Share only what you want to' : 'Say something kind'}
          value={draft.body}
          limit={LIMITS[type]}
          problem={problem}
          readOnly={form.sending}
          onChangeText={(body) => change({ body })}
          className="min-h-32"
        />
        {type === 'post' && (
          <View className="gap-1.5">
            <Text variant="lead">Topic</Text>
            <ChipRow role="radiogroup" label="Topic">
              {TOPICS.map((topic) => (
                <Chip
                  key={topic}
                  role="radio"
                  label={TOPIC_LABELS[topic]}
                  selected={topic === draft.topic}
                  disabled={form.sending}
                  onPress={() => change({ topic })}
                />
              ))}
            </ChipRow>
          </View>
        )}
        <ListRow
          icon="eye-off-outline"
          label="Content warning"
          detail="Covered until opened"
          on={draft.contentWarning}
          onPress={() => form.sending || change({ contentWarning: !draft.contentWarning })}
        />
      </Card>
      <Text tone="muted">
        Others see only your alias, {alias}. {HOUSE_RULES}
      </Text>
      {draft.body !== '' && !form.sending && (
        <TextButton label="Discard draft" onPress={() => setDiscarding(true)} />
      )}
      {discarding && (
        <ConfirmDialog
          title="Discard this draft?"
          message="If you just go back, it is kept on this phone."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onCancel={() => setDiscarding(false)}
          onConfirm={() => {
            setDiscarding(false);
            form.discard();
            goBack();
          }}
        />
      )}
    </>
  );
}
