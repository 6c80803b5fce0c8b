import { findPendingApproval } from '../vehicle.js';
import { recordEvent } from './change.js';
import { summarizeApproval } from './summaries.js';

const EVENT_TYPES = { prep_signoff: 'signoff', mileage_correction: 'edited' };

const recordApproval = (change, approval, outcome) => {
  change.approvals.push({ decidedBy: null, reason: null, ...approval });
  recordEvent(change, {
    type: EVENT_TYPES[approval.kind],
    summary: summarizeApproval(change.vehicle, approval, outcome),
    details: { approvalId: approval.id, kind: approval.kind, state: approval.state },
  });
};

export const openApproval = (change, kind, mileage = null) => {
  const { vehicle, command, actor } = change;
  const approval = {
    id: command.id,
    kind,
    targetId: vehicle.id,
    state: 'pending',
    requestedBy: actor.id,
    createdAt: command.madeAt,
    mileage,
  };
  vehicle.pendingApprovals = [...vehicle.pendingApprovals, approval];
  recordApproval(change, approval, 'requested');
};

export const openSignoff = (change) => {
  change.vehicle.signoffRejection = null;
  openApproval(change, 'prep_signoff');
};

export const closeApproval = (change, approval, state, reason = null) => {
  const { vehicle, actor } = change;
  vehicle.pendingApprovals = vehicle.pendingApprovals.filter(({ id }) => id !== approval.id);
  recordApproval(change, { ...approval, state, decidedBy: actor.id, reason }, state);
};

export const withdrawApproval = (change, kind) => {
  const approval = findPendingApproval(change.vehicle, kind);
  if (approval) closeApproval(change, approval, 'withdrawn');
};
