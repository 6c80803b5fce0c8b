import { StyleSheet } from 'react-native';

import ListRow from '../../components/display/ListRow.js';
import { ROUTES } from '../../constants/routes.js';
import { COLORS, RADII, SPACING } from '../../constants/theme.js';
import { useSession } from '../../hooks/useSession.js';
import JoinScreen from './JoinScreen.js';
import OnboardingLayout from './OnboardingLayout.js';
import WorkspaceSetupScreen from './WorkspaceSetupScreen.js';

/** Offers Join and Set up, or goes straight to the only one that the server allows. */
const WelcomeScreen = ({ navigation }) => {
  const { canCreateWorkspace, canJoinWorkspace } = useSession();
  if (!canCreateWorkspace) return <JoinScreen />;
  if (!canJoinWorkspace) return <WorkspaceSetupScreen />;

  return (
    <OnboardingLayout title="Welcome to Keyrail" subtitle="Does your dealership use it already?">
      <ListRow
        icon="group-add"
        tone="rose"
        title="Join a dealership"
        subtitle="I have an invite code"
        onPress={() => navigation.navigate(ROUTES.join)}
        style={styles.choice}
      />
      <ListRow
        icon="storefront"
        tone="rose"
        title="Set up a dealership"
        subtitle="I’m the first one here"
        onPress={() => navigation.navigate(ROUTES.workspaceSetup)}
        style={styles.choice}
      />
    </OnboardingLayout>
  );
};

const styles = StyleSheet.create({
  choice: {
    marginHorizontal: 0,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.lg,
  },
});

export default WelcomeScreen;
