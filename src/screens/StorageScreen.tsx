// What the account stores on this device, and the actions that free space.
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { ActionButton } from '../components/common/ActionButton';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { RowFrame, RowList } from '../components/common/RowList';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { SectionLabel } from '../components/common/SectionLabel';
import { ChatStorageRow, OtherStorageRow } from '../components/media/ChatStorageRow';
import { ClearActionRow } from '../components/media/ClearActionRow';
import { StorageSummary } from '../components/media/StorageSummary';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useOverlays } from '../hooks/useOverlays';
import { getErrorText } from '../i18n/translator';
import type { ChatUsage, StorageUsage } from '../types/media';

function StorageDetails(): ReactNode {
  const { t } = useAppTranslation();
  const { media, messaging } = useAccountClient();
  const { openSheet } = useOverlays();
  const [{ usage, error }, setResult] = useState<{ usage?: StorageUsage; error?: unknown }>({});

  const refreshUsage = useCallback(
    () =>
      media
        .loadLibrary()
        .then((library) => library.measureUsage())
        .then(
          (measuredUsage) => setResult({ usage: measuredUsage }),
          (measurementError: unknown) => setResult({ error: measurementError }),
        ),
    [media],
  );
  useEffect(() => void refreshUsage(), [refreshUsage]);

  function openChatActions(
    title: string,
    { conversationId, clearableMediaBytes, clearableHistoryBytes }: ChatUsage,
  ): void {
    openSheet({
      title,
      renderContent: (closeSheet) => (
        <ScrollColumn>
          <ClearActionRow
            action="media"
            bytes={clearableMediaBytes}
            onPress={closeSheet}
            onConfirm={async () => (await media.loadLibrary()).clearMedia(conversationId).finally(refreshUsage)}
          />
          <ClearActionRow
            action="history"
            bytes={clearableHistoryBytes}
            onPress={closeSheet}
            onConfirm={() => messaging.clearHistory(conversationId).finally(refreshUsage)}
          />
        </ScrollColumn>
      ),
    });
  }

  if (error) {
    return (
      <EmptyState icon="alert-circle-outline" text={getErrorText(error, t)}>
        <ActionButton isCompact label={t('common.tryAgain')} onPress={refreshUsage} />
      </EmptyState>
    );
  }
  if (!usage) return <LoadingState />;
  return (
    <RowList
      data={usage.chats}
      keyExtractor={({ conversationId }) => conversationId}
      renderItem={({ item }) => (
        <RowFrame>
          <ChatStorageRow usage={item} onPress={(title) => openChatActions(title, item)} />
        </RowFrame>
      )}
      ListHeaderComponent={
        <RowFrame>
          <StorageSummary usage={usage} />
          <ClearActionRow
            action="cache"
            bytes={usage.clearableCacheBytes}
            onConfirm={async () => (await media.loadLibrary()).clearCacheFiles().finally(refreshUsage)}
          />
          <SectionLabel text={t('media.storage.chatsBySize')} />
        </RowFrame>
      }
      ListFooterComponent={
        <RowFrame>
          <OtherStorageRow bytes={usage.otherBytes} />
        </RowFrame>
      }
    />
  );
}

export function StorageScreen(): ReactNode {
  const { t } = useAppTranslation();
  return (
    <DetailScreenLayout title={t('media.storage.title')}>
      <StorageDetails />
    </DetailScreenLayout>
  );
}
