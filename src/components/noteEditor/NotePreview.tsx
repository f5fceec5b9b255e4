// A formatted note, from plain data. Blocks below the first screen render in batches.
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { parseNoteBlocks } from '../../domain/favorite/noteBlocks';
import { getTickOffset } from '../../domain/favorite/noteLines';
import type { NoteSourceState } from '../../domain/favorite/noteSource';
import { EmptyState } from '../common/EmptyState';
import { PreviewBlock, type PreviewBlockProps } from './PreviewBlock';

const BATCH_BLOCK_COUNT = 24;
const MOUNTED_SCREEN_COUNT = 7;

export interface NotePreviewProps extends Pick<PreviewBlockProps, 'onToggleTodo'> {
  note: Pick<NoteSourceState, 'bodyMarkdown'> & Partial<NoteSourceState>;
  getTickAuthorName?(userId: string): string | undefined;
}

export function NotePreview({ note, getTickAuthorName, onToggleTodo }: NotePreviewProps): ReactNode {
  const { t } = useAppTranslation();
  const { bodyMarkdown, attachments = [], tickAuthorIds } = note;
  const blocks = useMemo(() => parseNoteBlocks(bodyMarkdown), [bodyMarkdown]);
  if (bodyMarkdown.trim() === '') return <EmptyState icon="document-text-outline" text={t('favorites.emptyPreview')} />;
  return (
    <FlatList
      testID="note-preview"
      tabIndex={0}
      data={blocks}
      renderItem={({ item: block }) => {
        const tickAuthorId = block.lines[0].isChecked ? tickAuthorIds?.[getTickOffset(block.lines[0])] : undefined;
        const tickAuthorName = tickAuthorId && getTickAuthorName?.(tickAuthorId);
        return (
          <PreviewBlock
            block={block}
            attachments={attachments}
            tickAuthorName={tickAuthorName}
            onToggleTodo={onToggleTodo}
          />
        );
      }}
      initialNumToRender={BATCH_BLOCK_COUNT}
      maxToRenderPerBatch={BATCH_BLOCK_COUNT}
      windowSize={MOUNTED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: LAYOUT.formGutter, paddingVertical: 14 } });
