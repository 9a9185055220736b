import type { Lesson } from '@companion/core/model/lesson';

import type { Database } from '../../database/database';

export class LessonRepository {
  constructor(private readonly database: Database) {}

  async replaceAll(lessons: readonly Lesson[]): Promise<void> {
    await this.database.query(
      `WITH dropped AS (DELETE FROM lessons WHERE id <> ALL ($2))
       INSERT INTO lessons (id, content) SELECT value->>'id', value FROM jsonb_array_elements($1)
       ON CONFLICT (id) DO UPDATE SET content = excluded.content`,
      [JSON.stringify(lessons), lessons.map(({ id }) => id)],
    );
  }

  async findAll(): Promise<Lesson[]> {
    const rows = await this.database.query<{ content: Lesson }>(
      `SELECT content FROM lessons ORDER BY content->'order'`,
    );
    return rows.map(({ content }) => content);
  }
}
