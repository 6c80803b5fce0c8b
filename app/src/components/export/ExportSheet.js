import { formatCount, joinCaption } from '@keyrail/domain/formatting';
import { rankVehicles } from '@keyrail/domain/search';
import { EXPORT_FILTERS } from '@keyrail/domain/spreadsheets';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { COLORS } from '../../constants/theme.js';
import { useServices } from '../../context/SyncProvider.js';
import { useAction } from '../../hooks/useAction.js';
import { useStockExport } from '../../hooks/useStockExport.js';
import { useIsOffline } from '../../hooks/useSyncStatus.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { runAfterModalDismissal } from '../../utils/modalDismissal.js';
import { showErrorToast } from '../../utils/toast.js';
import Icon from '../base/Icon.js';
import ListRow from '../display/ListRow.js';
import Notice from '../feedback/Notice.js';
import Sheet from '../overlays/Sheet.js';

const FORMATS = [
  {
    format: 'xlsx',
    title: 'Excel workbook',
    subtitle: 'Ready to sort, filter and print',
    icon: 'grid-on',
    tone: 'green',
  },
  {
    format: 'csv',
    title: 'CSV file',
    subtitle: 'For loading into another system',
    icon: 'description',
    tone: 'blue',
  },
];

/** Exports the board as it is shown. `filter` is a key of EXPORT_FILTERS; `query` is the search. */
const ExportSheet = ({ filter, query, onClose }) => {
  const vehicles = useVehicles();
  const isOffline = useIsOffline();
  const { documents } = useServices();
  const fetchExport = useStockExport();
  const [chosenFormat, setChosenFormat] = useState(null);
  const exportAction = useAction(async (format) => {
    setChosenFormat(format);
    const exportedDocument = await fetchExport({ format, filter, query });
    // Closed first, because iOS cannot dismiss a modal from below the share sheet.
    onClose();
    runAfterModalDismissal(() => documents.saveDocument(exportedDocument).catch(showErrorToast));
  });

  const { label, isMatch } = EXPORT_FILTERS[filter];
  const vehicleCount = rankVehicles(vehicles.filter(isMatch), query).length;
  // Archived cars are not on the device, so they cannot be counted here.
  const subject = filter === 'archived' ? 'archived cars' : formatCount(vehicleCount, 'car');
  const searchText = query.trim() && `“${query.trim()}”`;

  return (
    <Sheet
      title={`Export ${subject}`}
      subtitle={joinCaption([label, searchText])}
      onClose={onClose}
    >
      {isOffline && (
        <Notice type="neutral" icon="cloud-off" message="Exporting needs a connection." />
      )}
      {exportAction.error && <Notice type="error" message={exportAction.error.message} />}
      {FORMATS.map(({ format, ...rowProps }) => (
        <ListRow
          key={format}
          {...rowProps}
          disabled={isOffline}
          trailing={
            exportAction.isBusy && format === chosenFormat ? (
              <ActivityIndicator aria-label="Exporting" color={COLORS.primary} />
            ) : (
              <Icon name="file-download" color={COLORS.textMuted} />
            )
          }
          onPress={() => exportAction.run(format)}
        />
      ))}
    </Sheet>
  );
};

export default ExportSheet;
