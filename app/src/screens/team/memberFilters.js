const STATE_ORDER = ['pending', 'active', 'suspended', 'rejected'];

const createRoleMatcher = (role) => (member) => member.state === 'active' && member.role === role;

export const MEMBER_FILTERS = {
  everyone: { label: 'Everyone', isMatch: () => true },
  admin: { label: 'Admins', isMatch: createRoleMatcher('admin') },
  manager: { label: 'Managers', isMatch: createRoleMatcher('manager') },
  sales: { label: 'Sales', isMatch: createRoleMatcher('sales') },
  prep: { label: 'Prep', isMatch: createRoleMatcher('prep') },
  inactive: { label: 'Not active', isMatch: ({ state }) => state !== 'active' },
};

/** Pending members come first, since they need a decision. Each state keeps the given order. */
export const filterMembers = (members, filterName) =>
  members
    .filter(MEMBER_FILTERS[filterName].isMatch)
    .sort((first, second) => STATE_ORDER.indexOf(first.state) - STATE_ORDER.indexOf(second.state));
