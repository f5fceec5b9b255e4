// One of the user's groups in Contacts, where it stays after its chat is deleted locally.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Chat } from '../../domain/conversation/conversation';
import { useChatOpener } from '../../hooks/useChatOpener';
import { PressableCard } from '../common/PressableCard';
import { getChatAvatarSubject } from '../common/ProfileAvatar';
import { ProfileSummary } from '../common/ProfileSummary';
import { ThemedIcon } from '../common/ThemedIcon';

export function GroupRow({ chat }: { chat: Chat }): ReactNode {
  const { t } = useAppTranslation();
  const openerProps = useChatOpener(chat.id);
  return (
    <PressableCard {...openerProps} testID="group-row">
      <ProfileSummary
        profile={getChatAvatarSubject(chat)}
        detail={t('groups.memberCount', { count: chat.memberCount })}
      >
        <ThemedIcon name="chatbubbles-outline" tone="accent" />
      </ProfileSummary>
    </PressableCard>
  );
}
