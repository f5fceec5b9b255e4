// The schedule's actions on the group's shared note, and what must hold for it afterwards.
import { database } from '../support/accounts';
import { refreshSharedNote } from '../../functions/src/sharedNotes/noteRefresh';
import { readNoteContent } from '../../src/domain/sharedNote/noteDocument';
import { mergeNoteUpdates } from '../../src/domain/sharedNote/noteMerge';
import { getUpdatesPath } from '../../src/domain/sharedNote/sharedNote';
import { decodeDocument } from '../../src/utils/timestamps';
import { waitUntil } from '../support/waitUntil';

export const SHARED_NOTE_BODY = Array.from({ length: 6 }, (_, index) => `- [ ] item${index}\n`).join('');

/** Resolves to whether the edit was made. A former member's is refused. */
function editSharedNote({ device, simulation }, getEdits) {
  return device.client.sharedNotes.editNote(simulation.sharedNote.id, getEdits).then(
    () => true,
    (error) => expect(error.reason).toBe('sharedNotes.errors.readOnly'),
  );
}

export const createSharedNoteOperations = (trackPersistence) => {
  function recordEdit(step, text) {
    step.simulation.sharedNote.edits.push({ text, token: step.token, userId: step.account.id });
    trackPersistence(step);
  }
  return {
    typeInSharedNote: [
      10,
      async (step) => {
        function insertToken(body) {
          const { index } = step.selectItem([...body.matchAll(/\n/g)]);
          return [{ from: index, to: index, insert: step.token }];
        }
        if (await editSharedNote(step, (body) => (body ? insertToken(body) : []))) recordEdit(step, step.token);
      },
    ],
    tickSharedTodo: [
      4,
      async (step) => {
        const label = `] item${step.selector % 6}`;
        const tickItem = (body) => [{ from: body.indexOf(label) - 1, to: body.indexOf(label), insert: 'x' }];
        if (await editSharedNote(step, tickItem)) recordEdit(step, `[x${label}`);
      },
    ],
    deleteFromSharedNote: [
      3,
      (step) =>
        editSharedNote(step, (body) => {
          const match = step.selectItem([...body.matchAll(/<\d+>/g)]);
          if (match) step.simulation.optionalTokens.add(match[0]);
          return match ? [{ from: match.index, to: match.index + match[0].length, insert: '' }] : [];
        }),
    ],
    // The emulator can fail a commit that it has applied.
    compactSharedNote: [2, ({ simulation }) => waitUntil(() => refreshSharedNote(simulation.sharedNote.id, 1))],
  };
};

/** An edit is in the shared note or, if its author had left when it was sent, in a private note of theirs. */
export async function checkSharedNote(
  { sharedNote, optionalTokens, groupId },
  { account, device },
  waitForConvergence,
) {
  const { docs } = await database.collection(getUpdatesPath(sharedNote.id)).get();
  const { document, droppedUpdates } = mergeNoteUpdates(docs.map(decodeDocument));
  const { bodyMarkdown } = readNoteContent(document);
  const { favorites, sharedNotes } = device.client;
  expect(droppedUpdates).toEqual([]);
  expect(bodyMarkdown).toMatch(/^(- \[[ x]\] item\d(<\d+>)*\n){6}$/);
  if (device.getChat(groupId).isMember)
    await waitForConvergence(() => expect(sharedNotes.getNote(sharedNote.id).bodyMarkdown).toBe(bodyMarkdown));
  const retainedText = [bodyMarkdown, ...favorites.listFavorites().map((note) => note.bodyMarkdown)].join();
  const lostEdits = sharedNote.edits.filter(
    ({ text, token, userId }) => userId === account.id && !optionalTokens.has(token) && !retainedText.includes(text),
  );
  expect({ lostEdits }).toEqual({ lostEdits: [] });
}
