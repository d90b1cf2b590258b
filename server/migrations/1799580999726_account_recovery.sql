-- Up Migration

ALTER TABLE users ADD COLUMN recovery_code_hash bytea UNIQUE;

ALTER TABLE devices
  ADD COLUMN name text CHECK (char_length(name) BETWEEN 1 AND 80),
  ADD COLUMN last_used_at timestamptz(3),
  -- A revoked device keeps its row, so that its credential is refused and not taken for a new one.
  ADD COLUMN revoked_at timestamptz(3);
UPDATE devices SET last_used_at = created_at;
ALTER TABLE devices ALTER COLUMN last_used_at SET NOT NULL;

CREATE INDEX ON sessions (expires_at);
