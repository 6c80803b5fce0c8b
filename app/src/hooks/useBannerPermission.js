import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../context/SyncProvider.js';
import { deviceChanged, selectDevice } from '../store/deviceSlice.js';

/** `status` is null until it is known, and then a result of `notifier.getPermission`. */
export const useBannerPermission = () => {
  const { notifier, visibility, reportError } = useServices();
  const dispatch = useDispatch();
  const status = useSelector((state) => selectDevice(state).bannerPermission);
  const setStatus = useCallback(
    (bannerPermission) => dispatch(deviceChanged({ bannerPermission })),
    [dispatch],
  );

  // The user can change it in the system's settings while the app is in the background.
  useEffect(() => {
    const readStatus = () => notifier.getPermission().then(setStatus, reportError);
    readStatus();
    return visibility.onChange(readStatus);
  }, [notifier, visibility, reportError, setStatus]);

  const requestPermission = () => notifier.requestPermission().then(setStatus, reportError);

  return { status, requestPermission };
};
