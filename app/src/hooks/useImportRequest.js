import { useState } from 'react';

import { useServerRequest } from './useServerRequest.js';

const IMPORT_TIMEOUT_MS = 180_000;

/** The server reports no progress, so the bar shows the upload and then the download. */
const PROGRESS_AT = { start: 0.05, uploaded: 0.6, answered: 0.9 };

const buildImportForm = (file, { mapping = {}, ...fields }) => {
  const form = new FormData();
  form.append('mapping', JSON.stringify(mapping));
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, String(value));
  }
  form.append('file', file.uploadPart);
  return form;
};

/** `sendFile(file, fields, headers?)` resolves with the import report. `progress` is 0 to 1. */
export const useImportRequest = () => {
  const { request } = useServerRequest();
  const [progress, setProgress] = useState(PROGRESS_AT.start);

  const sendFile = (file, fields, headers) => {
    setProgress(PROGRESS_AT.start);
    return request({
      method: 'post',
      url: '/imports',
      headers,
      data: buildImportForm(file, fields),
      timeout: IMPORT_TIMEOUT_MS,
      onUploadProgress: (event) =>
        setProgress(Math.max(PROGRESS_AT.start, (event.progress ?? 0) * PROGRESS_AT.uploaded)),
      onDownloadProgress: () => setProgress(PROGRESS_AT.answered),
    });
  };

  return { sendFile, progress };
};
