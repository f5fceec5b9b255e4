// One of the user's groups in Contacts, where it stays after its chat is deleted locally.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Chat } from '../../domain/conversation/conversation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { PressableCard } from '../common/PressableCard';
import { getChatAvatarSubject } from '../common/ProfileAvatar';
import { ProfileSummary } from '../common/ProfileSummary';
import { ThemedIcon } from '../common/ThemedIcon';

export function GroupRow({ chat }: { chat: Chat }): ReactNode {
  const { t } = useAppTranslation();
  const { openDetail } = useAppNavigation();
  return (
    <PressableCard testID="group-row" onPress={() => openDetail('Conversation', { conversationId: chat.id })}>
      <ProfileSummary
        profile={getChatAvatarSubject(chat)}
        detail={t('groups.memberCount', { count: chat.memberCount })}
      >
        <ThemedIcon name="chatbubbles-outline" tone="accent" />
      </ProfileSummary>
    </PressableCard>
  );
}
