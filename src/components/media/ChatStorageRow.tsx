// A chat and its size on the Storage screen.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { useChat } from '../../hooks/useChat';
import { formatByteSize } from '../../i18n/byteSizeText';
import { getChatTitle } from '../../i18n/profileText';
import type { ChatUsage } from '../../types/media';
import type { IconName } from '../../types/overlays';
import { CheckMark } from '../common/CheckMark';
import { GlassCard } from '../common/GlassCard';
import { IconCircle } from '../common/IconCircle';
import { PlainView } from '../common/plainElements';
import { PressableCard } from '../common/PressableCard';
import { getChatAvatarSubject, ProfileAvatar } from '../common/ProfileAvatar';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { useIsNarrowWindow } from '../common/useTextScale';

const AVATAR_SIZE = 40;

export function SizeLabel({
  title,
  details = [],
  bytes,
}: {
  title: string;
  details?: string[];
  bytes: number;
}): ReactNode {
  const { t } = useAppTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const size = (
    <ThemedText variant="label" tone="secondary">
      {formatByteSize(bytes, t)}
    </ThemedText>
  );
  return (
    <>
      <PlainView style={styles.title}>
        <ThemedText variant="label" numberOfLines={2}>
          {title}
        </ThemedText>
        {details.map((detail) => (
          <ThemedText key={detail} variant="detail" tone="secondary" numberOfLines={2}>
            {detail}
          </ThemedText>
        ))}
        {isNarrowWindow && size}
      </PlainView>
      {!isNarrowWindow && size}
    </>
  );
}

interface ChatStorageRowProps {
  usage: ChatUsage;
  /** `undefined` outside selection mode. */
  isChecked: boolean | undefined;
  onPress(title: string): void;
}

export function ChatStorageRow({ usage, isChecked, onPress }: ChatStorageRowProps): ReactNode {
  const { t } = useAppTranslation();
  const chat = useChat(usage.conversationId) ?? { id: usage.conversationId, title: t('chats.unknownUser'), peer: null };
  const title = getChatTitle(chat, t);
  const details =
    usage.sharedBytes > 0 ? [t('media.storage.sharedSize', { size: formatByteSize(usage.sharedBytes, t) })] : [];
  return (
    <PressableCard
      testID="storage-chat-row"
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      isSelected={isChecked}
      onPress={() => onPress(title)}
      style={styles.row}
    >
      <ProfileAvatar profile={getChatAvatarSubject(chat)} size={AVATAR_SIZE} />
      <SizeLabel title={title} details={details} bytes={usage.bytes} />
      {isChecked === undefined ? <ThemedIcon name="chevron-forward" size={16} /> : <CheckMark isChecked={isChecked} />}
    </PressableCard>
  );
}

/** What belongs to no single chat, so that the list adds up to the total. */
export function OtherStorageRow({ icon, title, bytes }: { icon: IconName; title: string; bytes: number }): ReactNode {
  return (
    <GlassCard accessible style={[styles.row, styles.otherRow]}>
      <IconCircle icon={icon} size={AVATAR_SIZE} />
      <SizeLabel title={title} bytes={bytes} />
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  otherRow: { paddingVertical: 10, paddingRight: 42 },
  title: { flex: 1 },
});
