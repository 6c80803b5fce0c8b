import { formatMileage } from '@keyrail/domain/formatting';
import { formatUkDate } from '@keyrail/domain/time';
import { format } from 'date-fns/format';

const VALID = { tone: 'green', icon: 'check', isValid: true };
const NEEDS_ACTION = { tone: 'amber', icon: 'warning-amber' };
const UNKNOWN = { tone: 'grey' };

/** Keyed by the registers' own words, which are also the stored values. */
const STATUSES = {
  taxStatus: {
    Taxed: { ...VALID, label: 'Taxed' },
    Untaxed: { ...NEEDS_ACTION, label: 'Untaxed' },
    SORN: { ...NEEDS_ACTION, label: 'SORN' },
    'Not Taxed for on Road Use': { ...NEEDS_ACTION, label: 'Not taxed for road use' },
  },
  motStatus: {
    Valid: { ...VALID, label: 'MOT valid' },
    'Not valid': { ...NEEDS_ACTION, label: 'No valid MOT' },
    'Not yet due': { ...VALID, label: 'MOT not yet due' },
    'No details held by DVLA': { ...UNKNOWN, label: 'No MOT details' },
    'No results returned': { ...UNKNOWN, label: 'No MOT details' },
  },
};

/** The statuses that a user can choose. */
export const MANUAL_STATUSES = {
  taxStatus: ['Taxed', 'Untaxed', 'SORN'],
  motStatus: ['Valid', 'Not valid', 'Not yet due'],
};

const DATED_STATUSES = [
  { field: 'taxStatus', dateField: 'taxDueDate', overdueLabel: 'Tax due' },
  { field: 'motStatus', dateField: 'motExpiryDate', overdueLabel: 'MOT due' },
];

/**
 * `{ field, label, tone, icon, dateText }` for each known status of `vehicle`. A valid status whose
 * date has passed since it was checked shows as due.
 */
export const describeStatuses = (vehicle, now) =>
  DATED_STATUSES.filter(({ field }) => vehicle[field]).map(({ field, dateField, overdueLabel }) => {
    const date = vehicle[dateField];
    const isPast = Boolean(date) && date < format(now, 'yyyy-MM-dd');
    const status = STATUSES[field][vehicle[field]] ?? { ...UNKNOWN, label: vehicle[field] };
    const { label, tone, icon } =
      status.isValid && isPast ? { ...NEEDS_ACTION, label: overdueLabel } : status;
    const dateText = date ? `${isPast ? 'Was due' : 'Due'} ${formatUkDate(date)}` : null;
    return { field, label, tone, icon, dateText };
  });

/** Either argument may be null. */
export const isBelowMotMileage = (mileage, motMileage) => mileage !== null && mileage < motMileage;

export const getMotMileageWarning = (mileage, motMileage) =>
  isBelowMotMileage(mileage, motMileage)
    ? `The mileage is below the last MOT reading of ${formatMileage(motMileage)}.`
    : null;
