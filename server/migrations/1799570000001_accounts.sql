-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
  avatar_key uuid,
  created_at timestamptz(3) NOT NULL,
  recovery_code_hash bytea UNIQUE
);

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  credential_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  name text CHECK (char_length(name) BETWEEN 1 AND 80),
  last_used_at timestamptz(3) NOT NULL,
  -- A revoked device keeps its row, so that its credential is refused and not taken for a new one.
  revoked_at timestamptz(3)
);
CREATE INDEX ON devices (user_id, created_at, id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (device_id);
CREATE INDEX ON sessions (expires_at);

-- The layout that rate-limiter-flexible's PostgreSQL store requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE media (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uploader_id uuid REFERENCES users ON DELETE SET NULL,
  format text NOT NULL CHECK (format IN ('jpeg', 'png')),
  width integer NOT NULL,
  height integer NOT NULL,
  thumbhash text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- The size of the full image, from which an export's size is estimated.
  byte_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON media (uploader_id);

-- users and media reference each other.
ALTER TABLE users ADD FOREIGN KEY (avatar_key) REFERENCES media;
CREATE INDEX ON users (avatar_key) WHERE avatar_key IS NOT NULL;
