import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

import type { Turn } from '@/services/contracts/coach';

/** Leaves room above the card for the line that says a message was not sent. */
const ABOVE_CARD = 52;
const ABOVE_REPLY = 24;

type Part = 'list' | 'steps' | 'answer';
type Measure = (part: Part, event: LayoutChangeEvent) => void;

/**
 * The list is inverted, so it rests at its newest end and older pages move nothing. It is scrolled
 * only when the last turn changes: to that end, or to the top of a card or reply that does not fit.
 */
export function useThreadScroll(
  last: Turn | undefined,
): [RefObject<FlatList<Turn> | null>, Measure] {
  const list = useRef<FlatList<Turn>>(null);
  const heights = useRef({ list: 0, steps: 0, answer: 0 });
  const { id, unanswered, flaggedRisk, reply } = last ?? {};
  const answered = Boolean(flaggedRisk || reply);

  const showLast = useCallback(() => {
    const { list: room, steps, answer } = heights.current;
    if (room === 0) return;
    const above = flaggedRisk ? ABOVE_CARD : ABOVE_REPLY;
    const offset = answered ? Math.max(0, steps + answer + above - room) : 0;
    list.current?.scrollToOffset({ offset, animated: false });
  }, [answered, flaggedRisk]);
  useEffect(showLast, [showLast, id, unanswered]);

  const measure = useCallback<Measure>(
    (part, { nativeEvent }) => {
      const [before, height] = [heights.current[part], nativeEvent.layout.height];
      // A tab that is not in front has no height.
      if (height > 0) heights.current[part] = height;
      // The keyboard resizes the list, and must not take a reader from an earlier message.
      const moved = part === 'list' ? before === 0 : before !== heights.current[part];
      if (flaggedRisk || (answered && moved)) showLast();
    },
    [answered, flaggedRisk, showLast],
  );
  return [list, measure];
}
