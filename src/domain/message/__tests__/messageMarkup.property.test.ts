import fc from 'fast-check';
import { validateText } from '../../../utils/text';
import { toggleStyle, toMarkup } from '../markupEditing';
import { addMentions, findPartialMention } from '../mentions';
import { decodeMessage } from '../messageDecoder';
import { MAX_ENTITY_COUNT, MESSAGE_BODY_LIMIT } from '../messageLimits';
import { parseMarkup } from '../messageMarkup';
import { splitIntoMessages } from '../messageSplitting';
import { listTextBlocks } from '../textLayout';

const describeEntities = ({ body, entities = [] }) =>
  entities.map(({ type, offset, length }) => `${type}:${body.slice(offset, offset + length)}`);

const FORMATTED_CASES = [
  ['a **bold** move', 'a bold move', ['bold:bold']],
  ['_one_, *two* and __three more__', 'one, two and three more', ['italic:one', 'italic:two', 'italic:three more']],
  ['~~Friday~~ Monday', 'Friday Monday', ['strikethrough:Friday']],
  ['Run `rm **/*.log` (or `x`).', 'Run rm **/*.log (or x).', ['code:rm **/*.log', 'code:x']],
  ['***both***', 'both', ['bold:both', 'italic:both']],
  ['**a _nested_ one**!', 'a nested one!', ['bold:a nested one', 'italic:nested']],
  ['_see snake_case here_', 'see snake_case here', ['italic:see snake_case here']],
  ['これは**「重要」**です', 'これは「重要」です', ['bold:「重要」']],
  ['กิน**ข้าว**กัน', 'กินข้าวกัน', ['bold:ข้าว']],
  ['这是__重要__的', '这是重要的', ['italic:重要']],
  ['👍 **https://example.com/a_b_c**', '👍 https://example.com/a_b_c', ['bold:https://example.com/a_b_c']],
  [
    'Try\n```js\nif (a) {\n  b(**c**);\n}\n```\nok',
    'Try\nif (a) {\n  b(**c**);\n}\nok',
    ['codeBlock:if (a) {\n  b(**c**);\n}'],
  ],
  ['```first\nsecond```', 'first\nsecond', ['codeBlock:first\nsecond']],
];

test.each(FORMATTED_CASES)('%j is formatted, and returns to the composer intact', (text, body, expectedEntities) => {
  const content = parseMarkup(text);
  expect([content.body, describeEntities(content)]).toEqual([body, expectedEntities]);
  expect(parseMarkup(toMarkup(content))).toEqual(content);
});

test.each([
  ...['2*3*4', '2 * 3 * 4', '2**10 + 2**5', 'a*b + c*d', '(2*3)*(4*5)', '长*宽*高', '5 *3* 2'],
  ...['snake_case_name', '__init__', 'call __init__ and __main__.', 'MAX_SIZE or MIN_SIZE', 'f(*args, **kwargs)'],
  ...['char *name = (char*) data', '报告_最终_版', 'src/**/*.ts and lib/**/*.js', '**/build/**', '~/a ~/b'],
  ...['src/__tests__/a.ts', 'C:\\_tmp_\\x', 'rm *.tmp *.log', 'ls *test*', 'find . -name *draft*', 'echo `date`'],
  ...['kill `pgrep node`', 'x=`pwd`', 'SELECT * FROM a; SELECT * FROM b', '*/5 * * * *', 'https://example.com/(_ab_)'],
  ...['¯\\_(ツ)_/¯', '(*^_^*)', '*_*', '-_- ok -_-', '_(:3」∠)_', 'm(_ _)m', '(*ω*)', '*o*', '(´・ω・`) hi (´・ω・`)'],
  ...['(`ε`)', '(`･ω･´) yes (´･ω･`)', '好的~~谢谢~~', 'hi~~ bye~~', '* one\n* two', '***', '``` ```', '**open'],
])('%j stays as typed', (text) => {
  expect(parseMarkup(text)).toEqual({ body: text });
});

