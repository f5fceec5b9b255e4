// The earlier versions of any note. Each opens in full, with Restore.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { NoteVersion } from '../../domain/favorite/favorite';
import { useOverlays } from '../../hooks/useOverlays';
import { EmptyState } from '../common/EmptyState';
import { PressableCard } from '../common/PressableCard';
import { RowFrame, RowList } from '../common/RowList';
import { ThemedText } from '../common/ThemedText';
import { NoteCardContent } from './NoteCardContent';
import { RestorableItemSheet } from './RestorableItemSheet';

interface VersionHistoryProps {
  /** Newest first. */
  versions: (NoteVersion & { caption?: string })[];
  /** Without it, versions can only be read. An error is shown in the sheet. */
  onRestore?(version: NoteVersion): unknown;
}

export function VersionHistory({ versions, onRestore }: VersionHistoryProps): ReactNode {
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const { openSheet } = useOverlays();
  if (versions.length === 0) return <EmptyState icon="time-outline" text={t('favorites.history.empty')} />;

  const openVersion = (version: NoteVersion): void =>
    openSheet({
      title: formatDate(version.savedAt, 'dateTime'),
      renderContent: (closeSheet) => (
        <RestorableItemSheet note={version} onRestore={onRestore && (() => onRestore(version))} onClose={closeSheet} />
      ),
    });
  return (
    <RowList
      data={versions}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.list}
      renderItem={({ item: version }) => (
        <RowFrame>
          <PressableCard testID="version-row" onPress={() => openVersion(version)} style={styles.card}>
            <ThemedText variant="label" tone="accent">
              {formatDate(version.savedAt, 'dateTime')}
              {version.caption && ` · ${version.caption}`}
            </ThemedText>
            <NoteCardContent note={version} />
          </PressableCard>
        </RowFrame>
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingTop: 10 }, card: { gap: 2, paddingVertical: 10 } });
