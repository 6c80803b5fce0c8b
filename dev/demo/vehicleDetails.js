const defineModel = (make, bodyStyle, fuelType, vinPrefix) => ({
  make,
  bodyStyle,
  fuelType,
  vinPrefix,
});

export const MODELS = {
  Fiesta: defineModel('Ford', 'hatchback', 'Petrol', 'WF0JXXGAHJK'),
  Focus: defineModel('Ford', 'hatchback', 'Petrol', 'WF0NXXGCHNL'),
  Kuga: defineModel('Ford', 'suv', 'Diesel', 'WF0AXXWPMAK'),
  Corsa: defineModel('Vauxhall', 'hatchback', 'Petrol', 'VXKUPHNKSM4'),
  Astra: defineModel('Vauxhall', 'hatchback', 'Petrol', 'W0VBD6EB1KG'),
  Golf: defineModel('Volkswagen', 'hatchback', 'Petrol', 'WVWZZZCDZMW'),
  Polo: defineModel('Volkswagen', 'hatchback', 'Petrol', 'WVWZZZAWZLU'),
  Tiguan: defineModel('Volkswagen', 'suv', 'Diesel', 'WVGZZZ5NZLW'),
  Qashqai: defineModel('Nissan', 'suv', 'Petrol', 'SJNFFAJ11U2'),
  Leaf: defineModel('Nissan', 'hatchback', 'Electric', 'SJNFAAZE1U0'),
  Sportage: defineModel('Kia', 'suv', 'Hybrid', 'U5YPX81GHSL'),
  Picanto: defineModel('Kia', 'hatchback', 'Petrol', 'KNAB2511ALT'),
  Niro: defineModel('Kia', 'suv', 'Hybrid', 'KNACP81EGP5'),
  Tucson: defineModel('Hyundai', 'suv', 'Petrol', 'TMAJ3812ALJ'),
  Yaris: defineModel('Toyota', 'hatchback', 'Hybrid', 'VNKKBAC360A'),
  Corolla: defineModel('Toyota', 'estate', 'Hybrid', 'SB1Z93BE20E'),
  Octavia: defineModel('Škoda', 'estate', 'Diesel', 'TMBJJ7NE5K0'),
  Leon: defineModel('SEAT', 'hatchback', 'Petrol', 'VSSZZZKLZMR'),
  '3 Series': defineModel('BMW', 'saloon', 'Diesel', 'WBA5V52000F'),
  A4: defineModel('Audi', 'saloon', 'Diesel', 'WAUZZZF45KA'),
  'C-Class': defineModel('Mercedes-Benz', 'saloon', 'Petrol', 'W1K2050772R'),
  V60: defineModel('Volvo', 'estate', 'Petrol', 'YV1ZWK8VDM1'),
  ZS: defineModel('MG', 'suv', 'Electric', 'LSJW74092MZ'),
};

const COLOURS = ['Grey', 'Grey', 'Black', 'White', 'Blue', 'Blue', 'Red', 'Silver', 'Green'];
const MEMORY_TAGS = ['YK', 'YD', 'YA', 'LM', 'DG', 'SN', 'MV', 'PF', 'NU', 'FL', 'BJ', 'KP'];
const PLATE_LETTERS = 'BCDFGHJKLMNPRSTVWXZ';

const CONDITION_NOTES = [
  'Part exchange. Two keys and full service history.',
  'One owner from new. Light stone chips on the bonnet.',
  'From auction. Front tyres down to 3 mm.',
  'Ex-lease. Nearside front alloy is kerbed.',
  'Very tidy inside. Locking wheel nut is in the glovebox.',
  'Part exchange. Dog hair in the boot and no parcel shelf.',
];

/** A current-style mark. Its age identifier is the year from March, plus 50 from September. */
const generateVrm = (random, year) => {
  const ageIdentifier = (year % 100) + random.pickItem([0, 50]);
  return random.pickItem(MEMORY_TAGS) + ageIdentifier + random.getString(PLATE_LETTERS, 3);
};

const generateUsedCarFields = ({ random, calendar }, arrivalDay) => {
  const year = random.getInteger(2019, 2023);
  const mileage = (calendar.currentYear - year) * random.getInteger(5200, 9800);
  return {
    vrm: generateVrm(random, year),
    year,
    mileage,
    conditionNotes: random.pickItem(CONDITION_NOTES),
    taxStatus: 'Untaxed',
    taxDueDate: calendar.getDate(arrivalDay - 1),
    motStatus: 'Valid',
    motExpiryDate: calendar.getDate(random.getInteger(25, 260)),
    motMileage: mileage - random.getInteger(900, 4800),
    hasRecall: false,
    registryCheckedAt: calendar.getTime(arrivalDay),
  };
};

/** The fields of a check-in. `details` overrides the generated values. */
export const generateCheckInFields = (generators, arrivalDay, details = {}) => {
  const { random, calendar } = generators;
  const model = details.model ?? random.pickItem(Object.keys(MODELS));
  const { make, fuelType, vinPrefix } = MODELS[model];
  const lastSix = random.getString('0123456789', 6);
  const identityFields = details.isNew
    ? { lastSix, year: calendar.currentYear, mileage: random.getInteger(4, 18) }
    : { vin: vinPrefix + lastSix, ...generateUsedCarFields(generators, arrivalDay) };
  return {
    make,
    model,
    fuelType,
    colour: random.pickItem(COLOURS),
    location: 'Compound',
    ...identityFields,
    ...details,
  };
};
