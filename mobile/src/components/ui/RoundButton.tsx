import type { ReactElement } from 'react';

import { classNames } from '@/lib/classNames';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const GROUNDS = {
  chrome: { face: 'bg-chrome-well', tone: 'onChrome' },
  page: { face: 'bg-calm', tone: 'onCalm' },
} as const;

type RoundButtonProps = {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** What it sits on. */
  ground?: keyof typeof GROUNDS;
  disabled?: boolean;
};

export function RoundButton({ icon, ground = 'chrome', ...props }: RoundButtonProps): ReactElement {
  const { face, tone } = GROUNDS[ground];
  return (
    <Touchable
      role="button"
      className={classNames('h-11 w-11 items-center justify-center rounded-full', face)}
      {...props}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
