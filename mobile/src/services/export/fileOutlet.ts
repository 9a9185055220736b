import type { Directory } from 'expo-file-system';

import type { DeviceValues, Slot } from '../contracts/deviceValues';
import type { FileOutlet } from '../contracts/export';
import { fileSystem, sharing } from '../local/phonePackages';
import { ignore } from '../support/turns';

const COPY_LEFT: Slot<boolean> = { key: 'export-copy-left.1', empty: false };

function folder(): Directory {
  const { Directory, Paths } = fileSystem();
  return new Directory(Paths.cache, 'export');
}

/** The app that receives a file may read it after the sheet has closed, so `tidy` comes later. */
export function createFileOutlet(shared: DeviceValues): FileOutlet {
  return {
    async handOver({ name, json }) {
      await shared.set(COPY_LEFT, true).catch(ignore);
      const place = folder();
      place.create({ idempotent: true });
      const file = new (fileSystem().File)(place, name);
      file.create({ overwrite: true });
      file.write(json);
      await sharing().shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    async tidy() {
      if (!shared.get(COPY_LEFT)) return;
      const place = folder();
      if (place.exists) place.delete();
      await shared.clear(COPY_LEFT);
    },
  };
}
