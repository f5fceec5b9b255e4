// One row of Preview: a line, a code block or a table.
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, View, type GestureResponderEvent } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { getBlockSource, type NoteBlock } from '../../domain/favorite/noteBlocks';
import { joinSegments, parseInline } from '../../domain/favorite/noteInline';
import { MAX_SHOWN_DEPTH } from '../../domain/favorite/noteLines';
import { parseNoteUrl } from '../../domain/favorite/noteReferences';
import { removeEscapes } from '../../domain/favorite/noteText';
import { toMediaItem } from '../../domain/media/mediaItems';
import type { Attachment } from '../../domain/message/message';
import { CheckMark } from '../common/CheckMark';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedText } from '../common/ThemedText';
import { SavedAttachment } from '../media/SavedAttachment';
import { EMPHASIS_STYLES, renderMarkdown } from './noteRenderer';

const HEADING_VARIANTS = ['title', 'header'] as const;

export interface PreviewBlockProps {
  block: NoteBlock;
  attachments: Attachment[];
  tickAuthorName?: string;
  /** Without it, to-dos are read-only. */
  onToggleTodo?(lineIndex: number): void;
}

function PreviewLine({ block, attachments, tickAuthorName, onToggleTodo }: PreviewBlockProps): ReactNode {
  const { t } = useAppTranslation();
  const { kind, index, marker, label, isChecked } = block.lines[0];
  const source = getBlockSource(block);
  const { spans, segments, content } = useMemo(
    () => ({ ...parseInline(source), content: renderMarkdown(source) }),
    [source],
  );
  const attachmentSpans = spans.filter(({ url }) => parseNoteUrl(url)?.type === 'attachment');
  const hasText = !attachmentSpans.some(({ from, to }) => to - from === source.trim().length);
  const toggleTodo = kind === 'todo' && onToggleTodo ? () => onToggleTodo(index) : undefined;

  function handleLabelPress({ target }: GestureResponderEvent): void {
    // In a browser, a click on a link in the label also reaches the label.
    if (!(target as unknown as Partial<Element> | undefined)?.closest?.('a')) toggleTodo?.();
  }

  return (
    <View style={[styles.line, kind === 'heading' && styles.heading, label !== '' && styles.item]}>
      {kind === 'todo' && (
        <PressableSurface
          role="checkbox"
          aria-checked={isChecked}
          aria-label={joinSegments(segments) || t('favorites.formats.todo')}
          disabled={!toggleTodo}
          onPress={toggleTodo}
          style={styles.checkbox}
        >
          <CheckMark isChecked={isChecked} />
        </PressableSurface>
      )}
      {label !== '' && (
        <ThemedText tone="accent" style={styles.marker}>
          {label}
        </ThemedText>
      )}
      <View style={styles.content}>
        {hasText && (
          <ThemedText
            selectable={!toggleTodo}
            {...(kind === 'heading' && {
              role: 'heading',
              'aria-level': marker.length - 1,
              variant: HEADING_VARIANTS[marker.length - 2] ?? 'strong',
            })}
            tone={isChecked ? 'secondary' : 'primary'}
            onPress={toggleTodo && handleLabelPress}
            style={kind === 'todo' && styles.todoLabel}
          >
            {isChecked ? <Text style={EMPHASIS_STYLES.s}>{content}</Text> : content}
            {tickAuthorName && <ThemedText variant="detail" tone="secondary">{`  ${tickAuthorName}`}</ThemedText>}
          </ThemedText>
        )}
        {attachmentSpans.map(({ url, from, contentFrom, contentTo }) => {
          const attachment = attachments.find(({ id }) => id === parseNoteUrl(url)!.id);
          return (
            <View key={from} style={styles.spaced}>
              {attachment ? (
                <SavedAttachment attachment={attachment} kind={toMediaItem(attachment).kind} />
              ) : (
                <ThemedText tone="secondary">{removeEscapes(source.slice(contentFrom, contentTo))}</ThemedText>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

export function PreviewBlock(props: PreviewBlockProps): ReactNode {
  const { inputFill, inputBorder: borderColor } = usePalette();
  const { block } = props;
  const [depth, quoteDepth] = [block.lines[0].depth, block.lines[0].quoteDepth].map((value) =>
    Math.min(value, MAX_SHOWN_DEPTH),
  ) as [number, number];

  function renderContent(): ReactNode {
    if (block.kind === 'blank') return <View style={styles.blank} />;
    if (block.kind === 'rule') return <View role="separator" style={[styles.rule, { borderColor }]} />;
    if (block.kind !== 'code' && block.kind !== 'table') return <PreviewLine {...props} />;
    if (block.kind === 'table' && !block.isOversized)
      return <View style={styles.spaced}>{renderMarkdown(getBlockSource(block))}</View>;
    return (
      <ThemedText
        selectable
        style={[styles.spaced, styles.codeBlock, EMPHASIS_STYLES.code, { backgroundColor: inputFill }]}
      >
        {getBlockSource(block)}
      </ThemedText>
    );
  }

  return (
    <View style={{ paddingLeft: 24 * depth + 14 * quoteDepth, borderLeftWidth: quoteDepth && 3, borderColor }}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  heading: { paddingTop: 8, paddingBottom: 2 },
  item: { paddingVertical: 2 },
  marker: { minWidth: 24, marginRight: 10, textAlign: 'center' },
  content: { flex: 1 },
  todoLabel: { paddingVertical: 10 },
  checkbox: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    marginLeft: -10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.small,
  },
  blank: { height: 14 },
  spaced: { marginVertical: 6 },
  rule: { marginVertical: 12, borderTopWidth: 1 },
  codeBlock: { padding: 12, borderRadius: CORNER_RADIUS.small },
});
