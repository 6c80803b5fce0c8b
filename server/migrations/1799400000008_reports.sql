-- Up Migration

CREATE INDEX ON vehicles (workspace_id, first_ready_at) INCLUDE (id, created_at)
  WHERE first_ready_at IS NOT NULL;
