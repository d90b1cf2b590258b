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

ALTER TABLE notifications ADD COLUMN announcement_id uuid REFERENCES announcements ON DELETE CASCADE;
CREATE INDEX ON notifications (announcement_id) WHERE announcement_id IS NOT NULL;

-- 10 random Crockford base32 characters: each stands for two characters of base64. The index is
-- not unique, so that a collision of these 50 bits could never cost a player a grant.
ALTER TABLE reward_grants ADD COLUMN claim_code text COLLATE "C" NOT NULL DEFAULT translate(
  left(encode(sha256(uuid_send(gen_random_uuid())), 'base64'), 10),
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/',
  '0123456789ABCDEFGHJKMNPQRSTVWXYZ0123456789ABCDEFGHJKMNPQRSTVWXYZ'
);
CREATE INDEX ON reward_grants (claim_code);

-- An offline phone can still show the code of a withdrawn grant.
CREATE TABLE withdrawn_claim_codes (
  claim_code text COLLATE "C" PRIMARY KEY,
  reward_id uuid NOT NULL REFERENCES rewards ON DELETE CASCADE,
  participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE
);
CREATE INDEX ON withdrawn_claim_codes (reward_id);
CREATE INDEX ON withdrawn_claim_codes (participant_id);
