import { lazy } from 'react';

import { ROUTES } from '../constants/routes.js';
import SignInScreen from '../screens/auth/SignInScreen.js';
import CheckInScreen from '../screens/checkIn/CheckInScreen.js';
import NotFoundScreen from '../screens/common/NotFoundScreen.js';
import SettingsScreen from '../screens/settings/SettingsScreen.js';
import MyTasksScreen from '../screens/myTasks/MyTasksScreen.js';
import StockScreen from '../screens/stock/StockScreen.js';
import UnsentChangesScreen from '../screens/unsent/UnsentChangesScreen.js';
import VehicleScreen from '../screens/vehicle/VehicleScreen.js';

/**
 * Every screen of the app. `placement` is one of:
 * - 'session': shown instead of the workspace while the session has one of its `statuses`.
 * - 'drawer': a top-level section, listed in the menu if it has an `icon`.
 * - 'stack': pushed above the drawer. The menu highlights its `section`.
 * A role that lacks a screen's `permission` gets no menu item and a not-allowed state.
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
    component: lazy(() => import('../screens/onboarding/WelcomeScreen.js')),
    placement: 'session',
    statuses: ['noWorkspace'],
    path: 'welcome',
    title: 'Welcome',
  },
  {
    name: ROUTES.waiting,
    component: lazy(() => import('../screens/onboarding/WaitingScreen.js')),
    placement: 'session',
    statuses: ['pending'],
    path: 'waiting',
    title: 'Awaiting approval',
  },
  {
    name: ROUTES.rejected,
    component: lazy(() => import('../screens/onboarding/RejectedScreen.js')),
    placement: 'session',
    statuses: ['rejected'],
    path: 'rejected',
    title: 'Request rejected',
  },
  {
    name: ROUTES.suspended,
    component: lazy(() => import('../screens/onboarding/SuspendedScreen.js')),
    placement: 'session',
    statuses: ['suspended'],
    path: 'suspended',
    title: 'Access suspended',
  },
  {
    name: ROUTES.join,
    component: lazy(() => import('../screens/onboarding/JoinScreen.js')),
    placement: 'session',
    statuses: ['noWorkspace', 'rejected'],
    path: 'join',
    title: 'Join',
  },
  {
    name: ROUTES.workspaceSetup,
    component: lazy(() => import('../screens/onboarding/WorkspaceSetupScreen.js')),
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
    component: lazy(() => import('../screens/approvals/ApprovalsScreen.js')),
    placement: 'drawer',
    path: 'approvals',
    title: 'Approvals',
    icon: 'verified',
    permission: 'viewApprovals',
  },
  {
    name: ROUTES.keys,
    component: lazy(() => import('../screens/keys/KeysScreen.js')),
    placement: 'drawer',
    path: 'keys',
    title: 'Keys',
    icon: 'vpn-key',
  },
  {
    name: ROUTES.overview,
    component: lazy(() => import('../screens/overview/OverviewScreen.js')),
    placement: 'drawer',
    path: 'overview',
    title: 'Overview',
    icon: 'insights',
    permission: 'viewOverview',
  },
  {
    name: ROUTES.team,
    component: lazy(() => import('../screens/team/TeamScreen.js')),
    placement: 'drawer',
    path: 'team',
    title: 'Team',
    icon: 'group',
    permission: 'managePeople',
  },
  {
    name: ROUTES.settings,
    component: SettingsScreen,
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
    component: lazy(() => import('../screens/editVehicle/EditVehicleScreen.js')),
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
    component: lazy(() => import('../screens/overview/OverviewVehiclesScreen.js')),
    placement: 'stack',
    section: ROUTES.overview,
    path: 'overview/:group',
    title: 'Overview',
    permission: 'viewOverview',
  },
  {
    name: ROUTES.dealership,
    component: lazy(() => import('../screens/dealership/DealershipScreen.js')),
    placement: 'stack',
    section: ROUTES.settings,
    path: 'dealership',
    title: 'Dealership settings',
    permission: 'manageWorkspace',
  },
  {
    name: ROUTES.import,
    component: lazy(() => import('../screens/import/ImportScreen.js')),
    placement: 'stack',
    section: ROUTES.stock,
    path: 'import',
    title: 'Import',
    permission: 'importStock',
  },
  {
    name: ROUTES.inbox,
    placement: 'stack',
    path: 'inbox',
    title: 'Inbox',
  },
  {
    name: ROUTES.unsent,
    component: UnsentChangesScreen,
    placement: 'stack',
    path: 'unsent',
    title: 'Unsent changes',
  },
].filter((screen) => screen.component);

export const listScreens = (placement) =>
  SCREENS.filter((screen) => screen.placement === placement);

export const findScreen = (routeName) => SCREENS.find(({ name }) => name === routeName);
