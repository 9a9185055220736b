import type { SignInResult } from '@companion/core/model/account';
import type { WireRecord } from '@companion/core/model/records';

import type { AccountStore } from './account';
import type { AccessTokens, Api } from './api';
import type { DeviceCache, DeviceValues } from './deviceValues';
import type { Observable } from './observable';
import type { RecordStore } from './records';

/** Everything that belongs to the signed-in member on this device. */
export interface Member {
  id: string;
  account: AccountStore;
  records: RecordStore;
  values: DeviceValues;
  cache: DeviceCache;
  api: Api;
  tokens: AccessTokens;
  /** The changes that the server has yet to take, deletions included. */
  unsyncedRecords(): Promise<WireRecord[]>;
  /** Sends and fetches now. Never rejects. */
  syncNow(): Promise<void>;
}

export type AuthState =
  | { status: 'starting' }
  | { status: 'signed-out'; wasExpired: boolean }
  /** `expired`: the server refused the refresh token. The member stays until `closeExpired`. */
  | { status: 'signed-in'; member: Member; expired: boolean }
  /** Stored data would not open. It is left untouched. */
  | { status: 'unreadable' };

export interface Auth extends Observable {
  state(): AuthState;
  /** Opens the stored member without touching the network. Call again to retry `unreadable`. */
  start(): Promise<void>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  /** Finishes a sign-in that another provider began. */
  enter(result: SignInResult): Promise<void>;
  /** Hides the expired member's data. Their unsynced records wait for their next sign-in. */
  closeExpired(): Promise<void>;
  /** Leaves `unreadable` for Welcome. The unreadable data is kept apart, never overwritten. */
  setAsideUnreadable(): Promise<void>;
  /** Wipes the account's data from this device, with or without a signal. */
  signOut(): Promise<void>;
}
