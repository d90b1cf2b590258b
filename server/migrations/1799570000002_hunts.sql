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
  -- When the players were last sent the start or end reminder. One that is due later is unsent.
  reminded_at timestamptz(3),
  is_joining_closed boolean NOT NULL DEFAULT false,
  max_team_size integer CHECK (max_team_size > 0),
  requires_prepared_team boolean NOT NULL DEFAULT false,
  CHECK (status = 'draft' OR (ends_at > starts_at AND join_code IS NOT NULL)),
  CHECK (owner_id IS NOT NULL OR status = 'archived')
);
CREATE INDEX ON hunts (logo_key) WHERE logo_key IS NOT NULL;
CREATE INDEX ON hunts (background_key) WHERE background_key IS NOT NULL;
CREATE INDEX ON hunts (ends_at) WHERE status <> 'draft' AND winners_status <> 'final';
CREATE INDEX ON hunts (owner_id, created_at, id);

-- Everyone who may edit a hunt, its owner included.
CREATE TABLE organizers (
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz(3) NOT NULL,
  PRIMARY KEY (hunt_id, user_id)
);
CREATE INDEX ON organizers (user_id, joined_at, hunt_id);

CREATE TABLE organizer_invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  code_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON organizer_invitations (hunt_id);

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

-- The link of a hunt's big screen. The token is not hashed, because organizers read it again.
CREATE TABLE public_displays (
  hunt_id uuid PRIMARY KEY REFERENCES hunts ON DELETE CASCADE,
  token text NOT NULL UNIQUE
);

-- What each request with a clientId created, so that repeating it creates nothing more.
CREATE TABLE creations (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid NOT NULL,
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  resource_ids uuid[] NOT NULL,
  PRIMARY KEY (user_id, client_id)
);
CREATE INDEX ON creations (hunt_id);
