import { expect } from '@playwright/test';

import { listVehicles, readVehicle } from '../../support/stock.js';

/** Waits until the server holds exactly one vehicle, matching `expectedFields`, and returns it. */
export const waitForOnlyVehicle = async (user, expectedFields) => {
  await expect.poll(() => listVehicles(user)).toMatchObject([expectedFields]);
  const [vehicle] = await listVehicles(user);
  return readVehicle(user, vehicle);
};
