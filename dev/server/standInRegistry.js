import { setTimeout as delay } from 'node:timers/promises';
import {
  createLookupError,
  createNoRecordError,
} from '@keyrail/server/src/services/registry/lookupErrors.js';
import { createCalendar } from '../demo/calendar.js';

const HANGING_VRM = 'SL08OWW';
const FAILING_VRM = 'ER12ROR';

// Longer than the 8 s that the app waits.
const HANG_DURATION_MS = 9000;

/** Each car's `vin` is only for finding it: neither real register returns one. */
const listCars = ({ getDate }) => [
  {
    vin: 'WF0AXXGCHAKK47291',
    vrm: 'AB12CDE',
    make: 'FORD',
    model: 'FOCUS',
    colour: 'BLUE',
    year: 2019,
    fuel: 'PETROL',
    tax: 'Untaxed',
    taxDueDate: getDate(-12),
    mot: 'Valid',
    motExpiryDate: getDate(125),
    motMileage: 41207,
  },
  {
    vin: 'WVWZZZCDZMW004729',
    vrm: 'YK71RZT',
    make: 'VOLKSWAGEN',
    model: 'GOLF',
    colour: 'GREY',
    year: 2021,
    fuel: 'PETROL',
    tax: 'Taxed',
    taxDueDate: getDate(200),
    mot: 'Valid',
    motExpiryDate: getDate(240),
    motMileage: 27410,
    hasRecall: true,
  },
  {
    vin: 'TMBJJ7NE5K0118342',
    vrm: 'SN68KVO',
    make: 'SKODA',
    model: 'OCTAVIA',
    colour: 'GREEN',
    year: 2018,
    fuel: 'DIESEL',
    tax: 'SORN',
    mot: 'Not valid',
    motExpiryDate: getDate(-40),
    motMileage: 66150,
    hasRecall: false,
  },
  {
    vrm: 'EV25MGB',
    make: 'MG',
    colour: 'ORANGE',
    year: 2025,
    fuel: 'ELECTRICITY',
    tax: 'Taxed',
    taxDueDate: getDate(90),
    mot: 'No details held by DVLA',
  },
];

const findRecord = async (field, value) => {
  const car = listCars(createCalendar(new Date())).find((candidate) => candidate[field] === value);
  if (!car) throw createNoRecordError();
  const { vin, ...record } = car;
  return record;
};

/** A stand-in for DVLA and DVSA. dev/README.md lists what each mark shows. */
export const createStandInRegistry = () => ({
  capabilities: { vrmLookup: true, vinLookup: true },
  lookUpVrm: async (vrm) => {
    if (vrm === FAILING_VRM) throw createLookupError('unavailable');
    if (vrm === HANGING_VRM) {
      await delay(HANG_DURATION_MS, undefined, { ref: false });
      throw createLookupError('timeout');
    }
    return findRecord('vrm', vrm);
  },
  lookUpVin: (vin) => findRecord('vin', vin),
});
