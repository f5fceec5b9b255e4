// The page's end of the editor: owns the CodeMirror view, and exchanges changes and commands with the app.
import { redo, standardKeymap, undo } from '@codemirror/commands';
import { Compartment, EditorState, Transaction, type Extension } from '@codemirror/state';
import { EditorView, keymap, placeholder, type ViewUpdate } from '@codemirror/view';
import { debounce } from 'es-toolkit/function/debounce';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createChangeChannel } from '../changeChannel';
import type { EditorCommand, EditorStatus, HostMessage, PageEvent, PageSettings } from '../editorProtocol';
import { findNoteCommand } from '../noteShortcuts';
import { createClipboardExtension } from './clipboard';
import { decorationPlugin } from './decorations';
import {
  createEditorState,
  dispatchEdit,
  getEditorStatus,
  planFormat,
  planHostChanges,
  settingsFacet,
} from './editorState';
import { editorTheme } from './editorTheme';
import { breakLine, deleteForward, deleteBackward, toggleTick } from './keyCommands';
import { insertAttachmentLine, shiftItems, swapItem } from './lineCommands';
import type { EditPlanner } from './lineState';
import { settleTypingRun } from './typingRun';

/** CodeMirror reads a composition's last change up to 50 ms after its end. */
const COMPOSITION_END_DELAY_MS = 60;

const KEY_PLANNERS: Record<string, EditPlanner> = {
  Enter: breakLine,
  'Shift-Enter': breakLine,
  Backspace: deleteBackward,
  'Mod-Backspace': deleteBackward,
  'Alt-Backspace': deleteBackward,
  Delete: deleteForward,
  'Mod-Enter': toggleTick,
  // Where no item can shift, Tab leaves the editor.
  Tab: (state) => shiftItems(state, 1),
  'Shift-Tab': (state) => shiftItems(state, -1),
  'Mod-Alt-ArrowUp': (state) => swapItem(state, -1),
  'Mod-Alt-ArrowDown': (state) => swapItem(state, 1),
};

// With EditContext, Android loses track of a composition when text elsewhere changes.
Object.assign(EditorView, { EDIT_CONTEXT: false });

export interface EditorController {
  receiveMessage(message: HostMessage): void;
  applySettings(settings: PageSettings): void;
  destroyEditor(): void;
}

interface ControllerOptions {
  parent: HTMLElement;
  settings: PageSettings;
  postEvent(event: PageEvent): void;
  onFiles(files: File[]): void;
}

function toSettingsExtension(settings: PageSettings): Extension {
  const { isReadOnly, labels } = settings;
  return [
    settingsFacet.of(settings),
    EditorState.readOnly.of(isReadOnly),
    EditorView.editable.of(!isReadOnly),
    EditorView.contentAttributes.of({
      'aria-label': labels.body,
      tabindex: '0',
      spellcheck: 'true',
      autocorrect: 'on',
      autocapitalize: 'sentences',
    }),
    isReadOnly ? [] : placeholder(labels.placeholder),
  ];
}

const findUrl = ({ target }: Event): string | undefined =>
  (target as Element).closest<HTMLElement>('[data-url]')?.dataset.url;

