// The chat's avatar and name in the header.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { isDeletedProfile } from '../../domain/account/contactLinks';
import type { Chat } from '../../domain/conversation/conversation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePeerTyping } from '../../hooks/usePeerTyping';
import { getChatTitle } from '../../i18n/profileText';
import { PlainView } from '../common/plainElements';
import { PressableSurface } from '../common/PressableSurface';
import { getChatAvatarSubject, ProfileAvatar } from '../common/ProfileAvatar';
import { ThemedText } from '../common/ThemedText';

function Subtitle({ chat }: { chat: Chat }): ReactNode {
  const { t } = useAppTranslation();
  const isPeerTyping = usePeerTyping(chat);
  const subtitle = chat.peer ? `@${chat.peer.handle}` : t('groups.memberCount', { count: chat.memberCount });
  return (
    <ThemedText variant="detail" tone={isPeerTyping ? 'accent' : 'secondary'} numberOfLines={1}>
      {isPeerTyping ? t('messages.typing') : subtitle}
    </ThemedText>
  );
}

export function ConversationTitle({ chat }: { chat: Chat }): ReactNode {
  const { t } = useAppTranslation();
  const { pushDetail } = useAppNavigation();
  const infoTitle = t(chat.kind === 'group' ? 'groups.infoTitle' : 'contacts.infoTitle');
  return (
    <PressableSurface
      aria-label={`${getChatTitle(chat, t)}, ${infoTitle}`}
      onPress={() => pushDetail('ChatInfo', { conversationId: chat.id })}
      style={styles.title}
    >
      <ProfileAvatar profile={getChatAvatarSubject(chat)} size={40} />
      <PlainView style={styles.text}>
        <ThemedText variant="strong" numberOfLines={1}>
          {getChatTitle(chat, t)}
        </ThemedText>
        {chat.isMember && !isDeletedProfile(chat.peer) && <Subtitle chat={chat} />}
      </PlainView>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 4,
    borderRadius: CORNER_RADIUS.control,
  },
  text: { flex: 1 },
});
