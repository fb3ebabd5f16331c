-- Up Migration

-- Every write to an organization's records moves this row on, so `seq` follows commit order.
-- `mark` is random: after a restore the same `seq` comes round again with another one.
CREATE TABLE sync_heads (
  org_id uuid PRIMARY KEY REFERENCES organizations ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  seq bigint NOT NULL,
  mark text NOT NULL,
  -- When the shift clock next has work here.
  due_at timestamptz NOT NULL
) WITH (fillfactor = 50);

-- The last week's commits: the ids that each wrote and removed, and whose view they entered or left.
CREATE TABLE commits (
  org_id uuid NOT NULL,
  seq bigint NOT NULL,
  mark text NOT NULL,
  at timestamptz NOT NULL,
  changed json NOT NULL,
  removed json,
  moves json,
  PRIMARY KEY (org_id, seq)
);

-- The answer to every Outbox item, kept for good so that a repeat has no second effect.
CREATE TABLE verdicts (
  org_id uuid NOT NULL,
  item_id uuid NOT NULL,
  author_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('applied', 'conflict', 'rejected')),
  code text CHECK ((code IS NULL) = (status = 'applied')),
  reason text,
  PRIMARY KEY (item_id, org_id)
);

CREATE TABLE presence (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  heard_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, user_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users ON DELETE CASCADE
) WITH (fillfactor = 50);

-- A closed shift's figures as of commit `seq`. Null from a change that feeds them until they are recomputed.
CREATE TABLE shift_figures (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  shift_id uuid NOT NULL,
  seq bigint NOT NULL,
  figures json,
  tonnes double precision GENERATED ALWAYS AS ((figures ->> 'tonnes')::float8) STORED,
  metres double precision GENERATED ALWAYS AS ((figures ->> 'metres')::float8) STORED,
  tasks_done integer GENERATED ALWAYS AS ((figures ->> 'tasksDone')::integer) STORED,
  tasks_planned integer GENERATED ALWAYS AS ((figures ->> 'tasksPlanned')::integer) STORED,
  unit_minutes double precision GENERATED ALWAYS AS ((figures ->> 'shiftMinutes')::float8) STORED,
  down_minutes double precision GENERATED ALWAYS AS ((figures ->> 'downMinutes')::float8) STORED,
  in_use_minutes double precision GENERATED ALWAYS AS ((figures ->> 'inUseMinutes')::float8) STORED,
  PRIMARY KEY (org_id, shift_id)
);
