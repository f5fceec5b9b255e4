// Reports the visible screens to the notification service, shows its toasts, and opens the target of a notification.
import { useEffect } from 'react';
import { useAccountClient, useNavigationStore, useOverlayStore } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { getVisibleConversationId, listVisibleScreenIds } from '../stores/navigationStore';
import type { EventNotification } from '../types/notifications';
import type { ToastRequest } from '../types/overlays';

export function NotificationRouter(): null {
  const { t, i18n } = useAppTranslation();
  const { language } = i18n;
  const { notifications, calls } = useAccountClient();
  const overlayStore = useOverlayStore();
  const navigation = useAppNavigation();
  const navigationStore = useNavigationStore();

  useEffect(() => {
    function reportView(): void {
      const state = navigationStore.getState();
      const isContactListOpen = listVisibleScreenIds(state).includes('Contacts');
      notifications.setView({ t, language, openConversationId: getVisibleConversationId(state), isContactListOpen });
    }
    reportView();
    return navigationStore.subscribe(reportView);
  }, [navigationStore, notifications, t, language]);

  useEffect(() => {
    let toastRequest: ToastRequest | undefined;
    function openTarget({ kind, conversationId }: EventNotification): void {
      const { call, controls } = calls.store.getState();
      if (kind !== 'call' && call?.phase !== 'incoming') controls?.setMinimized(true);
      if (kind === 'contactRequest')
        navigation.openTab('Contacts', navigationStore.getState().paneCount > 1 ? undefined : []);
      else navigation.openTab('Chats', [{ name: 'Conversation', params: { conversationId } }]);
    }
    function openPendingTarget(): void {
      const notification = notifications.takeOpenedNotification();
      if (notification) openTarget(notification);
    }
    // On Android, the notification can be what mounted the interface of a running account.
    openPendingTarget();
    return notifications.store.subscribe(({ toast }, previousState) => {
      openPendingTarget();
      if (toast === previousState.toast) return;
      // An edit changes a toast that is showing, and does not reopen one that has closed.
      if (toast?.eventId === previousState.toast?.eventId && overlayStore.getState().toast !== toastRequest) return;
      if (toast) {
        const icon = toast.kind === 'message' ? 'chatbubble' : 'person-add';
        toastRequest = { title: toast.title, body: toast.body, icon, onPress: () => openTarget(toast) };
        overlayStore.setState({ toast: toastRequest });
      } else if (overlayStore.getState().toast === toastRequest) {
        overlayStore.setState({ toast: null });
      }
    });
  }, [notifications, calls, navigation, navigationStore, overlayStore]);

  return null;
}
