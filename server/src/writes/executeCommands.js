import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { applyCommand } from '@keyrail/domain/commands/applyCommand';
import { listVehiclePhotos } from '../models/photos.js';
import { saveOutcomes } from './saveOutcomes.js';
import { loadWorkingSet } from './workingSet.js';

const PHOTO_COMMAND_TYPES = ['addPhoto', 'removePhoto'];
const COMMANDS_PER_EVENT_LOOP_TURN = 250;

/** Supplies a missing `id`, and replaces a missing or future `madeAt` with `receivedAt`. */
const completeCommand = (command, receivedAt) => ({
  ...command,
  id: command.id ?? randomUUID(),
  madeAt: command.madeAt && command.madeAt < receivedAt ? command.madeAt : receivedAt,
});

const decideCommand = async (write, workingSet, command) => {
  const previousVehicle = workingSet.getVehicle(command.vehicleId);
  const needsPhotos = PHOTO_COMMAND_TYPES.includes(command.type);
  const result = applyCommand(previousVehicle, command, {
    actor: write.actor,
    receivedAt: write.receivedAt,
    activeMemberIds: write.members.map(({ id }) => id),
    locations: write.workspace.locations,
    otherVehicles: workingSet.listPossibleDuplicates({ ...previousVehicle, ...command.fields }),
    photos: needsPhotos ? await listVehiclePhotos(write.db, command.vehicleId) : [],
  });
  workingSet.setVehicle(result.vehicle);
  return { command, previousVehicle, ...result };
};

/**
 * Decides `commands` in order and saves them together. One refusal fails the whole write.
 * Each command's `fields` must come from parseCommandFields.
 *
 * @returns An outcome for each command: `{ command, previousVehicle, vehicle, events, approvals }`.
 */
export const executeCommands = async (write, commands) => {
  const workingSet = await loadWorkingSet(write, commands);
  const outcomes = [];
  for (const command of commands) {
    const completedCommand = completeCommand(command, write.receivedAt);
    outcomes.push(await decideCommand(write, workingSet, completedCommand));
    if (outcomes.length % COMMANDS_PER_EVENT_LOOP_TURN === 0) await yieldToEventLoop();
  }

  // A repeated check-in returns the stored vehicle itself.
  const changes = outcomes.filter(({ vehicle, previousVehicle }) => vehicle !== previousVehicle);
  if (changes.length > 0) await saveOutcomes(write, changes);
  return outcomes;
};
