import type {
  Comment,
  Item,
  Page,
  Post,
  ReactionKind,
  Topic,
} from '@companion/core/model/community';

import type { Database } from '../../database/database';
import { PAGE_LIMIT, toPage } from './paging';

interface ItemRow {
  id: string;
  position: string;
  postId: string;
  alias: string;
  topic: Topic;
  body: string;
  contentWarning: boolean;
  createdAt: Date;
  commentCount: number;
  hearts: number;
  hugs: number;
  strengths: number;
  mine: boolean;
  reportedByMe: boolean;
  myReactions: ReactionKind[];
}

const BEYOND_NEWEST = '9223372036854775807';

// In every statement here, $1 is the reader. OFFSET 0 keeps each EXISTS an index look-up for one
// row; without it the planner may read all of a member's reports, hides or blocks for each page.
const SELECT_ITEMS = `
  SELECT id, position, post_id AS "postId", alias, topic, body, content_warning AS "contentWarning",
    created_at AS "createdAt", comment_count AS "commentCount", hearts, hugs, strengths,
    user_id IS NOT DISTINCT FROM $1 AS mine,
    EXISTS (SELECT FROM community_reports WHERE user_id = $1 AND item_id = item.id OFFSET 0)
      AS "reportedByMe",
    ARRAY(SELECT kind FROM community_reactions WHERE user_id = $1 AND post_id = item.id)
      AS "myReactions"
  FROM community_items item`;

/**
 * A block covers its alias for as long as it stands. Under the author's other aliases it covers
 * only what was written while it stood, and for good. So a new alias does not get round it, and
 * nothing under another alias vanishes or appears when it is made or undone.
 */
const SHOWN_TO_READER = `state = 'visible'
  AND NOT EXISTS (SELECT FROM community_hides WHERE user_id = $1 AND item_id = item.id OFFSET 0)
  AND NOT EXISTS (
    SELECT FROM community_blocks block WHERE block.user_id = $1 AND author_id = item.user_id
      AND CASE WHEN block.alias = item.alias THEN until_position IS NULL
        ELSE item.position <@ int8range(from_position, until_position) END
    OFFSET 0)`;

const feedWhere = (condition: string): string => `${SELECT_ITEMS}
  WHERE post_id IS NULL AND position < $2 AND ${condition} ORDER BY position DESC ${PAGE_LIMIT}`;

export const FEED = feedWhere(SHOWN_TO_READER);
export const TOPIC_FEED = feedWhere(`topic = $3 AND ${SHOWN_TO_READER}`);

/** Posts and comments as one reader sees them. No author's id is ever selected. */
export class FeedRepository {
  constructor(private readonly database: Database) {}

  async findPosts(readerId: string, topic?: Topic, cursor?: string): Promise<Page<Post>> {
    const before = cursor || BEYOND_NEWEST;
    const rows = topic
      ? await this.database.query<ItemRow>(TOPIC_FEED, [readerId, before, topic])
      : await this.database.query<ItemRow>(FEED, [readerId, before]);
    return toPage(rows, toPost);
  }

  async findComments(readerId: string, postId: string, cursor?: string): Promise<Page<Comment>> {
    const rows = await this.database.query<ItemRow>(
      `${SELECT_ITEMS} WHERE post_id = $2 AND position > $3 AND ${SHOWN_TO_READER}
       ORDER BY position ${PAGE_LIMIT}`,
      [readerId, postId, cursor || '0'],
    );
    return toPage(rows, toComment);
  }

  async findPost(readerId: string, id: string): Promise<Post | undefined> {
    const [row] = await this.database.query<ItemRow>(
      `${SELECT_ITEMS} WHERE id = $2 AND post_id IS NULL AND ${SHOWN_TO_READER}`,
      [readerId, id],
    );
    return row && toPost(row);
  }

  /** The author's item with this id and these very words, whether or not it is still shown. */
  async findOwn(
    authorId: string,
    { id, postId, body }: { id: string; postId: string | null; body: string },
  ): Promise<Item | undefined> {
    const [row] = await this.database.query<ItemRow>(
      `${SELECT_ITEMS} WHERE id = $2 AND user_id = $1 AND post_id IS NOT DISTINCT FROM $3
         AND body = $4 AND body <> ''`,
      [authorId, id, postId, body],
    );
    return row && (row.postId ? toComment(row) : toPost(row));
  }
}

function toWriting(row: ItemRow): Omit<Comment, 'type' | 'postId'> {
  const { id, alias, body, contentWarning, mine, reportedByMe } = row;
  const state = body === '' ? 'deleted' : 'visible';
  const createdAt = row.createdAt.toISOString();
  return { id, alias, body, contentWarning, state, createdAt, mine, reportedByMe };
}

function toPost(row: ItemRow): Post {
  const { topic, commentCount, hearts, hugs, strengths, myReactions } = row;
  const reactions = { heart: hearts, hug: hugs, strength: strengths };
  return { type: 'post', ...toWriting(row), topic, commentCount, reactions, myReactions };
}

function toComment(row: ItemRow): Comment {
  return { type: 'comment', ...toWriting(row), postId: row.postId };
}
