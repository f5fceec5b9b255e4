// The editor's state without its view: extensions, settings, commands, and changes from the app.
import { history, isolateHistory, redoDepth, undoDepth } from '@codemirror/commands';
import {
  EditorState,
  Facet,
  StateEffect,
  StateField,
  Transaction,
  type Extension,
  type TransactionSpec,
} from '@codemirror/state';
import { parseLines } from '../../../domain/favorite/noteLines';
import type { ChangeChannel } from '../changeChannel';
import type {
  EditorStatus,
  HostMessage,
  LineFormat,
  NoteFormat,
  PageSettings,
  TickAuthorName,
} from '../editorProtocol';
import { listInlineFormats, toggleInlineFormat } from './inlineCommands';
import { LINE_FORMATS, shiftItems, toggleLineFormat, toggleQuote, toggleRule } from './lineCommands';
import { caretFilter, getLineAt, linesField } from './lineState';
import { typingRunField, typingRunFilter } from './typingRun';

export const settingsFacet = Facet.define<PageSettings, PageSettings>({ combine: ([settings]) => settings! });

const setTickAuthorNames = StateEffect.define<TickAuthorName[]>();

export const tickAuthorNamesField = StateField.define<TickAuthorName[]>({
  create: () => [],
  update: (names, { effects, changes }) =>
    effects.find((effect) => effect.is(setTickAuthorNames))?.value ??
    names.map(([offset, name]) => [changes.mapPos(offset), name]),
});

export function createEditorState(body: string, tickAuthorNames: TickAuthorName[], extensions: Extension): EditorState {
  return EditorState.create({
    doc: body,
    selection: { anchor: parseLines(body.split('\n', 1)[0]!)[0]!.contentFrom },
    extensions: [
      // By default, CRLF would become LF.
      EditorState.lineSeparator.of('\n'),
      history(),
      linesField,
      typingRunField,
      tickAuthorNamesField.init(() => tickAuthorNames),
      // Filters run in reverse order.
      caretFilter,
      typingRunFilter,
      extensions,
    ],
  });
}

export function planFormat(state: EditorState, format: NoteFormat): TransactionSpec | null {
  switch (format) {
    case 'bold':
    case 'italic':
    case 'strikethrough':
    case 'code':
      return toggleInlineFormat(state, format);
    case 'indent':
    case 'outdent':
      return shiftItems(state, format === 'indent' ? 1 : -1);
    case 'quote':
      return toggleQuote(state);
    case 'rule':
      return toggleRule(state);
    default:
      return toggleLineFormat(state, format);
  }
}

/** Applies a command as one undo step. Returns whether it applied. */
export function dispatchEdit(
  target: { state: EditorState; dispatch(transaction: Transaction): void },
  spec: TransactionSpec | null,
): boolean {
  if (!spec || target.state.readOnly) return false;
  target.dispatch(target.state.update({ scrollIntoView: true, annotations: isolateHistory.of('full'), ...spec }));
  return true;
}

export function planHostChanges(
  channel: ChangeChannel,
  { packet, tickAuthorNames, isUndoable }: HostMessage & { type: 'changes' },
): TransactionSpec {
  const changes = channel.decodeChanges(packet);
  return {
    changes,
    effects:
      tickAuthorNames &&
      setTickAuthorNames.of(tickAuthorNames.map(([offset, name]) => [channel.mapRemoteOffset(offset), name])),
    annotations: [
      Transaction.remote.of(true),
      isUndoable ? isolateHistory.of('full') : Transaction.addToHistory.of(false),
    ],
  };
}

export function getEditorStatus(state: EditorState): EditorStatus {
  const { kind, quoteDepth } = getLineAt(state);
  const formats: NoteFormat[] = (Object.keys(LINE_FORMATS) as LineFormat[]).filter(
    (format) => LINE_FORMATS[format].kind === kind,
  );
  if (quoteDepth > 0) formats.push('quote');
  return {
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
    formats: [...formats, ...listInlineFormats(state)],
  };
}
