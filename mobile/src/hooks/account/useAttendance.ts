import { useEffect } from 'react';

import { useMember } from '@/context/MemberContext';
import { services } from '@/services';

/** Keeps the reminder scheduled and listens to the store, from the first screen on. */
export function useAttendance(): void {
  const member = useMember();
  useEffect(() => services.attend(member), [member]);
}
