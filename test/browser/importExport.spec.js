import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';

import { commitStockFile, createStockRows, getSamplePath } from '../support/spreadsheets.js';
import { listVehicles } from '../support/stock.js';
import { listAccessibilityViolations } from './support/accessibility.js';
import { getButton } from './support/controls.js';
import { chooseFiles } from './support/fileChooser.js';
import { expect, test } from './support/fixtures.js';
import { getVehicleRows } from './support/stockBoard.js';

const dropFile = async (page, content) => {
  const dataTransfer = await page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], 'stock.csv'));
    return transfer;
  }, content);
  await page.getByText('Drop your stock list here').dispatchEvent('drop', { dataTransfer });
};

const downloadText = async (page, buttonName) => {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
};

test('a manager previews the office key list, imports it and downloads the skipped rows', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.manager, viewport: 'desk' });

  await getButton(page, 'Import a spreadsheet').click();
  await chooseFiles(getButton(page, 'Choose a file'), getSamplePath('office-key-list.csv'));
  await expect(page.getByText('Driver’s mat missing – £25')).toBeVisible();
  await expect(page.getByText('Key 8 is on 004729')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await getButton(page, 'Import 6 cars').click();
  await expect(page.getByText('6 cars imported')).toBeVisible();
  expect(await downloadText(page, 'Download skipped rows')).toContain(
    '13,SN68KVO is already on line 5.',
  );

  await getButton(page, 'Go to stock').click();
  await expect(getVehicleRows(page)).toHaveCount(6);
});

test('a changed column and stage apply to what is imported', async ({ team, openDevice }) => {
  const page = await openDevice({ user: team.manager, path: '/import' });
  await dropFile(page, 'Reg,Stock Number\nAB12CDE,U77');

  await getButton(page, 'Columns: 1 of 2 used').click();
  await getButton(page, 'Key: No column').click();
  await getButton(page, 'Stock Number').click();
  await getButton(page, 'Use these columns').click();
  await expect(page.getByLabel('Key U77')).toBeVisible();
  await getButton(page, 'Stage for every car: Arrived').click();
  await page.getByRole('radio', { name: /^Ready/ }).click();
  await getButton(page, 'Import 1 car').click();

  await expect(page.getByText('1 car imported')).toBeVisible();
  const vehicles = await listVehicles(team.manager);
  expect(vehicles).toMatchObject([{ vrm: 'AB12CDE', keyNumber: 'U77', stage: 'ready' }]);
});

test('a long preview renders only the rows near the screen', async ({ team, openDevice }) => {
  const page = await openDevice({ user: team.manager, path: '/import', viewport: 'desk' });

  await dropFile(page, Papa.unparse(createStockRows(2000)));

  await expect(page.getByLabel('Key 1', { exact: true })).toBeVisible();
  expect(await page.getByText('Scuff on rear arch').count()).toBeLessThan(100);
});

test('the board exports the cars that its filter shows', async ({ team, openDevice }) => {
  await commitStockFile(team.manager, 'Reg,Key\nAB12CDE,14\nCD34EFG,');
  const page = await openDevice({ user: team.sales, viewport: 'desk' });

  await getButton(page, /^No key 1/).click();
  await getButton(page, 'Export').click();
  await expect(page.getByText('Export 1 car')).toBeVisible();
  const { data } = Papa.parse((await downloadText(page, /^CSV file/)).trim(), { header: true });

  expect(data).toMatchObject([{ Reg: 'CD34EFG' }]);
});
