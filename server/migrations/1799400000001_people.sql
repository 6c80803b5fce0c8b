-- Up Migration

CREATE TYPE member_role AS ENUM ('admin', 'manager', 'sales', 'prep');
-- A removed membership has no personal data. It remains so that the feed can report the removal.
CREATE TYPE member_state AS ENUM ('pending', 'active', 'rejected', 'suspended', 'removed');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The layout that rate-limiter-flexible requires. expire is in milliseconds since 1970.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key uuid NOT NULL,
  operation text NOT NULL,
  result jsonb NOT NULL,
  PRIMARY KEY (user_id, key)
);

CREATE TABLE workspaces (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  logo_name text,
  locations text[] NOT NULL,
  target_days_to_ready integer NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- The change counter. Each changed row of the workspace takes its next value.
  revision bigint NOT NULL DEFAULT 1,
  -- The counter's value at the last change to this row's settings or the invite code.
  settings_revision bigint NOT NULL DEFAULT 1
);

-- Apart from workspaces, so that a policy can limit the code to admins.
CREATE TABLE invite_codes (
  workspace_id uuid PRIMARY KEY REFERENCES workspaces,
  code text NOT NULL UNIQUE
);

CREATE TABLE memberships (
  workspace_id uuid NOT NULL REFERENCES workspaces,
  -- The user's id. It has no foreign key, because the row outlives a deleted account.
  id uuid NOT NULL,
  email text,
  display_name text NOT NULL,
  role member_role NOT NULL,
  state member_state NOT NULL,
  trades text[] NOT NULL DEFAULT '{}',
  rejection_reason text,
  approved_by uuid,
  created_at timestamptz(3) NOT NULL,
  revision bigint NOT NULL,
  -- The revision of the last role or state change. An older cursor causes a full reload.
  access_revision bigint NOT NULL DEFAULT 0,
  -- The revision of the member's latest notification.
  notified_revision bigint NOT NULL DEFAULT 0,
  has_been_active boolean NOT NULL DEFAULT false,
  PRIMARY KEY (workspace_id, id)
);
CREATE UNIQUE INDEX ON memberships (id) WHERE state <> 'removed';
CREATE INDEX ON memberships (workspace_id, revision);
