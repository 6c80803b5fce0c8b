import { StyleSheet } from 'react-native';

import Icon from '../../../components/base/Icon.js';
import Text from '../../../components/base/Text.js';
import Row from '../../../components/layout/Row.js';
import { COLORS, SPACING } from '../../../constants/theme.js';
import { usePermission } from '../../../hooks/useTeam.js';

/** Says why a control is disabled, to a member who lacks `permission`. */
const RoleLimitNote = ({ permission }) => {
  const { isAllowed, denialReason } = usePermission(permission);
  if (isAllowed) return null;

  return (
    <Row gap={SPACING.xs}>
      <Icon name="lock-outline" size={14} color={COLORS.textMuted} />
      <Text variant="caption" style={styles.text}>
        {denialReason}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1 },
});

export default RoleLimitNote;
