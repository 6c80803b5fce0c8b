export const ROLES = ['admin', 'manager', 'sales', 'prep'];
export const STAGES = ['arrived', 'in_prep', 'ready', 'sold', 'archived'];
export const ARCHIVE_REASONS = ['sold', 'gone'];
export const TASK_TYPES = ['mpc', 'photos', 'valet', 'bodywork'];
export const TASK_STATUSES = ['todo', 'in_progress', 'done', 'not_needed'];
export const KEY_REASONS = ['test_drive', 'workshop', 'valet'];

export const DEFAULT_ROLE = 'sales';
export const DEFAULT_TARGET_DAYS_TO_READY = 5;
export const DEFAULT_LOCATIONS = [
  'Forecourt',
  'Showroom',
  'Workshop',
  'Valet bay',
  'Compound',
  'Off site',
];

/** Excludes 0, O, 1 and I, which are easily misread. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LENGTH = 6;

export const LIMITS = {
  mileage: 999_999,
  keyNumberLength: 10,
  nameLength: 60,
  detailLength: 100,
  notesLength: 2000,
  locationLength: 30,
  locationCount: 40,
  mentionCount: 50,
  photosPerCheckIn: 20,
  photosPerVehicle: 200,
};

export const KILOMETRES_PER_MILE = 1.609344;
