-- Up Migration

-- Counting a hunt's completions is too slow for a live dashboard, and updating shared counters
-- would make completions wait for each other. So every write to completions appends its effect
-- here, and a background merge moves the rows into the two totals below. A count is its total
-- plus the changes that are not merged yet. The table stays small, so it has no index, and it has
-- no foreign key, whose check would lock the hunt.
CREATE TABLE count_changes (
  hunt_id uuid NOT NULL,
  task_id uuid NOT NULL,
  period_start timestamptz NOT NULL,
  completion_count integer NOT NULL,
  competitor_count integer NOT NULL
);

-- The competitors that have completed each task. The row of a deleted task holds 0.
CREATE TABLE task_counts (
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  task_id uuid NOT NULL,
  competitor_count integer NOT NULL,
  PRIMARY KEY (hunt_id, task_id)
);

-- The accepted completions of each 5-minute period.
CREATE TABLE period_counts (
  hunt_id uuid NOT NULL REFERENCES hunts ON DELETE CASCADE,
  period_start timestamptz NOT NULL,
  completion_count integer NOT NULL,
  PRIMARY KEY (hunt_id, period_start)
);

-- Its argument is 1 if changed_rows were added, and -1 if they were removed.
CREATE FUNCTION append_count_changes() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  sign integer := TG_ARGV[0];
BEGIN
  INSERT INTO count_changes
  SELECT hunt_id, task_id, date_bin('5 minutes', completed_at, 'epoch'),
    sign * count(*), sign * count(scored_at)
  FROM changed_rows WHERE status = 'accepted' GROUP BY 1, 2, 3;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON completions
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION append_count_changes('1');
CREATE TRIGGER count_deleted AFTER DELETE ON completions
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION append_count_changes('-1');
CREATE TRIGGER count_updated_from AFTER UPDATE ON completions
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION append_count_changes('-1');
CREATE TRIGGER count_updated_to AFTER UPDATE ON completions
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION append_count_changes('1');
