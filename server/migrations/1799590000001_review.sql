-- Up Migration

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
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON audit_entries (hunt_id, sequence_number);
CREATE INDEX ON audit_entries (actor_id);
CREATE INDEX ON audit_entries (participant_id) WHERE participant_id IS NOT NULL;
