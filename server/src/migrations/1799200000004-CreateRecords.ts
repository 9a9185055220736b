import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateRecords1799200000004 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE record_sequences (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        latest bigint NOT NULL
      );
      CREATE TABLE records (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        type text NOT NULL,
        id uuid NOT NULL,
        sequence bigint NOT NULL,
        updated_at timestamptz NOT NULL,
        fields json,
        PRIMARY KEY (user_id, type, id),
        UNIQUE (user_id, sequence)
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE records, record_sequences');
  }
}
