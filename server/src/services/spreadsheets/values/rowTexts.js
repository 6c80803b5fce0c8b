import { IMPORT_FIELD_LABELS } from '@keyrail/domain/spreadsheets';
import { foldText } from '@keyrail/domain/text';
import { cleanText, cleanToken, isPlaceholder } from '../cells.js';
import { parseDescription, splitKnownMake } from './descriptions.js';
import { expandFuelCode } from './keywords.js';

const FREE_TEXT_FIELDS = ['make', 'model', 'colour', 'conditionNotes'];

/** Longer than any valid single-line value. It bounds the time that parsing a cell can take. */
const MAX_TOKEN_LENGTH = 200;

const UNREGISTERED_PATTERN = /^(new( car)?|(un-?|not )reg(istered)?|no (reg|plates?)|0)$/i;
const NO_KEY_PATTERN = /^(no( keys?)?|missing|lost)$/i;

const mapFields = (row, columnsByField, getText) =>
  Object.fromEntries(
    Object.keys(IMPORT_FIELD_LABELS).map((field) => {
      const cell = row.cells[columnsByField[field].index]?.trim() ?? '';
      const text = field === 'conditionNotes' ? cell : cell.slice(0, MAX_TOKEN_LENGTH);
      return [field, text && getText(text, field)];
    }),
  );

const cleanCell = (cell, field) => {
  const text = FREE_TEXT_FIELDS.includes(field) ? cleanText(cell) : cleanToken(cell);
  return isPlaceholder(text) ? '' : text;
};

/** Fills an empty make, model or year from the description, or from a model such as "Ford Ka". */
const completeVehicleName = ({ make, model, year, description }) => {
  if (description === '') {
    const parts = make === '' ? splitKnownMake(model) : null;
    return parts ? { make: parts.make, model: parts.remainder } : {};
  }
  const hasMake = splitKnownMake(description) || foldText(description).includes(foldText(make));
  const parsed = parseDescription(hasMake ? description : `${make} ${description}`);
  return { make: make || parsed.make, model: model || parsed.model, year: year || parsed.year };
};

/** Returns the text of each field in a dealer's row, without placeholders and shorthand. */
export const getInterpretedTexts = (row, columnsByField) => {
  const texts = mapFields(row, columnsByField, cleanCell);
  return {
    ...texts,
    ...completeVehicleName(texts),
    vrm: texts.vrm.replace(UNREGISTERED_PATTERN, ''),
    fuelType: expandFuelCode(texts.fuelType),
    keyNumber: texts.keyNumber.replace(NO_KEY_PATTERN, '').replace(/^(\d+)\.0+$/, '$1'),
    mileageUnit: texts.mileageUnit.replace(/^k$/i, 'km'),
  };
};

/** Returns the text of each field exactly as written: in Keyrail's own export, "N/A" is a value. */
export const getLiteralTexts = (row, columnsByField) =>
  mapFields(row, columnsByField, (cell) => cell);
