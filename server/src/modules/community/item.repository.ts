import { DELETED_MEMBER, type ReactionKind, type Topic } from '@companion/core/model/community';

import type { Database } from '../../database/database';

export interface NewItem {
  id: string;
  /** Null for a post. */
  postId: string | null;
  /** Null for a comment. */
  topic: Topic | null;
  body: string;
  contentWarning: boolean;
  flaggedRisk: boolean;
}

/** An item that reports have hidden stays in the queue, words or no words, until it is decided. */
const BLANKED = `body = '', content_warning = false, flagged_risk = false,
  queued = queued AND state = 'hidden_by_mod'`;

/** Writes posts, comments and reactions. */
export class ItemRepository {
  constructor(private readonly database: Database) {}

  /** Does nothing if the id is taken. */
  async add(author: { id: string; alias: string }, item: NewItem, at: Date): Promise<void> {
    const { id, postId, topic, body, contentWarning, flaggedRisk } = item;
    await this.database.query(
      `INSERT INTO community_items
         (id, post_id, user_id, alias, topic, body, content_warning, flagged_risk, queued, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8, $9) ON CONFLICT (id) DO NOTHING`,
      [id, postId, author.id, author.alias, topic, body, contentWarning, flaggedRisk, at],
    );
  }

  async addWarning(id: string): Promise<void> {
    await this.database.query('UPDATE community_items SET content_warning = true WHERE id = $1', [
      id,
    ]);
  }

  /** The id stays taken, so that a late retry cannot bring the words back. False if it is not theirs. */
  async removeOwn(authorId: string, id: string): Promise<boolean> {
    const removed = await this.database.query(
      `UPDATE community_items
       SET ${BLANKED}, state = CASE state WHEN 'visible' THEN 'deleted' ELSE state END
       WHERE id = $2 AND user_id = $1 RETURNING 1`,
      [authorId, id],
    );
    return removed.length > 0;
  }

  /** Either way the account is held before the post, in the order that account deletion takes. */
  async setReaction(
    userId: string,
    postId: string,
    kind: ReactionKind,
    on: boolean,
  ): Promise<void> {
    await this.database.query(
      on
        ? 'INSERT INTO community_reactions (user_id, post_id, kind) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING'
        : `DELETE FROM community_reactions
           WHERE user_id = (SELECT id FROM users WHERE id = $1 FOR KEY SHARE)
             AND post_id = $2 AND kind = $3`,
      [userId, postId, kind],
    );
  }

  /** For account deletion, inside its transaction. Reactions and reports go with the user's row. */
  async eraseAuthor(userId: string): Promise<void> {
    // Holds every row that the deletion will touch. Newest first takes a comment before its post, as
    // the counting trigger does, so the two cannot deadlock.
    await this.database.query(
      `SELECT FROM community_items WHERE id IN (
         SELECT id FROM community_items WHERE user_id = $1
         UNION SELECT post_id FROM community_reactions WHERE user_id = $1
         UNION SELECT item_id FROM community_reports WHERE user_id = $1
       ) ORDER BY position DESC FOR NO KEY UPDATE`,
      [userId],
    );
    await this.database.query(
      `UPDATE community_items SET ${BLANKED}, alias = $2, user_id = NULL WHERE user_id = $1`,
      [userId, DELETED_MEMBER],
    );
    await this.database.query(
      `WITH gone AS (DELETE FROM community_reports WHERE user_id = $1 RETURNING item_id)
       UPDATE community_items item SET queued = false
       WHERE id IN (SELECT item_id FROM gone) AND queued AND state = 'visible' AND NOT flagged_risk
         AND NOT EXISTS (
           SELECT FROM community_reports WHERE item_id = item.id AND status = 'open' AND user_id <> $1)`,
      [userId],
    );
  }

  async exportFor(userId: string): Promise<Record<string, unknown>> {
    const own = (text: string): Promise<unknown[]> => this.database.query(text, [userId]);
    const written = `id, alias, body, content_warning AS "contentWarning", state,
      created_at AS "createdAt" FROM community_items WHERE user_id = $1 AND body <> ''`;
    return {
      posts: await own(`SELECT topic, ${written} AND post_id IS NULL ORDER BY position`),
      comments: await own(
        `SELECT post_id AS "postId", ${written} AND post_id IS NOT NULL ORDER BY position`,
      ),
      reactions: await own(
        'SELECT post_id AS "postId", kind FROM community_reactions WHERE user_id = $1',
      ),
    };
  }
}
