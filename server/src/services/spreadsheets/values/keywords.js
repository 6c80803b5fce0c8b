/** Each pattern matches lower-case words separated by single spaces. The first match wins. */
const STAGE_PATTERNS = [
  [
    'archived',
    /^(archived?|gone|handed over|collected|scrapped|written off|disposed|traded out)\b/,
  ],
  [
    'sold',
    /^(sold|deposit|invoiced|sale agreed|sale in progress|awaiting (handover|collection))\b/,
  ],
  [
    'arrived',
    /^((just|new) )?(arrived|arrival|in)$|^(checked in|booked in|received|intake|(awaiting|ready for|needs) (prep|preparation|inspection|appraisal))\b/,
  ],
  [
    'ready',
    /^(ready|(on|for) sale|(on )?(the )?(forecourt|display|pitch)|(in )?showroom|available|advertised|live|published|retail|prepped|prep (done|complete)|reserved)\b/,
  ],
  [
    'in_prep',
    /^((in|at|awaiting|being) )?(the )?(prep|inprep|preparation|prepping|prepped|progress|workshop|body ?shop|bodywork|paint|valet(ing|ed)?|pdi|mpc|mot|service|repair|parts|photos?|photography|refurb\w*|recon\w*)\b|^not ready\b/,
  ],
];

const IS_NEW_PATTERNS = [
  [true, /^(brand )?new( car| vehicle)?$/],
  [
    false,
    /^((approved )?used|pre ?owned|second ?hand|nearly new|pre ?reg(istered)?|cpo)( car| vehicle)?$/,
  ],
];

/** Single-letter and abbreviated fuel codes of dealer management systems. */
const FUEL_NAMES_BY_CODE = new Map([
  ['p', 'Petrol'],
  ['pet', 'Petrol'],
  ['d', 'Diesel'],
  ['dsl', 'Diesel'],
  ['e', 'Electric'],
  ['h', 'Hybrid'],
]);

const normalizeWords = (text) =>
  text
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

const findKeyword = (patterns, text) => {
  const words = normalizeWords(text);
  return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
};

/** Returns the stage that a dealer's status means, or null. */
export const parseStage = (text) => findKeyword(STAGE_PATTERNS, text);

/** True for a status that says only that the car is held, which leaves the stage to the manager. */
export const isGenericStatus = (text) =>
  /^((in )?stock|unsold|active|on site|new|used)$/.test(normalizeWords(text));

export const isNegative = (text) => /^(n|no|false|0|unsold|not sold)$/.test(normalizeWords(text));

/** Returns true for a new car, false for a used one, and null when `text` says neither. */
export const parseIsNew = (text) => findKeyword(IS_NEW_PATTERNS, text);

/** Reads a cell of a new-or-used column, where N means "no" under "New" and "new" under "N/U". */
export const parseIsNewCell = (text, heading) => {
  if (/^(is ?)?new$/.test(normalizeWords(heading)))
    return /^(y|yes|true|1|new)$/.test(normalizeWords(text));
  return /^[nu]$/.test(normalizeWords(text)) ? normalizeWords(text) === 'n' : parseIsNew(text);
};

export const expandFuelCode = (text) => FUEL_NAMES_BY_CODE.get(text.toLowerCase()) ?? text;
