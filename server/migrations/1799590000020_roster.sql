-- Up Migration

ALTER TABLE hunts
  ADD COLUMN is_joining_closed boolean NOT NULL DEFAULT false,
  ADD COLUMN max_team_size integer CHECK (max_team_size > 0),
  ADD COLUMN requires_prepared_team boolean NOT NULL DEFAULT false;

ALTER TABLE competitors
  -- An organizer created the team, which stays when it is empty.
  ADD COLUMN is_prepared boolean NOT NULL DEFAULT false,
  ADD COLUMN is_disqualified boolean NOT NULL DEFAULT false,
  -- All of its participants have left or were removed.
  ADD COLUMN is_vacant boolean NOT NULL DEFAULT false;

DROP INDEX competitors_ranking;
CREATE INDEX competitors_ranking ON competitors (hunt_id, (-score), reached_at, joined_at, id)
  WHERE score > 0 AND NOT is_disqualified AND NOT is_vacant;

-- The name that an organizer gave the participant. It replaces their account name in this hunt.
ALTER TABLE participants ADD COLUMN assigned_name text
  CHECK (char_length(assigned_name) BETWEEN 1 AND 40);
CREATE INDEX ON participants (hunt_id, joined_at, id);

DROP VIEW participant_profiles;
CREATE VIEW participant_profiles AS
SELECT participants.*, users.avatar_key,
  coalesce(participants.assigned_name, users.display_name, 'Deleted player') AS display_name
FROM participants LEFT JOIN users ON users.id = participants.user_id;

CREATE TABLE organizer_invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  code_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON organizer_invitations (hunt_id);

-- The affected co-organizer. A reference, so that deleting their account also removes their name.
ALTER TABLE audit_entries ADD COLUMN organizer_id uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON audit_entries (organizer_id) WHERE organizer_id IS NOT NULL;
