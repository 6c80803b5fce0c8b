-- Up Migration

-- Members who changed after since_revision, whom the caller's device may hold but must now drop.
-- The policies hide these rows, so this returns nothing but their ids and revisions.
CREATE FUNCTION list_hidden_members(since_revision bigint)
RETURNS TABLE (id uuid, revision bigint)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = keyrail, pg_temp AS $$
  SELECT m.id, m.revision FROM memberships m
  WHERE m.workspace_id = (SELECT get_caller_workspace_id())
    AND m.revision > since_revision
    AND CASE
      WHEN (SELECT has_permission('viewInactiveMembers')) THEN m.state = 'removed'
      ELSE m.state <> 'active' AND m.has_been_active
    END
$$;

-- Any member's write can notify colleagues, whose membership rows that member cannot update.
CREATE FUNCTION mark_members_notified(member_ids uuid[]) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = keyrail, pg_temp AS $$
  UPDATE memberships m SET notified_revision = w.revision
  FROM workspaces w
  WHERE w.id = m.workspace_id AND m.id = ANY (member_ids) AND m.state = 'active'
    -- The owner's connections, which jobs use, have no role set.
    AND (w.id = get_caller_workspace_id() OR current_setting('role') <> 'pg_database_owner')
$$;
