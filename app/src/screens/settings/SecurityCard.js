import Card from '../../components/display/Card.js';
import { useDeviceSettings } from '../../hooks/useDeviceSettings.js';
import SavingSwitchRow from './SavingSwitchRow.js';

const SecurityCard = () => {
  const { settings, biometricMethod, setBiometricEnabled } = useDeviceSettings();
  if (!biometricMethod) return null;

  return (
    <Card title="Security">
      <SavingSwitchRow
        icon={biometricMethod.icon}
        title="Biometric unlock"
        subtitle={`Ask for ${biometricMethod.name} when Keyrail starts`}
        value={settings.biometricEnabled}
        onSave={setBiometricEnabled}
      />
    </Card>
  );
};

export default SecurityCard;
