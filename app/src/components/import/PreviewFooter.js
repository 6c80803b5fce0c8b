import { formatCount } from '@keyrail/domain/formatting';

import { SIZES } from '../../constants/theme.js';
import Button from '../buttons/Button.js';
import Notice from '../feedback/Notice.js';
import PinnedFooter from '../layout/PinnedFooter.js';

const PreviewFooter = ({ stockImport, counts, offlineReason }) => (
  <PinnedFooter maxWidth={SIZES.dialog}>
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
  </PinnedFooter>
);

export default PreviewFooter;
