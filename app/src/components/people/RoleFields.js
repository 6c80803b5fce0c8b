import { ROLES } from '@keyrail/domain/constants';
import { ROLE_LABELS } from '@keyrail/domain/labels';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import Text from '../base/Text.js';
import SegmentedControl from '../inputs/SegmentedControl.js';
import TaskTypesField from '../inputs/TaskTypesField.js';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

const ROLE_DESCRIPTIONS = {
  admin: 'Does everything, and manages the team.',
  manager: 'Does what sales do, and signs off prep.',
  sales: 'Checks cars in, edits and sells them.',
  prep: 'Changes only tasks, photos and keys.',
};

const describeTrades = ({ role, trades }) => {
  if (trades.length > 0) return 'They see unassigned tasks in these trades.';
  if (role === 'prep') return 'With none, they see every unassigned task.';
  return 'Pick any prep work that they do.';
};

/** `value` is `{ role, trades }`. `onChange` receives only the field that changed. */
const RoleFields = ({ value, roleDisabledReason, onChange }) => (
  <>
    <View style={styles.field}>
      <Text variant="label">Role</Text>
      <SegmentedControl
        label="Role"
        options={ROLE_OPTIONS}
        value={value.role}
        disabled={Boolean(roleDisabledReason)}
        onChange={(role) => onChange({ role })}
      />
      <Text variant="detail">{roleDisabledReason ?? ROLE_DESCRIPTIONS[value.role]}</Text>
    </View>
    <TaskTypesField
      label="Trades"
      hint={describeTrades(value)}
      value={value.trades}
      onChange={(trades) => onChange({ trades })}
    />
  </>
);

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});

export default RoleFields;
