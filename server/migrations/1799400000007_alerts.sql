-- Up Migration

-- The hash of the token that reads only the notification feed. It ends with its session.
ALTER TABLE sessions ADD feed_token_hash text UNIQUE;

-- A user with no row has every topic and e-mail on.
CREATE TABLE alert_preferences (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  muted_topics text[] NOT NULL,
  is_email_enabled boolean NOT NULL
);

-- One row for each recipient of an alert.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Rows are inserted only under the workspace lock, so within a workspace this is commit order.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  workspace_id uuid NOT NULL,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  actor_id uuid,
  vehicle_id uuid,
  subject_id text,
  kind text NOT NULL,
  topic text NOT NULL,
  title text NOT NULL,
  detail text,
  created_at timestamptz(3) NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  is_email_pending boolean NOT NULL DEFAULT false,
  emailed_at timestamptz(3),
  FOREIGN KEY (workspace_id, recipient_id) REFERENCES memberships,
  FOREIGN KEY (vehicle_id, workspace_id) REFERENCES vehicles (id, workspace_id)
);
CREATE INDEX ON notifications (recipient_id, sequence);
CREATE INDEX ON notifications (recipient_id, emailed_at) WHERE emailed_at IS NOT NULL;
CREATE INDEX ON notifications (created_at) WHERE is_email_pending;
CREATE INDEX ON notifications (subject_id) WHERE subject_id IS NOT NULL;

-- The reminders that have fallen due. started_at is the check-in, or the taking of the key.
CREATE TABLE reminders (
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  kind text NOT NULL,
  started_at timestamptz(3) NOT NULL,
  PRIMARY KEY (vehicle_id, kind, started_at)
);
CREATE INDEX ON vehicles (created_at)
  WHERE key_number IS NULL AND stage IN ('arrived', 'in_prep') AND imported_stage IS NULL;
CREATE INDEX ON vehicles (key_taken_at) WHERE key_taken_at IS NOT NULL;

-- No grant and no policy: only jobs reach it.
ALTER TABLE reminders ENABLE ROW LEVEL SECURITY;

ALTER TABLE alert_preferences ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (muted_topics, is_email_enabled)
  ON alert_preferences TO pg_database_owner;
CREATE POLICY own_row ON alert_preferences USING (user_id = (SELECT get_caller_id()));
-- A member's write reads which colleagues have muted its topic.
CREATE POLICY select_colleagues ON alert_preferences FOR SELECT
  USING (user_id IN (SELECT id FROM memberships));

ALTER TABLE notifications ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (is_read, is_email_pending) ON notifications TO pg_database_owner;
CREATE POLICY own_workspace ON notifications
  USING (workspace_id = (SELECT get_caller_workspace_id()));
CREATE POLICY select_own ON notifications AS RESTRICTIVE FOR SELECT
  USING (recipient_id = (SELECT get_caller_id()));
CREATE POLICY update_own ON notifications AS RESTRICTIVE FOR UPDATE
  USING (recipient_id = (SELECT get_caller_id()));
CREATE POLICY insert_as_caller ON notifications AS RESTRICTIVE FOR INSERT
  WITH CHECK (actor_id = (SELECT get_caller_id()));

-- Marks the requests of closed approvals read for every approver, and returns those approvers.
CREATE FUNCTION mark_closed_requests_read(approval_ids uuid[]) RETURNS SETOF uuid
LANGUAGE sql SECURITY DEFINER SET search_path = keyrail, pg_temp AS $$
  UPDATE notifications n SET is_read = true, is_email_pending = false
  FROM approvals a
  WHERE a.id = ANY (approval_ids) AND a.state <> 'pending'
    AND n.workspace_id = a.workspace_id AND n.subject_id = a.id::text
    AND n.kind IN ('approval_requested', 'join_requested') AND NOT n.is_read
    -- The owner's connections, on which a joiner withdraws, have no role set.
    AND (a.workspace_id = get_caller_workspace_id() OR current_setting('role') <> 'pg_database_owner')
  RETURNING n.recipient_id
$$;
