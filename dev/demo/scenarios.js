import {
  addComment,
  addPhoto,
  decideSignoff,
  editVehicle,
  returnKey,
  takeKey,
  updateTask,
} from './steps.js';
import { PREP_PROGRESS } from './timeline.js';

/** The timing of a car that arrived on `arrivalDay` and whose prep is at `milestone` today. */
const buildTiming = (milestone, arrivalDay) => ({
  arrivalDay,
  prepDays: -arrivalDay / PREP_PROGRESS[milestone],
});

const listArrivals = () => [
  {
    details: { model: 'Sportage', colour: 'White', isNew: true, keyNumber: null },
    ...buildTiming('notStarted', -0.08),
  },
  {
    details: { model: 'Corsa', colour: 'Red', keyNumber: null },
    ...buildTiming('notStarted', -0.45),
  },
  {
    details: { model: 'Tiguan', colour: 'Blue', hasRecall: true },
    ...buildTiming('notStarted', -1.1),
    extraSteps: [
      updateTask(-1, 'manager', 'mpc', { assignee: 'technician' }),
      addComment(
        -0.98,
        'manager',
        '@Dave Okafor this one has an open recall. Can you book it in?',
        ['technician'],
      ),
    ],
  },
  {
    details: { model: 'Picanto', colour: 'Yellow', isNew: true },
    ...buildTiming('notStarted', -1.9),
  },
  { details: { model: 'A4', colour: 'Black' }, ...buildTiming('notStarted', -2.6) },
];

const listCarsInPrep = (calendar) => [
  {
    details: { model: 'Golf', colour: 'Grey' },
    ...buildTiming('inMpc', -0.7),
    extraSteps: [
      takeKey(-0.13, 'technician', 'workshop'),
      editVehicle(-0.12, 'manager', { location: 'Workshop' }),
    ],
  },
  {
    details: { model: 'Fiesta', colour: 'Blue' },
    ...buildTiming('awaitingValet', -1.4),
    extraSteps: [
      editVehicle(-0.2, 'sales', { neededBy: calendar.getAppointmentTime(0.3) }),
      updateTask(-0.19, 'sales', 'valet', { assignee: 'valeter' }),
      addComment(
        -0.18,
        'sales',
        '@Kasia Nowak deposit taken. Could you do this one next, please?',
        ['valeter'],
      ),
    ],
  },
  {
    details: { model: 'Yaris', colour: 'Black', mileage: 81072, motMileage: 15240 },
    ...buildTiming('awaitingBodywork', -1.7),
    needsBodywork: true,
    extraSteps: [
      editVehicle(-0.4, 'secondSales', { mileage: 18072 }),
      addComment(-0.39, 'secondSales', 'I swapped two digits at check-in. The dash reads 18,072.'),
    ],
  },
  {
    details: { model: 'Niro', colour: 'Green', isNew: true, keyNumber: null },
    ...buildTiming('awaitingValet', -2.1),
  },
  {
    details: { model: 'Qashqai', colour: 'Red' },
    ...buildTiming('inValet', -2.4),
    extraSteps: [
      takeKey(-0.08, 'valeter', 'valet'),
      editVehicle(-0.07, 'manager', { location: 'Valet bay' }),
    ],
  },
  { details: { model: 'Leaf', colour: 'Silver' }, ...buildTiming('awaitingPhotos', -2.9) },
  { details: { model: 'Corolla', colour: 'White' }, ...buildTiming('awaitingValet', -3.2) },
  { details: { model: 'Polo', colour: 'Orange' }, ...buildTiming('awaitingPhotos', -3.8) },
  {
    details: { model: 'Kuga', colour: 'Grey' },
    ...buildTiming('inMpc', -6.3),
    extraSteps: [
      editVehicle(-1, 'manager', { location: 'Workshop' }),
      takeKey(-0.6, 'technician', 'workshop'),
      updateTask(-0.5, 'technician', 'mpc', {
        note: 'Front discs and pads on order, due tomorrow.',
      }),
    ],
  },
  {
    details: {
      model: '3 Series',
      colour: 'Blue',
      conditionNotes: 'Deep scratch on the offside rear door.',
    },
    ...buildTiming('inBodywork', -8.5),
    needsBodywork: true,
    extraSteps: [
      editVehicle(-4, 'secondSales', { neededBy: calendar.getAppointmentTime(-0.4) }),
      addPhoto(-1.65, 'bodyRepairer', 'damage', 'bodywork'),
      editVehicle(-1.6, 'manager', { location: 'Off site' }),
      updateTask(-0.7, 'bodyRepairer', 'bodywork', {
        note: '@Tom Gallagher the paint match was off, so the door needs another coat.',
        mentions: ['secondSales'],
      }),
      addComment(
        -0.6,
        'secondSales',
        '@Helen Marsh this will miss its handover. Can we offer a courtesy car?',
        ['admin'],
      ),
    ],
  },
];

const listSignoffs = () => [
  {
    details: { model: 'Octavia', colour: 'Green' },
    ...buildTiming('awaitingSignoff', -3.4),
    needsBodywork: true,
    extraSteps: [
      updateTask(-2.55, 'technician', 'mpc', { note: 'Oil service done and wipers replaced.' }),
      addPhoto(-1.9, 'bodyRepairer', 'damage', 'bodywork'),
      updateTask(-1.2, 'bodyRepairer', 'bodywork', { note: 'Door scuff polished out.' }),
    ],
  },
  { details: { model: 'ZS', colour: 'Blue' }, ...buildTiming('awaitingSignoff', -4.1) },
  {
    details: { model: 'Astra', colour: 'Silver' },
    ...buildTiming('awaitingSignoff', -5.6),
    extraSteps: [
      decideSignoff(-0.3, {
        state: 'rejected',
        reason: 'The back seats still smell of smoke.',
        reopenTasks: ['valet'],
      }),
    ],
  },
];

const listPreparedCars = (calendar) => [
  { details: { model: 'Sportage', colour: 'Red', isNew: true }, arrivalDay: -2.2, prepDays: 1.9 },
  { details: { model: 'Niro', colour: 'Grey', isNew: true }, arrivalDay: -16, prepDays: 2.6 },
  {
    details: { model: 'C-Class', colour: 'Silver' },
    arrivalDay: -9.2,
    prepDays: 3.8,
    extraSteps: [
      takeKey(-3.3, 'secondSales', 'test_drive'),
      returnKey(-3.22, 'secondSales', 'Showroom'),
      takeKey(-0.04, 'sales', 'test_drive'),
    ],
  },
  {
    details: { model: 'Tucson', colour: 'White' },
    arrivalDay: -19.4,
    prepDays: 4.2,
    saleDay: -1.3,
    extraSteps: [editVehicle(-1.28, 'sales', { neededBy: calendar.getAppointmentTime(2) })],
  },
  {
    details: { model: 'V60', colour: 'Black' },
    arrivalDay: -94,
    prepDays: 9,
    extraSteps: [
      addComment(
        -3.5,
        'manager',
        '@Priya Shah 90 days in stock. Move it to the front row, please.',
        ['sales'],
      ),
    ],
  },
];

/** The cars that each show one state of the app. The rest of the stock is generated. */
export const listScenarios = (calendar) => [
  ...listArrivals(),
  ...listCarsInPrep(calendar),
  ...listSignoffs(),
  ...listPreparedCars(calendar),
];
