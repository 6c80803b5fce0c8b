import { STAGE_LABELS } from './labels.js';
import { STOCK_FILTERS } from './stockFilters.js';
import { formatUkDate } from './time.js';
import { isLive } from './vehicle.js';

const MEGABYTE = 1024 * 1024;

export const SPREADSHEET_LIMITS = {
  fileBytes: 20 * MEGABYTE,
  unpackedBytes: 200 * MEGABYTE,
  rowCount: 10_000,
};

export const FILE_TOO_LARGE_MESSAGE = 'This file is larger than the limit of 20 MB.';

/** The fields that a column can be mapped to, in display order. */
export const IMPORT_FIELD_LABELS = {
  vrm: 'Reg',
  vin: 'VIN',
  lastSix: 'Last six',
  make: 'Make',
  model: 'Model',
  description: 'Make and model together',
  colour: 'Colour',
  year: 'Year',
  fuelType: 'Fuel',
  mileage: 'Mileage',
  mileageUnit: 'Mileage unit',
  keyNumber: 'Key',
  location: 'Location',
  stage: 'Stage',
  arrivedAt: 'Arrived',
  daysInStock: 'Days in stock',
  isNew: 'New or used',
  motExpiryDate: 'MOT expiry',
  conditionNotes: 'Notes',
};

/** The `headerLine` of a sheet that has no headings. */
export const NO_HEADER_LINE = 0;

export const SPREADSHEET_MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export const DATE_ORDER_LABELS = { dayFirst: 'Day first', monthFirst: 'Month first' };

export const EXPORT_FILTERS = {
  ...STOCK_FILTERS,
  archived: { label: STAGE_LABELS.archived, isMatch: (vehicle) => !isLive(vehicle) },
};

export const buildExportFileName = (format, time) => `Stock ${formatUkDate(time)}.${format}`;
