import { TZDate } from '@date-fns/tz';
import { UK_TIME_ZONE } from '@keyrail/domain/time';
import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

const OPENING_HOUR = 8;
const OPEN_SECONDS_PER_DAY = 10 * 60 * 60;

/**
 * Converts a day offset from `now` (negative is the past) to a time in UK opening hours. A fraction
 * of a day is a fraction of the opening hours, so that no demo event happens at night.
 */
export const createCalendar = (now) => {
  const openingToday = setHours(startOfDay(new TZDate(now, UK_TIME_ZONE)), OPENING_HOUR);
  const daysSinceOpening = differenceInSeconds(now, openingToday) / OPEN_SECONDS_PER_DAY;
  const elapsedFraction = Math.min(1, Math.max(0, daysSinceOpening));

  const getTime = (dayOffset) => {
    const wholeDays = Math.floor(elapsedFraction + dayOffset);
    const openSeconds = (elapsedFraction + dayOffset - wholeDays) * OPEN_SECONDS_PER_DAY;
    return new Date(addSeconds(addDays(openingToday, wholeDays), openSeconds)).toISOString();
  };

  return {
    currentYear: openingToday.getFullYear(),
    getTime,
    getDate: (dayOffset) => getTime(dayOffset).slice(0, 10),
    getAppointmentTime: (dayOffset) =>
      roundToNearestHours(getTime(dayOffset), { roundingMethod: 'ceil' }).toISOString(),
  };
};
