import { createAlreadyDecidedError } from '@keyrail/domain/commands/approval';
import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { uuidSchema } from '@keyrail/domain/schemas/primitives';
import { decisionSchema } from '@keyrail/domain/schemas/requests';
import { z } from 'zod/v3';
import { findApproval, listPendingApprovals } from '../models/approvals.js';
import { executeCommands } from '../writes/executeCommands.js';
import { decideJoinRequest } from '../writes/joinRequests.js';
import { parsePathId, readAsCaller, requireFound } from './support/requestRead.js';
import { buildCommand, runRequestWrite } from './support/requestWrite.js';

const signoffRequestSchema = z.object({ kind: z.enum(['prep_signoff']), targetId: uuidSchema });

const readApproval = ({ db, workspace }, { approvalId }) =>
  findApproval(db, workspace.id, approvalId);

export const getApprovals = async (request, response) => {
  response.json({ approvals: await readAsCaller(request, listPendingApprovals) });
};

export const requestSignoff = async (request, response) => {
  const { targetId } = parseInput(signoffRequestSchema, request.body);
  const command = buildCommand(request, { type: 'requestSignoff', vehicleId: targetId, input: {} });
  const apply = async (write) => {
    const [{ approvals }] = await executeCommands(write, [command]);
    return { approvalId: approvals[0].id };
  };
  response
    .status(201)
    .json(await runRequestWrite(request, { apply, readResponseBody: readApproval }));
};

export const decideApproval = async (request, response) => {
  const approvalId = parsePathId(request.params.id, 'request');
  const decision = parseInput(decisionSchema, request.body);

  const decideVehicleApproval = (write, { state, targetId }) => {
    if (state !== 'pending') throw createAlreadyDecidedError();
    const input = { ...decision, approvalId };
    const command = buildCommand(request, { type: 'decideApproval', vehicleId: targetId, input });
    return executeCommands(write, [command]);
  };

  const apply = async (write) => {
    const approval = requireFound(await readApproval(write, { approvalId }), 'request');
    if (approval.kind === 'membership') await decideJoinRequest(write, approval, decision);
    else await decideVehicleApproval(write, approval);
    return { approvalId };
  };
  response.json(await runRequestWrite(request, { apply, readResponseBody: readApproval }));
};
