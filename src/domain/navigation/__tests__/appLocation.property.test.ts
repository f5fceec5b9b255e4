import fc from 'fast-check';
import {
  getScreenId,
  listScreenIds,
  listShownScreenIds,
  pushRoute,
  ROOT_LOCATION,
  selectStack,
  TAB_NAMES,
} from '../appLocation';

const routeArbitrary = fc.record({
  name: fc.constantFrom('Conversation', 'ChatInfo', 'ChatSearch', 'ImageViewer'),
  params: fc.record({ conversationId: fc.constantFrom('a', 'b') }),
});

test('a pushed screen is on top, is mounted once, and shares the window with no more screens than fit', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...TAB_NAMES), routeArbitrary)),
      fc.constantFrom(1, 2, 3),
      (steps, paneCount) => {
        let location = ROOT_LOCATION;
        for (const [tab, route] of steps) {
          location = pushRoute({ ...location, tab }, route);
          const [screenIds, shownIds] = [listScreenIds(location), listShownScreenIds(location, paneCount)];
          expect(new Set(screenIds).size).toBe(screenIds.length);
          expect(shownIds.at(-1)).toBe(getScreenId(route));
          expect(shownIds.length).toBeLessThanOrEqual(paneCount);
        }
      },
    ),
  );
});

test.each([
  [1, ['AddMembers/a']],
  [2, ['Chats', 'AddMembers/a']],
  [3, ['Chats', 'Conversation/a', 'AddMembers/a']],
])('%i panes show %j', (paneCount, expectedIds) => {
  const stack = ['Conversation', 'ChatInfo', 'AddMembers'].map((name) => ({ name, params: { conversationId: 'a' } }));
  expect(listShownScreenIds(selectStack(ROOT_LOCATION, 'Chats', stack), paneCount)).toEqual(expectedIds);
});
