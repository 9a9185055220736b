import type { Block } from '@companion/core/model/community';

import type { Database } from '../../database/database';

/** A reader's hides and blocks. `feed.repository.ts` applies them. */
export class FilterRepository {
  constructor(private readonly database: Database) {}

  /** Undefined if there is no such item, and a null `authorId` if its author has left. */
  async findAuthor(itemId: string): Promise<{ authorId: string | null } | undefined> {
    const [item] = await this.database.query<{ authorId: string | null }>(
      'SELECT user_id AS "authorId" FROM community_items WHERE id = $1',
      [itemId],
    );
    return item;
  }

  async hide(userId: string, itemId: string): Promise<void> {
    await this.database.query(
      'INSERT INTO community_hides (user_id, item_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [userId, itemId],
    );
  }

  async unhideAll(userId: string): Promise<void> {
    await this.database.query('DELETE FROM community_hides WHERE user_id = $1', [userId]);
  }

  async findHidden(userId: string): Promise<string[]> {
    const rows = await this.database.query<{ id: string }>(
      'SELECT item_id AS id FROM community_hides WHERE user_id = $1',
      [userId],
    );
    return rows.map(({ id }) => id);
  }

  /** The lock waits out an author who is closing their account, and then finds nobody to block. */
  async blockAuthorOf(userId: string, itemId: string, at: Date): Promise<void> {
    await this.database.query(
      `INSERT INTO community_blocks (user_id, author_id, alias, created_at)
       SELECT $1::uuid, users.id, item.alias, $3::timestamptz
       FROM community_items item JOIN users ON users.id = item.user_id
       WHERE item.id = $2 FOR KEY SHARE OF users
       ON CONFLICT DO NOTHING`,
      [userId, itemId, at],
    );
  }

  async endBlock(userId: string, id: string): Promise<void> {
    await this.database.query(
      `UPDATE community_blocks SET until_position = nextval('community_position')
       WHERE id = $2 AND user_id = $1 AND until_position IS NULL`,
      [userId, id],
    );
    // An ended block is kept only while it covers something written under another alias.
    await this.database.query(
      `DELETE FROM community_blocks block WHERE id = $2 AND user_id = $1 AND NOT EXISTS (
         SELECT FROM community_items item WHERE item.user_id = author_id
           AND item.alias <> block.alias AND position BETWEEN from_position AND until_position)`,
      [userId, id],
    );
  }

  async findBlocks(userId: string): Promise<Block[]> {
    const rows = await this.database.query<{ id: string; alias: string; createdAt: Date }>(
      `SELECT id, alias, created_at AS "createdAt" FROM community_blocks
       WHERE user_id = $1 AND until_position IS NULL ORDER BY from_position DESC`,
      [userId],
    );
    return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }
}
