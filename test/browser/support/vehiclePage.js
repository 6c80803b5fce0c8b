import { expect } from '@playwright/test';

export const buildVehiclePath = (vehicle) => `/stock/${vehicle.id}`;

export const getVehicleDetail = (page) => page.getByRole('region', { name: 'Vehicle detail' });

/** `taskLabel` is "MPC", "Photos", "Valet" or "Bodywork". */
export const getTask = (page, taskLabel) => page.getByRole('group', { name: `${taskLabel} task` });

export const getGallery = (page) => page.getByRole('group', { name: 'Gallery', exact: true });

export const getHistoryEntries = (page) =>
  getVehicleDetail(page).getByRole('list', { name: 'History' }).getByRole('listitem');

/** Sets a status through the sheet of the phone and tablet layouts. */
export const pickTaskStatus = async (page, taskLabel, statusLabel) => {
  const statusButton = page.getByRole('button', { name: `${taskLabel} status` });
  await statusButton.click();
  await page.getByRole('radio', { name: statusLabel }).click();
  await expect(statusButton).toContainText(statusLabel);
};
