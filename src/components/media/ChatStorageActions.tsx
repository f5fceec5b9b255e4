// One chat's sheet on the Storage screen: what it shares with other chats, what stays, and what each action frees.
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { sumBytes } from '../../domain/media/storedMedia';
import { useStorageUsage } from '../../hooks/useStorageUsage';
import { formatByteSize } from '../../i18n/byteSizeText';
import { getChatTitle } from '../../i18n/profileText';
import type { MediaLibrary } from '../../services/media/mediaLibrary';
import type { StorageUsage } from '../../types/media';
import { InlineBanner } from '../common/InlineBanner';
import { ScrollColumn } from '../common/ScrollColumn';
import { ClearActionRow } from './ClearActionRow';

interface ChatStorageActionsProps {
  library: MediaLibrary;
  conversationId: string;
  initialUsage: StorageUsage;
  onClose(): void;
}

export function ChatStorageActions({
  library,
  conversationId,
  initialUsage,
  onClose,
}: ChatStorageActionsProps): ReactNode {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  const { usage = initialUsage } = useStorageUsage();
  const { clearableMediaBytes = 0, clearableHistoryBytes = 0 } =
    usage.chats.find((chat) => chat.conversationId === conversationId) ?? {};
  const media = usage.media.filter(({ conversationIds }) => conversationIds.includes(conversationId));
  const sharedMedia = media.filter(
    ({ conversationIds, retentionReason }) => conversationIds.length > 1 && !retentionReason,
  );
  const retainedBytes = sumBytes(media.filter(({ retentionReason }) => retentionReason));
  const names = uniq(sharedMedia.flatMap(({ conversationIds }) => conversationIds))
    .flatMap((id) => (id !== conversationId && messaging.chatList.getState().chats.get(id)) || [])
    .map((chat) => getChatTitle(chat, t))
    .join(t('groups.nameSeparator'));

  return (
    <ScrollColumn>
      {sharedMedia.length > 0 && (
        <InlineBanner
          hasMargin={false}
          icon="copy-outline"
          text={t('media.storage.sharedNotice', { size: formatByteSize(sumBytes(sharedMedia), t), names })}
        />
      )}
      {retainedBytes > 0 && (
        <InlineBanner
          hasMargin={false}
          icon="lock-closed-outline"
          text={t('media.storage.retainedNotice', { size: formatByteSize(retainedBytes, t) })}
        />
      )}
      <ClearActionRow
        action="media"
        bytes={clearableMediaBytes}
        onPress={onClose}
        onConfirm={() => library.clearMedia([conversationId])}
      />
      {sharedMedia.length > 0 && (
        <ClearActionRow
          action="shared"
          bytes={clearableMediaBytes + sumBytes(sharedMedia)}
          onPress={onClose}
          onConfirm={() => library.clearMedia([conversationId], true)}
        />
      )}
      <ClearActionRow
        action="history"
        bytes={clearableHistoryBytes}
        onPress={onClose}
        onConfirm={() => messaging.clearHistory(conversationId)}
      />
    </ScrollColumn>
  );
}
