import { DATE_ORDER_LABELS } from '@keyrail/domain/spreadsheets';
import { formatUkDate } from '@keyrail/domain/time';
import { quoteCell } from './cells.js';
import { readDate } from './values/dates.js';

const describeDateOrder = (column) => {
  const { heading, dateOrder, ambiguousText } = column;
  const date = ambiguousText && readDate(ambiguousText, column).value;
  if (!date) return [];
  const order = DATE_ORDER_LABELS[dateOrder].toLowerCase();
  return `Dates under ${quoteCell(heading)} are read ${order}: ${ambiguousText} is ${formatUkDate(date)}.`;
};

/** Key boards are often typed as several lists side by side, under the same headings. */
const describeSideBySideLists = ({ columns, mapping }) =>
  columns
    .filter((name) => name.startsWith(`${mapping.vrm} (column `))
    .map((name) => `${quoteCell(name)} is another list. Import it next, by changing the columns.`);

const describeOtherSheet = (name) =>
  `The sheet ${quoteCell(name)} also lists cars. Each sheet is imported on its own.`;

/** Returns the facts about the whole file that the manager should check before importing. */
export const listNotices = (table, { arrivedAt, motExpiryDate }) => [
  ...[arrivedAt, motExpiryDate].flatMap(describeDateOrder),
  ...describeSideBySideLists(table),
  ...table.otherVehicleSheetNames.map(describeOtherSheet),
];
