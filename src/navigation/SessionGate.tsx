// Chooses between sign-in, Profile Setup and the signed-in app.
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { createLazyComponent } from '../components/common/createLazyComponent';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { AccountProvider, useAccountClient } from '../context/AccountContext';
import { useAppServices } from '../context/AppContext';
import { DateFormatProvider } from '../context/DateFormatContext';
import { formatInvitationUrl } from '../domain/invitation/invitationUrls';
import { OpenElsewhereScreen } from '../screens/OpenElsewhereScreen';
import { RootNavigator } from './RootNavigator';

/** Lets the first screen paint before the Firebase SDK is evaluated. A hidden window has no animation frames to wait for. */
const CONNECT_DELAY_MS = 50;

const EmailSignInScreen = createLazyComponent(
  async () => (await import('../screens/EmailSignInScreen')).EmailSignInScreen,
);
const ProfileSetupScreen = createLazyComponent(
  async () => (await import('../screens/ProfileSetupScreen')).ProfileSetupScreen,
);

function AccountGate(): ReactNode {
  const { session, pendingInvitation } = useAppServices();
  const hasProfile = useStore(useAccountClient().profile.store, (state) => state.user !== null);
  useEffect(() => {
    const timer = setTimeout(session.connectClient, CONNECT_DELAY_MS);
    return () => {
      clearTimeout(timer);
      // The URL can name one of this account's chats, so the next account must not inherit it.
      const hasSessionEnded = ['loading', 'signedOut'].includes(session.store.getState().status);
      const { token } = pendingInvitation.getState();
      if (hasSessionEnded && Platform.OS === 'web')
        window.history.replaceState(null, '', token ? formatInvitationUrl('/', token) : '/');
    };
  }, [session, pendingInvitation]);

  if (hasProfile)
    return (
      <DateFormatProvider>
        <RootNavigator />
      </DateFormatProvider>
    );
  return (
    <>
      <ProfileSetupScreen />
      <OverlayHost />
    </>
  );
}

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
      return (
        <AccountProvider key={state.client.deviceId} client={state.client}>
          <AccountGate />
        </AccountProvider>
      );
  }
}
