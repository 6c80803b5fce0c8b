import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import Text from '../base/Text.js';

const APPEARANCES = {
  create: { icon: 'warning-amber', color: COLORS.warning },
  skip: { icon: 'block', color: COLORS.error },
};

const RowProblems = ({ row }) => {
  const { icon, color } = APPEARANCES[row.action];

  return row.problems.map((problem, index) => (
    <View key={index} style={styles.problem}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="detail" color={color} style={styles.text}>
        {problem}
      </Text>
    </View>
  ));
};

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});

export default RowProblems;
