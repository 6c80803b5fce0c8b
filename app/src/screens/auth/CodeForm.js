import { SIGN_IN_CODE_LENGTH } from '@keyrail/domain/constants';
import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { codeVerificationSchema } from '@keyrail/domain/schemas/requests';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/buttons/Button.js';
import TextField from '../../components/inputs/TextField.js';
import Row from '../../components/layout/Row.js';
import { FONTS, FONT_SIZES, SPACING } from '../../constants/theme.js';
import { useAction } from '../../hooks/useAction.js';
import { useSessionActions } from '../../hooks/useSession.js';
import { showErrorToast, showToast } from '../../utils/toast.js';

const CodeForm = ({ email, onChangeEmail }) => {
  const { requestCode, verifyCode } = useSessionActions();
  const [code, setCode] = useState('');

  const verification = useAction(async (enteredCode) => {
    parseInput(codeVerificationSchema, { email, code: enteredCode });
    await verifyCode(email, enteredCode);
  });

  const resending = useAction(
    async () => {
      await requestCode(email);
      setCode('');
      verification.clearError();
      showToast('A new code is on its way');
    },
    { onError: showErrorToast },
  );

  // A complete code submits itself. maxLength would truncate a pasted code that contains spaces.
  const handleChangeText = (text) => {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits !== code && digits.length === SIGN_IN_CODE_LENGTH) verification.run(digits);
  };

  return (
    <>
      <TextField
        label="Sign-in code"
        hint="It works once, for 10 minutes."
        value={code}
        error={verification.error?.message}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
        onChangeText={handleChangeText}
        onSubmitEditing={() => verification.run(code)}
      />
      <Button label="Sign in" busy={verification.isBusy} onPress={() => verification.run(code)} />
      <Row wrap gap={0} style={styles.links}>
        <Button
          label="Resend code"
          variant="text"
          size="small"
          busy={resending.isBusy}
          onPress={resending.run}
        />
        <Button label="Change email" variant="text" size="small" onPress={onChangeEmail} />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  code: { ...FONTS.bold, fontSize: FONT_SIZES.xxl, letterSpacing: SPACING.sm, textAlign: 'center' },
  links: { justifyContent: 'space-around' },
});

export default CodeForm;
