// The formatted note, with to-dos that can be toggled. Blocks below the first screen render in batches.
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { useStore } from 'zustand';
import { LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { toggleTodo } from '../../domain/favorite/noteMarkdown';
import type { NoteDraft } from '../../services/favorites/noteDraft';
import { EmptyState } from '../common/EmptyState';
import { parseNoteBlocks, type NoteBlock } from './noteBlocks';
import { createNoteRenderer } from './noteRenderer';

const BATCH_BLOCK_COUNT = 24;
const MOUNTED_SCREEN_COUNT = 7;

export function NotePreview({ draft }: { draft: NoteDraft }): ReactNode {
  const { t } = useAppTranslation();
  const palette = usePalette();
  const markdown = useStore(draft, ({ content }) => content.bodyMarkdown);
  const blocks = useMemo(() => parseNoteBlocks(markdown), [markdown]);
  const renderItem = useMemo((): ListRenderItem<NoteBlock> => {
    const renderer = createNoteRenderer(palette, (lineIndex) => {
      draft.changeContent({ bodyMarkdown: toggleTodo(draft.getState().content.bodyMarkdown, lineIndex) });
      draft.flushAutosave();
    });
    return function renderBlock({ item }) {
      return <>{renderer.renderNode(item.node, item.parentNodes)}</>;
    };
  }, [palette, draft]);

  if (blocks.length === 0) return <EmptyState icon="document-text-outline" text={t('favorites.emptyPreview')} />;
  return (
    <FlatList
      testID="note-preview"
      tabIndex={0}
      data={blocks}
      renderItem={renderItem}
      initialNumToRender={BATCH_BLOCK_COUNT}
      maxToRenderPerBatch={BATCH_BLOCK_COUNT}
      windowSize={MOUNTED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: LAYOUT.formGutter, paddingVertical: 10 } });
