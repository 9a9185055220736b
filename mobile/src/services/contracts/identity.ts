import type { Provider, ProviderProof } from '@companion/core/model/providers';
import type { ServiceInfo } from '@companion/core/model/service';

export type ProviderSetup = ServiceInfo['providers'];

/** Apple's or Google's own sign-in on this device. */
export interface IdentityProvider {
  isOnDevice(): boolean;
  isSetUp(setup: ProviderSetup): boolean;
  /** Null when the member cancels. */
  prove(nonce: string, setup: ProviderSetup): Promise<Omit<ProviderProof, 'nonce'> | null>;
}

export interface ProviderSignIn {
  /** Why this provider cannot be used, as far as is known, in words for the member. */
  obstacle(provider: Provider, setup: ProviderSetup | undefined): string | null;
  /** Resolves once signed in, and also when the member cancels. */
  signIn(provider: Provider): Promise<void>;
}
