// Sign-in: an e-mail address, then the code that was sent to it.
import type { ReactNode } from 'react';
import { CodeStep } from '../components/auth/CodeStep';
import { EmailStep } from '../components/auth/EmailStep';
import { useCodeRequest } from '../hooks/useCodeRequest';

export function EmailSignInScreen(): ReactNode {
  const controls = useCodeRequest('signIn');
  if (!controls) return null;
  const { email, sentCode } = controls.request;
  return sentCode ? (
    <CodeStep {...controls} sentCode={sentCode} />
  ) : (
    <EmailStep initialEmail={email} onSubmit={controls.requestCode} />
  );
}
