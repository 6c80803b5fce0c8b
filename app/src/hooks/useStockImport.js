import { createTooLargeError } from '@keyrail/domain/errors';
import { FILE_TOO_LARGE_MESSAGE, SPREADSHEET_LIMITS } from '@keyrail/domain/spreadsheets';
import { useState } from 'react';

import { useServices } from '../context/SyncProvider.js';
import { useAction } from './useAction.js';
import { useImportRequest } from './useImportRequest.js';

const INITIAL_STATE = { step: 'choose', file: null, options: { stage: 'arrived' }, report: null };

/**
 * The import flow. `step` is 'choose', 'preview' or 'summary'. `activity` is the request under way:
 * 'reading', 'updating', 'importing' or null. A failure sets `error` and leaves the rest as it was.
 */
export const useStockImport = () => {
  const { documents, createId } = useServices();
  const { sendFile, progress } = useImportRequest();
  const [state, setState] = useState(INITIAL_STATE);
  const [activity, setActivity] = useState(null);
  const { run, error } = useAction((operation) => operation().finally(() => setActivity(null)));

  const loadPreview = async (file, options) => {
    const report = await sendFile(file, options);
    setState({ step: 'preview', file, options, report, idempotencyKey: createId() });
  };

  const readDocument = async (pickedDocument) => {
    if (!pickedDocument) return;
    const { name, size, readUploadPart } = pickedDocument;
    if (size > SPREADSHEET_LIMITS.fileBytes) throw createTooLargeError(FILE_TOO_LARGE_MESSAGE);
    setActivity('reading');
    await loadPreview({ name, uploadPart: await readUploadPart() }, INITIAL_STATE.options);
  };

  const updatePreview = (changes) => {
    setActivity('updating');
    return loadPreview(state.file, { ...state.options, ...changes });
  };

  const commitImport = async () => {
    setActivity('importing');
    // A retry after a lost response reuses the key, and so reports the cars that were imported.
    const headers = { 'Idempotency-Key': state.idempotencyKey };
    const report = await sendFile(state.file, { ...state.options, commit: true }, headers);
    setState({ ...state, step: 'summary', report });
  };

  return {
    ...state,
    activity,
    progress,
    error,
    pickDocument: () => run(async () => readDocument(await documents.pickDocument())),
    openDocument: (droppedDocument) => run(() => readDocument(droppedDocument)),
    changeOptions: (changes) => run(() => updatePreview(changes)),
    confirmImport: () => run(commitImport),
    restartImport: () => setState(INITIAL_STATE),
  };
};
