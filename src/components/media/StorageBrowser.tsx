// The Storage screen's list: chats by size, or the files of all chats by size or age. Many can be cleared at once.
import { xor } from 'es-toolkit/array/xor';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { isClearedWithChats, sumBytes, type StoredMedia } from '../../domain/media/storedMedia';
import { useDismissal } from '../../hooks/useDismissal';
import { useOverlays } from '../../hooks/useOverlays';
import type { MediaLibrary } from '../../services/media/mediaLibrary';
import type { ChatUsage, StorageUsage } from '../../types/media';
import { ActionButton } from '../common/ActionButton';
import { IconButton } from '../common/IconButton';
import { RowFrame, RowList } from '../common/RowList';
import { SectionLabel } from '../common/SectionLabel';
import { ThemedText } from '../common/ThemedText';
import { PillRow, TogglePill } from '../common/TogglePill';
import { ChatStorageActions } from './ChatStorageActions';
import { ChatStorageRow, OtherStorageRow } from './ChatStorageRow';
import { ClearActionRow } from './ClearActionRow';
import { StorageSummary } from './StorageSummary';
import { StoredFileRow } from './StoredFileRow';

const VIEW_LABELS = {
  chats: 'media.storage.overview',
  largest: 'media.storage.largest',
  oldest: 'media.storage.oldest',
} as const;
type ViewName = keyof typeof VIEW_LABELS;
type Row = ChatUsage | StoredMedia;

const getRowId = (row: Row): string => ('objectKey' in row ? row.objectKey : row.conversationId);

function listRows({ chats, media }: StorageUsage, view: ViewName): Row[] {
  if (view === 'chats') return chats;
  const getRank = ({ bytes, message }: StoredMedia): number => (view === 'largest' ? -bytes : message!.serverAt);
  return media.filter(({ message }) => message).sort((left, right) => getRank(left) - getRank(right));
}

interface StorageBrowserProps {
  library: MediaLibrary;
  usage: StorageUsage;
  /** Shown in the overview, between the totals and the chats. */
  children: ReactNode;
}

export function StorageBrowser({ library, usage, children }: StorageBrowserProps): ReactNode {
  const { t } = useAppTranslation();
  const { divider } = usePalette();
  const { openSheet } = useOverlays();
  const [view, setView] = useState<ViewName>('chats');
  /** `undefined` outside selection mode. */
  const [chosenIds, setChosenIds] = useState<string[]>();
  const rows = useMemo(() => listRows(usage, view), [usage, view]);
  const selectableIds = rows.filter((row) => !('objectKey' in row && row.retentionReason)).map(getRowId);
  useDismissal(chosenIds !== undefined, () => setChosenIds(undefined));
  const chosenIdSet = new Set(chosenIds);
  const selectedIds = selectableIds.filter((id) => chosenIdSet.has(id));
  const isFreed = (media: StoredMedia): boolean =>
    view === 'chats'
      ? isClearedWithChats(media, selectedIds)
      : chosenIdSet.has(media.objectKey) && !media.retentionReason;

  async function clearSelection(): Promise<void> {
    await (view === 'chats' ? library.clearMedia(selectedIds) : library.clearObjects(selectedIds));
    setChosenIds(undefined);
  }

  function changeView(name: ViewName): void {
    if ((name === 'chats') !== (view === 'chats')) setChosenIds(undefined);
    setView(name);
  }

  function renderRow(row: Row): ReactNode {
    const id = getRowId(row);
    const toggleRow = (): void => setChosenIds((ids = []) => xor(ids, [id]));
    if ('objectKey' in row)
      return <StoredFileRow library={library} media={row} isChecked={chosenIdSet.has(id)} onToggle={toggleRow} />;
    const openActions = (title: string): void =>
      openSheet({
        title,
        renderContent: (closeSheet) => (
          <ChatStorageActions library={library} conversationId={id} initialUsage={usage} onClose={closeSheet} />
        ),
      });
    return (
      <ChatStorageRow
        usage={row}
        isChecked={chosenIds && chosenIdSet.has(id)}
        onPress={chosenIds ? toggleRow : openActions}
      />
    );
  }

  const header = (
    <RowFrame>
      <StorageSummary usage={usage} />
      {view === 'chats' && !chosenIds && children}
      <View style={[styles.line, styles.heading]}>
        <View style={styles.headingLabel}>
          <SectionLabel text={t(view === 'chats' ? 'media.storage.chatsBySize' : 'media.storage.allFiles')} />
        </View>
        <ActionButton
          isCompact
          variant="text"
          label={t(chosenIds || view !== 'chats' ? 'favorites.selectAll' : 'favorites.select')}
          disabled={selectableIds.length === 0}
          onPress={() => setChosenIds(chosenIds || view !== 'chats' ? selectableIds : [])}
        />
      </View>
    </RowFrame>
  );
  const footer = (
    <RowFrame>
      {view === 'chats' && usage.sharedBytes > 0 && (
        <OtherStorageRow icon="copy" title={t('media.storage.shared')} bytes={usage.sharedBytes} />
      )}
      {view === 'chats' && (
        <OtherStorageRow icon="bookmark" title={t('media.storage.other')} bytes={usage.otherBytes} />
      )}
      {view !== 'chats' && rows.length === 0 && (
        <ThemedText variant="help" tone="secondary" style={styles.emptyText}>
          {t('media.storage.noFiles')}
        </ThemedText>
      )}
    </RowFrame>
  );

  return (
    <>
      <View style={styles.pills}>
        <PillRow>
          {(Object.keys(VIEW_LABELS) as ViewName[]).map((name) => (
            <TogglePill
              key={name}
              label={t(VIEW_LABELS[name])}
              isSelected={name === view}
              onPress={() => changeView(name)}
            />
          ))}
        </PillRow>
      </View>
      <RowList
        key={view}
        data={rows}
        keyExtractor={getRowId}
        getItemType={(row) => ('objectKey' in row ? 'file' : 'chat')}
        renderItem={({ item }) => <RowFrame>{renderRow(item)}</RowFrame>}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {chosenIds && (
        <View testID="storage-selection" style={[styles.bar, { borderTopColor: divider }]}>
          <RowFrame>
            <View style={[styles.line, styles.count]}>
              <IconButton icon="close" label={t('messages.cancelSelection')} onPress={() => setChosenIds(undefined)} />
              <ThemedText variant="label" aria-live="polite">
                {t('common.selectedCount', { total: selectedIds.length })}
              </ThemedText>
            </View>
            <ClearActionRow
              action="selection"
              bytes={sumBytes(usage.media.filter(isFreed))}
              disabled={selectedIds.length === 0}
              onConfirm={clearSelection}
            />
          </RowFrame>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pills: { width: '100%', maxWidth: LAYOUT.maxContentWidth, alignSelf: 'center', paddingTop: 6 },
  line: { flexDirection: 'row', alignItems: 'center' },
  heading: { flexWrap: 'wrap', justifyContent: 'flex-end', marginVertical: -6 },
  headingLabel: { flexGrow: 1, maxWidth: '100%', paddingBottom: 8 },
  emptyText: { textAlign: 'center', padding: 12 },
  bar: { borderTopWidth: 1, paddingBottom: 6 },
  count: { marginBottom: -LAYOUT.rowGap },
});
