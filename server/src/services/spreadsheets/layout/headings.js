import { cleanToken } from '../cells.js';
import { parseIsNew } from '../values/keywords.js';
import { matchesMajority } from './columnContents.js';

const MAX_HEADING_LENGTH = 60;

const matchMostValues = (pattern) => (values) =>
  matchesMajority(values, (text) => pattern.test(text));

const isYearOrDateColumn = matchMostValues(
  /^\d{2,4}( ?\(?\d\d( reg)?\)?)?$|^\d+[-/.]\w+([-/.]\d+)?/i,
);
const isYesNoColumn = matchMostValues(/^(y|n|yes|no|true|false)$/i);
const isNumberColumn = matchMostValues(/^\d+( ?d(ays?)?)?$/i);
const isProseColumn = matchMostValues(/^.{150}/);
const isNewOrUsedColumn = (values) => matchesMajority(values, (text) => parseIsNew(text) !== null);

/** "Plate" and "Registration" also head the age identifier (69) and the date of registration. */
const isMarkColumn = (values) => !isYearOrDateColumn(values);

/** "Keys" usually counts the keys that came with each car. */
const isKeyNumberColumn = (values) =>
  !isYesNoColumn(values) && values.some((text) => !/^[0-4]( keys?)?$/i.test(text));

const NUMBER = '(no|nr|num|number)?';
const REG = `(vrm|vrn|reg|regn|rego|registration)${NUMBER}`;
const VIN = `(vin|chassis|chasis)${NUMBER}`;
const LAST_SIX = 'last(6|six)(digits|characters|chars)?';
const REG_OR_VIN = `${REG}(or)?(${VIN}|${LAST_SIX})|(${VIN}|${LAST_SIX})(or)?${REG}`;
const DISTANCE_UNIT = '(miles|mi|mls|kms?|kilomet(re|er)s)';

const createRule = (source, acceptsValues = () => true) => ({
  pattern: new RegExp(`^(vehicles?|veh|car)?(${source})(name)?$`),
  acceptsValues,
});

/**
 * The headings of each field, best first. A pattern must match the whole heading, without its
 * case and punctuation, so look-alikes such as "Spare Key" and "Model Number" match nothing.
 */
export const HEADING_RULES = {
  vrm: [
    createRule(`(full|current)?(${REG}|reg(istration)?(mark|plate))`, isMarkColumn),
    createRule(`(number|licen[cs]e)?plate${NUMBER}`, isMarkColumn),
    createRule(REG_OR_VIN),
  ],
  vin: [
    createRule(`(full)?${VIN}|${VIN}(or)?${VIN}|vin17|identification(no|number)`),
    createRule(REG_OR_VIN),
  ],
  lastSix: [createRule(`(${VIN})?${LAST_SIX}((of)?(the)?${VIN})?|short${VIN}|vin6`)],
  make: [createRule('(cap)?(make|manufacturer|marque|brand|mfr|manuf)(desc|description)?')],
  // Where a file has both, Range holds the model and Model holds the trim.
  model: [
    createRule('(cap|model)?range', (values) => !isNumberColumn(values)),
    createRule('(cap)?model|typemodel'),
    createRule('model(and)?(desc|description|variant|derivative|trim|spec)|range'),
  ],
  description: [
    createRule('makes?(and)?model(and)?(variant|derivative|trim|description)?'),
    createRule('vehicle|car'),
    createRule(
      '(full|short)?(description|desc)|(advert)?title',
      (values) => !isProseColumn(values),
    ),
  ],
  colour: [createRule('(exterior|ext|body|paint|basic|main)?colou?r(desc)?|col|paint')],
  year: [
    createRule('year|yr|yearplate'),
    createRule('(reg|registration|registered)year|year(of)?(first)?(reg|registration|registered)'),
    createRule('(manufactured?|build)year|year(of)?(manufactured?|make|built)|yom'),
    createRule(
      '(date)?(of)?(first|1st)?(registered|reg|regd|registration)(date|on)?|dor',
      isYearOrDateColumn,
    ),
    createRule('modelyear'),
  ],
  fuelType: [createRule('fuel(type)?(desc)?')],
  mileage: [
    createRule(
      `(current|recorded|actual)?(mileage|milage|odometer|odo|speedo)(reading|value|current)?(in)?${DISTANCE_UNIT}?`,
    ),
    createRule(DISTANCE_UNIT),
  ],
  mileageUnit: [createRule('(mileage|odometer|odo|distance)(units?|uom)|miles(or)?kms?')],
  keyNumber: [
    createRule(
      `key(tag|hook|peg|ref|slot|box|safe|fob)?${NUMBER}`,
      (values) => !isYesNoColumn(values),
    ),
    createRule(`(tag|hook|peg|fob)${NUMBER}`),
    createRule('keys', isKeyNumberColumn),
  ],
  location: [createRule('(current|stock)?location|parked(at|in)?|where')],
  stage: [
    createRule('(prep|stock|current)?stage'),
    createRule('(stock|sales?|prep|current)?status|lifecyclestate|availability'),
    createRule('(date|is)?sold(date|on)?'),
  ],
  arrivedAt: [
    createRule('(date)?(of)?(arrived|arrival|received|check(ed)?in|bookedin)(date|on|at)?'),
    createRule(
      'date(in|(in|into|to)stock|stocked)|(in|stock|stockin|instock|stocked)date|instocksince',
    ),
    createRule(
      '(date)?(of)?(purchased?|bought|acquired|acquisition|added)(date|on)|date(of)?(purchased?|bought|acquired|added)',
    ),
    createRule('dateonforecourt|(on)?forecourtdate'),
    createRule('date|in|purchased|bought|added|created(at|on|date)?', isYearOrDateColumn),
  ],
  daysInStock: [
    createRule(
      '(noof)?days(instock|onsite|onforecourt|held|old|in)?|stock(age|days)|age(in)?days|dis',
    ),
  ],
  isNew: [
    createRule('new(or)?used|used(or)?new|nu|(is)?new|stateofvehicle'),
    createRule('condition|(stock)?type', isNewOrUsedColumn),
  ],
  motExpiryDate: [
    createRule('mot(expiry|expires|exp|due|until)(date)?'),
    createRule('mot', isYearOrDateColumn),
  ],
  conditionNotes: [
    createRule('(condition|damage|prep|stock|appraisal|internal)?(notes?|comments?|remarks?)'),
    createRule('condition|damage', (values) => !isNewOrUsedColumn(values)),
  ],
};

const compactHeading = (text) =>
  text
    .toLowerCase()
    .replace(/(?<=.)#/, 'no')
    .replace(/[^a-z0-9]/g, '');

/** Returns the forms in which a heading is matched: with and without its bracketed remark. */
export const getHeadingKeys = (heading) => {
  const text = cleanToken(heading);
  if (text.length > MAX_HEADING_LENGTH) return [];
  const changesMeaning = /[([](spare|int|trim|prev|old|px|code|qty)/i.test(text);
  const forms = changesMeaning ? [text] : [text, text.replace(/[([].*[)\]]/, '')];
  return forms.map(compactHeading);
};

export const matchesRule = (headingKeys, rule) => headingKeys.some((key) => rule.pattern.test(key));

/** Returns the fields that a cell could be the heading of. */
export const getHeadingFields = (cell) => {
  const headingKeys = getHeadingKeys(cell);
  return Object.keys(HEADING_RULES).filter((field) =>
    HEADING_RULES[field].some((rule) => matchesRule(headingKeys, rule)),
  );
};
