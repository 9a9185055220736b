import { signInAsync } from 'expo-apple-authentication';
import { Platform, TurboModuleRegistry } from 'react-native';
import { GoogleOneTapSignIn as Google } from 'react-native-nitro-google-signin';

import { createServiceStore } from '../remote/serviceStore';
import { App, holdTheClock } from '../testing/app';
import { createProviderSignIn } from './providerSignIn';
import { theseProviders } from './theseProviders';

holdTheClock();
jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(async () => {}),
  },
}));

const SET_UP = { apple: { clientId: 'app' }, google: { webClientId: 'web', iosClientId: 'ios' } };
const onIos = Platform.OS === 'ios';

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios';
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});
});

async function welcome(providers = SET_UP) {
  const app = await new App().start();
  const proofs = [];
  let nonces = 0;
  const api = {
    async call(method, path, body) {
      if (path === '/service') return { providers };
      if (path === '/auth/nonce') return { nonce: `nonce-${++nonces}` };
      proofs.push([path, body]);
      return app.server.answer({ method, path: '/auth/email/verify', body: { email: 'ana@' } });
    },
  };
  const service = createServiceStore(api, app.shared);
  return { app, proofs, service, ...createProviderSignIn(theseProviders, service, api, app.auth) };
}

test('Google: a cancelled try changes nothing, and the next has a fresh nonce', async () => {
  const { app, proofs, signIn } = await welcome();
  Google.presentExplicitSignIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
  await signIn('google');
  expect([proofs, app.auth.state().status]).toEqual([[], 'signed-out']);

  Google.presentExplicitSignIn.mockResolvedValueOnce({ type: 'success', data: { idToken: 'jwt' } });
  await signIn('google');
  expect(Google.configure).toHaveBeenLastCalledWith({ ...SET_UP.google, nonce: 'nonce-2' });
  expect(proofs).toEqual([['/auth/google', { identityToken: 'jwt', nonce: 'nonce-2' }]]);
  expect(app.member.id).toBe('ana');
});

if (onIos) {
  test('Apple: cancelling is no error, a failure is, and success sends the code too', async () => {
    const { app, proofs, signIn } = await welcome();
    signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
    await signIn('apple');
    signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_FAILED' });
    await expect(signIn('apple')).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });

    const credential = { identityToken: 'jwt', authorizationCode: 'code' };
    signInAsync.mockResolvedValueOnce(credential);
    await signIn('apple');
    expect(signInAsync).toHaveBeenLastCalledWith({ nonce: 'nonce-3', requestedScopes: [] });
    expect(proofs).toEqual([['/auth/apple', { ...credential, nonce: 'nonce-3' }]]);
    expect(app.member.id).toBe('ana');
  });

  test.each(['another', null])('Google is not opened with iOS client %s', async (iosClientId) => {
    const { signIn } = await welcome({ ...SET_UP, google: { webClientId: 'web', iosClientId } });
    await expect(signIn('google')).rejects.toThrow(/not set up/);
    expect(Google.configure).not.toHaveBeenCalled();
  });
} else {
  test('Apple says that it is not available', async () => {
    expect((await welcome()).obstacle('apple')).toMatch(/not available/);
  });
}

test('a provider that the server lacks says so, and is remembered', async () => {
  const { signIn, obstacle, service } = await welcome({ apple: null, google: null });
  expect(obstacle('google', service.get()?.providers)).toBeNull();
  await expect(signIn('google')).rejects.toThrow(/not set up/);
  expect(obstacle('google', service.get()?.providers)).toMatch(/not set up/);
});

test('without its native half, as in Expo Go, Google is never called', async () => {
  TurboModuleRegistry.get.mockReturnValue(null);
  await expect((await welcome()).signIn('google')).rejects.toThrow(/not available/);
  expect(Google.configure).not.toHaveBeenCalled();
});
