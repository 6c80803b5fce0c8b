export const ROLE_LABELS = { admin: 'Admin', manager: 'Manager', sales: 'Sales', prep: 'Prep' };

export const MEMBERSHIP_STATE_LABELS = {
  pending: 'Pending',
  active: 'Active',
  rejected: 'Rejected',
  suspended: 'Suspended',
};

export const STAGE_LABELS = {
  arrived: 'Arrived',
  in_prep: 'In prep',
  ready: 'Ready',
  sold: 'Sold',
  archived: 'Archived',
};

export const ARCHIVE_REASON_LABELS = { sold: 'Sold', gone: 'Gone' };

export const TASK_TYPE_LABELS = {
  mpc: 'MPC',
  photos: 'Photos',
  valet: 'Valet',
  bodywork: 'Bodywork',
};

export const TASK_STATUS_LABELS = {
  todo: 'To do',
  in_progress: 'In progress',
  done: 'Done',
  not_needed: 'Not needed',
};

export const KEY_REASON_LABELS = { test_drive: 'Test drive', workshop: 'Workshop', valet: 'Valet' };

export const FIELD_LABELS = {
  vrm: 'Registration',
  vin: 'VIN',
  lastSix: 'Last six',
  isNew: 'New car',
  make: 'Make',
  model: 'Model',
  colour: 'Colour',
  year: 'Year',
  fuelType: 'Fuel',
  taxStatus: 'Tax',
  taxDueDate: 'Tax due date',
  motStatus: 'MOT',
  motExpiryDate: 'MOT expiry',
  motMileage: 'Mileage at last MOT',
  hasRecall: 'Outstanding recall',
  mileage: 'Mileage',
  conditionNotes: 'Condition notes',
  keyNumber: 'Key number',
  location: 'Location',
  neededBy: 'Needed by',
};

export const FORMER_MEMBER_NAME = 'Former member';
