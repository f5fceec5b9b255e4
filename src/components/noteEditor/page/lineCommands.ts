// Changes the kind, the depth and the order of lines. No command renumbers another line.
import type { ChangeSpec, EditorState, TransactionSpec } from '@codemirror/state';
import { isListItem, MAX_SHOWN_DEPTH, type LineKind, type NoteLine } from '../../../domain/favorite/noteLines';
import type { LineFormat } from '../editorProtocol';
import { getLineAt, getSelectedLines, hasInlineContent, linesField, type EditPlanner } from './lineState';

export const LINE_FORMATS: Record<LineFormat, { kind: LineKind; marker: string }> = {
  heading: { kind: 'heading', marker: '# ' },
  bulletList: { kind: 'bullet', marker: '- ' },
  numberedList: { kind: 'numbered', marker: '1. ' },
  todo: { kind: 'todo', marker: '- [ ] ' },
};
/** In CommonMark, it nests an item under both `- ` and `10. `. */
const INDENTATION = '    ';

/** Text inserted at the caret precedes it. */
function planChanges(state: EditorState, specs: ChangeSpec): TransactionSpec {
  const changes = state.changes(specs);
  return { changes, selection: state.selection.map(changes, 1) };
}

/** The item and the lines nested under it. */
export function listItemLines(state: EditorState, item: NoteLine): NoteLine[] {
  const lines = state.field(linesField);
  let endIndex = item.index + 1;
  while ((lines[endIndex]?.depth ?? 0) > item.depth) endIndex++;
  return lines.slice(item.index, endIndex);
}

function findSibling(state: EditorState, item: NoteLine, direction: 1 | -1): NoteLine | undefined {
  const lines = state.field(linesField);
  let line = lines[item.index + direction];
  while (line && (line.depth > item.depth || line.kind === 'blank')) line = lines[line.index + direction];
  return line && isListItem(line) && line.depth === item.depth && line.quoteDepth === item.quoteDepth
    ? line
    : undefined;
}

/** The marker of a new item after `item`. In a list that counts up, repeating a number keeps later items correct. */
export function getNextMarker(state: EditorState, item: NoteLine): string {
  const repeatsNumber = item.isCounted && (parseInt(item.marker, 10) === 1 || findSibling(state, item, 1)?.isCounted);
  return item.marker
    .replace(/\d+/, (number) => String(Number(number) + Number(!repeatsNumber)))
    .replace(/\[.\].?/, '[ ] ');
}

export function toggleLineFormat(state: EditorState, format: LineFormat): TransactionSpec {
  const selectedLines = getSelectedLines(state).filter(hasInlineContent);
  const lines = selectedLines.filter(({ kind }) => selectedLines.length === 1 || kind !== 'blank');
  const { kind, marker } = LINE_FORMATS[format];
  const isApplied = lines.every((line) => line.kind === kind);
  const lineAbove = lines[0] && state.field(linesField)[lines[0].index - 1];
  const continuesList = kind === 'numbered' && lineAbove?.kind === kind && lines.length === 1;
  const insert = isApplied ? '' : continuesList ? getNextMarker(state, lineAbove) : marker;
  return planChanges(
    state,
    lines
      .filter((line) => isApplied || line.kind !== kind)
      .map((line) => ({ from: line.markerFrom, to: line.contentFrom, insert })),
  );
}

export function removeQuoteLevel(state: EditorState, line: NoteLine): ChangeSpec {
  return { from: line.from + state.sliceDoc(line.from, line.indentFrom).lastIndexOf('>'), to: line.indentFrom };
}

export const toggleQuote: EditPlanner = (state) => {
  const lines = getSelectedLines(state);
  const unquotedLines = lines.filter(({ quoteDepth }) => quoteDepth === 0);
  return planChanges(
    state,
    unquotedLines.length > 0
      ? unquotedLines.map((line) => ({ from: line.indentFrom, insert: '> ' }))
      : lines.map((line) => removeQuoteLevel(state, line)),
  );
};

