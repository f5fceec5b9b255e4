// The parsed lines of the editor's text, and the rule that keeps the caret out of their hidden markers.
import { EditorSelection, EditorState, StateField, Transaction, type TransactionSpec } from '@codemirror/state';
import { parseInline, type InlineContent, type InlineSpan } from '../../../domain/favorite/noteInline';
import { parseLines, type NoteLine } from '../../../domain/favorite/noteLines';

const MAX_CACHE_SIZE = 300;
const inlineCache = new Map<string, InlineContent>();

/** An editing command. `null` means that it does not apply. */
export type EditPlanner = (state: EditorState) => TransactionSpec | null;

export const linesField = StateField.define<NoteLine[]>({
  create: ({ doc }) => parseLines(doc.toString()),
  update: (lines, { docChanged, newDoc }) => (docChanged ? parseLines(newDoc.toString()) : lines),
});

export function getLineAt(state: EditorState, offset = state.selection.main.head): NoteLine {
  return state.field(linesField)[state.doc.lineAt(offset).number - 1]!;
}

/** A selection that ends at the start of a line excludes that line. */
export function getSelectedLines(state: EditorState): NoteLine[] {
  const { from, to } = state.selection.main;
  const lines = state.field(linesField).slice(getLineAt(state, from).index, getLineAt(state, to).index + 1);
  return lines.length > 1 && to === lines.at(-1)!.from ? lines.slice(0, -1) : lines;
}

export function hasInlineContent({ kind }: NoteLine): boolean {
  return kind !== 'code' && kind !== 'fence' && kind !== 'rule';
}

/** Offsets refer to the line's content. */
export function getInlineContent(line: NoteLine): InlineContent {
  const content = hasInlineContent(line) ? line.content : '';
  if (inlineCache.size > MAX_CACHE_SIZE) inlineCache.clear();
  if (!inlineCache.has(content)) inlineCache.set(content, parseInline(content));
  return inlineCache.get(content)!;
}

/** Offsets refer to the whole text. */
export function listSpans(line: NoteLine): InlineSpan[] {
  const offset = line.contentFrom;
  return getInlineContent(line).spans.map(({ from, contentFrom, contentTo, to, ...span }) => ({
    ...span,
    from: from + offset,
    contentFrom: contentFrom + offset,
    contentTo: contentTo + offset,
    to: to + offset,
  }));
}

export const caretFilter = EditorState.transactionFilter.of((transaction) => {
  const { selection, docChanged, startState } = transaction;
  if (
    !(selection || docChanged) ||
    transaction.annotation(Transaction.remote) ||
    transaction.isUserEvent('input.type.compose')
  )
    return transaction;
  const { state } = transaction;
  const { anchor, head, from, to, empty } = state.selection.main;
  const line = getLineAt(state, from);
  // A selection of several lines, or of everything, includes markers.
  if (!empty && (line !== getLineAt(state, to) || to - from === state.doc.length)) return transaction;
  if (from >= line.contentFrom && to <= line.to) return transaction;
  const lines = state.field(linesField);
  const previousHead = !docChanged && !transaction.isUserEvent('select.pointer') ? startState.selection.main.head : -1;
  const clampOffset = (offset: number): number => {
    // An arrow key stepped into the marker or into a CRLF, so it continues to the adjacent line.
    if (
      previousHead === line.contentFrom &&
      offset < previousHead &&
      (offset > line.from || offset === previousHead - 1)
    )
      return lines[line.index - 1]?.to ?? previousHead;
    if (previousHead === line.to && offset > line.to) return lines[line.index + 1]?.contentFrom ?? previousHead;
    return Math.min(Math.max(offset, line.contentFrom), line.to);
  };
  return [transaction, { selection: EditorSelection.single(clampOffset(anchor), clampOffset(head)), sequential: true }];
});
