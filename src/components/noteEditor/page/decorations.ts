// Shows the visible lines formatted. Inline markers appear only in the span that the selection touches.
import type { EditorState, Range } from '@codemirror/state';
import {
  Decoration,
  EditorView,
  ViewPlugin,
  type DecorationSet,
  type ViewUpdate,
  type WidgetType,
} from '@codemirror/view';
import { joinSegments, type InlineSpan } from '../../../domain/favorite/noteInline';
import { getTickOffset, isListItem, MAX_SHOWN_DEPTH, type NoteLine } from '../../../domain/favorite/noteLines';
import { parseNoteUrl } from '../../../domain/favorite/noteReferences';
import { findTags, removeEscapes } from '../../../domain/favorite/noteText';
import { isOpenableUrl } from '../../../utils/links';
import { limitClusters } from '../../../utils/text';
import { settingsFacet, tickAuthorNamesField } from './editorState';
import { getInlineContent, getLineAt, hasInlineContent, linesField, listSpans } from './lineState';
import { AttachmentWidget, CheckboxWidget, LabelWidget, TextWidget } from './widgets';

const HIDDEN = Decoration.replace({});
const SYNTAX = Decoration.mark({ class: 'note-syntax' });
const TAG = Decoration.mark({ class: 'note-tag' });

interface NoteDecorations {
  decorations: DecorationSet;
  /** What the caret skips, and Backspace deletes, as a whole. */
  atomicRanges: DecorationSet;
}

function decorateLineBox(line: NoteLine): Range<Decoration> {
  const { kind, depth, quoteDepth, isChecked, marker } = line;
  const attributes: Record<string, string> = { 'data-kind': kind, dir: 'auto' };
  if (depth + quoteDepth > 0)
    attributes.style = `--depth:${Math.min(depth, MAX_SHOWN_DEPTH)};--quotes:${Math.min(quoteDepth, MAX_SHOWN_DEPTH)}`;
  if (kind === 'heading') attributes['data-level'] = String(marker.length - 1);
  const classNames = [isListItem(line) && 'note-item', quoteDepth > 0 && 'note-quote', isChecked && 'note-done'];
  return Decoration.line({ attributes, class: classNames.filter(Boolean).join(' ') }).range(line.from);
}

function createMarkerWidget(state: EditorState, line: NoteLine): WidgetType | undefined {
  if (line.kind !== 'todo') return line.label ? new LabelWidget(line.label) : undefined;
  const { labels, isReadOnly } = state.facet(settingsFacet);
  return new CheckboxWidget({
    name: joinSegments(getInlineContent(line).segments) || labels.todo,
    isChecked: line.isChecked,
    isReadOnly,
  });
}

function createReferenceWidget(
  state: EditorState,
  { url = '', contentFrom, contentTo }: InlineSpan,
): WidgetType | undefined {
  const { labels, attachments } = state.facet(settingsFacet);
  const target = parseNoteUrl(url);
  if (target?.type === 'attachment') {
    const name = limitClusters(removeEscapes(state.sliceDoc(contentFrom, contentTo)));
    return new AttachmentWidget({ name, detail: '', ...attachments[target.id], url });
  }
  const attributes = { role: 'link', 'aria-label': labels.openChat, 'data-url': url };
  return target && new TextWidget({ className: 'note-message-link', text: '↗\ufe0e', attributes });
}

export function buildDecorations(state: EditorState, lines: NoteLine[], hasFocus: boolean): NoteDecorations {
  const ranges: Range<Decoration>[] = [];
  const atomicRanges: Range<Decoration>[] = [];
  const { anchor, head } = state.selection.main;
  const isEdited = (from: number, to: number): boolean =>
    hasFocus && !state.readOnly && anchor >= from && anchor <= to && head >= from && head <= to;
  const tickAuthorNames = new Map(state.field(tickAuthorNamesField));

  function addRange(decoration: Decoration, from: number, to: number): void {
    if (from < to) ranges.push(decoration.range(from, to));
  }

  function addAtom(widget: WidgetType, from: number, to: number): void {
    atomicRanges.push(Decoration.replace({ widget }).range(from, to));
  }

  function decorateSpan(span: InlineSpan): void {
    const { type, from, contentFrom, contentTo, to, url = '' } = span;
    const widget = createReferenceWidget(state, span);
    if (widget) return addAtom(widget, from, to);
    const showsMarkers = type === 'escape' ? isEdited(contentFrom, contentFrom) : isEdited(from, to);
    addRange(showsMarkers ? SYNTAX : HIDDEN, from, contentFrom);
    addRange(showsMarkers ? SYNTAX : HIDDEN, contentTo, to);
    if (type === 'escape' || (type === 'link' && !isOpenableUrl(url))) return;
    const attributes = type === 'link' && !showsMarkers ? { 'data-url': url, title: url } : undefined;
    addRange(Decoration.mark({ class: `note-${type}`, attributes }), contentFrom, contentTo);
  }

  for (const line of lines) {
    const { kind, from, contentFrom, to, content } = line;
    ranges.push(decorateLineBox(line));
    addRange(Decoration.replace({ widget: createMarkerWidget(state, line) }), from, contentFrom);
    addRange(HIDDEN, to, state.doc.line(line.index + 1).to);
    if (kind === 'rule' || kind === 'fence') {
      const widget =
        kind === 'rule'
          ? new TextWidget({ className: 'note-rule', text: '', attributes: { role: 'separator' } })
          : undefined;
      addRange(isEdited(from, to) ? SYNTAX : Decoration.replace({ widget }), contentFrom, to);
    }
    listSpans(line).forEach(decorateSpan);
    for (const tag of hasInlineContent(line) ? findTags(content) : [])
      addRange(TAG, contentFrom + tag.from, contentFrom + tag.to);
    for (const { 0: run, index } of content.matchAll(/[^\0-\x7f]{11,}/g)) {
      const text = limitClusters(run);
      if (text !== run)
        addAtom(new TextWidget({ className: '', text }), contentFrom + index, contentFrom + index + run.length);
    }
    const tickAuthorName = line.isChecked && tickAuthorNames.get(getTickOffset(line));
    if (tickAuthorName) {
      const widget = new TextWidget({ className: 'note-detail note-tick-author', text: limitClusters(tickAuthorName) });
      ranges.push(Decoration.widget({ widget, side: 1 }).range(to));
    }
  }
  return {
    decorations: Decoration.set([...ranges, ...atomicRanges], true),
    atomicRanges: Decoration.set(atomicRanges, true),
  };
}

function decorateViewport({ state, viewport, hasFocus }: EditorView): NoteDecorations {
  const lines = state
    .field(linesField)
    .slice(getLineAt(state, viewport.from).index, getLineAt(state, viewport.to).index + 1);
  return buildDecorations(state, lines, hasFocus);
}

export const decorationPlugin = ViewPlugin.define(
  (view) => ({
    ...decorateViewport(view),
    update({ transactions, changes, viewportChanged, focusChanged }: ViewUpdate) {
      // Redrawing composed text would end the composition.
      if (transactions.some((transaction) => transaction.isUserEvent('input.type.compose'))) {
        Object.assign(this, {
          decorations: this.decorations.map(changes),
          atomicRanges: this.atomicRanges.map(changes),
        });
      } else if (transactions.length > 0 || viewportChanged || focusChanged)
        Object.assign(this, decorateViewport(view));
    },
  }),
  {
    decorations: ({ decorations }) => decorations,
    provide: (plugin) => EditorView.atomicRanges.of((view) => view.plugin(plugin)?.atomicRanges ?? Decoration.none),
  },
);
