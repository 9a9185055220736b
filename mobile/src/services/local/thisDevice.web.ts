import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import { createLock, type Lock } from '../support/turns';
import type { Device } from './device';
import { randomBytes } from './random';

const entries = createStore('companion', 'entries');
const keychain = createStore('companion-keys', 'keys');
const channel = new BroadcastChannel('companion');

const lockAcrossTabs: Lock = async (name, work) => navigator.locks.request(name, work);

export const thisDevice: Device = {
  entries: {
    get: async (name) => (await get<string>(name, entries)) ?? null,
    set: (name, text) => set(name, text, entries),
    remove: (names) => delMany(names, entries),
    names: () => keys<string>(entries),
  },
  keychain: {
    get: async (name) => (await get<string>(name, keychain)) ?? null,
    set: (name, secret) => set(name, secret, keychain),
    remove: (name) => del(name, keychain),
  },
  // Browsers withhold Web Locks from a page on plain http, as on a home network.
  lock: globalThis.isSecureContext ? lockAcrossTabs : createLock(),
  tabs: {
    subscribe(listener) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
    announce: () => channel.postMessage(null),
  },
  randomBytes,
};
