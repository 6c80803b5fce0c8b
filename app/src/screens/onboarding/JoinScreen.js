import { INVITE_CODE_LENGTH } from '@keyrail/domain/constants';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/buttons/Button.js';
import FormErrorNotice from '../../components/feedback/FormErrorNotice.js';
import TextField from '../../components/inputs/TextField.js';
import { ROUTES } from '../../constants/routes.js';
import { FONT_SIZES, FONTS } from '../../constants/theme.js';
import { useSession } from '../../hooks/useSession.js';
import DisplayNameField from './DisplayNameField.js';
import OnboardingLayout from './OnboardingLayout.js';
import SwitchFormButton from './SwitchFormButton.js';
import { useJoinRequest } from './useOnboardingActions.js';

const JoinScreen = () => {
  const { membership, canCreateWorkspace } = useSession();
  const [inviteCode, setInviteCode] = useState('');
  const [displayName, setDisplayName] = useState(membership?.displayName ?? '');
  const displayNameRef = useRef(null);
  const joinRequest = useJoinRequest();
  const submitForm = () => joinRequest.run({ inviteCode, displayName });

  return (
    <OnboardingLayout
      title="Join your dealership"
      subtitle={`Your admin has the ${INVITE_CODE_LENGTH}-character code.`}
    >
      <TextField
        label="Invite code"
        value={inviteCode}
        error={joinRequest.fieldErrors.inviteCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        inputStyle={styles.inviteCode}
        onChangeText={setInviteCode}
        onSubmitEditing={() => displayNameRef.current.focus()}
      />
      <DisplayNameField
        ref={displayNameRef}
        value={displayName}
        error={joinRequest.fieldErrors.displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={submitForm}
      />
      <FormErrorNotice action={joinRequest} />
      <Button label="Ask to join" busy={joinRequest.isBusy} onPress={submitForm} />
      {canCreateWorkspace && (
        <SwitchFormButton label="Set up a dealership instead" routeName={ROUTES.workspaceSetup} />
      )}
    </OnboardingLayout>
  );
};

const styles = StyleSheet.create({
  inviteCode: { ...FONTS.bold, fontSize: FONT_SIZES.xl, letterSpacing: 4, textAlign: 'center' },
});

export default JoinScreen;
