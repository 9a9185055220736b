import type { Page, QueueEntry, ReportReason } from '@companion/core/model/community';

import type { Database } from '../../database/database';
import { PAGE_LIMIT, toPage } from '../community/paging';

export interface Standing {
  authorId: string | null;
  state: 'visible' | 'hidden_by_mod' | 'deleted';
  queued: boolean;
  blank: boolean;
}

type ReportStatus = 'open' | 'actioned' | 'dismissed';
type QueueRow = Omit<QueueEntry, 'createdAt'> & { position: string; createdAt: Date };

const TYPE = `CASE WHEN post_id IS NULL THEN 'post' ELSE 'comment' END`;

export class ModerationRepository {
  constructor(private readonly database: Database) {}

  /**
   * Runs `work` in a transaction that holds the item, so that reports and decisions on it take
   * turns. The accounts involved are held first, in the order that account deletion takes.
   */
  withItem<T>(id: string, actorId: string, work: (item?: Standing) => Promise<T>): Promise<T> {
    return this.database.transaction(async () => {
      await this.database.query(
        `SELECT FROM users WHERE id IN ($2, (SELECT user_id FROM community_items WHERE id = $1))
         FOR KEY SHARE`,
        [id, actorId],
      );
      const [item] = await this.database.query<Standing>(
        `SELECT user_id AS "authorId", state, queued, body = '' AS blank
         FROM community_items WHERE id = $1 FOR NO KEY UPDATE`,
        [id],
      );
      return work(item);
    });
  }

  /** Gives the status of the member's report, which is their earlier one if they made one. */
  async addReport(
    userId: string,
    id: string,
    reason: ReportReason,
    at: Date,
  ): Promise<ReportStatus> {
    const [report] = await this.database.query<{ status: ReportStatus }>(
      `INSERT INTO community_reports AS held (user_id, item_id, reason, created_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (user_id, item_id) DO UPDATE SET status = held.status RETURNING status`,
      [userId, id, reason, at],
    );
    return report?.status ?? 'open';
  }

  async enqueue(id: string, reportsToHide: number): Promise<void> {
    await this.database.query(
      `UPDATE community_items SET queued = true, state = CASE
         WHEN (SELECT count(*) FROM community_reports WHERE item_id = $1 AND status = 'open') >= $2
         THEN 'hidden_by_mod' ELSE state END
       WHERE id = $1`,
      [id, reportsToHide],
    );
  }

  async settle(id: string, state: Standing['state'], reports: ReportStatus): Promise<void> {
    await this.database.query(
      `WITH closed AS (UPDATE community_reports SET status = $3 WHERE item_id = $1 AND status = 'open')
       UPDATE community_items SET state = $2, queued = false, flagged_risk = false WHERE id = $1`,
      [id, state, reports],
    );
  }

  async findQueue(moderatorId: string, cursor?: string): Promise<Page<QueueEntry>> {
    const rows = await this.database.query<QueueRow>(
      `SELECT id, position, ${TYPE} AS type, alias, body, created_at AS "createdAt",
         state = 'hidden_by_mod' AS hidden, flagged_risk AS "flaggedRisk",
         COALESCE(user_id <> $1, false) AS "canSuspend",
         (SELECT COALESCE(json_object_agg(reason, count), '{}') FROM (
            SELECT reason, count(*) FROM community_reports
            WHERE item_id = item.id AND status = 'open' GROUP BY reason) tally) AS reasons
       FROM community_items item WHERE queued AND position > $2 ORDER BY position ${PAGE_LIMIT}`,
      [moderatorId, cursor || '0'],
    );
    return toPage(rows, ({ position, createdAt, ...entry }) => ({
      ...entry,
      createdAt: createdAt.toISOString(),
    }));
  }

  findReportsBy(userId: string): Promise<unknown[]> {
    return this.database.query(
      `SELECT ${TYPE} AS "targetType", item_id AS "targetId", reason, status,
         report.created_at AS "createdAt"
       FROM community_reports report JOIN community_items ON id = item_id
       WHERE report.user_id = $1 ORDER BY report.created_at`,
      [userId],
    );
  }
}
