/** Route names. navigation/screens.js gives each one its component, address and title. */
export const ROUTES = {
  signIn: 'SignIn',
  welcome: 'Welcome',
  workspaceSetup: 'WorkspaceSetup',
  join: 'Join',
  waiting: 'Waiting',
  rejected: 'Rejected',
  suspended: 'Suspended',
  drawer: 'Drawer',

  stock: 'Stock',
  myTasks: 'MyTasks',
  approvals: 'Approvals',
  keys: 'Keys',
  overview: 'Overview',
  team: 'Team',
  settings: 'Settings',
  notFound: 'NotFound',

  vehicle: 'Vehicle',
  editVehicle: 'EditVehicle',
  checkIn: 'CheckIn',
  overviewVehicles: 'OverviewVehicles',
  import: 'Import',
  dealership: 'Dealership',
  inbox: 'Inbox',
  unsent: 'Unsent',
};
