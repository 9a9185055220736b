import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AliasField } from '@/components/account/AliasField';
import { LeavingCard } from '@/components/account/LeavingCard';
import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useIsSubscribed } from '@/hooks/account/useAccount';
import { useAliasForm } from '@/hooks/account/useAliasForm';
import { usePreferences } from '@/hooks/records/usePreferences';

export default function SettingsRoute(): ReactElement {
  const alias = useAliasForm();
  const [{ hideStreak = false }, prefer] = usePreferences();
  const subscribed = useIsSubscribed();
  return (
    <StackScreen title="Profile">
      <Card>
        <AliasField value={alias.typed} problem={alias.problem} onChange={alias.type} />
        {alias.changed && <Button label="Save alias" busy={alias.saving} onPress={alias.save} />}
      </Card>
      <Card>
        <ListRow
          icon="eye-off-outline"
          label="Hide my streak"
          on={hideStreak}
          onPress={() => prefer({ hideStreak: !hideStreak })}
        />
        <ListRow
          icon="key-outline"
          label="Subscription"
          detail={subscribed ? 'Active' : 'Free plan'}
          onPress={() => router.navigate('/paywall?reason=settings')}
        />
        <ListRow
          icon="help-buoy-outline"
          label="Crisis resources"
          onPress={() => router.navigate('/help')}
        />
      </Card>
      <LeavingCard />
    </StackScreen>
  );
}
