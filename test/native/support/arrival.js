import { buildVehicle } from '../../support/vehicleCommands.js';

export const ARRIVED_VEHICLE = buildVehicle({ make: 'FORD', conditionNotes: 'Scuffed rear arch' });

const TARGET = { id: 'arrival-1', kind: 'arrival', vehicleId: ARRIVED_VEHICLE.id };
const TEXTS = { title: 'New arrival: AB12CDE Ford', body: 'Checked in by Sales One' };

/** What the phone shows for the arrival. */
export const ARRIVAL_BANNER = { ...TEXTS, data: TARGET };

const NOTIFICATION = {
  ...TARGET,
  ...TEXTS,
  topic: 'arrivals',
  createdAt: ARRIVED_VEHICLE.createdAt,
  isRead: false,
};

/** A handler of "GET /notifications". */
export const readArrivalFeed = () => ({ notifications: [NOTIFICATION], cursor: '1', more: false });
