-- Up Migration

CREATE TABLE completions (
  id uuid PRIMARY KEY,
  -- The order received, which decides the teammate whose completion carries the points.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  -- A copy of the task's hunt_id, for the hunt's feed.
  hunt_id uuid NOT NULL,
  task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
  participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  -- A copy of the participant's competitor_id, for aggregation.
  competitor_id uuid NOT NULL,
  -- The competitor's version at which this row last changed; live updates read the newer rows.
  competitor_version integer NOT NULL,
  client_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'accepted' CHECK (status IN ('accepted', 'rejected', 'held')),
  source text NOT NULL DEFAULT 'player'
    CHECK (source IN ('player', 'organizer', 'answer_correction')),
  flags text[] NOT NULL DEFAULT '{}',
  rejection_reason text,
  reviewed_at timestamptz(3),
  adjustment integer NOT NULL DEFAULT 0,
  points_awarded integer NOT NULL CHECK (points_awarded >= 0),
  -- Set only on the completion that carries the task's points: the competitor's earliest
  -- completed_at for the task.
  scored_at timestamptz(3),
  photo_id uuid REFERENCES photos ON DELETE SET NULL,
  answer text,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  completed_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  UNIQUE (participant_id, client_id),
  CHECK (completed_at <= received_at)
);
CREATE UNIQUE INDEX ON completions (task_id, participant_id) WHERE status = 'accepted';
CREATE INDEX ON completions (competitor_id, task_id);
CREATE INDEX ON completions (task_id, sequence_number);
CREATE INDEX ON completions (hunt_id, sequence_number);
CREATE INDEX ON completions (hunt_id, sequence_number) WHERE flags <> '{}';
CREATE INDEX ON completions (hunt_id, sequence_number) WHERE flags <> '{}' AND reviewed_at IS NULL;
CREATE INDEX ON completions (hunt_id, sequence_number) WHERE status = 'rejected';
CREATE INDEX ON completions (photo_id) WHERE photo_id IS NOT NULL;
-- period_counts covers accepted completions. An export counts the others through this index.
CREATE INDEX ON completions (hunt_id) WHERE status <> 'accepted';

-- What a competitor did before scoring a task. The costs are derived from the task as it is now.
CREATE TABLE deductions (
  competitor_id uuid NOT NULL REFERENCES competitors ON DELETE CASCADE,
  task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
  is_hint_opened boolean NOT NULL,
  wrong_choices text[] NOT NULL,
  competitor_version integer NOT NULL,
  PRIMARY KEY (competitor_id, task_id)
);
CREATE INDEX ON deductions (task_id);

-- Wrong answers, kept so that a corrected question can credit them.
CREATE TABLE answer_attempts (
  participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  client_id uuid NOT NULL,
  hunt_id uuid NOT NULL,
  task_id uuid NOT NULL,
  answer text NOT NULL,
  normalized_answer text NOT NULL,
  attempted_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  PRIMARY KEY (participant_id, client_id),
  FOREIGN KEY (task_id, hunt_id) REFERENCES tasks (id, hunt_id) ON DELETE CASCADE
);
CREATE INDEX ON answer_attempts (task_id);
CREATE INDEX ON answer_attempts (hunt_id, received_at);
