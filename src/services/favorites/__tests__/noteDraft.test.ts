import { randomUUID } from 'node:crypto';
import { createFavoriteNetwork } from '../../../../test/fakes/favoriteNetwork';
import {
  AUTOSAVE_DELAY_MS,
  createNoteDraft,
  LOCAL_SAVE_INTERVAL_MS,
  MAX_DRAFT_CODE_UNITS,
  VERSION_INTERVAL_MS,
} from '../noteDraft';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

let network, device, otherDevice, noteId, draft, closeDraft;
const typeBody = (insert) => draft.editBody([{ from: 0, to: getDraftBody().length, insert }]);
const getDraftBody = () => draft.getState().bodyMarkdown;
const getServerBodies = () => [...network.server.documents.values()].map(({ bodyMarkdown }) => bodyMarkdown);

async function syncAfter(delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  await network.deliverAll();
}

async function editOnOtherDevice(bodyMarkdown) {
  otherDevice.favorites.storeNote(noteId, { title: 'Shared', bodyMarkdown });
  await syncAfter(1);
}

beforeEach(async () => {
  jest.clearAllTimers();
  network = createFavoriteNetwork();
  ({
    devices: [device, otherDevice],
    noteId,
  } = await network.seedSharedNote(2));
  draft = createNoteDraft(device.favorites, noteId);
  closeDraft = draft.openDraft();
});

test('saves one second after typing stops', async () => {
  typeBody('a');
  await syncAfter(999);
  typeBody('ab');
  await syncAfter(999);
  expect(getServerBodies()).toEqual(['base']);
  await syncAfter(1);
  expect(getServerBodies()).toEqual(['ab']);
});

test('stores continuous typing on the device before the autosave', async () => {
  for (let elapsedMs = 0; elapsedMs < LOCAL_SAVE_INTERVAL_MS; elapsedMs += 500) {
    typeBody(`typed at ${elapsedMs}`);
    await syncAfter(500);
  }
  expect(device.adapters.keyValueStore.dumpRows()).toContain(getDraftBody());
  expect(getServerBodies()).toEqual(['base']);
});

test('saves at once when the app enters the background', async () => {
  typeBody('typed');
  device.adapters.deviceStatus.setState({ isForeground: false, isFocused: false });
  await syncAfter(0);
  expect(getServerBodies()).toEqual(['typed']);
});

test('saves in the first note only when another note opens within 200 ms, and discards the untouched one', async () => {
  typeBody('typed');
  await syncAfter(199);
  closeDraft();
  const closeSecondDraft = createNoteDraft(device.favorites, randomUUID()).openDraft();
  await syncAfter(AUTOSAVE_DELAY_MS);
  closeSecondDraft();
  await syncAfter(AUTOSAVE_DELAY_MS);
  expect(getServerBodies()).toEqual(['typed']);
});

test('moves a note that is left blank to Recently deleted, with the text that it had', async () => {
  draft.setTitle('');
  typeBody(' \n');
  closeDraft();
  await syncAfter(0);
  expect(otherDevice.favorites.listFavorites()).toEqual([]);
  expect(otherDevice.favorites.listDeletedFavorites()).toMatchObject([{ title: 'Shared', bodyMarkdown: 'base' }]);
});

test('makes no conflicted copy from ten autosaves whose acknowledgements are 3 s late', async () => {
  for (let saveCount = 1; saveCount <= 10; saveCount++) {
    typeBody(`save ${saveCount}`);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
    if (saveCount % 3 === 1) await device.deliverPacket();
    await device.deliverSnapshot();
    expect(getDraftBody()).toBe(`save ${saveCount}`);
  }
  await syncAfter(0);
  expect(getServerBodies()).toEqual(['save 10']);
});

test('recognizes an unacknowledged write after another device has edited on top of it twice', async () => {
  typeBody('first');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
  await device.deliverPacket();
  device.setOnline(false);
  await device.restartApp();
  await syncAfter(0);
  await editOnOtherDevice('first second');
  await editOnOtherDevice('first second third');
  device.setOnline(true);
  await syncAfter(0);
  expect(getServerBodies()).toEqual(['first second third']);
  expect(device.jobs.countUnsyncedJobs().note).toBe(0);
});

