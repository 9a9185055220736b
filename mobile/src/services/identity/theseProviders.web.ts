import type { Provider } from '@companion/core/model/providers';

import type { IdentityProvider } from '../contracts/identity';

/** The page runs no script from another host, Apple's and Google's included. */
export const theseProviders: Partial<Record<Provider, IdentityProvider>> = {};
