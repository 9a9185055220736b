import { AsyncLocalStorage } from 'node:async_hooks';
import { createHash } from 'node:crypto';
import type { PoolClient, QueryResultRow } from 'pg';
import type { DataSource, EntityManager, EntityTarget, ObjectLiteral, Repository } from 'typeorm';

/**
 * What repositories reach the database through. Inside `transaction`, every call joins that
 * transaction by itself; asking the pool for a second connection would hang the embedded database.
 */
export class Database {
  private readonly current = new AsyncLocalStorage<EntityManager>();
  private readonly statementNames = new Map<string, string>();
  private openTransactions = 0;

  constructor(
    private readonly source: DataSource,
    readonly close: () => Promise<void>,
  ) {}

  /** Ask each time it is needed: a repository kept in a field would miss the transaction. */
  repository<T extends ObjectLiteral>(entity: EntityTarget<T>): Repository<T> {
    return (this.current.getStore() ?? this.source.manager).getRepository(entity);
  }

  /** Runs one statement and gives its rows. It is prepared once, so `text` must be a constant. */
  async query<Row extends QueryResultRow>(text: string, values: unknown[] = []): Promise<Row[]> {
    const joined = this.current.getStore()?.queryRunner;
    const runner = joined ?? this.source.createQueryRunner();
    try {
      const client: PoolClient = await runner.connect();
      return (await client.query<Row>({ name: this.nameOf(text), text, values })).rows;
    } finally {
      if (!joined) await runner.release();
    }
  }

  /** Never wait on mail, a model or a store inside one. A nested call joins the outer one. */
  async transaction<T>(work: () => Promise<T>): Promise<T> {
    if (this.current.getStore()) return work();
    this.openTransactions += 1;
    try {
      return await this.source.transaction((manager) => this.current.run(manager, work));
    } finally {
      this.openTransactions -= 1;
      // While it is on, Node tracks every promise in the process. `run` switches it on again.
      if (this.openTransactions === 0) this.current.disable();
    }
  }

  private nameOf(text: string): string {
    let name = this.statementNames.get(text);
    if (name === undefined) {
      name = createHash('sha256').update(text).digest('base64url');
      this.statementNames.set(text, name);
    }
    return name;
  }
}
