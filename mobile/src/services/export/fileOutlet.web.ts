import { MINUTE_MS } from '@companion/core/model/time';

import type { FileOutlet } from '../contracts/export';

export function createFileOutlet(): FileOutlet {
  return {
    async handOver({ name, json }) {
      const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
    },
    tidy: async () => {},
  };
}
