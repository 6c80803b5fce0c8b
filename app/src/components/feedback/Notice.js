import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import Icon from '../base/Icon.js';
import Text from '../base/Text.js';

const APPEARANCES = {
  info: { ...TONES.blue, icon: 'info-outline' },
  success: { ...TONES.green, icon: 'check-circle-outline' },
  warning: { ...TONES.amber, icon: 'warning-amber', role: 'alert' },
  error: { ...TONES.rose, icon: 'error-outline', role: 'alert' },
  neutral: { ...TONES.grey, icon: 'info-outline' },
};

/** An inline message. `children` are its action buttons. */
const Notice = ({ type = 'info', title, message, icon, style, children }) => {
  const { fill, text, role, icon: defaultIcon } = APPEARANCES[type];
  useAnnouncement(role === 'alert' ? title || message : null);

  return (
    <View role={role} aria-live="polite" style={[styles.notice, { backgroundColor: fill }, style]}>
      <Icon name={icon ?? defaultIcon} size={20} color={text} />
      <View style={styles.content}>
        {title ? (
          <Text variant="label" color={text}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="detail" color={text}>
            {message}
          </Text>
        ) : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.gutter,
    borderRadius: RADII.control,
  },
  content: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});

export default Notice;
