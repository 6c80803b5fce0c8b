-- Up Migration

-- Policies decide which rows a caller reaches. These triggers decide which columns a role changes.

CREATE FUNCTION assert_allowed(is_allowed boolean, message text) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF is_allowed IS NOT TRUE THEN
    RAISE insufficient_privilege USING MESSAGE = message;
  END IF;
END $$;

CREATE FUNCTION assert_permission(permission_name text) RETURNS void
LANGUAGE sql
RETURN assert_allowed(has_permission(permission_name), 'permission denied: ' || permission_name);

CREATE FUNCTION list_changed_columns(old_row jsonb, new_row jsonb) RETURNS text[]
LANGUAGE sql IMMUTABLE
RETURN ARRAY(SELECT key FROM jsonb_each(new_row) WHERE value <> old_row -> key);

CREATE FUNCTION guard_vehicle_update() RETURNS trigger
LANGUAGE plpgsql SET search_path = keyrail, pg_temp AS $$
DECLARE
  changed_columns text[] := list_changed_columns(to_jsonb(OLD), to_jsonb(NEW));
  immutable_columns text[] := '{id, workspace_id, created_by, created_at, imported_stage}';
  metadata_columns text[] := '{revision, updated_at, field_times}';
  -- What changing a task, a photo or a key can write. Any other column needs editVehicle.
  prep_columns text[] := metadata_columns || '{
    key_number, key_holder_id, key_taken_at, key_reason, location, search_text, stage, prep_done,
    signed_off_at, signoff_rejection, photo_count, cover_photo_id
  }';
BEGIN
  PERFORM assert_allowed(
    NOT changed_columns && immutable_columns, 'permission denied: the column is immutable'
  );
  IF OLD.stage = 'archived' AND NOT changed_columns <@ metadata_columns THEN
    PERFORM assert_allowed(NEW.stage <> 'archived', 'permission denied: the vehicle is archived');
    PERFORM assert_permission('restoreVehicle');
  END IF;
  IF NOT changed_columns <@ prep_columns THEN
    PERFORM assert_permission('editVehicle');
  END IF;
  IF coalesce(NEW.mileage, -1) < OLD.mileage THEN
    PERFORM assert_permission('lowerMileage');
  END IF;
  IF NEW.stage <> OLD.stage AND ARRAY[OLD.stage, NEW.stage] && '{sold, archived}' THEN
    PERFORM assert_permission('moveStage');
  END IF;
  IF 'first_ready_at' = ANY (changed_columns)
    OR ('signed_off_at' = ANY (changed_columns) AND NEW.signed_off_at IS NOT NULL)
    OR ('signoff_rejection' = ANY (changed_columns) AND NEW.signoff_rejection IS NOT NULL)
    OR (NEW.stage = 'ready' AND OLD.signed_off_at IS NULL)
  THEN
    PERFORM assert_permission('decideSignoff');
  END IF;
  IF 'key_holder_id' = ANY (changed_columns) AND NEW.key_holder_id <> get_caller_id() THEN
    PERFORM assert_permission('assignKey');
  END IF;
  RETURN NEW;
END $$;

CREATE FUNCTION guard_task_update() RETURNS trigger
LANGUAGE plpgsql SET search_path = keyrail, pg_temp AS $$
DECLARE
  active_assignee uuid := (SELECT id FROM memberships WHERE id = OLD.assignee AND state = 'active');
BEGIN
  PERFORM assert_allowed(
    (SELECT stage <> 'archived' FROM vehicles WHERE id = OLD.vehicle_id),
    'permission denied: the vehicle is archived'
  );
  -- Anyone may take a task that no active member has, or hand back their own.
  IF NEW.assignee IS DISTINCT FROM OLD.assignee
    AND (active_assignee <> get_caller_id() OR NEW.assignee <> get_caller_id())
  THEN
    PERFORM assert_permission('assignTask');
  END IF;
  RETURN NEW;
END $$;

CREATE FUNCTION guard_approval_update() RETURNS trigger
LANGUAGE plpgsql SET search_path = keyrail, pg_temp AS $$
BEGIN
  PERFORM assert_allowed(OLD.state = 'pending', 'permission denied: the approval is closed');
  IF OLD.kind = 'membership' THEN
    PERFORM assert_permission('managePeople');
  ELSIF NEW.state <> 'withdrawn' THEN
    PERFORM assert_permission('decideSignoff');
  ELSIF OLD.kind = 'mileage_correction' THEN
    PERFORM assert_permission('editVehicle');
  END IF;
  RETURN NEW;
END $$;

CREATE FUNCTION guard_photo_update() RETURNS trigger
LANGUAGE plpgsql SET search_path = keyrail, pg_temp AS $$
BEGIN
  IF OLD.taken_by <> get_caller_id() THEN
    PERFORM assert_permission('removeAnyPhoto');
  END IF;
  RETURN NEW;
END $$;

CREATE FUNCTION guard_membership_update() RETURNS trigger
LANGUAGE plpgsql SET search_path = keyrail, pg_temp AS $$
DECLARE
  is_own_name_change boolean := OLD.id = get_caller_id()
    AND list_changed_columns(to_jsonb(OLD), to_jsonb(NEW)) <@ '{display_name, revision}';
BEGIN
  IF NOT is_own_name_change THEN
    PERFORM assert_permission('managePeople');
  END IF;
  RETURN NEW;
END $$;

CREATE FUNCTION guard_workspace_update() RETURNS trigger
LANGUAGE plpgsql SET search_path = keyrail, pg_temp AS $$
BEGIN
  PERFORM assert_allowed(
    NEW.revision >= OLD.revision, 'permission denied: revision cannot decrease'
  );
  IF NOT list_changed_columns(to_jsonb(OLD), to_jsonb(NEW)) <@ '{revision}' THEN
    PERFORM assert_permission('manageWorkspace');
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER guard_update BEFORE UPDATE ON vehicles FOR EACH ROW
  WHEN (current_user = 'pg_database_owner') EXECUTE FUNCTION guard_vehicle_update();
CREATE TRIGGER guard_update BEFORE UPDATE ON tasks FOR EACH ROW
  WHEN (current_user = 'pg_database_owner') EXECUTE FUNCTION guard_task_update();
CREATE TRIGGER guard_update BEFORE UPDATE ON approvals FOR EACH ROW
  WHEN (current_user = 'pg_database_owner') EXECUTE FUNCTION guard_approval_update();
CREATE TRIGGER guard_update BEFORE UPDATE ON photos FOR EACH ROW
  WHEN (current_user = 'pg_database_owner') EXECUTE FUNCTION guard_photo_update();
CREATE TRIGGER guard_update BEFORE UPDATE ON memberships FOR EACH ROW
  WHEN (current_user = 'pg_database_owner') EXECUTE FUNCTION guard_membership_update();
CREATE TRIGGER guard_update BEFORE UPDATE ON workspaces FOR EACH ROW
  WHEN (current_user = 'pg_database_owner') EXECUTE FUNCTION guard_workspace_update();
