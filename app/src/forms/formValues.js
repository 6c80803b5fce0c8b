import {
  formatColour,
  formatFuelType,
  formatMake,
  formatModel,
  formatNumber,
} from '@keyrail/domain/formatting';
import { formatVrm } from '@keyrail/domain/identifiers';
import { VEHICLE_FIELD_SCHEMAS } from '@keyrail/domain/schemas/commands';

/** The text fields of a vehicle form, each with the function that displays its stored value. */
const VALUE_FORMATTERS = {
  vrm: formatVrm,
  vin: String,
  lastSix: String,
  make: formatMake,
  model: formatModel,
  colour: formatColour,
  year: String,
  fuelType: formatFuelType,
  taxStatus: String,
  motStatus: String,
  mileage: formatNumber,
  keyNumber: String,
  conditionNotes: String,
};

export const DESCRIPTION_FIELDS = ['colour', 'year', 'fuelType'];
export const STATUS_FIELDS = ['taxStatus', 'motStatus'];
export const CONDITION_FIELDS = ['mileage', 'keyNumber', 'conditionNotes'];

export const isBlank = (value) => String(value ?? '').trim() === '';

/** The entries of `fields` for which `predicate(value, field)` is true. */
export const filterFields = (fields, predicate) =>
  Object.fromEntries(Object.entries(fields).filter(([field, value]) => predicate(value, field)));

/** The text of every input, for a vehicle or for some of its fields. */
export const formatFormValues = (fields) =>
  Object.fromEntries(
    Object.entries(VALUE_FORMATTERS).map(([field, formatValue]) => [
      field,
      isBlank(fields[field]) ? '' : formatValue(fields[field]),
    ]),
  );

/** zod's `{ success, data, error }` for one field, by the schema that the server also applies. */
export const parseField = (field, value) => VEHICLE_FIELD_SCHEMAS[field].safeParse(value);

/** The normalised value of one field, or null when `value` is blank or invalid. */
export const parseFieldValue = (field, value) => parseField(field, value).data ?? null;
