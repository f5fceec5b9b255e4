// Copy, paste and drop in the editor.
import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { isListItem, parseLines } from '../../../domain/favorite/noteLines';
import { toReadableText } from '../../../domain/favorite/noteText';
import { dispatchEdit } from './editorState';
import { getNextMarker } from './lineCommands';
import { getLineAt, hasInlineContent, listSpans } from './lineState';
import { convertHtml } from './richText';

/** The exact Markdown, for a paste into a note. Other apps get readable text. */
const SOURCE_TYPE = 'application/x-tern-note';

const normalizeLineBreaks = (text: string): string => text.replace(/\r\n?/g, '\n');

function copySelection(event: ClipboardEvent, view: EditorView): boolean {
  const { state } = view;
  let { from, to } = state.selection.main;
  if (from === to || !event.clipboardData) return false;
  const line = getLineAt(state, from);
  // Hidden markers belong to the text that they format.
  for (const span of [...listSpans(line), ...listSpans(getLineAt(state, to))]) {
    if (from <= span.contentFrom && to >= span.contentTo)
      [from, to] = [Math.min(from, span.from), Math.max(to, span.to)];
  }
  if (from === line.contentFrom && to > line.to) from = line.from;
  const source = state.sliceDoc(from, to);
  event.clipboardData.setData('text/plain', line.kind === 'code' ? source : toReadableText(source));
  event.clipboardData.setData(SOURCE_TYPE, source);
  if (event.type === 'cut') dispatchEdit(view, { changes: { from, to }, userEvent: 'delete.cut' });
  return true;
}

function pasteText(view: EditorView, text: string): void {
  const { state } = view;
  const { from, to } = state.selection.main;
  const line = getLineAt(state, from);
  const pastedLines = parseLines(text);
  let [start, insert] = [from, text];
  const selectedText = state.sliceDoc(from, to);
  if (
    /^https?:\/\/[^\s()]+$/.test(text) &&
    /^[^\n[\]/]+$/.test(selectedText) &&
    hasInlineContent(line) &&
    from >= line.contentFrom
  ) {
    insert = `[${selectedText}](${text})`;
  } else if (isListItem(line) && from === line.contentFrom && pastedLines[0]!.marker) {
    start = line.markerFrom;
  } else if (
    isListItem(line) &&
    from >= line.contentFrom &&
    pastedLines.every(({ kind }) => kind === 'text' || kind === 'blank')
  ) {
    // Each plain line becomes an item.
    insert = text
      .replace(/\n+$/, '')
      .replace(/\n\s*/g, `\n${state.sliceDoc(line.from, line.markerFrom)}${getNextMarker(state, line)}`);
  }
  dispatchEdit(view, {
    changes: { from: start, to, insert },
    selection: { anchor: start + insert.length },
    userEvent: 'input.paste',
  });
}

export function createClipboardExtension(onFiles: (files: File[]) => void): Extension {
  return [
    EditorView.clipboardInputFilter.of(normalizeLineBreaks),
    EditorView.domEventHandlers({
      copy: copySelection,
      cut: copySelection,
      paste({ clipboardData }, view) {
        if (!clipboardData || view.state.readOnly) return false;
        const [source, html, plainText] = [SOURCE_TYPE, 'text/html', 'text/plain'].map((type) =>
          clipboardData.getData(type),
        );
        // Office applications put a picture of copied text beside the text itself.
        if (clipboardData.files.length > 0 && !(html && plainText)) {
          onFiles([...clipboardData.files]);
          return true;
        }
        const text = source || (html && hasInlineContent(getLineAt(view.state)) && convertHtml(html)) || plainText;
        if (text) pasteText(view, normalizeLineBreaks(text));
        return Boolean(text);
      },
      drop(event, view) {
        if (!event.dataTransfer?.files.length || view.state.readOnly) return false;
        view.dispatch({ selection: { anchor: view.posAtCoords(event, false) } });
        view.focus();
        onFiles([...event.dataTransfer.files]);
        event.stopPropagation();
        return true;
      },
    }),
  ];
}
