import { formatCount, formatNumber } from '@keyrail/domain/formatting';
import { SPREADSHEET_MIME_TYPES } from '@keyrail/domain/spreadsheets';
import { View } from 'react-native';

import { useServices } from '../../context/SyncProvider.js';
import { useAction } from '../../hooks/useAction.js';
import { IMPORT_ROW_GROUPS } from '../../utils/importRows.js';
import { showErrorToast } from '../../utils/toast.js';
import Text from '../base/Text.js';
import Button from '../buttons/Button.js';
import Card from '../display/Card.js';
import RowProblems from './RowProblems.js';

const MAX_LISTED_ROW_COUNT = 5;

const SkippedRowsCard = ({ report }) => {
  const { documents } = useServices();
  const skippedRows = report.rows.filter(IMPORT_ROW_GROUPS.skipped.isMatch);
  const unlistedCount = skippedRows.length - MAX_LISTED_ROW_COUNT;
  const download = useAction(
    () =>
      documents.saveDocument({
        name: 'Skipped rows.csv',
        mimeType: SPREADSHEET_MIME_TYPES.csv,
        content: report.skippedRowsCsv,
      }),
    { onError: showErrorToast },
  );

  return (
    <Card title={`${formatCount(skippedRows.length, 'row')} skipped`}>
      {skippedRows.slice(0, MAX_LISTED_ROW_COUNT).map((row) => (
        <View key={row.line}>
          <Text variant="label" numberOfLines={1}>{`Line ${row.line}: ${row.text}`}</Text>
          <RowProblems row={row} />
        </View>
      ))}
      {unlistedCount > 0 && (
        <Text variant="label">{`And ${formatNumber(unlistedCount)} more`}</Text>
      )}
      <Text variant="detail">
        The download gives the reason beside each row. Correct it, then import it like any other
        file.
      </Text>
      <Button
        label="Download skipped rows"
        icon="file-download"
        variant="outline"
        busy={download.isBusy}
        onPress={download.run}
      />
    </Card>
  );
};

export default SkippedRowsCard;
