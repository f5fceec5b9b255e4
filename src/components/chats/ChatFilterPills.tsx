// Selects which chats the list shows. Archived appears once a chat is archived.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { isChatUnread, type ChatFilter } from '../../domain/conversation/conversationRules';
import { CountBadge } from '../common/CountBadge';
import { BADGE_OVERFLOW, PillRow, TogglePill } from '../common/TogglePill';

const CHAT_FILTERS: ChatFilter[] = ['all', 'unread', 'groups', 'archived'];

export function ChatFilterPills({
  selectedFilter,
  onSelect,
}: {
  selectedFilter: ChatFilter;
  onSelect(filter: ChatFilter): void;
}): ReactNode {
  const { t } = useAppTranslation();
  const { hasChats, hasArchive, archivedUnreadCount } = useStore(
    useAccountClient().messaging.chatList,
    useShallow(({ listedChats }) => {
      const archivedChats = listedChats.filter(({ isArchived }) => isArchived);
      return {
        hasChats: listedChats.length > 0,
        hasArchive: archivedChats.length > 0,
        archivedUnreadCount: archivedChats.filter(isChatUnread).length,
      };
    }),
  );
  if (!hasChats) return null;
  return (
    <PillRow>
      {CHAT_FILTERS.filter((filter) => filter !== 'archived' || hasArchive || filter === selectedFilter).map(
        (filter) => (
          <TogglePill
            key={filter}
            label={t(`chats.filters.${filter}`)}
            isSelected={filter === selectedFilter}
            onPress={() => onSelect(filter)}
          >
            {filter === 'archived' && archivedUnreadCount > 0 && (
              <CountBadge count={archivedUnreadCount} fill="muted" style={styles.badge} />
            )}
          </TogglePill>
        ),
      )}
    </PillRow>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -BADGE_OVERFLOW, right: -3 } });
