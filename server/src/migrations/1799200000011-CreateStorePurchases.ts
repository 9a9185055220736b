import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateStorePurchases1799200000011 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE store_purchases (
        store text NOT NULL,
        id text NOT NULL,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        product_id text NOT NULL,
        sandbox boolean NOT NULL,
        active boolean NOT NULL,
        expires_at timestamptz,
        replaces text,
        as_of timestamptz NOT NULL,
        check_at timestamptz,
        PRIMARY KEY (store, id)
      );
      CREATE INDEX ON store_purchases (user_id);
      CREATE INDEX ON store_purchases (check_at);
      CREATE INDEX ON store_purchases (store, replaces);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE store_purchases');
  }
}
