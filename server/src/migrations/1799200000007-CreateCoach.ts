import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateCoach1799200000007 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    // json, because jsonb refuses some characters that a model can write.
    await runner.query(`
      CREATE TABLE coach_exchanges (
        position bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id text NOT NULL,
        digest text NOT NULL,
        text text NOT NULL,
        risk_kind text,
        reply json NOT NULL,
        memory json NOT NULL,
        created_at timestamptz NOT NULL,
        UNIQUE (user_id, id, digest)
      );
      CREATE INDEX ON coach_exchanges (user_id, created_at, position);
      CREATE TABLE coach_reports (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        exchange_position bigint NOT NULL,
        reply json NOT NULL,
        reported_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, exchange_position)
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE coach_reports, coach_exchanges');
  }
}
