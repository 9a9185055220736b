import type { Account, ProfileChange } from '@companion/core/model/account';

import type { Observable } from './observable';

/** The device's copy of the account. It is there offline, and a failed look-up changes nothing. */
export interface AccountStore extends Observable {
  get(): Account;
  refresh(): Promise<void>;
  /** Needs the server; rejects with an `ApiFailure`. */
  changeProfile(change: ProfileChange): Promise<void>;
  /** Takes in an account that another route answered with, such as a purchase. */
  adopt(account: Account): void;
  /** On the server; rejects with an `ApiFailure`. */
  delete(): Promise<void>;
  /** When its answer is lost, the server refusing the sign-in is the only sign that it went through. */
  awaitsDeletion(): boolean;
  /** Takes effect at once, offline too, and reaches the server when it can. */
  raiseCrisisFlag(): void;
}
