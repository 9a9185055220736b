import type { Provider } from '@companion/core/model/providers';
import { Platform, TurboModuleRegistry } from 'react-native';

import type { IdentityProvider } from '../contracts/identity';
import { appleSignIn, googleSignIn } from '../local/phonePackages';
import { ignore } from '../support/turns';

const apple: IdentityProvider = {
  isOnDevice: () => Platform.OS === 'ios',
  isSetUp: (setup) => setup.apple !== null,
  async prove(nonce) {
    try {
      // No name and no address: the account needs neither.
      const credential = await appleSignIn().signInAsync({ nonce, requestedScopes: [] });
      const { identityToken, authorizationCode } = credential;
      if (!identityToken) throw new Error('Apple gave no identity token');
      return { identityToken, authorizationCode: authorizationCode ?? undefined };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};

const google: IdentityProvider = {
  isOnDevice: () => TurboModuleRegistry.get('NitroModules') !== null,
  // Google's iOS library stops the app if the build lacks the URL scheme of the client that it is given.
  isSetUp: ({ google: clients }) =>
    clients !== null &&
    (Platform.OS !== 'ios' || clients.iosClientId === process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
  async prove(nonce, { google: clients }) {
    if (!clients) throw new Error('Google sign-in is not set up');
    const { GoogleOneTapSignIn } = googleSignIn();
    GoogleOneTapSignIn.configure({ ...clients, nonce });
    const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (type === 'cancelled') return null;
    if (!data) throw new Error('Google gave no identity token');
    // Our own tokens take over from here, so Google's session need not stay on the phone.
    GoogleOneTapSignIn.signOut().catch(ignore);
    return { identityToken: data.idToken };
  },
};

export const theseProviders: Partial<Record<Provider, IdentityProvider>> = { apple, google };
