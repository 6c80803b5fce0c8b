import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/base/Text.js';
import Button from '../../components/buttons/Button.js';
import IconButton from '../../components/buttons/IconButton.js';
import Card from '../../components/display/Card.js';
import Row from '../../components/layout/Row.js';
import ConfirmDialog from '../../components/overlays/ConfirmDialog.js';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme.js';
import { useIsOffline } from '../../hooks/useSyncStatus.js';
import { useInviteCode } from './useInviteCode.js';

const InviteCard = () => {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const { inviteCode, copyCode, shareInvitation, regeneration } = useInviteCode({
    onRegenerated: closeDialog,
  });

  return (
    <Card>
      <Row wrap gap={SPACING.gutter}>
        <View style={styles.introduction}>
          <Text variant="section" headingLevel={2}>
            Invite code
          </Text>
          <Text variant="detail">You approve everyone who enters it.</Text>
        </View>
        <Row style={styles.codeBox}>
          <Text selectable variant="title" maxFontSizeMultiplier={1.3} style={styles.code}>
            {inviteCode}
          </Text>
          <IconButton
            icon="autorenew"
            label="Regenerate invite code"
            disabled={isOffline}
            onPress={() => setIsConfirming(true)}
          />
        </Row>
        <Row wrap style={styles.actions}>
          <Button
            label="Copy"
            icon="content-copy"
            variant="outline"
            onPress={copyCode}
            style={styles.action}
          />
          <Button
            label="Share"
            icon="share"
            variant="dark"
            onPress={shareInvitation}
            style={styles.action}
          />
        </Row>
      </Row>
      <ConfirmDialog
        visible={isConfirming}
        title="Regenerate the invite code?"
        message="The current code stops working straight away. People who have already joined, or asked to, aren’t affected."
        confirmLabel="Regenerate"
        busy={regeneration.isBusy}
        onConfirm={regeneration.run}
        onCancel={closeDialog}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  introduction: { flexGrow: 20, flexBasis: 200 },
  codeBox: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: SIZES.control,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: COLORS.surfaceMuted,
  },
  code: { letterSpacing: 3 },
  actions: { flexGrow: 1, maxWidth: '100%' },
  action: { flexGrow: 1 },
});

export default InviteCard;
