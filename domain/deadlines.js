import { DAY_MS, formatRelativeTime, getElapsedMs } from './time.js';

/** 'missed', 'soon' (within a day), 'later', or null for a vehicle that is not reserved. */
export const getDeadlineStatus = ({ neededBy }, now) => {
  if (neededBy === null) return null;
  const remainingMs = getElapsedMs(now, neededBy);
  if (remainingMs < 0) return 'missed';
  return remainingMs <= DAY_MS ? 'soon' : 'later';
};

/** "Due today 15:00", or "Was due yesterday 15:00". */
export const formatDeadline = (vehicle, now) => {
  const prefix = getDeadlineStatus(vehicle, now) === 'missed' ? 'Was due' : 'Due';
  return `${prefix} ${formatRelativeTime(vehicle.neededBy, now)}`;
};
