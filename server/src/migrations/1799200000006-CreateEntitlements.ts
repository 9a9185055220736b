import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateEntitlements1799200000006 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE entitlements (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        active boolean NOT NULL,
        product_id text NOT NULL,
        expires_at timestamptz,
        source text NOT NULL
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE entitlements');
  }
}
