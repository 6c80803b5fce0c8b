import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import Text from '../base/Text.js';
import IconButton from '../buttons/IconButton.js';
import InputScrollView from '../layout/InputScrollView';

const SLIDE_IN = {
  toValue: 0,
  duration: 160,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: Platform.OS !== 'web',
};

const SheetPanel = ({ title, subtitle, onClose, header, footer, children }) => {
  const { isPhone } = useBreakpoint();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SPACING.xxl));

  useEffect(() => {
    const animation = Animated.timing(translateY, SLIDE_IN);
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        isPhone ? { paddingBottom: insets.bottom } : styles.dialog,
        { transform: [{ translateY }] },
      ]}
    >
      <View style={styles.titleBar}>
        <View style={styles.titles}>
          <Text variant="subheading" headingLevel={2}>
            {title}
          </Text>
          {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {header ? <View style={styles.header}>{header}</View> : null}
      <InputScrollView contentContainerStyle={styles.content}>{children}</InputScrollView>
      {footer ? (
        <View style={[styles.footer, !isPhone && styles.dialogFooter]}>{footer}</View>
      ) : null}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  panel: {
    ...SHADOWS.floating,
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: COLORS.surface,
  },
  dialog: { maxWidth: SIZES.dialog, padding: SPACING.sm, borderRadius: RADII.xl },
  titleBar: { flexDirection: 'row', padding: SPACING.sm, paddingBottom: 0 },
  titles: { flex: 1, justifyContent: 'center', padding: SPACING.sm },
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  content: { gap: SPACING.gutter, padding: SPACING.md, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.xs },
  dialogFooter: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
});

export default SheetPanel;
