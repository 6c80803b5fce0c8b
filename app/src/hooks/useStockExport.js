import { buildExportFileName, SPREADSHEET_MIME_TYPES } from '@keyrail/domain/spreadsheets';

import { useServices } from '../context/SyncProvider.js';
import { useServerRequest } from './useServerRequest.js';

const EXPORT_TIMEOUT_MS = 60_000;

/** Returns `exportStock({ format, filter, query })`, which fetches the file and hands it over. */
export const useStockExport = () => {
  const { documents, getDeviceTime } = useServices();
  const { request } = useServerRequest();

  return async ({ format, filter, query }) => {
    const content = await request({
      url: `/exports/stock.${format}`,
      params: { filter, q: query },
      responseType: 'arraybuffer',
      timeout: EXPORT_TIMEOUT_MS,
    });
    await documents.saveDocument({
      name: buildExportFileName(format, getDeviceTime()),
      mimeType: SPREADSHEET_MIME_TYPES[format],
      content: new Uint8Array(content),
    });
  };
};
