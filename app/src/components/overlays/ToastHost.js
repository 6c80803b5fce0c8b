import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { restoreToast } from '../../utils/toast.js';
import Icon from '../base/Icon.js';
import Text from '../base/Text.js';
import Touchable from '../base/Touchable.js';

const ICONS = { success: 'check-circle', error: 'error', info: 'info' };
// Clears a pinned footer or a floating button.
const BOTTOM_OFFSET = 88;

const ToastMessage = ({ type, text1: message, props: { action }, hide }) => {
  useAnnouncement(message);

  const handleAction = () => {
    hide();
    action.onPress();
  };

  return (
    <View role="alert" style={[styles.toast, type === 'error' && styles.error]}>
      <View style={styles.content}>
        <Icon name={ICONS[type]} size={20} color={COLORS.textOnDark} />
        <Text variant="label" color={COLORS.textOnDark} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable highlightColor={COLORS.text} onPress={handleAction} style={styles.action}>
          <Text variant="label" color={COLORS.plate}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

// The library keeps a hidden toast mounted, where its action would still take the focus.
const renderToast = (toast) => (toast.isVisible ? <ToastMessage {...toast} /> : null);
const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

/** The app mounts one host. Each Modal mounts another, because a Modal covers the app's. */
const ToastHost = ({ position = 'bottom' }) => {
  const insets = useSafeAreaInsets();

  useEffect(() => restoreToast, []);

  return (
    <Toast
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + SPACING.md}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
};

const styles = StyleSheet.create({
  // Touches pass through everything except the action, so a toast never blocks the next tap.
  toast: {
    ...SHADOWS.floating,
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    maxWidth: SIZES.dialog,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.charcoal,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: COLORS.primaryDeep },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.gutter,
    padding: SPACING.md,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    marginRight: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
  },
});

export default ToastHost;
