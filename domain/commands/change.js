import { createInvalidError } from '../errors.js';

/**
 * A change is the working state of one command: a private copy of the vehicle, which handlers
 * mutate, and the history events and approval rows that they produce.
 */
export const createChange = (vehicle, command, context) => ({
  vehicle: vehicle && {
    ...vehicle,
    fieldTimes: { ...vehicle.fieldTimes },
    tasks: vehicle.tasks.map((task) => ({ ...task })),
  },
  command,
  context,
  actor: context.actor,
  events: [],
  approvals: [],
});

export const recordEvent = (change, { type, summary, details = {}, isOvertaken = false }) => {
  change.events.push({
    vehicleId: change.vehicle.id,
    commandId: change.command.id,
    type,
    summary,
    actorId: change.actor.id,
    at: change.command.madeAt,
    isOvertaken,
    details,
  });
};

/** True when `field` holds a value from a command that was made after this one. */
export const isFieldOvertaken = ({ vehicle, command }, field) =>
  field in vehicle.fieldTimes && vehicle.fieldTimes[field] > command.madeAt;

/**
 * Last write wins, for one field. Calls `assignValue` unless the value is unchanged or a command
 * made later has set the field. `event` is recorded in both cases where the values differ.
 */
export const writeField = (change, { field, currentValue, value, event, assignValue }) => {
  const isOvertaken = isFieldOvertaken(change, field);
  // An unchanged value also advances the time, so the result is independent of arrival order.
  if (!isOvertaken) change.vehicle.fieldTimes[field] = change.command.madeAt;
  if (value === currentValue) return;

  if (event) recordEvent(change, { ...event, isOvertaken });
  if (!isOvertaken) assignValue();
};

export const assertActiveMember = (change, field, memberId) => {
  if (memberId === null || change.context.activeMemberIds.includes(memberId)) return;
  const message = 'That person is not an active member of the team.';
  throw createInvalidError(message, { [field]: message });
};

/** A mention of someone who has since left is dropped, so that the text itself is kept. */
export const filterActiveMentions = (change, mentions = []) =>
  mentions.filter((memberId) => change.context.activeMemberIds.includes(memberId));
