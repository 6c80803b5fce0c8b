import { ROLE_LABELS } from '@keyrail/domain/labels';
import { hasPermission } from '@keyrail/domain/permissions';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import Text from '../components/base/Text.js';
import WorkspaceLogo from '../components/brand/WorkspaceLogo.js';
import Avatar from '../components/display/Avatar.js';
import Badge from '../components/display/Badge.js';
import Row from '../components/layout/Row.js';
import { ROUTES } from '../constants/routes.js';
import { COLORS, SPACING } from '../constants/theme.js';
import { useDecidableApprovals } from '../hooks/useDecidableApprovals.js';
import { useCurrentMember, useWorkspace } from '../hooks/useTeam.js';
import MenuItem from './MenuItem.js';
import { listScreens } from './screens.js';

const listMenuScreens = (role) =>
  listScreens('drawer').filter(
    ({ icon, permission }) => icon && (!permission || hasPermission(role, permission)),
  );

const Menu = ({ activeRouteName, onSelect }) => {
  const workspace = useWorkspace();
  const member = useCurrentMember();
  const approvalCount = useDecidableApprovals().length;

  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom', 'left']} style={styles.menu}>
      <Row gap={SPACING.gutter} style={[styles.identity, styles.workspace]}>
        <WorkspaceLogo workspace={workspace} />
        <Text variant="subheading" color={COLORS.textOnDark} numberOfLines={2} style={styles.name}>
          {workspace.name}
        </Text>
      </Row>
      <ScrollView contentContainerStyle={styles.items}>
        {listMenuScreens(member.role).map((screen) => (
          <MenuItem
            key={screen.name}
            screen={screen}
            count={screen.name === ROUTES.approvals ? approvalCount : 0}
            active={screen.name === activeRouteName}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
      <Row style={[styles.identity, styles.member]}>
        <Avatar name={member.displayName} size={34} tone="darkRed" style={styles.avatar} />
        <Text variant="label" color={COLORS.textOnDark} numberOfLines={2} style={styles.name}>
          {member.displayName}
        </Text>
        <Badge label={ROLE_LABELS[member.role]} tone="darkRed" />
      </Row>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  menu: { flex: 1 },
  identity: {
    minHeight: 70,
    marginHorizontal: SPACING.gutter,
    padding: SPACING.sm,
    borderColor: COLORS.borderOnDark,
  },
  workspace: { borderBottomWidth: 1 },
  member: { borderTopWidth: 1 },
  name: { flex: 1 },
  items: { gap: 2, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  avatar: { borderWidth: 2, borderColor: COLORS.surface },
});

export default Menu;
