import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import Text from '../base/Text.js';
import Avatar from '../display/Avatar.js';
import Row from '../layout/Row.js';

/** A member's avatar, name and address. `children` go below the address. */
const MemberSummary = ({ member: { displayName, email, state }, trailing, children }) => (
  <Row gap={SPACING.gutter}>
    <Avatar name={displayName} size={44} tone={state === 'active' ? 'charcoal' : 'grey'} />
    <View style={styles.text}>
      <Text variant="bodyStrong">{displayName}</Text>
      <Text variant="detail">{email}</Text>
      {children}
    </View>
    {trailing}
  </Row>
);

const styles = StyleSheet.create({
  text: { flex: 1 },
});

export default MemberSummary;
