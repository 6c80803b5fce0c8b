import { buildExportFileName, SPREADSHEET_MIME_TYPES } from '@keyrail/domain/spreadsheets';

import { useServices } from '../context/SyncProvider.js';
import { useServerRequest } from './useServerRequest.js';

const EXPORT_TIMEOUT_MS = 60_000;

/** Returns `fetchExport({ format, filter, query })`, which resolves with a document to save. */
export const useStockExport = () => {
  const { getDeviceTime } = useServices();
  const { request } = useServerRequest();

  return async ({ format, filter, query }) => {
    const content = await request({
      url: `/exports/stock.${format}`,
      params: { filter, q: query },
      responseType: 'arraybuffer',
      timeout: EXPORT_TIMEOUT_MS,
    });
    return {
      name: buildExportFileName(format, getDeviceTime()),
      mimeType: SPREADSHEET_MIME_TYPES[format],
      content: new Uint8Array(content),
    };
  };
};
