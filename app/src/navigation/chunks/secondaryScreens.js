// The entry module of SECONDARY_CHUNK.
export { default as ApprovalsScreen } from '../../screens/approvals/ApprovalsScreen.js';
export { default as DealershipScreen } from '../../screens/dealership/DealershipScreen.js';
export { default as EditVehicleScreen } from '../../screens/editVehicle/EditVehicleScreen.js';
export { default as ImportScreen } from '../../screens/import/ImportScreen.js';
export { default as KeysScreen } from '../../screens/keys/KeysScreen.js';
export { default as JoinScreen } from '../../screens/onboarding/JoinScreen.js';
export { default as RejectedScreen } from '../../screens/onboarding/RejectedScreen.js';
export { default as SuspendedScreen } from '../../screens/onboarding/SuspendedScreen.js';
export { default as WaitingScreen } from '../../screens/onboarding/WaitingScreen.js';
export { default as WelcomeScreen } from '../../screens/onboarding/WelcomeScreen.js';
export { default as WorkspaceSetupScreen } from '../../screens/onboarding/WorkspaceSetupScreen.js';
export { default as InboxScreen } from '../../screens/inbox/InboxScreen.js';
export { default as SettingsScreen } from '../../screens/settings/SettingsScreen.js';
export { default as TeamScreen } from '../../screens/team/TeamScreen.js';
export { default as UnsentChangesScreen } from '../../screens/unsent/UnsentChangesScreen.js';
