import type { ReactElement } from 'react';

import { Heading } from '@/components/ui/Text';

/** Already large, so it grows little with the text size and leaves the room to the content. */
export function ScreenTitle({ title, size }: { title: string; size: number }): ReactElement {
  return (
    <Heading
      variant="sketch"
      tone="onChrome"
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
      className="flex-1"
      style={{ fontSize: size, lineHeight: size + 4 }}
    >
      {title}
    </Heading>
  );
}
