-- Up Migration

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  task_id uuid REFERENCES tasks ON DELETE SET NULL,
  storage_key uuid NOT NULL UNIQUE REFERENCES media,
  caption text CHECK (char_length(caption) BETWEEN 1 AND 500),
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON photos (hunt_id, created_at, id);
CREATE INDEX ON photos (participant_id, created_at, id);
CREATE INDEX ON photos (task_id);

CREATE TABLE likes (
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (photo_id, user_id)
);
CREATE INDEX ON likes (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid NOT NULL,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 500),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, client_id)
);
CREATE INDEX ON comments (photo_id, created_at, id);

-- Every use of a media key. It decides who may read a file, and which files are unused.
CREATE VIEW media_references (key, kind, hunt_id, is_hidden) AS
SELECT avatar_key, 'avatar', NULL::uuid, false FROM users WHERE avatar_key IS NOT NULL
UNION ALL SELECT logo_key, 'branding', id, false FROM hunts WHERE logo_key IS NOT NULL
UNION ALL SELECT background_key, 'branding', id, false FROM hunts WHERE background_key IS NOT NULL
UNION ALL SELECT image_key, 'task', hunt_id, prerequisite_task_id IS NOT NULL FROM tasks WHERE image_key IS NOT NULL
UNION ALL SELECT image_key, 'reward', hunt_id, false FROM rewards WHERE image_key IS NOT NULL
UNION ALL SELECT storage_key, 'photo', hunt_id, hidden FROM photos;
