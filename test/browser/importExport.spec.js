import { readFile } from 'node:fs/promises';

import Papa from 'papaparse';

import { readBody } from '../support/apiClient.js';
import { commitStockFile, createStockRows, getSamplePath } from '../support/spreadsheets.js';
import { listAccessibilityViolations } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

const chooseSample = async (page, fileName) => {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  await (await fileChooser).setFiles(getSamplePath(fileName));
};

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
  await clickButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
};

test('a manager previews the office key list, imports it and downloads the skipped rows', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.manager, viewport: 'desk' });

  await clickButton(page, 'Import a spreadsheet');
  await chooseSample(page, 'office-key-list.csv');
  await expect(page.getByText('Driver’s mat missing – £25')).toBeVisible();
  await expect(page.getByText('Key 8 is on 004729')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await clickButton(page, 'Import 6 cars');
  await expect(page.getByText('6 cars imported')).toBeVisible();
  expect(await downloadText(page, 'Download skipped rows')).toContain(
    '13,SN68KVO is already on line 5.',
  );

  await clickButton(page, 'Go to stock');
  await expect(page.getByTestId('vehicle-row')).toHaveCount(6);
});

test('a changed column and stage apply to what is imported', async ({ team, openDevice }) => {
  const page = await openDevice({ user: team.manager, path: '/import' });
  await dropFile(page, 'Reg,Stock Number\nAB12CDE,U77');

  await clickButton(page, 'Columns: 1 of 2 used');
  await clickButton(page, 'Key: No column');
  await clickButton(page, 'Stock Number');
  await clickButton(page, 'Use these columns');
  await expect(page.getByLabel('Key U77')).toBeVisible();
  await clickButton(page, 'Stage for every car: Arrived');
  await page.getByRole('radio', { name: /^Ready/ }).click();
  await clickButton(page, 'Import 1 car');

  await expect(page.getByText('1 car imported')).toBeVisible();
  const { vehicles } = await readBody(team.manager.get('/vehicles'));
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

  await clickButton(page, /^No key 1/);
  await clickButton(page, 'Export');
  await expect(page.getByText('Export 1 car')).toBeVisible();
  const { data } = Papa.parse((await downloadText(page, 'CSV file')).trim(), { header: true });

  expect(data).toMatchObject([{ Reg: 'CD34EFG' }]);
});
