import type { ServiceInfo } from '@companion/core/model/service';

import type { Observable } from './observable';

/** What the operator has set up. It is kept on the device, so that its links are there offline. */
export interface ServiceStore extends Observable {
  /** Null until the server has answered once. */
  get(): ServiceInfo | null;
  fetch(): Promise<ServiceInfo>;
}
