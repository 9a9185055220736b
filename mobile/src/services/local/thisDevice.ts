import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { createLock, ignore } from '../support/turns';
import type { Device } from './device';
import { randomBytes } from './random';

const THIS_PHONE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const thisDevice: Device = {
  entries: {
    get: (name) => AsyncStorage.getItem(name),
    set: (name, text) => AsyncStorage.setItem(name, text),
    remove: (names) => AsyncStorage.multiRemove(names),
    names: () => AsyncStorage.getAllKeys(),
  },
  keychain: {
    get: (name) => SecureStore.getItemAsync(name, THIS_PHONE_ONLY),
    set: (name, secret) => SecureStore.setItemAsync(name, secret, THIS_PHONE_ONLY),
    remove: (name) => SecureStore.deleteItemAsync(name, THIS_PHONE_ONLY),
  },
  lock: createLock(),
  tabs: { subscribe: () => ignore, announce: ignore },
  randomBytes,
};
