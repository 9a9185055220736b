import { REACTION_WORDS } from '@companion/core/content/community';
import { REACTION_KINDS, type Post, type ReactionKind } from '@companion/core/model/community';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { afterNextFrame } from '@/lib/afterNextFrame';
import { classNames } from '@/lib/classNames';
import { plural } from '@/utils/plural';

const ICONS: Record<ReactionKind, IconName> = {
  heart: 'heart-outline',
  hug: 'people-outline',
  strength: 'shield-outline',
};

type ReactionProps = { post: Post; onToggle: (kind: ReactionKind) => void };

type PostActionsProps = ReactionProps & {
  readOnly: boolean;
  onChoose: () => void;
  /** Left out where the comments are already showing. */
  onComments?: () => void;
};

/** The reactions that a post has, a way to add one, and the way to its comments. */
export function PostActions({
  post,
  readOnly,
  onToggle,
  onChoose,
  onComments,
}: PostActionsProps): ReactElement {
  const given = REACTION_KINDS.filter((kind) => post.reactions[kind] > 0);
  return (
    <View className="-mb-2 flex-row flex-wrap items-center gap-x-1.5">
      {given.map((kind) => (
        <Pill
          key={kind}
          role="checkbox"
          label={`${REACTION_WORDS[kind].label}, ${post.reactions[kind]}`}
          aria-checked={post.myReactions.includes(kind)}
          icon={ICONS[kind]}
          text={String(post.reactions[kind])}
          disabled={readOnly}
          onPress={() => onToggle(kind)}
        />
      ))}
      {post.state === 'visible' && given.length < REACTION_KINDS.length && (
        <Pill
          role="button"
          label="React"
          icon={given.length > 0 ? 'add' : 'heart-outline'}
          text={given.length > 0 ? '' : 'React'}
          disabled={readOnly}
          onPress={onChoose}
        />
      )}
      {onComments && (
        <Pill
          role="button"
          label={post.commentCount > 0 ? plural(post.commentCount, 'comment') : 'Comments'}
          icon="chatbubble-outline"
          text={post.commentCount > 0 ? String(post.commentCount) : ''}
          onPress={onComments}
          className="ml-auto"
        />
      )}
    </View>
  );
}

type PillProps = TouchableProps & { icon: IconName; text: string };

function Pill({ icon, text, className, ...props }: PillProps): ReactElement {
  const picked = props['aria-checked'] === true;
  const tone = picked ? 'onPicked' : 'ink';
  return (
    <Touchable className={classNames('justify-center', className)} {...props}>
      <View
        className={classNames(
          'min-h-9 flex-row items-center justify-center gap-1 rounded-full border px-2.5',
          picked ? 'border-picked-edge bg-picked' : 'border-line bg-field',
        )}
      >
        <Icon name={icon} tone={tone} size={18} />
        {text ? <Text tone={tone}>{text}</Text> : null}
      </View>
    </Touchable>
  );
}

export function ReactionSheet({
  post,
  onToggle,
  onClose,
}: ReactionProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Send support" onClose={onClose}>
      {REACTION_KINDS.map((kind) => (
        <ListRow
          key={kind}
          icon={ICONS[kind]}
          label={REACTION_WORDS[kind].label}
          detail={REACTION_WORDS[kind].meaning}
          on={post.myReactions.includes(kind)}
          onPress={() => {
            onClose();
            void afterNextFrame().then(() => onToggle(kind));
          }}
        />
      ))}
    </Sheet>
  );
}
