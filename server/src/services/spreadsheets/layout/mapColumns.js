import { createInvalidError } from '@keyrail/domain/errors';
import { IDENTIFIER_FIELDS } from '@keyrail/domain/identifiers';
import { cleanToken, quoteCell } from '../cells.js';
import { splitKnownMake } from '../values/descriptions.js';
import { matchesMajority, isVinValue, isVrmValue, sampleColumn } from './columnContents.js';
import { getHeadingKeys, HEADING_RULES, matchesRule } from './headings.js';

/** Headings of columns that describe another car, a business or another kind of reference. */
const UNRELATED_HEADING_PATTERN =
  /prev|old|former|px|partex|trade|cherished|loan|courtesy|customer|supplier|dealer|branch|stock|model|engine|code$|ref$|id$/;

/** Fields that are inferred from cell values when no heading matches. */
const IDENTIFIER_TESTS = { vrm: isVrmValue, vin: isVinValue };
const VEHICLE_NAME_TESTS = {
  make: (text) => splitKnownMake(text)?.remainder === '',
  description: (text) => Boolean(splitKnownMake(text)?.remainder),
};

export const hasIdentifierColumn = (mapping) => IDENTIFIER_FIELDS.some((field) => field in mapping);

/** Returns the best-ranked matching column, preferring one that has values. */
const findColumnByHeading = (columns, rules) => {
  const matches = rules.flatMap((rule) =>
    columns.filter(({ keys, values }) => matchesRule(keys, rule) && rule.acceptsValues(values)),
  );
  return matches.find(({ values }) => values.length > 0) ?? matches[0];
};

const findColumnByContent = (columns, isFieldValue) =>
  columns.find(
    ({ keys, values }) =>
      !keys.some((key) => UNRELATED_HEADING_PATTERN.test(key)) &&
      matchesMajority(values, isFieldValue),
  );

const buildMapping = (criteriaByField, findColumn) =>
  Object.fromEntries(
    Object.entries(criteriaByField)
      .map(([field, criteria]) => [field, findColumn(criteria)?.name])
      .filter(([, name]) => name !== undefined),
  );

/** Returns `{ [field]: column name }` for the fields that the table has. */
export const detectMapping = (columnNames, rows) => {
  const columns = columnNames.map((name, index) => ({
    name,
    keys: getHeadingKeys(name),
    values: sampleColumn(rows, index),
  }));
  const headingMapping = buildMapping(HEADING_RULES, (rules) =>
    findColumnByHeading(columns, rules),
  );
  const mappedNames = Object.values(headingMapping);
  const unmappedColumns = columns.filter(({ name }) => !mappedNames.includes(name));
  const hasVehicleName = ['make', 'model', 'description'].some((field) => field in headingMapping);
  const contentMapping = buildMapping(
    { ...IDENTIFIER_TESTS, ...(!hasVehicleName && VEHICLE_NAME_TESTS) },
    (isFieldValue) => findColumnByContent(unmappedColumns, isFieldValue),
  );
  const mapping = { ...contentMapping, ...headingMapping };
  if (mapping.make && mapping.model) delete mapping.description;
  return mapping;
};

const findColumnName = (columnNames, heading) => {
  const text = cleanToken(heading);
  const name =
    columnNames.find((candidate) => candidate === text) ??
    columnNames.find((candidate) => candidate.toLowerCase() === text.toLowerCase());
  if (!name) throw createInvalidError(`This file has no column headed ${quoteCell(text)}.`);
  return name;
};

/** A null override unmaps its field. A chosen column leaves the field it was detected as. */
export const applyMappingOverrides = (detectedMapping, overrides, columnNames) => {
  const chosenEntries = Object.entries(overrides)
    .filter(([, heading]) => heading)
    .map(([field, heading]) => [field, findColumnName(columnNames, heading)]);
  const chosenNames = chosenEntries.map(([, name]) => name);
  const keptEntries = Object.entries(detectedMapping).filter(
    ([field, name]) => !(field in overrides) && !chosenNames.includes(name),
  );
  return Object.fromEntries([...keptEntries, ...chosenEntries]);
};
