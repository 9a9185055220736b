import type { SignInResult } from '@companion/core/model/account';
import type { Provider, SignInNonce } from '@companion/core/model/providers';

import { ApiFailure, type Api } from '../contracts/api';
import type { Auth } from '../contracts/auth';
import type { IdentityProvider, ProviderSetup, ProviderSignIn } from '../contracts/identity';
import type { ServiceStore } from '../contracts/service';

const NOT_ON_DEVICE = 'not available on this device';
const NOT_SET_UP = 'not set up for this service';

export function createProviderSignIn(
  providers: Partial<Record<Provider, IdentityProvider>>,
  service: ServiceStore,
  api: Api,
  auth: Auth,
): ProviderSignIn {
  function obstacle(name: Provider, setup: ProviderSetup | undefined): string | null {
    const provider = providers[name];
    if (!provider?.isOnDevice()) return NOT_ON_DEVICE;
    return setup && !provider.isSetUp(setup) ? NOT_SET_UP : null;
  }

  return {
    obstacle,
    async signIn(name) {
      const { providers: setup } = await service.fetch();
      const provider = providers[name];
      const reason = obstacle(name, setup);
      if (!provider || reason) {
        const message = `That sign-in is ${reason}. Please use email.`;
        throw new ApiFailure({ code: 'provider_unavailable', message });
      }
      const { nonce } = await api.call<SignInNonce>('POST', '/auth/nonce');
      const proof = await provider.prove(nonce, setup);
      if (!proof) return;
      await auth.enter(await api.call<SignInResult>('POST', `/auth/${name}`, { ...proof, nonce }));
    },
  };
}
