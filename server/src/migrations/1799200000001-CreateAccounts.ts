import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccounts1799200000001 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        auth_subject text NOT NULL UNIQUE,
        role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
        alias text NOT NULL,
        patterns text[] NOT NULL DEFAULT '{}',
        goals text[] NOT NULL DEFAULT '{}',
        reminder_time text,
        timezone text NOT NULL DEFAULT 'UTC',
        onboarded boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL,
        suspended_until timestamptz,
        crisis_until timestamptz
      );
      CREATE TABLE push_tokens (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        token text NOT NULL,
        platform text NOT NULL,
        registered_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, token)
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE push_tokens, users');
  }
}
