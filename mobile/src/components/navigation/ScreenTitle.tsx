import type { ReactElement } from 'react';

import { Title } from '@/components/ui/Text';

const SIZES = {
  tab: 'text-[30px] leading-[34px] narrow:text-[26px]',
  stack: 'text-[24px] leading-[28px] narrow:text-[22px] narrow:leading-[22px]',
  tool: 'text-[24px] leading-[28px] narrow:text-[17px] narrow:leading-[21px]',
} as const;

type ScreenTitleProps = { title: string; size: keyof typeof SIZES };

/** Already large, so it grows little with the text size and leaves the room to the content. */
export function ScreenTitle({ title, size }: ScreenTitleProps): ReactElement {
  return (
    <Title
      key={title}
      variant="sketch"
      tone="onChrome"
      // A single word shrinks to fit and is never split.
      numberOfLines={title.includes(' ') ? 2 : 1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
      className={`min-w-0 flex-1 ${SIZES[size]}`}
    >
      {title}
    </Title>
  );
}
