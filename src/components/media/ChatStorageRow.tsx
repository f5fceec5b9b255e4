// A chat and its size on the Storage screen.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { useChat } from '../../hooks/useChat';
import { formatByteSize } from '../../i18n/byteSizeText';
import { getChatTitle } from '../../i18n/profileText';
import type { ChatUsage } from '../../types/media';
import { GlassCard } from '../common/GlassCard';
import { IconCircle } from '../common/IconCircle';
import { PressableCard } from '../common/PressableCard';
import { getChatAvatarSubject, ProfileAvatar } from '../common/ProfileAvatar';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

const AVATAR_SIZE = 40;

function SizeLabel({ title, bytes }: { title: string; bytes: number }): ReactNode {
  const { t } = useAppTranslation();
  return (
    <>
      <ThemedText variant="label" numberOfLines={2} style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText variant="label" tone="secondary">
        {formatByteSize(bytes, t)}
      </ThemedText>
    </>
  );
}

export function ChatStorageRow({ usage, onPress }: { usage: ChatUsage; onPress(title: string): void }): ReactNode {
  const { t } = useAppTranslation();
  const chat = useChat(usage.conversationId) ?? { id: usage.conversationId, title: t('chats.unknownUser'), peer: null };
  const title = getChatTitle(chat, t);
  return (
    <PressableCard testID="storage-chat-row" onPress={() => onPress(title)} style={styles.row}>
      <ProfileAvatar profile={getChatAvatarSubject(chat)} size={AVATAR_SIZE} />
      <SizeLabel title={title} bytes={usage.bytes} />
      <ThemedIcon name="chevron-forward" size={16} />
    </PressableCard>
  );
}

/** What belongs to no chat, so that the list adds up to the total. */
export function OtherStorageRow({ bytes }: { bytes: number }): ReactNode {
  const { t } = useAppTranslation();
  return (
    <GlassCard accessible style={[styles.row, styles.otherRow]}>
      <IconCircle icon="bookmark" size={AVATAR_SIZE} />
      <SizeLabel title={t('media.storage.other')} bytes={bytes} />
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  otherRow: { paddingVertical: 10, paddingRight: 42 },
  title: { flex: 1 },
});
