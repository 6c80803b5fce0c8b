import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme.js';
import Button from '../buttons/Button.js';
import Card from '../display/Card.js';
import ListRow from '../display/ListRow.js';
import EmptyState from '../feedback/EmptyState.js';
import Notice from '../feedback/Notice.js';
import ScrollPage from '../layout/ScrollPage.js';

const GUIDE_ROWS = [
  {
    icon: 'view-column',
    title: 'Use the list you already keep',
    subtitle:
      'A key list, or an export from your DMS, auction or portal. Each car needs only a reg, VIN or last six.',
  },
  {
    icon: 'fact-check',
    title: 'Check it before it goes in',
    subtitle: 'You see every row as it will be stored, and can change the columns.',
  },
  {
    icon: 'done-all',
    title: 'Safe to repeat',
    subtitle: 'Cars already in stock are skipped, and nobody gets an alert.',
  },
];

const FileChooser = ({ stockImport, dropState, offlineReason }) => (
  <ScrollPage maxWidth={SIZES.form}>
    {stockImport.error && (
      <Notice type="error" title="That file wasn’t imported" message={stockImport.error.message} />
    )}
    <EmptyState
      icon="upload-file"
      tone="rose"
      title={dropState.canDrop ? 'Drop your stock list here' : 'Bring in your stock list'}
      message="Excel (.xlsx), CSV or TSV, up to 10,000 rows"
      style={[styles.dropZone, dropState.isDragging && styles.activeDropZone]}
    >
      <Button
        label="Choose a file"
        icon="folder-open"
        disabledReason={offlineReason}
        onPress={stockImport.pickDocument}
      />
    </EmptyState>
    <Card>
      {GUIDE_ROWS.map((rowProps) => (
        <ListRow key={rowProps.title} {...rowProps} />
      ))}
    </Card>
  </ScrollPage>
);

const styles = StyleSheet.create({
  dropZone: {
    flexGrow: 0,
    paddingVertical: SPACING.xxl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  activeDropZone: { borderStyle: 'solid', borderColor: COLORS.primary },
});

export default FileChooser;
