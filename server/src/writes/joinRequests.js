import { randomUUID } from 'node:crypto';
import { listJoinRequestAlerts } from '@keyrail/domain/alerts/changeAlerts';
import { createAlreadyDecidedError } from '@keyrail/domain/commands/approval';
import { DEFAULT_ROLE } from '@keyrail/domain/constants';
import { assertPermission } from '@keyrail/domain/permissions';
import { findJoinRequest, saveApproval } from '../models/approvals.js';
import { findMembership, updateMembership, upsertMembership } from '../models/memberships.js';
import { recordAlerts } from './alerts.js';

/** Stores an approval of kind membership as it is opened, decided or withdrawn. */
const saveJoinRequest = async (write, approval) => {
  await saveApproval(write.db, write.workspace.id, approval);
  await recordAlerts(write, listJoinRequestAlerts(approval, write.members), [approval]);
};

/** Makes the write's user a pending member, with an approval for the admins to decide. */
export const openJoinRequest = async (write, displayName) => {
  const { db, workspace, user, receivedAt } = write;
  await upsertMembership(db, {
    ...user,
    workspaceId: workspace.id,
    displayName,
    role: DEFAULT_ROLE,
    state: 'pending',
    createdAt: receivedAt,
  });
  await saveJoinRequest(write, {
    id: randomUUID(),
    kind: 'membership',
    targetId: user.id,
    state: 'pending',
    requestedBy: user.id,
    createdAt: receivedAt,
  });
};

export const decideJoinRequest = async (write, approval, decision) => {
  const { db, actor } = write;
  const { state, reason, role = DEFAULT_ROLE, trades } = decision;
  assertPermission(actor.role, 'managePeople');
  if (approval.state !== 'pending') throw createAlreadyDecidedError();

  const changes =
    state === 'approved'
      ? { state: 'active', role, trades, approvedBy: actor.id }
      : { state: 'rejected', rejectionReason: reason };
  await updateMembership(db, await findMembership(db, approval.targetId), changes);
  await saveJoinRequest(write, { ...approval, state, reason, decidedBy: actor.id });
};

export const withdrawJoinRequest = async (write) => {
  const approval = await findJoinRequest(write.db, write.actor);
  await saveJoinRequest(write, { ...approval, state: 'withdrawn', decidedBy: write.actor.id });
};
