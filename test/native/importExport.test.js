import { KeyrailError } from '@keyrail/domain/errors';
import { SPREADSHEET_LIMITS } from '@keyrail/domain/spreadsheets';
import { screen, waitFor } from '@testing-library/react-native';

import ExportSheet from '../../app/src/components/export/ExportSheet.js';
import ImportScreen from '../../app/src/screens/import/ImportScreen.js';
import { NetworkError } from '../../app/src/services/apiClient.js';
import { buildVehicle } from '../support/vehicleCommands.js';
import { pressButton } from './support/controls.js';
import { renderScreen } from './support/renderApp.js';

const REPORT = {
  sheets: [],
  sheet: null,
  headerLine: 1,
  leadingLines: [{ line: 1, text: 'Reg' }],
  columns: ['Reg'],
  columnExamples: ['AB12CDE'],
  mapping: { vrm: 'Reg' },
  notices: [],
  message: null,
  rows: [
    { line: 2, action: 'create', vehicle: buildVehicle({ vrm: 'AB12CDE' }), problems: [] },
    { line: 3, action: 'skip', vehicle: null, text: 'MG', problems: ['No reg, VIN or last six.'] },
  ],
  skippedRowsCsv: 'Line,Why it was skipped,Reg',
};

/** Opens the Import screen and chooses a file, whose upload `handleImport` handles. */
const chooseFile = async ({ handleImport = () => REPORT, size = 100, viewport } = {}) => {
  const documents = {
    pickDocument: async () => ({ name: 'stock.csv', size, readUploadPart: async () => 'Reg' }),
    saveDocument: jest.fn(),
  };
  const handlers = { 'POST /imports': handleImport };
  await renderScreen(ImportScreen, { viewport, handlers, services: { documents } });
  await pressButton('Choose a file');
  return documents;
};

test.each(['phone', 'desk'])('the %s preview shows each car and each problem', async (viewport) => {
  await chooseFile({ viewport });

  expect(await screen.findByText('AB12 CDE')).toBeOnTheScreen();
  expect(screen.getByText('No reg, VIN or last six.')).toBeOnTheScreen();
});

test('the summary hands over the skipped rows', async () => {
  const { saveDocument } = await chooseFile();

  await pressButton('Import 1 car');
  await pressButton('Download skipped rows');

  expect(saveDocument).toHaveBeenCalledWith(
    expect.objectContaining({ content: REPORT.skippedRowsCsv }),
  );
});

test('a refused file shows its cause', async () => {
  await chooseFile({
    handleImport: jest
      .fn()
      .mockRejectedValue(new KeyrailError(400, 'empty_file', 'This file is empty.')),
  });

  expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
});

test('a file over the limit is refused without being sent', async () => {
  const handleImport = jest.fn();
  await chooseFile({ handleImport, size: SPREADSHEET_LIMITS.fileBytes + 1 });

  expect(await screen.findByText(/limit of 20 MB/)).toBeOnTheScreen();
  expect(handleImport).not.toHaveBeenCalled();
});

test('an import that loses its connection is retried with the same Idempotency-Key', async () => {
  const handleImport = jest.fn().mockResolvedValue(REPORT);
  await chooseFile({ handleImport });
  await screen.findByText('AB12 CDE');
  handleImport.mockRejectedValueOnce(new NetworkError('timeout'));

  await pressButton('Import 1 car');
  await screen.findByText(/needs a connection/);
  await pressButton('Import 1 car');
  await screen.findByText('1 car imported');

  const [firstKey, secondKey] = handleImport.mock.calls
    .slice(1)
    .map(([{ headers }]) => headers['Idempotency-Key']);
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

test('the export sheet fetches the filtered board and hands over the file', async () => {
  const saveDocument = jest.fn(async () => {});
  const handleExport = jest.fn(() => Uint8Array.of(80, 75).buffer);
  await renderScreen(() => <ExportSheet filter="no_key" query="ford" onClose={jest.fn()} />, {
    handlers: { 'GET /exports/stock.xlsx': handleExport },
    services: { documents: { saveDocument } },
  });

  await pressButton(/Excel workbook/);

  await waitFor(() => expect(saveDocument).toHaveBeenCalled());
  expect(handleExport.mock.calls[0][0].params).toEqual({ filter: 'no_key', q: 'ford' });
  expect([...saveDocument.mock.calls[0][0].content]).toEqual([80, 75]);
});
