import IconTile from '@keyrail/app/src/components/display/IconTile.js';
import ConfirmDialog from '@keyrail/app/src/components/overlays/ConfirmDialog.js';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

let openPrompt = null;

/** The biometrics service for a browser. It needs a mounted BiometricPrompt. */
export const browserBiometrics = {
  getMethod: async () => ({ name: 'fingerprint', icon: 'fingerprint' }),
  authenticate: (texts) => new Promise((resolve) => openPrompt({ ...texts, resolve })),
};

/** Stands in for the system's biometric prompt. */
const BiometricPrompt = () => {
  const [prompt, setPrompt] = useState(null);

  useEffect(() => {
    openPrompt = setPrompt;
  }, []);

  if (!prompt) return null;

  const closePrompt = (isAuthenticated) => {
    setPrompt(null);
    prompt.resolve(isAuthenticated);
  };

  return (
    <ConfirmDialog
      title={prompt.promptMessage}
      subtitle="Development stand-in for the phone’s prompt"
      confirmLabel="Touch the sensor"
      cancelLabel={prompt.cancelLabel}
      onConfirm={() => closePrompt(true)}
      onCancel={() => closePrompt(false)}
    >
      <View style={styles.sensor}>
        <IconTile icon="fingerprint" tone="rose" size={88} />
      </View>
    </ConfirmDialog>
  );
};

const styles = StyleSheet.create({
  sensor: { alignItems: 'center' },
});

export default BiometricPrompt;
