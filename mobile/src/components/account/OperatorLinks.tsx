import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import type { TextRole } from '@/design-system/colourRoles';
import { useServiceInfo } from '@/hooks/account/useServiceInfo';
import { openLink } from '@/lib/openLink';

const LINKS = [
  ['terms', 'Terms of use'],
  ['privacy', 'Privacy policy'],
  ['contact', 'Contact us'],
] as const;

/** Only those that the operator has set. */
export function OperatorLinks({ tone }: { tone?: TextRole }): ReactElement | null {
  const links = useServiceInfo()?.links;
  const buttons = LINKS.flatMap(([key, label]) => {
    const url = links?.[key];
    return url ? (
      <TextButton key={key} tone={tone} label={label} onPress={() => openLink(url)} />
    ) : (
      []
    );
  });
  if (buttons.length === 0) return null;
  return <View className="flex-row flex-wrap justify-center gap-x-5">{buttons}</View>;
}
