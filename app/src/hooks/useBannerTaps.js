import { useEffect, useEffectEvent } from 'react';

import { useAlerts } from '../context/AlertsProvider.js';
import { useServices } from '../context/SyncProvider.js';
import { useOpenAlert } from './useOpenAlert.js';

/** Opens tapped banners. A tap that launched the app waits for this hook, and so for the unlock. */
export const useBannerTaps = () => {
  const { notifier } = useServices();
  const alerts = useAlerts();
  const openAlert = useOpenAlert();

  const handleTap = useEffectEvent((target) => {
    openAlert(target);
    alerts.markBannerRead(target);
  });

  useEffect(() => notifier.onBannerTap((target) => handleTap(target)), [notifier]);
};
