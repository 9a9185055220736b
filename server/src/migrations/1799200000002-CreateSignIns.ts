import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSignIns1799200000002 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE sign_ins (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        generation integer NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sign_ins (user_id);
      CREATE TABLE sign_in_codes (
        address_hash text PRIMARY KEY,
        code_hash text NOT NULL,
        attempts integer NOT NULL,
        expires_at timestamptz NOT NULL
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE sign_in_codes, sign_ins');
  }
}
