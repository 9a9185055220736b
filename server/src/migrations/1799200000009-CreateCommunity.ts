import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateCommunity1799200000009 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    // Posts and comments share a table, as they are reported, hidden and erased alike.
    await runner.query(`
      CREATE SEQUENCE community_position;
      CREATE TABLE community_items (
        id uuid PRIMARY KEY,
        position bigint NOT NULL DEFAULT nextval('community_position'),
        post_id uuid REFERENCES community_items,
        user_id uuid REFERENCES users ON DELETE SET NULL,
        alias text NOT NULL,
        topic text CHECK (topic IN ('win', 'struggle', 'question', 'support')),
        body text NOT NULL,
        content_warning boolean NOT NULL DEFAULT false,
        flagged_risk boolean NOT NULL DEFAULT false,
        state text NOT NULL DEFAULT 'visible' CHECK (state IN ('visible', 'hidden_by_mod', 'deleted')),
        queued boolean NOT NULL DEFAULT false,
        comment_count integer NOT NULL DEFAULT 0,
        hearts integer NOT NULL DEFAULT 0,
        hugs integer NOT NULL DEFAULT 0,
        strengths integer NOT NULL DEFAULT 0,
        created_at timestamptz NOT NULL,
        CHECK ((post_id IS NULL) = (topic IS NOT NULL))
      );
      CREATE INDEX community_feed ON community_items (position)
        WHERE post_id IS NULL AND state = 'visible';
      CREATE INDEX community_topic_feed ON community_items (topic, position)
        WHERE post_id IS NULL AND state = 'visible';
      CREATE INDEX community_threads ON community_items (post_id, position) WHERE post_id IS NOT NULL;
      CREATE INDEX community_queue ON community_items (position) WHERE queued;
      CREATE INDEX ON community_items (user_id);

      CREATE TABLE community_reactions (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        post_id uuid NOT NULL REFERENCES community_items,
        kind text NOT NULL CHECK (kind IN ('heart', 'hug', 'strength')),
        PRIMARY KEY (user_id, post_id, kind)
      );
      CREATE TABLE community_reports (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        item_id uuid NOT NULL REFERENCES community_items,
        reason text NOT NULL,
        status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
        created_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, item_id)
      );
      CREATE INDEX ON community_reports (item_id) WHERE status = 'open';
      CREATE TABLE community_hides (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        item_id uuid NOT NULL REFERENCES community_items,
        PRIMARY KEY (user_id, item_id)
      );
      CREATE TABLE community_blocks (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        alias text NOT NULL,
        from_position bigint NOT NULL DEFAULT nextval('community_position'),
        until_position bigint,
        created_at timestamptz NOT NULL
      );
      CREATE UNIQUE INDEX ON community_blocks (user_id, author_id, alias) WHERE until_position IS NULL;
      CREATE INDEX ON community_blocks (user_id, author_id);
      CREATE INDEX ON community_blocks (author_id);
    `);
    // Counts are kept on the post, so that a page costs the same however popular its posts are.
    // Triggers keep them right for every write, the cascade from a deleted account included.
    await runner.query(`
      CREATE FUNCTION count_reaction() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        step integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
        changed text := COALESCE(NEW.kind, OLD.kind);
      BEGIN
        UPDATE community_items SET
          hearts = hearts + step * (changed = 'heart')::integer,
          hugs = hugs + step * (changed = 'hug')::integer,
          strengths = strengths + step * (changed = 'strength')::integer
        WHERE id = COALESCE(NEW.post_id, OLD.post_id);
        RETURN NULL;
      END $$;
      CREATE TRIGGER count_reaction AFTER INSERT OR DELETE ON community_reactions
        FOR EACH ROW EXECUTE FUNCTION count_reaction();

      CREATE FUNCTION count_comment() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        step integer := (NEW.state = 'visible')::integer - COALESCE(OLD.state = 'visible', false)::integer;
      BEGIN
        UPDATE community_items SET comment_count = comment_count + step
        WHERE id = NEW.post_id AND step <> 0;
        RETURN NULL;
      END $$;
      CREATE TRIGGER count_comment AFTER INSERT OR UPDATE OF state ON community_items
        FOR EACH ROW WHEN (NEW.post_id IS NOT NULL) EXECUTE FUNCTION count_comment();
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE community_blocks, community_hides, community_reports, community_reactions, community_items;
      DROP FUNCTION count_reaction, count_comment;
      DROP SEQUENCE community_position;
    `);
  }
}
