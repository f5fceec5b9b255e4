// Toggles bold, italic, strikethrough and code at the caret or on the selection.
import type { ChangeSpec, EditorState, TransactionSpec } from '@codemirror/state';
import type { InlineFormat, InlineSpan } from '../../../domain/favorite/noteInline';
import type { NoteLine } from '../../../domain/favorite/noteLines';
import { getLineAt, getSelectedLines, hasInlineContent, listSpans } from './lineState';
import {
  DELIMITERS,
  findOpeningOffset,
  getDelimiter,
  listEnclosingSpans,
  startTypingRun,
  typingRunField,
} from './typingRun';

/** The selected text of one line, and the spans of the toggled format that overlap it. */
interface Segment {
  from: number;
  to: number;
  spans: InlineSpan[];
}

const removeOpening = (span: InlineSpan): ChangeSpec => ({ from: span.from, to: span.contentFrom });
const removeClosing = (span: InlineSpan): ChangeSpec => ({ from: span.contentTo, to: span.to });

export function listInlineFormats(state: EditorState): InlineFormat[] {
  const spans = listEnclosingSpans(state);
  return (Object.keys(DELIMITERS) as InlineFormat[]).filter(
    (format) =>
      spans.some(({ type }) => type === format) || state.field(typingRunField)?.delimiters.includes(DELIMITERS[format]),
  );
}

/** The delimiters that the next typed text gets, and that are not yet around the caret. */
export function listPendingDelimiters(state: EditorState): string[] {
  const run = state.field(typingRunField);
  return run && (run.closingFrom ?? -1) < state.selection.main.head ? run.delimiters : [];
}

function toggleAtCaret(state: EditorState, format: InlineFormat): TransactionSpec {
  let { head: anchor } = state.selection.main;
  const delimiters = listPendingDelimiters(state).filter((delimiter) => delimiter !== DELIMITERS[format]);
  if (!listInlineFormats(state).includes(format)) {
    // Nothing is formatted inside code, so it stays innermost.
    return {
      effects: startTypingRun(
        format === 'code' ? [...delimiters, DELIMITERS.code] : [DELIMITERS[format], ...delimiters],
        anchor,
      ),
    };
  }
  const spans = listEnclosingSpans(state);
  const spanIndex = spans.findIndex(({ type }) => type === format);
  // At the end of formatted text, typing continues after it, with the other formats.
  for (const span of spans.slice(0, spanIndex + 1)) {
    if (anchor !== span.contentTo)
      return { changes: [removeOpening(spans[spanIndex]!), removeClosing(spans[spanIndex]!)] };
    anchor = span.to;
    if (span.type !== format) delimiters.unshift(getDelimiter(state, span));
  }
  return { selection: { anchor }, effects: startTypingRun(delimiters, anchor) };
}

function findSegment(state: EditorState, line: NoteLine, format: InlineFormat): Segment | [] {
  const start = Math.max(state.selection.main.from, line.contentFrom);
  const text = state.sliceDoc(start, Math.max(start, Math.min(state.selection.main.to, line.to)));
  if (text.trim() === '' || !hasInlineContent(line)) return [];
  let [from, to] = [start + text.search(/\S/), start + text.trimEnd().length];
  const listOverlappingSpans = (): InlineSpan[] => listSpans(line).filter((span) => span.from < to && span.to > from);
  // Spans must nest, so the segment takes in those that it would cut.
  for (const span of listOverlappingSpans()) {
    const isNested = from >= span.contentFrom && to <= span.contentTo && span.from < span.contentFrom;
    if (span.type === format || (isNested && span.type !== 'code' && span.type !== 'escape')) continue;
    [from, to] = [Math.min(from, span.from), Math.max(to, span.to)];
  }
  return { from, to, spans: listOverlappingSpans().filter(({ type }) => type === format) };
}

/** Joins the segment and its spans into one span. */
function addFormat(state: EditorState, { from, to, spans }: Segment, delimiter: string): ChangeSpec {
  const start = Math.min(findOpeningOffset(state, from, delimiter, -1), ...spans.map((span) => span.from));
  const end = Math.max(to, ...spans.map((span) => span.to));
  return [
    { from: start, insert: delimiter },
    spans.map(removeOpening),
    spans.map(removeClosing),
    { from: end, insert: delimiter },
  ];
}

/** The parts of the span outside the segment keep the format. */
function removeFormat(state: EditorState, { from, to, spans }: Segment): ChangeSpec {
  return spans.map((span) => {
    const insert = getDelimiter(state, span);
    const restFrom = Math.min(findOpeningOffset(state, to, insert, 1), span.contentTo);
    const leadingText = state.sliceDoc(span.contentFrom, Math.max(from, span.contentFrom)).trimEnd();
    const restIndex = state.sliceDoc(restFrom, span.contentTo).search(/\S/);
    return [
      /[^*_~]/.test(leadingText) ? { from: span.contentFrom + leadingText.length, insert } : removeOpening(span),
      /[^*_~\s]/.test(state.sliceDoc(restFrom, span.contentTo))
        ? { from: restFrom + restIndex, insert }
        : removeClosing(span),
    ];
  });
}

export function toggleInlineFormat(state: EditorState, format: InlineFormat): TransactionSpec | null {
  if (state.selection.main.empty) return hasInlineContent(getLineAt(state)) ? toggleAtCaret(state, format) : null;
  const segments = getSelectedLines(state).flatMap((line) => findSegment(state, line, format));
  const isApplied = segments.every(({ from, to, spans }) => spans.some((span) => span.from <= from && span.to >= to));
  return {
    changes: segments.map((segment) =>
      isApplied ? removeFormat(state, segment) : addFormat(state, segment, DELIMITERS[format]),
    ),
  };
}
