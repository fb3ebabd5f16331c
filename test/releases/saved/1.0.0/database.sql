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
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'd2aee6ba-c565-45d9-a554-17e465d2dd71', 2, 22, '84027e12-f1c4-4056-9fca-07b25818c302', 'a7baf7e8-c36d-5cef-bfb5-91c77d8e7b39', '2027-01-07 08:00:00+00', '2027-01-07 18:00:00+00', true, '[{"at": "2027-01-07T08:00:00.000Z", "id": "d2aee6ba-c565-45d9-a554-17e465d2dd71"}]');
INSERT INTO public.commits VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 1, 'a0b903d5c6d93588', '2027-01-07 08:00:00+00', '{"organization":["5daaca3d-8f78-4e99-8b91-947c512c170c"],"mine":["d929e54f-4530-46c0-826d-b70daf5e0cc2"],"user":["5f6fffe0-0eba-43ac-b3d5-bcee7b0817c3"],"shift":["025adbf0-f31a-5258-bf5e-915002413bf5","faea7790-5a05-5b1e-b91b-7a0c8bcabda4","a7baf7e8-c36d-5cef-bfb5-91c77d8e7b39","94a844b5-3093-5e3f-a3f0-960d8d311852","6253ab31-d044-5dda-a6a6-45d194544ee5","e19c264c-c4c9-58c4-a739-31b6cce0a37a","6ed58eea-7841-5ab2-9a32-64810e5120ca","ee7491f0-91fe-530c-b395-82884a5106eb","ba778a28-9a45-5dd3-add7-5c2fc3add217","c74d2c51-8b9c-54ce-b68e-f18ef8684aac","7649483c-6fd5-582e-9b4f-57fd6f2a0b2f","22fe8b5b-8891-5520-a307-8279bbffc00f","328f3b14-21ce-53f5-8c7c-5691629579c8","fb0fc33b-0865-5803-9c48-82cd69fda785","81057632-6694-5bc4-9ed2-97ba3be36ea1","0c018c5b-5c7d-520b-857d-397af11eec0f","f0893340-c18f-5148-b0f8-52df275d1eec","93ba5cd1-8d12-51b9-bcce-14043b5896d5","2b177a9f-e691-5caa-ba81-55b521651e89","e22698b6-7839-5962-92f2-dcad79d79ec6","8cd7b4f1-a9c1-568f-a0dd-79e16be61266","eea193e3-9ff2-526e-8865-320449021983","c410b87f-a837-5fee-9a9f-e33519c1ec2d","38a44ce4-6f46-5588-aea9-101ac3752264","9f6c740f-1228-5e5b-b211-c32671733a17","373f48f8-fe2b-592c-8b53-4cd4c9eb91ae","701f0dec-2c1b-5e6f-a843-7088e18725fe","9d6e69ee-f88a-5438-9108-6a961a5b04a4","3cbbaa78-a493-5aed-8368-36c914a50f59","38743c4f-1e17-5e55-9b81-178f53b548e2","93f3155b-fed4-52d8-906e-d9acbc5f5e45"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 2, 'ed12daf8e0e65229', '2027-01-07 08:00:00+00', '{"user":["c20524c2-6ee3-4ea7-8006-b96acf6d8707"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 3, 'cc47f8e11598e872', '2027-01-07 08:00:00+00', '{"user":["c20524c2-6ee3-4ea7-8006-b96acf6d8707"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 4, '4b664d0fd2e887a7', '2027-01-07 08:00:00+00', '{"user":["84027e12-f1c4-4056-9fca-07b25818c302"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 5, 'b0f33f3147f8fe3c', '2027-01-07 08:00:00+00', '{"user":["84027e12-f1c4-4056-9fca-07b25818c302"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 6, '19027c8e1290cc41', '2027-01-07 08:00:00+00', '{"user":["cd6afc16-1939-4f6c-9d53-17cb27e567a8"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 7, 'a6820f5c48261e5c', '2027-01-07 08:00:00+00', '{"user":["cd6afc16-1939-4f6c-9d53-17cb27e567a8"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 8, 'b7111b8324535284', '2027-01-07 08:00:00+00', '{"place":["cd02e46d-c707-41b0-9d76-1c7458875650"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 9, '93b20245c0e77a5d', '2027-01-07 08:00:00+00', '{"equipment":["118df0c9-48bf-49ef-929c-9059ac09ed3c"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 10, '31feaf368eaf5f54', '2027-01-07 08:00:00+00', '{"crew":["c1544699-2c24-46f3-8d3a-add495f02c35"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 11, '367240e206f3544b', '2027-01-07 08:00:00+00', '{"user":["374377b1-8853-4e45-8b3c-009dda5fecd3"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 12, '6415afb95e9ebb2b', '2027-01-07 08:00:00+00', '{"task":["251dc01a-3759-4e57-a659-d36d4bc02126"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 13, 'c65d1671f53069ba', '2027-01-07 08:00:00+00', '{"shift":["a7baf7e8-c36d-5cef-bfb5-91c77d8e7b39"],"notice":["8980ca94-54b4-5b55-bb6b-2d423190b16a"]}', NULL, '[{"operatorId":"84027e12-f1c4-4056-9fca-07b25818c302","entity":"task","id":"251dc01a-3759-4e57-a659-d36d4bc02126"}]'),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 14, 'c304b69e921eac39', '2027-01-07 08:00:00+00', '{"attendance":["d2aee6ba-c565-45d9-a554-17e465d2dd71"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 15, 'b4abe3420af3b9ec', '2027-01-07 08:00:00+00', '{"place":["cd02e46d-c707-41b0-9d76-1c7458875650"],"equipment":["118df0c9-48bf-49ef-929c-9059ac09ed3c"],"task":["251dc01a-3759-4e57-a659-d36d4bc02126"],"taskEntry":["8b6b05ab-05b0-4d5e-8760-2be2a0c7e106"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 16, 'ade45a108157c262', '2027-01-07 08:30:00+00', '{"task":["251dc01a-3759-4e57-a659-d36d4bc02126"],"taskEntry":["66533ee7-907a-48b5-8b59-93b97df4deee"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 17, '118000b1b6228b67', '2027-01-07 09:00:00+00', '{"task":["251dc01a-3759-4e57-a659-d36d4bc02126"],"taskEntry":["5459f7eb-d29e-4abe-941e-aa0c27550ba1"],"notice":["01f7aaf5-0a4b-519f-9694-31f7ddcf8a60","0f949e0d-fd71-52e6-bbfe-9c4b2dabc60d"]}', NULL, '[{"operatorId":"84027e12-f1c4-4056-9fca-07b25818c302","entity":"task","id":"251dc01a-3759-4e57-a659-d36d4bc02126"},{"operatorId":"cd6afc16-1939-4f6c-9d53-17cb27e567a8","entity":"task","id":"251dc01a-3759-4e57-a659-d36d4bc02126"}]'),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 18, 'c366ff9a5f9891fb', '2027-01-07 09:30:00+00', '{"task":["251dc01a-3759-4e57-a659-d36d4bc02126"],"taskEntry":["19cdba82-2fa7-49fc-b884-e5f2b664b508"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 19, '471097fe0d203a2f', '2027-01-07 10:00:00+00', '{"task":["251dc01a-3759-4e57-a659-d36d4bc02126"],"taskEntry":["12cbdf0c-dfbe-42a4-b797-206c2259e42c"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 20, '12fe410ce58e620b', '2027-01-07 10:30:00+00', '{"equipment":["118df0c9-48bf-49ef-929c-9059ac09ed3c"],"equipmentEvent":["adace87a-90d6-5e11-9759-5a8273972118"],"task":["251dc01a-3759-4e57-a659-d36d4bc02126"],"taskEntry":["092613b7-dd87-4b16-b2ca-1ec703e04c2d"],"delay":["c5259415-ff79-5554-8651-b7da75f0b057"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 21, '6b2f391b1f601199', '2027-01-07 11:00:00+00', '{"equipment":["118df0c9-48bf-49ef-929c-9059ac09ed3c"],"equipmentEvent":["50e74170-78f1-412a-9782-e808cb03234d"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 22, 'b77d3cb7470a835a', '2027-01-10 08:00:00+00', '{"equipment":["118df0c9-48bf-49ef-929c-9059ac09ed3c"],"shift":["a7baf7e8-c36d-5cef-bfb5-91c77d8e7b39","94a844b5-3093-5e3f-a3f0-960d8d311852","6253ab31-d044-5dda-a6a6-45d194544ee5","e19c264c-c4c9-58c4-a739-31b6cce0a37a","6ed58eea-7841-5ab2-9a32-64810e5120ca","ee7491f0-91fe-530c-b395-82884a5106eb","0dc6166a-aa72-51f3-a0ad-1ead03fa2a0a","e39abd33-9d5b-5b6f-86b8-8ae68ff7c587","ce139567-f507-5720-9d6e-f979482b4bdc","0fadc4d6-fa7f-5c7c-9f37-ddf8b4701953","83850578-a0b2-50ca-938e-91ba591d0d59","8139cdee-a1c1-517c-bb37-d7f783951668"],"task":["251dc01a-3759-4e57-a659-d36d4bc02126"],"delay":["c5259415-ff79-5554-8651-b7da75f0b057"],"attendance":["d2aee6ba-c565-45d9-a554-17e465d2dd71"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 23, '9afb853b399b81e1', '2027-01-10 08:00:00+00', '{"task":["042835c7-59f5-4c4d-873d-e1890503642c"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 24, '99d8b07f118f2720', '2027-01-10 08:00:00+00', '{"task":["56db4235-bccb-4f99-a48c-e15855904640"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 25, 'bcbfb40e610a80ad', '2027-01-10 08:00:00+00', '{"shift":["ba778a28-9a45-5dd3-add7-5c2fc3add217"],"notice":["48c6e37d-d954-5866-975d-ede3b8fde63e"]}', NULL, '[{"operatorId":"84027e12-f1c4-4056-9fca-07b25818c302","entity":"task","id":"042835c7-59f5-4c4d-873d-e1890503642c"},{"operatorId":"84027e12-f1c4-4056-9fca-07b25818c302","entity":"task","id":"56db4235-bccb-4f99-a48c-e15855904640"}]'),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 26, '9ea533a6f94b9541', '2027-01-10 08:00:00+00', '{"notice":["48c6e37d-d954-5866-975d-ede3b8fde63e"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 27, '2444b347d05d81b1', '2027-01-10 08:00:00+00', '{"equipment":["118df0c9-48bf-49ef-929c-9059ac09ed3c"],"task":["56db4235-bccb-4f99-a48c-e15855904640"],"taskEntry":["c6f92c17-b75c-4b89-9f9d-57a135ba00e1"],"notice":["49aa8477-e559-5b1c-860a-951463129983"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 28, '9c1305adfe62b1d8', '2027-01-10 08:00:00+00', '{"task":["56db4235-bccb-4f99-a48c-e15855904640"],"taskEntry":["4c9510df-8deb-4f96-b357-d04f3d4a7225"]}', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 29, '1ea54b652f15a9a4', '2027-01-10 08:00:00+00', '{"notice":["49aa8477-e559-5b1c-860a-951463129983"]}', NULL, NULL);
INSERT INTO public.crews VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'c1544699-2c24-46f3-8d3a-add495f02c35', 1, 10, 'A crew');
INSERT INTO public.delays VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'c5259415-ff79-5554-8651-b7da75f0b057', 2, 22, 'a7baf7e8-c36d-5cef-bfb5-91c77d8e7b39', '251dc01a-3759-4e57-a659-d36d4bc02126', '092613b7-dd87-4b16-b2ca-1ec703e04c2d', '118df0c9-48bf-49ef-929c-9059ac09ed3c', 'cd02e46d-c707-41b0-9d76-1c7458875650', 'breakdown', 'Burst hose', '2027-01-07 10:30:00+00', '2027-01-07 18:00:00+00', 'cd6afc16-1939-4f6c-9d53-17cb27e567a8');
INSERT INTO public.equipment VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '118df0c9-48bf-49ef-929c-9059ac09ed3c', 6, 27, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', 'LD-01', 'loader', 10, false, 'available', NULL, '2027-01-07 11:00:00+00', '50e74170-78f1-412a-9782-e808cb03234d', '2027-01-07 08:00:00+00', '[]');
INSERT INTO public.equipment_events VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'adace87a-90d6-5e11-9759-5a8273972118', 1, 20, '118df0c9-48bf-49ef-929c-9059ac09ed3c', 'down', 'Burst hose', '2027-01-07 10:30:00+00', 0, 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '50e74170-78f1-412a-9782-e808cb03234d', 1, 21, '118df0c9-48bf-49ef-929c-9059ac09ed3c', 'available', NULL, '2027-01-07 11:00:00+00', 0, 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', NULL, NULL, NULL);
INSERT INTO public.migrations VALUES
	(1, '1799280000000_records', '2027-01-07 19:28:59.794887'),
	(2, '1799280000001_sync', '2027-01-07 19:28:59.794887'),
	(3, '1799280000002_sign-in', '2027-01-07 19:28:59.794887');
INSERT INTO public.mines VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'd929e54f-4530-46c0-826d-b70daf5e0cc2', 2, 1, 'My mine', 'UTC', '{06:00,18:00}', 12, '[{"from": "2026-01-01T00:00:00.000Z", "minutes": 0}]');
INSERT INTO public.notices VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '8980ca94-54b4-5b55-bb6b-2d423190b16a', 1, 13, '84027e12-f1c4-4056-9fca-07b25818c302', 'a7baf7e8-c36d-5cef-bfb5-91c77d8e7b39', 'published', 'Day shift on Thu 7 Jan is published. You have 1 task: Muck at L4 Heading 12', NULL, '0dede05a-3604-48a9-a503-ba5ee991e343', '2027-01-07 08:00:00+00', NULL, NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '01f7aaf5-0a4b-519f-9694-31f7ddcf8a60', 2, 17, '84027e12-f1c4-4056-9fca-07b25818c302', 'a7baf7e8-c36d-5cef-bfb5-91c77d8e7b39', 'moved', 'Muck at L4 Heading 12 moved to Boadi', '251dc01a-3759-4e57-a659-d36d4bc02126', '5459f7eb-d29e-4abe-941e-aa0c27550ba1', '2027-01-07 09:00:00+00', NULL, NULL, '{"qty": 8, "unit": "loads", "placeId": "cd02e46d-c707-41b0-9d76-1c7458875650", "activity": "muck", "targetQty": 20, "equipmentId": "118df0c9-48bf-49ef-929c-9059ac09ed3c"}'),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '0f949e0d-fd71-52e6-bbfe-9c4b2dabc60d', 1, 17, 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', 'a7baf7e8-c36d-5cef-bfb5-91c77d8e7b39', 'assigned', 'New task: Muck at L4 Heading 12', '251dc01a-3759-4e57-a659-d36d4bc02126', '5459f7eb-d29e-4abe-941e-aa0c27550ba1', '2027-01-07 09:00:00+00', NULL, NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '48c6e37d-d954-5866-975d-ede3b8fde63e', 2, 26, '84027e12-f1c4-4056-9fca-07b25818c302', 'ba778a28-9a45-5dd3-add7-5c2fc3add217', 'published', 'Day shift on Sun 10 Jan is published. You have 2 tasks, first Muck at L4 Heading 12', NULL, '6da0cc96-9828-4edc-8f39-eaeac3268946', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '49aa8477-e559-5b1c-860a-951463129983', 2, 29, '84027e12-f1c4-4056-9fca-07b25818c302', 'ba778a28-9a45-5dd3-add7-5c2fc3add217', 'cancelled', 'Muck at L4 Heading 12 was cancelled', '56db4235-bccb-4f99-a48c-e15855904640', 'c6f92c17-b75c-4b89-9f9d-57a135ba00e1', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00', NULL, NULL);
INSERT INTO public.organizations VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '5daaca3d-8f78-4e99-8b91-947c512c170c', 1, 1, 'My mine', '2027-01-07 08:00:00+00');
INSERT INTO public.places VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'cd02e46d-c707-41b0-9d76-1c7458875650', 2, 15, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', 'L4 Heading 12', 'L4', 'heading', false, 'muck', '2027-01-07 08:00:00+00', '{"doneAt": null, "activity": "muck", "plannedAt": "2027-01-07T08:00:00.000Z", "startedAt": "2027-01-07T08:00:00.000Z"}', NULL);
INSERT INTO public.presence VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '5f6fffe0-0eba-43ac-b3d5-bcee7b0817c3', '2027-01-10 08:30:00+00'),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '84027e12-f1c4-4056-9fca-07b25818c302', '2027-01-10 08:00:00+00'),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', '2027-01-10 08:00:00+00'),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', '2027-01-07 10:30:00+00');
INSERT INTO public.session_tokens VALUES
	('\x012c0307045c05d73b19323da6089f16de4d1ab5dcfdd0da7d007e53165c3995', '8c53c974-658c-458b-b2b6-60ec4841a0b8', '2027-01-07 20:00:00+00', '\xe695e380d876ab8143b283636821878714d9e713988952be5f87156b39edb622', '2027-02-06 08:00:00+00', NULL),
	('\xee1e9b52d35d2b4b9106d8b8e89e3f620ba35406d0dec9685be17f515cac94c9', 'b8f67cb0-f027-4cb4-b7ab-2dc6c1b90ea5', '2027-01-07 20:00:00+00', '\xd4a0afccc5ed991847c927b8fca3184451839571115c35cd3cc7ed0a924f5c0e', '2027-02-06 08:00:00+00', NULL),
	('\x2c88f35fd8bb0f64b171d44de134d12fc6c02b37c856ba421303df644e87c0c8', '633da773-40e3-4625-8050-8eab9108a614', '2027-01-07 20:00:00+00', '\xaeea22bc50caab67b189a58037df5022efbe98782857a5cbbf9709915b18619c', '2027-02-06 08:00:00+00', NULL),
	('\x42439392942f621eb4cf8d98350a2949d323a9ff5d374e004606020f83fcc3c5', '04d2ee64-cad6-482e-8adb-7f6a5a81b2b8', '2027-01-07 20:00:00+00', '\x39aaaf11ec8a8374bf6af3383b6dee28cbb9ddd0794e73e3922d4c88c094b060', '2027-02-06 08:00:00+00', NULL),
	('\x4a7a80d4157c17e337430121c4c2b1e7c4b283c5c51797ac568dbc6e06b75431', '8c53c974-658c-458b-b2b6-60ec4841a0b8', '2027-01-10 20:00:00+00', '\x691de513f96221d9f3fd5545ab063d1b5b607da87ec8b97988cd287fa303ae1d', '2027-02-09 08:00:00+00', '\xe695e380d876ab8143b283636821878714d9e713988952be5f87156b39edb622'),
	('\x363224d34d62fa2ddbf4aebe4a8094fc389b4220bc44950b2d732240a9567b48', 'b8f67cb0-f027-4cb4-b7ab-2dc6c1b90ea5', '2027-01-10 20:00:00+00', '\xf1fc8c86a91747a073716f60bf67739fade77f98556ef1bfe803e9221167d72f', '2027-02-09 08:00:00+00', '\xd4a0afccc5ed991847c927b8fca3184451839571115c35cd3cc7ed0a924f5c0e'),
	('\x9711be1bef8892a3aa0788612a3de2af7a60a3fc3eb530b33da9a85969cbc1d6', '916903c9-4a0e-4240-8814-ad389f8f0cbc', '2027-01-10 20:00:00+00', '\x52e6019281e63c53a13be05a0a6de0bdf8620cbed6397c1ace0bc58063c5e5c6', '2027-02-09 08:00:00+00', NULL);
INSERT INTO public.sessions VALUES
	('8c53c974-658c-458b-b2b6-60ec4841a0b8', '5daaca3d-8f78-4e99-8b91-947c512c170c', '5f6fffe0-0eba-43ac-b3d5-bcee7b0817c3', 'manager@mine-b488f8.example'),
	('b8f67cb0-f027-4cb4-b7ab-2dc6c1b90ea5', '5daaca3d-8f78-4e99-8b91-947c512c170c', 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', 'sena@mine-b488f8.example'),
	('633da773-40e3-4625-8050-8eab9108a614', '5daaca3d-8f78-4e99-8b91-947c512c170c', '84027e12-f1c4-4056-9fca-07b25818c302', 'abena@mine-b488f8.example'),
	('04d2ee64-cad6-482e-8adb-7f6a5a81b2b8', '5daaca3d-8f78-4e99-8b91-947c512c170c', 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', 'boadi@mine-b488f8.example'),
	('916903c9-4a0e-4240-8814-ad389f8f0cbc', '5daaca3d-8f78-4e99-8b91-947c512c170c', '84027e12-f1c4-4056-9fca-07b25818c302', 'abena@mine-b488f8.example');
INSERT INTO public.shift_figures VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'ba778a28-9a45-5dd3-add7-5c2fc3add217', 22, NULL, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'a7baf7e8-c36d-5cef-bfb5-91c77d8e7b39', 29, '{"shiftId":"a7baf7e8-c36d-5cef-bfb5-91c77d8e7b39","date":"2027-01-07","startAt":"2027-01-07T06:00:00.000Z","endAt":"2027-01-07T18:00:00.000Z","counts":true,"tonnes":120,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":1,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":30,"inUseMinutes":570,"attainment":[{"unit":"loads","actual":12,"target":20}],"delays":[{"category":"breakdown","minutes":450,"count":1}],"stages":[{"activity":"muck","minutes":0,"count":0,"waitMinutes":0,"waits":0}]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '94a844b5-3093-5e3f-a3f0-960d8d311852', 29, '{"shiftId":"94a844b5-3093-5e3f-a3f0-960d8d311852","date":"2027-01-07","startAt":"2027-01-07T18:00:00.000Z","endAt":"2027-01-08T06:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '6253ab31-d044-5dda-a6a6-45d194544ee5', 29, '{"shiftId":"6253ab31-d044-5dda-a6a6-45d194544ee5","date":"2027-01-08","startAt":"2027-01-08T06:00:00.000Z","endAt":"2027-01-08T18:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'e19c264c-c4c9-58c4-a739-31b6cce0a37a', 29, '{"shiftId":"e19c264c-c4c9-58c4-a739-31b6cce0a37a","date":"2027-01-08","startAt":"2027-01-08T18:00:00.000Z","endAt":"2027-01-09T06:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '6ed58eea-7841-5ab2-9a32-64810e5120ca', 29, '{"shiftId":"6ed58eea-7841-5ab2-9a32-64810e5120ca","date":"2027-01-09","startAt":"2027-01-09T06:00:00.000Z","endAt":"2027-01-09T18:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'ee7491f0-91fe-530c-b395-82884a5106eb', 29, '{"shiftId":"ee7491f0-91fe-530c-b395-82884a5106eb","date":"2027-01-09","startAt":"2027-01-09T18:00:00.000Z","endAt":"2027-01-10T06:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '025adbf0-f31a-5258-bf5e-915002413bf5', 29, '{"shiftId":"025adbf0-f31a-5258-bf5e-915002413bf5","date":"2027-01-06","startAt":"2027-01-06T06:00:00.000Z","endAt":"2027-01-06T18:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":0,"elapsedMinutes":0,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'faea7790-5a05-5b1e-b91b-7a0c8bcabda4', 29, '{"shiftId":"faea7790-5a05-5b1e-b91b-7a0c8bcabda4","date":"2027-01-06","startAt":"2027-01-06T18:00:00.000Z","endAt":"2027-01-07T06:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":0,"elapsedMinutes":0,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT);
INSERT INTO public.shifts VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '025adbf0-f31a-5258-bf5e-915002413bf5', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-06', '2027-01-06 06:00:00+00', '2027-01-06 18:00:00+00', 'closed', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'faea7790-5a05-5b1e-b91b-7a0c8bcabda4', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-06', '2027-01-06 18:00:00+00', '2027-01-07 06:00:00+00', 'closed', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'c74d2c51-8b9c-54ce-b68e-f18ef8684aac', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-10', '2027-01-10 18:00:00+00', '2027-01-11 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '7649483c-6fd5-582e-9b4f-57fd6f2a0b2f', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-11', '2027-01-11 06:00:00+00', '2027-01-11 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '22fe8b5b-8891-5520-a307-8279bbffc00f', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-11', '2027-01-11 18:00:00+00', '2027-01-12 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '328f3b14-21ce-53f5-8c7c-5691629579c8', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-12', '2027-01-12 06:00:00+00', '2027-01-12 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'fb0fc33b-0865-5803-9c48-82cd69fda785', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-12', '2027-01-12 18:00:00+00', '2027-01-13 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '81057632-6694-5bc4-9ed2-97ba3be36ea1', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-13', '2027-01-13 06:00:00+00', '2027-01-13 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '0c018c5b-5c7d-520b-857d-397af11eec0f', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-13', '2027-01-13 18:00:00+00', '2027-01-14 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'f0893340-c18f-5148-b0f8-52df275d1eec', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-14', '2027-01-14 06:00:00+00', '2027-01-14 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '93ba5cd1-8d12-51b9-bcce-14043b5896d5', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-14', '2027-01-14 18:00:00+00', '2027-01-15 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '2b177a9f-e691-5caa-ba81-55b521651e89', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-15', '2027-01-15 06:00:00+00', '2027-01-15 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'e22698b6-7839-5962-92f2-dcad79d79ec6', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-15', '2027-01-15 18:00:00+00', '2027-01-16 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '8cd7b4f1-a9c1-568f-a0dd-79e16be61266', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-16', '2027-01-16 06:00:00+00', '2027-01-16 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'eea193e3-9ff2-526e-8865-320449021983', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-16', '2027-01-16 18:00:00+00', '2027-01-17 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'c410b87f-a837-5fee-9a9f-e33519c1ec2d', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-17', '2027-01-17 06:00:00+00', '2027-01-17 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '38a44ce4-6f46-5588-aea9-101ac3752264', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-17', '2027-01-17 18:00:00+00', '2027-01-18 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '9f6c740f-1228-5e5b-b211-c32671733a17', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-18', '2027-01-18 06:00:00+00', '2027-01-18 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '373f48f8-fe2b-592c-8b53-4cd4c9eb91ae', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-18', '2027-01-18 18:00:00+00', '2027-01-19 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '701f0dec-2c1b-5e6f-a843-7088e18725fe', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-19', '2027-01-19 06:00:00+00', '2027-01-19 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '9d6e69ee-f88a-5438-9108-6a961a5b04a4', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-19', '2027-01-19 18:00:00+00', '2027-01-20 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '3cbbaa78-a493-5aed-8368-36c914a50f59', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-20', '2027-01-20 06:00:00+00', '2027-01-20 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '38743c4f-1e17-5e55-9b81-178f53b548e2', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-20', '2027-01-20 18:00:00+00', '2027-01-21 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '93f3155b-fed4-52d8-906e-d9acbc5f5e45', 1, 1, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-21', '2027-01-21 06:00:00+00', '2027-01-21 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'a7baf7e8-c36d-5cef-bfb5-91c77d8e7b39', 3, 22, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-07', '2027-01-07 06:00:00+00', '2027-01-07 18:00:00+00', 'closed', NULL, '2027-01-07 08:00:00+00'),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '94a844b5-3093-5e3f-a3f0-960d8d311852', 2, 22, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-07', '2027-01-07 18:00:00+00', '2027-01-08 06:00:00+00', 'closed', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '6253ab31-d044-5dda-a6a6-45d194544ee5', 2, 22, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-08', '2027-01-08 06:00:00+00', '2027-01-08 18:00:00+00', 'closed', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'e19c264c-c4c9-58c4-a739-31b6cce0a37a', 2, 22, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-08', '2027-01-08 18:00:00+00', '2027-01-09 06:00:00+00', 'closed', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '6ed58eea-7841-5ab2-9a32-64810e5120ca', 2, 22, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-09', '2027-01-09 06:00:00+00', '2027-01-09 18:00:00+00', 'closed', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'ee7491f0-91fe-530c-b395-82884a5106eb', 2, 22, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-09', '2027-01-09 18:00:00+00', '2027-01-10 06:00:00+00', 'closed', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '0dc6166a-aa72-51f3-a0ad-1ead03fa2a0a', 1, 22, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-21', '2027-01-21 18:00:00+00', '2027-01-22 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'e39abd33-9d5b-5b6f-86b8-8ae68ff7c587', 1, 22, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-22', '2027-01-22 06:00:00+00', '2027-01-22 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'ce139567-f507-5720-9d6e-f979482b4bdc', 1, 22, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-22', '2027-01-22 18:00:00+00', '2027-01-23 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '0fadc4d6-fa7f-5c7c-9f37-ddf8b4701953', 1, 22, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-23', '2027-01-23 06:00:00+00', '2027-01-23 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '83850578-a0b2-50ca-938e-91ba591d0d59', 1, 22, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-23', '2027-01-23 18:00:00+00', '2027-01-24 06:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '8139cdee-a1c1-517c-bb37-d7f783951668', 1, 22, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-24', '2027-01-24 06:00:00+00', '2027-01-24 18:00:00+00', 'draft', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'ba778a28-9a45-5dd3-add7-5c2fc3add217', 2, 25, 'd929e54f-4530-46c0-826d-b70daf5e0cc2', '2027-01-10', '2027-01-10 06:00:00+00', '2027-01-10 18:00:00+00', 'active', NULL, '2027-01-10 08:00:00+00');
INSERT INTO public.sign_in_codes OVERRIDING SYSTEM VALUE VALUES
	(5, 'abena@mine-b488f8.example', '127.0.0.1', '\x132fcfaf3ff56f62447f167b47124b2b4d0bb9ac66c19f0fe994381ba46798d4', '2027-01-10 08:00:00+00', 0, true);
INSERT INTO public.sync_heads VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 29, '1ea54b652f15a9a4', '2027-01-10 18:00:00+00');
INSERT INTO public.task_entries VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '8b6b05ab-05b0-4d5e-8760-2be2a0c7e106', 1, 15, '251dc01a-3759-4e57-a659-d36d4bc02126', 'start', '2027-01-07 08:00:00+00', 2, 0, '84027e12-f1c4-4056-9fca-07b25818c302', '118df0c9-48bf-49ef-929c-9059ac09ed3c', 'loader', 10, NULL, false, NULL, NULL, NULL, false, '84027e12-f1c4-4056-9fca-07b25818c302', false, false),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '66533ee7-907a-48b5-8b59-93b97df4deee', 1, 16, '251dc01a-3759-4e57-a659-d36d4bc02126', 'progress', '2027-01-07 08:30:00+00', 4, 0, '84027e12-f1c4-4056-9fca-07b25818c302', '118df0c9-48bf-49ef-929c-9059ac09ed3c', 'loader', 10, 8, false, NULL, NULL, NULL, false, '84027e12-f1c4-4056-9fca-07b25818c302', false, false),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '5459f7eb-d29e-4abe-941e-aa0c27550ba1', 1, 17, '251dc01a-3759-4e57-a659-d36d4bc02126', 'assign', '2027-01-07 09:00:00+00', 6, 0, NULL, NULL, NULL, NULL, NULL, false, NULL, NULL, '{"operatorId": {"to": "cd6afc16-1939-4f6c-9d53-17cb27e567a8", "from": "84027e12-f1c4-4056-9fca-07b25818c302"}}', false, 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', false, false),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '19cdba82-2fa7-49fc-b884-e5f2b664b508', 1, 18, '251dc01a-3759-4e57-a659-d36d4bc02126', 'resume', '2027-01-07 09:30:00+00', 8, 0, 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', '118df0c9-48bf-49ef-929c-9059ac09ed3c', 'loader', 10, NULL, false, NULL, NULL, NULL, false, 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', false, false),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '12cbdf0c-dfbe-42a4-b797-206c2259e42c', 1, 19, '251dc01a-3759-4e57-a659-d36d4bc02126', 'progress', '2027-01-07 10:00:00+00', 10, 0, 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', '118df0c9-48bf-49ef-929c-9059ac09ed3c', 'loader', 10, 4, false, NULL, NULL, NULL, false, 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', false, false),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '092613b7-dd87-4b16-b2ca-1ec703e04c2d', 1, 20, '251dc01a-3759-4e57-a659-d36d4bc02126', 'pause', '2027-01-07 10:30:00+00', 12, 0, 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', '118df0c9-48bf-49ef-929c-9059ac09ed3c', 'loader', 10, NULL, false, 'breakdown', 'Burst hose', NULL, false, 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', false, false),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'c6f92c17-b75c-4b89-9f9d-57a135ba00e1', 1, 27, '56db4235-bccb-4f99-a48c-e15855904640', 'cancel', '2027-01-10 08:00:00+00', 2, 0, NULL, NULL, NULL, NULL, NULL, false, NULL, NULL, NULL, false, 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', false, false),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '4c9510df-8deb-4f96-b357-d04f3d4a7225', 1, 28, '56db4235-bccb-4f99-a48c-e15855904640', 'complete', '2027-01-10 08:00:00+00', 4, 0, '84027e12-f1c4-4056-9fca-07b25818c302', '118df0c9-48bf-49ef-929c-9059ac09ed3c', 'loader', 10, 25, false, NULL, NULL, NULL, false, '84027e12-f1c4-4056-9fca-07b25818c302', false, true);
INSERT INTO public.tasks VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '042835c7-59f5-4c4d-873d-e1890503642c', 1, 23, 'ba778a28-9a45-5dd3-add7-5c2fc3add217', 'cd02e46d-c707-41b0-9d76-1c7458875650', 'muck', 8, 'loads', '84027e12-f1c4-4056-9fca-07b25818c302', '118df0c9-48bf-49ef-929c-9059ac09ed3c', 3, false, 'planned', NULL, NULL, NULL, 0, NULL, NULL, NULL, '[]', '[]', NULL, NULL, '{}', '251dc01a-3759-4e57-a659-d36d4bc02126', '{"done": false, "countedQty": 12}', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00', 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '56db4235-bccb-4f99-a48c-e15855904640', 4, 28, 'ba778a28-9a45-5dd3-add7-5c2fc3add217', 'cd02e46d-c707-41b0-9d76-1c7458875650', 'muck', 100, 't', '84027e12-f1c4-4056-9fca-07b25818c302', '118df0c9-48bf-49ef-929c-9059ac09ed3c', 3, false, 'cancelled', NULL, NULL, '2027-01-10 08:00:00+00', 0, NULL, NULL, NULL, '[]', '[]', NULL, NULL, '{}', NULL, NULL, '2027-01-10 08:00:00.001+00', '2027-01-10 08:00:00+00', '84027e12-f1c4-4056-9fca-07b25818c302', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '251dc01a-3759-4e57-a659-d36d4bc02126', 14, 22, 'a7baf7e8-c36d-5cef-bfb5-91c77d8e7b39', 'cd02e46d-c707-41b0-9d76-1c7458875650', 'muck', 20, 'loads', 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', '118df0c9-48bf-49ef-929c-9059ac09ed3c', 3, false, 'paused', 12, '2027-01-07 08:00:00+00', NULL, 120, NULL, '2027-01-07 10:30:00+00', 'shift_end', '[{"qty": 8, "starts": [{"at": "2027-01-07T08:00:00.000Z", "turn": 0, "equipmentId": "118df0c9-48bf-49ef-929c-9059ac09ed3c"}], "minutes": 60, "operatorId": "84027e12-f1c4-4056-9fca-07b25818c302"}, {"qty": 4, "starts": [{"at": "2027-01-07T09:30:00.000Z", "turn": 0, "equipmentId": "118df0c9-48bf-49ef-929c-9059ac09ed3c"}], "minutes": 60, "operatorId": "cd6afc16-1939-4f6c-9d53-17cb27e567a8"}]', '[{"to": "2027-01-07T18:00:00.000Z", "from": "2027-01-07T08:00:00.000Z", "equipmentId": "118df0c9-48bf-49ef-929c-9059ac09ed3c"}]', '{"otherT": 120, "truckT": 0, "bareLoads": 0}', NULL, '{84027e12-f1c4-4056-9fca-07b25818c302}', NULL, NULL, '2027-01-07 08:00:00+00', '2027-01-07 10:30:00+00', 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', '2027-01-07 08:00:00+00', '2027-01-07 18:00:00+00');
INSERT INTO public.users VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '5f6fffe0-0eba-43ac-b3d5-bcee7b0817c3', 1, 1, 'manager@mine-b488f8.example', 'Manager', 'manager', NULL, true, false, '2027-01-07 08:00:00+00'),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', 2, 3, 'sena@mine-b488f8.example', 'Sena', 'supervisor', NULL, true, false, '2027-01-07 08:00:00+00'),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '84027e12-f1c4-4056-9fca-07b25818c302', 2, 5, 'abena@mine-b488f8.example', 'Abena', 'operator', NULL, true, false, '2027-01-07 08:00:00+00'),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', 2, 7, 'boadi@mine-b488f8.example', 'Boadi', 'operator', NULL, true, false, '2027-01-07 08:00:00+00'),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '374377b1-8853-4e45-8b3c-009dda5fecd3', 1, 11, 'kofi@mine.example', 'Kofi', 'operator', 'c1544699-2c24-46f3-8d3a-add495f02c35', true, true, NULL);
INSERT INTO public.verdicts VALUES
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'e97fd94e-b894-48c9-bada-fcf160499020', '5f6fffe0-0eba-43ac-b3d5-bcee7b0817c3', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'df25e267-7bc0-48e8-90b6-2c2bff554548', '5f6fffe0-0eba-43ac-b3d5-bcee7b0817c3', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'cbcbdd5b-e8e2-44a0-99d3-61672cd03fd7', '5f6fffe0-0eba-43ac-b3d5-bcee7b0817c3', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '81ebbf37-e666-4179-884f-ce85cb992638', '5f6fffe0-0eba-43ac-b3d5-bcee7b0817c3', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '5a7c008d-68b3-45c1-9a85-37d403f540f7', '5f6fffe0-0eba-43ac-b3d5-bcee7b0817c3', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'a3ade405-f10f-4ced-9e40-9def416e5299', '5f6fffe0-0eba-43ac-b3d5-bcee7b0817c3', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'b43c7dcf-bd14-4dfb-be01-d42ea1571b92', '5f6fffe0-0eba-43ac-b3d5-bcee7b0817c3', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '3e62f888-5f82-4a57-8e11-2b9cad078f96', 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '0dede05a-3604-48a9-a503-ba5ee991e343', 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'a78d63b7-9ed2-4b0c-8ca4-bd0d562778f3', '84027e12-f1c4-4056-9fca-07b25818c302', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '8b6b05ab-05b0-4d5e-8760-2be2a0c7e106', '84027e12-f1c4-4056-9fca-07b25818c302', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '66533ee7-907a-48b5-8b59-93b97df4deee', '84027e12-f1c4-4056-9fca-07b25818c302', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '5459f7eb-d29e-4abe-941e-aa0c27550ba1', 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '19cdba82-2fa7-49fc-b884-e5f2b664b508', 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '12cbdf0c-dfbe-42a4-b797-206c2259e42c', 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '092613b7-dd87-4b16-b2ca-1ec703e04c2d', 'cd6afc16-1939-4f6c-9d53-17cb27e567a8', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '89fa9106-f7a0-4418-bbd1-f401136ce4ff', 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '66988f36-048e-4ef9-914a-d3c1affe1f32', 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '73a1c347-3ea7-439d-a8c2-6fde8bdb7e3c', 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '6da0cc96-9828-4edc-8f39-eaeac3268946', 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '2f415369-69d6-4c4d-a930-4d74f670cb8e', '84027e12-f1c4-4056-9fca-07b25818c302', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', 'c6f92c17-b75c-4b89-9f9d-57a135ba00e1', 'c20524c2-6ee3-4ea7-8006-b96acf6d8707', 'applied', NULL, NULL),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '4c9510df-8deb-4f96-b357-d04f3d4a7225', '84027e12-f1c4-4056-9fca-07b25818c302', 'conflict', 'task_cancelled', 'Task was cancelled by supervisor; your report was kept as a note'),
	('5daaca3d-8f78-4e99-8b91-947c512c170c', '0024f61c-a7d1-43ea-92af-9168ebad4658', '84027e12-f1c4-4056-9fca-07b25818c302', 'applied', NULL, NULL);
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
