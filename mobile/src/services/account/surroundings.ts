import type { Connectivity } from '../contracts/connectivity';
import type { Device } from '../local/device';
import type { Transport } from '../remote/transport';

/** The outside world, passed in so that tests can stand in for it. */
export interface Surroundings {
  device: Device;
  transport: Transport;
  connectivity: Connectivity;
  now(): number;
  timezone(): string | null;
}
