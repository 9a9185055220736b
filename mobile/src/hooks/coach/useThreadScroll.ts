import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

import type { Turn } from '@/services/contracts/coach';

/** Leaves room above the card for the line that says a message was not sent. */
const ABOVE_CARD = 52;

type Part = 'list' | 'steps' | 'answer';
type Measure = (part: Part, event: LayoutChangeEvent) => void;

/**
 * The list is inverted, so it rests at its newest end and older pages move nothing. It is scrolled
 * only when the last turn changes: to that end, or to the top of that turn's crisis card.
 */
export function useThreadScroll(
  last: Turn | undefined,
): [RefObject<FlatList<Turn> | null>, Measure] {
  const list = useRef<FlatList<Turn>>(null);
  const heights = useRef({ list: 0, steps: 0, answer: 0 });
  const { id, unanswered, flaggedRisk } = last ?? {};

  const showLast = useCallback(() => {
    const { list: room, steps, answer } = heights.current;
    if (room === 0) return;
    const offset = flaggedRisk ? Math.max(0, steps + answer + ABOVE_CARD - room) : 0;
    list.current?.scrollToOffset({ offset, animated: false });
  }, [flaggedRisk]);
  useEffect(showLast, [showLast, id, unanswered]);

  const measure = useCallback<Measure>(
    (part, { nativeEvent }) => {
      heights.current[part] = nativeEvent.layout.height;
      if (flaggedRisk) showLast();
    },
    [flaggedRisk, showLast],
  );
  return [list, measure];
}
