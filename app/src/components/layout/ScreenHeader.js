import { DrawerActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SIZES, SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import InboxButton from '../alerts/InboxButton.js';
import Text from '../base/Text.js';
import IconButton from '../buttons/IconButton.js';

const LEADING_BUTTONS = {
  menu: { icon: 'menu', label: 'Open menu' },
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

/** Red on a phone or tablet, and white beside the permanent drawer. */
const ScreenHeader = ({ title, leading = 'menu', onBack, logo, titleAccessory, actions }) => {
  const navigation = useNavigation();
  const { isPhone, isDesk } = useBreakpoint();
  const insets = useSafeAreaInsets();
  const isTopLevel = leading === 'menu';
  const hasLeadingButton = !(isTopLevel && isDesk);
  // Beside a logo, a pill and the bell, a phone has room for only about 18 characters a line.
  const isCompact = isPhone && Boolean(logo);
  const redTitleVariant = isCompact ? 'section' : 'subheading';

  const handleLeadingPress = () => {
    if (isTopLevel) navigation.dispatch(DrawerActions.openDrawer());
    else if (onBack) onBack();
    else navigation.goBack();
  };

  return (
    <View
      role="banner"
      style={[
        isDesk ? styles.deskHeader : styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.bar, isDesk && styles.deskBar]}>
        {hasLeadingButton && (
          <IconButton
            {...LEADING_BUTTONS[leading]}
            variant={isDesk ? 'plain' : 'onDark'}
            onPress={handleLeadingPress}
          />
        )}
        <View style={styles.titleGroup}>
          {logo}
          <Text
            variant={isDesk ? 'title' : redTitleVariant}
            color={isDesk ? COLORS.text : COLORS.textOnDark}
            headingLevel={1}
            numberOfLines={isCompact ? 2 : 1}
            maxFontSizeMultiplier={1.4}
            style={isDesk ? styles.deskTitle : styles.title}
          >
            {title}
          </Text>
          {titleAccessory}
        </View>
        {actions}
        {isTopLevel && <InboxButton variant={isDesk ? 'plain' : 'onDark'} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { backgroundColor: COLORS.primary },
  deskHeader: { borderBottomWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.surface },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.xs,
  },
  deskBar: { gap: SPACING.sm, minHeight: SIZES.deskHeader, paddingHorizontal: SPACING.md },
  titleGroup: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
  deskTitle: { flexShrink: 1, marginRight: SPACING.xs },
});

export default ScreenHeader;
