import { useContext, useState } from 'react';

import Notice from '../../components/feedback/Notice.js';
import AuthLayout from '../../components/layout/AuthLayout.js';
import { SignInExtrasContext } from '../../context/SignInExtrasContext.js';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { useSession } from '../../hooks/useSession.js';
import CodeForm from './CodeForm.js';
import EmailForm from './EmailForm.js';
import UnlockButton from './UnlockButton.js';

const SignInScreen = () => {
  const { hasExpired, canUnlock } = useSession();
  const extras = useContext(SignInExtrasContext);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const changeEmail = () => setIsCodeSent(false);
  useAndroidBack({ isEnabled: isCodeSent, onBack: changeEmail });

  const handleCodeSent = (normalizedEmail) => {
    setEmail(normalizedEmail);
    setIsCodeSent(true);
  };

  if (isCodeSent) {
    return (
      <AuthLayout title="Check your email" subtitle={`We sent a 6-digit code to ${email}`}>
        <CodeForm email={email} onChangeEmail={changeEmail} />
        {extras}
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title="Keyrail" subtitle="Every car, key and job in one place">
      {hasExpired && (
        <Notice message="You’ve been signed out. Sign in again, and any unsent work will be sent." />
      )}
      <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
      {canUnlock && <UnlockButton />}
      {extras}
    </AuthLayout>
  );
};

export default SignInScreen;
