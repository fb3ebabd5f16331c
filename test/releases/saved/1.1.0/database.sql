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
ALTER TABLE ONLY public.commits ALTER COLUMN changed SET STORAGE EXTERNAL;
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
COMMENT ON TABLE public.verdicts IS 'The answers to Outbox items. An applied step may have only its row in task_entries, under the same id.';
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.attendance VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'cd66f9f3-fcc1-41b9-a66f-5b115e437f64', 2, 22, '1dc88bbe-284a-4f71-9f37-d65e9d2de314', '2dee1967-ab33-5d07-811c-19acc298c27c', '2027-01-07 08:00:00+00', '2027-01-07 18:00:00+00', true, '[{"at": "2027-01-07T08:00:00.000Z", "id": "cd66f9f3-fcc1-41b9-a66f-5b115e437f64"}]');
INSERT INTO public.commits VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 1, '841c66788a63dd7c', '2027-01-07 08:00:00+00', '{"organization":["3acc4b71-a30a-4387-b093-a5abd2b61174"],"mine":["b13e92e6-ae97-4169-a30d-71d4ddb2ad28"],"user":["c89a385c-c878-4d1b-8ebe-b7e2d5f6c0ed"],"shift":["763eeb71-d824-5a8c-bf78-313836a0c908","4ca12871-fef8-5f7f-a282-4e503c919588","2dee1967-ab33-5d07-811c-19acc298c27c","592db1db-9ed0-5931-9ac5-92b9031b404d","a73dccb9-2630-5875-b66f-1bcb67d2082f","68432bdf-3a9d-5f87-bdfa-06e245920897","7f42b465-5ad0-5b31-8f2c-b6d37f66243d","ec1b2e1c-b34b-543b-91d1-ada363563ad7","c7829ec9-069d-5bff-80ef-a00cb904b1b3","68c58b6e-08c1-5a01-8a0d-04fa14eb9c47","5da9cd46-bf97-54ca-aedd-d92b83a9e4bd","23d4f085-12a9-5261-a1fa-ac12556e9c88","42e5bd99-ae45-5940-8f82-3b8b7200c1f7","f9156df9-a6f8-5ba6-bb2c-c9a73f2200a6","c8b353bf-d2c5-5681-b5c9-f09c9f2bdbd7","bb21f516-5791-5352-83f0-c8a0fb94aa6a","0245a57f-fe3e-5122-a833-92b331c7a802","62c5324e-166d-56d6-b586-0362135540ec","57f44a2a-544a-5683-a0ce-c2adeb326466","07611d5b-eff3-5462-a5df-22912205820f","5158d674-572e-5b2e-aa62-db9c1fcdfada","260cd6df-288a-51dc-9fb4-0232336376c2","cc7f9bed-7ec5-5b97-b963-666b1c887a9a","d6044401-1791-54e0-a936-3cdfb1fff39e","e5818613-89b4-5942-8d3e-d4a23d284f98","f2230a12-04e4-5305-ab77-3dee81610217","0fd674a4-f38d-585a-b326-8e60b8e20e66","2e400ff8-67fc-54c7-81a9-8ec4fde93138","80031075-f919-5cbb-beba-d2ed07db6dac","1078d9a3-8718-5872-b354-ae699e0d2047","2842345b-747c-5494-9774-67a8c24faca4"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 2, '4dbc4d25c8d76cae', '2027-01-07 08:00:00+00', '{"user":["fb407fe6-1ff6-4e02-a5c1-98f2634f4800"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 3, '1d6094461945ea08', '2027-01-07 08:00:00+00', '{"user":["fb407fe6-1ff6-4e02-a5c1-98f2634f4800"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 4, '2c0f1a1a52af434d', '2027-01-07 08:00:00+00', '{"user":["1dc88bbe-284a-4f71-9f37-d65e9d2de314"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 5, '9e365f05c8552baa', '2027-01-07 08:00:00+00', '{"user":["1dc88bbe-284a-4f71-9f37-d65e9d2de314"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 6, 'e9726265901213e3', '2027-01-07 08:00:00+00', '{"user":["e02a1a24-e46b-4f48-862e-a39f259df49f"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 7, '6b7410e3d1f61fd9', '2027-01-07 08:00:00+00', '{"user":["e02a1a24-e46b-4f48-862e-a39f259df49f"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 8, 'e8ae259ebc87f05b', '2027-01-07 08:00:00+00', '{"place":["966e995d-1254-4955-ac1d-50e6cdc2b0e7"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 9, 'f4a2ac91d43cbf9d', '2027-01-07 08:00:00+00', '{"equipment":["f969f310-002e-4306-8a3d-c8ded249560e"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 10, 'c1a0288f81c294dc', '2027-01-07 08:00:00+00', '{"crew":["55315de2-e8d6-4ff7-887c-21605e5c3f1a"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 11, '1f5dfbd1b9a8ddfd', '2027-01-07 08:00:00+00', '{"user":["dd1c8c12-6d49-4678-8e36-406178a54741"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 12, '6c6d2f47f35011cf', '2027-01-07 08:00:00+00', '{"task":["e1b2bfb3-24d2-4b82-bece-7b7479ab6c26"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 13, '0bba9da768a070fc', '2027-01-07 08:00:00+00', '{"shift":["2dee1967-ab33-5d07-811c-19acc298c27c"],"notice":["6bb114b3-69b7-591a-bc9a-22448457110f"]}', NULL, '[{"operatorId":"1dc88bbe-284a-4f71-9f37-d65e9d2de314","entity":"task","id":"e1b2bfb3-24d2-4b82-bece-7b7479ab6c26"}]'),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 14, '9577233e52305848', '2027-01-07 08:00:00+00', '{"attendance":["cd66f9f3-fcc1-41b9-a66f-5b115e437f64"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 15, 'ab5ccdce87e791ae', '2027-01-07 08:00:00+00', '{"place":["966e995d-1254-4955-ac1d-50e6cdc2b0e7"],"equipment":["f969f310-002e-4306-8a3d-c8ded249560e"],"task":["e1b2bfb3-24d2-4b82-bece-7b7479ab6c26"],"taskEntry":["4e00cd62-044b-4d8f-aed1-484d624b3e31"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 16, '1eecce7107e6a305', '2027-01-07 08:30:00+00', '{"task":["e1b2bfb3-24d2-4b82-bece-7b7479ab6c26"],"taskEntry":["79ce5b5b-b61c-4087-afe9-e3240c5cc4e8"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 17, '0c0555d7933d9afb', '2027-01-07 09:00:00+00', '{"task":["e1b2bfb3-24d2-4b82-bece-7b7479ab6c26"],"taskEntry":["fef42cce-e558-470f-b5fc-96bcf1a216f6"],"notice":["eafc41b4-e259-5f36-a97c-0a33bcf91943","cf6c6103-4db0-5b30-858c-7f7f61619855"]}', NULL, '[{"operatorId":"1dc88bbe-284a-4f71-9f37-d65e9d2de314","entity":"task","id":"e1b2bfb3-24d2-4b82-bece-7b7479ab6c26"},{"operatorId":"e02a1a24-e46b-4f48-862e-a39f259df49f","entity":"task","id":"e1b2bfb3-24d2-4b82-bece-7b7479ab6c26"}]'),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 18, '3264375bdc2853ec', '2027-01-07 09:30:00+00', '{"task":["e1b2bfb3-24d2-4b82-bece-7b7479ab6c26"],"taskEntry":["4485a688-6fe0-4115-81f5-6b90b42b3618"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 19, 'fc791feefc8efb79', '2027-01-07 10:00:00+00', '{"task":["e1b2bfb3-24d2-4b82-bece-7b7479ab6c26"],"taskEntry":["8d98856e-8776-4c42-aa3b-acc47de35904"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 20, '4a7f74201375d509', '2027-01-07 10:30:00+00', '{"equipment":["f969f310-002e-4306-8a3d-c8ded249560e"],"equipmentEvent":["284512bb-f8e9-5fae-960d-aa417f22f335"],"task":["e1b2bfb3-24d2-4b82-bece-7b7479ab6c26"],"taskEntry":["cb8d01fa-17c3-4a14-ac14-3db210c0485c"],"delay":["b7fb8f5d-b737-5a20-9717-bd123d833c96"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 21, '324028013290ace1', '2027-01-07 11:00:00+00', '{"equipment":["f969f310-002e-4306-8a3d-c8ded249560e"],"equipmentEvent":["03b2516b-e54a-4fbe-83d8-51d086d02051"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 22, 'df3394a555c05808', '2027-01-10 08:00:00+00', '{"equipment":["f969f310-002e-4306-8a3d-c8ded249560e"],"shift":["2dee1967-ab33-5d07-811c-19acc298c27c","592db1db-9ed0-5931-9ac5-92b9031b404d","a73dccb9-2630-5875-b66f-1bcb67d2082f","68432bdf-3a9d-5f87-bdfa-06e245920897","7f42b465-5ad0-5b31-8f2c-b6d37f66243d","ec1b2e1c-b34b-543b-91d1-ada363563ad7","a25aa652-94c2-538d-ad0b-104374180654","b142af30-4583-5025-a4c6-a268828d65ed","ba7642eb-ed01-55d2-bd9c-251ca04fa927","c6ea5154-3a2a-5ea8-a94e-42cef4b48a08","49a70747-6743-57c0-8276-001e9cc3b01d","69def8d9-2d72-55ea-9d96-935ca8f5fa3f"],"task":["e1b2bfb3-24d2-4b82-bece-7b7479ab6c26"],"delay":["b7fb8f5d-b737-5a20-9717-bd123d833c96"],"attendance":["cd66f9f3-fcc1-41b9-a66f-5b115e437f64"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 23, 'a9faaac360eb3df8', '2027-01-10 08:00:00+00', '{"task":["2154dae8-6303-42f3-ba13-4479e2ad7426"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 24, '3b0561a2d311d19c', '2027-01-10 08:00:00+00', '{"task":["73ed5123-244e-44b5-b9fd-0ef55d1fa7fe"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 25, '7f05a5b3d1b9e9f3', '2027-01-10 08:00:00+00', '{"shift":["c7829ec9-069d-5bff-80ef-a00cb904b1b3"],"notice":["8fd491b9-2801-5cc3-8950-df08b1472749"]}', NULL, '[{"operatorId":"1dc88bbe-284a-4f71-9f37-d65e9d2de314","entity":"task","id":"2154dae8-6303-42f3-ba13-4479e2ad7426"},{"operatorId":"1dc88bbe-284a-4f71-9f37-d65e9d2de314","entity":"task","id":"73ed5123-244e-44b5-b9fd-0ef55d1fa7fe"}]'),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 26, 'fadd043944c2824c', '2027-01-10 08:00:00+00', '{"notice":["8fd491b9-2801-5cc3-8950-df08b1472749"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 27, '0efba82a40581407', '2027-01-10 08:00:00+00', '{"equipment":["f969f310-002e-4306-8a3d-c8ded249560e"],"task":["73ed5123-244e-44b5-b9fd-0ef55d1fa7fe"],"taskEntry":["8bbc4a70-960a-40f7-bd01-6fddf74f9352"],"notice":["03970337-5ed9-57b0-9ad8-05e6d813c7ad"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 28, 'dd470885e76c203c', '2027-01-10 08:00:00+00', '{"task":["73ed5123-244e-44b5-b9fd-0ef55d1fa7fe"],"taskEntry":["dfabbe0e-0730-4315-88a6-de07ec7f9660"]}', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 29, 'f73bf78a0ee42240', '2027-01-10 08:00:00+00', '{"notice":["03970337-5ed9-57b0-9ad8-05e6d813c7ad"]}', NULL, NULL);
INSERT INTO public.crews VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '55315de2-e8d6-4ff7-887c-21605e5c3f1a', 1, 10, 'A crew');
INSERT INTO public.delays VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'b7fb8f5d-b737-5a20-9717-bd123d833c96', 2, 22, '2dee1967-ab33-5d07-811c-19acc298c27c', 'e1b2bfb3-24d2-4b82-bece-7b7479ab6c26', 'cb8d01fa-17c3-4a14-ac14-3db210c0485c', 'f969f310-002e-4306-8a3d-c8ded249560e', '966e995d-1254-4955-ac1d-50e6cdc2b0e7', 'breakdown', 'Burst hose', '2027-01-07 10:30:00+00', '2027-01-07 18:00:00+00', 'e02a1a24-e46b-4f48-862e-a39f259df49f');
INSERT INTO public.equipment VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'f969f310-002e-4306-8a3d-c8ded249560e', 6, 27, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', 'LD-01', 'loader', 10, false, 'available', NULL, '2027-01-07 11:00:00+00', '03b2516b-e54a-4fbe-83d8-51d086d02051', '2027-01-07 08:00:00+00', '[]');
INSERT INTO public.equipment_events VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '284512bb-f8e9-5fae-960d-aa417f22f335', 1, 20, 'f969f310-002e-4306-8a3d-c8ded249560e', 'down', 'Burst hose', '2027-01-07 10:30:00+00', 0, 'e02a1a24-e46b-4f48-862e-a39f259df49f', 'e02a1a24-e46b-4f48-862e-a39f259df49f', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '03b2516b-e54a-4fbe-83d8-51d086d02051', 1, 21, 'f969f310-002e-4306-8a3d-c8ded249560e', 'available', NULL, '2027-01-07 11:00:00+00', 0, 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', NULL, NULL, NULL);
INSERT INTO public.migrations VALUES
	(1, '1799280000000_records', '2027-01-07 23:05:01.512386'),
	(2, '1799280000001_sync', '2027-01-07 23:05:01.512386'),
	(3, '1799280000002_sign-in', '2027-01-07 23:05:01.512386'),
	(4, '1799360000000_lighter-commits', '2027-01-07 23:05:01.512386');
INSERT INTO public.mines VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', 2, 1, 'My mine', 'UTC', '{06:00,18:00}', 12, '[{"from": "2026-01-01T00:00:00.000Z", "minutes": 0}]');
INSERT INTO public.notices VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '6bb114b3-69b7-591a-bc9a-22448457110f', 1, 13, '1dc88bbe-284a-4f71-9f37-d65e9d2de314', '2dee1967-ab33-5d07-811c-19acc298c27c', 'published', 'Day shift on Thu 7 Jan is published. You have 1 task: Muck at L4 Heading 12', NULL, 'da70c829-e2a9-40ca-b2eb-017cba1ae125', '2027-01-07 08:00:00+00', NULL, NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'eafc41b4-e259-5f36-a97c-0a33bcf91943', 2, 17, '1dc88bbe-284a-4f71-9f37-d65e9d2de314', '2dee1967-ab33-5d07-811c-19acc298c27c', 'moved', 'Muck at L4 Heading 12 moved to Boadi', 'e1b2bfb3-24d2-4b82-bece-7b7479ab6c26', 'fef42cce-e558-470f-b5fc-96bcf1a216f6', '2027-01-07 09:00:00+00', NULL, NULL, '{"qty": 8, "unit": "loads", "placeId": "966e995d-1254-4955-ac1d-50e6cdc2b0e7", "activity": "muck", "targetQty": 20, "equipmentId": "f969f310-002e-4306-8a3d-c8ded249560e"}'),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'cf6c6103-4db0-5b30-858c-7f7f61619855', 1, 17, 'e02a1a24-e46b-4f48-862e-a39f259df49f', '2dee1967-ab33-5d07-811c-19acc298c27c', 'assigned', 'New task: Muck at L4 Heading 12', 'e1b2bfb3-24d2-4b82-bece-7b7479ab6c26', 'fef42cce-e558-470f-b5fc-96bcf1a216f6', '2027-01-07 09:00:00+00', NULL, NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '8fd491b9-2801-5cc3-8950-df08b1472749', 2, 26, '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 'c7829ec9-069d-5bff-80ef-a00cb904b1b3', 'published', 'Day shift on Sun 10 Jan is published. You have 2 tasks, first Muck at L4 Heading 12', NULL, '44385220-2433-4e7b-a371-a7bfd6281fb7', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '03970337-5ed9-57b0-9ad8-05e6d813c7ad', 2, 29, '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 'c7829ec9-069d-5bff-80ef-a00cb904b1b3', 'cancelled', 'Muck at L4 Heading 12 was cancelled', '73ed5123-244e-44b5-b9fd-0ef55d1fa7fe', '8bbc4a70-960a-40f7-bd01-6fddf74f9352', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00', NULL, NULL);
INSERT INTO public.organizations VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '3acc4b71-a30a-4387-b093-a5abd2b61174', 1, 1, 'My mine', '2027-01-07 08:00:00+00');
INSERT INTO public.places VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '966e995d-1254-4955-ac1d-50e6cdc2b0e7', 2, 15, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', 'L4 Heading 12', 'L4', 'heading', false, 'muck', '2027-01-07 08:00:00+00', '{"doneAt": null, "activity": "muck", "plannedAt": "2027-01-07T08:00:00.000Z", "startedAt": "2027-01-07T08:00:00.000Z"}', NULL);
INSERT INTO public.presence VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '1dc88bbe-284a-4f71-9f37-d65e9d2de314', '2027-01-10 08:00:00+00'),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'c89a385c-c878-4d1b-8ebe-b7e2d5f6c0ed', '2027-01-10 08:30:00+00'),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'e02a1a24-e46b-4f48-862e-a39f259df49f', '2027-01-07 10:30:00+00'),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', '2027-01-10 08:00:00+00');
INSERT INTO public.session_tokens VALUES
	('\x89d0b9b975aa017d52eb7b4323f844f524fa94d376273f4ae0db7f81ba969f4d', '5611688b-6cbe-4a02-bd70-450c39c49a73', '2027-01-07 20:00:00+00', '\x50d14d8317f36d300fc9e2b76116bad07fd99a7f4408f03f7f68a40a7e311ffb', '2027-02-06 08:00:00+00', NULL),
	('\x96e4664ace8510c3159d67f72e3b7f118dbe19002fb8cf3ec4410d2ebb101bc2', '2143dee0-76d0-4639-a6e9-427788a6d11b', '2027-01-07 20:00:00+00', '\x1c011634465f0c886e42643237d765b3c47e6e1adfcd50a41ba1273f2ba38e17', '2027-02-06 08:00:00+00', NULL),
	('\x7a31bcf2b360ca167107c2149b9f4dcc99d1f2cba94d4c0f290db614dd17b6ca', '2773d276-d753-4aaf-b4f1-d0fdb2cabdbc', '2027-01-07 20:00:00+00', '\x44ba006fd04b3be3e4a65545c1debd71c745070087de2610b8935c05945a6b99', '2027-02-06 08:00:00+00', NULL),
	('\x799451272f699aff84dff72d31c9df4af4fb56ec4a2d79ff0d1ca4202d63cdff', '6da6810d-6d0b-4cf1-adf5-855e87877fea', '2027-01-07 20:00:00+00', '\xe166a8e8700af9b0705d6d374b2f75c16679a77e68853f32982c682448f0bcf0', '2027-02-06 08:00:00+00', NULL),
	('\x9c6f5dec8dddde516ace78da20b2868a5579553f3bfda55a9afbc433a436129c', '5611688b-6cbe-4a02-bd70-450c39c49a73', '2027-01-10 20:00:00+00', '\x7a3e689c4d45dbb939d8bc4e2465e2357101af0cd58a011456b3e87e75d97302', '2027-02-09 08:00:00+00', '\x50d14d8317f36d300fc9e2b76116bad07fd99a7f4408f03f7f68a40a7e311ffb'),
	('\x2c667079bdb88eac2a1e2490f291693be4fe1adb4b4d3147e01a06010b28b19c', '2143dee0-76d0-4639-a6e9-427788a6d11b', '2027-01-10 20:00:00+00', '\x0169476ada772766be68bf2c263c9a4d4589b6a34e035cf5b70423a2029b7a4b', '2027-02-09 08:00:00+00', '\x1c011634465f0c886e42643237d765b3c47e6e1adfcd50a41ba1273f2ba38e17'),
	('\x3bf8513eb983e4ed7c84b95261f3caddce690a4b962cba4d3334d084302bcfac', 'ddedfbf9-eb06-4840-acae-f8f3acbf51e7', '2027-01-10 20:00:00+00', '\x41c90b63f9bb530ff6c6705fd0e5e473a7af30ddbde70649b97b61560de89ab7', '2027-02-09 08:00:00+00', NULL);
INSERT INTO public.sessions VALUES
	('5611688b-6cbe-4a02-bd70-450c39c49a73', '3acc4b71-a30a-4387-b093-a5abd2b61174', 'c89a385c-c878-4d1b-8ebe-b7e2d5f6c0ed', 'manager@mine-7cf00f.example'),
	('2143dee0-76d0-4639-a6e9-427788a6d11b', '3acc4b71-a30a-4387-b093-a5abd2b61174', 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', 'sena@mine-7cf00f.example'),
	('2773d276-d753-4aaf-b4f1-d0fdb2cabdbc', '3acc4b71-a30a-4387-b093-a5abd2b61174', '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 'abena@mine-7cf00f.example'),
	('6da6810d-6d0b-4cf1-adf5-855e87877fea', '3acc4b71-a30a-4387-b093-a5abd2b61174', 'e02a1a24-e46b-4f48-862e-a39f259df49f', 'boadi@mine-7cf00f.example'),
	('ddedfbf9-eb06-4840-acae-f8f3acbf51e7', '3acc4b71-a30a-4387-b093-a5abd2b61174', '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 'abena@mine-7cf00f.example');
INSERT INTO public.shift_figures VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'c7829ec9-069d-5bff-80ef-a00cb904b1b3', 22, NULL, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '2dee1967-ab33-5d07-811c-19acc298c27c', 29, '{"shiftId":"2dee1967-ab33-5d07-811c-19acc298c27c","date":"2027-01-07","startAt":"2027-01-07T06:00:00.000Z","endAt":"2027-01-07T18:00:00.000Z","counts":true,"tonnes":120,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":1,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":30,"inUseMinutes":570,"attainment":[{"unit":"loads","actual":12,"target":20}],"delays":[{"category":"breakdown","minutes":450,"count":1}],"stages":[{"activity":"muck","minutes":0,"count":0,"waitMinutes":0,"waits":0}]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '592db1db-9ed0-5931-9ac5-92b9031b404d', 29, '{"shiftId":"592db1db-9ed0-5931-9ac5-92b9031b404d","date":"2027-01-07","startAt":"2027-01-07T18:00:00.000Z","endAt":"2027-01-08T06:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'a73dccb9-2630-5875-b66f-1bcb67d2082f', 29, '{"shiftId":"a73dccb9-2630-5875-b66f-1bcb67d2082f","date":"2027-01-08","startAt":"2027-01-08T06:00:00.000Z","endAt":"2027-01-08T18:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '68432bdf-3a9d-5f87-bdfa-06e245920897', 29, '{"shiftId":"68432bdf-3a9d-5f87-bdfa-06e245920897","date":"2027-01-08","startAt":"2027-01-08T18:00:00.000Z","endAt":"2027-01-09T06:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '7f42b465-5ad0-5b31-8f2c-b6d37f66243d', 29, '{"shiftId":"7f42b465-5ad0-5b31-8f2c-b6d37f66243d","date":"2027-01-09","startAt":"2027-01-09T06:00:00.000Z","endAt":"2027-01-09T18:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'ec1b2e1c-b34b-543b-91d1-ada363563ad7', 29, '{"shiftId":"ec1b2e1c-b34b-543b-91d1-ada363563ad7","date":"2027-01-09","startAt":"2027-01-09T18:00:00.000Z","endAt":"2027-01-10T06:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":720,"elapsedMinutes":720,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '763eeb71-d824-5a8c-bf78-313836a0c908', 29, '{"shiftId":"763eeb71-d824-5a8c-bf78-313836a0c908","date":"2027-01-06","startAt":"2027-01-06T06:00:00.000Z","endAt":"2027-01-06T18:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":0,"elapsedMinutes":0,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '4ca12871-fef8-5f7f-a282-4e503c919588', 29, '{"shiftId":"4ca12871-fef8-5f7f-a282-4e503c919588","date":"2027-01-06","startAt":"2027-01-06T18:00:00.000Z","endAt":"2027-01-07T06:00:00.000Z","counts":false,"tonnes":0,"bareLoads":0,"metres":0,"tasksDone":0,"tasksPlanned":0,"tasksCancelled":0,"shiftMinutes":0,"elapsedMinutes":0,"downMinutes":0,"inUseMinutes":0,"attainment":[],"delays":[],"stages":[]}', DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT);
INSERT INTO public.shifts VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '763eeb71-d824-5a8c-bf78-313836a0c908', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-06', '2027-01-06 06:00:00+00', '2027-01-06 18:00:00+00', 'closed', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '4ca12871-fef8-5f7f-a282-4e503c919588', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-06', '2027-01-06 18:00:00+00', '2027-01-07 06:00:00+00', 'closed', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '68c58b6e-08c1-5a01-8a0d-04fa14eb9c47', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-10', '2027-01-10 18:00:00+00', '2027-01-11 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '5da9cd46-bf97-54ca-aedd-d92b83a9e4bd', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-11', '2027-01-11 06:00:00+00', '2027-01-11 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '23d4f085-12a9-5261-a1fa-ac12556e9c88', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-11', '2027-01-11 18:00:00+00', '2027-01-12 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '42e5bd99-ae45-5940-8f82-3b8b7200c1f7', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-12', '2027-01-12 06:00:00+00', '2027-01-12 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'f9156df9-a6f8-5ba6-bb2c-c9a73f2200a6', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-12', '2027-01-12 18:00:00+00', '2027-01-13 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'c8b353bf-d2c5-5681-b5c9-f09c9f2bdbd7', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-13', '2027-01-13 06:00:00+00', '2027-01-13 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'bb21f516-5791-5352-83f0-c8a0fb94aa6a', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-13', '2027-01-13 18:00:00+00', '2027-01-14 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '0245a57f-fe3e-5122-a833-92b331c7a802', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-14', '2027-01-14 06:00:00+00', '2027-01-14 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '62c5324e-166d-56d6-b586-0362135540ec', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-14', '2027-01-14 18:00:00+00', '2027-01-15 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '57f44a2a-544a-5683-a0ce-c2adeb326466', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-15', '2027-01-15 06:00:00+00', '2027-01-15 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '07611d5b-eff3-5462-a5df-22912205820f', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-15', '2027-01-15 18:00:00+00', '2027-01-16 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '5158d674-572e-5b2e-aa62-db9c1fcdfada', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-16', '2027-01-16 06:00:00+00', '2027-01-16 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '260cd6df-288a-51dc-9fb4-0232336376c2', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-16', '2027-01-16 18:00:00+00', '2027-01-17 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'cc7f9bed-7ec5-5b97-b963-666b1c887a9a', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-17', '2027-01-17 06:00:00+00', '2027-01-17 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'd6044401-1791-54e0-a936-3cdfb1fff39e', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-17', '2027-01-17 18:00:00+00', '2027-01-18 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'e5818613-89b4-5942-8d3e-d4a23d284f98', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-18', '2027-01-18 06:00:00+00', '2027-01-18 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'f2230a12-04e4-5305-ab77-3dee81610217', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-18', '2027-01-18 18:00:00+00', '2027-01-19 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '0fd674a4-f38d-585a-b326-8e60b8e20e66', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-19', '2027-01-19 06:00:00+00', '2027-01-19 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '2e400ff8-67fc-54c7-81a9-8ec4fde93138', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-19', '2027-01-19 18:00:00+00', '2027-01-20 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '80031075-f919-5cbb-beba-d2ed07db6dac', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-20', '2027-01-20 06:00:00+00', '2027-01-20 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '1078d9a3-8718-5872-b354-ae699e0d2047', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-20', '2027-01-20 18:00:00+00', '2027-01-21 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '2842345b-747c-5494-9774-67a8c24faca4', 1, 1, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-21', '2027-01-21 06:00:00+00', '2027-01-21 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '2dee1967-ab33-5d07-811c-19acc298c27c', 3, 22, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-07', '2027-01-07 06:00:00+00', '2027-01-07 18:00:00+00', 'closed', NULL, '2027-01-07 08:00:00+00'),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '592db1db-9ed0-5931-9ac5-92b9031b404d', 2, 22, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-07', '2027-01-07 18:00:00+00', '2027-01-08 06:00:00+00', 'closed', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'a73dccb9-2630-5875-b66f-1bcb67d2082f', 2, 22, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-08', '2027-01-08 06:00:00+00', '2027-01-08 18:00:00+00', 'closed', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '68432bdf-3a9d-5f87-bdfa-06e245920897', 2, 22, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-08', '2027-01-08 18:00:00+00', '2027-01-09 06:00:00+00', 'closed', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '7f42b465-5ad0-5b31-8f2c-b6d37f66243d', 2, 22, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-09', '2027-01-09 06:00:00+00', '2027-01-09 18:00:00+00', 'closed', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'ec1b2e1c-b34b-543b-91d1-ada363563ad7', 2, 22, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-09', '2027-01-09 18:00:00+00', '2027-01-10 06:00:00+00', 'closed', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'a25aa652-94c2-538d-ad0b-104374180654', 1, 22, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-21', '2027-01-21 18:00:00+00', '2027-01-22 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'b142af30-4583-5025-a4c6-a268828d65ed', 1, 22, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-22', '2027-01-22 06:00:00+00', '2027-01-22 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'ba7642eb-ed01-55d2-bd9c-251ca04fa927', 1, 22, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-22', '2027-01-22 18:00:00+00', '2027-01-23 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'c6ea5154-3a2a-5ea8-a94e-42cef4b48a08', 1, 22, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-23', '2027-01-23 06:00:00+00', '2027-01-23 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '49a70747-6743-57c0-8276-001e9cc3b01d', 1, 22, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-23', '2027-01-23 18:00:00+00', '2027-01-24 06:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '69def8d9-2d72-55ea-9d96-935ca8f5fa3f', 1, 22, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-24', '2027-01-24 06:00:00+00', '2027-01-24 18:00:00+00', 'draft', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'c7829ec9-069d-5bff-80ef-a00cb904b1b3', 2, 25, 'b13e92e6-ae97-4169-a30d-71d4ddb2ad28', '2027-01-10', '2027-01-10 06:00:00+00', '2027-01-10 18:00:00+00', 'active', NULL, '2027-01-10 08:00:00+00');
INSERT INTO public.sign_in_codes OVERRIDING SYSTEM VALUE VALUES
	(5, 'abena@mine-7cf00f.example', '127.0.0.1', '\x3a2d97e91663b28b1622217ec773b2cd96a2395272c55af11edc8d2312623b0f', '2027-01-10 08:00:00+00', 0, true);
INSERT INTO public.sync_heads VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 29, 'f73bf78a0ee42240', '2027-01-10 18:00:00+00');
INSERT INTO public.task_entries VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '4e00cd62-044b-4d8f-aed1-484d624b3e31', 1, 15, 'e1b2bfb3-24d2-4b82-bece-7b7479ab6c26', 'start', '2027-01-07 08:00:00+00', 2, 0, '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 'f969f310-002e-4306-8a3d-c8ded249560e', 'loader', 10, NULL, false, NULL, NULL, NULL, false, '1dc88bbe-284a-4f71-9f37-d65e9d2de314', false, false),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '79ce5b5b-b61c-4087-afe9-e3240c5cc4e8', 1, 16, 'e1b2bfb3-24d2-4b82-bece-7b7479ab6c26', 'progress', '2027-01-07 08:30:00+00', 4, 0, '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 'f969f310-002e-4306-8a3d-c8ded249560e', 'loader', 10, 8, false, NULL, NULL, NULL, false, '1dc88bbe-284a-4f71-9f37-d65e9d2de314', false, false),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'fef42cce-e558-470f-b5fc-96bcf1a216f6', 1, 17, 'e1b2bfb3-24d2-4b82-bece-7b7479ab6c26', 'assign', '2027-01-07 09:00:00+00', 6, 0, NULL, NULL, NULL, NULL, NULL, false, NULL, NULL, '{"operatorId": {"to": "e02a1a24-e46b-4f48-862e-a39f259df49f", "from": "1dc88bbe-284a-4f71-9f37-d65e9d2de314"}}', false, 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', false, false),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '4485a688-6fe0-4115-81f5-6b90b42b3618', 1, 18, 'e1b2bfb3-24d2-4b82-bece-7b7479ab6c26', 'resume', '2027-01-07 09:30:00+00', 8, 0, 'e02a1a24-e46b-4f48-862e-a39f259df49f', 'f969f310-002e-4306-8a3d-c8ded249560e', 'loader', 10, NULL, false, NULL, NULL, NULL, false, 'e02a1a24-e46b-4f48-862e-a39f259df49f', false, false),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '8d98856e-8776-4c42-aa3b-acc47de35904', 1, 19, 'e1b2bfb3-24d2-4b82-bece-7b7479ab6c26', 'progress', '2027-01-07 10:00:00+00', 10, 0, 'e02a1a24-e46b-4f48-862e-a39f259df49f', 'f969f310-002e-4306-8a3d-c8ded249560e', 'loader', 10, 4, false, NULL, NULL, NULL, false, 'e02a1a24-e46b-4f48-862e-a39f259df49f', false, false),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'cb8d01fa-17c3-4a14-ac14-3db210c0485c', 1, 20, 'e1b2bfb3-24d2-4b82-bece-7b7479ab6c26', 'pause', '2027-01-07 10:30:00+00', 12, 0, 'e02a1a24-e46b-4f48-862e-a39f259df49f', 'f969f310-002e-4306-8a3d-c8ded249560e', 'loader', 10, NULL, false, 'breakdown', 'Burst hose', NULL, false, 'e02a1a24-e46b-4f48-862e-a39f259df49f', false, false),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '8bbc4a70-960a-40f7-bd01-6fddf74f9352', 1, 27, '73ed5123-244e-44b5-b9fd-0ef55d1fa7fe', 'cancel', '2027-01-10 08:00:00+00', 2, 0, NULL, NULL, NULL, NULL, NULL, false, NULL, NULL, NULL, false, 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', false, false),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'dfabbe0e-0730-4315-88a6-de07ec7f9660', 1, 28, '73ed5123-244e-44b5-b9fd-0ef55d1fa7fe', 'complete', '2027-01-10 08:00:00+00', 4, 0, '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 'f969f310-002e-4306-8a3d-c8ded249560e', 'loader', 10, 25, false, NULL, NULL, NULL, false, '1dc88bbe-284a-4f71-9f37-d65e9d2de314', false, true);
INSERT INTO public.tasks VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '2154dae8-6303-42f3-ba13-4479e2ad7426', 1, 23, 'c7829ec9-069d-5bff-80ef-a00cb904b1b3', '966e995d-1254-4955-ac1d-50e6cdc2b0e7', 'muck', 8, 'loads', '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 'f969f310-002e-4306-8a3d-c8ded249560e', 3, false, 'planned', NULL, NULL, NULL, 0, NULL, NULL, NULL, '[]', '[]', NULL, NULL, '{}', 'e1b2bfb3-24d2-4b82-bece-7b7479ab6c26', '{"done": false, "countedQty": 12}', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00', 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '73ed5123-244e-44b5-b9fd-0ef55d1fa7fe', 4, 28, 'c7829ec9-069d-5bff-80ef-a00cb904b1b3', '966e995d-1254-4955-ac1d-50e6cdc2b0e7', 'muck', 100, 't', '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 'f969f310-002e-4306-8a3d-c8ded249560e', 3, false, 'cancelled', NULL, NULL, '2027-01-10 08:00:00+00', 0, NULL, NULL, NULL, '[]', '[]', NULL, NULL, '{}', NULL, NULL, '2027-01-10 08:00:00.001+00', '2027-01-10 08:00:00+00', '1dc88bbe-284a-4f71-9f37-d65e9d2de314', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'e1b2bfb3-24d2-4b82-bece-7b7479ab6c26', 14, 22, '2dee1967-ab33-5d07-811c-19acc298c27c', '966e995d-1254-4955-ac1d-50e6cdc2b0e7', 'muck', 20, 'loads', 'e02a1a24-e46b-4f48-862e-a39f259df49f', 'f969f310-002e-4306-8a3d-c8ded249560e', 3, false, 'paused', 12, '2027-01-07 08:00:00+00', NULL, 120, NULL, '2027-01-07 10:30:00+00', 'shift_end', '[{"qty": 8, "starts": [{"at": "2027-01-07T08:00:00.000Z", "turn": 0, "equipmentId": "f969f310-002e-4306-8a3d-c8ded249560e"}], "minutes": 60, "operatorId": "1dc88bbe-284a-4f71-9f37-d65e9d2de314"}, {"qty": 4, "starts": [{"at": "2027-01-07T09:30:00.000Z", "turn": 0, "equipmentId": "f969f310-002e-4306-8a3d-c8ded249560e"}], "minutes": 60, "operatorId": "e02a1a24-e46b-4f48-862e-a39f259df49f"}]', '[{"to": "2027-01-07T18:00:00.000Z", "from": "2027-01-07T08:00:00.000Z", "equipmentId": "f969f310-002e-4306-8a3d-c8ded249560e"}]', '{"otherT": 120, "truckT": 0, "bareLoads": 0}', NULL, '{1dc88bbe-284a-4f71-9f37-d65e9d2de314}', NULL, NULL, '2027-01-07 08:00:00+00', '2027-01-07 10:30:00+00', 'e02a1a24-e46b-4f48-862e-a39f259df49f', '2027-01-07 08:00:00+00', '2027-01-07 18:00:00+00');
INSERT INTO public.users VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'c89a385c-c878-4d1b-8ebe-b7e2d5f6c0ed', 1, 1, 'manager@mine-7cf00f.example', 'Manager', 'manager', NULL, true, false, '2027-01-07 08:00:00+00'),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', 2, 3, 'sena@mine-7cf00f.example', 'Sena', 'supervisor', NULL, true, false, '2027-01-07 08:00:00+00'),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 2, 5, 'abena@mine-7cf00f.example', 'Abena', 'operator', NULL, true, false, '2027-01-07 08:00:00+00'),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'e02a1a24-e46b-4f48-862e-a39f259df49f', 2, 7, 'boadi@mine-7cf00f.example', 'Boadi', 'operator', NULL, true, false, '2027-01-07 08:00:00+00'),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'dd1c8c12-6d49-4678-8e36-406178a54741', 1, 11, 'kofi@mine.example', 'Kofi', 'operator', '55315de2-e8d6-4ff7-887c-21605e5c3f1a', true, true, NULL);
INSERT INTO public.verdicts VALUES
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'baef4a26-11b1-45a7-b4f3-3c2d81524757', 'c89a385c-c878-4d1b-8ebe-b7e2d5f6c0ed', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '15ec48b6-cedb-4c85-8ac1-3d96bbc8af9c', 'c89a385c-c878-4d1b-8ebe-b7e2d5f6c0ed', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '8d2c9f69-3721-4c23-8966-7dd2cc7f1b17', 'c89a385c-c878-4d1b-8ebe-b7e2d5f6c0ed', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '3096ec3c-39c2-4b05-bee3-72e0a3c61680', 'c89a385c-c878-4d1b-8ebe-b7e2d5f6c0ed', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '101f6d47-876f-4eb6-8676-646c1eac99a0', 'c89a385c-c878-4d1b-8ebe-b7e2d5f6c0ed', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'b265b869-355f-46f6-8646-6f66e166b95f', 'c89a385c-c878-4d1b-8ebe-b7e2d5f6c0ed', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'd8c28065-de92-40b6-b6a0-9a2c48b85c9f', 'c89a385c-c878-4d1b-8ebe-b7e2d5f6c0ed', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'a25a3c7f-c0bd-4bd8-8a5b-2ee06bb47861', 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'da70c829-e2a9-40ca-b2eb-017cba1ae125', 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'ef1f0765-b21e-4328-9ba6-5d54236d40df', '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'fef42cce-e558-470f-b5fc-96bcf1a216f6', 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'b666d781-3d86-455c-a3d3-67a3d27ec38e', 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '6d2b1a2f-e674-43d9-aa00-c6304f6785e8', 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '41078cab-e53b-429b-ae88-1961b5c8d983', 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '44385220-2433-4e7b-a371-a7bfd6281fb7', 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '52953aa7-33fa-4db3-9569-7d04d2337fcb', '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '8bbc4a70-960a-40f7-bd01-6fddf74f9352', 'fb407fe6-1ff6-4e02-a5c1-98f2634f4800', 'applied', NULL, NULL),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', 'dfabbe0e-0730-4315-88a6-de07ec7f9660', '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 'conflict', 'task_cancelled', 'Task was cancelled by supervisor; your report was kept as a note'),
	('3acc4b71-a30a-4387-b093-a5abd2b61174', '7c86dd31-13f5-4abe-880c-b3cf6b8ab103', '1dc88bbe-284a-4f71-9f37-d65e9d2de314', 'applied', NULL, NULL);
SELECT pg_catalog.setval('public.invitations_id_seq', 4, true);
SELECT pg_catalog.setval('public.migrations_id_seq', 4, true);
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