const markupText = fc.string({
  unit: fc.constantFrom('*', '**', '_', '~~', '`', '```', ' ', ' ', '\n', 'word', 'ab', '重要', '👍', '(', ')'),
  maxLength: 30,
  size: 'max',
});

test('parsing removes only markers, and every entity lies inside the body', () => {
  const removeMarkup = (text) => text.replace(/[*_~`\n]/g, '');
  fc.assert(
    fc.property(markupText, (text) => {
      const { body, entities = [] } = parseMarkup(text);
      fc.pre(entities.every(({ language }) => !language));
      expect(removeMarkup(body)).toBe(removeMarkup(text));
      expect(entities.filter(({ offset, length }) => length < 1 || offset + length > body.length)).toEqual([]);
    }),
    { numRuns: 2_000 },
  );
});

test('markers past the entity limit stay in the text', () => {
  const { body, entities } = parseMarkup('**ab** '.repeat(MAX_ENTITY_COUNT + 1));
  expect([entities.length, body.endsWith('ab **ab** ')]).toEqual([MAX_ENTITY_COUNT, true]);
});

test.each([
  ['say [hello] now', 'bold', 'say **hello** now'],
  ['say [hello ]now', 'italic', 'say _hello_ now'],
  ['un[believ]able!', 'bold', '**unbelievable**!'],
  ['[one\n\ntwo]', 'strikethrough', '~~one~~\n\n~~two~~'],
  ['这是[重要]的', 'italic', '这是__重要__的'],
  ['**[hello]**', 'italic', '_**hello**_'],
  ['[a = 1\nb = 2]', 'codeBlock', '```\na = 1\nb = 2\n```'],
])('the selection in %j takes and loses %s', (source, type, expectedText) => {
  const text = source.replace(/[[\]]/g, '');
  const result = toggleStyle({ text, selection: { start: source.indexOf('['), end: source.indexOf(']') - 1 } }, type);
  expect(result.text).toBe(expectedText);
  expect(toggleStyle(result, type).text).toBe(text);
});

test('a code block continues across the parts of a long text', () => {
  const code = Array.from({ length: 900 }, (_, index) => `  line(${index});`).join('\n');
  const parts = splitIntoMessages(parseMarkup(`**Log**\n\`\`\`\n${code}\n\`\`\``));
  expect(parts.map(({ body }) => validateText(body, MESSAGE_BODY_LIMIT))).toEqual(['valid', 'valid', 'valid']);
  expect(
    parts
      .flatMap(listTextBlocks)
      .flatMap((block) => block.code ?? [])
      .join('\n'),
  ).toBe(code);
});

test('only the handle of a member, outside code and addresses, is a mention', () => {
  const text = '@Bob, a@bob.com `@bob` @bob/ui x.com/@bob @bobby @carol 请@bob看';
  const content = addMentions(parseMarkup(text), [{ id: 'b', handle: 'bob' }]);
  expect(describeEntities(content)).toEqual(['code:@bob', 'mention:@Bob', 'mention:@bob']);
  expect([findPartialMention('hi @田 x', 5), findPartialMention('a@b', 3)]).toEqual([
    { start: 3, query: '田' },
    undefined,
  ]);
});

test('any entities that a sender writes show every character once', () => {
  const index = fc.oneof(fc.integer({ min: -3, max: 60 }), fc.constantFrom(1.5, 'x', null));
  const entity = fc.record({
    type: fc.constantFrom('bold', 'code', 'codeBlock', 'spoiler'),
    offset: index,
    length: index,
  });
  fc.assert(
    fc.property(markupText, fc.array(entity), (body, entities) => {
      const blocks = listTextBlocks(decodeMessage({ kind: 'text', body, entities }));
      const shownText = blocks.map((block) => block.code ?? block.runs.map(({ text }) => text).join('')).join('');
      expect(shownText.replace(/\s/g, '')).toBe(body.replace(/\s/g, ''));
    }),
  );
});
