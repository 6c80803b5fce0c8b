import Text from '@keyrail/app/src/components/base/Text.js';
import Button from '@keyrail/app/src/components/buttons/Button.js';
import Divider from '@keyrail/app/src/components/display/Divider.js';
import Row from '@keyrail/app/src/components/layout/Row.js';
import { SPACING } from '@keyrail/app/src/constants/theme.js';
import { useAction } from '@keyrail/app/src/hooks/useAction.js';
import { useSessionActions } from '@keyrail/app/src/hooks/useSession.js';
import { showErrorToast } from '@keyrail/app/src/utils/toast.js';
import axios from 'axios';
import { Linking, StyleSheet, View } from 'react-native';

import { DEALERSHIP_NAME } from '../demo/team.js';
import { TOOLS_URL } from './devAddresses.js';

const LOGIN_LABELS = {
  admin: 'Admin',
  manager: 'Manager',
  sales: 'Sales',
  valeter: 'Valeter',
  technician: 'Technician',
  pendingJoiner: 'Joiner',
};

/** One-tap logins to the demo dealership, shown under the sign-in form. */
const DemoLogins = () => {
  const { signInWithToken } = useSessionActions();
  const signIn = useAction(
    async (memberKey) => {
      const { data } = await axios.post(`${TOOLS_URL}/sessions/${memberKey}`);
      await signInWithToken(data.token);
    },
    { onError: showErrorToast },
  );

  return (
    <View style={styles.container}>
      <Divider />
      <Text variant="detail" headingLevel={2} style={styles.heading}>
        Or try {DEALERSHIP_NAME} as
      </Text>
      <Row wrap gap={SPACING.sm}>
        {Object.entries(LOGIN_LABELS).map(([memberKey, label]) => (
          <Button
            key={memberKey}
            label={label}
            variant="outline"
            size="small"
            disabled={signIn.isBusy}
            onPress={() => signIn.run(memberKey)}
            style={styles.login}
          />
        ))}
      </Row>
      <Button
        label="Open the development inbox"
        icon="mail-outline"
        variant="text"
        size="small"
        onPress={() => Linking.openURL(TOOLS_URL)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  heading: { marginTop: SPACING.sm, textAlign: 'center' },
  login: { flexGrow: 1, minWidth: '45%' },
});

export default DemoLogins;
