// Follows the phone's links and Android's back action.
import { useEffect } from 'react';
import { BackHandler, Linking } from 'react-native';
import { useNavigationStore } from '../context/AccountContext';
import { useAppServices } from '../context/AppContext';
import { parseInvitationToken } from '../domain/invitation/invitationUrls';
import { getCurrentStack, ROOT_LOCATION } from '../domain/navigation/appLocation';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { AppLocation } from '../types/routes';
import { parsePath } from './linking';

const LINK_PREFIX = /^(tern:\/\/|https:\/\/[^/]+)/;

/** The link that started the app is known only asynchronously, so `SystemNavigation` opens it. */
export const readInitialLocation: (deviceId: string) => AppLocation = () => ROOT_LOCATION;

export function SystemNavigation(): null {
  const store = useNavigationStore();
  const { pendingInvitation } = useAppServices();
  const { openTab, goBack } = useAppNavigation();

  useEffect(() => {
    function openLink(url: string | null): void {
      // On Android, a link can start a new activity in a running app, which raises no `url` event.
      const token = url && parseInvitationToken(url);
      if (token) return pendingInvitation.setState({ token });
      const location = url && parsePath(url.replace(LINK_PREFIX, ''));
      if (location) openTab(location.tab, getCurrentStack(location));
    }
    function handleBackPress(): boolean {
      const { location } = store.getState();
      if (getCurrentStack(location).length > 0) goBack();
      else if (location.tab !== 'Chats') openTab('Chats');
      // The navigator's own handler would close a screen of another tab.
      else BackHandler.exitApp();
      return true;
    }
    void Linking.getInitialURL().then(openLink);
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => openLink(url)),
      BackHandler.addEventListener('hardwareBackPress', handleBackPress),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [store, pendingInvitation, openTab, goBack]);

  return null;
}
