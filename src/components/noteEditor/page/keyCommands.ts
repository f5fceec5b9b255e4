// Enter, Backspace and Delete around markers that the user does not see.
import { findClusterBreak } from '@codemirror/state';
import { createTickEdit, isListItem } from '../../../domain/favorite/noteLines';
import { listPendingDelimiters } from './inlineCommands';
import { getNextMarker, removeQuoteLevel, shiftItems } from './lineCommands';
import { getLineAt, hasInlineContent, linesField, listSpans, type EditPlanner } from './lineState';
import {
  DELIMITERS,
  getClosing,
  getDelimiter,
  getOpening,
  listEnclosingSpans,
  setTypingRun,
  startTypingRun,
  typingRunField,
} from './typingRun';

/** Removes the innermost of the marker, the indentation and the quote level of the caret's line. */
const removePrefix: EditPlanner = (state) => {
  const line = getLineAt(state);
  if (line.contentFrom > line.indentFrom) return { changes: { from: line.indentFrom, to: line.contentFrom } };
  return line.quoteDepth > 0 ? { changes: removeQuoteLevel(state, line) } : null;
};

/** Continues a list, a quote and the formats at the caret. On an empty item, leaves the list by one level. */
export const breakLine: EditPlanner = (state) => {
  const { empty } = state.selection.main;
  let { from, to } = state.selection.main;
  const line = getLineAt(state, from);
  const isItem = isListItem(line);
  if (empty && line.content.trim() === '' && hasInlineContent(line) && (isItem || line.quoteDepth > 0))
    return shiftItems(state, -1) ?? removePrefix(state);
  if (from < line.contentFrom) return state.replaceSelection('\n');
  const prefix =
    state.sliceDoc(line.from, line.markerFrom).replace('\ufeff', '') + (isItem ? getNextMarker(state, line) : '');
  // The tick and the heading stay with their text.
  if (empty && from === line.contentFrom && from < line.to && (line.kind === 'todo' || line.kind === 'heading'))
    return { changes: { from: line.from, insert: `${prefix}\n` } };
  if (empty && line.kind === 'fence' && line.openFence && from === line.to && state.field(linesField).at(-1)!.openFence)
    return {
      changes: { from, insert: `\n${prefix}\n${prefix}${line.openFence}` },
      selection: { anchor: from + prefix.length + 1 },
    };

  const pendingDelimiters = [...listPendingDelimiters(state)];
  const splitSpans = { delimiters: [] as string[] };
  for (const span of empty ? listEnclosingSpans(state) : []) {
    if (state.sliceDoc(to, span.contentTo).trim() === '') {
      from = to = span.to;
      pendingDelimiters.unshift(getDelimiter(state, span));
    } else if (state.sliceDoc(span.contentFrom, from).trim() === '') from = to = span.from;
    else splitSpans.delimiters.unshift(getDelimiter(state, span));
  }
  if (splitSpans.delimiters.length > 0) {
    from = line.from + state.sliceDoc(line.from, from).trimEnd().length;
    to += state.sliceDoc(to, line.to).search(/\S/);
  }
  const insert = `${getClosing(splitSpans)}\n${prefix}${getOpening(splitSpans)}`;
  const anchor = from + insert.length;
  return { changes: { from, to, insert }, selection: { anchor }, effects: startTypingRun(pendingDelimiters, anchor) };
};

/** After formatted text or an escaped character, deletes the last visible character and not a marker. */
const deleteAtSpanEnd: EditPlanner = (state) => {
  const { head } = state.selection.main;
  const line = getLineAt(state);
  const spans = listSpans(line);
  const to = spans.reduceRight(
    (offset, span) => (span.type in DELIMITERS && span.to === offset ? span.contentTo : offset),
    head,
  );
  const escape = spans.find((span) => span.type === 'escape' && span.to === to);
  if (to === head && !escape) return null;
  const from = escape?.from ?? line.contentFrom + findClusterBreak(line.content, to - line.contentFrom, false);
  const deletion = state
    .update({ selection: { anchor: to } })
    .state.update({ changes: { from, to }, userEvent: 'delete.backward' });
  return {
    changes: deletion.changes,
    selection: deletion.newSelection,
    effects: setTypingRun.of(deletion.state.field(typingRunField)),
  };
};

export const deleteBackward: EditPlanner = (state) => {
  const { head, empty } = state.selection.main;
  const line = getLineAt(state);
  const lineAbove = state.field(linesField)[line.index - 1];
  if (!empty) return null;
  if (head !== line.contentFrom) return deleteAtSpanEnd(state);
  if (!lineAbove) return removePrefix(state);
  return (
    removePrefix(state) ?? { changes: { from: lineAbove.kind === 'rule' ? lineAbove.from : lineAbove.to, to: head } }
  );
};

/** Joins the next line without its marker, unless this line has nothing to join it to. */
export const deleteForward: EditPlanner = (state) => {
  const { head, empty } = state.selection.main;
  const line = getLineAt(state);
  const lineBelow = state.field(linesField)[line.index + 1];
  if (!empty || head !== line.to || !lineBelow) return null;
  const joinedFrom = lineBelow.kind === 'rule' ? lineBelow.to : lineBelow.contentFrom;
  return { changes: { from: head, to: line.from === line.to ? lineBelow.from : joinedFrom } };
};

export const toggleTick: EditPlanner = (state) => {
  const line = getLineAt(state);
  return line.kind === 'todo' ? { changes: createTickEdit(line) } : null;
};
