import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';

import { ignore } from '../support/turns';
import { DamagedData, KEY_BYTES, NONCE_BYTES, seal, unseal } from './cipher';
import type { Device } from './device';

const FORMAT = '1';
const FORMAT_FILE = 'format';
/** Android stores a larger entry without complaint and then cannot read it back. */
export const MAX_ENTRY_LENGTH = 1_900_000;

export interface Files {
  /** Rejects with `DamagedData` when the file is there but will not open. */
  read<T>(file: string): Promise<T | undefined>;
  /** As `read`, but gives the very same object for as long as the file is unchanged. */
  reread<T>(file: string): Promise<T | undefined>;
  write(file: string, value: unknown): Promise<void>;
  list(prefix: string): Promise<string[]>;
  remove(files: string[]): Promise<void>;
  /** Copies a damaged file to a name that nothing writes to. */
  keepApart(file: string): Promise<void>;
  /** Lets taps and frames through, part-way through long work. */
  giveWay(): Promise<void>;
}

/** One owner's files, encrypted under a key of their own. */
export interface Vault {
  id: string;
  /** Work under one topic takes turns, across tabs too. Rejects once the vault is erased. */
  use<T>(topic: Topic, work: (files: Files) => Promise<T>): Promise<T>;
}

/** Separate turns, so that a long write of records never holds up a draft or a token. */
const TOPICS = ['records', 'values', 'session', 'cache'] as const;
export type Topic = (typeof TOPICS)[number];

const ROOT = 'companion/vault/';
const folderOf = (id: string): string => `${ROOT}${id}/`;
const keyNameOf = (id: string): string => `companion.key.${id}`;

/** An owner has more than one only when an earlier one would not open. */
export async function vaultsOf(device: Device, owner: string): Promise<string[]> {
  const names = await device.entries.names();
  const ids = names
    .filter((name) => name.startsWith(`${ROOT}${owner}.`))
    .map((name) => name.slice(ROOT.length, name.indexOf('/', ROOT.length)));
  return [...new Set(ids)].sort();
}

export async function createVault(device: Device, owner: string): Promise<Vault> {
  const id = `${owner}.${bytesToHex(device.randomBytes(6))}`;
  await device.keychain.set(keyNameOf(id), bytesToHex(device.randomBytes(KEY_BYTES)));
  await device.entries.set(folderOf(id) + FORMAT_FILE, FORMAT);
  return openVault(device, id);
}

export async function openVault(device: Device, id: string): Promise<Vault> {
  const secret = await device.keychain.get(keyNameOf(id));
  if (secret === null) throw new DamagedData('The key is missing');
  const files = filesIn(device, folderOf(id), hexToBytes(secret));
  return {
    id,
    use: (topic, work) =>
      device.lock(folderOf(id) + topic, async () => {
        const format = await device.entries.get(folderOf(id) + FORMAT_FILE);
        if (format !== FORMAT) throw new Error('The vault is erased or in an unknown format');
        return work(files);
      }),
  };
}

export async function eraseVault(device: Device, id: string): Promise<void> {
  const folder = folderOf(id);
  // A key that will not go opens nothing once the files have.
  await device.keychain.remove(keyNameOf(id)).catch(ignore);
  await device.entries.remove([folder + FORMAT_FILE]);
  // No new work can start now. Wait out any that has, so that nothing is written afterwards.
  await Promise.all(TOPICS.map((topic) => device.lock(folder + topic, async () => {})));
  const names = (await device.entries.names()).filter((name) => name.startsWith(folder));
  if (names.length > 0) await device.entries.remove(names);
}

function filesIn(device: Device, folder: string, key: Uint8Array): Files {
  const { entries } = device;
  const lastSeen = new Map<string, { sealed: string; value: unknown } | null>();
  return {
    async read<T>(file: string) {
      const sealed = await entries.get(folder + file);
      return sealed === null ? undefined : unseal<T>(key, folder + file, sealed);
    },
    async reread<T>(file: string) {
      const sealed = await entries.get(folder + file);
      const seen = lastSeen.get(file);
      if (seen?.sealed === sealed) return seen.value as T;
      const value = sealed === null ? undefined : unseal<T>(key, folder + file, sealed);
      lastSeen.set(file, sealed === null ? null : { sealed, value });
      return value;
    },
    async write(file, value) {
      const sealed = seal(key, device.randomBytes(NONCE_BYTES), folder + file, value);
      if (sealed.length > MAX_ENTRY_LENGTH) throw new Error('Too large to store on this device');
      await entries.set(folder + file, sealed);
      if (lastSeen.has(file)) lastSeen.set(file, { sealed, value });
      device.tabs.announce();
    },
    async list(prefix) {
      const names = await entries.names();
      return names
        .filter((name) => name.startsWith(folder + prefix))
        .map((name) => name.slice(folder.length));
    },
    async remove(files) {
      if (files.length > 0) await entries.remove(files.map((file) => folder + file));
    },
    // A read and not a timer, since timers stop in the background and a save may be waiting.
    giveWay: () => entries.get(folder + FORMAT_FILE).then(ignore),
    async keepApart(file) {
      const sealed = await entries.get(folder + file);
      if (sealed !== null) await entries.set(`${folder}damaged/${file}`, sealed);
    },
  };
}
