import { TASK_TYPES } from '@keyrail/domain/constants';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Text from '../base/Text.js';
import ProgressBar from '../display/ProgressBar.js';
import Row from '../layout/Row.js';

/** The bar and its "2/4". It fills the free width of the row that holds it. */
const PrepProgress = ({ prepDone, style }) => (
  <Row style={[styles.container, style]}>
    <ProgressBar label="Prep" value={prepDone} max={TASK_TYPES.length} style={styles.bar} />
    <Text variant="captionStrong" style={styles.count}>{`${prepDone}/${TASK_TYPES.length}`}</Text>
  </Row>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, minWidth: 72 },
  bar: { flex: 1 },
  count: { fontVariant: ['tabular-nums'] },
});

export default memo(PrepProgress);
