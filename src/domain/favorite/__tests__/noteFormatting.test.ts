import { findChangeEnd } from '../../../utils/textEditing';
import { changeIndentation, continueList, toggleFormat } from '../noteFormatting';

/** One `|` is the caret; two enclose the selection. */
function parseMarkedText(markedText) {
  const [before, ...rest] = markedText.split('|');
  const end = before.length + (rest.length === 2 ? rest[0].length : 0);
  return { text: markedText.replaceAll('|', ''), selection: { start: before.length, end } };
}

function formatMarkedText({ text, selection: { start, end } }) {
  return `${text.slice(0, start)}|${start === end ? '' : `${text.slice(start, end)}|`}${text.slice(end)}`;
}

test.each([
  ['bulletList', '|', '- |'],
  ['bulletList', 'mi|lk', '- mi|lk'],
  ['bulletList', '- mi|lk', 'mi|lk'],
  ['bulletList', '|a\n|b', '- |a\n|b'],
  ['numberedList', '|a\n\n- b|', '1. |a\n\n2. b|'],
  ['numberedList', '4. a\n|', '4. a\n5. |'],
  ['todo', '- [x] |a\n  b|', '- [x] |a\n  - [ ] b|'],
  ['todo', '- [x] a|', 'a|'],
  ['heading', '- a|', '# a|'],
  ['heading', '### a|', 'a|'],
  ['rule', '|Mi|lk', 'Milk\n---\n|'],
  ['rule', 'Milk\n|', 'Milk\n---\n|'],
  ['rule', 'a\n--|-\nb', 'a\n|\nb'],
  ['bold', 'a |', 'a **|**'],
  ['bold', 'a **|**', 'a |'],
  ['bold', '**word |**', '**word** |'],
  ['bold', '**wo|rd**', 'wo|rd'],
  ['bold', 'a| b |c', 'a| **b** |c'],
  ['bold', '**|b|**', '|b|'],
  ['bold', '|a **b** c|', '**|a b c|**'],
  ['bold', '|- a\n- b|', '|- **a**\n- **b|**'],
  ['bold', '|「重要」|です', '**|「重要」|**です'],
])('%s turns %j into %j', (format, markedText, expected) => {
  expect(formatMarkedText(toggleFormat(parseMarkedText(markedText), format))).toBe(expected);
});

test.each([
  ['- a|', '- a\n- |'],
  ['- a|b', '- a\n- |b'],
  ['  - [x] a|', '  - [x] a\n  - [ ] |'],
  ['9. a|', '9. a\n10. |'],
  ['1. a|\n2. b\n    1. c\n3. d\n\n7. e', '1. a\n2. |\n3. b\n    1. c\n4. d\n\n7. e'],
  ['- a\n- |', '- a\n|'],
  ['- [ ] |\nb', '|\nb'],
  ['- a\n|', null],
  ['|- a', null],
  ['# a|', null],
  ['```\n- a|', null],
])('Enter in %j gives %j', (markedText, expected) => {
  const result = continueList(markedText.replace('|', ''), parseMarkedText(markedText.replace('|', '\n|')));
  expect(result && formatMarkedText(result)).toBe(expected);
});

test('does not continue a list after a paste that ends with a line break', () => {
  expect(continueList('', parseMarkedText('- a\n|'))).toBeNull();
});

test('indents and outdents the selected lines', () => {
  const indented = changeIndentation(parseMarkedText('- a\n- b|'), 'indent');
  expect(formatMarkedText(indented)).toBe('- a\n    - b|');
  expect(formatMarkedText(changeIndentation(indented, 'outdent'))).toBe('- a\n- b|');
});

test('locates the end of an insertion and of a deletion', () => {
  expect([findChangeEnd('ad', 'abcd'), findChangeEnd('abcd', 'ad'), findChangeEnd('aa', 'aaa')]).toEqual([3, 1, 3]);
});
