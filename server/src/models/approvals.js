import sql from 'sql-template-tag';
import { insertRecords, selectFields, updateRecords } from './columns.js';
import { reserveRevisions } from './workspaces.js';

const KEY_FIELDS = ['id', 'workspaceId'];
const REQUEST_FIELDS = ['kind', 'targetId', 'mileage', 'requestedBy', 'createdAt'];
const DECISION_FIELDS = ['state', 'decidedBy', 'reason', 'revision'];
const APPROVAL_FIELDS = [...KEY_FIELDS, ...REQUEST_FIELDS, ...DECISION_FIELDS];

/** A JSON array of the pending approvals of the vehicle with the alias `v`. */
export const PENDING_APPROVALS_JSON = sql`(
  SELECT coalesce(json_agg(approval ORDER BY approval."createdAt"), '[]') FROM (
    SELECT ${selectFields('a', ['id', 'kind', 'targetId', 'state', 'requestedBy', 'mileage'])},
      format_iso_time(a.created_at) AS "createdAt"
    FROM approvals a
    WHERE a.target_id = v.id AND a.workspace_id = v.workspace_id
      AND a.state = 'pending' AND a.kind <> 'membership'
  ) approval)`;

const selectApprovals = async (db, workspaceId, condition) => {
  const { rows } = await db.query(sql`
    SELECT ${selectFields('a', APPROVAL_FIELDS)} FROM approvals a
    WHERE a.workspace_id = ${workspaceId} AND ${condition}
    ORDER BY a.created_at, a.revision`);
  return rows;
};

export const findApproval = async (db, workspaceId, approvalId) => {
  const [approval] = await selectApprovals(db, workspaceId, sql`a.id = ${approvalId}`);
  return approval ?? null;
};

export const findJoinRequest = async (db, member) => {
  const condition = sql`a.target_id = ${member.id} AND a.kind = 'membership' AND a.state = 'pending'`;
  const [approval] = await selectApprovals(db, member.workspaceId, condition);
  return approval ?? null;
};

export const listPendingApprovals = (db, workspaceId) =>
  selectApprovals(db, workspaceId, sql`a.state = 'pending'`);

export const listChangedApprovals = (db, workspaceId, sinceRevision) =>
  selectApprovals(db, workspaceId, sql`a.revision > ${sinceRevision}`);

/** Inserts a pending approval, or records how an existing one was closed. */
export const saveApproval = async (db, workspaceId, approval) => {
  const revision = await reserveRevisions(db, workspaceId);
  const change = { table: 'approvals', records: [{ ...approval, workspaceId, revision }] };
  if (approval.state === 'pending') await insertRecords(db, { ...change, fields: APPROVAL_FIELDS });
  else await updateRecords(db, { ...change, keyFields: KEY_FIELDS, fields: DECISION_FIELDS });
};
