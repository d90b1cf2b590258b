-- Up Migration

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
  FOREIGN KEY (reward_id, participant_id) REFERENCES reward_grants ON DELETE CASCADE
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (hunt_id);
CREATE INDEX ON notifications (batch_id);
CREATE INDEX ON notifications (sender_id) WHERE sender_id IS NOT NULL;
CREATE INDEX ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX ON notifications (reward_id, participant_id) WHERE reward_id IS NOT NULL;

-- When the players were last sent the start or end reminder. One that is due later is still to send.
ALTER TABLE hunts ADD COLUMN reminded_at timestamptz(3);
