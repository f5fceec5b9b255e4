import fc from 'fast-check';
import { validateText } from '../../../utils/text';
import { MESSAGE_BODY_LIMIT } from '../../message/messageLimits';
import { toMessageContents } from '../favoriteMessages';
import { joinSegments, parseInline } from '../noteInline';
import { parseLines } from '../noteLines';
import { summarizeNote } from '../noteSummary';
import { toReadableText } from '../noteText';
import { appendMessageTodo, appendTodo } from '../noteTodos';

const MARKUP_UNITS = [...'ab1 *_`~[]()<>#|\\!&-.会', '[x] ', 'a_b', '**', '__'];
const getBodies = (title, bodyMarkdown) =>
  toMessageContents({ kind: 'note', title, bodyMarkdown }).map(({ body }) => body);

test('any message becomes exactly one unchecked to-do that shows, copies and sends its characters unchanged', () => {
  const bodies = fc.constantFrom(
    '',
    'Text',
    'Text\n',
    '- [x] Done',
    '1. First',
    '> Quote',
    '---',
    '```js\ncode',
    '> ~~~\n> code\n',
    '| a |\n| - |\n| b |',
  );
  const texts = fc.string({ unit: fc.constantFrom(...MARKUP_UNITS) }).filter((text) => text.trim() !== '');
  fc.assert(
    fc.property(bodies, texts, (body, text) => {
      const markdown = appendMessageTodo(body, { text, message: { conversationId: 'a_b', id: 'c' } });
      expect(markdown.startsWith(body)).toBe(true);
      expect(summarizeNote(markdown).todos.slice(summarizeNote(body).todos.length)).toMatchObject([
        { isChecked: false },
      ]);
      const { segments, spans } = parseInline(parseLines(markdown).at(-1).content);
      expect(joinSegments(segments)).toBe(text.trim());
      expect(spans.at(-1).url).toBe('message:a_b/c');
      expect(toReadableText(markdown).split('\n').at(-1)).toBe(`- [ ] ${text.trim()}`);
    }),
    { numRuns: 1_000 },
  );
});

test('a to-do joins lines and keeps a URL as typed', () => {
  expect(appendTodo('', 'Read\n\n# this https://example.com/~a/_b_')).toBe(
    '- [ ] Read # this https://example.com/~a/_b_',
  );
});

test('a note is sent with its title, and a blank note is not sent', () => {
  expect(getBodies('Trip', '- [ ] Tent')).toEqual(['Trip\n\n☐ Tent']);
  expect(getBodies(' ', '\n')).toEqual([]);
});

test('a note is sent formatted and without markup, followed by its attachments', () => {
  const attachment = { id: '1', width: 4 };
  const bodyMarkdown =
    '- [x] **Tent** \\*2 [↗](message:a/b)\n1. [Map](https://example.com)\n1. `go`\n![a.png](attachment:1)';
  expect(
    toMessageContents({ kind: 'note', title: '', bodyMarkdown, attachments: [attachment, { id: 'removed' }] }),
  ).toEqual([
    {
      kind: 'text',
      body: '☑ Tent *2\n1. Map (https://example.com)\n2. go',
      entities: [
        { type: 'bold', offset: 2, length: 4 },
        { type: 'code', offset: 42, length: 2 },
      ],
    },
    { kind: 'image', attachment },
  ]);
});

test('a long note is split into valid messages of whole lines, words or graphemes', () => {
  const units = fc.constantFrom('Buy some milk\n', 'word ', '会', '👩🏽‍🍳');
  fc.assert(
    fc.property(units, fc.integer({ min: 3_990, max: 9_000 }), (unit, unitCount) => {
      const bodies = getBodies('', unit.repeat(unitCount));
      expect(bodies.filter((body) => validateText(body, MESSAGE_BODY_LIMIT) !== 'valid')).toEqual([]);
      expect(bodies.flatMap((body) => body.split(unit.trim()).slice(1))).toHaveLength(unitCount);
    }),
    { numRuns: 20 },
  );
});
