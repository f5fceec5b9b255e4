import { noteParser, toggleTodo } from '../noteMarkdown';
import { summarizeNote } from '../noteSummary';

test.each([
  ['Milk\n---', '<p>Milk</p>\n<hr>'],
  ['one\n(c) -- "x"', '<p>one\n(c) -- &quot;x&quot;</p>'],
  ['**「重要」**です', '<p><strong>「重要」</strong>です</p>'],
  ['- item\nplain', '<ul>\n<li>item</li>\n</ul>\n<p>plain</p>'],
  ['<b>x</b> &copy;', '<p>&lt;b&gt;x&lt;/b&gt; &amp;copy;</p>'],
  ['[door]: 1234', '<p>[door]: 1234</p>'],
  ['![map](https://example.test/a.png)', '<p>!<a href="https://example.test/a.png">map</a></p>'],
])('parses %j as %j', (markdown, expectedHtml) => {
  expect(noteParser.render(markdown).trim()).toBe(expectedHtml);
});

test('toggles only the second of two identical to-dos after a code block with the same line', () => {
  const markdown = '```\n- [ ] milk\n```\n- [ ] milk\n- [ ] milk';
  const { todos } = summarizeNote(markdown);
  expect(todos).toHaveLength(2);
  expect(toggleTodo(markdown, todos[1].lineIndex)).toBe('```\n- [ ] milk\n```\n- [ ] milk\n- [x] milk');
});

test('summarizes the first three lines without their markup', () => {
  expect(summarizeNote('# Trip\n---\n2. at **nine**\n- [x] tickets\n- [ ] coat')).toMatchObject({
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
  const html = noteParser.render(markdown);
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
