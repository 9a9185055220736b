import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useRunningSession } from './useRunningSession';

/** An app that was killed mid-session opens in that session. */
export function useResumeAtLaunch(): void {
  const running = useRunningSession() !== null;
  const onHome = usePathname() === '/';
  const [resumes] = useState(running && onHome);
  useEffect(() => {
    if (resumes) router.navigate('/urge/session');
  }, [resumes]);
}
