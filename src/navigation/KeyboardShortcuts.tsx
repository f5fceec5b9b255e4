// The desktop app's shortcuts that work on every screen.
import { createLazyComponent } from '../components/common/createLazyComponent';
import { handleListKey, SEARCH_FIELD_SELECTOR } from '../components/common/listKeyboard';
import { findVisibleElements } from '../components/common/screenFocus';
import { useAccountClient, useNavigationStore } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { Chat } from '../domain/conversation/conversation';
import { isChatUnread } from '../domain/conversation/conversationRules';
import { getCurrentStack, TAB_NAMES } from '../domain/navigation/appLocation';
import { findTopModal, useAppCommands } from '../hooks/useAppCommands';
import { getOpenDetail, useAppNavigation } from '../hooks/useAppNavigation';
import { useOverlays } from '../hooks/useOverlays';
import { useWindowEvent } from '../hooks/useWindowEvent';
import { loadSettingsViews } from './routes/settingsRoutes';

const ShortcutList = createLazyComponent(async () => (await loadSettingsViews()).ShortcutList);

function selectSearchField(): void {
  const [field] = findVisibleElements<HTMLInputElement>(SEARCH_FIELD_SELECTOR);
  field?.focus();
  field?.select();
}

export function KeyboardShortcuts(): null {
  const { t } = useAppTranslation();
  const { chatList } = useAccountClient().messaging;
  const store = useNavigationStore();
  const { openTab, goBack } = useAppNavigation();
  const { openSheet } = useOverlays();

  /** `openIndex` is -1 if no listed chat is open. */
  function openListedChat(selectChat: (chats: Chat[], openIndex: number) => Chat | undefined): void {
    const listedChats = chatList.getState().listedChats.filter(({ isArchived }) => !isArchived);
    const openId = getOpenDetail(getCurrentStack(store.getState().location))?.params?.conversationId;
    const openIndex = listedChats.findIndex(({ id }) => id === openId);
    const chat = selectChat(listedChats, openIndex);
    if (chat) openTab('Chats', [{ name: 'Conversation', params: { conversationId: chat.id } }]);
  }

  function openSearch(): void {
    const { location, paneCount } = store.getState();
    const stack = getCurrentStack(location);
    if (location.tab === 'Chats' && (paneCount > 1 || stack.length === 0)) return selectSearchField();
    if (paneCount === 1) openTab('Chats', []);
    else openTab('Chats', stack[0]?.name === 'Conversation' ? stack : undefined);
    requestAnimationFrame(selectSearchField);
  }

  useAppCommands({
    ...Object.fromEntries(TAB_NAMES.map((tab) => [tab, () => openTab(tab)])),
    search: openSearch,
    help: () => openSheet({ title: t('settings.shortcuts.title'), renderContent: () => <ShortcutList /> }),
    previousChat: () => openListedChat((chats, index) => chats[Math.max(0, index - 1)]),
    nextChat: () => openListedChat((chats, index) => chats[index + 1]),
    nextUnreadChat: () => openListedChat((chats, index) => [...chats.slice(index + 1), ...chats].find(isChatUnread)),
  });

  useWindowEvent('keydown', handleListKey);
  useWindowEvent('keydown', (event) => {
    if (event.key !== 'Escape' || event.repeat || event.isComposing || findTopModal()) return;
    // The focused control has the first claim on Escape.
    setTimeout(() => event.defaultPrevented || (getCurrentStack(store.getState().location).length > 1 && goBack()));
  });

  return null;
}
