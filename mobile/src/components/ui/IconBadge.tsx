import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { IfRoomy } from './IfRoomy';

/** The round icon that leads a row. */
export function IconBadge({ name, picked }: { name: IconName; picked?: boolean }): ReactElement {
  return (
    <IfRoomy
      className={`h-10 w-10 items-center justify-center rounded-full ${picked ? 'bg-picked' : 'bg-calm'}`}
    >
      <Icon name={name} tone={picked ? 'onPicked' : 'onCalm'} size={20} />
    </IfRoomy>
  );
}
