import { getPathFromState } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Icon from '../components/base/Icon.js';
import Text from '../components/base/Text.js';
import Touchable from '../components/base/Touchable.js';
import Badge from '../components/display/Badge.js';
import { ROUTES } from '../constants/routes.js';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme.js';
import { linking } from './linking.js';

const buildHref = (name) =>
  getPathFromState({ routes: [{ name }] }, linking.config.screens[ROUTES.drawer]);

const MenuItem = ({ screen: { name, title, icon }, count, active, onSelect }) => {
  const handlePress = (event) => {
    // A modified click opens the link in a new tab or window.
    if (event?.metaKey || event?.ctrlKey || event?.shiftKey) return;
    event?.preventDefault();
    onSelect(name);
  };

  return (
    <Touchable
      role="link"
      href={buildHref(name)}
      aria-label={count > 0 ? `${title}, ${count} waiting` : title}
      aria-current={active ? 'page' : undefined}
      accessibilityState={{ selected: active }}
      highlightColor={COLORS.primaryDark}
      onPress={handlePress}
      style={[styles.item, active && styles.active]}
    >
      <Icon name={icon} color={COLORS.textOnDark} />
      <Text variant={active ? 'bodyStrong' : 'body'} color={COLORS.textOnDark} style={styles.title}>
        {title}
      </Text>
      {count > 0 && <Badge label={count} tone="white" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    minHeight: SIZES.drawerItem,
    paddingHorizontal: SPACING.gutter,
    borderLeftWidth: 4,
    borderLeftColor: 'transparent',
    borderRadius: RADII.control,
  },
  active: { borderLeftColor: COLORS.surface, backgroundColor: COLORS.primaryDark },
  title: { flex: 1 },
});

export default MenuItem;
