-- Up Migration

-- One leaderboard row: a team in team mode, otherwise a single participant.
CREATE TABLE competitors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  team_name text CHECK (char_length(team_name) BETWEEN 1 AND 40),
  normalized_team_name text COLLATE "C",
  is_closed boolean NOT NULL DEFAULT false,
  score integer NOT NULL DEFAULT 0 CHECK (score >= 0),
  task_count integer NOT NULL DEFAULT 0,
  -- The tie-break time: the latest scored_at among the completions that carry points.
  reached_at timestamptz(3),
  -- Incremented by every change that affects the competitor's progress. A completion is written
  -- only if the version that it read is still current.
  version integer NOT NULL DEFAULT 0,
  joined_at timestamptz(3) NOT NULL,
  -- An organizer created the team, which stays when it is empty.
  is_prepared boolean NOT NULL DEFAULT false,
  is_disqualified boolean NOT NULL DEFAULT false,
  -- All of its participants have left or were removed.
  is_vacant boolean NOT NULL DEFAULT false,
  CHECK ((team_name IS NULL) = (normalized_team_name IS NULL))
);
CREATE UNIQUE INDEX ON competitors (hunt_id, normalized_team_name);
CREATE INDEX competitors_ranking ON competitors (hunt_id, (-score), reached_at, joined_at, id)
  WHERE score > 0 AND NOT is_disqualified AND NOT is_vacant;

CREATE TABLE participants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  -- NULL after the user deleted their account.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  competitor_id uuid NOT NULL REFERENCES competitors ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'left', 'removed')),
  joined_at timestamptz(3) NOT NULL,
  -- The name that an organizer gave the participant. It replaces their account name in this hunt.
  assigned_name text CHECK (char_length(assigned_name) BETWEEN 1 AND 40),
  UNIQUE (hunt_id, user_id)
);
CREATE INDEX ON participants (user_id, joined_at, hunt_id);
CREATE INDEX ON participants (competitor_id, joined_at, id);
CREATE INDEX ON participants (hunt_id, joined_at, id);

-- Participants with the name and avatar that other members see.
CREATE VIEW participant_profiles AS
SELECT participants.*, users.avatar_key,
  coalesce(participants.assigned_name, users.display_name, 'Deleted player') AS display_name
FROM participants LEFT JOIN users ON users.id = participants.user_id;
