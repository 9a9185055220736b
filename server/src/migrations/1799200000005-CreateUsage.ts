import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateUsage1799200000005 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE daily_usage (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        date date NOT NULL,
        coach_messages integer NOT NULL DEFAULT 0,
        tool_sessions integer NOT NULL DEFAULT 0,
        PRIMARY KEY (user_id, date)
      );
      CREATE TABLE counted_sessions (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        session_id uuid NOT NULL,
        PRIMARY KEY (user_id, session_id)
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE counted_sessions, daily_usage');
  }
}
