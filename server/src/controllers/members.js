import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { memberUpdateSchema } from '@keyrail/domain/schemas/requests';
import { findMembership, listMembers } from '../models/memberships.js';
import { changeMember } from '../writes/members.js';
import { parsePathId, readAsCaller, requireFound } from './support/requestRead.js';
import { runRequestWrite } from './support/requestWrite.js';

export const getMembers = async (request, response) => {
  response.json({ members: await readAsCaller(request, listMembers) });
};

export const updateMember = async (request, response) => {
  const memberId = parsePathId(request.params.id, 'person');
  const changes = parseInput(memberUpdateSchema, request.body);
  await runRequestWrite(request, { apply: (write) => changeMember(write, memberId, changes) });
  // Admins who have suspended themselves can no longer read the row under the policies.
  const member = await findMembership(request.context.database.system, memberId);
  response.json(requireFound(member, 'person'));
};
