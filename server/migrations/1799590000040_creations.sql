-- Up Migration

-- What each request with a clientId created, so that repeating it creates nothing more.
CREATE TABLE creations (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid NOT NULL,
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  resource_ids uuid[] NOT NULL,
  PRIMARY KEY (user_id, client_id)
);
CREATE INDEX ON creations (hunt_id);
