// The note editor's state and commands without a browser. In marked text, one `|` is the caret and two enclose the selection.
import { redo, undo } from '@codemirror/commands';
import {
  createEditorState,
  dispatchEdit,
  planFormat,
  settingsFacet,
} from '../../src/components/noteEditor/page/editorState';
import { breakLine, deleteForward, deleteBackward, toggleTick } from '../../src/components/noteEditor/page/keyCommands';
import { insertAttachmentLine, swapItem } from '../../src/components/noteEditor/page/lineCommands';

export const PAGE_SETTINGS = {
  isReadOnly: false,
  attachments: {},
  labels: { body: 'Note', placeholder: 'Write', todo: 'To-do item', openChat: 'Open chat' },
};

export function createHeadlessEditor(body: string, onTransaction = () => undefined) {
  const editor = {
    state: createEditorState(body, [], settingsFacet.of(PAGE_SETTINGS)),
    dispatch(transaction) {
      editor.state = transaction.state;
      onTransaction(transaction);
    },
    update: (spec) => editor.dispatch(editor.state.update(spec)),
    select: (anchor, head = anchor) => editor.update({ selection: { anchor, head }, userEvent: 'select.pointer' }),
    /** `{name}` is a key or a format; anything else is typed. */
    perform(input: string) {
      for (const [text, name] of input.matchAll(/\{(\w+)\}|[^]/gu)) {
        const { state } = editor;
        if (name) runCommand(name);
        else editor.update({ ...state.replaceSelection(text), userEvent: 'input.type' });
      }
    },
    getMarkedText() {
      const { from, to } = editor.state.selection.main;
      const text = editor.state.doc.toString();
      return `${text.slice(0, from)}|${from === to ? '' : `${text.slice(from, to)}|`}${text.slice(to)}`;
    },
  };

  function runCommand(name) {
    const { state } = editor;
    const { head } = state.selection.main;
    const commands = {
      Enter: () => dispatchEdit(editor, breakLine(state)),
      Backspace: () =>
        dispatchEdit(editor, deleteBackward(state)) ||
        editor.update({ changes: { from: Math.max(0, head - 1), to: head }, userEvent: 'delete.backward' }),
      Delete: () => dispatchEdit(editor, deleteForward(state)),
      Home: () => editor.update({ selection: { anchor: state.doc.lineAt(head).from } }),
      Left: () => editor.update({ selection: { anchor: Math.max(0, head - 1) } }),
      tick: () => dispatchEdit(editor, toggleTick(state)),
      moveUp: () => dispatchEdit(editor, swapItem(state, -1)),
      moveDown: () => dispatchEdit(editor, swapItem(state, 1)),
      attach: () => dispatchEdit(editor, insertAttachmentLine(state, 'FILE')),
      undo: () => undo(editor),
      redo: () => redo(editor),
    };
    return commands[name] ? commands[name]() : dispatchEdit(editor, planFormat(state, name));
  }
  return editor;
}

export function openMarkedText(markedText: string) {
  const [before, ...rest] = markedText.split('|');
  const editor = createHeadlessEditor(markedText.replaceAll('|', ''));
  editor.select(before.length, before.length + (rest.length === 2 ? rest[0].length : 0));
  return editor;
}
