import { renderHook } from '@testing-library/react-native';
import { useMessageMatches } from '../useMessageMatches';

test('a new query first renders the newest matches of a long history, and then all of them', async () => {
  const entries = Array.from({ length: 50_000 }, (_, index) => ({ item: index, foldedText: `text ${index}.` }));
  const filters = {};
  const matchCounts = [];
  const { result, rerender } = await renderHook(
    (terms) => {
      const matches = useMessageMatches(entries, terms, filters);
      matchCounts.push(matches.length);
      return matches;
    },
    { initialProps: [] },
  );
  await rerender(['00.']);
  expect(matchCounts).toEqual([0, 199, 499]);
  await rerender(['49999']);
  expect([matchCounts[3], result.current]).toEqual([1, [49_999]]);
});
