import { KILOMETRES_PER_MILE } from '@keyrail/domain/constants';
import { normalizeIdentifier } from '@keyrail/domain/identifiers';
import { formatUkDay } from '@keyrail/domain/time';
import { z } from 'zod/v3';
import {
  allowUnknown,
  dateField,
  integerField,
  omitUnknownFields,
  textField,
} from './recordFields.js';

const MILES_PER_UNIT = { MI: 1, KM: 1 / KILOMETRES_PER_MILE };

const motTestSchema = z.object({
  completedDate: z.string().catch(''),
  testResult: textField,
  expiryDate: dateField,
  odometerValue: integerField,
  odometerUnit: allowUnknown(z.enum(Object.keys(MILES_PER_UNIT))),
  odometerResultType: textField,
});

export const dvsaVehicleSchema = z
  .object({
    registration: textField,
    make: textField,
    model: textField,
    primaryColour: textField,
    fuelType: textField,
    manufactureDate: dateField,
    manufactureYear: integerField,
    motTestDueDate: dateField,
    hasOutstandingRecall: allowUnknown(z.enum(['Yes', 'No'])),
    motTests: z.array(motTestSchema).catch([]),
  })
  // Every field is optional, so any JSON object would otherwise pass as a vehicle.
  .refine((vehicle) => vehicle.registration ?? vehicle.make ?? vehicle.model);

const getLatestMileage = (testsNewestFirst) => {
  const reading = testsNewestFirst.find(
    ({ odometerResultType, odometerUnit, odometerValue }) =>
      odometerResultType === 'READ' && odometerUnit && odometerValue !== undefined,
  );
  return reading && Math.round(reading.odometerValue * MILES_PER_UNIT[reading.odometerUnit]);
};

/** DVSA gives no MOT status, so it is derived from the dates, in DVLA's words where it has them. */
const getMotFields = (testsNewestFirst, firstTestDueDate, now) => {
  const today = formatUkDay(now);
  const latestPass = testsNewestFirst.find((test) => test.testResult === 'PASSED');
  const motExpiryDate = latestPass?.expiryDate ?? firstTestDueDate;
  if (!motExpiryDate) return {};
  if (motExpiryDate < today) return { mot: 'Not valid', motExpiryDate };
  return { mot: latestPass ? 'Valid' : 'Not yet due', motExpiryDate };
};

/** Converts a vehicle parsed by `dvsaVehicleSchema` to a registry record. */
export const buildDvsaRecord = (vehicle, now) => {
  const testsNewestFirst = vehicle.motTests.toSorted((first, second) =>
    second.completedDate.localeCompare(first.completedDate),
  );
  return omitUnknownFields({
    vrm: vehicle.registration && normalizeIdentifier(vehicle.registration),
    make: vehicle.make,
    model: vehicle.model,
    colour: vehicle.primaryColour,
    year: vehicle.manufactureDate
      ? Number(vehicle.manufactureDate.slice(0, 4))
      : vehicle.manufactureYear,
    fuel: vehicle.fuelType,
    ...getMotFields(testsNewestFirst, vehicle.motTestDueDate, now),
    motMileage: getLatestMileage(testsNewestFirst),
    hasRecall: vehicle.hasOutstandingRecall && vehicle.hasOutstandingRecall === 'Yes',
  });
};
