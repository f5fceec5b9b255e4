// What a signed-in account shows: Profile Setup, then the navigator.
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { AccountProvider, useAccountClient } from '../context/AccountContext';
import { useAppServices } from '../context/AppContext';
import { DateFormatProvider } from '../context/DateFormatContext';
import { formatInvitationUrl } from '../domain/invitation/invitationUrls';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import type { AccountClient } from '../services/account/accountClient';
import { RootNavigator } from './RootNavigator';

function ProfileGate(): ReactNode {
  const { session, pendingInvitation } = useAppServices();
  const hasProfile = useStore(useAccountClient().profile.store, (state) => state.user !== null);
  useEffect(() => {
    // A later task, so that the first screen is mounted before the Firebase SDK is evaluated.
    const timer = setTimeout(session.connectClient);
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

export function SignedInApp({ client }: { client: AccountClient }): ReactNode {
  return (
    <AccountProvider client={client}>
      <ProfileGate />
    </AccountProvider>
  );
}
