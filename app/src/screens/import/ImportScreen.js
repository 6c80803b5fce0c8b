import { formatCount } from '@keyrail/domain/formatting';

import FileChooser from '../../components/import/FileChooser.js';
import ImportPreview from '../../components/import/ImportPreview.js';
import ImportProgress from '../../components/import/ImportProgress.js';
import ImportSummary from '../../components/import/ImportSummary.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import { useDocumentDrop } from '../../hooks/useDocumentDrop';
import { useStockImport } from '../../hooks/useStockImport.js';
import { useIsOffline } from '../../hooks/useSyncStatus.js';
import { countImportRows } from '../../utils/importRows.js';

const ImportScreen = () => {
  const stockImport = useStockImport();
  const dropState = useDocumentDrop(stockImport.openDocument);
  const offlineReason = useIsOffline() ? 'Importing needs a connection.' : null;
  const { step, activity, progress, report } = stockImport;

  const renderContent = () => {
    if (activity === 'reading') {
      return (
        <ImportProgress
          title="Reading your file…"
          message="Nothing is added until you confirm."
          progress={progress}
        />
      );
    }
    if (activity === 'importing') {
      const title = `Importing ${formatCount(countImportRows(report.rows).created, 'car')}…`;
      return (
        <ImportProgress
          title={title}
          message="They all go in together, or not at all."
          progress={progress}
        />
      );
    }
    if (step === 'summary') return <ImportSummary stockImport={stockImport} />;
    if (step === 'preview')
      return <ImportPreview stockImport={stockImport} offlineReason={offlineReason} />;
    return (
      <FileChooser stockImport={stockImport} dropState={dropState} offlineReason={offlineReason} />
    );
  };

  return (
    <ScreenFrame title="Import stock" leading="back">
      {renderContent()}
    </ScreenFrame>
  );
};

export default ImportScreen;
