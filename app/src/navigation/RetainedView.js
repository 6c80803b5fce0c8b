import { Platform, StyleSheet, View } from 'react-native';

/** Keeps `children` mounted while not `visible`, but out of reach of Tab and screen readers. */
const RetainedView = ({ visible, ...viewProps }) => (
  <View aria-hidden={!visible} style={[styles.view, !visible && styles.hidden]} {...viewProps} />
);

const styles = StyleSheet.create({
  view: { flex: 1 },
  hidden: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});

export default RetainedView;
