// Runs the desktop app's keyboard shortcuts.
import { useEffect, useEffectEvent } from 'react';
import { createLazyComponent } from '../components/common/createLazyComponent';
import { findAppCommand, type AppCommand } from '../config/appShortcuts';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useAppNavigation, useOpenDetail } from '../hooks/useAppNavigation';
import { useOverlays } from '../hooks/useOverlays';
import { loadSettingsViews } from './routes/settingsRoutes';

const ShortcutList = createLazyComponent(async () => (await loadSettingsViews()).ShortcutList);

function focusSearchField(): void {
  const fields = document.querySelectorAll<HTMLElement>('input[enterkeyhint=search]');
  [...fields].find((field) => field.checkVisibility({ visibilityProperty: true }))?.focus();
}

export function KeyboardShortcuts(): null {
  const { t } = useAppTranslation();
  const { chatList } = useAccountClient().messaging;
  const { openTab, openDetail } = useAppNavigation();
  const { openSheet } = useOverlays();
  const openConversationId = useOpenDetail()?.params?.conversationId;

  function openAdjacentChat(offset: number): void {
    const { listedChats } = chatList.getState();
    const index = listedChats.findIndex(({ id }) => id === openConversationId);
    const chat = listedChats[index === -1 ? 0 : index + offset];
    if (chat) openDetail('Conversation', { conversationId: chat.id });
  }

  function runCommand(command: AppCommand): void {
    switch (command) {
      case 'help':
        return openSheet({ title: t('settings.shortcuts.title'), renderContent: () => <ShortcutList /> });
      case 'previousChat':
        return openAdjacentChat(-1);
      case 'nextChat':
        return openAdjacentChat(1);
      case 'search':
        openTab('Chats');
        return void requestAnimationFrame(focusSearchField);
      default:
        return openTab(command);
    }
  }

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const command = findAppCommand(event, navigator.userAgent);
    if (!command || document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    runCommand(command);
  });

  useEffect(() => {
    const abortController = new AbortController();
    // Captures, because react-native-web stops the key events of a text input from bubbling.
    window.addEventListener('keydown', (event) => handleKeyDown(event), {
      capture: true,
      signal: abortController.signal,
    });
    return () => abortController.abort();
  }, []);

  return null;
}
