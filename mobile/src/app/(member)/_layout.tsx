import { Stack } from 'expo-router';
import { useContext, type ReactElement } from 'react';

import { MemberContext } from '@/context/MemberContext';
import { useAttendance } from '@/hooks/account/useAttendance';
import { useExpiredSignIn } from '@/hooks/account/useExpiredSignIn';
import { useStackOptions } from '@/hooks/ui/useStackOptions';
import { useResumeAtLaunch } from '@/hooks/urge/useResumeAtLaunch';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactElement | null {
  // These screens outlive a sign-out by one transition.
  return useContext(MemberContext) && <MemberStack />;
}

function MemberStack(): ReactElement {
  useExpiredSignIn();
  useAttendance();
  useResumeAtLaunch();
  return <Stack screenOptions={useStackOptions()} />;
}
