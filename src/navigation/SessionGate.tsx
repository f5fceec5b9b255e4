// Chooses between sign-in and the signed-in app.
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { createLazyComponent } from '../components/common/createLazyComponent';
import { useAppServices } from '../context/AppContext';
import { EmailSignInScreen } from '../screens/EmailSignInScreen';
import { OpenElsewhereScreen } from '../screens/OpenElsewhereScreen';

/** The sign-in form does not wait for its download. */
export const SignedInApp = createLazyComponent(async () => (await import('./SignedInApp')).SignedInApp);

export function SessionGate(): ReactNode {
  const state = useStore(useAppServices().session.store);
  switch (state.status) {
    case 'loading':
      return null;
    case 'failed':
      throw state.error;
    case 'openElsewhere':
      return <OpenElsewhereScreen />;
    case 'signedOut':
      return <EmailSignInScreen />;
    case 'signedIn':
      return <SignedInApp key={state.client.deviceId} client={state.client} />;
  }
}
