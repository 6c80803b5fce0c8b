import Button from '../../components/buttons/Button.js';
import AuthLayout from '../../components/layout/AuthLayout.js';
import { useServices } from '../../context/SyncProvider.js';

/** Shown behind the system's biometric prompt. */
const LockScreen = () => {
  const { sessionLock } = useServices();

  return (
    <AuthLayout title="Keyrail is locked" subtitle="Confirm it’s you to see your stock.">
      <Button label="Use email instead" variant="outline" onPress={sessionLock.cancelAttempt} />
    </AuthLayout>
  );
};

export default LockScreen;
