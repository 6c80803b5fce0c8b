import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import Text from '../base/Text.js';
import IconTile from '../display/IconTile.js';

/** Fills the space of absent content. `children` are the buttons that lead on. */
const EmptyState = ({ icon, tone, title, message, style, children }) => (
  <View style={[styles.container, style]}>
    {icon && <IconTile icon={icon} tone={tone} size={64} />}
    <View aria-live="polite" style={styles.textBlock}>
      <Text variant="subheading" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="detail" style={styles.text}>
          {message}
        </Text>
      ) : null}
    </View>
    {children ? <View style={styles.actions}>{children}</View> : null}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  textBlock: { width: '100%', maxWidth: 300, gap: SPACING.xs },
  text: { textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
});

export default EmptyState;
