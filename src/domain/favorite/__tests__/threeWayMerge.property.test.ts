import fc from 'fast-check';
import { diffBodies } from '../noteDiff';
import { applyBodyEdits } from '../noteSource';
import { mergeTexts } from '../threeWayMerge';

test.each([
  ['ticks of adjacent items', '- [ ] a\n- [ ] b', '- [x] a\n- [ ] b', '- [ ] a\n- [x] b', ['- [x] a', '- [x] b']],
  [
    'a tick and an edit of one item',
    '- [ ] milk',
    '- [x] milk',
    '- [ ] new\n- [ ] oat milk',
    ['- [ ] new', '- [x] oat milk'],
  ],
  ['two additions', '- a', '- a\n- b\n- same', '- a\n- same\n- c', ['- a', '- b', '- same', '- c']],
  ['a deletion beside an edit', 'one\ntwo\nthree', 'two\nthree', 'one\ntwo!\nthree', ['two!', 'three']],
  [
    'different words of a line',
    'Lunch on Monday at 12',
    'Dinner on Monday at 12',
    'Lunch on Monday at 19',
    ['Dinner on Monday at 19'],
  ],
  ['different characters of a Japanese line', '月曜に東京へ', '火曜に東京へ', '月曜に大阪へ', ['火曜に大阪へ']],
  [
    'one word changed twice',
    'At 12:30',
    'At 13:30',
    'At 12:45',
    [{ base: 'At 12:30', left: 'At 13:30', right: 'At 12:45' }],
  ],
  ['an edit of a deleted line', 'a\ncode 1', 'a', 'a\ncode 2', ['a', { base: 'code 1', left: null, right: 'code 2' }]],
])('merges %s', (_description, base, left, right, expectedLines) => {
  expect(mergeTexts(base, left, right)).toEqual(expectedLines);
});

test('Merge loses no line, and has conflicts only in lines that both sides changed', () => {
  const changeArbitrary = fc.record({
    action: fc.constantFrom('keep', 'keep', 'tick', 'edit', 'delete'),
    inserts: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(fc.tuple(changeArbitrary, changeArbitrary), { maxLength: 12 }), (changes) => {
      const getBaseLine = (index) => `- [ ] ${String.fromCharCode(97 + index).repeat(6)}`;
      const [left, right] = ['L', 'R'].map((name, side) =>
        changes.flatMap((pair, index) => {
          const { action, inserts } = pair[side];
          const line = getBaseLine(index);
          const result = {
            keep: [line],
            tick: [line.replace('[ ]', '[x]')],
            edit: [`${line} ${name}${index}E`],
            delete: [],
          }[action];
          return inserts ? [...result, `- ${name}${index}N`] : result;
        }),
      );
      const baseLines = changes.map((_pair, index) => getBaseLine(index));
      const merged = mergeTexts(baseLines.join('\n'), left.join('\n'), right.join('\n'));
      const keptText = merged
        .map((line) => (typeof line === 'string' ? line : `${line.left}\n${line.right}`))
        .join('\n');
      for (const word of `${left} ${right}`.match(/[LR]\d+[EN]/g) ?? []) expect(keptText).toContain(word);
      changes.forEach((pair, index) => {
        const actions = pair.map(({ action }) => action);
        const line = actions.includes('tick') ? baseLines[index].replace('[ ]', '[x]') : baseLines[index];
        if (!actions.includes('delete')) expect(keptText).toContain(line);
        if (actions.includes('keep')) expect(merged.map(({ base }) => base)).not.toContain(baseLines[index]);
      });
    }),
    { numRuns: 1_000 },
  );
});

test('the edits between two bodies turn one into the other and split no surrogate pair', () => {
  const bodyArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '\n', '\r\n', '😀', '😁') });
  fc.assert(
    fc.property(bodyArbitrary, bodyArbitrary, (previousBody, body) => {
      const edits = diffBodies(previousBody, body);
      expect(applyBodyEdits(previousBody, edits)).toBe(body);
      expect(edits.filter(({ insert }) => !insert.isWellFormed())).toEqual([]);
    }),
    { numRuns: 500 },
  );
});
