-- Up Migration

CREATE TYPE vehicle_stage AS ENUM ('arrived', 'in_prep', 'ready', 'sold', 'archived');
CREATE TYPE task_type AS ENUM ('mpc', 'photos', 'valet', 'bodywork');
CREATE TYPE task_status AS ENUM ('todo', 'in_progress', 'done', 'not_needed');
CREATE TYPE approval_kind AS ENUM ('membership', 'prep_signoff', 'mileage_correction');
CREATE TYPE approval_state AS ENUM ('pending', 'approved', 'rejected', 'withdrawn');

-- The format of JavaScript's toISOString, for times nested in JSON.
CREATE FUNCTION format_iso_time(instant timestamptz) RETURNS text
LANGUAGE sql STABLE
RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE TABLE vehicles (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  revision bigint NOT NULL,
  vrm text,
  vin text,
  last_six text,
  is_new boolean NOT NULL DEFAULT false,
  make text NOT NULL DEFAULT '',
  model text NOT NULL DEFAULT '',
  colour text,
  year integer,
  fuel_type text,
  mileage integer CHECK (mileage BETWEEN 0 AND 999999),
  condition_notes text NOT NULL DEFAULT '',
  tax_status text,
  tax_due_date date,
  mot_status text,
  mot_expiry_date date,
  mot_mileage integer,
  has_recall boolean,
  registry_checked_at timestamptz(3),
  key_number text,
  key_holder_id uuid,
  key_taken_at timestamptz(3),
  key_reason text,
  location text,
  needed_by timestamptz(3),
  stage vehicle_stage NOT NULL DEFAULT 'arrived',
  prep_done integer NOT NULL DEFAULT 0,
  signed_off_at timestamptz(3),
  first_ready_at timestamptz(3),
  signoff_rejection text,
  archived_at timestamptz(3),
  archive_reason text,
  imported_stage vehicle_stage,
  photo_count integer NOT NULL DEFAULT 0,
  cover_photo_id uuid,
  created_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- The vehicle's searchTokens, separated by spaces.
  search_text text NOT NULL DEFAULT '',
  field_times jsonb NOT NULL DEFAULT '{}',
  -- Child tables reference this pair, so none can point at another workspace's vehicle.
  UNIQUE (id, workspace_id),
  CONSTRAINT has_identifier CHECK (vrm IS NOT NULL OR last_six IS NOT NULL),
  CONSTRAINT ready_requires_signoff CHECK (stage <> 'ready' OR signed_off_at IS NOT NULL)
);
CREATE INDEX ON vehicles (workspace_id, revision);
CREATE INDEX ON vehicles (workspace_id, created_at);
CREATE UNIQUE INDEX ON vehicles (vrm, workspace_id) WHERE stage <> 'archived';
CREATE UNIQUE INDEX ON vehicles (vin, workspace_id) WHERE stage <> 'archived';
CREATE UNIQUE INDEX ON vehicles (key_number, workspace_id) WHERE stage <> 'archived';

CREATE TABLE tasks (
  vehicle_id uuid NOT NULL,
  type task_type NOT NULL,
  workspace_id uuid NOT NULL,
  status task_status NOT NULL DEFAULT 'todo',
  assignee uuid,
  note text,
  updated_by uuid NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  status_changed_at timestamptz(3) NOT NULL,
  status_changed_by uuid,
  waiting_seconds bigint NOT NULL DEFAULT 0,
  working_seconds bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (vehicle_id, type),
  FOREIGN KEY (vehicle_id, workspace_id) REFERENCES vehicles (id, workspace_id)
);

CREATE TABLE approvals (
  id uuid NOT NULL,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  revision bigint NOT NULL,
  kind approval_kind NOT NULL,
  -- A member's id for the kind membership, otherwise a vehicle's.
  target_id uuid NOT NULL,
  state approval_state NOT NULL,
  mileage integer,
  requested_by uuid NOT NULL,
  decided_by uuid,
  reason text,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (id, workspace_id)
);
CREATE INDEX ON approvals (workspace_id, revision);
CREATE UNIQUE INDEX ON approvals (target_id, workspace_id, kind) WHERE state = 'pending';

CREATE TABLE history_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  workspace_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  command_id uuid NOT NULL,
  actor_id uuid NOT NULL,
  -- When the change was made, which for an offline write is before it was received.
  at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  is_overtaken boolean NOT NULL DEFAULT false,
  search_text text NOT NULL,
  type text NOT NULL,
  summary text NOT NULL,
  details jsonb NOT NULL DEFAULT '{}',
  FOREIGN KEY (vehicle_id, workspace_id) REFERENCES vehicles (id, workspace_id)
);
CREATE INDEX ON history_events (vehicle_id, at, id);
CREATE INDEX ON history_events (workspace_id, at, id);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  task_type task_type,
  width integer NOT NULL,
  height integer NOT NULL,
  is_identifier boolean NOT NULL DEFAULT false,
  taken_by uuid NOT NULL,
  taken_at timestamptz(3) NOT NULL,
  upload_order bigint GENERATED ALWAYS AS IDENTITY,
  -- The row outlives its files, so that a late repeat of the upload cannot restore the photo.
  removed_at timestamptz(3),
  FOREIGN KEY (vehicle_id, workspace_id) REFERENCES vehicles (id, workspace_id)
);
CREATE INDEX ON photos (vehicle_id);

CREATE TABLE media_files (
  name text NOT NULL,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  content bytea NOT NULL,
  PRIMARY KEY (name, workspace_id)
);
-- Images are already compressed.
ALTER TABLE media_files ALTER content SET STORAGE EXTERNAL;
