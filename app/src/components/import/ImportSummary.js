import { formatCount } from '@keyrail/domain/formatting';

import { SIZES } from '../../constants/theme.js';
import { countImportRows } from '../../utils/importRows.js';
import Button from '../buttons/Button.js';
import GoToStockButton from '../buttons/GoToStockButton.js';
import Card from '../display/Card.js';
import EmptyState from '../feedback/EmptyState.js';
import Notice from '../feedback/Notice.js';
import ScrollPage from '../layout/ScrollPage.js';
import SkippedRowsCard from './SkippedRowsCard.js';

const ImportSummary = ({ stockImport }) => {
  const { file, report, error, restartImport } = stockImport;
  const counts = countImportRows(report.rows);

  return (
    <ScrollPage maxWidth={SIZES.form}>
      {error && <Notice type="error" message={error.message} />}
      <Card>
        <EmptyState
          icon="check"
          tone="green"
          title={`${formatCount(counts.created, 'car')} imported`}
          message={`From ${file.name}`}
        />
        <GoToStockButton />
        <Button label="Import another file" variant="outline" onPress={restartImport} />
      </Card>
      {counts.skipped > 0 && <SkippedRowsCard report={report} />}
    </ScrollPage>
  );
};

export default ImportSummary;
