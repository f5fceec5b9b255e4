// Shows the unread count in the desktop window's title.
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useAccountClient } from '../context/AccountContext';

export function WindowTitle({ appName }: { appName: string }): ReactNode {
  const unreadCount = useStore(useAccountClient().messaging.chatList, (state) => state.unreadCount);
  return Platform.OS === 'web' && <title>{unreadCount > 0 ? `(${unreadCount}) ${appName}` : appName}</title>;
}