export function createEditorController({ parent, settings, postEvent, onFiles }: ControllerOptions): EditorController {
  const settingsCompartment = new Compartment();
  const deferredMessages: (HostMessage & { type: 'changes' })[] = [];
  const scheduleCompositionEnd = debounce(finishComposition, COMPOSITION_END_DELAY_MS);
  let channel = createChangeChannel(true);
  let view: EditorView | undefined;
  let status: EditorStatus | undefined;
  let hasHadFocus = false;
  let hasComposedText = false;

  /** Does what a composition postpones: formats its text, and applies the changes that arrived meanwhile. */
  function finishComposition(): void {
    if (!view || view.composing) return;
    if (hasComposedText) view.dispatch({ ...settleTypingRun(view.state), userEvent: 'input.type' });
    hasComposedText = false;
    applyDeferredMessages(view);
  }

  function applyDeferredMessages(target: EditorView): void {
    while (deferredMessages.length > 0) target.dispatch(planHostChanges(channel, deferredMessages.shift()!));
  }

  function runPlanner(target: EditorView, planEdit: EditPlanner): boolean {
    // Android's keyboards compose every word, and a command may arrive before the composition ends.
    if (hasComposedText) dispatchEdit(target, settleTypingRun(target.state));
    return dispatchEdit(target, planEdit(target.state));
  }

  function runCommand(target: EditorView, command: EditorCommand): void {
    if (command === 'blur') return target.contentDOM.blur();
    if (command === 'undo' || command === 'redo') return void (command === 'undo' ? undo : redo)(target);
    if (!hasHadFocus) target.dispatch({ selection: { anchor: target.state.doc.length }, scrollIntoView: true });
    target.focus();
    if (command !== 'focus') runPlanner(target, (state) => planFormat(state, command));
  }

  function reportUpdate({ transactions, view: target }: ViewUpdate): void {
    // All are encoded first, because on desktop the app answers synchronously.
    const localTransactions = transactions.filter(
      (transaction) => transaction.docChanged && !transaction.annotation(Transaction.remote),
    );
    const packets = localTransactions.map(({ changes }) => channel.encodeChanges(changes));
    hasComposedText ||= localTransactions.some((transaction) => transaction.isUserEvent('input.type.compose'));
    for (const packet of packets) postEvent({ type: 'changes', packet });
    const newStatus = getEditorStatus(target.state);
    if (!isEqual(status, newStatus)) postEvent({ type: 'status', status: (status = newStatus) });
  }

  const eventHandlers = EditorView.domEventHandlers({
    keydown(event, target) {
      const command = findNoteCommand(event);
      if (!command || command === 'save' || command === 'togglePreview') return false;
      runCommand(target, command);
      return true;
    },
    mousedown: (event) => event.button === 0 && findUrl(event) !== undefined,
    click(event) {
      const url = findUrl(event);
      if (url) postEvent({ type: 'openUrl', url });
    },
  });
  const eventObservers = EditorView.domEventObservers({
    focus: () => (hasHadFocus = true),
    blur: () => scheduleCompositionEnd(),
    compositionend: () => scheduleCompositionEnd(),
  });
  const keyBindings = Object.entries(KEY_PLANNERS).map(([key, planEdit]) => ({
    key,
    run: (target: EditorView) => planEdit(target.state) !== null && runPlanner(target, planEdit),
  }));

  return {
    receiveMessage(message) {
      if (message.type === 'load') {
        const state = createEditorState(message.body, message.tickAuthorNames, [
          settingsCompartment.of(toSettingsExtension(settings)),
          eventHandlers,
          eventObservers,
          keymap.of([...keyBindings, ...standardKeymap]),
          createClipboardExtension(onFiles),
          decorationPlugin,
          editorTheme,
          EditorView.lineWrapping,
          EditorView.perLineTextDirection.of(true),
          EditorView.updateListener.of(reportUpdate),
        ]);
        channel = createChangeChannel(true);
        deferredMessages.length = 0;
        view?.destroy();
        view = new EditorView({ parent, state });
      } else if (!view) return;
      else if (message.type === 'changes') {
        deferredMessages.push(message);
        if (!view.composing && !hasComposedText) applyDeferredMessages(view);
        else scheduleCompositionEnd();
      } else if (message.type === 'command') runCommand(view, message.command);
      else {
        if (!hasHadFocus) view.dispatch({ selection: { anchor: view.state.doc.length } });
        runPlanner(view, (state) => insertAttachmentLine(state, message.text));
      }
    },
    applySettings(newSettings) {
      if (isEqual(settings, newSettings)) return;
      settings = newSettings;
      view?.dispatch({ effects: settingsCompartment.reconfigure(toSettingsExtension(settings)) });
    },
    destroyEditor() {
      scheduleCompositionEnd.cancel();
      view?.destroy();
      view = undefined;
    },
  };
}
