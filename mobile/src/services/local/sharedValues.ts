import type { Device } from './device';
import { createDirectory } from './directory';
import { createValueFile, type ValueFile } from './values';
import type { Vault } from './vault';

const OWNER = 'shared';

/** Values that belong to the device, not to an account. */
export function createSharedValues(device: Device): ValueFile {
  let opened: Vault | undefined;

  async function checked(vault: Vault): Promise<Vault> {
    await vault.use('values', (files) => files.reread('values'));
    return vault;
  }

  return createValueFile(async () => {
    opened ??= await device.lock(OWNER, () => createDirectory(device).openOwn(OWNER, checked));
    return opened;
  }, 'values');
}
