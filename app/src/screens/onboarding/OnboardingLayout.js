import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/base/Text.js';
import Button from '../../components/buttons/Button.js';
import Divider from '../../components/display/Divider.js';
import IconTile from '../../components/display/IconTile.js';
import ConnectionNotice from '../../components/feedback/ConnectionNotice.js';
import AuthLayout from '../../components/layout/AuthLayout.js';
import Row from '../../components/layout/Row.js';
import { SPACING } from '../../constants/theme.js';
import { useSession, useSessionActions } from '../../hooks/useSession.js';
import { useUnsentCount } from '../../hooks/useSyncStatus.js';
import { showErrorToast } from '../../utils/toast.js';
import AccountDialog from '../settings/AccountDialog.js';

const AccountFooter = () => {
  const { user } = useSession();
  const { signOut } = useSessionActions();
  const unsentCount = useUnsentCount();
  const [actionToConfirm, setActionToConfirm] = useState(null);

  const handleSignOut = () =>
    unsentCount > 0 ? setActionToConfirm('signOut') : signOut().catch(showErrorToast);

  return (
    <View style={styles.footer}>
      <Divider />
      <Text variant="detail" style={styles.address}>
        Signed in as {user.email}
      </Text>
      <Row wrap gap={0} style={styles.actions}>
        <Button label="Sign out" variant="text" size="small" onPress={handleSignOut} />
        <Button
          label="Delete my account"
          variant="text"
          size="small"
          onPress={() => setActionToConfirm('deleteAccount')}
        />
      </Row>
      {actionToConfirm && (
        <AccountDialog actionName={actionToConfirm} onClose={() => setActionToConfirm(null)} />
      )}
    </View>
  );
};

/** The frame for a signed-in user with no active membership. `icon` replaces the brand mark. */
const OnboardingLayout = ({ icon, tone, children, ...headingProps }) => (
  <AuthLayout mark={icon && <IconTile icon={icon} tone={tone} size={72} />} {...headingProps}>
    <ConnectionNotice message="You’re offline. This step needs a connection." />
    {children}
    <AccountFooter />
  </AuthLayout>
);

const styles = StyleSheet.create({
  footer: { marginBottom: -SPACING.gutter },
  address: { marginTop: SPACING.md, textAlign: 'center' },
  actions: { justifyContent: 'center' },
});

export default OnboardingLayout;
