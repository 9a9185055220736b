import type { DeviceCache, Slot } from '../contracts/deviceValues';
import { ignore } from '../support/turns';
import type { Vault } from './vault';

const FOLDER = 'cache/';

export function createCache(vault: Vault): DeviceCache & { empty(): Promise<void> } {
  return {
    async read<T>({ key, empty }: Slot<T>) {
      const value = await vault.use('cache', (files) => files.read<T>(FOLDER + key)).catch(ignore);
      return value === undefined ? empty : value;
    },
    write: ({ key }, value) =>
      vault
        .use('cache', (files) =>
          // The older copy may hold something that the member has since deleted.
          files.write(FOLDER + key, value).catch(() => files.remove([FOLDER + key])),
        )
        .catch(ignore),
    empty: () => vault.use('cache', async (files) => files.remove(await files.list(FOLDER))),
  };
}
