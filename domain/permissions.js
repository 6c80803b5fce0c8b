import { createForbiddenError } from './errors.js';

const EVERYONE = { roles: ['admin', 'manager', 'sales', 'prep'], label: 'team members' };
const SALES_AND_ABOVE = { roles: ['admin', 'manager', 'sales'], label: 'sales and managers' };
const MANAGERS = { roles: ['admin', 'manager'], label: 'managers' };
const ADMINS = { roles: ['admin'], label: 'admins' };

/** The role table. `action` completes the sentence "Only managers can …". */
export const PERMISSIONS = {
  viewStock: { ...EVERYONE, action: 'see stock' },
  exportStock: { ...EVERYONE, action: 'export stock' },
  updateTask: { ...EVERYONE, action: 'change a task' },
  requestSignoff: { ...EVERYONE, action: 'request sign-off' },
  setKey: { ...EVERYONE, action: 'change a key number' },
  holdKey: { ...EVERYONE, action: 'take or return a key' },
  addPhoto: { ...EVERYONE, action: 'add photos' },
  readPlate: { ...EVERYONE, action: 'read a plate' },

  checkIn: { ...SALES_AND_ABOVE, action: 'check a car in' },
  lookUpVehicle: { ...SALES_AND_ABOVE, action: 'look a car up' },
  editVehicle: { ...SALES_AND_ABOVE, action: 'edit a car’s details' },
  moveStage: { ...SALES_AND_ABOVE, action: 'mark a car sold or archived' },
  assignTask: { ...SALES_AND_ABOVE, action: 'change who has someone else’s task' },
  assignKey: { ...SALES_AND_ABOVE, action: 'hand a key to someone else' },
  addComment: { ...SALES_AND_ABOVE, action: 'comment' },

  decideSignoff: { ...MANAGERS, action: 'approve or reject this' },
  lowerMileage: { ...MANAGERS, action: 'lower a mileage' },
  restoreVehicle: { ...MANAGERS, action: 'restore an archived car' },
  removeAnyPhoto: { ...MANAGERS, action: 'remove someone else’s photo' },
  viewApprovals: { ...MANAGERS, action: 'see approvals' },
  viewInactiveMembers: { ...MANAGERS, action: 'see people who are not active' },
  viewOverview: { ...MANAGERS, action: 'see the overview' },
  importStock: { ...MANAGERS, action: 'import stock' },

  managePeople: { ...ADMINS, action: 'manage people' },
  manageWorkspace: { ...ADMINS, action: 'change the dealership’s settings' },
};

export const hasPermission = (role, permission) => PERMISSIONS[permission].roles.includes(role);

/** The sentence shown beside a disabled control, or null when `role` has `permission`. */
export const getDenialReason = (role, permission) => {
  if (hasPermission(role, permission)) return null;
  const { label, action } = PERMISSIONS[permission];
  return `Only ${label} can ${action}.`;
};

export const assertPermission = (role, permission) => {
  const denialReason = getDenialReason(role, permission);
  if (denialReason) throw createForbiddenError(denialReason);
};
