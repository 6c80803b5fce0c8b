/** `value` is the number of weeks. */
export const PERIODS = [
  { value: 4, label: '4 weeks' },
  { value: 8, label: '8 weeks' },
  { value: 52, label: '12 months' },
];

const DEFAULT_PERIOD = PERIODS[1];

export const findPeriod = (weeks) =>
  PERIODS.find(({ value }) => value === Number(weeks)) ?? DEFAULT_PERIOD;
