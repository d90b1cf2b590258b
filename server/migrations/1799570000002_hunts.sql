-- Up Migration

CREATE TABLE hunts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL only for an archived hunt whose owner deleted their account.
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  description text NOT NULL CHECK (char_length(description) <= 1000),
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  -- The former end, while an organizer has moved the end of the launched hunt before it.
  planned_ends_at timestamptz(3),
  logo_key uuid REFERENCES media,
  background_key uuid REFERENCES media,
  join_code text UNIQUE CHECK (join_code ~ '^[0-9A-HJKMNP-TV-Z]{6}$'),
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'launched', 'archived')),
  format text NOT NULL DEFAULT 'hunt' CHECK (format IN ('hunt', 'tour')),
  team_mode boolean NOT NULL,
  has_leaderboard boolean NOT NULL DEFAULT true,
  has_photo_stream boolean NOT NULL DEFAULT true,
  participant_count integer NOT NULL DEFAULT 0 CHECK (participant_count BETWEEN 0 AND 5000),
  winners_status text NOT NULL DEFAULT 'pending'
    CHECK (winners_status IN ('pending', 'provisional', 'outdated', 'final')),
  created_at timestamptz(3) NOT NULL,
  CHECK (status = 'draft' OR (ends_at > starts_at AND join_code IS NOT NULL)),
  CHECK (owner_id IS NOT NULL OR status = 'archived')
);
CREATE INDEX ON hunts (owner_id);
CREATE INDEX ON hunts (logo_key) WHERE logo_key IS NOT NULL;
CREATE INDEX ON hunts (background_key) WHERE background_key IS NOT NULL;
CREATE INDEX ON hunts (ends_at) WHERE status <> 'draft' AND winners_status <> 'final';

-- Everyone who may edit a hunt, its owner included.
CREATE TABLE organizers (
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz(3) NOT NULL,
  PRIMARY KEY (hunt_id, user_id)
);
CREATE INDEX ON organizers (user_id, joined_at, hunt_id);

CREATE TABLE tasks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  "order" integer NOT NULL CHECK ("order" BETWEEN 0 AND 199),
  type text NOT NULL CHECK (type IN ('photo', 'question', 'qr', 'gps', 'info')),
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
  instructions text NOT NULL CHECK (char_length(instructions) <= 4000),
  points integer NOT NULL CHECK (points BETWEEN 1 AND 1000),
  image_key uuid REFERENCES media,
  reveal_text text CHECK (char_length(reveal_text) BETWEEN 1 AND 4000),
  hint text CHECK (char_length(hint) BETWEEN 1 AND 500),
  hint_cost integer NOT NULL DEFAULT 0 CHECK (hint_cost BETWEEN 0 AND points),
  prerequisite_task_id uuid REFERENCES tasks ON DELETE SET NULL,
  question text CHECK (char_length(question) BETWEEN 1 AND 500),
  answers text[] CHECK (cardinality(answers) BETWEEN 1 AND 10),
  choices text[] CHECK (cardinality(choices) BETWEEN 2 AND 6),
  qr_secret text CHECK (char_length(qr_secret) = 8),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  radius_m integer CHECK (radius_m BETWEEN 20 AND 500),
  UNIQUE (hunt_id, "order") DEFERRABLE INITIALLY DEFERRED,
  UNIQUE (id, hunt_id),
  CONSTRAINT question_fields
    CHECK (num_nonnulls(question, answers) = CASE type WHEN 'question' THEN 2 ELSE 0 END),
  CONSTRAINT choice_fields CHECK (choices IS NULL OR type = 'question'),
  CONSTRAINT qr_fields CHECK ((qr_secret IS NOT NULL) = (type = 'qr')),
  CONSTRAINT gps_fields
    CHECK (num_nonnulls(lat, lng, radius_m) = CASE type WHEN 'gps' THEN 3 ELSE 0 END)
);
CREATE INDEX ON tasks (image_key) WHERE image_key IS NOT NULL;
CREATE INDEX ON tasks (prerequisite_task_id) WHERE prerequisite_task_id IS NOT NULL;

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
  CHECK ((team_name IS NULL) = (normalized_team_name IS NULL))
);
CREATE UNIQUE INDEX ON competitors (hunt_id, normalized_team_name);
CREATE INDEX competitors_ranking ON competitors (hunt_id, (-score), reached_at, joined_at, id)
  WHERE score > 0;

CREATE TABLE participants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  -- NULL after the user deleted their account.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  competitor_id uuid NOT NULL REFERENCES competitors ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'left', 'removed')),
  joined_at timestamptz(3) NOT NULL,
  UNIQUE (hunt_id, user_id)
);
CREATE INDEX ON participants (user_id, joined_at, hunt_id);
CREATE INDEX ON participants (competitor_id, joined_at, id);

-- Participants with the name and avatar that other members see.
CREATE VIEW participant_profiles AS
SELECT participants.*, coalesce(users.display_name, 'Deleted player') AS display_name, users.avatar_key
FROM participants LEFT JOIN users ON users.id = participants.user_id;

CREATE TABLE rewards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
  description text NOT NULL CHECK (char_length(description) <= 1000),
  image_key uuid REFERENCES media,
  threshold_points integer CHECK (threshold_points > 0),
  top_rank integer CHECK (top_rank > 0),
  created_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(threshold_points, top_rank) = 1)
);
CREATE INDEX ON rewards (hunt_id);
CREATE INDEX ON rewards (image_key) WHERE image_key IS NOT NULL;

CREATE TABLE reward_grants (
  reward_id uuid NOT NULL REFERENCES rewards ON DELETE CASCADE,
  participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  granted_at timestamptz(3) NOT NULL,
  collected_at timestamptz(3),
  PRIMARY KEY (reward_id, participant_id)
);
CREATE INDEX ON reward_grants (participant_id);
