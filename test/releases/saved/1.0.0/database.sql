SELECT pg_catalog.set_config('search_path', '', false);
CREATE DOMAIN public.activity AS text
	CONSTRAINT activity_check CHECK ((VALUE = ANY (ARRAY['drill'::text, 'charge'::text, 'blast'::text, 'ventilate'::text, 'muck'::text, 'scale'::text, 'support'::text, 'survey'::text])));
CREATE DOMAIN public.delay_category AS text
	CONSTRAINT delay_category_check CHECK ((VALUE = ANY (ARRAY['no_equipment'::text, 'breakdown'::text, 'waiting_blast'::text, 'ventilation'::text, 'ground_conditions'::text, 'no_services'::text, 'meal_break'::text, 'shift_change'::text, 'other'::text])));
CREATE DOMAIN public.equipment_kind AS text
	CONSTRAINT equipment_kind_check CHECK ((VALUE = ANY (ARRAY['drill_jumbo'::text, 'loader'::text, 'truck'::text, 'bolter'::text, 'charger'::text, 'scaler'::text, 'utility'::text])));
CREATE DOMAIN public.equipment_status AS text
	CONSTRAINT equipment_status_check CHECK ((VALUE = ANY (ARRAY['available'::text, 'in_use'::text, 'down'::text, 'maintenance'::text])));
