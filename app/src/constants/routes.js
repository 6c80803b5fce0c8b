/** Route names. navigation/screens.js gives each one its component, address and title. */
export const ROUTES = {
  signIn: 'SignIn',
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
  inbox: 'Inbox',
  unsent: 'Unsent',
};
