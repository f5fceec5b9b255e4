// Keeps the recently opened conversations, and one that is likely to be opened, mounted on desktop.
import { NavigationProvider } from '@react-navigation/native';
import { memo, startTransition, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { LocalStateGate } from '../components/common/LocalStateGate';
import { useAccountClient } from '../context/AccountContext';
import { ScreenEvictionContext } from '../context/ScreenCacheContext';
import { ConversationView } from '../screens/ConversationScreen';
import type { ChatRouteParams } from '../types/routes';

const MAX_RECENT_COUNT = 4;
/** The top chat is mounted after the start-up work. */
const TOP_CHAT_DELAY_MS = 700;
const IS_ENABLED = Platform.OS === 'web';

export interface ScreenDescriptor extends Omit<Parameters<typeof NavigationProvider>[0], 'children'> {
  render(): ReactNode;
}

export interface MountedScreen {
  key: string;
  /** Absent while the screen is closed. */
  descriptor?: ScreenDescriptor;
  element: ReactNode;
}

interface ConversationCache {
  screens: MountedScreen[];
  prerenderConversation(conversationId: string): void;
}

interface CachedConversationProps {
  conversationId: string;
  routeKey: string | undefined;
  navigation: ScreenDescriptor['navigation'];
  onEvict(conversationId: string): void;
}

const CachedConversation = memo(function CachedConversation(props: CachedConversationProps): ReactNode {
  const { conversationId, routeKey, navigation, onEvict } = props;
  const evictScreen = useCallback(() => onEvict(conversationId), [onEvict, conversationId]);
  const route = { key: routeKey ?? conversationId, name: 'Conversation', params: { conversationId } };
  return (
    <NavigationProvider route={route} navigation={navigation}>
      <ScreenEvictionContext value={routeKey ? null : evictScreen}>
        <LocalStateGate>
          <ConversationView conversationId={conversationId} />
        </LocalStateGate>
      </ScreenEvictionContext>
    </NavigationProvider>
  );
});

function getCacheableId(descriptor: ScreenDescriptor | undefined): string | undefined {
  if (!IS_ENABLED || descriptor?.route.name !== 'Conversation') return undefined;
  const { conversationId, messageId } = descriptor.route.params as ChatRouteParams['Conversation'];
  return messageId ? undefined : conversationId;
}

/** `details` are the screens above `tabs`, from the bottom. */
export function useConversationCache(tabs: ScreenDescriptor, details: ScreenDescriptor[]): ConversationCache {
  const { chatList } = useAccountClient().messaging;
  const [recentIds, setRecentIds] = useState<string[]>([]);
  const [prerenderedId, setPrerenderedId] = useState<string>();
  const openId = getCacheableId(details[0]);
  if (openId && recentIds[0] !== openId) setRecentIds([...new Set([openId, ...recentIds])].slice(0, MAX_RECENT_COUNT));

  const evictConversation = useCallback((conversationId: string) => {
    setRecentIds((ids) => ids.filter((id) => id !== conversationId));
    setPrerenderedId((id) => (id === conversationId ? undefined : id));
  }, []);
  const prerenderConversation = useCallback((conversationId: string | undefined) => {
    if (IS_ENABLED) startTransition(() => setPrerenderedId(conversationId));
  }, []);

  const [wasUsed, setWasUsed] = useState(false);
  if (!wasUsed && (openId ?? prerenderedId)) setWasUsed(true);
  useEffect(() => {
    if (wasUsed || !IS_ENABLED) return;
    const timer = setTimeout(() => prerenderConversation(chatList.getState().listedChats[0]?.id), TOP_CHAT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [wasUsed, chatList, prerenderConversation]);

  // Sorted, because an element that moves in the DOM loses its layout and its scroll position.
  const cachedIds = [...new Set(recentIds.concat(prerenderedId ?? []))].sort();
  const cachedScreens = cachedIds.map((id) => {
    const descriptor = id === openId ? details[0] : undefined;
    const element = (
      <CachedConversation
        conversationId={id}
        routeKey={descriptor?.route.key}
        navigation={(descriptor ?? tabs).navigation}
        onEvict={evictConversation}
      />
    );
    return { key: id, descriptor, element };
  });
  const otherScreens = details
    .slice(openId ? 1 : 0)
    .map((descriptor) => ({ key: descriptor.route.key, descriptor, element: descriptor.render() }));
  return { screens: [...cachedScreens, ...otherScreens], prerenderConversation };
}