test('shows a remote edit while idle, but never during typing', async () => {
  await editOnOtherDevice('remote 1');
  expect(getDraftBody()).toBe('remote 1');
  typeBody('local');
  await editOnOtherDevice('remote 2');
  expect(getDraftBody()).toBe('local');
  await syncAfter(AUTOSAVE_DELAY_MS);
  expect(getDraftBody()).toBe('local');
  expect(getServerBodies()).toEqual(['local', 'remote 2']);
});

test('keeps text over the limit on the device, across a restart, until it is shortened', async () => {
  typeBody('a'.repeat(20_001));
  await device.restartApp();
  await syncAfter(AUTOSAVE_DELAY_MS);
  expect(getServerBodies()).toEqual(['base']);
  expect(device.jobs.countUnsyncedJobs().note).toBe(1);
  await device.favorites.updateNote(noteId, (note) => ({ ...note, bodyMarkdown: note.bodyMarkdown.slice(1) }));
  await syncAfter(0);
  expect(getServerBodies()).toEqual(['a'.repeat(20_000)]);
});

test('refuses a paste that the device could not store, and keeps the text', () => {
  expect(() => typeBody('a'.repeat(MAX_DRAFT_CODE_UNITS + 1))).toThrow(/exceeds/);
  expect(getDraftBody()).toBe('base');
});

test('counts a title in graphemes', async () => {
  const createNote = (emojiCount) => device.favorites.createNote({ title: '👩🏽‍🍳'.repeat(emojiCount), bodyMarkdown: '' });
  await expect(createNote(100)).resolves.toEqual(expect.any(String));
  await expect(createNote(101)).rejects.toMatchObject({ reason: 'favorites.errors.titleTooLong' });
});

test('retries an edit that the server rejected', async () => {
  network.faults.rejectsCommits = true;
  typeBody('typed');
  await syncAfter(AUTOSAVE_DELAY_MS);
  expect(device.favorites.getSyncState(noteId)).toBe('blocked');
  network.faults.rejectsCommits = false;
  await syncAfter(10_000);
  expect(getServerBodies()).toEqual(['typed']);
});

test('syncs while the local store rejects writes', async () => {
  device.adapters.keyValueStore.limits.rejectsWrites = true;
  typeBody('typed');
  await syncAfter(AUTOSAVE_DELAY_MS);
  expect(getServerBodies()).toEqual(['typed']);
});

test('applies updateNote on top of text that awaits its autosave', async () => {
  typeBody('t');
  typeBody('typed');
  await device.favorites.updateNote(noteId, (note) => ({ ...note, bodyMarkdown: `${note.bodyMarkdown}\n- [ ] task` }));
  expect(getDraftBody()).toBe('typed\n- [ ] task');
});

test('reports a remote change as minimal edits', async () => {
  await editOnOtherDevice('- [ ] milk\n- [ ] eggs\nend');
  const listener = jest.fn();
  draft.subscribe(listener);
  await editOnOtherDevice('- [x] milk\n- [ ] eggs\nthe end');
  expect(listener.mock.calls).toEqual([
    [
      [
        { from: 3, to: 4, insert: 'x' },
        { from: 22, to: 22, insert: 'the ' },
      ],
    ],
  ]);
});

test('keeps a version before the first change, before a large deletion, and every ten minutes', async () => {
  const appendText = (insert) => draft.editBody([{ from: getDraftBody().length, to: getDraftBody().length, insert }]);
  appendText(' one');
  appendText(' two');
  typeBody('erased');
  await syncAfter(VERSION_INTERVAL_MS);
  appendText(' later');
  await syncAfter(AUTOSAVE_DELAY_MS);
  expect(network.noteVersions.map(({ bodyMarkdown }) => bodyMarkdown)).toEqual(['base', 'base one two', 'erased']);
});

test.each([['pin'], ['edit']])(
  'a pin and a concurrent edit make no conflicted copy when the %s arrives first',
  async (first) => {
    const lateDevice = first === 'pin' ? device : otherDevice;
    lateDevice.setOnline(false);
    typeBody('edited');
    await otherDevice.favorites.setPinned([noteId], true);
    await syncAfter(AUTOSAVE_DELAY_MS);
    lateDevice.setOnline(true);
    await syncAfter(0);
    expect([...network.server.documents.values()]).toMatchObject([{ bodyMarkdown: 'edited', isPinned: true }]);
  },
);
