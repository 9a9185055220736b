import { Stack } from 'expo-router';
import { useContext, type ReactElement } from 'react';

import { MemberContext } from '@/context/MemberContext';
import { useExpiredSignIn } from '@/hooks/account/useExpiredSignIn';
import { useStackOptions } from '@/hooks/ui/useStackOptions';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactElement | null {
  // These screens outlive a sign-out by one transition.
  return useContext(MemberContext) && <MemberStack />;
}

function MemberStack(): ReactElement {
  useExpiredSignIn();
  return <Stack screenOptions={useStackOptions()} />;
}
