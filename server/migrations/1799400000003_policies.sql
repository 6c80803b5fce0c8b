-- Up Migration

-- Requests run as pg_database_owner, with the caller's id in the setting keyrail.user_id.
-- Policies call these functions in sub-selects, which run once a statement and not once a row.

-- The entries of domain/permissions.js that the database enforces. A test compares the two.
CREATE TABLE permissions (
  name text PRIMARY KEY,
  roles member_role[] NOT NULL
);
INSERT INTO permissions (name, roles) VALUES
  ('checkIn', '{admin,manager,sales}'),
  ('editVehicle', '{admin,manager,sales}'),
  ('moveStage', '{admin,manager,sales}'),
  ('assignTask', '{admin,manager,sales}'),
  ('assignKey', '{admin,manager,sales}'),
  ('addComment', '{admin,manager,sales}'),
  ('decideSignoff', '{admin,manager}'),
  ('lowerMileage', '{admin,manager}'),
  ('restoreVehicle', '{admin,manager}'),
  ('removeAnyPhoto', '{admin,manager}'),
  ('viewApprovals', '{admin,manager}'),
  ('viewInactiveMembers', '{admin,manager}'),
  ('importStock', '{admin,manager}'),
  ('managePeople', '{admin}'),
  ('manageWorkspace', '{admin}');

CREATE FUNCTION get_caller_id() RETURNS uuid
LANGUAGE sql STABLE
RETURN nullif(current_setting('keyrail.user_id', true), '')::uuid;

-- NULL unless the caller has an active membership.
CREATE FUNCTION get_caller_workspace_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = keyrail, pg_temp AS $$
BEGIN
  RETURN (SELECT workspace_id FROM memberships WHERE id = get_caller_id() AND state = 'active');
END $$;

CREATE FUNCTION has_permission(permission_name text) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = keyrail, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM memberships m JOIN permissions p ON m.role = ANY (p.roles)
    WHERE m.id = get_caller_id() AND m.state = 'active' AND p.name = permission_name
  );
END $$;

GRANT USAGE ON SCHEMA keyrail TO pg_database_owner;

-- No grant and no policy: only the table owner reaches these.
ALTER TABLE migrations ENABLE ROW LEVEL SECURITY;
ALTER TABLE permissions ENABLE ROW LEVEL SECURITY;
ALTER TABLE users ENABLE ROW LEVEL SECURITY;
ALTER TABLE sign_in_codes ENABLE ROW LEVEL SECURITY;
ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;
ALTER TABLE rate_limits ENABLE ROW LEVEL SECURITY;

ALTER TABLE idempotency_keys ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON idempotency_keys TO pg_database_owner;
CREATE POLICY own_rows ON idempotency_keys USING (user_id = (SELECT get_caller_id()));

ALTER TABLE workspaces ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (name, logo_name, locations, target_days_to_ready, revision, settings_revision)
  ON workspaces TO pg_database_owner;
CREATE POLICY own_workspace ON workspaces USING (id = (SELECT get_caller_workspace_id()));

DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY[
    'invite_codes', 'memberships', 'vehicles', 'tasks', 'approvals', 'history_events', 'photos',
    'media_files'
  ] LOOP
    EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
    EXECUTE format(
      'CREATE POLICY own_workspace ON %I USING (workspace_id = (SELECT get_caller_workspace_id()))',
      table_name
    );
  END LOOP;
END $$;

-- Each restrictive policy below applies on top of own_workspace.

GRANT SELECT, INSERT, UPDATE (code) ON invite_codes TO pg_database_owner;
CREATE POLICY admins_only ON invite_codes AS RESTRICTIVE
  USING ((SELECT has_permission('managePeople')));

GRANT SELECT, UPDATE (
  display_name, role, state, trades, rejection_reason, approved_by, revision, access_revision,
  has_been_active
) ON memberships TO pg_database_owner;
CREATE POLICY select_by_role ON memberships AS RESTRICTIVE FOR SELECT USING (
  state = 'active' OR (state <> 'removed' AND (SELECT has_permission('viewInactiveMembers')))
);

GRANT SELECT, INSERT, UPDATE ON vehicles TO pg_database_owner;
CREATE POLICY insert_by_role ON vehicles AS RESTRICTIVE FOR INSERT WITH CHECK (
  created_by = (SELECT get_caller_id())
  AND (SELECT has_permission('checkIn'))
  AND ((signed_off_at, first_ready_at, imported_stage) IS NULL
    OR (SELECT has_permission('importStock')))
);

GRANT SELECT, INSERT, UPDATE (
  status, assignee, note, updated_by, updated_at, status_changed_at, status_changed_by,
  waiting_seconds, working_seconds
) ON tasks TO pg_database_owner;
CREATE POLICY insert_by_role ON tasks AS RESTRICTIVE FOR INSERT
  WITH CHECK ((SELECT has_permission('checkIn')));

GRANT SELECT, INSERT, UPDATE (state, decided_by, reason, revision)
  ON approvals TO pg_database_owner;
CREATE POLICY select_by_role ON approvals AS RESTRICTIVE FOR SELECT
  USING (kind <> 'membership' OR (SELECT has_permission('viewApprovals')));
CREATE POLICY insert_by_role ON approvals AS RESTRICTIVE FOR INSERT WITH CHECK (
  requested_by = (SELECT get_caller_id())
  AND state = 'pending'
  AND (kind = 'prep_signoff'
    OR (kind = 'mileage_correction' AND (SELECT has_permission('editVehicle'))))
);

GRANT SELECT, INSERT ON history_events TO pg_database_owner;
CREATE POLICY insert_by_role ON history_events AS RESTRICTIVE FOR INSERT WITH CHECK (
  actor_id = (SELECT get_caller_id())
  AND (type <> 'comment' OR (SELECT has_permission('addComment')))
);

GRANT SELECT, INSERT, UPDATE (removed_at) ON photos TO pg_database_owner;
CREATE POLICY insert_as_caller ON photos AS RESTRICTIVE FOR INSERT
  WITH CHECK (taken_by = (SELECT get_caller_id()));

-- A file can be deleted only once no photo or logo uses it. A name starts with its photo's id.
GRANT SELECT, INSERT, DELETE ON media_files TO pg_database_owner;
CREATE POLICY delete_unused ON media_files AS RESTRICTIVE FOR DELETE USING (
  NOT EXISTS (
    SELECT FROM photos p WHERE p.id = left(media_files.name, 36)::uuid AND p.removed_at IS NULL
  )
  AND NOT EXISTS (SELECT FROM workspaces w WHERE w.logo_name = media_files.name)
);
