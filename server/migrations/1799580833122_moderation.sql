-- Up Migration

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  -- NULL when the photo itself is reported.
  comment_id uuid REFERENCES comments ON DELETE CASCADE,
  -- The id of the reported photo or comment.
  content_id uuid GENERATED ALWAYS AS (coalesce(comment_id, photo_id)) STORED,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('inappropriate', 'harassment', 'privacy', 'spam', 'other')),
  is_open boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (content_id, reporter_id)
);
CREATE INDEX ON reports (hunt_id, is_open, created_at, id);
CREATE INDEX ON reports (photo_id);
CREATE INDEX ON reports (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX ON reports (reporter_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);
