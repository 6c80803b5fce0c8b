import { StyleSheet } from 'react-native';

import Badge from '../../components/display/Badge.js';
import Row from '../../components/layout/Row.js';
import { COLORS, SPACING } from '../../constants/theme.js';

/** Names the two parts of StackedBars. */
const BarLegend = ({ waitingLabel, workingLabel }) => (
  <Row aria-hidden gap={SPACING.xs}>
    <Badge label={waitingLabel} style={styles.waiting} />
    <Badge label={workingLabel} tone="charcoal" />
  </Row>
);

const styles = StyleSheet.create({
  waiting: { backgroundColor: COLORS.borderStrong },
});

export default BarLegend;
