import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { codeRequestSchema } from '@keyrail/domain/schemas/requests';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Text from '../../components/base/Text.js';
import Button from '../../components/buttons/Button.js';
import TextField from '../../components/inputs/TextField.js';
import { useAction } from '../../hooks/useAction.js';
import { useSessionActions } from '../../hooks/useSession.js';

const EmailForm = ({ initialEmail, onCodeSent }) => {
  const { requestCode } = useSessionActions();
  const [emailText, setEmailText] = useState(initialEmail);

  const submission = useAction(async () => {
    const { email } = parseInput(codeRequestSchema, { email: emailText });
    await requestCode(email);
    onCodeSent(email);
  });

  return (
    <>
      <TextField
        label="Work email"
        placeholder="you@dealership.co.uk"
        value={emailText}
        error={submission.error?.message}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={setEmailText}
        onSubmitEditing={submission.run}
      />
      <Button label="Email me a code" busy={submission.isBusy} onPress={submission.run} />
      <Text variant="detail" style={styles.note}>
        No password needed.
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});

export default EmailForm;
