import {
  formatColour,
  formatCount,
  formatFuelType,
  formatMake,
  formatModel,
  formatNumber,
} from '../formatting.js';
import { FIELD_LABELS, STAGE_LABELS, TASK_STATUS_LABELS, TASK_TYPE_LABELS } from '../labels.js';
import { isTaskFinished } from '../tasks.js';
import { formatUkDate, formatUkDateTime } from '../time.js';

// The first line of a summary is its title. Text that a user typed goes on the following lines.

const formatBoolean = (value) => (value ? 'yes' : 'no');

const VALUE_FORMATTERS = {
  make: formatMake,
  model: formatModel,
  colour: formatColour,
  fuelType: formatFuelType,
  isNew: formatBoolean,
  hasRecall: formatBoolean,
  mileage: formatNumber,
  motMileage: formatNumber,
  taxDueDate: formatUkDate,
  motExpiryDate: formatUkDate,
  neededBy: formatUkDateTime,
};

const isEmptyValue = (value) => value === null || value === '';

const summarizeNotesChange = (label, oldText, newText) => {
  if (!oldText && !newText) return `${label} removed`;
  if (!oldText) return `${label} added\n${newText}`;
  if (!newText) return `${label} removed\nWas: ${oldText}`;
  return `${label} changed\n${newText}\nWas: ${oldText}`;
};

export const summarizeFieldChange = (field, oldValue, newValue) => {
  const label = field === 'keyNumber' ? 'Key' : FIELD_LABELS[field];
  if (field === 'conditionNotes') return summarizeNotesChange(label, oldValue, newValue);

  const formatValue = VALUE_FORMATTERS[field] ?? String;
  const [oldText, newText] = [oldValue, newValue].map((value) =>
    isEmptyValue(value) ? null : formatValue(value),
  );
  if (!oldText && !newText) return `${label} cleared`;
  if (field === 'neededBy' && !oldText) return `Reserved, needed by ${newText}`;
  if (field === 'neededBy' && !newText) return `Reservation removed (was ${oldText})`;
  if (!oldText) return `${label} set to ${newText}`;
  if (!newText) return `${label} cleared (was ${oldText})`;
  return `${label} changed from ${oldText} to ${newText}`;
};

export const summarizeArrival = ({ importedStage, mileage, keyNumber, conditionNotes }) => {
  const titleParts = [
    importedStage ? `Imported as ${STAGE_LABELS[importedStage].toLowerCase()}` : 'Checked in',
  ];
  if (mileage !== null) titleParts.push(`at ${formatCount(mileage, 'mile')}`);
  if (keyNumber !== null) titleParts.push(`with key ${keyNumber}`);
  const title = titleParts.join(' ');
  return conditionNotes ? `${title}\n${conditionNotes}` : title;
};

export const summarizeStageChange = (oldStage, newStage) =>
  `Moved from ${STAGE_LABELS[oldStage]} to ${STAGE_LABELS[newStage]}`;

export const summarizeTaskStatus = (task, status) => {
  const label = TASK_TYPE_LABELS[task.type];
  if (task.status === 'todo' && status === 'in_progress') return `${label} started`;
  if (!isTaskFinished(task) && status === 'done') return `${label} done`;
  return `${label} changed from ${TASK_STATUS_LABELS[task.status]} to ${TASK_STATUS_LABELS[status]}`;
};

export const summarizeOvertakenTaskStatus = (task, status) =>
  `${TASK_TYPE_LABELS[task.type]} set to ${TASK_STATUS_LABELS[status]}`;

export const summarizeTaskNote = (task, note) =>
  summarizeNotesChange(`${TASK_TYPE_LABELS[task.type]} note`, task.note, note);

/** `outcome` is "requested", "approved", "rejected" or "withdrawn". */
export const summarizeApproval = (vehicle, approval, outcome) => {
  const title =
    approval.kind === 'prep_signoff'
      ? `Sign-off ${outcome}`
      : `Mileage correction from ${formatNumber(vehicle.mileage)} to ${formatNumber(approval.mileage)} ${outcome}`;
  return approval.reason ? `${title}\n${approval.reason}` : title;
};
