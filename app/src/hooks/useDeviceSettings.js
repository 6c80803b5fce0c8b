import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../context/SyncProvider.js';
import { readDeviceSettings, updateDeviceSettings } from '../services/deviceSettings.js';
import { deviceChanged, selectDevice } from '../store/deviceSlice.js';
import { selectUserId } from '../store/sessionSlice.js';

/** With no method left, the lock could be neither opened nor turned off, so this turns it off. */
const loadSettings = async ({ storage, biometrics }, userId) => {
  const biometricMethod = await biometrics.getMethod();
  const settings = await readDeviceSettings(storage, userId);
  if (biometricMethod || !settings.biometricEnabled) return { biometricMethod, settings };
  const changes = { biometricEnabled: false };
  return { biometricMethod, settings: await updateDeviceSettings(storage, userId, changes) };
};

/** The user's `settings` on this device (null until read) and its `biometricMethod`, if any. */
export const useDeviceSettings = () => {
  const services = useServices();
  const userId = useSelector(selectUserId);
  const dispatch = useDispatch();
  const { settings, biometricMethod } = useSelector(selectDevice);

  useEffect(() => {
    loadSettings(services, userId).then(deviceChanged).then(dispatch, services.reportError);
  }, [services, userId, dispatch]);

  const updateSettings = async (changes) => {
    const nextSettings = await updateDeviceSettings(services.storage, userId, changes);
    dispatch(deviceChanged({ settings: nextSettings }));
  };

  /** Turning it on takes one successful prompt, so that nobody locks themselves out. */
  const setBiometricEnabled = async (biometricEnabled) => {
    const prompt = {
      promptMessage: `Unlock Keyrail with ${biometricMethod.name}`,
      cancelLabel: 'Cancel',
    };
    if (biometricEnabled && !(await services.biometrics.authenticate(prompt))) return;
    await updateSettings({ biometricEnabled, wasBiometricOffered: true });
  };

  return { settings, biometricMethod, updateSettings, setBiometricEnabled };
};
