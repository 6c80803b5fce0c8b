import { getVehicleIdentifier } from '@keyrail/domain/identifiers';
import { isLive } from '@keyrail/domain/vehicle';

// In a stock index, a vehicle from the file being imported has a `line`, and a stored one has none.

const listIdentityFields = ({ vrm, vin }) => (vrm || vin ? ['vrm', 'vin'] : ['lastSix']);

const hasSameValues = (fields, vehicle) =>
  Object.entries(fields).every(([field, value]) => vehicle[field] === value);

const describeDuplicate = (fields, match) => {
  const sharedField = listIdentityFields(fields).find(
    (field) => fields[field] && fields[field] === match[field],
  );
  const matchIdentifier = getVehicleIdentifier(match);
  const suffix = matchIdentifier === fields[sharedField] ? '' : `, as ${matchIdentifier}`;
  return `${fields[sharedField]} is already ${match.line ? `on line ${match.line}` : 'in stock'}${suffix}.`;
};

/**
 * Returns why importing `fields` would repeat a vehicle, or null. Any match in stored stock counts,
 * so a second import adds nothing. Within one file, two cars can share a last six, and an archived
 * row can be an earlier stay of a live car.
 */
export const findDuplicateProblem = (fields, stock) => {
  const identityFields = listIdentityFields(fields);
  if (!isLive(fields) && stock.archived.listMatches(fields, identityFields).length > 0) {
    return `${getVehicleIdentifier(fields)} is already in the archive.`;
  }
  const isUnique = isLive(fields) && identityFields.includes('vrm');
  const duplicate = stock.live
    .listMatches(fields, identityFields)
    .find((match) => isUnique || !match.line || hasSameValues(fields, match));
  return duplicate ? describeDuplicate(fields, duplicate) : null;
};

/** Returns warnings about matches that do not stop a row being imported. */
export const listMatchWarnings = (fields, stock) => {
  if (!isLive(fields)) return [];
  const [lastSixMatch] = stock.live.listMatches(fields, ['lastSix']);
  const [archivedMatch] = stock.archived.listMatches(fields, listIdentityFields(fields));
  const otherVehicle = lastSixMatch?.line
    ? `The car on line ${lastSixMatch.line}`
    : 'A car in stock';
  return [
    lastSixMatch && `${otherVehicle} has the same last six, ${fields.lastSix}.`,
    archivedMatch && 'This car is in the archive. It comes in again as a new arrival.',
  ].filter(Boolean);
};
