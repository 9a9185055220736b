import { useCallback, useEffect, useRef } from 'react';

import { notify } from '@/lib/notify';

/** For an answer that comes after the screen or sheet that would have shown it has closed. */
export function useNotifyIfLeft(): (message: string) => void {
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);
  return useCallback((message) => {
    if (!open.current) notify(message);
  }, []);
}
