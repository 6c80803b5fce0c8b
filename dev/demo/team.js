export const DEALERSHIP_NAME = 'Harrowfield Motors';

const defineMember = (displayName, role, { trades = [], state = 'active' } = {}) => ({
  displayName,
  email: `${displayName.split(' ')[0].toLowerCase()}@harrowfield.example`,
  role,
  trades,
  state,
});

/** The demo dealership's members, by the key that the rest of the demo data refers to them with. */
export const TEAM = {
  admin: defineMember('Helen Marsh', 'admin'),
  manager: defineMember('Marcus Reid', 'manager'),
  sales: defineMember('Priya Shah', 'sales'),
  secondSales: defineMember('Tom Gallagher', 'sales'),
  valeter: defineMember('Kasia Nowak', 'prep', { trades: ['valet'] }),
  technician: defineMember('Dave Okafor', 'prep', { trades: ['mpc'] }),
  bodyRepairer: defineMember('Gareth Lloyd', 'prep', { trades: ['bodywork'] }),
  photographer: defineMember('Ellie Chen', 'prep', { trades: ['photos'] }),
  pendingJoiner: defineMember('Jordan Blake', 'sales', { state: 'pending' }),
  suspendedMember: defineMember('Craig Sutton', 'sales', { state: 'suspended' }),
};

export const findTradeMemberKey = (taskType) =>
  Object.keys(TEAM).find((memberKey) => TEAM[memberKey].trades.includes(taskType));
