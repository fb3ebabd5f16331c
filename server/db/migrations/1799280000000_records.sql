-- Up Migration

-- The records that devices sync. In each table `seq` is the organization's commit that last wrote the row.
-- Secondary indexes do not begin with org_id: before the first ANALYZE the planner would take one of
-- them for the primary key, and read a whole organization to check one foreign key.

CREATE DOMAIN activity AS text
  CHECK (VALUE IN ('drill', 'charge', 'blast', 'ventilate', 'muck', 'scale', 'support', 'survey'));
CREATE DOMAIN equipment_kind AS text
  CHECK (VALUE IN ('drill_jumbo', 'loader', 'truck', 'bolter', 'charger', 'scaler', 'utility'));
CREATE DOMAIN equipment_status AS text CHECK (VALUE IN ('available', 'in_use', 'down', 'maintenance'));
CREATE DOMAIN delay_category AS text CHECK (VALUE IN (
  'no_equipment', 'breakdown', 'waiting_blast', 'ventilation', 'ground_conditions', 'no_services',
  'meal_break', 'shift_change', 'other'));

CREATE TABLE organizations (
  org_id uuid PRIMARY KEY,
  id uuid NOT NULL CHECK (id = org_id),
  version integer NOT NULL,
  seq bigint NOT NULL,
  name text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (org_id, id)
);

CREATE TABLE mines (
  org_id uuid NOT NULL REFERENCES organizations,
  id uuid NOT NULL,
  version integer NOT NULL,
  seq bigint NOT NULL,
  name text NOT NULL,
  time_zone text NOT NULL,
  shift_starts text[] NOT NULL,
  shift_hours double precision NOT NULL CHECK (shift_hours BETWEEN 1 AND 24),
  utc_offsets jsonb NOT NULL,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE crews (
  org_id uuid NOT NULL REFERENCES organizations,
  id uuid NOT NULL,
  version integer NOT NULL,
  seq bigint NOT NULL,
  name text NOT NULL,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE users (
  org_id uuid NOT NULL REFERENCES organizations,
  id uuid NOT NULL,
  version integer NOT NULL,
  seq bigint NOT NULL,
  email text NOT NULL,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('manager', 'supervisor', 'operator')),
  crew_id uuid,
  active boolean NOT NULL,
  invited boolean NOT NULL,
  joined_at timestamptz,
  PRIMARY KEY (org_id, id),
  UNIQUE (email, org_id) DEFERRABLE,
  FOREIGN KEY (org_id, crew_id) REFERENCES crews
);
CREATE UNIQUE INDEX users_one_membership ON users (email) WHERE active AND NOT invited;

CREATE TABLE places (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version integer NOT NULL,
  seq bigint NOT NULL,
  mine_id uuid NOT NULL,
  name text NOT NULL,
  level text NOT NULL,
  type text NOT NULL CHECK (type IN ('heading', 'stope', 'drawpoint', 'ramp', 'other')),
  archived boolean NOT NULL,
  cycle_stage text NOT NULL CHECK (cycle_stage IN (
    'drill', 'charge', 'blast', 'ventilate', 'muck', 'scale', 'support', 'survey', 'idle')),
  stage_since timestamptz NOT NULL,
  last_work jsonb,
  advance_counted_by activity,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, mine_id) REFERENCES mines
);

CREATE TABLE equipment (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version integer NOT NULL,
  seq bigint NOT NULL,
  mine_id uuid NOT NULL,
  code text NOT NULL,
  kind equipment_kind NOT NULL,
  capacity_t double precision CHECK (capacity_t > 0),
  archived boolean NOT NULL,
  status equipment_status NOT NULL,
  status_reason text,
  status_since timestamptz NOT NULL,
  status_event_id uuid,
  in_fleet_from timestamptz NOT NULL,
  archived_spans jsonb NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, mine_id) REFERENCES mines
);

CREATE TABLE equipment_events (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version integer NOT NULL,
  seq bigint NOT NULL,
  equipment_id uuid NOT NULL,
  status equipment_status NOT NULL,
  reason text,
  at timestamptz NOT NULL,
  turn integer NOT NULL,
  recorded_by uuid NOT NULL,
  reported_by uuid,
  lapsed_at timestamptz,
  restarted_by uuid,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, equipment_id) REFERENCES equipment
);
CREATE INDEX ON equipment_events (equipment_id, at, turn);

CREATE TABLE shifts (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version integer NOT NULL,
  seq bigint NOT NULL,
  mine_id uuid NOT NULL,
  date date NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at >= start_at),
  state text NOT NULL CHECK (state IN ('draft', 'published', 'active', 'closed')),
  crew_id uuid,
  published_at timestamptz,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, mine_id) REFERENCES mines,
  FOREIGN KEY (org_id, crew_id) REFERENCES crews
);
CREATE INDEX ON shifts (start_at, org_id);

