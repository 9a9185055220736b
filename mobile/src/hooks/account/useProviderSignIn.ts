import type { Provider } from '@companion/core/model/providers';
import { useMutation } from '@tanstack/react-query';

import { describeFailure } from '@/lib/notify';
import { services } from '@/services';

import { useServiceInfo } from './useServiceInfo';

interface ProviderSignInState {
  obstacles: Record<Provider, string | null>;
  busyWith: Provider | null;
  failure: string | null;
  signIn: (provider: Provider) => void;
}

export function useProviderSignIn(): ProviderSignInState {
  const { providers } = services;
  const setup = useServiceInfo()?.providers;
  const attempt = useMutation({ mutationFn: providers.signIn });
  return {
    obstacles: {
      apple: providers.obstacle('apple', setup),
      google: providers.obstacle('google', setup),
    },
    busyWith: attempt.isPending ? attempt.variables : null,
    failure: attempt.error && describeFailure(attempt.error),
    signIn: (provider) => attempt.isPending || attempt.mutate(provider),
  };
}
