import { useRef, type ReactElement } from 'react';

import type { PagerProps } from './pagerProps';

const SWIPE_DISTANCE = 60;

/** The native pager has no web build. This shows one page, and turns it on a sideways swipe. */
export function Pager({ pages, page, onTurn }: PagerProps): ReactElement {
  const start = useRef<{ clientX: number; clientY: number }>(undefined);
  return (
    <div
      key={page}
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
      onTouchStart={({ touches, target }) => {
        const inField = target instanceof Element && target.matches('input, textarea');
        start.current = touches.length === 1 && !inField ? touches[0] : undefined;
      }}
      onTouchEnd={({ changedTouches }) => {
        const end = changedTouches[0];
        if (!start.current || !end) return;
        const across = start.current.clientX - end.clientX;
        const down = start.current.clientY - end.clientY;
        if (Math.abs(across) > Math.max(SWIPE_DISTANCE, 2 * Math.abs(down)))
          onTurn(page + Math.sign(across));
      }}
    >
      {pages[page]}
    </div>
  );
}
