import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateLessons1799200000008 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('CREATE TABLE lessons (id text PRIMARY KEY, content jsonb NOT NULL)');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE lessons');
  }
}
