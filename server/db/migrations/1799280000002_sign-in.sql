-- Up Migration

-- A row outlives its code, because the hourly limits count rows.
CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL,
  address text NOT NULL,
  code_hash bytea NOT NULL,
  created_at timestamptz NOT NULL,
  wrong_tries integer NOT NULL DEFAULT 0,
  used boolean NOT NULL DEFAULT false
);
CREATE INDEX ON sign_in_codes (email);
CREATE INDEX ON sign_in_codes (address);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- The address that was proved. The session is void once it is no longer the user's.
  email text NOT NULL,
  FOREIGN KEY (org_id, user_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE session_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  -- Null once a successor has been used.
  refresh_hash bytea UNIQUE,
  refresh_expires_at timestamptz NOT NULL,
  -- The refresh token that this pair was issued for.
  parent_hash bytea
);
CREATE INDEX ON session_tokens (session_id);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_tokens (session_id);

-- Notices waiting to go to the push gateway.
CREATE TABLE notice_pushes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  org_id uuid NOT NULL,
  notice_id uuid NOT NULL,
  due_at timestamptz NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  FOREIGN KEY (org_id, notice_id) REFERENCES notices ON DELETE CASCADE
);

-- No key to users: deleting someone must not hand back a place in the daily limit.
CREATE TABLE invitations (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  user_id uuid NOT NULL,
  email text NOT NULL,
  -- Null once it is sent.
  due_at timestamptz,
  claimed_at timestamptz,
  tries integer NOT NULL DEFAULT 0
);
CREATE UNIQUE INDEX ON invitations (org_id, user_id, email) WHERE due_at IS NOT NULL;
CREATE INDEX ON invitations (org_id, claimed_at);
