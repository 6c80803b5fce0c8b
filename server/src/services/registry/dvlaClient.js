import { z } from 'zod/v3';
import { dateField, integerField, omitUnknownFields, textField } from './recordFields.js';
import { parseResponse, sendRequest } from './registerRequest.js';

// DVLA returns 400 for a mark in no layout that it issues, so no car carries that mark either.
const NO_RECORD_STATUSES = [400, 404];

const vehicleSchema = z.object({
  registrationNumber: z.string(),
  make: textField,
  colour: textField,
  yearOfManufacture: integerField,
  fuelType: textField,
  taxStatus: textField,
  taxDueDate: dateField,
  motStatus: textField,
  motExpiryDate: dateField,
});

const buildRecord = (vehicle) =>
  omitUnknownFields({
    vrm: vehicle.registrationNumber,
    make: vehicle.make,
    colour: vehicle.colour,
    year: vehicle.yearOfManufacture,
    fuel: vehicle.fuelType,
    tax: vehicle.taxStatus,
    taxDueDate: vehicle.taxDueDate,
    mot: vehicle.motStatus,
    motExpiryDate: vehicle.motExpiryDate,
  });

/** A client of the DVLA Vehicle Enquiry Service. A lookup gives null when there is no such car. */
export const createDvlaClient = ({ url, apiKey }) => ({
  name: 'DVLA',
  findByVrm: async (vrm, signal) => {
    const response = await sendRequest(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'x-api-key': apiKey },
      body: JSON.stringify({ registrationNumber: vrm }),
      signal,
    });
    if (NO_RECORD_STATUSES.includes(response.status)) return null;
    return buildRecord(parseResponse(response, vehicleSchema));
  },
});
