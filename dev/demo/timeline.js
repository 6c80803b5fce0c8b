import { TASK_TYPES } from '@keyrail/domain/constants';
import { addPhoto, decideSignoff, editVehicle, moveStage, updateTask } from './steps.js';
import { findTradeMemberKey } from './team.js';

/** When each task starts and ends, as a fraction of the time from arrival to sign-off. */
const TASK_INTERVALS = {
  mpc: { start: 0.15, end: 0.25 },
  bodywork: { start: 0.4, end: 0.62 },
  valet: { start: 0.7, end: 0.76 },
  photos: { start: 0.84, end: 0.87 },
};

/** Points between the bounds of TASK_INTERVALS, for a car whose prep is under way. */
export const PREP_PROGRESS = {
  notStarted: 0.1,
  inMpc: 0.18,
  awaitingBodywork: 0.35,
  inBodywork: 0.5,
  awaitingValet: 0.68,
  inValet: 0.72,
  awaitingPhotos: 0.82,
  awaitingSignoff: 0.95,
};

/** Ten minutes of a ten-hour opening day. */
const STEP_GAP_DAYS = 1 / 60;
const DAYS_FROM_SALE_TO_HANDOVER = 3;

export const getHandoverDay = ({ saleDay }) => saleDay + DAYS_FROM_SALE_TO_HANDOVER;

const getPrepDay = ({ arrivalDay, prepDays }, fraction) => arrivalDay + prepDays * fraction;

const planTask = (car, taskType) => {
  const memberKey = findTradeMemberKey(taskType);
  const setStatus = (fraction, status) =>
    updateTask(getPrepDay(car, fraction), memberKey, taskType, { status });

  const { start, end } = TASK_INTERVALS[taskType];
  if (taskType === 'bodywork' && !car.needsBodywork) return [setStatus(start, 'not_needed')];
  return [setStatus(start, 'in_progress'), setStatus(end, 'done')];
};

const planPhotos = (car) => {
  const photoSessionDay = getPrepDay(car, TASK_INTERVALS.photos.end) - STEP_GAP_DAYS;
  return [
    addPhoto(car.arrivalDay, car.sellerKey, 'offside'),
    addPhoto(photoSessionDay, 'photographer', 'front', 'photos'),
    addPhoto(photoSessionDay, 'photographer', 'nearside', 'photos'),
  ];
};

const planSignoff = (car) => {
  const signoffDay = getPrepDay(car, 1);
  const location = car.fields.isNew ? 'Showroom' : 'Forecourt';
  return [
    decideSignoff(signoffDay, { state: 'approved' }),
    editVehicle(signoffDay + STEP_GAP_DAYS, car.sellerKey, { location }),
  ];
};

const planSale = (car) => [
  moveStage(car.saleDay, car.sellerKey, 'sold'),
  moveStage(getHandoverDay(car), car.sellerKey, 'archived'),
];

/** Everything that has happened to `car` since its check-in. */
export const planTimeline = (car) => {
  // Photos are the slowest part of the load, so cars that have left get none.
  const isInStock = getHandoverDay(car) >= 0;
  const steps = [
    ...(isInStock ? planPhotos(car) : []),
    ...TASK_TYPES.flatMap((taskType) => planTask(car, taskType)),
    ...planSignoff(car),
    ...planSale(car),
    ...car.extraSteps,
  ];
  return steps.filter((step) => step.day < 0);
};
