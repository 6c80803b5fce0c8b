import { Platform } from 'react-native';

import { useAction } from '../../hooks/useAction.js';
import { useBannerPermission } from '../../hooks/useBannerPermission.js';
import { useDeviceSettings } from '../../hooks/useDeviceSettings.js';
import { showErrorToast } from '../../utils/toast.js';
import ConfirmDialog from '../overlays/ConfirmDialog.js';
import { BANNER_BENEFIT } from './PermissionNotice.js';

// Browsers penalise a site that asks on arrival, so there only Inbox and Settings ask.
const CAN_OFFER_BANNERS = Platform.OS !== 'web';

const useNextOffer = () => {
  const { settings, biometricMethod, updateSettings, setBiometricEnabled } = useDeviceSettings();
  const { status, requestPermission } = useBannerPermission();
  if (!settings) return null;

  if (biometricMethod && !settings.wasBiometricOffered) {
    return {
      title: `Unlock with ${biometricMethod.name}?`,
      message:
        'Keyrail asks for it each time it starts, so your stock stays private if this device is lost.',
      confirmLabel: `Use ${biometricMethod.name}`,
      accept: () => setBiometricEnabled(true),
      decline: () => updateSettings({ wasBiometricOffered: true }),
    };
  }
  if (CAN_OFFER_BANNERS && status === 'undetermined' && !settings.wereBannersOffered) {
    const recordOffer = () => updateSettings({ wereBannersOffered: true });
    return {
      title: 'Don’t miss a handoff',
      message: `${BANNER_BENEFIT} You choose which in Settings.`,
      confirmLabel: 'Turn on notifications',
      accept: () => requestPermission().then(recordOffer),
      decline: recordOffer,
    };
  }
  return null;
};

/** Offers biometric unlock and then notifications, once for each user of this device. */
const FirstRunOffers = () => {
  const offer = useNextOffer();
  const choice = useAction((applyChoice) => applyChoice(), { onError: showErrorToast });
  if (!offer) return null;

  const { accept, decline, ...texts } = offer;
  return (
    <ConfirmDialog
      {...texts}
      cancelLabel="Not now"
      onConfirm={() => choice.run(accept)}
      onCancel={() => choice.run(decline)}
    />
  );
};

export default FirstRunOffers;