CREATE TABLE public.attendance (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    seq bigint NOT NULL,
    user_id uuid NOT NULL,
    shift_id uuid NOT NULL,
    clock_in timestamp with time zone NOT NULL,
    clock_out timestamp with time zone,
    auto_closed boolean NOT NULL,
    clock_ins jsonb NOT NULL,
    CONSTRAINT attendance_check CHECK ((clock_out >= clock_in))
);
CREATE TABLE public.commits (
    org_id uuid NOT NULL,
    seq bigint NOT NULL,
    mark text NOT NULL,
    at timestamp with time zone NOT NULL,
    changed json NOT NULL,
    removed json,
    moves json
);
CREATE TABLE public.crews (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    seq bigint NOT NULL,
    name text NOT NULL
);
CREATE TABLE public.delays (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    seq bigint NOT NULL,
    shift_id uuid NOT NULL,
    task_id uuid,
    entry_id uuid,
    equipment_id uuid,
    place_id uuid,
    category public.delay_category NOT NULL,
    note text NOT NULL,
    start_at timestamp with time zone NOT NULL,
    end_at timestamp with time zone,
    reported_by uuid NOT NULL,
    CONSTRAINT delays_check CHECK ((end_at >= start_at))
);
CREATE TABLE public.equipment (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    seq bigint NOT NULL,
    mine_id uuid NOT NULL,
    code text NOT NULL,
    kind public.equipment_kind NOT NULL,
    capacity_t double precision,
    archived boolean NOT NULL,
    status public.equipment_status NOT NULL,
    status_reason text,
    status_since timestamp with time zone NOT NULL,
    status_event_id uuid,
    in_fleet_from timestamp with time zone NOT NULL,
    archived_spans jsonb NOT NULL,
    CONSTRAINT equipment_capacity_t_check CHECK ((capacity_t > (0)::double precision))
);
CREATE TABLE public.equipment_events (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    seq bigint NOT NULL,
    equipment_id uuid NOT NULL,
    status public.equipment_status NOT NULL,
    reason text,
    at timestamp with time zone NOT NULL,
    turn integer NOT NULL,
    recorded_by uuid NOT NULL,
    reported_by uuid,
    lapsed_at timestamp with time zone,
    restarted_by uuid
);
CREATE TABLE public.invitations (
    id bigint NOT NULL,
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    email text NOT NULL,
    due_at timestamp with time zone,
    claimed_at timestamp with time zone,
    tries integer DEFAULT 0 NOT NULL
);
ALTER TABLE public.invitations ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.invitations_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.migrations (
    id integer NOT NULL,
    name character varying(255) NOT NULL,
    run_on timestamp without time zone NOT NULL
);
CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;
CREATE TABLE public.mines (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    seq bigint NOT NULL,
    name text NOT NULL,
    time_zone text NOT NULL,
    shift_starts text[] NOT NULL,
    shift_hours double precision NOT NULL,
    utc_offsets jsonb NOT NULL,
    CONSTRAINT mines_shift_hours_check CHECK (((shift_hours >= (1)::double precision) AND (shift_hours <= (24)::double precision)))
);
CREATE TABLE public.notice_pushes (
    id bigint NOT NULL,
    org_id uuid NOT NULL,
    notice_id uuid NOT NULL,
    due_at timestamp with time zone NOT NULL,
    tries integer DEFAULT 0 NOT NULL
);
ALTER TABLE public.notice_pushes ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.notice_pushes_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.notices (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    seq bigint NOT NULL,
    user_id uuid NOT NULL,
    shift_id uuid NOT NULL,
    kind text NOT NULL,
    text text NOT NULL,
    task_id uuid,
    order_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    delivered_at timestamp with time zone,
    acknowledged_at timestamp with time zone,
    owed_total jsonb,
    CONSTRAINT notices_kind_check CHECK ((kind = ANY (ARRAY['published'::text, 'assigned'::text, 'changed'::text, 'moved'::text, 'cancelled'::text, 'completed'::text])))
);
CREATE TABLE public.organizations (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    seq bigint NOT NULL,
    name text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT organizations_check CHECK ((id = org_id))
);
CREATE TABLE public.places (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    seq bigint NOT NULL,
    mine_id uuid NOT NULL,
    name text NOT NULL,
    level text NOT NULL,
    type text NOT NULL,
    archived boolean NOT NULL,
    cycle_stage text NOT NULL,
    stage_since timestamp with time zone NOT NULL,
    last_work jsonb,
    advance_counted_by public.activity,
    CONSTRAINT places_cycle_stage_check CHECK ((cycle_stage = ANY (ARRAY['drill'::text, 'charge'::text, 'blast'::text, 'ventilate'::text, 'muck'::text, 'scale'::text, 'support'::text, 'survey'::text, 'idle'::text]))),
    CONSTRAINT places_type_check CHECK ((type = ANY (ARRAY['heading'::text, 'stope'::text, 'drawpoint'::text, 'ramp'::text, 'other'::text])))
);
CREATE TABLE public.presence (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    heard_at timestamp with time zone NOT NULL
)
WITH (fillfactor='50');
CREATE TABLE public.push_tokens (
    token text NOT NULL,
    platform text NOT NULL,
    session_id uuid NOT NULL,
    CONSTRAINT push_tokens_platform_check CHECK ((platform = ANY (ARRAY['ios'::text, 'android'::text])))
);
CREATE TABLE public.session_tokens (
    token_hash bytea NOT NULL,
    session_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    refresh_hash bytea,
    refresh_expires_at timestamp with time zone NOT NULL,
    parent_hash bytea
);
CREATE TABLE public.sessions (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    email text NOT NULL
);
CREATE TABLE public.shift_figures (
    org_id uuid NOT NULL,
    shift_id uuid NOT NULL,
    seq bigint NOT NULL,
    figures json,
    tonnes double precision GENERATED ALWAYS AS (((figures ->> 'tonnes'::text))::double precision) STORED,
    metres double precision GENERATED ALWAYS AS (((figures ->> 'metres'::text))::double precision) STORED,
    tasks_done integer GENERATED ALWAYS AS (((figures ->> 'tasksDone'::text))::integer) STORED,
    tasks_planned integer GENERATED ALWAYS AS (((figures ->> 'tasksPlanned'::text))::integer) STORED,
    unit_minutes double precision GENERATED ALWAYS AS (((figures ->> 'shiftMinutes'::text))::double precision) STORED,
    down_minutes double precision GENERATED ALWAYS AS (((figures ->> 'downMinutes'::text))::double precision) STORED,
    in_use_minutes double precision GENERATED ALWAYS AS (((figures ->> 'inUseMinutes'::text))::double precision) STORED
);
CREATE TABLE public.shifts (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    seq bigint NOT NULL,
    mine_id uuid NOT NULL,
    date date NOT NULL,
    start_at timestamp with time zone NOT NULL,
    end_at timestamp with time zone NOT NULL,
    state text NOT NULL,
    crew_id uuid,
    published_at timestamp with time zone,
    CONSTRAINT shifts_check CHECK ((end_at >= start_at)),
    CONSTRAINT shifts_state_check CHECK ((state = ANY (ARRAY['draft'::text, 'published'::text, 'active'::text, 'closed'::text])))
);
CREATE TABLE public.sign_in_codes (
    id bigint NOT NULL,
    email text NOT NULL,
    address text NOT NULL,
    code_hash bytea NOT NULL,
    created_at timestamp with time zone NOT NULL,
    wrong_tries integer DEFAULT 0 NOT NULL,
    used boolean DEFAULT false NOT NULL
);
ALTER TABLE public.sign_in_codes ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.sign_in_codes_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.sync_heads (
    org_id uuid NOT NULL,
    seq bigint NOT NULL,
    mark text NOT NULL,
    due_at timestamp with time zone NOT NULL
)
WITH (fillfactor='50');
CREATE TABLE public.task_entries (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    seq bigint NOT NULL,
    task_id uuid NOT NULL,
    action text NOT NULL,
    at timestamp with time zone NOT NULL,
    task_version integer NOT NULL,
    turn integer NOT NULL,
    operator_id uuid,
    equipment_id uuid,
    equipment_kind public.equipment_kind,
    capacity_t double precision,
    qty double precision,
    total_only boolean NOT NULL,
    category public.delay_category,
    note text,
    changes jsonb,
    confirmed boolean NOT NULL,
    recorded_by uuid NOT NULL,
    late boolean NOT NULL,
    kept_as_note boolean NOT NULL,
    CONSTRAINT task_entries_action_check CHECK ((action = ANY (ARRAY['start'::text, 'pause'::text, 'resume'::text, 'progress'::text, 'complete'::text, 'assign'::text, 'cancel'::text, 'correct'::text]))),
    CONSTRAINT task_entries_qty_check CHECK ((qty >= (0)::double precision))
);
CREATE TABLE public.tasks (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    seq bigint NOT NULL,
    shift_id uuid NOT NULL,
    place_id uuid NOT NULL,
    activity public.activity NOT NULL,
    target_qty double precision NOT NULL,
    unit text NOT NULL,
    operator_id uuid,
    equipment_id uuid,
    priority integer NOT NULL,
    counts_as_advance boolean NOT NULL,
    status text NOT NULL,
    actual_qty double precision,
    started_at timestamp with time zone,
    finished_at timestamp with time zone,
    active_minutes double precision NOT NULL,
    running_since timestamp with time zone,
    stopped_at timestamp with time zone,
    paused_by text,
    credits jsonb NOT NULL,
    holds jsonb NOT NULL,
    haul jsonb,
    corrected_at timestamp with time zone,
    former_operator_ids uuid[] NOT NULL,
    carried_from_id uuid,
    carried jsonb,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    updated_by uuid NOT NULL,
    held_from timestamp with time zone,
    held_until timestamp with time zone,
    CONSTRAINT tasks_active_minutes_check CHECK ((active_minutes >= (0)::double precision)),
    CONSTRAINT tasks_actual_qty_check CHECK ((actual_qty >= (0)::double precision)),
    CONSTRAINT tasks_paused_by_check CHECK ((paused_by = ANY (ARRAY['delay'::text, 'handover'::text, 'other_task'::text, 'shift_end'::text]))),
    CONSTRAINT tasks_priority_check CHECK (((priority >= 1) AND (priority <= 5))),
    CONSTRAINT tasks_status_check CHECK ((status = ANY (ARRAY['planned'::text, 'in_progress'::text, 'paused'::text, 'done'::text, 'cancelled'::text]))),
    CONSTRAINT tasks_target_qty_check CHECK ((target_qty >= (0)::double precision)),
    CONSTRAINT tasks_unit_check CHECK ((unit = ANY (ARRAY['t'::text, 'm'::text, 'holes'::text, 'bolts'::text, 'loads'::text])))
)
WITH (fillfactor='70');
CREATE TABLE public.users (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    seq bigint NOT NULL,
    email text NOT NULL,
    display_name text NOT NULL,
    role text NOT NULL,
    crew_id uuid,
    active boolean NOT NULL,
    invited boolean NOT NULL,
    joined_at timestamp with time zone,
    CONSTRAINT users_role_check CHECK ((role = ANY (ARRAY['manager'::text, 'supervisor'::text, 'operator'::text])))
);
CREATE TABLE public.verdicts (
    org_id uuid NOT NULL,
    item_id uuid NOT NULL,
    author_id uuid NOT NULL,
    status text NOT NULL,
    code text,
    reason text,
    CONSTRAINT verdicts_check CHECK (((code IS NULL) = (status = 'applied'::text))),
    CONSTRAINT verdicts_status_check CHECK ((status = ANY (ARRAY['applied'::text, 'conflict'::text, 'rejected'::text])))
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.attendance VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '5b737082-a922-4976-8827-fb27fc76aa37', 2, 22, 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', '42b28257-b305-544b-99a7-bf369bb651fd', '2027-01-07 08:00:00+00', '2027-01-07 18:00:00+00', true, '[{"at": "2027-01-07T08:00:00.000Z", "id": "5b737082-a922-4976-8827-fb27fc76aa37"}]');
INSERT INTO public.commits VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 1, '208bacd8cd6b9198', '2027-01-07 08:00:00+00', '{"organization":["41ac9e60-dab4-44d8-b4a6-99943ad276fb"],"mine":["8f84d222-dc71-431d-8d4b-2d54d182a85c"],"user":["4c0e06ec-298b-47bd-b1d2-4d3f7b61260f"],"shift":["f58b8bc9-b464-5382-987d-8a7e7bf40ef8","2c3926ba-9e67-52e1-9606-837cee6fc15a","42b28257-b305-544b-99a7-bf369bb651fd","043c2459-7f91-507c-89cb-eb9b63771e78","0c95b031-0102-519f-9ac9-f3163e45c73b","c17188cc-a0f4-5e65-8d5e-5016f44b3d5f","40748440-70c7-5cf8-be5e-361a68594e65","f182e806-997f-55b4-a2f5-7ebdca1b5f42","a1f19ec5-fede-503f-a0c9-50d74c06c337","862f22fc-3cbd-59cf-b184-dee1cce581f0","79bc20d3-72bb-5a70-ab52-c59652286646","7bc15e9f-0680-5fa4-9b33-ab9bf20e257f","8279994c-00cb-5c14-8365-f877ac1c0a2d","b584b56b-8623-598b-8674-066f53e2a080","b09a75c4-0849-51b6-85bc-40afcb497d85","3ec48142-e5ff-5ed7-82af-9c1c09eafa70","7ea090d1-488b-575c-ab69-656d33cd4084","7c26ebc3-45c5-5d1e-9b8b-52de7248f125","62d547be-636d-5e5c-b4c0-93a9fefc0c05","ac98ae26-3ad4-5e19-ac38-739648e4e6bc","11bdd545-b311-5149-bbe2-5ee9f1161e98","cabb7391-a40d-5808-94a6-8c669dcdd480","dc7582e8-9394-551c-99b1-36b168cfaa26","7495f27c-b999-5de5-a2df-b1e9b372bc0e","1bae19de-ea09-51c8-9e40-bcf0741b6611","eee73222-2a07-5c88-bffd-ec95e58878ea","46e871bf-e7a5-5380-8dab-b1d87d7c5121","34effcb1-5018-5977-8429-118fe85a25c0","28d470b4-9c04-5269-bba8-c27c6b3b8c69","dbab041c-32d4-5052-9663-f89639584a83","2b144bfd-361b-50a4-a709-dd1bec2da9c8"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 2, 'db41274376ad7483', '2027-01-07 08:00:00+00', '{"user":["8e7233af-992b-421d-a8cc-696349cf73ba"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 3, 'f604ac1562cbb1d5', '2027-01-07 08:00:00+00', '{"user":["8e7233af-992b-421d-a8cc-696349cf73ba"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 4, '5e852d419250f7dc', '2027-01-07 08:00:00+00', '{"user":["f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 5, '7882ce3fb8a93415', '2027-01-07 08:00:00+00', '{"user":["f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 6, '5b9b3601dc491a48', '2027-01-07 08:00:00+00', '{"user":["3ac80928-6bbf-4024-abbf-35598725a7d4"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 7, '2234f905809e7c62', '2027-01-07 08:00:00+00', '{"user":["3ac80928-6bbf-4024-abbf-35598725a7d4"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 8, 'bc40395476ff2a3f', '2027-01-07 08:00:00+00', '{"place":["4b69cac9-82bf-4bef-a209-fc1999a5c4c6"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 9, '45ba5179ec34e9c2', '2027-01-07 08:00:00+00', '{"equipment":["3fdfc2b0-ce49-4078-b3b1-27e273182dda"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 10, '5dd451e94de9e8ac', '2027-01-07 08:00:00+00', '{"crew":["803bc9f0-484d-4bcf-8310-a99c8a4875bf"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 11, '776bca49122da94c', '2027-01-07 08:00:00+00', '{"user":["a4915966-a99b-4c71-af8b-7fd513fb5b83"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 12, 'c115275d2abc8411', '2027-01-07 08:00:00+00', '{"task":["b12b6558-8e45-4f7b-b0d6-b96068e95a5c"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 13, 'ecd923b9575eb077', '2027-01-07 08:00:00+00', '{"shift":["42b28257-b305-544b-99a7-bf369bb651fd"],"notice":["4e1dd212-4dcd-5940-b043-d8a19c295abf"]}', NULL, '[{"operatorId":"f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12","entity":"task","id":"b12b6558-8e45-4f7b-b0d6-b96068e95a5c"}]'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 14, '118d9d3921beac06', '2027-01-07 08:00:00+00', '{"attendance":["5b737082-a922-4976-8827-fb27fc76aa37"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 15, '8f5813085341b2c7', '2027-01-07 08:00:00+00', '{"place":["4b69cac9-82bf-4bef-a209-fc1999a5c4c6"],"equipment":["3fdfc2b0-ce49-4078-b3b1-27e273182dda"],"task":["b12b6558-8e45-4f7b-b0d6-b96068e95a5c"],"taskEntry":["03cda0fb-a4fd-4ed8-a70f-2460290cb7e7"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 16, '550ebadbb01c2422', '2027-01-07 08:30:00+00', '{"task":["b12b6558-8e45-4f7b-b0d6-b96068e95a5c"],"taskEntry":["89cd4338-53d8-4f46-8e06-1a8711f2943e"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 17, 'a36eb7ac6927c2bd', '2027-01-07 09:00:00+00', '{"task":["b12b6558-8e45-4f7b-b0d6-b96068e95a5c"],"taskEntry":["9bb42725-1b08-478c-9c51-83bc8911b0d4"],"notice":["629a8613-d236-5cb9-88de-b6a3b743668b","80beb77f-83db-553e-880f-6b371f4d82cd"]}', NULL, '[{"operatorId":"f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12","entity":"task","id":"b12b6558-8e45-4f7b-b0d6-b96068e95a5c"},{"operatorId":"3ac80928-6bbf-4024-abbf-35598725a7d4","entity":"task","id":"b12b6558-8e45-4f7b-b0d6-b96068e95a5c"}]'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 18, 'd7654bd8b0dcf67c', '2027-01-07 09:30:00+00', '{"task":["b12b6558-8e45-4f7b-b0d6-b96068e95a5c"],"taskEntry":["9f96c94b-0e9b-4821-89ab-85477f7b975e"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 19, '3c40237d169f146d', '2027-01-07 10:00:00+00', '{"task":["b12b6558-8e45-4f7b-b0d6-b96068e95a5c"],"taskEntry":["3c7971dc-1578-4ae6-a308-1241a2c1c4ef"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 20, '94571ad2f1a89ff6', '2027-01-07 10:30:00+00', '{"equipment":["3fdfc2b0-ce49-4078-b3b1-27e273182dda"],"equipmentEvent":["38eb2db3-d7a1-5ab9-b6e5-797c1f5c3e2a"],"task":["b12b6558-8e45-4f7b-b0d6-b96068e95a5c"],"taskEntry":["5358d7e8-8fcd-4f89-9d8f-eca425f42af1"],"delay":["f3e9c6da-6727-5424-8627-33f9115e8ab9"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 21, '4018a8c74c90429a', '2027-01-07 11:00:00+00', '{"equipment":["3fdfc2b0-ce49-4078-b3b1-27e273182dda"],"equipmentEvent":["17678f4f-acbb-4aef-a61b-f3a38580b210"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 22, '7aa7d8b7eacc8eff', '2027-01-10 08:00:00+00', '{"equipment":["3fdfc2b0-ce49-4078-b3b1-27e273182dda"],"shift":["42b28257-b305-544b-99a7-bf369bb651fd","043c2459-7f91-507c-89cb-eb9b63771e78","0c95b031-0102-519f-9ac9-f3163e45c73b","c17188cc-a0f4-5e65-8d5e-5016f44b3d5f","40748440-70c7-5cf8-be5e-361a68594e65","f182e806-997f-55b4-a2f5-7ebdca1b5f42","eeb2ad63-9313-5430-9e62-71339432f5af","0af82c8d-0b3d-5f99-8856-1465e97c3084","eaf79c31-16e4-5eef-a3f7-4612bffc4fb0","bd90bac7-c0b0-503e-b6b2-0739992bdec1","13904452-c589-5c92-8da7-e5859f22ec8a","f18eb622-c364-5d96-9c0e-86c11fd7679f"],"task":["b12b6558-8e45-4f7b-b0d6-b96068e95a5c"],"delay":["f3e9c6da-6727-5424-8627-33f9115e8ab9"],"attendance":["5b737082-a922-4976-8827-fb27fc76aa37"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 23, 'ab82df2de4b83778', '2027-01-10 08:00:00+00', '{"task":["761fdf25-f11a-4180-a519-ed7324e2e7b3"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 24, '360591b4f73ae047', '2027-01-10 08:00:00+00', '{"task":["ad0d5aa5-ef25-4d8a-802f-1b132ec45c7e"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 25, '712e657bf2478c28', '2027-01-10 08:00:00+00', '{"shift":["a1f19ec5-fede-503f-a0c9-50d74c06c337"],"notice":["0b9ba456-07d1-5728-8988-6872601178d6"]}', NULL, '[{"operatorId":"f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12","entity":"task","id":"761fdf25-f11a-4180-a519-ed7324e2e7b3"},{"operatorId":"f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12","entity":"task","id":"ad0d5aa5-ef25-4d8a-802f-1b132ec45c7e"}]'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 26, '42dd3565f04184d4', '2027-01-10 08:00:00+00', '{"notice":["0b9ba456-07d1-5728-8988-6872601178d6"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 27, '6c0b9cb01439c060', '2027-01-10 08:00:00+00', '{"equipment":["3fdfc2b0-ce49-4078-b3b1-27e273182dda"],"task":["ad0d5aa5-ef25-4d8a-802f-1b132ec45c7e"],"taskEntry":["2332f512-806c-4c2a-bc06-66630bee73f8"],"notice":["0b5654ed-609b-5be3-9681-ff15002e9533"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 28, '6bb477cf9a3a82df', '2027-01-10 08:00:00+00', '{"task":["ad0d5aa5-ef25-4d8a-802f-1b132ec45c7e"],"taskEntry":["1269f7af-dc02-43f5-9977-d02325d1fac1"]}', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 29, '079ef3a5b0353051', '2027-01-10 08:00:00+00', '{"notice":["0b5654ed-609b-5be3-9681-ff15002e9533"]}', NULL, NULL);
INSERT INTO public.crews VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '803bc9f0-484d-4bcf-8310-a99c8a4875bf', 1, 10, 'A crew');
INSERT INTO public.delays VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'f3e9c6da-6727-5424-8627-33f9115e8ab9', 2, 22, '42b28257-b305-544b-99a7-bf369bb651fd', 'b12b6558-8e45-4f7b-b0d6-b96068e95a5c', '5358d7e8-8fcd-4f89-9d8f-eca425f42af1', '3fdfc2b0-ce49-4078-b3b1-27e273182dda', '4b69cac9-82bf-4bef-a209-fc1999a5c4c6', 'breakdown', 'Burst hose', '2027-01-07 10:30:00+00', '2027-01-07 18:00:00+00', '3ac80928-6bbf-4024-abbf-35598725a7d4');
INSERT INTO public.equipment VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '3fdfc2b0-ce49-4078-b3b1-27e273182dda', 6, 27, '8f84d222-dc71-431d-8d4b-2d54d182a85c', 'LD-01', 'loader', 10, false, 'available', NULL, '2027-01-07 11:00:00+00', '17678f4f-acbb-4aef-a61b-f3a38580b210', '2027-01-07 08:00:00+00', '[]');
INSERT INTO public.equipment_events VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '38eb2db3-d7a1-5ab9-b6e5-797c1f5c3e2a', 1, 20, '3fdfc2b0-ce49-4078-b3b1-27e273182dda', 'down', 'Burst hose', '2027-01-07 10:30:00+00', 0, '3ac80928-6bbf-4024-abbf-35598725a7d4', '3ac80928-6bbf-4024-abbf-35598725a7d4', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '17678f4f-acbb-4aef-a61b-f3a38580b210', 1, 21, '3fdfc2b0-ce49-4078-b3b1-27e273182dda', 'available', NULL, '2027-01-07 11:00:00+00', 0, '8e7233af-992b-421d-a8cc-696349cf73ba', NULL, NULL, NULL);
INSERT INTO public.migrations VALUES
	(1, '1799280000000_records', '2027-01-07 19:51:55.080935'),
	(2, '1799280000001_sync', '2027-01-07 19:51:55.080935'),
	(3, '1799280000002_sign-in', '2027-01-07 19:51:55.080935');
INSERT INTO public.mines VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '8f84d222-dc71-431d-8d4b-2d54d182a85c', 2, 1, 'My mine', 'UTC', '{06:00,18:00}', 12, '[{"from": "2026-01-01T00:00:00.000Z", "minutes": 0}]');
INSERT INTO public.notices VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '4e1dd212-4dcd-5940-b043-d8a19c295abf', 1, 13, 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', '42b28257-b305-544b-99a7-bf369bb651fd', 'published', 'Day shift on Thu 7 Jan is published. You have 1 task: Muck at L4 Heading 12', NULL, 'ae94fcd0-0f0f-475a-91ad-3e8c3482c78e', '2027-01-07 08:00:00+00', NULL, NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '629a8613-d236-5cb9-88de-b6a3b743668b', 2, 17, 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', '42b28257-b305-544b-99a7-bf369bb651fd', 'moved', 'Muck at L4 Heading 12 moved to Boadi', 'b12b6558-8e45-4f7b-b0d6-b96068e95a5c', '9bb42725-1b08-478c-9c51-83bc8911b0d4', '2027-01-07 09:00:00+00', NULL, NULL, '{"qty": 8, "unit": "loads", "placeId": "4b69cac9-82bf-4bef-a209-fc1999a5c4c6", "activity": "muck", "targetQty": 20, "equipmentId": "3fdfc2b0-ce49-4078-b3b1-27e273182dda"}'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '80beb77f-83db-553e-880f-6b371f4d82cd', 1, 17, '3ac80928-6bbf-4024-abbf-35598725a7d4', '42b28257-b305-544b-99a7-bf369bb651fd', 'assigned', 'New task: Muck at L4 Heading 12', 'b12b6558-8e45-4f7b-b0d6-b96068e95a5c', '9bb42725-1b08-478c-9c51-83bc8911b0d4', '2027-01-07 09:00:00+00', NULL, NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '0b9ba456-07d1-5728-8988-6872601178d6', 2, 26, 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', 'a1f19ec5-fede-503f-a0c9-50d74c06c337', 'published', 'Day shift on Sun 10 Jan is published. You have 2 tasks, first Muck at L4 Heading 12', NULL, '0629e0d4-3ade-4b64-9cd4-1b0935c8e14d', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '0b5654ed-609b-5be3-9681-ff15002e9533', 2, 29, 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', 'a1f19ec5-fede-503f-a0c9-50d74c06c337', 'cancelled', 'Muck at L4 Heading 12 was cancelled', 'ad0d5aa5-ef25-4d8a-802f-1b132ec45c7e', '2332f512-806c-4c2a-bc06-66630bee73f8', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00', NULL, NULL);
INSERT INTO public.organizations VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '41ac9e60-dab4-44d8-b4a6-99943ad276fb', 1, 1, 'My mine', '2027-01-07 08:00:00+00');
INSERT INTO public.places VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '4b69cac9-82bf-4bef-a209-fc1999a5c4c6', 2, 15, '8f84d222-dc71-431d-8d4b-2d54d182a85c', 'L4 Heading 12', 'L4', 'heading', false, 'muck', '2027-01-07 08:00:00+00', '{"doneAt": null, "activity": "muck", "plannedAt": "2027-01-07T08:00:00.000Z", "startedAt": "2027-01-07T08:00:00.000Z"}', NULL);
INSERT INTO public.presence VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '3ac80928-6bbf-4024-abbf-35598725a7d4', '2027-01-07 10:30:00+00'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '4c0e06ec-298b-47bd-b1d2-4d3f7b61260f', '2027-01-10 08:30:00+00'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '8e7233af-992b-421d-a8cc-696349cf73ba', '2027-01-10 08:00:00+00'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', '2027-01-10 08:00:00+00');
INSERT INTO public.session_tokens VALUES
	('\xc55bf5b586b80bd0a66098793fc935d551d99c5e8077ac82394866a8e2e38208', '2f4ca614-7568-4251-a40e-2631459493fb', '2027-01-07 20:00:00+00', '\xb3a441c07ee9012b9c1a9770e6467861c5d96b112f1f44a07d65d8472e93df34', '2027-02-06 08:00:00+00', NULL),
	('\x4f229fd3093d8f4f5ea1829578a55dcc3c1231c10887aa9fee613b535bda8e15', 'f066ed00-8957-4a2a-94a1-65e78114c127', '2027-01-07 20:00:00+00', '\x2a21639ddf0450b021f604aeea5575c5e907eed95e09cd30e6fa5fc9641ea28a', '2027-02-06 08:00:00+00', NULL),
	('\x088b9d55ab55573560f1546cb086fcb4936484409d04bc2e4b979311db89d692', '92a5cd62-b702-4b12-8b8f-62c12fff16cb', '2027-01-07 20:00:00+00', '\xe7a57aebcdf66ae6d9a3b3dae3c50800812e7e42e4ad6eab19e83437889db09b', '2027-02-06 08:00:00+00', NULL),
	('\x70c2bcd68db48f6b032adf3cf1acb7f8701f0528869aad1c02b1435d5eb81b6d', 'a6298952-4551-408b-9af1-e1a5c0e943c6', '2027-01-07 20:00:00+00', '\x4ddc5c31317d36ca2a3d04f9905c68d5f62537ef43595fc6cbf0b95a1acfcc4b', '2027-02-06 08:00:00+00', NULL),
	('\x0b23e4061250a475abfc2a441b2c5a627806c904928c613fc26069d8f2d5f56a', '2f4ca614-7568-4251-a40e-2631459493fb', '2027-01-10 20:00:00+00', '\xace20f11770a2588d9fd56b5713ffdf7142c03e7095d2c10c42ab24e34f5f33c', '2027-02-09 08:00:00+00', '\xb3a441c07ee9012b9c1a9770e6467861c5d96b112f1f44a07d65d8472e93df34'),
	('\x333106713da83949aa7b025b905c55c0ceb9facc69e88204240c9524d0c4265f', 'f066ed00-8957-4a2a-94a1-65e78114c127', '2027-01-10 20:00:00+00', '\x59ddd49f8fc1f957f5af8bfb35fcd5e8f1e93ad961ff181d19e1a7075d0dbcea', '2027-02-09 08:00:00+00', '\x2a21639ddf0450b021f604aeea5575c5e907eed95e09cd30e6fa5fc9641ea28a'),
	('\xb64d59dd8aab19311036db464e1a17ccd881b5e94d5f69434bfeb2c6f117551b', 'ce940697-3b16-490e-bef4-828444ce4f4f', '2027-01-10 20:00:00+00', '\x571d9e138b19af41aad0b9871d2e65fc571791b344970ebd16f0fe106b5e739d', '2027-02-09 08:00:00+00', NULL);
INSERT INTO public.sessions VALUES
	('2f4ca614-7568-4251-a40e-2631459493fb', '41ac9e60-dab4-44d8-b4a6-99943ad276fb', '4c0e06ec-298b-47bd-b1d2-4d3f7b61260f', 'manager@mine-e89212.example'),
	('f066ed00-8957-4a2a-94a1-65e78114c127', '41ac9e60-dab4-44d8-b4a6-99943ad276fb', '8e7233af-992b-421d-a8cc-696349cf73ba', 'sena@mine-e89212.example'),
	('92a5cd62-b702-4b12-8b8f-62c12fff16cb', '41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', 'abena@mine-e89212.example'),
	('a6298952-4551-408b-9af1-e1a5c0e943c6', '41ac9e60-dab4-44d8-b4a6-99943ad276fb', '3ac80928-6bbf-4024-abbf-35598725a7d4', 'boadi@mine-e89212.example'),
	('ce940697-3b16-490e-bef4-828444ce4f4f', '41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', 'abena@mine-e89212.example');
INSERT INTO public.shift_figures VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'a1f19ec5-fede-503f-a0c9-50d74c06c337', 22, NULL, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'f58b8bc9-b464-5382-987d-8a7e7bf40ef8', 24, '{"shiftId":"f58b8bc9-b464-5382-987d-8a7e7bf40ef8","date":"2027-01-06","startAt":"2027-01-06T06:00:00.000Z","endAt":"2027-01-06T18:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":0,"elapsedMinutes":0,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '2c3926ba-9e67-52e1-9606-837cee6fc15a', 24, '{"shiftId":"2c3926ba-9e67-52e1-9606-837cee6fc15a","date":"2027-01-06","startAt":"2027-01-06T18:00:00.000Z","endAt":"2027-01-07T06:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":0,"elapsedMinutes":0,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '42b28257-b305-544b-99a7-bf369bb651fd', 24, '{"shiftId":"42b28257-b305-544b-99a7-bf369bb651fd","date":"2027-01-07","startAt":"2027-01-07T06:00:00.000Z","endAt":"2027-01-07T18:00:00.000Z","counts":true,"tonnes":120,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":1,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":30,"inUseMinutes":570,"attainment":[{"unit":"loads","actual":12,"target":20}],"delays":[{"category":"breakdown","minutes":450,"count":1}],"stages":[{"activity":"muck","minutes":0,"count":0,"waitMinutes":0,"waits":0}]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '043c2459-7f91-507c-89cb-eb9b63771e78', 24, '{"shiftId":"043c2459-7f91-507c-89cb-eb9b63771e78","date":"2027-01-07","startAt":"2027-01-07T18:00:00.000Z","endAt":"2027-01-08T06:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '0c95b031-0102-519f-9ac9-f3163e45c73b', 24, '{"shiftId":"0c95b031-0102-519f-9ac9-f3163e45c73b","date":"2027-01-08","startAt":"2027-01-08T06:00:00.000Z","endAt":"2027-01-08T18:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'c17188cc-a0f4-5e65-8d5e-5016f44b3d5f', 24, '{"shiftId":"c17188cc-a0f4-5e65-8d5e-5016f44b3d5f","date":"2027-01-08","startAt":"2027-01-08T18:00:00.000Z","endAt":"2027-01-09T06:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '40748440-70c7-5cf8-be5e-361a68594e65', 25, '{"shiftId":"40748440-70c7-5cf8-be5e-361a68594e65","date":"2027-01-09","startAt":"2027-01-09T06:00:00.000Z","endAt":"2027-01-09T18:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'f182e806-997f-55b4-a2f5-7ebdca1b5f42', 25, '{"shiftId":"f182e806-997f-55b4-a2f5-7ebdca1b5f42","date":"2027-01-09","startAt":"2027-01-09T18:00:00.000Z","endAt":"2027-01-10T06:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT);
INSERT INTO public.shifts VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'f58b8bc9-b464-5382-987d-8a7e7bf40ef8', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-06', '2027-01-06 06:00:00+00', '2027-01-06 18:00:00+00', 'closed', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '2c3926ba-9e67-52e1-9606-837cee6fc15a', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-06', '2027-01-06 18:00:00+00', '2027-01-07 06:00:00+00', 'closed', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '862f22fc-3cbd-59cf-b184-dee1cce581f0', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-10', '2027-01-10 18:00:00+00', '2027-01-11 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '79bc20d3-72bb-5a70-ab52-c59652286646', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-11', '2027-01-11 06:00:00+00', '2027-01-11 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '7bc15e9f-0680-5fa4-9b33-ab9bf20e257f', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-11', '2027-01-11 18:00:00+00', '2027-01-12 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '8279994c-00cb-5c14-8365-f877ac1c0a2d', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-12', '2027-01-12 06:00:00+00', '2027-01-12 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'b584b56b-8623-598b-8674-066f53e2a080', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-12', '2027-01-12 18:00:00+00', '2027-01-13 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'b09a75c4-0849-51b6-85bc-40afcb497d85', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-13', '2027-01-13 06:00:00+00', '2027-01-13 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '3ec48142-e5ff-5ed7-82af-9c1c09eafa70', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-13', '2027-01-13 18:00:00+00', '2027-01-14 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '7ea090d1-488b-575c-ab69-656d33cd4084', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-14', '2027-01-14 06:00:00+00', '2027-01-14 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '7c26ebc3-45c5-5d1e-9b8b-52de7248f125', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-14', '2027-01-14 18:00:00+00', '2027-01-15 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '62d547be-636d-5e5c-b4c0-93a9fefc0c05', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-15', '2027-01-15 06:00:00+00', '2027-01-15 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'ac98ae26-3ad4-5e19-ac38-739648e4e6bc', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-15', '2027-01-15 18:00:00+00', '2027-01-16 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '11bdd545-b311-5149-bbe2-5ee9f1161e98', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-16', '2027-01-16 06:00:00+00', '2027-01-16 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'cabb7391-a40d-5808-94a6-8c669dcdd480', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-16', '2027-01-16 18:00:00+00', '2027-01-17 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'dc7582e8-9394-551c-99b1-36b168cfaa26', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-17', '2027-01-17 06:00:00+00', '2027-01-17 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '7495f27c-b999-5de5-a2df-b1e9b372bc0e', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-17', '2027-01-17 18:00:00+00', '2027-01-18 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '1bae19de-ea09-51c8-9e40-bcf0741b6611', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-18', '2027-01-18 06:00:00+00', '2027-01-18 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'eee73222-2a07-5c88-bffd-ec95e58878ea', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-18', '2027-01-18 18:00:00+00', '2027-01-19 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '46e871bf-e7a5-5380-8dab-b1d87d7c5121', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-19', '2027-01-19 06:00:00+00', '2027-01-19 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '34effcb1-5018-5977-8429-118fe85a25c0', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-19', '2027-01-19 18:00:00+00', '2027-01-20 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '28d470b4-9c04-5269-bba8-c27c6b3b8c69', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-20', '2027-01-20 06:00:00+00', '2027-01-20 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'dbab041c-32d4-5052-9663-f89639584a83', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-20', '2027-01-20 18:00:00+00', '2027-01-21 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '2b144bfd-361b-50a4-a709-dd1bec2da9c8', 1, 1, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-21', '2027-01-21 06:00:00+00', '2027-01-21 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '42b28257-b305-544b-99a7-bf369bb651fd', 3, 22, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-07', '2027-01-07 06:00:00+00', '2027-01-07 18:00:00+00', 'closed', NULL, '2027-01-07 08:00:00+00'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '043c2459-7f91-507c-89cb-eb9b63771e78', 2, 22, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-07', '2027-01-07 18:00:00+00', '2027-01-08 06:00:00+00', 'closed', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '0c95b031-0102-519f-9ac9-f3163e45c73b', 2, 22, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-08', '2027-01-08 06:00:00+00', '2027-01-08 18:00:00+00', 'closed', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'c17188cc-a0f4-5e65-8d5e-5016f44b3d5f', 2, 22, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-08', '2027-01-08 18:00:00+00', '2027-01-09 06:00:00+00', 'closed', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '40748440-70c7-5cf8-be5e-361a68594e65', 2, 22, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-09', '2027-01-09 06:00:00+00', '2027-01-09 18:00:00+00', 'closed', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'f182e806-997f-55b4-a2f5-7ebdca1b5f42', 2, 22, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-09', '2027-01-09 18:00:00+00', '2027-01-10 06:00:00+00', 'closed', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'eeb2ad63-9313-5430-9e62-71339432f5af', 1, 22, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-21', '2027-01-21 18:00:00+00', '2027-01-22 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '0af82c8d-0b3d-5f99-8856-1465e97c3084', 1, 22, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-22', '2027-01-22 06:00:00+00', '2027-01-22 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'eaf79c31-16e4-5eef-a3f7-4612bffc4fb0', 1, 22, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-22', '2027-01-22 18:00:00+00', '2027-01-23 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'bd90bac7-c0b0-503e-b6b2-0739992bdec1', 1, 22, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-23', '2027-01-23 06:00:00+00', '2027-01-23 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '13904452-c589-5c92-8da7-e5859f22ec8a', 1, 22, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-23', '2027-01-23 18:00:00+00', '2027-01-24 06:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'f18eb622-c364-5d96-9c0e-86c11fd7679f', 1, 22, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-24', '2027-01-24 06:00:00+00', '2027-01-24 18:00:00+00', 'draft', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'a1f19ec5-fede-503f-a0c9-50d74c06c337', 2, 25, '8f84d222-dc71-431d-8d4b-2d54d182a85c', '2027-01-10', '2027-01-10 06:00:00+00', '2027-01-10 18:00:00+00', 'active', NULL, '2027-01-10 08:00:00+00');
INSERT INTO public.sign_in_codes OVERRIDING SYSTEM VALUE VALUES
	(5, 'abena@mine-e89212.example', '127.0.0.1', '\xcec24edc3d4d48ffc393d36516ab1db7dd3795b5bda5315784ab4bf4b5c8993e', '2027-01-10 08:00:00+00', 0, true);
INSERT INTO public.sync_heads VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 29, '079ef3a5b0353051', '2027-01-10 18:00:00+00');
INSERT INTO public.task_entries VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '03cda0fb-a4fd-4ed8-a70f-2460290cb7e7', 1, 15, 'b12b6558-8e45-4f7b-b0d6-b96068e95a5c', 'start', '2027-01-07 08:00:00+00', 2, 0, 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', '3fdfc2b0-ce49-4078-b3b1-27e273182dda', 'loader', 10, NULL, false, NULL, NULL, NULL, false, 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', false, false),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '89cd4338-53d8-4f46-8e06-1a8711f2943e', 1, 16, 'b12b6558-8e45-4f7b-b0d6-b96068e95a5c', 'progress', '2027-01-07 08:30:00+00', 4, 0, 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', '3fdfc2b0-ce49-4078-b3b1-27e273182dda', 'loader', 10, 8, false, NULL, NULL, NULL, false, 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', false, false),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '9bb42725-1b08-478c-9c51-83bc8911b0d4', 1, 17, 'b12b6558-8e45-4f7b-b0d6-b96068e95a5c', 'assign', '2027-01-07 09:00:00+00', 6, 0, NULL, NULL, NULL, NULL, NULL, false, NULL, NULL, '{"operatorId": {"to": "3ac80928-6bbf-4024-abbf-35598725a7d4", "from": "f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12"}}', false, '8e7233af-992b-421d-a8cc-696349cf73ba', false, false),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '9f96c94b-0e9b-4821-89ab-85477f7b975e', 1, 18, 'b12b6558-8e45-4f7b-b0d6-b96068e95a5c', 'resume', '2027-01-07 09:30:00+00', 8, 0, '3ac80928-6bbf-4024-abbf-35598725a7d4', '3fdfc2b0-ce49-4078-b3b1-27e273182dda', 'loader', 10, NULL, false, NULL, NULL, NULL, false, '3ac80928-6bbf-4024-abbf-35598725a7d4', false, false),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '3c7971dc-1578-4ae6-a308-1241a2c1c4ef', 1, 19, 'b12b6558-8e45-4f7b-b0d6-b96068e95a5c', 'progress', '2027-01-07 10:00:00+00', 10, 0, '3ac80928-6bbf-4024-abbf-35598725a7d4', '3fdfc2b0-ce49-4078-b3b1-27e273182dda', 'loader', 10, 4, false, NULL, NULL, NULL, false, '3ac80928-6bbf-4024-abbf-35598725a7d4', false, false),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '5358d7e8-8fcd-4f89-9d8f-eca425f42af1', 1, 20, 'b12b6558-8e45-4f7b-b0d6-b96068e95a5c', 'pause', '2027-01-07 10:30:00+00', 12, 0, '3ac80928-6bbf-4024-abbf-35598725a7d4', '3fdfc2b0-ce49-4078-b3b1-27e273182dda', 'loader', 10, NULL, false, 'breakdown', 'Burst hose', NULL, false, '3ac80928-6bbf-4024-abbf-35598725a7d4', false, false),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '2332f512-806c-4c2a-bc06-66630bee73f8', 1, 27, 'ad0d5aa5-ef25-4d8a-802f-1b132ec45c7e', 'cancel', '2027-01-10 08:00:00+00', 2, 0, NULL, NULL, NULL, NULL, NULL, false, NULL, NULL, NULL, false, '8e7233af-992b-421d-a8cc-696349cf73ba', false, false),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '1269f7af-dc02-43f5-9977-d02325d1fac1', 1, 28, 'ad0d5aa5-ef25-4d8a-802f-1b132ec45c7e', 'complete', '2027-01-10 08:00:00+00', 4, 0, 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', '3fdfc2b0-ce49-4078-b3b1-27e273182dda', 'loader', 10, 25, false, NULL, NULL, NULL, false, 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', false, true);
INSERT INTO public.tasks VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '761fdf25-f11a-4180-a519-ed7324e2e7b3', 1, 23, 'a1f19ec5-fede-503f-a0c9-50d74c06c337', '4b69cac9-82bf-4bef-a209-fc1999a5c4c6', 'muck', 8, 'loads', 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', '3fdfc2b0-ce49-4078-b3b1-27e273182dda', 3, false, 'planned', NULL, NULL, NULL, 0, NULL, NULL, NULL, '[]', '[]', NULL, NULL, '{}', 'b12b6558-8e45-4f7b-b0d6-b96068e95a5c', '{"done": false, "countedQty": 12}', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00', '8e7233af-992b-421d-a8cc-696349cf73ba', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'b12b6558-8e45-4f7b-b0d6-b96068e95a5c', 14, 22, '42b28257-b305-544b-99a7-bf369bb651fd', '4b69cac9-82bf-4bef-a209-fc1999a5c4c6', 'muck', 20, 'loads', '3ac80928-6bbf-4024-abbf-35598725a7d4', '3fdfc2b0-ce49-4078-b3b1-27e273182dda', 3, false, 'paused', 12, '2027-01-07 08:00:00+00', NULL, 120, NULL, '2027-01-07 10:30:00+00', 'shift_end', '[{"qty": 8, "starts": [{"at": "2027-01-07T08:00:00.000Z", "turn": 0, "equipmentId": "3fdfc2b0-ce49-4078-b3b1-27e273182dda"}], "minutes": 60, "operatorId": "f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12"}, {"qty": 4, "starts": [{"at": "2027-01-07T09:30:00.000Z", "turn": 0, "equipmentId": "3fdfc2b0-ce49-4078-b3b1-27e273182dda"}], "minutes": 60, "operatorId": "3ac80928-6bbf-4024-abbf-35598725a7d4"}]', '[{"to": "2027-01-07T18:00:00.000Z", "from": "2027-01-07T08:00:00.000Z", "equipmentId": "3fdfc2b0-ce49-4078-b3b1-27e273182dda"}]', '{"otherT": 120, "truckT": 0, "bareLoads": 0}', NULL, '{f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12}', NULL, NULL, '2027-01-07 08:00:00+00', '2027-01-07 10:30:00+00', '3ac80928-6bbf-4024-abbf-35598725a7d4', '2027-01-07 08:00:00+00', '2027-01-07 18:00:00+00'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'ad0d5aa5-ef25-4d8a-802f-1b132ec45c7e', 4, 28, 'a1f19ec5-fede-503f-a0c9-50d74c06c337', '4b69cac9-82bf-4bef-a209-fc1999a5c4c6', 'muck', 100, 't', 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', '3fdfc2b0-ce49-4078-b3b1-27e273182dda', 3, false, 'cancelled', NULL, NULL, '2027-01-10 08:00:00+00', 0, NULL, NULL, NULL, '[]', '[]', NULL, NULL, '{}', NULL, NULL, '2027-01-10 08:00:00.001+00', '2027-01-10 08:00:00+00', 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', NULL, NULL);
INSERT INTO public.users VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '4c0e06ec-298b-47bd-b1d2-4d3f7b61260f', 1, 1, 'manager@mine-e89212.example', 'Manager', 'manager', NULL, true, false, '2027-01-07 08:00:00+00'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '8e7233af-992b-421d-a8cc-696349cf73ba', 2, 3, 'sena@mine-e89212.example', 'Sena', 'supervisor', NULL, true, false, '2027-01-07 08:00:00+00'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', 2, 5, 'abena@mine-e89212.example', 'Abena', 'operator', NULL, true, false, '2027-01-07 08:00:00+00'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '3ac80928-6bbf-4024-abbf-35598725a7d4', 2, 7, 'boadi@mine-e89212.example', 'Boadi', 'operator', NULL, true, false, '2027-01-07 08:00:00+00'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'a4915966-a99b-4c71-af8b-7fd513fb5b83', 1, 11, 'kofi@mine.example', 'Kofi', 'operator', '803bc9f0-484d-4bcf-8310-a99c8a4875bf', true, true, NULL);
INSERT INTO public.verdicts VALUES
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '035a8fb0-3335-44f8-9cba-fba6766ec5b8', '4c0e06ec-298b-47bd-b1d2-4d3f7b61260f', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'f73adf1a-fc39-4bd0-82e3-2cf73a2df853', '4c0e06ec-298b-47bd-b1d2-4d3f7b61260f', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '4b686816-0b78-4380-bebf-e1da8f902237', '4c0e06ec-298b-47bd-b1d2-4d3f7b61260f', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '1f705530-4306-4bcb-b368-b07c696d552c', '4c0e06ec-298b-47bd-b1d2-4d3f7b61260f', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '875d43ee-361d-47b6-ac45-c9c25592e816', '4c0e06ec-298b-47bd-b1d2-4d3f7b61260f', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '91d99b24-84ce-4d30-9ed8-a483a9a59825', '4c0e06ec-298b-47bd-b1d2-4d3f7b61260f', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'ae595127-1261-4ad1-a50e-37caf4506060', '4c0e06ec-298b-47bd-b1d2-4d3f7b61260f', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '8dbfcebb-abbc-4c6c-8017-e9b3711d619b', '8e7233af-992b-421d-a8cc-696349cf73ba', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'ae94fcd0-0f0f-475a-91ad-3e8c3482c78e', '8e7233af-992b-421d-a8cc-696349cf73ba', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '42458686-60f7-4c1f-9b55-0ffd4fe3fe78', 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '03cda0fb-a4fd-4ed8-a70f-2460290cb7e7', 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '89cd4338-53d8-4f46-8e06-1a8711f2943e', 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '9bb42725-1b08-478c-9c51-83bc8911b0d4', '8e7233af-992b-421d-a8cc-696349cf73ba', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '9f96c94b-0e9b-4821-89ab-85477f7b975e', '3ac80928-6bbf-4024-abbf-35598725a7d4', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '3c7971dc-1578-4ae6-a308-1241a2c1c4ef', '3ac80928-6bbf-4024-abbf-35598725a7d4', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '5358d7e8-8fcd-4f89-9d8f-eca425f42af1', '3ac80928-6bbf-4024-abbf-35598725a7d4', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '6bed8e23-3bdd-4031-b5db-f98102959e42', '8e7233af-992b-421d-a8cc-696349cf73ba', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'fda438d3-ea4e-47f1-b9c3-8dd23cd46801', '8e7233af-992b-421d-a8cc-696349cf73ba', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '26a0d17c-b46a-46e5-8f14-9969d3eb452d', '8e7233af-992b-421d-a8cc-696349cf73ba', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '0629e0d4-3ade-4b64-9cd4-1b0935c8e14d', '8e7233af-992b-421d-a8cc-696349cf73ba', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '0e9849bd-5ad7-4616-8506-53a31fba2561', 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '2332f512-806c-4c2a-bc06-66630bee73f8', '8e7233af-992b-421d-a8cc-696349cf73ba', 'applied', NULL, NULL),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', '1269f7af-dc02-43f5-9977-d02325d1fac1', 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', 'conflict', 'task_cancelled', 'Task was cancelled by supervisor; your report was kept as a note'),
	('41ac9e60-dab4-44d8-b4a6-99943ad276fb', 'a863a8c9-4d87-4806-ae07-085142f79d5e', 'f93fac22-2e6c-4fd5-9c00-4f9e8eb2bd12', 'applied', NULL, NULL);
SELECT pg_catalog.setval('public.invitations_id_seq', 4, true);
SELECT pg_catalog.setval('public.migrations_id_seq', 3, true);
SELECT pg_catalog.setval('public.notice_pushes_id_seq', 1, false);
SELECT pg_catalog.setval('public.sign_in_codes_id_seq', 5, true);
ALTER TABLE ONLY public.attendance
    ADD CONSTRAINT attendance_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.commits
    ADD CONSTRAINT commits_pkey PRIMARY KEY (org_id, seq);
ALTER TABLE ONLY public.crews
    ADD CONSTRAINT crews_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.delays
    ADD CONSTRAINT delays_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.equipment_events
    ADD CONSTRAINT equipment_events_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.equipment
    ADD CONSTRAINT equipment_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.mines
    ADD CONSTRAINT mines_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.notice_pushes
    ADD CONSTRAINT notice_pushes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.organizations
    ADD CONSTRAINT organizations_org_id_id_key UNIQUE (org_id, id);
ALTER TABLE ONLY public.organizations
    ADD CONSTRAINT organizations_pkey PRIMARY KEY (org_id);
ALTER TABLE ONLY public.places
    ADD CONSTRAINT places_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.presence
    ADD CONSTRAINT presence_pkey PRIMARY KEY (org_id, user_id);
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_pkey PRIMARY KEY (token);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_refresh_hash_key UNIQUE (refresh_hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.shift_figures
    ADD CONSTRAINT shift_figures_pkey PRIMARY KEY (org_id, shift_id);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sync_heads
    ADD CONSTRAINT sync_heads_pkey PRIMARY KEY (org_id);
ALTER TABLE ONLY public.task_entries
    ADD CONSTRAINT task_entries_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_org_id_key UNIQUE (email, org_id) DEFERRABLE;
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.verdicts
    ADD CONSTRAINT verdicts_pkey PRIMARY KEY (item_id, org_id);
CREATE INDEX attendance_clock_ins_idx ON public.attendance USING gin (clock_ins jsonb_path_ops) WHERE (jsonb_array_length(clock_ins) > 1);
CREATE INDEX attendance_shift_id_idx ON public.attendance USING btree (shift_id);
CREATE INDEX attendance_user_id_idx ON public.attendance USING btree (user_id);
CREATE INDEX delays_equipment_id_idx ON public.delays USING btree (equipment_id);
CREATE INDEX delays_place_id_idx ON public.delays USING btree (place_id);
CREATE INDEX delays_reported_by_idx ON public.delays USING btree (reported_by);
CREATE INDEX delays_shift_id_idx ON public.delays USING btree (shift_id);
CREATE INDEX delays_task_id_idx ON public.delays USING btree (task_id);
CREATE INDEX equipment_events_equipment_id_at_turn_idx ON public.equipment_events USING btree (equipment_id, at, turn);
CREATE INDEX invitations_org_id_claimed_at_idx ON public.invitations USING btree (org_id, claimed_at);
CREATE UNIQUE INDEX invitations_org_id_user_id_email_idx ON public.invitations USING btree (org_id, user_id, email) WHERE (due_at IS NOT NULL);
CREATE INDEX notices_shift_id_idx ON public.notices USING btree (shift_id);
CREATE INDEX notices_task_id_idx ON public.notices USING btree (task_id) WHERE (task_id IS NOT NULL);
CREATE INDEX notices_user_id_idx ON public.notices USING btree (user_id);
CREATE INDEX push_tokens_session_id_idx ON public.push_tokens USING btree (session_id);
CREATE INDEX session_tokens_session_id_idx ON public.session_tokens USING btree (session_id);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX shifts_start_at_org_id_idx ON public.shifts USING btree (start_at, org_id);
CREATE INDEX sign_in_codes_address_idx ON public.sign_in_codes USING btree (address);
CREATE INDEX sign_in_codes_email_idx ON public.sign_in_codes USING btree (email);
CREATE INDEX task_entries_equipment_id_idx ON public.task_entries USING btree (equipment_id) WHERE (equipment_id IS NOT NULL);
CREATE INDEX task_entries_task_id_idx ON public.task_entries USING btree (task_id);
CREATE INDEX tasks_carried_from_id_idx ON public.tasks USING btree (carried_from_id) WHERE (carried_from_id IS NOT NULL);
CREATE INDEX tasks_equipment_id_idx ON public.tasks USING btree (equipment_id);
CREATE INDEX tasks_former_operator_ids_idx ON public.tasks USING gin (former_operator_ids) WHERE (former_operator_ids <> '{}'::uuid[]);
CREATE INDEX tasks_held_until_held_from_org_id_idx ON public.tasks USING btree (held_until, held_from, org_id) WHERE (held_until IS NOT NULL);
CREATE INDEX tasks_operator_id_idx ON public.tasks USING btree (operator_id);
CREATE INDEX tasks_place_id_idx ON public.tasks USING btree (place_id);
CREATE INDEX tasks_shift_id_idx ON public.tasks USING btree (shift_id);
CREATE UNIQUE INDEX users_one_membership ON public.users USING btree (email) WHERE (active AND (NOT invited));
ALTER TABLE ONLY public.attendance
    ADD CONSTRAINT attendance_org_id_shift_id_fkey FOREIGN KEY (org_id, shift_id) REFERENCES public.shifts(org_id, id);
ALTER TABLE ONLY public.attendance
    ADD CONSTRAINT attendance_org_id_user_id_fkey FOREIGN KEY (org_id, user_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.crews
    ADD CONSTRAINT crews_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organizations(org_id);
ALTER TABLE ONLY public.delays
    ADD CONSTRAINT delays_org_id_equipment_id_fkey FOREIGN KEY (org_id, equipment_id) REFERENCES public.equipment(org_id, id);
ALTER TABLE ONLY public.delays
    ADD CONSTRAINT delays_org_id_place_id_fkey FOREIGN KEY (org_id, place_id) REFERENCES public.places(org_id, id);
ALTER TABLE ONLY public.delays
    ADD CONSTRAINT delays_org_id_reported_by_fkey FOREIGN KEY (org_id, reported_by) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.delays
    ADD CONSTRAINT delays_org_id_shift_id_fkey FOREIGN KEY (org_id, shift_id) REFERENCES public.shifts(org_id, id);
ALTER TABLE ONLY public.delays
    ADD CONSTRAINT delays_org_id_task_id_fkey FOREIGN KEY (org_id, task_id) REFERENCES public.tasks(org_id, id);
ALTER TABLE ONLY public.equipment_events
    ADD CONSTRAINT equipment_events_org_id_equipment_id_fkey FOREIGN KEY (org_id, equipment_id) REFERENCES public.equipment(org_id, id);
ALTER TABLE ONLY public.equipment
    ADD CONSTRAINT equipment_org_id_mine_id_fkey FOREIGN KEY (org_id, mine_id) REFERENCES public.mines(org_id, id);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organizations(org_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.mines
    ADD CONSTRAINT mines_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organizations(org_id);
ALTER TABLE ONLY public.notice_pushes
    ADD CONSTRAINT notice_pushes_org_id_notice_id_fkey FOREIGN KEY (org_id, notice_id) REFERENCES public.notices(org_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_org_id_shift_id_fkey FOREIGN KEY (org_id, shift_id) REFERENCES public.shifts(org_id, id);
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_org_id_task_id_fkey FOREIGN KEY (org_id, task_id) REFERENCES public.tasks(org_id, id);
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_org_id_user_id_fkey FOREIGN KEY (org_id, user_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.places
    ADD CONSTRAINT places_org_id_mine_id_fkey FOREIGN KEY (org_id, mine_id) REFERENCES public.mines(org_id, id);
ALTER TABLE ONLY public.presence
    ADD CONSTRAINT presence_org_id_user_id_fkey FOREIGN KEY (org_id, user_id) REFERENCES public.users(org_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_org_id_user_id_fkey FOREIGN KEY (org_id, user_id) REFERENCES public.users(org_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shift_figures
    ADD CONSTRAINT shift_figures_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organizations(org_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_org_id_crew_id_fkey FOREIGN KEY (org_id, crew_id) REFERENCES public.crews(org_id, id);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_org_id_mine_id_fkey FOREIGN KEY (org_id, mine_id) REFERENCES public.mines(org_id, id);
ALTER TABLE ONLY public.sync_heads
    ADD CONSTRAINT sync_heads_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organizations(org_id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.task_entries
    ADD CONSTRAINT task_entries_org_id_task_id_fkey FOREIGN KEY (org_id, task_id) REFERENCES public.tasks(org_id, id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_org_id_carried_from_id_fkey FOREIGN KEY (org_id, carried_from_id) REFERENCES public.tasks(org_id, id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_org_id_equipment_id_fkey FOREIGN KEY (org_id, equipment_id) REFERENCES public.equipment(org_id, id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_org_id_operator_id_fkey FOREIGN KEY (org_id, operator_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_org_id_place_id_fkey FOREIGN KEY (org_id, place_id) REFERENCES public.places(org_id, id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_org_id_shift_id_fkey FOREIGN KEY (org_id, shift_id) REFERENCES public.shifts(org_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_org_id_crew_id_fkey FOREIGN KEY (org_id, crew_id) REFERENCES public.crews(org_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organizations(org_id);
