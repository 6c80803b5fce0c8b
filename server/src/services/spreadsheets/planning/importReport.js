import { hasIdentifierColumn } from '../layout/mapColumns.js';
import { formatCsvRecord, joinCsvRecords } from '../writing/formatCsv.js';

const isSkipped = ({ action }) => action === 'skip';

/** A skipped row has no vehicle, so it is shown by its `text`. */
const reportRow = ({ line, action, vehicle, problems, source }) => ({
  line,
  action,
  vehicle,
  problems,
  ...(vehicle === null && { text: source.summary }),
});

const explainEmptyImport = (mapping) =>
  hasIdentifierColumn(mapping)
    ? 'There is nothing to import: every row is skipped, for the reason beside it.'
    : 'There is nothing to import: no column of registrations, VINs or last sixes was found.';

/** The rows keep their own headings, so the file can be corrected and imported as it is. */
const formatSkippedRows = (columns, skippedRows) =>
  joinCsvRecords([
    formatCsvRecord(['Line', 'Why it was skipped', ...columns]),
    ...skippedRows.map(
      ({ line, problems, source }) =>
        `${formatCsvRecord([line, problems.join(' ')])},${source.csvRecord}`,
    ),
  ]);

/** The response body of `POST /imports`. */
export const buildImportReport = ({ layout, notices }, plannedRows) => {
  const skippedRows = plannedRows.filter(isSkipped);
  return {
    ...layout,
    notices,
    message: plannedRows.every(isSkipped) ? explainEmptyImport(layout.mapping) : null,
    rows: plannedRows.map(reportRow),
    skippedRowsCsv: skippedRows.length > 0 ? formatSkippedRows(layout.columns, skippedRows) : null,
  };
};
