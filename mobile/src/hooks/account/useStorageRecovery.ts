import { notifyFailure } from '@/lib/notify';
import { services } from '@/services';

export function useStorageRecovery(): { retry: () => void; setAside: () => void } {
  return {
    retry: () => void services.auth.start(),
    setAside: () => void services.auth.setAsideUnreadable().catch(notifyFailure),
  };
}
