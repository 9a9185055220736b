import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { useSubscription } from '@/hooks/paywall/useSubscription';
import { openScreen } from '@/lib/navigation';
import { openInItsApp } from '@/lib/openLink';

export function SubscriptionCard(): ReactElement {
  const { status, storePages } = useSubscription();
  // A lapsed one may be waiting on a failed payment, which is put right in the store.
  const everSubscribed = useAccount().entitlement !== null;
  const [managing, setManaging] = useState(false);
  const close = (): void => setManaging(false);
  const showPlans = (): void => openScreen('/paywall?reason=settings');
  return (
    <Card>
      <ListRow icon="key-outline" label="Subscription" detail={status} onPress={showPlans} />
      <ListRow
        icon="card-outline"
        label="Manage subscription"
        onPress={everSubscribed ? () => setManaging(true) : showPlans}
      />
      {managing && (
        <Dialog title="Manage subscription" onClose={close}>
          <Text>
            {storePages.length > 0
              ? 'You can change or cancel it in the store where you bought it. Your own records stay open to you either way.'
              : 'This is a test subscription. It takes no money and ends by itself.'}
          </Text>
          {storePages.map(({ name, url }) => (
            <Button key={url} label={`Open ${name}`} onPress={() => openInItsApp(url)} />
          ))}
          <Button kind="plain" label="Close" onPress={close} />
        </Dialog>
      )}
    </Card>
  );
}
