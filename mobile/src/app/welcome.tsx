import type { ReactElement } from 'react';

import { OperatorLinks } from '@/components/account/OperatorLinks';
import { ProviderButtons } from '@/components/account/ProviderButtons';
import { SignInFrame } from '@/components/account/SignInFrame';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAuthState } from '@/hooks/account/useAuthState';
import { openScreen } from '@/lib/navigation';

export default function WelcomeRoute(): ReactElement {
  const state = useAuthState();
  return (
    <SignInFrame title="Companion">
      <Card className="bg-sheet">
        <Text variant="heading">Help through the hard moments with food, at any hour.</Text>
        <Text tone="muted">
          Ride out an urge, make sense of it afterwards, and learn why it came. No diagnosis needed,
          and no judgement.
        </Text>
      </Card>
      {state.status === 'signed-out' && state.wasExpired && (
        <Notice text="Please sign in again. Everything you wrote is safe and waiting for you." />
      )}
      <Button
        icon="mail-outline"
        label="Continue with email"
        onPress={() => openScreen('/sign-in')}
      />
      <ProviderButtons />
      <OperatorLinks tone="onChrome" />
    </SignInFrame>
  );
}