/** Puts `text` on a line of its own, at or below the caret's line and outside code, and the caret below it. */
function insertLine(state: EditorState, text: string): TransactionSpec {
  const lines = state.field(linesField);
  const line = lines.slice(getLineAt(state).index).find(({ openFence }) => !openFence) ?? lines.at(-1)!;
  const isEmpty = line.content.trim() === '' && !line.openFence;
  const from = isEmpty ? line.indentFrom : line.to;
  const insert = `${isEmpty ? '' : '\n'}${line.openFence ? `${line.openFence}\n` : ''}${text}\n`;
  return { changes: { from, to: line.to, insert }, selection: { anchor: from + insert.length } };
}

/** Within a list, it nests under the caret's item, so that the list and its numbers continue. */
export function insertAttachmentLine(state: EditorState, text: string): TransactionSpec {
  const line = getLineAt(state);
  const lineBelow = state.field(linesField)[line.index + 1];
  if (![line, lineBelow].every((entry) => entry && !entry.openFence && (isListItem(entry) || entry.depth > 0)))
    return insertLine(state, text);
  const insert = `\n${state.sliceDoc(line.from, line.markerFrom)}${isListItem(line) ? INDENTATION : ''}${text}`;
  return { changes: { from: line.to, insert }, selection: { anchor: line.to + insert.length } };
}

export const toggleRule: EditPlanner = (state) => {
  const line = getLineAt(state);
  return line.kind === 'rule' ? { changes: { from: line.indentFrom, to: line.to } } : insertLine(state, '---');
};

/** An item nests only under the item before it, so it always stays an item. Its own nested lines follow it. */
export function shiftItems(
  state: EditorState,
  direction: 1 | -1,
  lines = getSelectedLines(state),
): TransactionSpec | null {
  const getIndentation = (line: NoteLine): string => state.sliceDoc(line.indentFrom, line.markerFrom);
  const specs: ChangeSpec[] = [];
  let nextIndex = 0;
  for (const item of lines.filter(isListItem)) {
    const reference =
      direction === 1
        ? item.depth < MAX_SHOWN_DEPTH && findSibling(state, item, -1)
        : state
            .field(linesField)
            .findLast((line) => line.index < item.index && isListItem(line) && line.depth < item.depth);
    if (item.index < nextIndex || !reference) continue;
    const firstChild = listItemLines(state, reference).slice(1).find(isListItem);
    const nestedIndentation = firstChild ? getIndentation(firstChild) : getIndentation(reference) + INDENTATION;
    const insert = direction === 1 ? nestedIndentation : getIndentation(reference);
    for (const { index, indentFrom, to } of listItemLines(state, item)) {
      const width = Math.min(getIndentation(item).length, state.sliceDoc(indentFrom, to).search(/\S|$/));
      specs.push({ from: indentFrom, to: indentFrom + width, insert });
      nextIndex = index + 1;
    }
  }
  return specs.length > 0 ? planChanges(state, specs) : null;
}

/** Moves `item`, with its nested lines, before a `target` above it or after one below it. */
export function moveItem(state: EditorState, item: NoteLine, target: NoteLine): TransactionSpec {
  const getItemEnd = (line: NoteLine): number => state.doc.line(listItemLines(state, line).at(-1)!.index + 1).to;
  const [from, to] = [item.from, getItemEnd(item)];
  const text = state.sliceDoc(from, to);
  const movesUp = target.index < item.index;
  const changes = movesUp
    ? [
        { from: target.from, insert: `${text}\n` },
        { from: from - 1, to },
      ]
    : [
        { from, to: to + 1 },
        { from: getItemEnd(target), insert: `\n${text}` },
      ];
  const { head } = state.selection.main;
  const distance = movesUp ? target.from - from : getItemEnd(target) - to;
  return { changes, selection: head >= from && head <= to ? { anchor: head + distance } : undefined };
}

export function swapItem(state: EditorState, direction: 1 | -1): TransactionSpec | null {
  const item = getLineAt(state);
  const sibling = isListItem(item) && findSibling(state, item, direction);
  return sibling ? moveItem(state, item, sibling) : null;
}
