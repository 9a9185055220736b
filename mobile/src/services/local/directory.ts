import { ignore } from '../support/turns';
import type { Device } from './device';
import { createVault, eraseVault, openVault, vaultsOf, type Vault } from './vault';

const SIGNED_IN = 'companion/signed-in';
const ERASING = 'companion/erasing';

/** Which vault is signed in, and whose vaults are whose. */
export interface Directory {
  signedIn(): Promise<string | null>;
  markSignedIn(vaultId: string): Promise<void>;
  markSignedOut(): Promise<void>;
  /** Opens the owner's vault. If `open` fails on it, it is left as it is and a new one is made. */
  openOwn<T>(owner: string, open: (vault: Vault) => Promise<T>): Promise<T>;
  /** Signs the owner out and erases everything of theirs. */
  erase(owner: string): Promise<void>;
  /** Finishes an erasure that a kill cut short. */
  finishErasing(): Promise<void>;
}

export function createDirectory(device: Device): Directory {
  const { entries, tabs } = device;

  async function markSignedOut(): Promise<void> {
    await entries.remove([SIGNED_IN]);
    tabs.announce();
  }

  async function erase(owner: string): Promise<void> {
    // A full device cannot take the note, and must still be able to sign out.
    await entries.set(ERASING, owner).catch(ignore);
    await markSignedOut();
    for (const id of await vaultsOf(device, owner)) await eraseVault(device, id);
    await entries.remove([ERASING]);
  }

  return {
    signedIn: () => entries.get(SIGNED_IN),
    async markSignedIn(vaultId) {
      await entries.set(SIGNED_IN, vaultId);
      tabs.announce();
    },
    markSignedOut,
    async openOwn(owner, open) {
      for (const id of await vaultsOf(device, owner)) {
        try {
          return await open(await openVault(device, id));
        } catch {
          continue;
        }
      }
      return open(await createVault(device, owner));
    },
    erase,
    async finishErasing() {
      const owner = await entries.get(ERASING);
      if (owner !== null) await erase(owner);
    },
  };
}
