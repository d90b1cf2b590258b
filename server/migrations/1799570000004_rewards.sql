-- Up Migration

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
  -- 10 random Crockford base32 characters: each stands for two characters of base64. The index is
  -- not unique, so that a collision of these 50 bits could never cost a player a grant.
  claim_code text COLLATE "C" NOT NULL DEFAULT translate(
    left(encode(sha256(uuid_send(gen_random_uuid())), 'base64'), 10),
    'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/',
    '0123456789ABCDEFGHJKMNPQRSTVWXYZ0123456789ABCDEFGHJKMNPQRSTVWXYZ'
  ),
  PRIMARY KEY (reward_id, participant_id)
);
CREATE INDEX ON reward_grants (participant_id);
CREATE INDEX ON reward_grants (claim_code);

-- An offline phone can still show the code of a withdrawn grant.
CREATE TABLE withdrawn_claim_codes (
  claim_code text COLLATE "C" PRIMARY KEY,
  reward_id uuid NOT NULL REFERENCES rewards ON DELETE CASCADE,
  participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE
);
CREATE INDEX ON withdrawn_claim_codes (reward_id);
CREATE INDEX ON withdrawn_claim_codes (participant_id);
