import { openMarkedText } from '../../../../test/support/headlessEditor';

function expectResult(markedText, input, expectedText) {
  const editor = openMarkedText(markedText);
  editor.perform(input);
  expect(editor.getMarkedText()).toBe(expectedText);
}

test.each([
  ['|', '{todo}{bold}milk{Enter}eggs{Enter}{Enter}done', '- [ ] **milk**\n- [ ] **eggs**\ndone|'],
  ['|', '{bold}word ', '**word** |'],
  ['|', '{bold}two words{bold} plain', '**two words** plain|'],
  ['|', '{bold}word {bold}plain', '**word** plain|'],
  ['|', '{bold}Price:{bold}20', '**Price:**20|'],
  ['a|', '{bold} b', 'a **b|**'],
  ['a |', '{bold}{Left}', 'a| '],
  ['|', '{bold}a b{Backspace}', '**a** |'],
  ['|', '{bold}a{Backspace}', '|'],
  ['|', '{bold}{italic}a b{Enter}c', '***a b***\n***c|***'],
  ['|', '{strikethrough}{code}a', '~~`a|`~~'],
  ['|', '**typed** plain', '**typed** plain|'],
  ['a **b**|', '{Backspace}', 'a |'],
  ['***a b👩🏽***|', '{Backspace}', '***a b|***'],
  ['2\\*|', '{Backspace}', '2|'],
  ['**one |two**', '{Enter}', '**one**\n**|two**'],
  ['**wo|rd**', '{bold}', 'wo|rd'],
  ['a| b |c', '{bold}', 'a| **b** |c'],
  ['**|b|**', '{bold}', '|b|'],
  ['**a |b| c**', '{bold}', '**a** |b| **c**'],
  ['|a **b** c|', '{bold}', '**|a b c|**'],
  ['|- a\n- b|', '{bold}', '|- **a**\n- **b|**'],
  ['|「重要」|です', '{bold}', '**|「重要」|**です'],
  ['un|do|ne', '{italic}', '*un|do|*ne'],
])('inline formats: %j, %s gives %j', expectResult);

test.each([
  ['|', '{bulletList}', '- |'],
  ['- mi|lk', '{bulletList}', 'mi|lk'],
  ['|a\n|b', '{bulletList}', '- |a\n|b'],
  ['|a\n\n- b|', '{numberedList}', '1. |a\n\n1. b|'],
  ['4. a\n|', '{numberedList}', '4. a\n5. |'],
  ['- [x] |a\n  b|', '{todo}', '- [x] |a\n  - [ ] b|'],
  ['- a|', '{heading}', '# a|'],
  ['### a|', '{heading}', 'a|'],
  ['a|', '{quote}{Enter}b{Enter}{Enter}c', '> a\n> b\nc|'],
  ['Mi|lk', '{rule}', 'Milk\n---\n|'],
  ['a\n--|-\nb', '{rule}', 'a\n|\nb'],
  ['- [ ] a|', '{indent}', '- [ ] a|'],
  ['- [ ] a\n- [ ] b|', '{indent}{indent}', '- [ ] a\n    - [ ] b|'],
  ['- a\n  - b\n- c|\n  - d', '{indent}', '- a\n  - b\n  - c|\n    - d'],
  ['- a\n\t- b|\n\t\t- c', '{outdent}', '- a\n- b|\n\t- c'],
  ['- a\n- b|\n  - c', '{moveUp}', '- b|\n  - c\n- a'],
  ['- a|\n- b\n  - c\nend', '{moveDown}{moveDown}', '- b\n  - c\n- a|\nend'],
  ['a|b', '{attach}', 'ab\nFILE\n|'],
  ['```\na|', '{attach}', '```\na\n```\nFILE\n|'],
  ['1. a|\n1. b', '{attach}{attach}', '1. a\n    FILE\n    FILE|\n1. b'],
  ['- [ ] a|', '{tick}', '- [x] a|'],
  ['|', 'ab{bulletList}{undo}', 'ab|'],
])('line formats: %j, %s gives %j', expectResult);

test.each([
  ['- a|b', '{Enter}', '- a\n- |b'],
  ['  - [x] a|', '{Enter}', '  - [x] a\n  - [ ] |'],
  ['- [x] |a', '{Enter}', '- [ ] \n- [x] |a'],
  ['9. a|', '{Enter}', '9. a\n10. |'],
  ['1. a\n2. b|\n3. c', '{Enter}', '1. a\n2. b\n2. |\n3. c'],
  ['- a\n    - |', '{Enter}', '- a\n- |'],
  ['# a|', '{Enter}', '# a\n|'],
  ['```\n- a|', '{Enter}', '```\n- a\n|'],
  ['|', '```{Enter}a', '```\na|\n```'],
  ['- [ ] milk|', '{Home}a', '- [ ] a|milk'],
  ['a\n- [ ] |b', '{Left}', 'a|\n- [ ] b'],
  ['a\n- [ ] |b', '{Backspace}', 'a\n|b'],
  ['a\r\n|b', '{Backspace}', 'a|b'],
  ['a\n---\n|b', '{Backspace}', 'a\n|b'],
  ['- a|\r\n- [ ] b', '{Delete}', '- a|b'],
])('keys: %j, %s gives %j', expectResult);
