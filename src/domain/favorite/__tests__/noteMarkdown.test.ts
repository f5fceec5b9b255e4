import { getBlockSource, parseNoteBlocks } from '../noteBlocks';
import { joinSegments } from '../noteInline';
import { createTickEdit, parseLines } from '../noteLines';
import { noteParser } from '../noteMarkdown';
import { applyBodyEdits } from '../noteSource';
import { summarizeNote } from '../noteSummary';
import { listNoteTags, toReadableText } from '../noteText';

test.each([
  ['Milk\n---', 'text rule'],
  ['- item\nplain\n> quote\nplain', 'bullet text text text'],
  ['\ufeff# Plan\r\n- [\u00a0] oats\r\n-\u00a0[X]\u3000milk', 'heading todo todo'],
  ['Dates\n3. May\n- ', 'text numbered bullet'],
  ['    - [ ] first\n            - [ ] second', 'todo todo'],
  ['#tag\n-5 degrees\n>5 kg', 'text text text'],
  ['````\n```\n- a\n````\n- a', 'fence code code fence bullet'],
  ['a | b\n--|--:\n1 | 2\n\na | b', 'table table table blank text'],
])('reads the lines of %j as %s', (markdown, expectedKinds) => {
  expect(parseLines(markdown).map(({ kind }) => kind)).toEqual(expectedKinds.split(' '));
});

test.each([
  ['3. May dentist\n17. May flight', '3. 17.'],
  ['1. May\n17. May\n3. June\n3. June', '1. 17. 3. 3.'],
  ['1. a\n1. b\n    1) c\n    1) d\n\n1. e', '1. 2. 1) 2) 3.'],
  ['1. a\n1. inserted\n2. b\ntext\n1. c', '1. 2. 3. 1.'],
])('numbers %j as %s', (markdown, expectedLabels) => {
  expect(parseLines(markdown).flatMap(({ label }) => label || [])).toEqual(expectedLabels.split(' '));
});

test.each([
  ['(c) -- "x"', '(c) -- &quot;x&quot;'],
  ['**「重要」**です', '<strong>「重要」</strong>です'],
  ['**Price:**20 **word **next', '<strong>Price:</strong>20 <strong>word </strong>next'],
  [
    '*a* _b_ ***c*** ~~d~~ これは*重要*です',
    '<em>a</em> <em>b</em> <em><strong>c</strong></em> <s>d</s> これは<em>重要</em>です',
  ],
  ['<b>x</b> &copy;', '&lt;b&gt;x&lt;/b&gt; &amp;copy;'],
  ['![map](https://example.test/a.png)', '<a href="https://example.test/a.png">map</a>'],
  ['![](https://example.com/a.png)', '<a href="https://example.com/a.png">https://example.com/a.png</a>'],
])('renders %j as %j', (markdown, expectedHtml) => {
  expect(noteParser.renderInline(markdown)).toBe(expectedHtml);
});

test.each([
  'Room 2*3*4 m',
  '2m*3m*4m',
  '3米*4米*5米',
  'w*h*d',
  '(1+2)*3*(4+5)',
  '2**3**4',
  '*.js and *.ts',
  '[door]: 1234',
])('shows %s as typed', (text) => expect(noteParser.renderInline(text)).toBe(text));

test('ticks only the second of two identical to-dos after a code block with the same line', () => {
  const markdown = '```\n- [ ] milk\n```\n- [ ] milk\n- [ ] milk';
  const todos = parseLines(markdown).filter(({ kind }) => kind === 'todo');
  expect(todos).toHaveLength(2);
  expect(applyBodyEdits(markdown, [createTickEdit(todos[1])])).toBe('```\n- [ ] milk\n```\n- [ ] milk\n- [x] milk');
});

test('summarizes the first three lines without their markup', () => {
  expect(summarizeNote('# Trip\n---\n![a](attachment:1)\n2. at **nine**\n- [x] tickets\n- [ ] coat')).toMatchObject({
    lines: [
      { marker: undefined, segments: [{ text: 'Trip', isBold: true }] },
      {
        marker: '2.',
        segments: [
          { text: 'at ', isBold: false },
          { text: 'nine', isBold: true },
        ],
      },
      { marker: { isChecked: true }, segments: [{ text: 'tickets' }] },
    ],
    todos: [{ isChecked: true }, { isChecked: false }],
  });
});

test('summarizes a table with one line per row', () => {
  const { lines } = summarizeNote('| Item | Price |\n|---|--:|\n| Tea | 3 |');
  expect(lines.map(({ segments }) => joinSegments(segments))).toEqual(['Item · Price', 'Tea · 3']);
});

test('readable text has the shown numbers and the names of files, and keeps code as typed', () => {
  expect(toReadableText('1. 2\\*3 `\\*`\n1. ![a\\[1\\].png](attachment:1)\n```\n\\*')).toBe(
    '1. 2*3 `\\*`\n2. a[1].png\n```\n\\*',
  );
});

test('finds tags in any script, and none in headings, numbers, addresses or code', () => {
  const bodyMarkdown =
    '# Plan #Work, #work #1 a#b https://example.com/#top `x #no`\n#買い物 #काम #งาน\n```\n#include\n```';
  expect(listNoteTags({ title: '#home', bodyMarkdown })).toEqual(['home', 'work', '買い物', 'काम', 'งาน']);
});

const buildTable = (columnCount, rowCount) =>
  `${'|a'.repeat(columnCount)}\n${'|-'.repeat(columnCount)}\n${'b\n'.repeat(rowCount - 1)}`;

test.each([
  [buildTable(20, 100), 2_000],
  [buildTable(20, 101), 0],
  [buildTable(21, 2), 0],
  [buildTable(256, 258), 0],
  [buildTable(256, 258).replace(/^(?=.)/gm, '> '), 0],
  [`${buildTable(20, 50)}\n`.repeat(30), 2_000],
])('a note has at most 2,000 table cells and keeps the rest as text (case %#)', (tables, expectedCellCount) => {
  const markdown = `${tables}- [ ] milk`;
  const html = parseNoteBlocks(markdown)
    .map((block) => (block.isOversized ? getBlockSource(block) : noteParser.render(getBlockSource(block))))
    .join('\n');
  expect(html.match(/<t[hd]>/g) ?? []).toHaveLength(expectedCellCount);
  expect(html.match(/\bb\b/g)).toHaveLength(tables.match(/b/g).length);
  expect(summarizeNote(markdown).todos).toHaveLength(1);
});

test('bounds the depth of emphasis and the length of a cluster', () => {
  const markdown = `${'*'.repeat(5_000)}ก${'\u0e47'.repeat(9_000)}${'*'.repeat(5_000)}`;
  expect(noteParser.render(markdown)).toBe(
    `<p>${'<strong>'.repeat(8)}ก${'\u0e47'.repeat(10)}${'</strong>'.repeat(8)}</p>\n`,
  );
});
