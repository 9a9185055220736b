import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';

import { services } from '.';
import { holdTheClock, reflection } from './testing/app';

holdTheClock();
jest.mock('./remote/transport', () => ({
  createTransport: () => () => Promise.reject(new Error('No network in this test')),
}));

test('asks only our own server whether the phone is online', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe(`${services.serverUrl}/ping`);
  const hear = NetInfo.addEventListener.mock.calls[0][0];
  hear({ isConnected: true, isInternetReachable: false });
  expect(services.connectivity.isOnline()).toBe(false);
  hear({ isConnected: true, isInternetReachable: null });
  expect(services.connectivity.isOnline()).toBe(true);
});

test('makes version 4 uuids', () => {
  const ids = new Set(Array.from({ length: 50 }, services.newId));
  expect(ids.size).toBe(50);
  for (const id of ids) {
    expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
  }
});

test('stores a member under a key that stays on this phone', async () => {
  const { auth, newId } = services;
  await auth.start();
  await auth.enter({ accessToken: 'a', refreshToken: 'r', user: { id: newId() } });
  await auth.state().member.records.save('reflection', newId(), reflection('Hello'));
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    expect.stringMatching(/^[\da-f]{64}$/),
    { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY },
  );
});
