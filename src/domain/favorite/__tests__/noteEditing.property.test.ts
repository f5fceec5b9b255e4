import fc from 'fast-check';
import { toggleFormat } from '../noteFormatting';
import { toggleTodo } from '../noteMarkdown';
import { summarizeNote } from '../noteSummary';

const PREFIXES = ['', '- ', '- [ ] ', '- [x] ', '* [X] ', '  - [ ] ', '> - [ ] ', '3. ', '1. [ ] ', '# ', '```', '---'];
const WORDS = ['milk', ' ', '**', '*', '[ ]', '[x]', '「重要」', 'นม', '👩🏽‍🍳', '\t', '\u00a0', '|'];
const FORMATS = ['bulletList', 'numberedList', 'todo', 'heading', 'bold', 'rule'];

const lineArbitrary = fc
  .tuple(fc.constantFrom(...PREFIXES), fc.array(fc.constantFrom(...WORDS), { maxLength: 5 }))
  .map(([prefix, words]) => prefix + words.join(''));
const linesArbitrary = fc.array(lineArbitrary, { minLength: 1, maxLength: 12 });
const removeMarkup = (text) => text.replace(/[-*#[\]xX\d.\s]/g, '');

test('toggling a to-do changes only its own marker', () => {
  fc.assert(
    fc.property(linesArbitrary, fc.constantFrom('\n', '\r\n', '\r'), (lines, separator) => {
      const markdown = lines.join(separator);
      const { todos } = summarizeNote(markdown);
      for (const todo of todos) {
        const toggled = toggleTodo(markdown, todo.lineIndex);
        const changedCharacters = toggled.split('').filter((character, index) => character !== markdown[index]);
        expect(toggled).toHaveLength(markdown.length);
        expect(changedCharacters).toEqual([todo.isChecked ? ' ' : 'x']);
        expect(summarizeNote(toggled).todos).toEqual(
          todos.map((item) => (item === todo ? { ...item, isChecked: !item.isChecked } : item)),
        );
      }
    }),
    { numRuns: 1_000 },
  );
});

test('toolbar actions lose no text and leave a valid selection', () => {
  const formatsArbitrary = fc.array(fc.constantFrom(...FORMATS), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(linesArbitrary, fc.nat(), fc.nat(), formatsArbitrary, (lines, firstIndex, secondIndex, formats) => {
      const text = lines.join('\n');
      const indexes = [firstIndex, secondIndex].map((index) => index % (text.length + 1));
      const source = { text, selection: { start: Math.min(...indexes), end: Math.max(...indexes) } };
      const result = formats.reduce(toggleFormat, source);
      expect(removeMarkup(result.text)).toBe(removeMarkup(text));
      expect(result.selection.start).toBeGreaterThanOrEqual(0);
      expect(result.selection.start).toBeLessThanOrEqual(result.selection.end);
      expect(result.selection.end).toBeLessThanOrEqual(result.text.length);
    }),
    { numRuns: 2_000 },
  );
});

test('applying an action twice to a selection of plain text restores it exactly', () => {
  const plainLinesArbitrary = fc.array(fc.stringMatching(/^[a-z][a-z0-9 .#[\]-]{0,12}$/), { minLength: 1 });
  const formatArbitrary = fc.constantFrom(...FORMATS.filter((format) => format !== 'rule'));
  fc.assert(
    fc.property(plainLinesArbitrary, fc.nat(), formatArbitrary, (lines, startIndex, format) => {
      const text = lines.join('\n');
      const source = { text, selection: { start: startIndex % text.length, end: text.length } };
      expect(toggleFormat(toggleFormat(source, format), format).text).toBe(text);
    }),
    { numRuns: 500 },
  );
});
