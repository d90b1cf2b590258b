-- Up Migration

-- These lists read one page in index order, without sorting all of a user's rows.
CREATE INDEX ON blocks (blocker_id, created_at, blocked_id);

DROP INDEX devices_user_id_idx;
CREATE INDEX ON devices (user_id, created_at, id);

DROP INDEX hunts_owner_id_idx;
CREATE INDEX ON hunts (owner_id, created_at, id);
