import { StyleSheet } from 'react-native';

import ProgressBar from '../display/ProgressBar.js';
import EmptyState from '../feedback/EmptyState.js';

const ImportProgress = ({ title, message, progress }) => (
  <EmptyState icon="upload-file" tone="blue" title={title} message={message}>
    <ProgressBar label={title} value={progress} style={styles.bar} />
  </EmptyState>
);

const styles = StyleSheet.create({
  bar: { width: 280, maxWidth: '100%' },
});

export default ImportProgress;
