-- Up Migration

CREATE TABLE announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  client_id uuid NOT NULL,
  kind text NOT NULL
    CHECK (kind IN ('announcement', 'start_delayed', 'hunt_extended', 'hunt_ended_early')),
  -- NULL for an announcement to everyone.
  team_id uuid REFERENCES competitors ON DELETE CASCADE,
  text text CHECK (char_length(text) BETWEEN 1 AND 500),
  -- The new start or end, for a schedule change.
  announced_time timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (hunt_id, client_id),
  CHECK (CASE kind WHEN 'announcement' THEN text IS NOT NULL ELSE announced_time IS NOT NULL END)
);
CREATE INDEX ON announcements (hunt_id, sequence_number);
CREATE INDEX ON announcements (team_id) WHERE team_id IS NOT NULL;

-- A notification is deleted with whatever it refers to.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  kind text NOT NULL,
  text text,
  sender_id uuid REFERENCES users ON DELETE CASCADE,
  comment_id uuid REFERENCES comments ON DELETE CASCADE,
  reward_id uuid,
  participant_id uuid,
  -- NULL until the row is published. A signal then names the batch, which each process loads once.
  batch_id uuid,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  announcement_id uuid REFERENCES announcements ON DELETE CASCADE,
  FOREIGN KEY (reward_id, participant_id) REFERENCES reward_grants ON DELETE CASCADE
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (hunt_id);
CREATE INDEX ON notifications (batch_id);
CREATE INDEX ON notifications (sender_id) WHERE sender_id IS NOT NULL;
CREATE INDEX ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX ON notifications (reward_id, participant_id) WHERE reward_id IS NOT NULL;
CREATE INDEX ON notifications (announcement_id) WHERE announcement_id IS NOT NULL;

-- Most notifications are deleted by a cascade, whose rows the server does not see. So the database
-- publishes the recipients' inbox signals, in the format of repositories/signal-bus.ts.
CREATE FUNCTION publish_inbox_signals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('waypost_signals', json_build_object(
    'senderId', 'database', 'signal', json_build_object('topic', 'inbox', 'userId', user_id)
  )::text)
  FROM (SELECT DISTINCT user_id FROM deleted_rows) AS recipients;
  RETURN NULL;
END $$;

CREATE TRIGGER notifications_deleted AFTER DELETE ON notifications
  REFERENCING OLD TABLE AS deleted_rows EXECUTE FUNCTION publish_inbox_signals();
