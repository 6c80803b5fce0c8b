import { StyleSheet } from 'react-native';

import Text from '../../components/base/Text.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import ScrollPage from '../../components/layout/ScrollPage.js';
import { getAppVersion } from '../../config/appSettings.js';
import { SIZES, SPACING } from '../../constants/theme.js';
import AccountCard from './AccountCard.js';
import DealershipCard from './DealershipCard.js';
import NotificationsCard from './NotificationsCard.js';
import ProfileCard from './ProfileCard.js';
import SecurityCard from './SecurityCard.js';

const SettingsScreen = () => (
  <ScreenFrame title="Settings">
    <ScrollPage maxWidth={SIZES.form}>
      <ProfileCard />
      <DealershipCard />
      <NotificationsCard />
      <SecurityCard />
      <AccountCard />
      <Text variant="caption" style={styles.version}>
        Keyrail version {getAppVersion()}
      </Text>
    </ScrollPage>
  </ScreenFrame>
);

const styles = StyleSheet.create({
  version: { marginVertical: SPACING.sm, textAlign: 'center' },
});

export default SettingsScreen;
