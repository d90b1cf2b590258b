-- Up Migration

-- The size of the full image, from which an export's size is estimated. 0 if it is unknown.
ALTER TABLE media ADD COLUMN byte_count integer NOT NULL DEFAULT 0;

-- The link of a hunt's big screen. The token is not hashed, because organizers read it again.
CREATE TABLE public_displays (
  hunt_id uuid PRIMARY KEY REFERENCES hunts ON DELETE CASCADE,
  token text NOT NULL UNIQUE
);

-- The dashboard's counters cover accepted completions. An export counts the others through this.
CREATE INDEX ON completions (hunt_id) WHERE status <> 'accepted';
