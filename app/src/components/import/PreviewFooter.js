import { formatCount } from '@keyrail/domain/formatting';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../constants/theme.js';
import Button from '../buttons/Button.js';
import Notice from '../feedback/Notice.js';

const PreviewFooter = ({ stockImport, counts, offlineReason }) => (
  <SafeAreaView edges={['bottom']} style={styles.footer}>
    {stockImport.error && <Notice type="error" message={stockImport.error.message} />}
    <Button
      label={
        counts.created > 0 ? `Import ${formatCount(counts.created, 'car')}` : 'Nothing to import'
      }
      busy={stockImport.activity === 'updating'}
      disabled={counts.created === 0}
      disabledReason={offlineReason}
      onPress={stockImport.confirmImport}
    />
  </SafeAreaView>
);

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.dialog,
    gap: SPACING.sm,
    padding: SPACING.gutter,
  },
});

export default PreviewFooter;
