import { randomUUID } from 'node:crypto';
import { parseCommandFields } from '@keyrail/domain/schemas/commands';
import { findPendingApproval } from '@keyrail/domain/vehicle';
import { preparePhoto } from '@keyrail/server/src/services/images.js';
import { executeCommands } from '@keyrail/server/src/writes/executeCommands.js';
import { storePhoto } from '@keyrail/server/src/writes/photos.js';
import { writeAsMember } from '@keyrail/server/src/writes/transaction.js';
import { drawCarPhoto } from './drawings.js';
import { planStock } from './stockPlan.js';

/** Gives `step` its ids. The schema of each command type keeps the ones that it needs. */
const buildCommand = ({ type, car, madeAt, fields }, members, vehicle) => {
  const getMemberId = (memberKey) => memberKey && members[memberKey].id;
  const input = {
    ...fields,
    assignee: getMemberId(fields.assignee),
    holderId: getMemberId(fields.holderId),
    mentions: fields.mentions?.map(getMemberId),
    approvalId: vehicle && findPendingApproval(vehicle, 'prep_signoff')?.id,
    photoId: randomUUID(),
  };
  return { type, vehicleId: car.id, madeAt, fields: parseCommandFields(type, input) };
};

const prepareImage = async ({ car, fields }) =>
  fields.view ? preparePhoto(await drawCarPhoto(car.fields, fields.view)) : null;

/** Replays the stock plan through the server's write path, each step as the member who made it. */
export const loadStock = async (context, { workspace, members }) => {
  const steps = planStock(context.clock.now());
  const images = await Promise.all(steps.map(prepareImage));
  const vehiclesById = new Map();

  // The clock is back-dated too, or history and alerts would show every step as received today.
  const writeStep = ({ madeAt, memberKey }, callback) =>
    writeAsMember(
      { ...context, clock: { now: () => new Date(madeAt) } },
      { userId: members[memberKey].id, workspaceId: workspace.id },
      callback,
    );

  for (const [index, step] of steps.entries()) {
    const command = buildCommand(step, members, vehiclesById.get(step.car.id));
    if (command.type === 'addPhoto') {
      await writeStep(step, (write) => storePhoto(write, command, images[index]));
    } else {
      const [{ vehicle }] = await writeStep(step, (write) => executeCommands(write, [command]));
      vehiclesById.set(vehicle.id, vehicle);
    }
  }
};