CREATE TABLE tasks (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version integer NOT NULL,
  seq bigint NOT NULL,
  shift_id uuid NOT NULL,
  place_id uuid NOT NULL,
  activity activity NOT NULL,
  target_qty double precision NOT NULL CHECK (target_qty >= 0),
  unit text NOT NULL CHECK (unit IN ('t', 'm', 'holes', 'bolts', 'loads')),
  operator_id uuid,
  equipment_id uuid,
  priority integer NOT NULL CHECK (priority BETWEEN 1 AND 5),
  counts_as_advance boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('planned', 'in_progress', 'paused', 'done', 'cancelled')),
  actual_qty double precision CHECK (actual_qty >= 0),
  started_at timestamptz,
  finished_at timestamptz,
  active_minutes double precision NOT NULL CHECK (active_minutes >= 0),
  running_since timestamptz,
  stopped_at timestamptz,
  paused_by text CHECK (paused_by IN ('delay', 'handover', 'other_task', 'shift_end')),
  credits jsonb NOT NULL,
  holds jsonb NOT NULL,
  haul jsonb,
  corrected_at timestamptz,
  former_operator_ids uuid[] NOT NULL,
  carried_from_id uuid,
  carried jsonb,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  updated_by uuid NOT NULL,
  -- The bounds of `holds`, which may lie outside the task's own shift.
  held_from timestamptz,
  held_until timestamptz,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, shift_id) REFERENCES shifts,
  FOREIGN KEY (org_id, place_id) REFERENCES places,
  FOREIGN KEY (org_id, operator_id) REFERENCES users,
  FOREIGN KEY (org_id, equipment_id) REFERENCES equipment,
  FOREIGN KEY (org_id, carried_from_id) REFERENCES tasks
) WITH (fillfactor = 70);
CREATE INDEX ON tasks (shift_id);
CREATE INDEX ON tasks (place_id);
CREATE INDEX ON tasks (operator_id);
CREATE INDEX ON tasks (equipment_id);
CREATE INDEX ON tasks (carried_from_id) WHERE carried_from_id IS NOT NULL;
CREATE INDEX ON tasks USING gin (former_operator_ids) WHERE former_operator_ids <> '{}';
CREATE INDEX ON tasks (held_until, held_from, org_id) WHERE held_until IS NOT NULL;

CREATE TABLE task_entries (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version integer NOT NULL,
  seq bigint NOT NULL,
  task_id uuid NOT NULL,
  action text NOT NULL CHECK (action IN (
    'start', 'pause', 'resume', 'progress', 'complete', 'assign', 'cancel', 'correct')),
  at timestamptz NOT NULL,
  task_version integer NOT NULL,
  turn integer NOT NULL,
  operator_id uuid,
  equipment_id uuid,
  equipment_kind equipment_kind,
  capacity_t double precision,
  qty double precision CHECK (qty >= 0),
  total_only boolean NOT NULL,
  category delay_category,
  note text,
  changes jsonb,
  confirmed boolean NOT NULL,
  recorded_by uuid NOT NULL,
  late boolean NOT NULL,
  kept_as_note boolean NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, task_id) REFERENCES tasks
);
CREATE INDEX ON task_entries (task_id);
CREATE INDEX ON task_entries (equipment_id) WHERE equipment_id IS NOT NULL;

CREATE TABLE delays (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version integer NOT NULL,
  seq bigint NOT NULL,
  shift_id uuid NOT NULL,
  task_id uuid,
  entry_id uuid,
  equipment_id uuid,
  place_id uuid,
  category delay_category NOT NULL,
  note text NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz CHECK (end_at >= start_at),
  reported_by uuid NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, shift_id) REFERENCES shifts,
  FOREIGN KEY (org_id, task_id) REFERENCES tasks,
  FOREIGN KEY (org_id, equipment_id) REFERENCES equipment,
  FOREIGN KEY (org_id, place_id) REFERENCES places,
  FOREIGN KEY (org_id, reported_by) REFERENCES users
);
CREATE INDEX ON delays (shift_id);
CREATE INDEX ON delays (task_id);
CREATE INDEX ON delays (equipment_id);
CREATE INDEX ON delays (place_id);
CREATE INDEX ON delays (reported_by);

CREATE TABLE attendance (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version integer NOT NULL,
  seq bigint NOT NULL,
  user_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  clock_in timestamptz NOT NULL,
  clock_out timestamptz CHECK (clock_out >= clock_in),
  auto_closed boolean NOT NULL,
  clock_ins jsonb NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users,
  FOREIGN KEY (org_id, shift_id) REFERENCES shifts
);
CREATE INDEX ON attendance (shift_id);
CREATE INDEX ON attendance (user_id);
CREATE INDEX ON attendance USING gin (clock_ins jsonb_path_ops) WHERE jsonb_array_length(clock_ins) > 1;

CREATE TABLE notices (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version integer NOT NULL,
  seq bigint NOT NULL,
  user_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('published', 'assigned', 'changed', 'moved', 'cancelled', 'completed')),
  text text NOT NULL,
  task_id uuid,
  order_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  delivered_at timestamptz,
  acknowledged_at timestamptz,
  owed_total jsonb,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users,
  FOREIGN KEY (org_id, shift_id) REFERENCES shifts,
  FOREIGN KEY (org_id, task_id) REFERENCES tasks
);
CREATE INDEX ON notices (shift_id);
CREATE INDEX ON notices (user_id);
CREATE INDEX ON notices (task_id) WHERE task_id IS NOT NULL;
