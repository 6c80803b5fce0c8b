import { randomUUID } from 'node:crypto';
import { createCalendar } from './calendar.js';
import { createRandom } from './random.js';
import { listScenarios } from './scenarios.js';
import { createStep } from './steps.js';
import { getHandoverDay, planTimeline } from './timeline.js';
import { generateCheckInFields } from './vehicleDetails.js';

const SEED = 'harrowfield';
const GENERATED_CAR_COUNT = 72;
const FIRST_ARRIVAL_DAY = -93;
const LAST_ARRIVAL_DAY = -4.5;
const EARLIEST_PREP_DAYS = 8.5;
const LATEST_PREP_DAYS = 3.4;
// The acceptance checks put key 14 on a car of their own.
const KEY_NUMBERS = Array.from({ length: 80 }, (_, index) => String(index + 1)).filter(
  (keyNumber) => keyNumber !== '14',
);

const interpolate = (start, end, fraction) => start + (end - start) * fraction;

/** Cars that arrive at a steady rate, are prepared faster each week, and mostly sell in a month. */
const generateScenarios = (random) =>
  Array.from({ length: GENERATED_CAR_COUNT }, (_, index) => {
    const fraction = index / (GENERATED_CAR_COUNT - 1);
    const arrivalDay = interpolate(FIRST_ARRIVAL_DAY, LAST_ARRIVAL_DAY, fraction);
    const prepDays =
      interpolate(EARLIEST_PREP_DAYS, LATEST_PREP_DAYS, fraction) * random.getNumber(0.8, 1.2);
    const isSlowSeller = random.getBoolean(0.25);
    const daysOnSale = isSlowSeller ? random.getNumber(40, 85) : random.getNumber(3, 28);
    const saleDay = arrivalDay + prepDays + daysOnSale;
    return { arrivalDay, prepDays, saleDay, needsBodywork: random.getBoolean(0.5) };
  });

const createCar = (generators, { details, ...scenario }) => ({
  id: randomUUID(),
  sellerKey: generators.random.pickItem(['sales', 'secondSales']),
  fields: generateCheckInFields(generators, scenario.arrivalDay, details),
  saleDay: Number.MAX_SAFE_INTEGER,
  extraSteps: [],
  ...scenario,
});

/** Works backwards in time, so today's stock has the lowest keys and earlier cars had them before. */
const assignKeyNumbers = (cars) => {
  const firstUseDays = new Map(KEY_NUMBERS.map((keyNumber) => [keyNumber, Infinity]));
  const carsByLatestHandover = cars
    .filter((car) => car.fields.keyNumber !== null)
    .toSorted((first, second) => second.saleDay - first.saleDay);
  for (const car of carsByLatestHandover) {
    const keyNumber = KEY_NUMBERS.find((key) => firstUseDays.get(key) > getHandoverDay(car));
    car.fields.keyNumber = keyNumber;
    firstUseDays.set(keyNumber, car.arrivalDay);
  }
};

/** Every step of the three months up to `now`, oldest first, each with its `car` and `madeAt`. */
export const planStock = (now) => {
  const random = createRandom(SEED);
  const calendar = createCalendar(now);
  const scenarios = [...listScenarios(calendar), ...generateScenarios(random)];
  const cars = scenarios.map((scenario) => createCar({ random, calendar }, scenario));
  assignKeyNumbers(cars);

  const planCar = (car) =>
    [createStep(car.arrivalDay, car.sellerKey, 'checkIn', car.fields), ...planTimeline(car)].map(
      (step) => ({ ...step, car, madeAt: calendar.getTime(step.day) }),
    );
  return cars.flatMap(planCar).sort((first, second) => first.day - second.day);
};
