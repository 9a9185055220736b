import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type { MigrationInterface } from 'typeorm';

import type { AreaContext } from './context';

/** One part of the product, such as records or the coach. `modules/index.ts` lists them all. */
export interface AreaModule {
  entities?: (new () => object)[];
  /** Run in the order of the timestamps that end their names, across all areas. */
  migrations?: (new () => MigrationInterface)[];
  create(context: AreaContext): Area;
}

/** What an area adds to one running server. */
export interface Area {
  /** Instances of `@JsonController` classes. What a route returns becomes the reply's `data`. */
  controllers?: object[];
  socket?: {
    path: string;
    upgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
  };
  /** Runs before the first request. */
  start?(): void | Promise<void>;
  /** Runs while the database is still open. It must close the area's sockets. */
  stop?(): void | Promise<void>;
  /** Runs now and then, on every instance, to drop what has expired. */
  sweep?(): Promise<void>;
  /** The area's keys in a member's export: their own data only, and no tokens. */
  exportFor?(userId: string): Promise<Record<string, unknown>>;
  /** Runs before deletion's transaction, for calls to the outside. Throwing stops the deletion. */
  beforeErase?(account: ClosingAccount): Promise<void>;
  /**
   * Runs inside deletion's transaction, before the user's row goes. Tables that refer to it with
   * ON DELETE CASCADE need nothing here.
   */
  erase?(account: ClosingAccount): Promise<void>;
}

export interface ClosingAccount {
  id: string;
  authSubject: string;
}
