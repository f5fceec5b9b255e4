// Tells the notification service what is on screen, shows its toasts, and opens the target of a notification.
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountClient, useOverlayStore } from '../context/AccountContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { EventNotification } from '../types/notifications';
import type { ToastRequest } from '../types/overlays';
import type { ChatRouteParams } from '../types/routes';

export function NotificationRouter(): null {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { notifications } = useAccountClient();
  const overlayStore = useOverlayStore();
  const navigation = useAppNavigation();
  const root = use(NavigationContainerRefContext)!;

  useEffect(() => {
    function reportView(): void {
      const route = root.isReady() ? root.getCurrentRoute() : undefined;
      const params = route?.name === 'Conversation' ? (route.params as ChatRouteParams['Conversation']) : undefined;
      const isContactListOpen = route?.name === 'Contacts';
      notifications.setView({ t, language, openConversationId: params?.conversationId, isContactListOpen });
    }
    reportView();
    return root.addListener('state', reportView);
  }, [root, notifications, t, language]);

  useEffect(() => {
    let toastRequest: ToastRequest | undefined;
    function openTarget({ kind, conversationId }: EventNotification): void {
      if (kind === 'contactRequest') navigation.openTab('Contacts');
      else navigation.openDetail('Conversation', { conversationId });
    }
    return notifications.store.subscribe(({ toast, openedNotification }, previousState) => {
      if (openedNotification && openedNotification !== previousState.openedNotification) openTarget(openedNotification);
      if (toast === previousState.toast) return;
      if (toast) {
        const icon = toast.kind === 'message' ? 'chatbubble' : 'person-add';
        toastRequest = { title: toast.title, body: toast.body, icon, onPress: () => openTarget(toast) };
        overlayStore.setState({ toast: toastRequest });
      } else if (overlayStore.getState().toast === toastRequest) {
        overlayStore.setState({ toast: null });
      }
    });
  }, [notifications, navigation, overlayStore]);

  return null;
}
