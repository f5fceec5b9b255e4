// Sign-in: an e-mail address, then the code that was sent to it.
import { useState, type ReactNode } from 'react';
import { CodeStep } from '../components/auth/CodeStep';
import { EmailStep } from '../components/auth/EmailStep';

export function EmailSignInScreen(): ReactNode {
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={(sentEmail) => setStep({ email: sentEmail, isCodeSent: true })} />
  );
}
