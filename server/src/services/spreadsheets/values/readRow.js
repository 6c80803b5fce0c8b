import { isFilled, quoteCell } from '../cells.js';
import { readIdentifiers } from './identifiers.js';
import { readDetails } from './readDetails.js';

/** An unregistered car with no more than delivery mileage is new, unless the file says otherwise. */
const MAX_DELIVERY_MILEAGE = 100;

const isProbablyNew = ({ vrm, vin }, mileage = 0) =>
  vrm === null && (vin === null || mileage <= MAX_DELIVERY_MILEAGE);

/** Returns why the shape of a row stops it being read as a vehicle, or null. */
const findShapeProblem = ({ cells }, { headerCells }) => {
  if (headerCells.length > 0 && cells.slice(headerCells.length).some(isFilled)) {
    return 'This line has more values than there are headings. Put quotation marks around any value with a comma in it.';
  }
  const filledCells = cells.filter(isFilled);
  if (filledCells.length === 1 && !/\d/.test(filledCells[0])) {
    return `${quoteCell(filledCells[0].trim())} is not a car: it has no reg, VIN or last six.`;
  }
  return null;
};

/**
 * Reads a row as `{ fields, arrivedAt, problems }`, where `fields` are those of an `importVehicle`
 * command, or null when the row cannot be imported.
 */
export const readRow = (row, { table, columnsByField, getTexts, defaultStage, now }) => {
  const shapeProblem = findShapeProblem(row, table);
  if (shapeProblem) return { fields: null, problems: [shapeProblem] };

  const texts = getTexts(row, columnsByField);
  const { identifiers, problems: identifierProblems } = readIdentifiers(texts, table.mapping);
  if (identifiers.vrm === null && identifiers.lastSix === null) {
    const hasCause = identifierProblems.length > 0;
    return { fields: null, problems: hasCause ? identifierProblems : ['No reg, VIN or last six.'] };
  }

  const { details, problems } = readDetails(texts, columnsByField);
  const { arrivedAt, daysInStock: derivedArrivedAt, ...detailFields } = details;
  return {
    fields: {
      stage: defaultStage,
      isNew: isProbablyNew(identifiers, details.mileage),
      ...identifiers,
      ...detailFields,
    },
    arrivedAt: arrivedAt ?? derivedArrivedAt ?? new Date(now).toISOString(),
    problems: [...identifierProblems, ...problems],
  };
};
