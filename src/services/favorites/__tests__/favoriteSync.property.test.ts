import fc from 'fast-check';
import { createFavoriteNetwork } from '../../../../test/fakes/favoriteNetwork';
import { AUTOSAVE_DELAY_MS, createNoteDraft } from '../noteDraft';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const ACTION_WEIGHTS = {
  type: 10,
  autosave: 8,
  pause: 1,
  packet: 10,
  snapshot: 3,
  deliverAll: 5,
  disconnect: 2,
  connect: 4,
  restart: 2,
  delete: 1,
};
const actionArbitrary = fc.oneof(
  ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
);
const stepsArbitrary = fc.array(fc.tuple(actionArbitrary, fc.nat(2)), { maxLength: 80, size: 'max' });
const describeNotes = (notes) =>
  notes.map(({ id, bodyMarkdown, isConflictedCopy }) => [id, bodyMarkdown, isConflictedCopy]).sort();

/** Every edit appends a unique word. Only deleting a note that shows the word may remove it. */
async function runSteps(steps) {
  jest.clearAllTimers();
  const network = createFavoriteNetwork();
  const { devices, noteId } = await network.seedSharedNote(3);
  const expectedWords = new Set(['base']);
  const drafts = new Map();

  function typeWord({ favorites }, word) {
    if (!favorites.getNote(noteId)) return;
    if (!drafts.has(favorites)) drafts.set(favorites, createNoteDraft(favorites, noteId)).get(favorites).openDraft();
    const draft = drafts.get(favorites);
    const { length } = draft.getState().bodyMarkdown;
    draft.editBody([{ from: length, to: length, insert: ` ${word}` }]);
    expectedWords.add(word);
  }

  function deleteNote({ favorites }) {
    drafts.get(favorites)?.flushAutosave();
    for (const word of favorites.getNote(noteId)?.bodyMarkdown.split(' ') ?? []) expectedWords.delete(word);
    return favorites.deleteFavorite(noteId);
  }

  for (const [stepIndex, [action, deviceIndex]] of steps.entries()) {
    const device = devices[deviceIndex];
    await {
      type: () => typeWord(device, `(word${stepIndex})`),
      pause: () => jest.advanceTimersByTime(AUTOSAVE_DELAY_MS),
      autosave: () => drafts.get(device.favorites)?.flushAutosave(),
      deliverAll: network.deliverAll,
      packet: device.deliverPacket,
      snapshot: device.deliverSnapshot,
      disconnect: () => device.setOnline(false),
      connect: () => device.setOnline(true),
      restart: device.restartApp,
      delete: () => deleteNote(device),
    }[action]();
    await jest.advanceTimersByTimeAsync(1);
  }
  jest.advanceTimersByTime(AUTOSAVE_DELAY_MS);
  devices.forEach((device) => device.setOnline(true));
  await network.deliverAll();
  const serverNotes = [...network.server.documents.values()].filter(({ deleted }) => !deleted);
  return { devices, serverNotes, expectedWords: [...expectedWords] };
}

test('three devices converge and lose no text after any interleaving of edits and disconnections', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { devices, serverNotes, expectedWords } = await runSteps(steps);
      for (const { favorites, jobs } of devices) {
        expect(jobs.countUnsyncedJobs()).toEqual({ message: 0, note: 0, change: 0 });
        expect(describeNotes(favorites.listFavorites())).toEqual(describeNotes(serverNotes));
      }
      const bodies = serverNotes.map(({ bodyMarkdown }) => bodyMarkdown);
      expect(bodies.join(' ').split(' ')).toEqual(expect.arrayContaining(expectedWords));
      const copyAuthors = serverNotes.flatMap(({ conflict }) => conflict?.deviceId ?? []);
      expect(new Set(copyAuthors).size).toBe(copyAuthors.length);
    }),
    { numRuns: 400 },
  ));

test('a device never conflicts with its own edits', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const editSteps = steps.filter(([action]) => action !== 'delete').map(([action]) => [action, 0]);
      const { serverNotes, expectedWords } = await runSteps(editSteps);
      expect(serverNotes.map(({ bodyMarkdown }) => bodyMarkdown)).toEqual([expectedWords.join(' ')]);
    }),
  ));
