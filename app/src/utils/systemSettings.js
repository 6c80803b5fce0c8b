import { Linking, Platform } from 'react-native';

import { showErrorToast } from './toast.js';

export const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

/** Opens Keyrail's page in the phone's settings, where a denied permission can be granted. */
export const openSettings = () => Linking.openSettings().catch(showErrorToast);
