import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAppleGrants1799200000010 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    // A row with no user is a revocation that is still owed.
    await runner.query(`
      CREATE TABLE apple_grants (
        id uuid PRIMARY KEY,
        user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
        sealed_token text NOT NULL,
        retries integer NOT NULL DEFAULT 0,
        retry_at timestamptz
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE apple_grants');
  }
}
