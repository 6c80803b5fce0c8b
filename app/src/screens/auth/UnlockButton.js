import Button from '../../components/buttons/Button.js';
import { useServices } from '../../context/SyncProvider.js';
import { useAsyncResult } from '../../hooks/useAsyncResult.js';
import { useSessionActions } from '../../hooks/useSession.js';

/** Shows the biometric prompt again, after it was cancelled at launch. */
const UnlockButton = () => {
  const { unlock } = useSessionActions();
  const { data: method } = useAsyncResult(useServices().biometrics.getMethod);
  if (!method) return null;

  return (
    <Button
      label={`Unlock with ${method.name}`}
      icon={method.icon}
      variant="outline"
      onPress={unlock}
    />
  );
};

export default UnlockButton;
