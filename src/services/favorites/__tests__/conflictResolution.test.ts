import { createFavoriteNetwork } from '../../../../test/fakes/favoriteNetwork';
import { applyMerge, findConflictedCopy, planMerge } from '../conflictResolution';
import { createNoteDraft } from '../noteDraft';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

test.each([1_100, 1_300, 1_900])(
  'two devices that type every %i ms make one copy each, and Merge restores every line',
  async (intervalMs) => {
    jest.clearAllTimers();
    const network = createFavoriteNetwork();
    const { devices, noteId } = await network.seedSharedNote(2);
    const drafts = devices.map((device) => createNoteDraft(device.favorites, noteId));
    drafts.forEach((draft) => draft.openDraft());
    const expectedLines = ['base'];
    for (let elapsedMs = 0; elapsedMs < 13_000; elapsedMs += 100) {
      drafts.forEach((draft, index) => {
        if (elapsedMs > 10_000 || elapsedMs % intervalMs !== 400 * index) return;
        const { length } = draft.getState().bodyMarkdown;
        expectedLines.push(`- ${index}at${elapsedMs}`);
        draft.editBody([{ from: length, to: length, insert: `\n${expectedLines.at(-1)}` }]);
      });
      await jest.advanceTimersByTimeAsync(100);
      await network.deliverAll();
    }

    const { favorites } = devices[0];
    const copyAuthors = favorites.listFavorites().flatMap(({ conflict }) => conflict?.deviceId ?? []);
    expect([1, 2]).toContain(copyAuthors.length);
    expect(new Set(copyAuthors).size).toBe(copyAuthors.length);
    while (findConflictedCopy(favorites, noteId)) {
      const plan = planMerge(favorites, findConflictedCopy(favorites, noteId).id);
      expect(plan.conflicts).toEqual([]);
      await applyMerge(favorites, plan, []);
    }
    await network.deliverAll();
    const mergedLines = devices[1].favorites.listFavorites().map(({ bodyMarkdown }) => bodyMarkdown.split('\n').sort());
    expect(mergedLines).toEqual([expectedLines.sort()]);
  },
);
