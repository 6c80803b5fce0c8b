import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    /** The signed-in user's settings on this device. Null until they are read. */
    settings: null,
    /** `{ name, icon }`, or null when the device has no biometrics enrolled. */
    biometricMethod: null,
    /** A result of `notifier.getPermission`. Null until it is read. */
    bannerPermission: null,
  },
  reducers: {
    deviceChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
  selectors: { selectDevice: (state) => state },
});

export const { deviceChanged } = deviceSlice.actions;

export const { selectDevice } = deviceSlice.selectors;
