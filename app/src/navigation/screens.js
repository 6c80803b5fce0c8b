import { ROUTES } from '../constants/routes.js';
import SignInScreen from '../screens/auth/SignInScreen.js';
import CheckInScreen from '../screens/checkIn/CheckInScreen.js';
import NotFoundScreen from '../screens/common/NotFoundScreen.js';
import MyTasksScreen from '../screens/myTasks/MyTasksScreen.js';
import StockScreen from '../screens/stock/StockScreen.js';
import VehicleScreen from '../screens/vehicle/VehicleScreen.js';
import { OVERVIEW_CHUNK, SECONDARY_CHUNK, defineLazyScreen } from './chunks/screenChunks.js';

/**
 * Every screen of the app. `placement` is one of:
 * - 'session': shown instead of the workspace while the session has one of its `statuses`.
 * - 'drawer': a top-level section, listed in the menu if it has an `icon`.
 * - 'stack': pushed above the drawer. The menu highlights its `section`.
 * A role that lacks a screen's `permission` gets no menu item and a not-allowed state.
 * The screens for checking in, finding and preparing a car are not lazy: they need no download.
 */
const SCREENS = [
  {
    name: ROUTES.signIn,
    component: SignInScreen,
    placement: 'session',
    statuses: ['signedOut'],
    path: 'sign-in',
    title: 'Sign in',
  },
  {
    name: ROUTES.welcome,
    ...defineLazyScreen(SECONDARY_CHUNK, 'WelcomeScreen'),
    placement: 'session',
    statuses: ['noWorkspace'],
    path: 'welcome',
    title: 'Welcome',
  },
  {
    name: ROUTES.waiting,
    ...defineLazyScreen(SECONDARY_CHUNK, 'WaitingScreen'),
    placement: 'session',
    statuses: ['pending'],
    path: 'waiting',
    title: 'Awaiting approval',
  },
  {
    name: ROUTES.rejected,
    ...defineLazyScreen(SECONDARY_CHUNK, 'RejectedScreen'),
    placement: 'session',
    statuses: ['rejected'],
    path: 'rejected',
    title: 'Request rejected',
  },
  {
    name: ROUTES.suspended,
    ...defineLazyScreen(SECONDARY_CHUNK, 'SuspendedScreen'),
    placement: 'session',
    statuses: ['suspended'],
    path: 'suspended',
    title: 'Access suspended',
  },
  {
    name: ROUTES.join,
    ...defineLazyScreen(SECONDARY_CHUNK, 'JoinScreen'),
    placement: 'session',
    statuses: ['noWorkspace', 'rejected'],
    path: 'join',
    title: 'Join',
  },
  {
    name: ROUTES.workspaceSetup,
    ...defineLazyScreen(SECONDARY_CHUNK, 'WorkspaceSetupScreen'),
    placement: 'session',
    statuses: ['noWorkspace', 'rejected'],
    path: 'set-up',
    title: 'Set up',
  },
  {
    name: ROUTES.stock,
    component: StockScreen,
    placement: 'drawer',
    path: 'stock/:vehicleId?',
    title: 'Stock',
    icon: 'directions-car',
  },
  {
    name: ROUTES.myTasks,
    component: MyTasksScreen,
    placement: 'drawer',
    path: 'tasks',
    title: 'My tasks',
    icon: 'checklist',
  },
  {
    name: ROUTES.approvals,
    ...defineLazyScreen(SECONDARY_CHUNK, 'ApprovalsScreen'),
    placement: 'drawer',
    path: 'approvals',
    title: 'Approvals',
    icon: 'verified',
    permission: 'viewApprovals',
  },
  {
    name: ROUTES.keys,
    ...defineLazyScreen(SECONDARY_CHUNK, 'KeysScreen'),
    placement: 'drawer',
    path: 'keys',
    title: 'Keys',
    icon: 'vpn-key',
  },
  {
    name: ROUTES.overview,
    ...defineLazyScreen(OVERVIEW_CHUNK, 'OverviewScreen'),
    placement: 'drawer',
    path: 'overview',
    title: 'Overview',
    icon: 'insights',
    permission: 'viewOverview',
  },
  {
    name: ROUTES.team,
    ...defineLazyScreen(SECONDARY_CHUNK, 'TeamScreen'),
    placement: 'drawer',
    path: 'team',
    title: 'Team',
    icon: 'group',
    permission: 'managePeople',
  },
  {
    name: ROUTES.settings,
    ...defineLazyScreen(SECONDARY_CHUNK, 'SettingsScreen'),
    placement: 'drawer',
    path: 'settings',
    title: 'Settings',
    icon: 'settings',
  },
  {
    name: ROUTES.notFound,
    component: NotFoundScreen,
    placement: 'drawer',
    path: '*',
    title: 'Page not found',
  },
  {
    name: ROUTES.vehicle,
    component: VehicleScreen,
    placement: 'stack',
    section: ROUTES.stock,
    path: 'stock/:vehicleId',
    title: 'Vehicle',
  },
  {
    name: ROUTES.editVehicle,
    ...defineLazyScreen(SECONDARY_CHUNK, 'EditVehicleScreen'),
    placement: 'stack',
    section: ROUTES.stock,
    path: 'stock/:vehicleId/edit',
    title: 'Edit',
    permission: 'editVehicle',
  },
  {
    name: ROUTES.checkIn,
    component: CheckInScreen,
    placement: 'stack',
    section: ROUTES.stock,
    path: 'check-in',
    title: 'Check in',
    permission: 'checkIn',
  },
  {
    name: ROUTES.overviewVehicles,
    ...defineLazyScreen(OVERVIEW_CHUNK, 'OverviewVehiclesScreen'),
    placement: 'stack',
    section: ROUTES.overview,
    path: 'overview/:group',
    title: 'Overview',
    permission: 'viewOverview',
  },
  {
    name: ROUTES.dealership,
    ...defineLazyScreen(SECONDARY_CHUNK, 'DealershipScreen'),
    placement: 'stack',
    section: ROUTES.settings,
    path: 'dealership',
    title: 'Dealership settings',
    permission: 'manageWorkspace',
  },
  {
    name: ROUTES.import,
    ...defineLazyScreen(SECONDARY_CHUNK, 'ImportScreen'),
    placement: 'stack',
    section: ROUTES.stock,
    path: 'import',
    title: 'Import stock',
    permission: 'importStock',
  },
  {
    name: ROUTES.inbox,
    ...defineLazyScreen(SECONDARY_CHUNK, 'InboxScreen'),
    placement: 'stack',
    path: 'inbox',
    title: 'Inbox',
  },
  {
    name: ROUTES.unsent,
    ...defineLazyScreen(SECONDARY_CHUNK, 'UnsentChangesScreen'),
    placement: 'stack',
    path: 'unsent',
    title: 'Unsent changes',
  },
];

export const listScreens = (placement) =>
  SCREENS.filter((screen) => screen.placement === placement);

export const findScreen = (routeName) => SCREENS.find(({ name }) => name === routeName);
