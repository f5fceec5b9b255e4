// The app's end of the editor: keeps a NoteSource and the page's copy of its body equal.
import { ChangeSet } from '@codemirror/state';
import { diffBodies } from '../../domain/favorite/noteDiff';
import { applyBodyEdits, type BodyEdit, type NoteSource } from '../../domain/favorite/noteSource';
import { createChangeChannel, type ChangeChannel, type ChangePacket } from './changeChannel';
import type { HostMessage, TickAuthorName } from './editorProtocol';

interface EditorHostOptions {
  postMessage(message: HostMessage): void;
  getTickAuthorName(userId: string): string | undefined;
  /** The source refused an edit, which has been reverted on the page. */
  onRefusal(error: unknown): void;
}

export interface EditorHost {
  /** Also after the page has reloaded. */
  connectPage(): void;
  /** Returns the edits that it passed to the source. */
  receiveChanges(packet: ChangePacket): BodyEdit[];
  /** For an edit that the user makes outside the page. It enters the page's undo history. */
  editBody(edits: BodyEdit[]): void;
  /** Must be called for every notification of the source. */
  forwardEdits(externalEdits: BodyEdit[]): void;
}

export function createEditorHost(
  source: NoteSource,
  { postMessage, getTickAuthorName, onRefusal }: EditorHostOptions,
): EditorHost {
  let channel: ChangeChannel | undefined;
  /** The body after every change that has passed through `channel`. */
  let body = source.getState().bodyMarkdown;
  let sentTickAuthors = '[]';

  function listTickAuthorNames(): TickAuthorName[] {
    return Object.entries(source.getState().tickAuthorIds ?? {}).map(([offset, userId]) => [
      Number(offset),
      getTickAuthorName(userId) ?? '',
    ]);
  }

  function sendEdits(edits: BodyEdit[], options?: { tickAuthorNames?: TickAuthorName[]; isUndoable?: boolean }): void {
    if (edits.length === 0 && !options?.tickAuthorNames) return;
    const changes = ChangeSet.of(edits, body.length, '\n');
    body = applyBodyEdits(body, edits);
    if (channel) postMessage({ type: 'changes', packet: channel.encodeChanges(changes), ...options });
  }

  function forwardEdits(externalEdits: BodyEdit[]): void {
    const { bodyMarkdown } = source.getState();
    // A refused edit, and a change from before the subscription, have no `externalEdits`.
    sendEdits(applyBodyEdits(body, externalEdits) === bodyMarkdown ? externalEdits : diffBodies(body, bodyMarkdown));
    const tickAuthorNames = listTickAuthorNames();
    if (JSON.stringify(tickAuthorNames) === sentTickAuthors) return;
    sentTickAuthors = JSON.stringify(tickAuthorNames);
    sendEdits([], { tickAuthorNames });
  }

  function editSource(edits: BodyEdit[]): void {
    try {
      if (edits.length > 0) source.editBody(edits);
    } catch (error) {
      forwardEdits([]);
      onRefusal(error);
    }
  }

  return {
    forwardEdits,
    connectPage() {
      const tickAuthorNames = listTickAuthorNames();
      channel = createChangeChannel(false);
      body = source.getState().bodyMarkdown;
      sentTickAuthors = JSON.stringify(tickAuthorNames);
      postMessage({ type: 'load', body, tickAuthorNames });
    },
    receiveChanges(packet) {
      const edits: BodyEdit[] = [];
      channel
        ?.decodeChanges(packet)
        .iterChanges((from, to, _newFrom, _newTo, text) => edits.push({ from, to, insert: text.toString() }));
      body = applyBodyEdits(body, edits);
      editSource(edits);
      return edits;
    },
    editBody(edits) {
      sendEdits(edits, { isUndoable: true });
      editSource(edits);
    },
  };
}
