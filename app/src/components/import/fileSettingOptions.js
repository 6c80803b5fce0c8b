import { STAGE_LABELS } from '@keyrail/domain/labels';
import { DATE_ORDER_LABELS, NO_HEADER_LINE } from '@keyrail/domain/spreadsheets';

const STAGE_OPTIONS = [
  { value: 'arrived', subtitle: 'All four prep tasks still to do' },
  { value: 'in_prep', subtitle: 'Prep has started, and its tasks are open' },
  { value: 'ready', subtitle: 'Already on sale, with no open tasks' },
  { value: 'sold', subtitle: 'Sold, and still on site' },
  { value: 'archived', subtitle: 'No longer here, but found by search' },
].map((option) => ({ ...option, label: STAGE_LABELS[option.value] }));

const DATE_ORDER_OPTIONS = [
  { value: 'dayFirst', subtitle: '03/12 is 3 December' },
  { value: 'monthFirst', subtitle: '03/12 is 12 March' },
].map((option) => ({ ...option, label: DATE_ORDER_LABELS[option.value] }));

const listHeaderLineOptions = (leadingLines) => [
  ...leadingLines.map(({ line, text }) => ({ value: line, label: `Line ${line}`, subtitle: text })),
  { value: NO_HEADER_LINE, label: 'No headings', subtitle: 'The cars start on the first line' },
];

/**
 * The import options that a picker sets. `clearedOptions` were chosen for the previous value,
 * so they are detected again after a change.
 */
export const listPickerSettings = ({ report, options }) =>
  [
    report.sheets.length > 1 && {
      name: 'sheet',
      label: 'Sheet',
      value: report.sheet,
      options: report.sheets.map((sheet) => ({ value: sheet, label: sheet })),
      clearedOptions: { headerLine: undefined, mapping: undefined, dateOrder: undefined },
    },
    {
      name: 'headerLine',
      label: 'Headings',
      value: report.headerLine,
      options: listHeaderLineOptions(report.leadingLines),
      clearedOptions: { mapping: undefined },
    },
    report.mapping.arrivedAt && {
      name: 'dateOrder',
      label: 'Dates',
      value: report.dateOrder,
      options: DATE_ORDER_OPTIONS,
    },
    {
      name: 'stage',
      label: report.mapping.stage ? 'Stage, if not given' : 'Stage for every car',
      value: options.stage,
      options: STAGE_OPTIONS,
    },
  ].filter(Boolean);

export const formatUsedColumns = ({ columns, mapping }) =>
  `${new Set(Object.values(mapping)).size} of ${columns.length} used`;
