import { formatColour, formatFuelType, joinCaption } from '@keyrail/domain/formatting';
import { formatUkDate } from '@keyrail/domain/time';

/** The groups of an import report's rows. */
export const IMPORT_ROW_GROUPS = {
  all: { label: 'All rows', isMatch: () => true },
  flagged: {
    label: 'To check',
    isMatch: ({ action, problems }) => action === 'create' && problems.length > 0,
  },
  skipped: { label: 'Skipped', isMatch: ({ action }) => action === 'skip' },
};

/** Returns the size of each group, and the number of rows that are `created`. */
export const countImportRows = (rows) => {
  const flagged = rows.filter(IMPORT_ROW_GROUPS.flagged.isMatch).length;
  const skipped = rows.filter(IMPORT_ROW_GROUPS.skipped.isMatch).length;
  return { all: rows.length, flagged, skipped, created: rows.length - skipped };
};

export const formatImportedDetails = ({ isNew, colour, year, fuelType, location, motExpiryDate }) =>
  joinCaption([
    isNew && 'New',
    colour && formatColour(colour),
    year,
    fuelType && formatFuelType(fuelType),
    location,
    motExpiryDate && `MOT to ${formatUkDate(motExpiryDate)}`,
  ]);

/** The VIN, or the last six where the plate does not already show it. */
export const getImportedChassis = ({ vrm, vin, lastSix }) => vin ?? (vrm && lastSix);
