import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes.js';
import { COLORS, RADII, SPACING } from '../../constants/theme.js';
import { useUnreadIds } from '../../hooks/useInbox.js';
import Text from '../base/Text.js';
import IconButton from '../buttons/IconButton.js';

const MAX_SHOWN_COUNT = 99;

/** The bell in the header, with the unread count. */
const InboxButton = ({ variant }) => {
  const navigation = useNavigation();
  const unreadCount = useUnreadIds().length;
  const countText = unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(unreadCount);

  return (
    <IconButton
      icon="notifications-none"
      label={unreadCount > 0 ? `Inbox, ${countText} unread` : 'Inbox'}
      variant={variant}
      onPress={() => navigation.navigate(ROUTES.inbox)}
    >
      {unreadCount > 0 && (
        <View style={styles.count}>
          <Text variant="captionStrong" color={COLORS.textOnDark} maxFontSizeMultiplier={1.2}>
            {countText}
          </Text>
        </View>
      )}
    </IconButton>
  );
};

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.charcoal,
  },
});

export default InboxButton;
