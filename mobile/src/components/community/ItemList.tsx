import type { Item, Post, ReactionKind } from '@companion/core/model/community';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { useReact } from '@/hooks/community/useReact';
import { useOnline } from '@/hooks/ui/useOnline';

import { ItemCard } from './ItemCard';
import { OptionsSheet } from './OptionsSheet';
import { PagedList } from './PagedList';
import { PostActions, ReactionSheet } from './Reactions';

type ItemListProps = Omit<ComponentProps<typeof PagedList<Item>>, 'renderItem'> & {
  onComments?: (postId: string) => void;
};

/** Posts and comments, with the sheets that act on them. Offline it is read-only. */
export function ItemList({ onComments, ...list }: ItemListProps): ReactElement {
  const readOnly = !useOnline();
  const react = useReact();
  const [optionsFor, setOptionsFor] = useState<Item | null>(null);
  const [reactingTo, setReactingTo] = useState<Post | null>(null);
  const toggleOn = (post: Post) => (kind: ReactionKind) =>
    react({ postId: post.id, kind, on: !post.myReactions.includes(kind) });

  return (
    <>
      <PagedList
        {...list}
        renderItem={(item) => (
          <ItemCard item={item} readOnly={readOnly} onOptions={() => setOptionsFor(item)}>
            {item.type === 'post' && (
              <PostActions
                post={item}
                readOnly={readOnly}
                onToggle={toggleOn(item)}
                onChoose={() => setReactingTo(item)}
                onComments={onComments && (() => onComments(item.id))}
              />
            )}
          </ItemCard>
        )}
      />
      {optionsFor && <OptionsSheet item={optionsFor} onClose={() => setOptionsFor(null)} />}
      {reactingTo && (
        <ReactionSheet
          post={reactingTo}
          onToggle={toggleOn(reactingTo)}
          onClose={() => setReactingTo(null)}
        />
      )}
    </>
  );
}
