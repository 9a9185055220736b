import type { Provider } from '@companion/core/model/providers';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useProviderSignIn } from '@/hooks/account/useProviderSignIn';

import { AppleButton } from './AppleButton';

const LOOKS = {
  apple: { label: 'Continue with Apple', icon: 'logo-apple' },
  google: { label: 'Continue with Google', icon: 'logo-google' },
} as const;

function explain({ apple, google }: Record<Provider, string | null>): string {
  if (apple && apple === google) return `Apple and Google sign-in are ${apple}.`;
  return [apple && `Apple sign-in is ${apple}.`, google && `Google sign-in is ${google}.`]
    .filter(Boolean)
    .join(' ');
}

export function ProviderButtons(): ReactElement {
  const { obstacles, busyWith, failure, signIn } = useProviderSignIn();
  const explanation = explain(obstacles);
  const ownButton = (provider: Provider): ReactElement => (
    <Button
      kind="plain"
      {...LOOKS[provider]}
      disabled={obstacles[provider] !== null}
      busy={busyWith === provider}
      onPress={() => signIn(provider)}
    />
  );
  return (
    <>
      {obstacles.apple || busyWith === 'apple' ? (
        ownButton('apple')
      ) : (
        <AppleButton onPress={() => signIn('apple')} />
      )}
      {ownButton('google')}
      {explanation ? (
        <Text variant="small" tone="onChromeMuted" className="text-center">
          {explanation}
        </Text>
      ) : null}
      {failure ? <Notice kind="warm" text={failure} /> : null}
    </>
  );
}
