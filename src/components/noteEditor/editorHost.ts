// The app's end of the editor: keeps a NoteSource and the page's copy of its body equal.
import { ChangeSet } from '@codemirror/state';
import { diffBodies } from '../../domain/favorite/noteDiff';
import { applyBodyEdits, type BodyEdit, type NoteSource } from '../../domain/favorite/noteSource';
import { createChangeChannel, type ChangeChannel, type ChangePacket } from './changeChannel';
import type { HostMessage, TickerName } from './editorProtocol';

interface EditorHostOptions {
  postMessage(message: HostMessage): void;
  getTickerName(userId: string): string | undefined;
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
  { postMessage, getTickerName, onRefusal }: EditorHostOptions,
): EditorHost {
  let channel: ChangeChannel | undefined;
  /** The body after every change that has passed through `channel`. */
  let body = source.getState().bodyMarkdown;
  let sentTickers = '[]';

  function listTickerNames(): TickerName[] {
    return Object.entries(source.getState().tickerIds ?? {}).map(([offset, userId]) => [
      Number(offset),
      getTickerName(userId) ?? '',
    ]);
  }

  function sendEdits(edits: BodyEdit[], options?: { tickerNames?: TickerName[]; isUndoable?: boolean }): void {
    if (edits.length === 0 && !options?.tickerNames) return;
    const changes = ChangeSet.of(edits, body.length, '\n');
    body = applyBodyEdits(body, edits);
    if (channel) postMessage({ type: 'changes', packet: channel.encodeChanges(changes), ...options });
  }

  function forwardEdits(externalEdits: BodyEdit[]): void {
    const { bodyMarkdown } = source.getState();
    // A refused edit, and a change from before the subscription, have no `externalEdits`.
    sendEdits(applyBodyEdits(body, externalEdits) === bodyMarkdown ? externalEdits : diffBodies(body, bodyMarkdown));
    const tickerNames = listTickerNames();
    if (JSON.stringify(tickerNames) === sentTickers) return;
    sentTickers = JSON.stringify(tickerNames);
    sendEdits([], { tickerNames });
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
      const tickerNames = listTickerNames();
      channel = createChangeChannel(false);
      body = source.getState().bodyMarkdown;
      sentTickers = JSON.stringify(tickerNames);
      postMessage({ type: 'load', body, tickerNames });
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
