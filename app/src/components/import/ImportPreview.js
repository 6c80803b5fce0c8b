import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { usePagePadding } from '../../hooks/usePagePadding.js';
import { countImportRows, IMPORT_ROW_GROUPS } from '../../utils/importRows.js';
import Notice from '../feedback/Notice.js';
import Chip from '../inputs/Chip.js';
import ChipRow from '../inputs/ChipRow.js';
import VirtualList from '../layout/VirtualList';
import FileSettings from './FileSettings.js';
import PreviewCard from './PreviewCard.js';
import PreviewFooter from './PreviewFooter.js';
import PreviewTableRow, { PreviewTableHeader } from './PreviewTableRow.js';

const getRowKey = ({ line }) => String(line);
const getRowType = ({ action }) => action;
const renderCard = ({ item }) => <PreviewCard row={item} />;
const renderTableRow = ({ item }) => <PreviewTableRow row={item} />;

/** Every row of the file as it will be stored: a table at a desk, and cards on smaller screens. */
const ImportPreview = ({ stockImport, offlineReason }) => {
  const { rows, notices, message } = stockImport.report;
  const { isDesk } = useBreakpoint();
  const padding = usePagePadding();
  const counts = useMemo(() => countImportRows(rows), [rows]);
  const [chosenGroup, setChosenGroup] = useState('all');
  const group = counts[chosenGroup] > 0 ? chosenGroup : 'all';
  const visibleRows = useMemo(() => rows.filter(IMPORT_ROW_GROUPS[group].isMatch), [rows, group]);

  const header = (
    <>
      <View style={styles.header}>
        <FileSettings stockImport={stockImport} />
        {message && <Notice type="warning" message={message} />}
        {notices.length > 0 && <Notice message={notices.join('\n')} />}
        <ChipRow label="Rows to show" overflow="wrap">
          {Object.entries(IMPORT_ROW_GROUPS).map(([key, { label }]) => (
            <Chip
              key={key}
              label={label}
              count={counts[key]}
              selected={key === group}
              disabled={counts[key] === 0}
              onPress={() => setChosenGroup(key)}
            />
          ))}
        </ChipRow>
      </View>
      {isDesk && <PreviewTableHeader />}
    </>
  );

  return (
    <>
      <VirtualList
        data={visibleRows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={isDesk ? renderTableRow : renderCard}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <PreviewFooter stockImport={stockImport} counts={counts} offlineReason={offlineReason} />
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: SPACING.sm },
});

export default ImportPreview;
