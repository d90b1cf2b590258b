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
CREATE INDEX ON blocks (blocker_id, created_at, blocked_id);

CREATE TABLE audit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL,
  -- The affected player. A reference, so that deleting their account also removes their name.
  participant_id uuid REFERENCES participants ON DELETE SET NULL,
  -- The title or name of the affected task, reward or team at the time.
  subject text,
  -- The new value, such as the points or the accepted answer.
  detail text,
  reason text,
  created_at timestamptz(3) NOT NULL,
  -- The affected co-organizer, a reference for the same reason as participant_id.
  organizer_id uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON audit_entries (hunt_id, sequence_number);
CREATE INDEX ON audit_entries (actor_id);
CREATE INDEX ON audit_entries (participant_id) WHERE participant_id IS NOT NULL;
CREATE INDEX ON audit_entries (organizer_id) WHERE organizer_id IS NOT NULL;
