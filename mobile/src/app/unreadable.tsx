import type { ReactElement } from 'react';

import { TroubleScreen } from '@/components/safety/TroubleScreen';
import { Button } from '@/components/ui/Button';
import { useStorageRecovery } from '@/hooks/account/useStorageRecovery';

export default function UnreadableRoute(): ReactElement {
  const { retry, setAside } = useStorageRecovery();
  return (
    <TroubleScreen message="What is stored on this device would not open. Nothing has been erased. Try again, or sign in to bring back everything that had synced.">
      <Button label="Try again" onPress={retry} />
      <Button kind="plain" label="Sign in again" onPress={setAside} />
    </TroubleScreen>
  );
}
