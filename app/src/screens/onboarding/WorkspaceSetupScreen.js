import { useRef, useState } from 'react';

import LogoField from '../../components/brand/LogoField.js';
import Button from '../../components/buttons/Button.js';
import FormErrorNotice from '../../components/feedback/FormErrorNotice.js';
import TextField from '../../components/inputs/TextField.js';
import { ROUTES } from '../../constants/routes.js';
import { useSession } from '../../hooks/useSession.js';
import DisplayNameField from './DisplayNameField.js';
import OnboardingLayout from './OnboardingLayout.js';
import SwitchFormButton from './SwitchFormButton.js';
import { useWorkspaceSetup } from './useOnboardingActions.js';

const WorkspaceSetupScreen = () => {
  const { canJoinWorkspace } = useSession();
  const [name, setName] = useState('');
  const [displayName, setDisplayName] = useState('');
  const [logo, setLogo] = useState(null);
  const displayNameRef = useRef(null);
  const setup = useWorkspaceSetup();
  const submitForm = () => setup.run({ name, displayName, logo });

  return (
    <OnboardingLayout title="Set up your dealership" subtitle="You’ll be its first admin.">
      <TextField
        label="Dealership name"
        placeholder="The name over the door"
        value={name}
        error={setup.fieldErrors.name}
        autoCapitalize="words"
        autoComplete="organization"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={() => displayNameRef.current.focus()}
      />
      <DisplayNameField
        ref={displayNameRef}
        value={displayName}
        error={setup.fieldErrors.displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={submitForm}
      />
      <LogoField source={logo?.source} workspaceName={name} onChange={setLogo} />
      <FormErrorNotice action={setup} />
      <Button label="Create dealership" busy={setup.isBusy} onPress={submitForm} />
      {canJoinWorkspace && (
        <SwitchFormButton label="I have an invite code" routeName={ROUTES.join} />
      )}
    </OnboardingLayout>
  );
};

export default WorkspaceSetupScreen;
