import { DAY_MS, MINUTE_MS } from '@companion/core/model/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { notices } from '@/lib/notify';
import { failure } from '@/services/testing/fakeServer';

import { launch, open, replies, server, services, settle } from '../../../testing/phone';

const noSignal = () => Promise.reject(failure('offline'));
replies['GET /service'] = noSignal;

async function askForDeletion(): Promise<void> {
  await open('/settings');
  for (const name of ['Delete account', 'Delete for good']) {
    fireEvent.press(screen.getByRole('button', { name }));
    await settle();
  }
}

async function refuseTheSignIn(): Promise<void> {
  server.accessTokens.clear();
  server.refreshTokens.clear();
  await act(() => services.auth.state().member.syncNow());
  await settle();
}

const hasDataOf = async (name: string) =>
  (await AsyncStorage.getAllKeys()).some((key) => key.startsWith(`companion/vault/${name}.`));

test('a deletion whose answer was lost still erases the phone’s copy', async () => {
  await launch('ana');
  replies['DELETE /account'] = noSignal;
  await askForDeletion();
  expect(await hasDataOf('ana')).toBe(true);
  await refuseTheSignIn();
  expect(await hasDataOf('ana')).toBe(false);
  expect(screen).toHavePathname('/welcome');
  expect(screen.queryByText(/safe and waiting/)).toBeNull();
  expect(notices.latest().message).toMatch(/account is deleted/);
});

test('one that was never sent erases nothing when the sign-in ends', async () => {
  await launch('bo');
  replies['GET /account'] = replies['DELETE /account'] = noSignal;
  await askForDeletion();
  delete replies['GET /account'];
  await refuseTheSignIn();
  expect(screen.getByText(/safe and waiting/)).toBeTruthy();
  expect(await hasDataOf('bo')).toBe(true);
});

test('nor does one that went unanswered long before', async () => {
  await launch('cy');
  replies['DELETE /account'] = noSignal;
  await askForDeletion();
  jest.setSystemTime(Date.now() + 7 * DAY_MS);
  await refuseTheSignIn();
  expect(screen.getByText(/safe and waiting/)).toBeTruthy();
  expect(await hasDataOf('cy')).toBe(true);
});

test('nor one that the account has been seen to outlive', async () => {
  await launch('ed');
  replies['DELETE /account'] = noSignal;
  await askForDeletion();
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await act(() => services.auth.state().member.syncNow());
  await refuseTheSignIn();
  expect(screen.getByText(/safe and waiting/)).toBeTruthy();
  expect(await hasDataOf('ed')).toBe(true);
});

test('one that is under way does not offer to cancel', async () => {
  await launch('di');
  replies['DELETE /account'] = () => new Promise(() => {});
  await askForDeletion();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  expect(screen.getByText(/Closing this will not stop it/)).toBeTruthy();
});
